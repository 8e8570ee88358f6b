import fc from 'fast-check';
import {
  householdArbitrary,
  itemsArbitrary,
  PROPERTY_OPTIONS,
} from '../test/arbitraries';
import { buildHousehold, buildItem, TODAY } from '../test/factories';
import {
  countShopsUntil,
  findBudgetForWeekCount,
  forecastGoal,
  getShopDate,
} from './forecast';

const household = buildHousehold();

test('26 packs at 2 take 3 shops of 20', () => {
  expect(forecastGoal([buildItem()], household)).toMatchObject({
    status: 'onTrack',
    weekCount: 3,
    remainingCost: 52,
  });
});

test('the projection starts now and has a point for each shop', () => {
  const { projection } = forecastGoal(
    [buildItem({ reserveQty: 0.5 })],
    household,
  );
  expect(
    projection.map(point => [point.progress, point.everydayWeeks]),
  ).toEqual([
    [0.5 / 26, 0.5],
    [10.5 / 26, 10.5],
    [20.5 / 26, 20.5],
    [1, 26.5],
  ]);
});

test('a pack above the budget is bought once two weeks are saved', () => {
  const dogFood = buildItem({ packSize: 26, packPrice: 33 });
  expect(forecastGoal([dogFood], household).weekCount).toBe(3);
});

test('unpriced items are left out and counted', () => {
  const items = [buildItem(), buildItem({ name: 'Oats', packPrice: 0 })];
  expect(forecastGoal(items, household)).toMatchObject({
    weekCount: 3,
    unpricedItemCount: 1,
  });
});

test.each([
  ['noGoal', null, { keepsReserve: false }, 20],
  ['goalReached', 0, { reserveQty: 26 }, 20],
  ['noPrices', null, { packPrice: 0 }, 20],
  ['noBudget', null, {}, 0],
  ['beyondLimit', null, {}, 0.05],
])(
  'status %s has weekCount %p',
  (status, weekCount, overrides, weeklyExtraBudget) => {
    const forecast = forecastGoal(
      [buildItem(overrides)],
      buildHousehold({ weeklyExtraBudget }),
    );
    expect(forecast).toMatchObject({ status, weekCount });
  },
);

test('13 shops for 26 packs at 2 need a budget of 4', () => {
  expect(findBudgetForWeekCount([buildItem()], household, 13)).toBe(4);
});

test('no budget is proposed above the limit', () => {
  expect(
    findBudgetForWeekCount([buildItem({ packPrice: 9000 })], household, 2),
  ).toBeNull();
});

test('the budget proposed for a number of shops meets it', () => {
  fc.assert(
    fc.property(
      itemsArbitrary(6),
      householdArbitrary,
      fc.integer({ min: 4, max: 150 }),
      (items, current, weekCount) => {
        const weeklyExtraBudget = findBudgetForWeekCount(
          items,
          current,
          weekCount,
        );
        const forecast = forecastGoal(items, { ...current, weeklyExtraBudget });
        fc.pre(
          weeklyExtraBudget !== null &&
            forecast.status !== 'noGoal' &&
            forecast.status !== 'noPrices',
        );
        expect(forecast.weekCount).toBeLessThanOrEqual(weekCount);
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 50 },
  );
});

describe('shop dates', () => {
  const afterShop = buildHousehold({
    extraSpending: { weekIndex: 0, amount: 19 },
  });

  test('the first shop is today while the budget is unspent', () => {
    expect(getShopDate(household, '2027-01-13', 1)).toBe('2027-01-13');
  });

  test('the first shop is next week once the budget is spent', () => {
    expect(getShopDate(afterShop, TODAY, 1)).toBe('2027-01-18');
  });

  test.each([
    ['2027-01-17', 0],
    ['2027-01-18', 1],
    ['2027-02-01', 3],
  ])('until %s there are %p shops left', (date, expected) => {
    expect(countShopsUntil(afterShop, TODAY, date)).toBe(expected);
  });
});
