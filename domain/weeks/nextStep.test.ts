import { createSession } from '../../test/factories';
import { getNextStep } from './nextStep';

async function getStepAfter(item, prepare = () => undefined) {
  const session = await createSession({ items: [item] });
  await prepare(session);
  return getNextStep(session.records, session.store.getState().today);
}

test('without any weekly use, the step is to set one', async () => {
  expect(await getStepAfter({ weeklyUse: 0 })).toBe('setWeeklyUse');
});

test.each([
  ['startList', () => undefined],
  ['finishList', session => session.actions.generateList()],
  ['closeWeek', session => session.buyList()],
  ['waitForNextWeek', session => session.closeWeek()],
  ['closeOverdueWeeks', session => session.advanceDays(7)],
])('the weekly routine reaches %s', async (expected, prepare) => {
  expect(await getStepAfter({}, prepare)).toBe(expected);
});

test('last week’s shop does not count for this week', async () => {
  expect(await getStepAfter({}, session => session.simulateWeeks(1))).toBe(
    'startList',
  );
});

test('a shop with swaps that were not accepted is still to be put away', async () => {
  const step = await getStepAfter(
    { reserveQty: 3, shelfLifeMonths: 1 },
    async session => {
      await session.simulateWeeks(1);
      await session.buyList();
    },
  );
  expect(step).toBe('putAway');
});

test('a long-term goal alone starts the weekly routine', async () => {
  expect(await getStepAfter({ isLongTerm: true, longTermGoal: 50 })).toBe(
    'startList',
  );
});
