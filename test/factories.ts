import { SampleSession } from '../dev/samples/SampleSession';
import { FakeStorage } from '../dev/standIns/FakeStorage';
import { emergencyItemSchema } from '../domain/emergency/emergency';
import {
  householdInputSchema,
  householdSchema,
} from '../domain/household/household';
import { itemSchema } from '../domain/items/item';

/** Monday 11 January 2027, local noon. */
export const NOW = new Date(2027, 0, 11, 12);
export const TODAY = '2027-01-11';
export const TIMESTAMP = { instant: NOW.toISOString(), today: TODAY };

/** Three people, a 6-month target and a budget of 20. */
export function buildHousehold(overrides = {}) {
  return householdSchema.parse({
    id: 'household',
    adults: 2,
    children: 1,
    pets: 0,
    targetMonths: 6,
    weeklyExtraBudget: 20,
    weekStartDay: 1,
    currency: 'USD',
    createdAt: NOW.toISOString(),
    ...overrides,
  });
}

/** Rice: 1 kg a week in 1 kg packs at 2, with no stock. The id defaults to the name. */
export function buildItem({ name = 'Rice', ...overrides } = {}) {
  return itemSchema.parse({
    id: name,
    kind: 'food',
    name,
    category: 'Grains',
    unit: 'kg',
    packSize: 1,
    packPrice: 2,
    weeklyUse: 1,
    buyEvery: 1,
    pantryQty: 0,
    reserveQty: 0,
    barcode: null,
    archived: false,
    updatedAt: NOW.toISOString(),
    ...overrides,
  });
}

/** One kit that feeds 4 people for 30 days. */
export function buildEmergencyItem({ name = 'Family kit', ...overrides } = {}) {
  return emergencyItemSchema.parse({
    id: name,
    name,
    type: 'kit',
    units: 1,
    peoplePerUnit: 4,
    daysPerUnit: 30,
    expires: null,
    ...overrides,
  });
}

/** Returns a subscribed store at `NOW`. Each value overrides the defaults of its `build` function. */
export async function createSession({
  household = {},
  items = [],
  emergencyItems = [],
  storage = new FakeStorage(),
} = {}) {
  const session = new SampleSession(storage, NOW);
  await session.setUp(householdInputSchema.parse(buildHousehold(household)));
  await session.actions.addItems(items.map(buildItem));
  for (const entry of emergencyItems) {
    await session.actions.addEmergencyItem(buildEmergencyItem(entry));
  }
  return session;
}

/** Opens a new store on the same storage and at the same time, as after killing the app. */
export async function relaunchSession({ storage, clock }) {
  const session = new SampleSession(storage, clock.getNow());
  await session.launch();
  return session;
}

/** Exports a backup and returns the file's text. */
export async function exportBackupText({ actions, files }) {
  const outcome = await actions.exportBackup();
  if (outcome !== 'saved') throw new Error(`exportBackup resolved ${outcome}`);
  return files.sharedFiles.at(-1).text;
}
