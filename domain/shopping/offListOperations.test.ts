import { selectCurrentConfirmedList } from '../../store/selectors/shopping';
import { createSession, relaunchSession, TODAY } from '../../test/factories';
import { getWeekStatus } from '../weeks/weekStatus';
import { getCurrentBudget } from './listOperations';
import { planPutAway } from './putAwayOperations';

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
  await session.actions.undoPurchase();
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

describe('after a shop, two purchases and a relaunch', () => {
  async function buyAfterShop() {
    const { session, buy } = await createPurchaseSession();
    await session.buyList();
    await buy();
    await buy({ quantity: 3, price: 0 });
    return relaunchSession(session);
  }

  test('the shop is still the week’s confirmed list', async () => {
    const { store } = await buyAfterShop();
    expect(selectCurrentConfirmedList(store.getState()).isOffList).toBe(false);
  });

  test('undoing the shop keeps the purchases', async () => {
    const session = await buyAfterShop();
    await session.actions.undoConfirm();
    const relaunched = await relaunchSession(session);
    expect(relaunched.getItem('Rice')).toMatchObject({
      pantryQty: 0,
      reserveQty: 15,
    });
    expect(await relaunched.actions.readConfirmedLists(0, 3)).toMatchObject([
      { lines: [{ packSize: 12 }] },
      { lines: [{ packSize: 3 }] },
    ]);
  });

  test('undoing the shop leaves the week without one', async () => {
    const session = await buyAfterShop();
    await session.actions.undoConfirm();
    expect(getWeekStatus(session.records, TODAY).hasShop).toBe(false);
    expect(planPutAway(session.records, TODAY).toPantry).toEqual([]);
  });

  test.each([
    [['undoPurchase', 'undoPurchase', 'undoConfirm']],
    [['undoPurchase', 'undoConfirm', 'undoPurchase']],
    [['undoConfirm', 'undoPurchase', 'undoPurchase']],
  ])('%j restores the stock and the budget', async actionNames => {
    const session = await buyAfterShop();
    for (const name of actionNames) await session.actions[name]();
    expect(session.records).toMatchObject({
      items: [{ pantryQty: 0, reserveQty: 0 }],
      household: { savedBudget: 0, weekBudgets: [] },
      confirmedLists: { count: 0 },
    });
  });

  test('undoing a purchase does not ask for Put away again', async () => {
    const session = await buyAfterShop();
    await session.actions.putAway();
    await session.actions.undoPurchase();
    await session.actions.undoPurchase();
    expect(session.records.confirmedLists.recent).toMatchObject([
      { isOffList: false, isPutAway: true },
    ]);
  });
});

describe('a shop that is dated back to the week before a purchase', () => {
  async function confirmAfterPurchase() {
    const { session, buy } = await createPurchaseSession();
    await session.actions.generateList();
    await session.actions.setAllLinesChecked(true);
    await session.advanceDays(8);
    await buy();
    await session.actions.confirmLateList(session.records.openList.id, TODAY);
    return relaunchSession(session);
  }

  test('is filed under the week of its date', async () => {
    const session = await confirmAfterPurchase();
    expect(await session.actions.readConfirmedLists(0, 2)).toMatchObject([
      { weekIndex: 0, isOffList: false },
      { weekIndex: 1, isOffList: true, earlierShopWeekIndexes: [0] },
    ]);
  });

  test('can be undone', async () => {
    const session = await confirmAfterPurchase();
    await session.actions.undoConfirm();
    expect(session.getItem('Rice').reserveQty).toBe(12);
  });
});
