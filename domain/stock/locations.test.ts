import { createSession, TODAY } from '../../test/factories';
import { getQuantityAt } from './locations';

/** 10 kg of rice in the reserve: 6 in the basement and 4 with no location. */
async function createBasementSession() {
  const session = await createSession({ items: [{ reserveQty: 10 }] });
  const { actions } = session;
  await actions.addLocation('Basement');
  await actions.addLocation('Garage');
  const [basementId, garageId] = session.records.household.locations.map(
    ({ id }) => id,
  );
  const itemId = session.getItem('Rice').id;
  await actions.updateBatch(
    { itemId, area: 'reserve', batchIndex: 0, quantity: 6 },
    { locationId: basementId },
  );
  const getQuantities = () =>
    [basementId, garageId, null].map(id =>
      getQuantityAt(session.getItem('Rice'), 'combined', id),
    );
  return { session, actions, itemId, basementId, garageId, getQuantities };
}

test('moving part of a batch to a location keeps its dates', async () => {
  const { session, basementId } = await createBasementSession();
  expect(session.getItem('Rice').reserveBatches).toEqual([
    { quantity: 4, storedOn: TODAY, bestBefore: null },
    { quantity: 6, storedOn: TODAY, bestBefore: null, locationId: basementId },
  ]);
});

test('a date edit keeps the location', async () => {
  const { actions, itemId, getQuantities } = await createBasementSession();
  await actions.updateBatch(
    { itemId, area: 'reserve', batchIndex: 1, quantity: 6 },
    { bestBefore: '2028-01-01' },
  );
  expect(getQuantities()).toEqual([6, 0, 4]);
});

test('extra packs go to the item’s last location, and regular ones to none', async () => {
  const { session, getQuantities } = await createBasementSession();
  await session.buyList();
  expect(getQuantities()).toEqual([16, 0, 5]);
});

test('a name that differs only in case is refused', async () => {
  const { session, actions, garageId } = await createBasementSession();
  await actions.renameLocation(garageId, ' basement ');
  expect(session.store.getState().failure).toMatchObject({
    code: 'duplicateLocation',
  });
});

test('removing a location keeps its stock', async () => {
  const { session, actions, basementId } = await createBasementSession();
  await actions.removeLocation(basementId);
  expect(session.getItem('Rice')).toMatchObject({
    lastLocationId: null,
    reserveBatches: [{ quantity: 10 }],
  });
});

test('stock cannot go to a removed location', async () => {
  const { actions, itemId, garageId } = await createBasementSession();
  await actions.removeLocation(garageId);
  expect(
    await actions.addStock(itemId, 1, 'reserve', { locationId: garageId }),
  ).toBe(false);
});

test('a lower count of one location leaves the other stock', async () => {
  const { actions, itemId, basementId, getQuantities } =
    await createBasementSession();
  await actions.saveStockCounts([{ id: itemId, reserveQty: 1 }], basementId);
  expect(getQuantities()).toEqual([1, 0, 4]);
});

test.each([
  [3, [6, 3, 1]],
  [7, [6, 7, 0]],
])(
  '%p kg found in a location is first the stock that had none',
  async (reserveQty, expected) => {
    const { actions, itemId, garageId, getQuantities } =
      await createBasementSession();
    await actions.saveStockCounts([{ id: itemId, reserveQty }], garageId);
    expect(getQuantities()).toEqual(expected);
  },
);
