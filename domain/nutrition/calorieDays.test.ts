import { FAMILY_HOUSEHOLD, FAMILY_ITEMS } from '../../dev/samples/family';
import { buildHousehold, buildItem, createSession } from '../../test/factories';
import { assessCompletion, summarizeCalories } from './calorieDays';
import { rankCalorieSources } from './calorieSources';

/** Needs 6,000 kcal a day. A kilogram of rice holds 3,650. */
const household = buildHousehold();
const summarizeItems = (...items) =>
  summarizeCalories(items.map(buildItem), household);

test('fresh, rotating and long-term food all count', () => {
  const { days } = summarizeItems(
    { pantryQty: 2, keepsReserve: false },
    { reserveQty: 8 },
    { reserveQty: 50, isLongTerm: true },
  );
  expect(days).toBeCloseTo(36.5);
});

test('supplies and deleted foods do not count', () => {
  const { days } = summarizeItems(
    { reserveQty: 9, kind: 'supply' },
    { reserveQty: 9, archived: true },
  );
  expect(days).toBe(0);
});

test('the daily need is the household’s own', () => {
  const ownNeeds = buildHousehold({ adultKcal: 1500, childKcal: 650 });
  const items = [buildItem({ reserveQty: 10 })];
  expect(summarizeCalories(items, ownNeeds).days).toBeCloseTo(10);
});

test('a food without an estimate is listed, and makes the days a lower bound', () => {
  expect(
    summarizeItems({ name: 'Gran’s special', reserveQty: 1 }),
  ).toMatchObject({
    days: 0,
    hasUncountedStock: true,
    uncountedItems: [{ name: 'Gran’s special' }],
  });
});

test('the plan counts goals, and not a pantry that is eaten every week', () => {
  expect(summarizeItems({ pantryQty: 4 }).plan.kcal).toBeCloseTo(26 * 3650);
});

test('the sample family’s finished plan holds about half of its 182 days', () => {
  const summary = summarizeCalories(
    FAMILY_ITEMS.map(buildItem),
    buildHousehold(FAMILY_HOUSEHOLD),
  );
  expect(summary.uncountedItems).toEqual([]);
  expect(summary.plannedDays).toBeGreaterThan(80);
  expect(summary.plannedDays).toBeLessThan(100);
});

test.each([
  ['complete', { reserveQty: 300 }],
  ['tooFewCalories', { name: 'Salt', reserveQty: 26 }],
  ['limitedByShelfLife', { shelfLifeMonths: 2, reserveQty: 6 }],
  ['suppliesOnly', { kind: 'supply', reserveQty: 26 }],
])('a finished plan is %s with %j', (expectedCompletion, item) => {
  expect(
    assessCompletion([buildItem(item)], household, summarizeItems(item)),
  ).toBe(expectedCompletion);
});

test('the smallest sources of calories are merged', () => {
  const items = [...'ABCDEF'].map((category, index) =>
    buildItem({ category, reserveQty: index === 0 ? 5 : 1 }),
  );
  expect(rankCalorieSources(items)).toEqual([
    { category: 'A', share: expect.closeTo(0.5) },
    ...[...'BCD'].map(category => ({ category, share: expect.closeTo(0.1) })),
    { category: null, share: expect.closeTo(0.2) },
  ]);
});

test.each([
  ['Rice', (10 * 3650) / 6000],
  ['Salt', 0],
])('a shop of 10 extra kg of %s adds %d days', async (name, expectedDays) => {
  const session = await createSession({ items: [{ name }] });
  await session.buyList();
  const [{ outcome }] = session.records.confirmedLists.recent;
  expect(outcome.addedReserveDays).toBeCloseTo(expectedDays);
});
