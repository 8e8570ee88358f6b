import { sumPurchases } from './sumPurchases';

const EGGS = { itemId: 'eggs', packCount: 1, unitPrice: 2.8 };

test('adds the packs of repeated lines', () => {
  expect(sumPurchases([EGGS, { ...EGGS, packCount: 2 }])).toEqual([
    { ...EGGS, packCount: 3 },
  ]);
});

test('gives no unit price when the lines disagree', () => {
  expect(
    sumPurchases([EGGS, { ...EGGS, unitPrice: 4 }])[0].unitPrice,
  ).toBeNull();
});
