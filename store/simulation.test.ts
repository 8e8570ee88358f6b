import fc from 'fast-check';
import { FAMILY_HOUSEHOLD, FAMILY_ITEMS } from '../dev/samples/family';
import { getBestBefore } from '../domain/stock/batches';
import { forecastGoal } from '../domain/reserve/forecast';
import { isBelowGoal } from '../domain/reserve/goal';
import { hasPrice } from '../domain/items/item';
import {
  householdArbitrary,
  itemsArbitrary,
  PROPERTY_OPTIONS,
} from '../test/arbitraries';
import { createSession } from '../test/factories';

const MAX_WEEK_COUNT = 520;

/** Lives week by week until every priced item is at its goal, and returns the number of weeks. */
async function simulateUntilGoal(session, afterWeek = () => undefined) {
  const isFinished = ({ items, household }) =>
    !items.some(item => hasPrice(item) && isBelowGoal(item, household));
  let weekCount = 0;
  for (
    ;
    !isFinished(session.records) && weekCount < MAX_WEEK_COUNT;
    weekCount++
  ) {
    await session.simulateWeeks(1);
    afterWeek();
  }
  return weekCount;
}

function createFamilySession(targetMonths) {
  return createSession({
    household: { ...FAMILY_HOUSEHOLD, targetMonths },
    items: FAMILY_ITEMS,
  });
}

test('the forecast equals the weeks lived through the store', async () => {
  await fc.assert(
    fc.asyncProperty(
      householdArbitrary,
      itemsArbitrary(6),
      async (household, items) => {
        const { weekCount } = forecastGoal(items, household);
        fc.pre(weekCount !== null && weekCount < 150);
        const session = await createSession({ household, items });
        expect(await simulateUntilGoal(session)).toBe(weekCount);
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 40 },
  );
});

test('the sample family reaches its 6-month goal in 117 weeks', async () => {
  expect(await simulateUntilGoal(await createFamilySession(6))).toBe(117);
});

test.each([3, 6, 12])(
  'the sample family reaches a %p-month goal, and no batch passes its date then or in the next two years',
  async targetMonths => {
    const session = await createFamilySession(targetMonths);
    const pastDateNames = new Set();
    const collectPastDateNames = () => {
      const { today } = session.store.getState();
      for (const item of session.records.items) {
        const isPastDate = batch =>
          (getBestBefore(batch, item) ?? today) < today;
        if (item.reserveBatches.some(isPastDate)) pastDateNames.add(item.name);
      }
    };

    expect(await simulateUntilGoal(session, collectPastDateNames)).toBeLessThan(
      MAX_WEEK_COUNT,
    );
    for (let weekIndex = 0; weekIndex < 104; weekIndex++) {
      await session.simulateWeeks(1);
      collectPastDateNames();
    }
    expect([...pastDateNames]).toEqual([]);
  },
);
