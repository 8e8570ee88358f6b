import { createSession } from '../../test/factories';
import {
  findGoalChanges,
  getFinalCloses,
  groupByWeek,
  summarizeWeek,
} from './history';

async function summarizeFirstWeek(item, prepare) {
  const session = await createSession({ items: [item] });
  await prepare(session);
  const { confirmedLists, household, weekCloses } = session.records;
  return summarizeWeek(
    groupByWeek(confirmedLists.recent, weekCloses.recent)[0],
    household.weekBudgets,
  );
}

test('weeks come newest first, with any number of lists and closes', () => {
  const toEntries = weekIndexes =>
    weekIndexes.map(weekIndex => ({ weekIndex }));
  const weeks = groupByWeek(toEntries([0, 0, 3]), toEntries([0, 1, 1]));
  expect(
    weeks.map(week => [week.weekIndex, week.lists.length, week.closes.length]),
  ).toEqual([
    [3, 1, 0],
    [1, 0, 2],
    [0, 2, 1],
  ]);
});

test('a week that is not closed has the progress after its shop', async () => {
  const summary = await summarizeFirstWeek({}, session => session.buyList());
  expect(summary).toMatchObject({
    regularCost: 2,
    extraCost: 20,
    progress: 10 / 26,
    wasAway: false,
  });
});

test('two closes of one week add up', async () => {
  const summary = await summarizeFirstWeek(
    { pantryQty: 0.1, reserveQty: 1.2 },
    async session => {
      await session.closeWeek();
      await session.closeWeek();
    },
  );
  expect(summary.shortfalls).toMatchObject([
    { fromPantry: 0.1, fromReserve: 1.2, shortfall: 0.7 },
  ]);
});

test('an away week has no consumption', async () => {
  const summary = await summarizeFirstWeek({}, ({ actions }) =>
    actions.closeWeeks({ expectedCloseCount: 0, method: 'away' }),
  );
  expect(summary).toMatchObject({ wasAway: true, consumption: [] });
});

test('a week closed twice is charted by its last close', () => {
  const closes = [0, 1, 1].map((weekIndex, id) => ({ weekIndex, id }));
  expect(getFinalCloses(closes).map(close => close.id)).toEqual([0, 2]);
});

test('the first week after a change of target is marked', async () => {
  const session = await createSession({ items: [{}] });
  await session.simulateWeeks(1);
  await session.actions.updateHousehold({ targetMonths: 3 });
  await session.simulateWeeks(2);
  const weeks = groupByWeek([], session.records.weekCloses.recent);
  expect([...findGoalChanges(weeks)]).toEqual([[1, 'target']]);
});

test('a purchase off the list is summed apart from the shops', async () => {
  const summary = await summarizeFirstWeek({}, ({ actions, records }) =>
    actions.recordPurchase({
      itemId: records.items[0].id,
      quantity: 12,
      destination: 'reserve',
      price: 15,
    }),
  );
  expect(summary).toMatchObject({
    shopCount: 0,
    extraCost: 0,
    offListCost: 15,
  });
});

test.each([
  ['before', () => undefined],
  ['after', session => session.closeWeek()],
])('a saved budget is reported %s the close', async (_, finishWeek) => {
  const summary = await summarizeFirstWeek({ packPrice: 33 }, async session => {
    await session.actions.generateList();
    await session.actions.saveUp();
    await session.buyList();
    await finishWeek(session);
  });
  expect(summary.savedAmount).toBe(20);
});
