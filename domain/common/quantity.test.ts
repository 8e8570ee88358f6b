import { multiplyDecimal, subtractDecimals } from './decimal';
import {
  exceedsQuantity,
  resolveQuantity,
  roundQuantity,
  scaleQuantity,
} from './quantity';

const KG_PER_LB = 0.45359237;
const toKilograms = pounds => scaleQuantity(pounds, KG_PER_LB);

test('a conversion there and back returns the typed number', () => {
  expect(scaleQuantity(toKilograms(2.3), 1 / KG_PER_LB)).toBe(2.3);
});

test('52 weeks of a converted use leave exactly 0 of their converted total', () => {
  let stock = toKilograms(119.6);
  for (let weekIndex = 0; weekIndex < 52; weekIndex++) {
    stock = subtractDecimals(stock, toKilograms(2.3));
  }
  expect(stock).toBe(0);
});

test('floating-point error does not make one quantity exceed another', () => {
  const total = multiplyDecimal(toKilograms(2.3), 26);
  expect(exceedsQuantity(total + 1e-14, total)).toBe(false);
});

test.each([
  [0, 0],
  [0.004, 0.01],
  [2.268, 2.27],
])('%d is shown as %d', (quantity, expected) => {
  expect(roundQuantity(quantity)).toBe(expected);
});

test.each([
  ['the known quantity', 23.59, 23.5868],
  ['whole packs', 4.54, 4.536],
  ['itself', 4.5, 4.5],
])('resolveQuantity reads a typed number as %s', (_, entered, expected) => {
  expect(resolveQuantity(entered, [23.5868], 2.268)).toBeCloseTo(expected, 9);
});
