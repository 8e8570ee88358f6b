import { buildItem } from '../../test/factories';
import { getItemNutrients } from './itemNutrients';
import { createUserLabel, isPlausibleLabel } from './labelEntry';

const PER_100_GRAMS = { source: 'user', kcal: 200, quantity: 100, unit: 'g' };
const getPerUnit = item => getItemNutrients(buildItem(item))?.perUnit;

test('a label replaces the estimate', () => {
  expect(
    getItemNutrients(buildItem({ calorieLabel: PER_100_GRAMS })),
  ).toMatchObject({
    source: 'user',
    perUnit: { kcal: expect.closeTo(2000) },
  });
});

test('a label by weight follows the item to cans, at the usual can’s weight', () => {
  const item = { name: 'Chickpeas', unit: 'can', calorieLabel: PER_100_GRAMS };
  expect(getPerUnit(item).kcal).toBeCloseTo(850);
});

test('a label in a unit that no longer converts is not used', () => {
  const item = { name: 'Zorp', unit: 'jar', calorieLabel: PER_100_GRAMS };
  expect(getPerUnit(item)).toBeUndefined();
});

test('a label without fat keeps the estimated share of it', () => {
  const calorieLabel = { ...PER_100_GRAMS, kcal: 884 };
  const item = { name: 'Olive oil', calorieLabel };
  expect(getPerUnit(item).fatGrams).toBeCloseTo(1000);
});

test.each([
  [{ basis: 'per100', kcal: 360 }, 'lb', 1633],
  [{ basis: 'per100', kcal: 50 }, 'L', 500],
  [{ basis: 'per100', kcal: 90, amount: 400 }, 'can', 360],
  [{ basis: 'serving', kcal: 150, amount: 12 }, 'can', 450],
  [{ basis: 'pack', kcal: 1000 }, 'bar', 250],
])('%j on a pack of 4 %s gives %i kcal a unit', (entry, unit, expectedKcal) => {
  const item = { name: 'Zorp', unit, packSize: 4 };
  const calorieLabel = createUserLabel(entry, item);
  expect(Math.round(getPerUnit({ ...item, calorieLabel }).kcal)).toBe(
    expectedKcal,
  );
});

test('a pack’s figure in kilojoules is implausible', () => {
  const item = { unit: 'kg', packSize: 1 };
  expect(
    isPlausibleLabel(createUserLabel({ basis: 'pack', kcal: 15000 }, item)),
  ).toBe(false);
});
