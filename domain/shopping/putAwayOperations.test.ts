import { selectIsPutAwayPending } from '../../store/selectors/shopping';
import { createSession, relaunchSession, TODAY } from '../../test/factories';
import { planPutAway } from './putAwayOperations';

const SHOP_DATE = '2027-01-18';

const getPlan = ({ records, store }) =>
  planPutAway(records, store.getState().today);
const getQuantities = entries => entries.map(entry => entry.quantity);
const createBatch = (quantity, bestBefore) => ({
  quantity,
  storedOn: '2026-01-01',
  bestBefore,
});

/** Rice whose reserve of 5 kg takes 2.5 weeks to eat, and has 6 weeks left on the day of the shop. */
const AGEING_RICE = {
  weeklyUse: 2,
  reserveQty: 5,
  reserveBatches: [createBatch(5, '2027-03-01')],
};

/** Stores `items` in week 0, and buys the regular list on the first day of week 1. */
async function shopInSecondWeek(...items) {
  const session = await createSession({
    household: { weeklyExtraBudget: 0 },
    items,
  });
  await session.actions.closeWeeks({ expectedCloseCount: 0, method: 'away' });
  await session.advanceDays(7);
  await session.buyList();
  return session;
}

describe('a swap', () => {
  const SWAPPED_BATCHES = [
    createBatch(3, '2027-03-01'),
    { quantity: 2, storedOn: SHOP_DATE, bestBefore: null },
  ];

  test('exchanges the oldest reserve stock for the new packs', async () => {
    const session = await shopInSecondWeek(AGEING_RICE);
    await session.actions.putAway();
    expect(session.getItem('Rice')).toMatchObject({
      pantryBatches: [createBatch(2, '2027-03-01')],
      reserveBatches: SWAPPED_BATCHES,
    });
  });

  test('dates the new packs from the shop when done days later', async () => {
    const session = await shopInSecondWeek(AGEING_RICE);
    await session.advanceDays(3);
    await session.actions.putAway();
    expect(session.getItem('Rice').reserveBatches).toEqual(SWAPPED_BATCHES);
  });

  test('is applied once when repeated', async () => {
    const session = await shopInSecondWeek(AGEING_RICE);
    await session.actions.putAway();
    await session.actions.putAway();
    expect(session.getItem('Rice').reserveBatches).toEqual(SWAPPED_BATCHES);
  });

  test('leaves a declined item as it is', async () => {
    const session = await shopInSecondWeek(AGEING_RICE);
    const before = session.getItem('Rice');
    await session.actions.putAway(new Set([before.id]));
    expect(session.getItem('Rice')).toBe(before);
  });

  test.each([
    ['no date', null, 0],
    ['one purchase and four weeks to spare', 1.7, 0],
    ['less to spare', 1.6, 1],
  ])('with %s is proposed as expected', async (_, shelfLifeMonths, count) => {
    // 1.7 months from TODAY end 6.4 weeks after the shop: 5 of margin and 1.4 of eating.
    const session = await shopInSecondWeek({
      reserveQty: 1.3,
      shelfLifeMonths,
    });
    expect(session.getItem('Rice').reserveBatches[0].storedOn).toBe(TODAY);
    expect(getPlan(session).swaps).toHaveLength(count);
  });

  test('is not proposed while a week is overdue', async () => {
    const session = await shopInSecondWeek(AGEING_RICE);
    await session.advanceDays(7);
    expect(getPlan(session).swaps).toEqual([]);
  });
});

test('14 kg bought with 8 kg in reserve are all accounted for', async () => {
  const session = await shopInSecondWeek({
    weeklyUse: 14,
    reserveQty: 8,
    reserveBatches: [createBatch(8, '2027-02-01')],
  });
  const { swaps, toPantry } = getPlan(session);
  expect([swaps, toPantry].map(getQuantities)).toEqual([[8], [6]]);
});

describe('past-date stock', () => {
  const TUNA = {
    name: 'Tuna',
    reserveQty: 6,
    reserveBatches: [
      createBatch(4, '2027-01-16'),
      createBatch(2, '2027-02-01'),
    ],
  };

  test('is flagged', async () => {
    expect(getPlan(await shopInSecondWeek(TUNA)).pastDateBatches).toMatchObject(
      [{ item: { name: 'Tuna' }, batchIndex: 0 }],
    );
  });

  test('is not brought forward', async () => {
    const session = await shopInSecondWeek(TUNA);
    await session.actions.putAway();
    expect(session.getItem('Tuna').pantryBatches).toEqual([
      createBatch(1, '2027-02-01'),
    ]);
  });
});

describe('after the week is closed', () => {
  /** Buys two packs of 1 kg, and uses 1.25 kg or 0.75 kg of them. */
  async function closeBeforePutAway(weeklyUse) {
    const session = await shopInSecondWeek({ ...AGEING_RICE, weeklyUse });
    await session.actions.undoConfirm();
    const lineKey = `regular:${session.getItem('Rice').id}`;
    await session.actions.setBoughtPacks(lineKey, 2);
    await session.buyList();
    await session.closeWeek();
    return session;
  }

  test.each([
    [0.75, [1]],
    [1.25, []],
  ])('a use of %p kg leaves swaps of %j kg', async (weeklyUse, expected) => {
    const session = await closeBeforePutAway(weeklyUse);
    expect(getQuantities(getPlan(session).swaps)).toEqual(expected);
  });

  test('the close and the shop can still be undone', async () => {
    const session = await closeBeforePutAway(0.75);
    await session.actions.putAway();
    await session.actions.undoClose();
    await session.actions.undoConfirm();
    expect(session.getItem('Rice')).toMatchObject({
      pantryBatches: [],
      reserveBatches: AGEING_RICE.reserveBatches,
    });
  });
});

describe('a second list confirmed before Put away', () => {
  async function shopTwice() {
    const session = await shopInSecondWeek(AGEING_RICE);
    await session.advanceDays(2);
    await session.buyList();
    return session;
  }

  test('keeps the first waiting, also after a relaunch', async () => {
    const session = await relaunchSession(await shopTwice());
    expect(getQuantities(getPlan(session).swaps)).toEqual([2]);
  });

  test('leaves the first waiting when it is undone', async () => {
    const session = await shopTwice();
    await session.actions.putAway();
    await session.actions.undoConfirm();
    expect(getQuantities(getPlan(session).swaps)).toEqual([2]);
  });
});

describe('a shop that is confirmed late', () => {
  /** Checks the list of `TODAY`, and confirms it `dayCount` days later. */
  async function confirmAfterDays(dayCount, boughtOn) {
    const session = await createSession({ items: [{}] });
    await session.actions.generateList();
    await session.actions.setAllLinesChecked(true);
    await session.advanceDays(dayCount);
    const { id } = session.records.openList;
    await session.actions.confirmLateList(id, boughtOn);
    return session;
  }

  test.each([
    [6, true],
    [7, false],
    [21, false],
  ])('backdated by %i days is pending: %p', async (dayCount, expected) => {
    const { store } = await confirmAfterDays(dayCount, TODAY);
    expect(selectIsPutAwayPending(store.getState())).toBe(expected);
  });

  test('is pending when it is dated today', async () => {
    const { store } = await confirmAfterDays(21, '2027-02-01');
    expect(selectIsPutAwayPending(store.getState())).toBe(true);
  });

  test('is not carried to the next shop when backdated by weeks', async () => {
    const session = await confirmAfterDays(21, TODAY);
    await session.buyList();
    const list = session.records.confirmedLists.recent.at(-1);
    expect(list.earlierPurchases).toEqual([]);
  });
});

describe('a shop that has waited for 8 days', () => {
  async function createWaitingSession() {
    const session = await createSession({ items: [{}] });
    await session.buyList();
    await session.advanceDays(8);
    return session;
  }

  test('stays pending after a backdated purchase off the list', async () => {
    const session = await createWaitingSession();
    await session.actions.recordPurchase({
      itemId: session.getItem('Rice').id,
      quantity: 1,
      destination: 'pantry',
      price: 0,
      boughtOn: TODAY,
    });
    expect(session.records.confirmedLists.count).toBe(2);
    expect(selectIsPutAwayPending(session.store.getState())).toBe(true);
  });

  test('stays pending after a list with nothing bought', async () => {
    const session = await createWaitingSession();
    await session.actions.generateList();
    await session.actions.confirmList(session.records.openList.id);
    expect(session.records.confirmedLists.count).toBe(2);
    expect(selectIsPutAwayPending(session.store.getState())).toBe(true);
  });
});
