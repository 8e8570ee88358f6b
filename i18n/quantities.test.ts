import { formatQuantityPair, formatShelfLife, formatWithUnit } from './numbers';
import { formatUnitPrice } from './packs';

test.each([
  [10000, 'g', '10 kg'],
  [1250, 'g', '1.25 kg'],
  [1234, 'g', '1,234 g'],
  [999, 'g', '999 g'],
  [1500, 'ml', '1.5 L'],
  [28, 'oz', '28 oz'],
  [160, 'oz', '10 lb'],
  [256, 'fl oz', '2 gal'],
  [2, '#10 can', '2 #10 cans'],
  [1, 'Glas', '1 Glas'],
  [5, 'mg', '5 mg'],
  [2, 'dozen', '2 dozen'],
])('%p of %s reads "%s"', (quantity, unit, expected) => {
  expect(formatWithUnit(quantity, unit)).toBe(expected);
});

test.each([
  [8000, 26000, ['8', '26 kg']],
  [500, 26000, ['500 g', '26 kg']],
  [1000, 500, ['1 kg', '500 g']],
  [0, 26000, ['0', '26 kg']],
])('%p g beside %p g reads %p', (first, second, expected) => {
  expect(formatQuantityPair(first, second, 'g')).toEqual(expected);
});

test.each([
  [0.23, '7 days'],
  [24, '24 months'],
  [30, '30 months'],
  [360, '30 years'],
])('a shelf life of %p months reads "%s"', (monthCount, expected) => {
  expect(formatShelfLife(monthCount)).toBe(expected);
});

test.each([
  [500, 'g', 1.99, '$3.98 per kg'],
  [4, 'can', 3, '$0.75 per can'],
  [4, 'can', 0, undefined],
])('%p %s at %p has the unit price %p', (size, unit, price, expected) => {
  expect(formatUnitPrice({ size, price }, unit, 'USD')).toBe(expected);
});
