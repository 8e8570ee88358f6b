import fc from 'fast-check';
import {
  householdArbitrary,
  createDecimalArbitrary,
  createItemsArbitrary,
  PROPERTY_OPTIONS,
} from '../../test/arbitraries';
import { buildHousehold, buildItem } from '../../test/factories';
import { runLiteralExtraLoop } from '../../test/literalExtraLoop';
import { addDecimals, sumDecimals } from '../common/decimal';
import { buildShoppingLines, findUnpricedItems } from './shoppingList';

function buildPacks(group, items, household = buildHousehold(), weekIndex = 0) {
  const lines = buildShoppingLines(items, household, weekIndex).filter(
    line => line.group === group,
  );
  return Object.fromEntries(lines.map(line => [line.itemId, line.packs]));
}

function buildExtraCost(items, household) {
  const lines = buildShoppingLines(items, household, 0);
  return sumDecimals(
    lines.filter(line => line.group === 'extra').map(line => line.cost),
  );
}

describe('regular lines', () => {
  test('a monthly item with 1.16 of the 2.16 it needs takes 1 pack', () => {
    const item = buildItem({ weeklyUse: 0.54, buyEvery: 4, pantryQty: 1.16 });
    expect(buildPacks('regular', [item])).toEqual({ Rice: 1 });
  });

  test('14 eggs in packs of 12 take 2 packs', () => {
    const eggs = buildItem({ name: 'Eggs', weeklyUse: 14, packSize: 12 });
    expect(buildPacks('regular', [eggs])).toEqual({ Eggs: 2 });
  });

  test('an item that is not due and has a week in the pantry is left out', () => {
    const item = buildItem({ buyEvery: 4, pantryQty: 1 });
    expect(buildPacks('regular', [item], buildHousehold(), 1)).toEqual({});
  });

  test('an item that is not due and has less than a week is topped up until it is due', () => {
    const item = buildItem({ buyEvery: 4, pantryQty: 0.5 });
    expect(buildPacks('regular', [item], buildHousehold(), 1)).toEqual({
      Rice: 3,
    });
  });

  test('an item without a price stays in the group', () => {
    expect(buildPacks('regular', [buildItem({ packPrice: 0 })])).toEqual({
      Rice: 1,
    });
  });

  test('lines are ordered by category, then name', () => {
    const items = [
      buildItem({ name: 'Apples', category: 'Produce' }),
      buildItem({ name: 'Rice' }),
      buildItem({ name: 'oats' }),
    ];
    expect(Object.keys(buildPacks('regular', items))).toEqual([
      'oats',
      'Rice',
      'Apples',
    ]);
  });
});

describe('extra lines', () => {
  const createHouseholdWithBudget = (weeklyExtraBudget, savedBudget = 0) =>
    buildHousehold({ weeklyExtraBudget, savedBudget });

  test('the budget goes to the item with the lowest coverage', () => {
    const items = [
      buildItem({ reserveQty: 2.6 }),
      buildItem({ name: 'Oats', reserveQty: 15.6 }),
    ];
    expect(buildPacks('extra', items, createHouseholdWithBudget(5))).toEqual({
      Rice: 2,
    });
  });

  test('a tie goes to the cheapest pack', () => {
    const items = [buildItem({ name: 'Oats', packPrice: 3 }), buildItem()];
    expect(buildPacks('extra', items, createHouseholdWithBudget(3))).toEqual({
      Rice: 1,
    });
  });

  test('a tie in price goes to the first name', () => {
    const items = [buildItem(), buildItem({ name: 'Oats' })];
    expect(buildPacks('extra', items, createHouseholdWithBudget(2))).toEqual({
      Oats: 1,
    });
  });

  test('buying stops at the goal', () => {
    expect(buildPacks('extra', [buildItem({ reserveQty: 24.5 })])).toEqual({
      Rice: 2,
    });
  });

  test.each([
    { packPrice: 0 },
    { keepsReserve: false },
    { archived: true },
    { weeklyUse: 0 },
  ])('an item with %j is skipped', overrides => {
    expect(buildPacks('extra', [buildItem(overrides)])).toEqual({});
  });

  test('only an unpriced item below its goal is flagged', () => {
    const items = [
      buildItem({ packPrice: 0 }),
      buildItem({ name: 'Oats', packPrice: 0, reserveQty: 26 }),
      buildItem({ name: 'Pasta' }),
    ];
    expect(findUnpricedItems(items, buildHousehold())).toEqual([items[0]]);
  });

  test.each([
    [32.98, {}],
    [32.99, { 'Dog food': 1 }],
  ])(
    'a saved budget of %p buys %j of a pack at 32.99',
    (savedBudget, expected) => {
      const dogFood = buildItem({ name: 'Dog food', packPrice: 32.99 });
      expect(
        buildPacks(
          'extra',
          [dogFood],
          createHouseholdWithBudget(20, savedBudget),
        ),
      ).toEqual(expected);
    },
  );

  test('the builder equals the literal loop', () => {
    fc.assert(
      fc.property(
        createItemsArbitrary(20),
        householdArbitrary,
        (items, household) => {
          expect(buildPacks('extra', items, household)).toEqual(
            runLiteralExtraLoop(items, household),
          );
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 300 },
    );
  });

  test('the builder equals the literal loop when a budget buys thousands of packs', () => {
    const shrinkPack = (item, index) =>
      index % 3 === 2
        ? item
        : { ...item, packSize: 0.05, packPrice: (1 + (index % 2)) / 100 };
    fc.assert(
      fc.property(
        createItemsArbitrary(),
        householdArbitrary,
        (items, household) => {
          const smallItems = items.map(shrinkPack);
          expect(buildPacks('extra', smallItems, household)).toEqual(
            runLiteralExtraLoop(smallItems, household),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('the highest budget buys a billion of the smallest, cheapest packs', () => {
    const items = ['Oats', 'Rice'].map(name =>
      buildItem({ name, packSize: 0.01, packPrice: 0.01, weeklyUse: 999_999 }),
    );
    expect(
      buildPacks('extra', items, createHouseholdWithBudget(9_999_999.99)),
    ).toEqual({
      Oats: 500_000_000,
      Rice: 499_999_999,
    });
  });

  test('the extra costs at most the budget', () => {
    fc.assert(
      fc.property(
        createItemsArbitrary(),
        householdArbitrary,
        (items, household) => {
          expect(buildExtraCost(items, household)).toBeLessThanOrEqual(
            household.weeklyExtraBudget,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('the extra costs at most the budget plus the saved budget', () => {
    fc.assert(
      fc.property(
        createItemsArbitrary(),
        householdArbitrary,
        createDecimalArbitrary(0, 6000),
        (items, household, savedBudget) => {
          expect(
            buildExtraCost(items, { ...household, savedBudget }),
          ).toBeLessThanOrEqual(
            addDecimals(household.weeklyExtraBudget, savedBudget),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
