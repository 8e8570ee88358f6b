import {
  createNumberTextSchema,
  PRICE_RULES,
  readNumberText,
} from './formSchemas';

test.each([
  ['', {}, 'Enter a number, such as 2 or 1.5'],
  ['1,2,3', {}, 'Enter a number, such as 2 or 1.5'],
  ['-1', {}, 'Can’t be less than 0'],
  ['1,000', {}, 'Use up to 2 decimals, and no thousands separator'],
  ['0', { positive: true }, 'Must be more than 0'],
  ['1.5', { integer: true }, 'Enter a whole number, such as 2'],
  ['10001', { max: 10_000 }, 'Can’t be more than 10,000'],
])('%p with rules %j gets the message %p', (text, rules, expected) => {
  expect(readNumberText(text, rules).error).toBe(expected);
});

test.each([
  [' 1,5 ', 1.5],
  ['', 0],
])('the price %p is %p', (text, expected) => {
  expect(createNumberTextSchema(PRICE_RULES).parse(text)).toBe(expected);
});
