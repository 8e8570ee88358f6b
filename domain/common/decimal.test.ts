import {
  addDecimals,
  floorRatio,
  parseDecimal,
  subtractDecimals,
} from './decimal';

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  [' 12 ', 12],
  ['.5', 0.5],
  [',25', 0.25],
  ['3.', 3],
  ['0', 0],
  ['١٫٥', 1.5],
  ['۱۲٫۰۹', 12.09],
  ['२.५', 2.5],
  ['๑๐', 10],
  ['１．５', 1.5],
  ['𝟗𝟘', 90],
])('parseDecimal reads %p as %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  '',
  ' ',
  '.',
  '1,2,3',
  '1.234',
  '1,000',
  '1 000',
  '-1',
  '+1',
  '1e3',
  '2kg',
  '١٬٠٠٠',
  '1²',
  '1½',
  '9'.repeat(20),
])('parseDecimal refuses %p', text => {
  expect(parseDecimal(text)).toBeNull();
});

test('addition has no floating-point error', () => {
  expect(addDecimals(0.1, 0.2)).toBe(0.3);
});

test('subtraction reaches exactly zero', () => {
  expect(subtractDecimals(subtractDecimals(0.3, 0.1), 0.2)).toBe(0);
});

test('floorRatio keeps an integer that floating point puts just below itself', () => {
  expect(floorRatio(0.29 * 100)).toBe(29);
});
