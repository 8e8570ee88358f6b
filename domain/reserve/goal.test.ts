import { buildHousehold, buildItem } from '../../test/factories';
import { getCoverage, getReserveGoal, isGoalLimitedByShelfLife } from './goal';

const household = buildHousehold();

test.each([
  [3, 13],
  [6, 26],
  [12, 52],
])('a %p-month target is %p weeks of use', (targetMonths, expected) => {
  expect(getReserveGoal(buildItem(), { targetMonths })).toBe(expected);
});

test('an item that keeps no reserve has no coverage', () => {
  expect(getCoverage(buildItem({ keepsReserve: false }), household)).toBeNull();
});

test('coverage is capped at 1', () => {
  expect(getCoverage(buildItem({ reserveQty: 40 }), household)).toBe(1);
});

test('shelf life limits the goal to whole packs that are eaten in time', () => {
  const raisins = buildItem({
    unit: 'g',
    packSize: 500,
    weeklyUse: 120,
    buyEvery: 4,
    shelfLifeMonths: 6,
  });
  expect(getReserveGoal(raisins, household)).toBe(2000);
});

test('a shelf life shorter than the buying interval leaves no goal', () => {
  expect(
    getReserveGoal(buildItem({ shelfLifeMonths: 0.5, buyEvery: 4 }), household),
  ).toBe(0);
});

test.each([
  [6, true],
  [24, false],
  [null, false],
])(
  'a shelf life of %p months limits a 6-month goal: %p',
  (shelfLifeMonths, expected) => {
    expect(
      isGoalLimitedByShelfLife(buildItem({ shelfLifeMonths }), household),
    ).toBe(expected);
  },
);
