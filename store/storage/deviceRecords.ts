/** The records outside any generation. */

import type { z } from 'zod';
import {
  type AccessRecord,
  accessRecordSchema,
  INITIAL_ACCESS_RECORD,
} from '../../domain/access/access';
import {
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
import { type Entries, type ReadableStorage, readTexts } from './storageAccess';

export const DEVICE_KEY_PREFIX = 'device/';

/** Starts the keys of the damage report and of the text that was set aside. */
export const DAMAGED_KEY_PREFIX = 'damaged/';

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

/** A missing or damaged record has its fallback. `damagedNames` lists the damaged ones. */
export async function readDeviceRecords(storage: ReadableStorage) {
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
  return {
    deviceRecords: Object.fromEntries(entries) as DeviceRecords,
    damagedNames,
  };
}

/** Throws a `DataError` for a record that launch would refuse. */
export function createDeviceEntries(records: Partial<DeviceRecords>): Entries {
  const entries: Entries = {};
  for (const name of NAMES) {
    if (!records[name]) continue;
    const { key, schema } = DEVICE_RECORD_KINDS[name];
    entries[key] = JSON.stringify(
      parseData<unknown>(schema, records[name], key),
    );
  }
  return entries;
}
