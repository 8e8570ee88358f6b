/** The records outside any generation. */

import type { z } from 'zod';
import {
  type AccessRecord,
  accessRecordSchema,
  INITIAL_ACCESS_RECORD,
} from '../../domain/access/access';
import {
  addToDamageReport,
  type DamageReport,
  damageReportSchema,
  EMPTY_DAMAGE_REPORT,
} from '../damageReport';
import { parseData } from '../format/DataError';
import { parseRecordText } from '../format/decodeRecords';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
  preferencesSchema,
} from '../preferences';
import { createSetAsideEntries, DAMAGED_KEY_PREFIX } from './setAside';
import {
  createStorageId,
  type Entries,
  type ReadableStorage,
  readTexts,
} from './storageAccess';

export const DEVICE_KEY_PREFIX = 'device/';

export type DeviceRecords = {
  access: AccessRecord;
  preferences: Preferences;
  damageReport: DamageReport;
};

type DeviceRecordName = keyof DeviceRecords;

export const DEVICE_RECORD_KINDS: {
  [Name in DeviceRecordName]: {
    key: string;
    schema: z.ZodType<DeviceRecords[Name]>;
    fallback: DeviceRecords[Name];
  };
} = {
  access: {
    key: `${DEVICE_KEY_PREFIX}access`,
    schema: accessRecordSchema,
    fallback: INITIAL_ACCESS_RECORD,
  },
  preferences: {
    key: `${DEVICE_KEY_PREFIX}preferences`,
    schema: preferencesSchema,
    fallback: DEFAULT_PREFERENCES,
  },
  damageReport: {
    key: `${DAMAGED_KEY_PREFIX}report`,
    schema: damageReportSchema,
    fallback: EMPTY_DAMAGE_REPORT,
  },
};

const NAMES = Object.keys(DEVICE_RECORD_KINDS) as DeviceRecordName[];

async function inspectDeviceRecords(storage: ReadableStorage) {
  const texts = await readTexts(
    storage,
    NAMES.map(name => DEVICE_RECORD_KINDS[name].key),
  );
  const damagedNames: DeviceRecordName[] = [];
  const entries = NAMES.map((name, index) => {
    const { schema, fallback } = DEVICE_RECORD_KINDS[name];
    const { data } = schema.safeParse(parseRecordText(texts[index]));
    if (!data && texts[index] !== null) damagedNames.push(name);
    return [name, data ?? fallback];
  });
  const records = Object.fromEntries(entries) as DeviceRecords;
  const damageReport = addToDamageReport(
    records.damageReport,
    damagedNames.includes('preferences') ? [{ kind: 'preferences' }] : [],
  );
  return { records: { ...records, damageReport }, damagedNames };
}

/** A missing or damaged record has its fallback. */
export async function readDeviceRecords(
  storage: ReadableStorage,
): Promise<DeviceRecords> {
  return (await inspectDeviceRecords(storage)).records;
}

/**
 * Returns the entries that store `changes` and set each damaged device record
 * aside. Throws a `DataError` for a change that launch would refuse.
 */
export async function createDeviceEntries(
  storage: ReadableStorage,
  changes: Partial<DeviceRecords>,
): Promise<Entries> {
  const { records, damagedNames } = await inspectDeviceRecords(storage);
  const damagedKeys = damagedNames.map(name => DEVICE_RECORD_KINDS[name].key);
  const entries = await createSetAsideEntries(
    storage,
    damagedKeys,
    createStorageId(),
  );
  const nextRecords =
    damagedKeys.length > 0 ? { ...records, ...changes } : changes;
  for (const name of NAMES) {
    if (!nextRecords[name]) continue;
    const { key, schema } = DEVICE_RECORD_KINDS[name];
    entries[key] = JSON.stringify(
      parseData<unknown>(schema, nextRecords[name], key),
    );
  }
  return entries;
}
