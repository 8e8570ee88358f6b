import { convertQuantity } from './units';

test.each([
  [1.5, 'kg', 'g', 1500],
  [32, 'oz', 'lb', 2],
  [1, 'lb', 'kg', 0.45],
  [1, 'gal', 'fl oz', 128],
  [3, 'can', 'can', 3],
  [1, 'kg', 'L', null],
  [1, 'can', 'jar', null],
])('%p %s in %s is %p', (quantity, fromUnit, toUnit, expected) => {
  expect(convertQuantity(quantity, fromUnit, toUnit)).toBe(expected);
});
