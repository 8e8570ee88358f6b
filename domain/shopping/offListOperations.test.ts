import { createSession, TODAY } from '../../test/factories';
import { getWeekStatus } from '../weeks/weekStatus';
import { getCurrentBudget } from './listOperations';

async function createPurchaseSession() {
  const session = await createSession({ items: [{}] });
  const itemId = session.getItem('Rice').id;
  const buy = fields =>
    session.actions.recordPurchase({
      itemId,
      quantity: 12,
      destination: 'reserve',
      price: 15,
      ...fields,
    });
  return { session, buy };
}

test('a purchase is stored with its dates and location', async () => {
  const { session, buy } = await createPurchaseSession();
  await session.actions.addLocation('Basement');
  await session.advanceDays(3);
  const details = {
    bestBefore: '2029-01-01',
    locationId: session.records.household.locations[0].id,
  };
  await buy({ ...details, boughtOn: '2027-01-12' });
  expect(session.getItem('Rice').reserveBatches).toEqual([
    { quantity: 12, storedOn: '2027-01-12', ...details },
  ]);
});

test.each([
  [{}, 5],
  [{ destination: 'pantry' }, 20],
  [{ price: 0 }, 20],
])('a purchase with %j leaves %p of the budget', async (fields, expected) => {
  const { session, buy } = await createPurchaseSession();
  await buy(fields);
  expect(getCurrentBudget(session.records, TODAY).available).toBe(expected);
});

test('a purchase is in the history, and is not the week’s shop', async () => {
  const { session, buy } = await createPurchaseSession();
  await buy();
  expect(session.records.confirmedLists.recent).toMatchObject([
    { isOffList: true, lines: [{ name: 'Rice', cost: 15 }] },
  ]);
  expect(getWeekStatus(session.records, TODAY).hasShop).toBe(false);
});

test('a purchase is undone while a list stays open', async () => {
  const { session, buy } = await createPurchaseSession();
  await session.actions.generateList();
  const { openList, household } = session.records;
  await buy();
  await session.actions.undoConfirm();
  expect(session.getItem('Rice').reserveQty).toBe(0);
  expect(session.records).toMatchObject({ openList, household });
});

test.each([
  { quantity: 0 },
  { price: -1 },
  { boughtOn: '2027-01-12' },
  { locationId: 'unknown' },
])('a purchase with %j is refused', async fields => {
  const { buy } = await createPurchaseSession();
  expect(await buy(fields)).toBe(false);
});
