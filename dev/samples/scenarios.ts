import { subWeeks } from 'date-fns/subWeeks';
import { addCalendarDays, toCalendarDate } from '../../domain/common/dates';
import { getReserveGoal } from '../../domain/reserve/goal';
import type { ItemInput } from '../../domain/items/item';
import { createBlankItem } from '../../domain/items/itemEditing';
import type { BatchDetails } from '../../domain/stock/stockOperations';
import { MAX_ACTIVE_ITEM_COUNT } from '../../domain/limits';
import type { StorageService } from '../../services/storage/StorageService';
import {
  createManyItems,
  FAMILY_HOUSEHOLD,
  FAMILY_ITEMS,
  getScaledBudget,
} from './family';
import { SampleSession } from './SampleSession';

type Scenario = {
  /** How long ago the household was set up. */
  ageInWeeks: number;
  populate(session: SampleSession): Promise<unknown>;
};

const FAMILY_AGE_IN_WEEKS = 8;

const createItemsWithReserve = (
  getReserveQty: (item: ItemInput, index: number) => number,
) =>
  FAMILY_ITEMS.map((item, index) => ({
    ...item,
    reserveQty: item.keepsReserve ? getReserveQty(item, index) : 0,
  }));

function toWholePacks(item: ItemInput, quantity: number) {
  return Math.floor(quantity / item.packSize) * item.packSize;
}

async function addEmergencyFood({ actions, clock }: SampleSession) {
  const today = toCalendarDate(clock.getNow());
  const entries = [
    ['30-day family kit', 'kit', 1, 4, 30, 3000],
    ['Freeze-dried meals', 'freeze-dried', 20, 1, 1, null],
    ['MRE case', 'MRE', 1, 2, 6, 50],
    ['Ration bars', 'other', 4, 1, 3, -68],
  ] as const;
  for (const [
    name,
    type,
    units,
    peoplePerUnit,
    daysPerUnit,
    daysLeft,
  ] of entries) {
    const expires = daysLeft === null ? null : addCalendarDays(today, daysLeft);
    await actions.addEmergencyItem({
      name,
      type,
      units,
      peoplePerUnit,
      daysPerUnit,
      expires,
    });
  }
  await actions.setStoredWater(113.7);
}

async function populateFamily(session: SampleSession) {
  await session.actions.addItems(
    createItemsWithReserve((item, index) =>
      toWholePacks(item, item.weeklyUse * (3 + ((index * 7) % 13))),
    ),
  );
  await session.simulateWeeks(FAMILY_AGE_IN_WEEKS);
  await addEmergencyFood(session);

  const tuna = session.getItem('Tuna');
  const quantity = tuna.reserveBatches[0]?.quantity ?? 0;
  await session.actions.updateBatch(
    { itemId: tuna.id, area: 'reserve', batchIndex: 0, quantity },
    { bestBefore: addCalendarDays(toCalendarDate(session.clock.getNow()), 5) },
  );
}

/** The family with three locations, long-term wheat in two pack sizes and some past-date pasta. */
async function populateStoreroom(session: SampleSession) {
  await populateFamily(session);
  const { actions } = session;
  for (const name of ['Basement', 'Garage', 'Freezer'])
    await actions.addLocation(name);
  const [basement, garage] = session.records.household.locations;
  await actions.addItems([
    {
      ...createBlankItem('food', 'metric'),
      name: 'Wheat',
      category: 'Grains',
      packSize: 15,
      packPrice: 38,
      otherPacks: [{ size: 2.5, barcode: null, price: 9.5 }],
      shelfLifeMonths: 360,
      isLongTerm: true,
      longTermGoal: 180,
    },
  ]);
  const storeInReserve = (
    name: string,
    quantity: number,
    details: BatchDetails,
  ) => actions.addStock(session.getItem(name).id, quantity, 'reserve', details);
  const bestBefore = addCalendarDays(
    toCalendarDate(session.clock.getNow()),
    -9,
  );
  await storeInReserve('Wheat', 7.5, { locationId: garage?.id });
  await storeInReserve('Wheat', 45, { locationId: basement?.id });
  await storeInReserve('Rice', 10, { locationId: basement?.id });
  await storeInReserve('Tuna', 6, { locationId: basement?.id });
  await storeInReserve('Pasta', 1500, { locationId: basement?.id, bestBefore });
}

async function populateExtreme(session: SampleSession) {
  const [template] = FAMILY_ITEMS;
  if (!template) return;
  const name = 'Organic stone-ground wholemeal spelt flour from Northumbria';
  await session.actions.updateHousehold({ weeklyExtraBudget: 9999.99 });
  await session.actions.addItems([
    {
      ...template,
      name,
      unit: 'g',
      packSize: 12500,
      packPrice: 1249.99,
      weeklyUse: 10250.5,
      pantryQty: 12345.5,
      reserveQty: 98765.25,
    },
    {
      ...template,
      name: 'Crème fraîche',
      category: 'Dairy',
      unit: 'tub',
      packPrice: 0,
      keepsReserve: false,
    },
    { ...template, name: 'Quinoa', packPrice: 0, pantryQty: 0 },
    { ...template, name: 'Cinnamon', category: 'Seasoning', weeklyUse: 0 },
    {
      ...template,
      kind: 'supply',
      category: 'Cleaning',
      name: 'Concentrated fragrance-free laundry liquid for sensitive skin',
      unit: 'bottle',
      reserveQty: 12345,
    },
  ]);
  await session.actions.addEmergencyItem({
    name: 'Twelve-month freeze-dried family bucket with breakfast extras',
    type: 'kit',
    units: 120,
    peoplePerUnit: 12,
    daysPerUnit: 365,
    expires: addCalendarDays(toCalendarDate(session.clock.getNow()), 40),
  });
  await session.simulateWeeks(1);
}

function createSizedScenario(itemCount: number): Scenario {
  const ageInWeeks = 4;
  return {
    ageInWeeks,
    async populate(session) {
      await session.actions.updateHousehold({
        weeklyExtraBudget: getScaledBudget(itemCount),
      });
      await session.actions.addItems(createManyItems(itemCount));
      await session.simulateWeeks(ageInWeeks);
    },
  };
}

/** Overwrites the first key that matches each of `keyPatterns`. */
function createDamagedScenario(
  keyPatterns: RegExp[],
  text = '{"name":',
): Scenario {
  return {
    ageInWeeks: 3,
    async populate(session) {
      const { actions, storage } = session;
      await actions.addItems(FAMILY_ITEMS);
      await actions.addEmergencyItem({
        name: 'Family kit',
        type: 'kit',
        units: 1,
        peoplePerUnit: 4,
        daysPerUnit: 30,
        expires: null,
      });
      await session.simulateWeeks(3);
      const keys = await storage.getAllKeys();
      for (const pattern of keyPatterns) {
        await storage.setMany({
          [keys.find(key => pattern.test(key)) ?? '']: text,
        });
      }
    },
  };
}

export const SCENARIOS = {
  family: { ageInWeeks: FAMILY_AGE_IN_WEEKS, populate: populateFamily },
  /** The family's records. The entry point pairs them with a lapsed subscription. */
  lapsed: { ageInWeeks: FAMILY_AGE_IN_WEEKS, populate: populateFamily },
  storeroom: { ageInWeeks: FAMILY_AGE_IN_WEEKS, populate: populateStoreroom },
  small: createSizedScenario(20),
  medium: createSizedScenario(200),
  large: createSizedScenario(MAX_ACTIVE_ITEM_COUNT),
  empty: { ageInWeeks: 0, populate: () => Promise.resolve() },
  goalReached: {
    ageInWeeks: 0,
    populate: session =>
      session.actions.addItems(
        createItemsWithReserve(item => getReserveGoal(item, FAMILY_HOUSEHOLD)),
      ),
  },
  /** Long names, five-digit quantities, and items without a price or a weekly use. */
  extreme: { ageInWeeks: 1, populate: populateExtreme },
  /** An item, an emergency entry and two closes that cannot be read. */
  corrupt: createDamagedScenario([
    /\/items\//,
    /\/emergencyItems\//,
    /\/weekCloses\/0$/,
    /\/weekCloses\/1$/,
  ]),
  corruptHousehold: createDamagedScenario([/\/household$/]),
  /** Opens the recovery screen. */
  newerVersion: createDamagedScenario([/^root$/], '{"schemaVersion":99}'),
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

/** Fills empty `storage` through the real store, with a history that ends at `now`. */
export async function loadScenario(
  name: ScenarioName,
  storage: StorageService,
  now: Date,
): Promise<SampleSession> {
  const { ageInWeeks, populate } = SCENARIOS[name];
  const session = new SampleSession(storage, subWeeks(now, ageInWeeks));
  await session.setUp(FAMILY_HOUSEHOLD);
  await populate(session);
  return session;
}
