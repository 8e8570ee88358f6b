import { buildHousehold, buildItem, createSession } from '../../test/factories';
import { buildShoppingLines } from '../shopping/shoppingList';
import { forecastGoal } from './forecast';
import { calculateReserveSummary } from './reserve';

const household = buildHousehold();

/** 30 of 100 kg, in 10 kg buckets at 20. */
const WHEAT = {
  name: 'Wheat',
  isLongTerm: true,
  longTermGoal: 100,
  packSize: 10,
  packPrice: 20,
  reserveQty: 30,
};

test('a long-term item stays out of the food sums', () => {
  const items = [buildItem({ reserveQty: 13 }), buildItem(WHEAT)];
  expect(calculateReserveSummary(items, household)).toMatchObject({
    progress: 0.5,
    everydayWeeks: 13,
  });
});

test('long-term storage has its own progress, from the items with a goal', () => {
  const items = [
    buildItem(),
    buildItem(WHEAT),
    buildItem({ ...WHEAT, name: 'Oats', longTermGoal: null }),
  ];
  expect(calculateReserveSummary(items, household, 'longTerm').progress).toBe(
    0.3,
  );
});

test('only the extra budget buys a long-term item', () => {
  expect(buildShoppingLines([buildItem(WHEAT)], household, 0)).toMatchObject([
    { group: 'extra', packs: 1 },
  ]);
});

test('the forecast counts the shops to a long-term goal', () => {
  expect(forecastGoal([buildItem(WHEAT)], household)).toMatchObject({
    weekCount: 7,
    remainingCost: 140,
  });
});

test('a close does not consume a long-term item', async () => {
  const session = await createSession({ items: [WHEAT] });
  await session.closeWeek();
  expect(session.getItem('Wheat').reserveQty).toBe(30);
});
