import fc from 'fast-check';
import { FAMILY_HOUSEHOLD, FAMILY_ITEMS } from '../../dev/samples/family';
import { buildHousehold, buildItem, createSession } from '../../test/factories';
import { forecastGoal } from '../reserve/forecast';
import { getBestBefore } from '../stock/batches';
import { summarizeCalories } from './calorieDays';
import { getItemNutrients } from './itemNutrients';
import { getFatShare, getProteinShare } from './nutrients';
import {
  getDefaultStapleKeys,
  listStaples,
  planLowerGoals,
  planStaples,
  previewStaples,
} from './staplePlan';

function proposePlan(
  { items, household },
  { omittedKey = '', unitSystem = 'metric' } = {},
) {
  const staples = listStaples(items, household, unitSystem);
  const keys = getDefaultStapleKeys(staples);
  const chosenStaples = staples
    .filter(({ key }) => keys.includes(key) && key !== omittedKey)
    .map(({ key, item }) => ({
      key,
      item: { ...item, packPrice: item.packPrice || 3 * item.packSize },
    }));
  return planStaples(items, household, chosenStaples);
}

const adoptPlan = (session, plan) =>
  session.actions.adoptStaples(plan.lines.map(line => line.item));

test('any plan is brought to its target with enough protein and fat', () => {
  const itemArbitrary = fc.record({
    name: fc.constantFrom('Rice', 'Sugar', 'Salt', 'Olive oil', 'Lentils'),
    weeklyUse: fc.constantFrom(0, 0.5, 1),
    packPrice: fc.constantFrom(0, 1),
  });
  const householdArbitrary = fc.record({
    adults: fc.integer({ min: 2, max: 20 }),
    targetMonths: fc.constantFrom(3, 6, 12),
  });
  fc.assert(
    fc.property(
      fc.array(itemArbitrary, { maxLength: 3 }),
      householdArbitrary,
      fc.constantFrom('metric', 'us'),
      (itemFields, householdFields, unitSystem) => {
        const items = itemFields.map(buildItem);
        const household = buildHousehold(householdFields);
        const { lines } = proposePlan({ items, household }, { unitSystem });
        const { plan, plannedDays, targetDays } = summarizeCalories(
          previewStaples(items, lines),
          household,
        );
        expect(plannedDays).toBeGreaterThanOrEqual(targetDays);
        expect(plannedDays).toBeLessThan(1.1 * targetDays);
        expect(getProteinShare(plan)).toBeGreaterThanOrEqual(0.1);
        expect(getFatShare(plan)).toBeGreaterThanOrEqual(0.17);
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

test('the other staples make up for one that is left out', () => {
  const { lines, days } = proposePlan(
    { items: [], household: buildHousehold() },
    { omittedKey: 'long-term-rice' },
  );
  expect(lines.map(line => line.key)).not.toContain('long-term-rice');
  expect(days).toBeGreaterThanOrEqual(182);
});

test('nothing is proposed for a plan that already reaches the target', () => {
  const items = [buildItem({ reserveQty: 300 })];
  expect(proposePlan({ items, household: buildHousehold() }).lines).toEqual([]);
});

test('oil supplies the sample family’s fat, and legumes stay under a fifth of the added energy', () => {
  const { lines } = proposePlan({
    items: FAMILY_ITEMS.map(buildItem),
    household: buildHousehold(FAMILY_HOUSEHOLD),
  });
  const sumKcal = selectedLines =>
    selectedLines.reduce(
      (kcal, { item }) =>
        kcal + item.longTermGoal * getItemNutrients(item).perUnit.kcal,
      0,
    );
  const legumeLines = lines.filter(line => line.item.category === 'Pulses');
  expect(lines.map(line => line.key)).toContain('long-term-coconut-oil');
  expect(sumKcal(legumeLines) / sumKcal(lines)).toBeLessThan(0.2);
});

test('a staple starts at the price that the household pays for the same food', () => {
  const [rice] = listStaples([buildItem()], buildHousehold(), 'metric');
  expect(rice.item).toMatchObject({ packSize: 5, packPrice: 10 });
});

test('adopting twice adds the staples once', async () => {
  const session = await createSession();
  const plan = proposePlan(session.records);
  await adoptPlan(session, plan);
  await adoptPlan(session, plan);
  expect(session.records.items).toHaveLength(plan.lines.length);
});

test('after a longer goal is chosen, adopting raises the same staples', async () => {
  const session = await createSession();
  await adoptPlan(session, proposePlan(session.records));
  const firstGoal = session.getItem('Long-term white rice').longTermGoal;
  await session.actions.updateHousehold({ targetMonths: 12 });
  await adoptPlan(session, proposePlan(session.records));
  const { items, household } = session.records;
  expect(session.getItem('Long-term white rice').longTermGoal).toBeGreaterThan(
    firstGoal,
  );
  expect(
    summarizeCalories(items, household).plannedDays,
  ).toBeGreaterThanOrEqual(364);
});

test('the sample family reaches its target on the forecast date, with nothing past its date', async () => {
  const session = await createSession({
    household: FAMILY_HOUSEHOLD,
    items: FAMILY_ITEMS,
  });
  const plan = proposePlan(session.records);
  const { weekCount } = forecastGoal(
    previewStaples(session.records.items, plan.lines),
    session.records.household,
  );
  await adoptPlan(session, plan);

  const pastDateNames = new Set();
  for (let weekIndex = 0; weekIndex < weekCount; weekIndex++) {
    await session.simulateWeeks(1);
    const { today } = session.store.getState();
    for (const item of session.records.items) {
      const dates = item.reserveBatches.map(batch =>
        getBestBefore(batch, item),
      );
      if (dates.some(date => date && date < today))
        pastDateNames.add(item.name);
    }
  }

  const { items, household } = session.records;
  expect(weekCount).toBeGreaterThan(104);
  expect(forecastGoal(items, household).status).toBe('goalReached');
  expect(summarizeCalories(items, household).days).toBeGreaterThanOrEqual(182);
  expect([...pastDateNames]).toEqual([]);
}, 60_000);

describe('lowering the goals of staples', () => {
  async function adoptForYear() {
    const session = await createSession({
      household: { ...FAMILY_HOUSEHOLD, targetMonths: 12 },
      items: FAMILY_ITEMS,
    });
    await adoptPlan(session, proposePlan(session.records));
    return session;
  }

  async function saveHousehold(session, changes) {
    const { household } = session.records;
    await session.actions.updateHousehold(changes);
    return planLowerGoals(session.records, household);
  }

  test.each([[{ targetMonths: 6 }], [{ targetMonths: 3 }], [{ adults: 1 }]])(
    'after %j brings the plan back to its target',
    async changes => {
      const session = await adoptForYear();
      await session.actions.updateItems(await saveHousehold(session, changes));
      const { items, household } = session.records;
      const { plannedDays, targetDays } = summarizeCalories(items, household);
      expect(plannedDays).toBeGreaterThanOrEqual(targetDays);
      expect(plannedDays).toBeLessThan(targetDays + 7);
    },
  );

  test.each([[{ weeklyExtraBudget: 5 }], [{ adults: 5 }]])(
    'is not proposed after %j',
    async changes => {
      expect(await saveHousehold(await adoptForYear(), changes)).toEqual([]);
    },
  );
});
