import fc from 'fast-check';
import {
  createDecimalArbitrary,
  PROPERTY_OPTIONS,
} from '../../test/arbitraries';
import { buildHousehold, buildItem, createSession } from '../../test/factories';
import { summarizeCalories } from '../nutrition/calorieDays';
import { countRegularPacks } from '../shopping/shoppingList';
import { QuantityEntries } from './QuantityEntries';
import { convertItem } from './unitChange';

const household = buildHousehold();
const getCalorieDays = item => summarizeCalories([item], household).days;
const restateItem = (item, unit) =>
  new QuantityEntries(item, item).restateQuantities({ ...item, unit });

test('2 packs a week stay 2 packs when 1 kg becomes 2.2 lb', () => {
  const item = convertItem(buildItem({ weeklyUse: 2 }), { unit: 'lb' });
  expect(countRegularPacks(item, 0)).toBe(2);
});

test.each([
  ['weeklyUse', { weeklyUse: 14 }],
  ['packSize', { packSize: 125, weeklyUse: 0 }],
  ['otherPacks', { otherPacks: [{ size: 35 }] }],
])('%s is too small for kilograms', (field, overrides) => {
  const item = buildItem({
    unit: 'g',
    packSize: 500,
    weeklyUse: 250,
    ...overrides,
  });
  expect(restateItem(item, 'kg').roundedFields).toEqual([field]);
});

test('a leftover of 4 g in a pack of 500 g does not block kilograms', () => {
  const item = buildItem({
    unit: 'g',
    packSize: 500,
    weeklyUse: 250,
    pantryQty: 4,
  });
  expect(restateItem(item, 'kg').roundedFields).toEqual([]);
});

test.each([
  [{ unit: 'can', packSize: 1 }, 1, { unit: 'g', packSize: 800 }],
  [{ unit: 'g', packSize: 800 }, 100, { unit: 'jar', packSize: 1 }],
])('a calorie label in %o keeps its days', async (basis, quantity, changes) => {
  const calorieLabel = { source: 'user', kcal: 300, quantity, ...basis };
  const session = await createSession({
    items: [{ ...basis, reserveQty: 50 * basis.packSize, calorieLabel }],
  });
  const expected = getCalorieDays(session.getItem('Rice'));
  await session.actions.updateItem(session.getItem('Rice').id, changes);
  expect(session.getItem('Rice').unit).toBe(changes.unit);
  expect(getCalorieDays(session.getItem('Rice'))).toBeCloseTo(expected);
});

const unitPairArbitrary = fc.oneof(
  ...[
    ['g', 'kg', 'oz', 'lb'],
    ['ml', 'L', 'fl oz', 'gal'],
  ].map(units => fc.shuffledSubarray(units, { minLength: 2, maxLength: 2 })),
);

test('a unit change that the editor accepts keeps calorie days and a list of whole packs', () => {
  let acceptedCount = 0;
  fc.assert(
    fc.property(
      unitPairArbitrary,
      fc.constantFrom('Rice', 'Black beans', 'Olive oil', 'Milk', 'Tuna'),
      fc.oneof(
        createDecimalArbitrary(1, 500),
        fc.integer({ min: 1, max: 2000 }),
      ),
      fc.integer({ min: 1, max: 6 }),
      fc.constantFrom(1, 2, 4),
      ([unit, nextUnit], name, packSize, packCount, buyEvery) => {
        const item = buildItem({
          name,
          unit,
          packSize,
          buyEvery,
          weeklyUse: packSize * packCount,
          reserveQty: 20 * packSize,
        });
        const { quantities, roundedFields } = restateItem(item, nextUnit);
        if (roundedFields.length > 0) return;
        acceptedCount++;
        const converted = convertItem(item, { unit: nextUnit });
        expect(converted).toMatchObject(Object.fromEntries(quantities));
        expect(countRegularPacks(converted, 0)).toBe(packCount * buyEvery);
        // The stock may differ by half a hundredth of the new unit.
        const expectedDays = getCalorieDays(item);
        expect(
          Math.abs(getCalorieDays(converted) - expectedDays),
        ).toBeLessThanOrEqual((0.0051 * expectedDays) / converted.reserveQty);
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 500 },
  );
  expect(acceptedCount).toBeGreaterThan(250);
});
