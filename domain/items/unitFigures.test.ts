import { buildHousehold, buildItem, createSession } from '../../test/factories';
import { summarizeCalories } from '../nutrition/calorieDays';
import { getLineKey } from '../shopping/shoppingLine';
import { countRegularPacks } from '../shopping/shoppingList';
import { getWeekUse } from '../weeks/weekUse';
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
  [{ packSize: 5, weeklyUse: 2, buyEvery: 2, pantryQty: 4 }, 0],
  [{ packSize: 1, weeklyUse: 2.3, pantryQty: 0.3 }, 2],
])('%j in pounds needs %d packs in kilograms too', (fields, expectedCount) => {
  const item = convertItem(buildItem({ unit: 'lb', ...fields }), {
    unit: 'kg',
  });
  expect(countRegularPacks(item, 0)).toBe(expectedCount);
});

async function convertFivePoundRice(fields = {}) {
  const session = await createSession({
    items: [{ unit: 'lb', packSize: 5, weeklyUse: 2, ...fields }],
  });
  const { id } = session.getItem('Rice');
  await session.actions.updateItem(id, { unit: 'kg' });
  return { session, id };
}

test('a weekly use typed as the shown pack size takes one pack', async () => {
  const { session, id } = await convertFivePoundRice();
  await session.actions.updateItem(id, { weeklyUse: 2.27 });
  expect(countRegularPacks(session.getItem('Rice'), 0)).toBe(1);
});

test('a count of the shown stock changes nothing', async () => {
  const { session, id } = await convertFivePoundRice({ reserveQty: 52 });
  const expected = session.getItem('Rice');
  await session.actions.saveStockCounts([{ id, reserveQty: 23.59 }]);
  expect(session.getItem('Rice')).toEqual(expected);
});

test('a price correction keeps a line’s converted pack size', async () => {
  const { session } = await convertFivePoundRice();
  await session.actions.generateList();
  const [line] = session.records.openList.lines;
  await session.actions.setLinePack(getLineKey(line), {
    packSize: 2.27,
    packPrice: 3,
  });
  expect(session.records.openList.lines[0].packSize).toBe(line.packSize);
  expect(session.getItem('Rice').packPrice).toBe(3);
});

test('a ration of all the converted stock has no shortfall', async () => {
  const { session } = await convertFivePoundRice({ reserveQty: 5 });
  const household = { ...session.records.household, isLivingOnReserve: true };
  const quantities = getWeekUse({ ...session.records, household }).values();
  expect([...quantities]).toEqual([session.getItem('Rice').reserveQty]);
});

test.each([
  [{ weeklyUse: 14, packSize: 125, pantryQty: 4 }, []],
  [{ packSize: 4 }, ['packSize']],
  [{ packSize: 500, otherPacks: [{ size: 4 }] }, ['otherPacks']],
])('of %j in grams, %j is too small for kilograms', (fields, expected) => {
  const item = buildItem({ unit: 'g', ...fields });
  expect(restateItem(item, 'kg').tooSmallFields).toEqual(expected);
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
