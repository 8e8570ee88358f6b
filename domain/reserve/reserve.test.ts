import { buildHousehold, buildItem } from '../../test/factories';
import {
  calculateReserveSummary,
  calculateTotalSupplyWeeks,
  rankFoodsByWeeksOnHand,
} from './reserve';

const household = buildHousehold();
const rice = buildItem({ pantryQty: 1, reserveQty: 13 });

test('progress is null without a goal', () => {
  expect(calculateReserveSummary([], household)).toEqual({
    progress: null,
    everydayWeeks: 0,
  });
});

test('progress counts the reserve, and weeks on hand count the pantry too', () => {
  expect(calculateReserveSummary([rice], household)).toEqual({
    progress: 0.5,
    everydayWeeks: 14,
  });
});

test('stock above one goal does not make up for another item', () => {
  const items = [buildItem({ reserveQty: 100 }), buildItem({ name: 'Oats' })];
  expect(calculateReserveSummary(items, household).progress).toBe(0.5);
});

test.each([
  { kind: 'supply' },
  { archived: true },
  { keepsReserve: false },
  { weeklyUse: 0 },
])('an item with %j is left out of the food sums', overrides => {
  const other = buildItem({ name: 'Other', reserveQty: 99, ...overrides });
  expect(calculateReserveSummary([rice, other], household)).toEqual({
    progress: 0.5,
    everydayWeeks: 14,
  });
});

test.each([
  ['g', 1000, 1],
  ['ml', 1000, 1],
  ['oz', 35.27, 1],
  ['lb', 2.2, 1],
  ['fl oz', 33.81, 1],
  ['piece', 12, 12],
])(
  'a week of an item in %s, %p, weighs as much as 1 kg',
  (unit, weeklyUse, packSize) => {
    const stocked = buildItem({
      name: 'Other',
      unit,
      weeklyUse,
      packSize,
      reserveQty: weeklyUse * 26,
    });
    expect(
      calculateReserveSummary([buildItem(), stocked], household).progress,
    ).toBeCloseTo(0.5);
  },
);

test('supplies have their own progress', () => {
  const soap = buildItem({ name: 'Soap', kind: 'supply', reserveQty: 26 });
  expect(
    calculateReserveSummary([rice, soap], household, 'supply').progress,
  ).toBe(1);
});

test('total supply adds the emergency days to the everyday weeks', () => {
  expect(calculateTotalSupplyWeeks(14, 35)).toBe(19);
});

test('foods are ranked by the weeks that their stock lasts', () => {
  const coffee = buildItem({ name: 'Coffee', weeklyUse: 0.3, pantryQty: 0.9 });
  const ranking = rankFoodsByWeeksOnHand([rice, coffee]);
  expect(
    ranking.map(({ item, weeksOnHand }) => [item.name, weeksOnHand]),
  ).toEqual([
    ['Coffee', 3],
    ['Rice', 14],
  ]);
});
