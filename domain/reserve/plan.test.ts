import { buildHousehold, buildItem } from '../../test/factories';
import { forecastGoal } from './forecast';
import { findFoodGoalShopNumber, findMilestones, getBudgetStep } from './plan';

const household = buildHousehold({ weeklyExtraBudget: 2 });
const forecastItems = (...items) =>
  forecastGoal(items.map(buildItem), household);

test('a milestone falls on the shop after which the Dashboard shows that many months', () => {
  expect(findMilestones(forecastItems({ reserveQty: 5 }), household)).toEqual([
    { monthCount: 1, shopNumber: 0 },
    { monthCount: 3, shopNumber: 7 },
    { monthCount: 4, shopNumber: 12 },
  ]);
});

test('a milestone that shelf life rules out is omitted', () => {
  const milestones = findMilestones(
    forecastItems({ shelfLifeMonths: 2 }),
    household,
  );
  expect(milestones.map(milestone => milestone.monthCount)).toEqual([1]);
});

test('supplies alone have no food milestones', () => {
  expect(findMilestones(forecastItems({ kind: 'supply' }), household)).toEqual(
    [],
  );
});

test('the food goal has its own shop when supplies take longer', () => {
  const forecast = forecastItems(
    { reserveQty: 26 },
    { name: 'Soap', kind: 'supply' },
  );
  expect(findFoodGoalShopNumber(forecast)).toBe(0);
});

test('the food goal has no shop of its own when it ends the plan', () => {
  expect(findFoodGoalShopNumber(forecastItems({}))).toBeNull();
});

test.each([
  [0.5, 0, 1],
  [10, 0, 1],
  [20, 0, 5],
  [100, 0, 10],
  [3000, 0, 500],
  [300000, 0, 50000],
  [0, 15600000, 50000],
])(
  'a budget of %p with %p left to buy steps by %p',
  (weeklyExtraBudget, remainingCost, expected) => {
    expect(getBudgetStep({ weeklyExtraBudget, remainingCost })).toBe(expected);
  },
);
