import { buildHousehold, buildItem, createSession } from '../../test/factories';
import { findSavingsTarget } from '../shopping/budget';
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

describe('the catalogue’s long-term oil', () => {
  const oil = buildItem({
    name: 'Oil',
    catalogKey: 'long-term-coconut-oil',
    isLongTerm: true,
    longTermGoal: 5,
    packPrice: 4,
  });
  const countPacks = items =>
    Object.fromEntries(
      buildShoppingLines(items, household, 0).map(line => [
        items.find(item => item.id === line.itemId).name,
        line.packs,
      ]),
    );

  test('is not bought from leftover budget while another item is below its goal', () => {
    const wheat = buildItem({ ...WHEAT, packPrice: 12 });
    expect(countPacks([oil, wheat])).toEqual({ Wheat: 1 });
  });

  test('is bought in the shop that completes the other items', () => {
    const wheat = buildItem({ ...WHEAT, packPrice: 12, reserveQty: 90 });
    expect(countPacks([oil, wheat])).toEqual({ Wheat: 1, Oil: 2 });
  });

  test('is not saved for while another item is below its goal', () => {
    const items = [{ ...oil, packPrice: 50 }, buildItem(WHEAT)];
    expect(findSavingsTarget(items, household)).toBeNull();
  });
});
