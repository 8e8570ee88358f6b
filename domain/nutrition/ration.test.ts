import { FAMILY_HOUSEHOLD, FAMILY_ITEMS } from '../../dev/samples/family';
import { createSession } from '../../test/factories';
import { floorRatio } from '../common/decimal';
import { getListInputVersion } from '../shopping/shoppingList';
import { getClosePeriod } from '../weeks/closePeriod';
import { findItemsToCorrect } from '../weeks/weekClose';
import { summarizeCalories } from './calorieDays';
import { getItemNutrients } from './itemNutrients';
import {
  addNutrients,
  getFatShare,
  getProteinShare,
  NO_NUTRIENTS,
} from './nutrients';
import { planWeekRation } from './ration';

const STOCKED_FAMILY = {
  household: FAMILY_HOUSEHOLD,
  items: FAMILY_ITEMS.map(item => ({
    ...item,
    pantryQty: 0,
    reserveQty: item.keepsReserve ? 20 * item.weeklyUse : 0,
  })),
};

async function startLiving(seed) {
  const session = await createSession(seed);
  await session.actions.setLivingOnReserve(true);
  return session;
}

const countDays = ({ records }) =>
  floorRatio(summarizeCalories(records.items, records.household).days);

const getQuantities = ({ records }) =>
  Object.fromEntries(
    planWeekRation(records).map(line => [line.item.name, line.quantity]),
  );

test.each([
  ['the sample family’s reserve', STOCKED_FAMILY],
  ['only cans', { items: [{ name: 'Spam', unit: 'can', reserveQty: 170 }] }],
  [
    'exactly 21 days',
    {
      items: [
        {
          isLongTerm: true,
          reserveQty: 35,
          calorieLabel: { source: 'user', kcal: 360, quantity: 100, unit: 'g' },
        },
      ],
    },
  ],
])(
  'on %s, the days left fall by seven at each close, to zero',
  async (_title, seed) => {
    const session = await startLiving(seed);
    expect(countDays(session)).toBeGreaterThanOrEqual(21);
    for (let days = countDays(session); days >= 0; days -= 7) {
      await session.closeWeek();
      await session.advanceDays(7);
      expect(countDays(session)).toBe(Math.max(0, days - 7));
    }
    expect(planWeekRation(session.records)).toEqual([]);
  },
);

test('a week has about the protein and fat of the whole stock', async () => {
  const { records } = await startLiving(STOCKED_FAMILY);
  const { stock } = summarizeCalories(records.items, records.household);
  const week = planWeekRation(records).reduce(
    (total, { item, quantity }) =>
      addNutrients(total, getItemNutrients(item).perUnit, quantity),
    NO_NUTRIENTS,
  );
  expect(getProteinShare(week)).toBeCloseTo(getProteinShare(stock), 1);
  expect(getFatShare(week)).toBeCloseTo(getFatShare(stock), 1);
});

test('fresh food is eaten first', async () => {
  const session = await startLiving({
    items: [
      { reserveQty: 200 },
      { name: 'Bread', unit: 'loaf', keepsReserve: false, pantryQty: 3 },
    ],
  });
  expect(getQuantities(session).Bread).toBe(3);
});

test('of similar foods, the one with the latest date waits', async () => {
  const session = await startLiving({
    items: ['Rice', 'Pasta', 'Flour', 'Barley'].map((name, index) => ({
      name,
      weeklyUse: 0,
      reserveQty: 50,
      shelfLifeMonths: 48 - 12 * index,
    })),
  });
  expect(Object.keys(getQuantities(session))).toEqual([
    'Barley',
    'Flour',
    'Pasta',
  ]);
});

test('a condiment with an early date does not fill the week', async () => {
  const session = await startLiving({
    items: [
      { name: 'Ketchup', weeklyUse: 0.1, reserveQty: 5, shelfLifeMonths: 6 },
      { name: 'Sugar', isLongTerm: true, reserveQty: 200 },
    ],
  });
  expect(getQuantities(session).Ketchup).toBe(0.3);
});

test('a close still uses supplies and salt at their usual rate', async () => {
  const session = await startLiving({
    items: [
      { name: 'Soap', kind: 'supply', reserveQty: 5 },
      { name: 'Salt', reserveQty: 5 },
    ],
  });
  await session.closeWeek();
  expect(session.records.items.map(item => item.reserveQty)).toEqual([4, 4]);
});

test('missed weeks cannot be caught up as usual shops', async () => {
  const session = await startLiving({ items: [{ reserveQty: 100 }] });
  expect(getClosePeriod(session.records, '2027-02-01').methods).toEqual([
    'stock',
    'away',
  ]);
});

test('its closes lead to no corrections afterwards', async () => {
  const session = await startLiving({
    items: [{ name: 'Soap', kind: 'supply', reserveQty: 9 }],
  });
  for (let closeCount = 0; closeCount < 3; closeCount++) {
    await session.closeWeek();
    await session.advanceDays(7);
  }
  await session.actions.setLivingOnReserve(false);
  const { items, weekCloses } = session.records;
  expect(findItemsToCorrect(items, weekCloses.recent)).toEqual([]);
});

test('a list that was open before it started is out of date', async () => {
  const session = await createSession({ items: [{}] });
  const getVersion = () =>
    getListInputVersion(session.records.items, session.records.household);
  const versionBefore = getVersion();
  await session.actions.setLivingOnReserve(true);
  expect(getVersion()).not.toBe(versionBefore);
});

test('a list has no extras', async () => {
  const session = await startLiving({ items: [{}] });
  await session.actions.generateList();
  expect(session.records.openList.lines.map(line => line.group)).toEqual([
    'regular',
  ]);
});

test('a close puts nothing into savings', async () => {
  const session = await startLiving({ items: [{ packPrice: 50 }] });
  await session.buyList();
  await session.closeWeek();
  expect(session.records.household.savedBudget).toBe(0);
});

test('a late close takes a full week from the food that was held by then', async () => {
  const session = await startLiving({
    items: [
      { reserveQty: 100 },
      { name: 'Bread', unit: 'loaf', keepsReserve: false, pantryQty: 0 },
    ],
  });
  await session.advanceDays(8);
  await session.actions.recordPurchase({
    itemId: session.getItem('Bread').id,
    quantity: 10,
    destination: 'pantry',
    price: 0,
  });
  await session.closeWeek();
  expect(session.getItem('Rice').reserveQty).toBeCloseTo(88.5, 1);
});

describe('a catch-up of three weeks', () => {
  async function catchUp() {
    const session = await startLiving(STOCKED_FAMILY);
    const initialDays = countDays(session);
    await session.advanceDays(21);
    await session.actions.closeWeeks({ weekCount: 3, expectedCloseCount: 0 });
    return { session, initialDays };
  }

  test('takes 21 days of food', async () => {
    const { session, initialDays } = await catchUp();
    expect(countDays(session)).toBe(initialDays - 21);
  });

  test('is undone in full', async () => {
    const { session, initialDays } = await catchUp();
    await session.actions.undoClose();
    expect(countDays(session)).toBe(initialDays);
  });
});

test('a jar that holds more than a week’s share of fat is eaten in quarters', async () => {
  const session = await startLiving({
    items: [
      { name: 'Rice', isLongTerm: true, reserveQty: 200 },
      { name: 'Vegetable oil', unit: 'L', isLongTerm: true, reserveQty: 15 },
      {
        name: 'Peanut butter, 40 oz',
        unit: 'jar',
        reserveQty: 4,
        shelfLifeMonths: 9,
      },
    ],
  });
  expect(getQuantities(session)['Peanut butter, 40 oz']).toBe(0.25);
});
