import { createSession, TODAY } from '../../test/factories';

async function createRiceSession(overrides) {
  const session = await createSession({ items: [overrides] });
  const itemId = session.getItem('Rice').id;
  return {
    session,
    actions: session.actions,
    itemId,
    getRice: () => session.getItem('Rice'),
  };
}

test('moving 0.1 and then 0.2 empties a reserve of 0.3', async () => {
  const { actions, itemId, getRice } = await createRiceSession({
    reserveQty: 0.3,
  });
  await actions.moveStock(itemId, 0.1, 'pantry');
  await actions.moveStock(itemId, 0.2, 'pantry');
  expect(getRice()).toMatchObject({
    pantryQty: 0.3,
    reserveQty: 0,
    reserveBatches: [],
  });
});

test.each(['pantry', 'reserve'])(
  'moving more than the source holds to the %s changes nothing',
  async destination => {
    const { actions, itemId, getRice } = await createRiceSession({
      pantryQty: 1,
      reserveQty: 1,
    });
    const before = getRice();
    expect(await actions.moveStock(itemId, 1.01, destination)).toBe(false);
    expect(getRice()).toBe(before);
  },
);

test('used stock comes from the pantry first', async () => {
  const { actions, itemId, getRice } = await createRiceSession({
    pantryQty: 1,
    reserveQty: 5,
  });
  await actions.consumeStock(itemId, 1.5);
  expect(getRice()).toMatchObject({ pantryQty: 0, reserveQty: 4.5 });
});

test('using more than there is is refused', async () => {
  const { actions, itemId } = await createRiceSession({
    pantryQty: 1,
    reserveQty: 1,
  });
  expect(await actions.consumeStock(itemId, 3)).toBe(false);
});

test('bought stock goes to the chosen location', async () => {
  const { actions, itemId, getRice } = await createRiceSession({});
  await actions.addStock(itemId, 2, 'reserve');
  expect(getRice()).toMatchObject({ pantryQty: 0, reserveQty: 2 });
});

test('stock leaves the reserve earliest date first', async () => {
  const { session, actions, itemId, getRice } = await createRiceSession({
    reserveQty: 2,
    shelfLifeMonths: 12,
  });
  await session.advanceDays(7);
  await actions.addStock(itemId, 3, 'reserve');
  await actions.updateBatch(
    { itemId, area: 'reserve', batchIndex: 1, quantity: 3 },
    { bestBefore: '2027-03-01' },
  );
  await actions.moveStock(itemId, 3, 'pantry');
  expect(getRice().reserveBatches).toEqual([
    { quantity: 2, storedOn: TODAY, bestBefore: null },
  ]);
});

test('dating part of a batch splits it', async () => {
  const { actions, itemId, getRice } = await createRiceSession({
    reserveQty: 5,
  });
  await actions.updateBatch(
    { itemId, area: 'reserve', batchIndex: 0, quantity: 2 },
    { bestBefore: '2027-03-01' },
  );
  expect(getRice().reserveBatches).toEqual([
    { quantity: 2, storedOn: TODAY, bestBefore: '2027-03-01' },
    { quantity: 3, storedOn: TODAY, bestBefore: null },
  ]);
});

test('discarding lowers the reserve', async () => {
  const { actions, itemId, getRice } = await createRiceSession({
    reserveQty: 5,
  });
  await actions.discardBatch({
    itemId,
    area: 'reserve',
    batchIndex: 0,
    quantity: 2,
  });
  expect(getRice().reserveQty).toBe(3);
});

test('a stock count sets both quantities', async () => {
  const { actions, itemId, getRice } = await createRiceSession({
    pantryQty: 1,
    reserveQty: 5,
  });
  await actions.saveStockCounts([{ id: itemId, pantryQty: 2, reserveQty: 3 }]);
  expect(getRice()).toMatchObject({ pantryQty: 2, reserveQty: 3 });
});

test('a stock count that agrees leaves the item untouched', async () => {
  const { actions, getRice } = await createRiceSession({
    pantryQty: 1,
    reserveQty: 5,
  });
  const before = getRice();
  await actions.saveStockCounts([before]);
  expect(getRice()).toBe(before);
});
