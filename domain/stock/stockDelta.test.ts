import { createSession, TODAY } from '../../test/factories';
import { diffStock } from './stockDelta';

/** Has 5 kg of rice in the reserve, then buys 2 kg for the pantry on the same day. */
async function buyRice() {
  const session = await createSession({ items: [{ reserveQty: 5 }] });
  const { actions } = session;
  const itemsBefore = session.records.items;
  const itemId = session.getItem('Rice').id;
  await actions.addStock(itemId, 2, 'pantry');
  const deltas = diffStock(itemsBefore, session.records.items);
  return {
    session,
    actions,
    itemId,
    undoPurchase: () => actions.reverseStock(deltas),
  };
}

const createBatchPart = itemId => ({
  itemId,
  area: 'pantry',
  batchIndex: 0,
  quantity: 1,
});

test.each([
  [
    'a new name and price',
    (actions, id) => actions.updateItem(id, { name: 'Basmati', packPrice: 9 }),
    0,
    5,
  ],
  [
    'a date edit',
    (actions, id) =>
      actions.updateBatch(createBatchPart(id), { bestBefore: '2028-01-01' }),
    0,
    5,
  ],
  ['a move', (actions, id) => actions.moveStock(id, 1.5, 'reserve'), 0, 5],
  [
    'another purchase',
    (actions, id) => actions.addStock(id, 3, 'pantry'),
    3,
    5,
  ],
  [
    'a change to grams',
    (actions, id) => actions.updateItem(id, { unit: 'g' }),
    0,
    5000,
  ],
  [
    'a change to pounds',
    (actions, id) => actions.updateItem(id, { unit: 'lb' }),
    0,
    11.02,
  ],
  [
    'a change to bags',
    (actions, id) => actions.updateItem(id, { unit: 'bag', packSize: 2 }),
    0,
    10,
  ],
])(
  'a purchase is undone after %s',
  async (_, runAction, pantryQty, reserveQty) => {
    const { session, actions, itemId, undoPurchase } = await buyRice();
    await runAction(actions, itemId);
    await undoPurchase();
    expect(session.records.items[0]).toMatchObject({ pantryQty, reserveQty });
  },
);

test('undo is refused once the stock is used, although the reserve has some from that day', async () => {
  const { session, actions, itemId, undoPurchase } = await buyRice();
  await actions.consumeStock(itemId, 0.5);
  await undoPurchase();
  expect(session.store.getState().failure).toMatchObject({
    code: 'undoStockMissing',
    itemName: 'Rice',
  });
});

test('discarded stock returns with its date, and without a location that was removed', async () => {
  const session = await createSession({ items: [{}] });
  const { actions } = session;
  const itemId = session.getItem('Rice').id;
  await actions.addLocation('Garage');
  const locationId = session.records.household.locations[0].id;
  await actions.addStock(itemId, 1, 'pantry', {
    bestBefore: '2028-01-01',
    locationId,
  });
  const itemsBefore = session.records.items;
  await actions.discardBatch(createBatchPart(itemId));
  const deltas = diffStock(itemsBefore, session.records.items);
  await actions.removeLocation(locationId);
  await actions.reverseStock(deltas);
  expect(session.getItem('Rice').pantryBatches).toEqual([
    { quantity: 1, storedOn: TODAY, bestBefore: '2028-01-01' },
  ]);
});
