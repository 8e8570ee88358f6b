import fc from 'fast-check';
import { selectForecastHousehold } from '../../store/selectors/shopping';
import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { buildHousehold, buildItem, createSession } from '../../test/factories';
import { addDecimals } from '../common/decimal';
import { forecastGoal } from '../reserve/forecast';
import { isBelowGoal } from '../reserve/goal';
import { getWeekStatus } from '../weeks/weekStatus';
import { findSavingsTarget, projectNextShop, settleBudget } from './budget';
import { getCurrentBudget } from './listOperations';
import { getPurchasedLines, sumLineCosts } from './listTotals';

/** A list spends 18 of the budget of 20 on it. */
const RICE = { packPrice: 6, pantryQty: 99 };
const DOG_FOOD = { name: 'Dog food', packPrice: 33, pantryQty: 99 };

const getToday = session => session.store.getState().today;
const getBudget = session =>
  getCurrentBudget(session.records, getToday(session));
const getSavings = session => session.records.household.savedBudget;
const getExtraKey = (session, name) => `extra:${session.getItem(name).id}`;

const buyOffList = (session, price, name = 'Rice') =>
  session.actions.recordPurchase({
    itemId: session.getItem(name).id,
    quantity: 1,
    destination: 'reserve',
    price,
  });

async function startNextWeek(session) {
  await session.closeWeek();
  await session.advanceDays(7);
}

/** Leaves 24 saved for the dog food, and the second week's list open. */
async function createSavingSession() {
  const session = await createSession({
    household: { weeklyExtraBudget: 24 },
    items: [RICE, DOG_FOOD],
  });
  await session.actions.generateList();
  await session.actions.saveUp();
  await session.buyList();
  await startNextWeek(session);
  await session.actions.generateList();
  return session;
}

test('a zero budget has no savings target', () => {
  const household = buildHousehold({ weeklyExtraBudget: 0 });
  expect(findSavingsTarget([buildItem(DOG_FOOD)], household)).toBeNull();
});

describe('the unspent budget', () => {
  test('stays available to a second shop', async () => {
    const session = await createSession({ items: [RICE, DOG_FOOD] });
    await session.actions.generateList();
    await session.actions.setBoughtPacks(getExtraKey(session, 'Rice'), 1);
    await session.buyList();
    await session.actions.generateList();
    expect(session.records.openList.budget).toBe(14);
    expect(getSavings(session)).toBe(0);
  });

  test('goes to savings at the close, which records it', async () => {
    const session = await createSession({ items: [RICE, DOG_FOOD] });
    await session.simulateWeeks(1);
    expect(getSavings(session)).toBe(2);
    expect(session.records.weekCloses.recent).toMatchObject([
      { savedAmount: 2 },
    ]);
  });

  test('is not saved again by a second close', async () => {
    const session = await createSession({ items: [RICE, DOG_FOOD] });
    await session.closeWeek();
    await session.closeWeek();
    expect(getSavings(session)).toBe(20);
  });

  test('returns to the next list when no pack needs saving for', async () => {
    const session = await createSession({ items: [RICE] });
    await session.simulateWeeks(1);
    expect(getBudget(session).available).toBe(22);
  });

  test('returns four weekly budgets at a time, and keeps the rest', async () => {
    const session = await createSession({
      items: [{ pantryQty: 99, weeklyUse: 5 }],
    });
    for (let count = 0; count < 6; count++) await startNextWeek(session);
    expect(getBudget(session).available).toBe(100);
    await session.buyList();
    expect(getSavings(session)).toBe(40);
  });
});

describe('Save up', () => {
  async function createListSession() {
    const session = await createSession({ items: [RICE, DOG_FOOD] });
    await session.actions.generateList();
    return session;
  }

  test('sets the whole budget aside and drops the extras', async () => {
    const session = await createListSession();
    await session.actions.saveUp();
    expect(getSavings(session)).toBe(20);
    expect(session.records.openList.lines).toEqual([]);
  });

  test('cannot set the same week aside twice', async () => {
    const session = await createListSession();
    await session.actions.saveUp();
    await session.actions.discardList();
    await session.actions.generateList();
    await session.actions.saveUp();
    await session.closeWeek();
    expect(getSavings(session)).toBe(20);
  });

  test('keeps the budget of checked extras', async () => {
    const session = await createListSession();
    await session.actions.setBoughtPacks(getExtraKey(session, 'Rice'), 1);
    await session.actions.setLineChecked(getExtraKey(session, 'Rice'), true);
    await session.actions.saveUp();
    expect(getSavings(session)).toBe(14);
  });

  test('is recorded by the close', async () => {
    const session = await createListSession();
    await session.actions.saveUp();
    await session.closeWeek();
    expect(session.records.weekCloses.recent).toMatchObject([
      { savedAmount: 20 },
    ]);
  });
});

describe('savings of 24 for a pack of 33', () => {
  test('buy the pack once they cover it', async () => {
    const session = await createSavingSession();
    await session.actions.saveUp();
    await session.buyList();
    expect(session.getItem('Dog food').reserveQty).toBe(1);
    expect(getSavings(session)).toBe(15);
  });

  test('pay first when the pack is added early', async () => {
    const session = await createSavingSession();
    await session.actions.removeLine(getExtraKey(session, 'Rice'));
    await session.actions.addLine(session.getItem('Dog food').id, 'extra');
    await session.buyList();
    expect(getSavings(session)).toBe(0);
    expect(getBudget(session).available).toBe(15);
  });

  test('pay first when the pack is bought off the list', async () => {
    const session = await createSavingSession();
    await buyOffList(session, 30, 'Dog food');
    expect(getSavings(session)).toBe(0);
    expect(getBudget(session).available).toBe(18);
  });

  test('return to the budget when it is raised above the price', async () => {
    const session = await createSavingSession();
    await session.actions.updateHousehold({ weeklyExtraBudget: 35 });
    await session.actions.updateList();
    expect(session.records.openList.budget).toBe(59);
  });

  test('return to the budget when the item is deleted', async () => {
    const session = await createSavingSession();
    await session.actions.deleteItem(session.getItem('Dog food').id);
    expect(getBudget(session).available).toBe(48);
  });
});

describe('a case lot of 50 on a budget of 20', () => {
  async function createOverspentSession() {
    const session = await createSession({ items: [RICE] });
    await buyOffList(session, 50);
    return session;
  }

  test('carries to the following weeks', async () => {
    const session = await createOverspentSession();
    const budgets = [];
    for (let count = 0; count < 3; count++) {
      const { available, overspend } = getBudget(session);
      budgets.push([available, overspend]);
      await startNextWeek(session);
    }
    expect(budgets).toEqual([
      [0, 30],
      [0, 30],
      [10, 10],
    ]);
  });

  test('carries through weeks that are not closed yet', async () => {
    const session = await createOverspentSession();
    await session.advanceDays(14);
    expect(getBudget(session).available).toBe(10);
  });

  test('leaves the next week whole once it is cleared', async () => {
    const session = await createOverspentSession();
    await session.actions.clearOverspend();
    await startNextWeek(session);
    expect(getBudget(session)).toMatchObject({ available: 20, overspend: 0 });
  });

  test('gives an open list its extras once it is cleared', async () => {
    const session = await createOverspentSession();
    await startNextWeek(session);
    await session.actions.generateList();
    await session.actions.clearOverspend();
    expect(session.records.openList.lines).toMatchObject([
      { group: 'extra', packs: 3 },
    ]);
  });

  test('creates no budget when it is cleared and then undone', async () => {
    const session = await createOverspentSession();
    await session.actions.clearOverspend();
    await session.actions.undoPurchase();
    expect(getBudget(session).available).toBe(20);
  });

  test('is in the forecast', async () => {
    const session = await createOverspentSession();
    const { items, household } = session.records;
    let weekCount = 0;
    for (; isBelowGoal(session.getItem('Rice'), household); weekCount++) {
      await session.simulateWeeks(1);
    }
    expect(forecastGoal(items, household).weekCount).toBe(weekCount);
  });
});

test.each([
  ['undoConfirm', 'undoClose'],
  ['undoClose', 'undoConfirm'],
])('%s then %s restores the whole budget', async (firstUndo, secondUndo) => {
  const session = await createSession({ items: [RICE, DOG_FOOD] });
  await session.buyList();
  await session.closeWeek();
  await session.actions[firstUndo]();
  await session.actions[secondUndo]();
  expect(session.records.household).toMatchObject({
    savedBudget: 0,
    weekBudgets: [],
  });
});

test('every unit of budget is spent, saved or still available', async () => {
  const steps = {
    shop: session => session.buyList(),
    generate: session => session.actions.generateList(),
    discard: session => session.actions.discardList(),
    saveUp: session => session.actions.saveUp(),
    addDogFood: session =>
      session.actions.addLine(session.getItem('Dog food').id, 'extra'),
    buyOffList: (session, amount) => buyOffList(session, amount),
    reprice: (session, amount) =>
      session.actions.setItemPrice(session.getItem('Dog food').id, amount),
    close: session => session.closeWeek(),
    advance: session => session.advanceDays(5),
    undoConfirm: session => session.actions.undoConfirm(),
    undoPurchase: session => session.actions.undoPurchase(),
    undoClose: session => session.actions.undoClose(),
  };
  const stepArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(steps)),
    fc.integer({ min: 1, max: 60 }),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
      async sequence => {
        const session = await createSession({ items: [RICE, DOG_FOOD] });
        for (const [name, amount] of sequence)
          await steps[name](session, amount);

        const { records } = session;
        const lists = await session.actions.readConfirmedLists(
          0,
          records.confirmedLists.count,
        );
        const { extraCost } = sumLineCosts(lists.flatMap(getPurchasedLines));
        // Settling enough further weeks pays any overspend and moves all that is available to savings.
        const weekCount = 200;
        const { oldestUnclosedWeekIndex } = getWeekStatus(
          records,
          getToday(session),
        );
        let { household } = records;
        for (let index = oldestUnclosedWeekIndex; index < weekCount; index++) {
          ({ household } = settleBudget(household, index));
        }
        expect(addDecimals(extraCost, household.savedBudget)).toBe(
          20 * weekCount,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('the forecast between a shop and its close equals the weeks that remain', async () => {
  const session = await createSession({
    items: [RICE, { ...DOG_FOOD, weeklyUse: 0.1 }],
  });
  const forecastWeeks = ({ records }) =>
    forecastGoal(records.items, records.household).weekCount;
  for (let weekCount = forecastWeeks(session); weekCount > 0; weekCount--) {
    await session.buyList();
    expect(forecastWeeks(session)).toBe(weekCount - 1);
    await startNextWeek(session);
  }
  expect(session.getItem('Dog food').reserveQty).toBe(3);
});

describe('savings beyond four weekly budgets', () => {
  async function saveForTenWeeks() {
    const session = await createSession({
      items: [{ ...RICE, weeklyUse: 3, pantryQty: 999 }],
    });
    await session.advanceDays(70);
    await session.actions.closeWeeks({
      expectedCloseCount: 0,
      weekCount: 10,
      method: 'away',
    });
    return session;
  }

  test('are reported as deferred', async () => {
    expect(getBudget(await saveForTenWeeks())).toMatchObject({
      available: 100,
      deferredSavings: 120,
    });
  });

  test('are in the forecast', async () => {
    const session = await saveForTenWeeks();
    const { items, household } = session.records;
    let weekCount = 0;
    for (; isBelowGoal(session.getItem('Rice'), household); weekCount++) {
      await session.simulateWeeks(1);
    }
    expect(forecastGoal(items, household).weekCount).toBe(weekCount);
  });
});

test('the forecast omits the leftover of a shop whose week is never settled', async () => {
  const session = await createSession({ items: [{ ...RICE, packPrice: 11 }] });
  await session.buyList();
  await session.advanceDays(3 * 364);
  const household = selectForecastHousehold(session.store.getState());
  expect(projectNextShop(household).household.savedBudget).toBe(0);
});
