import fc from 'fast-check';
import {
  householdArbitrary,
  createItemsArbitrary,
  PROPERTY_OPTIONS,
} from '../../test/arbitraries';
import { buildHousehold, buildItem } from '../../test/factories';
import {
  calculateForecast,
  findBudgetForWeekCount,
  forecastGoal,
} from './forecast';
import { runToCompletion } from '../common/task';

const household = buildHousehold();
const findBudget = (...args) =>
  runToCompletion(findBudgetForWeekCount(...args));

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

test('2.6 billion packs at 0.01 take 3 shops at the highest budget', () => {
  const item = buildItem({
    packSize: 0.01,
    packPrice: 0.01,
    weeklyUse: 999_999,
  });
  const highestBudget = buildHousehold({ weeklyExtraBudget: 10_000_000 });
  expect(forecastGoal([item], highestBudget).weekCount).toBe(3);
});

test('a main food without a price leaves no date', () => {
  const items = [
    buildItem({ weeklyUse: 5, packPrice: 0 }),
    buildItem({ name: 'Salt', weeklyUse: 0.1 }),
  ];
  expect(forecastGoal(items, buildHousehold())).toMatchObject({
    status: 'noPrices',
    weekCount: null,
  });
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
  expect(findBudget([buildItem()], household, 13)).toBe(4);
});

test('no budget is proposed above the limit', () => {
  expect(findBudget([buildItem({ packPrice: 9000 })], household, 2)).toBeNull();
});

test('the budget proposed for a number of shops meets it', () => {
  fc.assert(
    fc.property(
      createItemsArbitrary(6),
      householdArbitrary,
      fc.integer({ min: 4, max: 150 }),
      (items, current, weekCount) => {
        const weeklyExtraBudget = findBudget(items, current, weekCount);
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

test('a budget in thousands is proposed with three significant digits', () => {
  const rice = buildItem({ packPrice: 14321 });
  expect(findBudget([rice], buildHousehold({ currency: 'IDR' }), 1)).toBe(
    373000,
  );
});

test('the budget for a date past the forecast limit still gives a goal date', () => {
  const items = [buildItem({ packPrice: 200 })];
  const weeklyExtraBudget = findBudget(items, household, 5000);
  expect(forecastGoal(items, { ...household, weeklyExtraBudget }).status).toBe(
    'onTrack',
  );
});

test('supplies are projected when no food has a goal', () => {
  const forecast = forecastGoal([buildItem({ kind: 'supply' })], household);
  expect(forecast.projectedKind).toBe('supply');
  expect(forecast.projection.at(-1).progress).toBe(1);
});

test('the calculation can pause before every shop', () => {
  const slowHousehold = buildHousehold({ weeklyExtraBudget: 2 });
  const pauses = [...calculateForecast([buildItem()], slowHousehold)];
  expect(pauses.length).toBeGreaterThanOrEqual(26);
});
