import { buildItem, TODAY } from '../../test/factories';

test('an item without the added fields takes their defaults', () => {
  expect(buildItem()).toMatchObject({
    keepsReserve: true,
    shelfLifeMonths: null,
    reserveBatches: [],
  });
});

test('reserve stock without batches becomes one batch', () => {
  expect(buildItem({ reserveQty: 13 }).reserveBatches).toEqual([
    { quantity: 13, storedOn: TODAY, bestBefore: null },
  ]);
});

test('batches that do not sum to reserveQty are refused', () => {
  const reserveBatches = [{ quantity: 2, storedOn: TODAY, bestBefore: null }];
  expect(() => buildItem({ reserveQty: 3, reserveBatches })).toThrow(
    'must sum to reserveQty',
  );
});

test.each([
  { packSize: 0 },
  { packSize: 0.001 },
  { pantryQty: -1 },
  { buyEvery: 3 },
  { name: ' ' },
  { name: 'x'.repeat(81) },
])('%j is refused', overrides => {
  expect(() => buildItem(overrides)).toThrow();
});
