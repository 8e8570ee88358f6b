/** The records outside any generation. */

import { z } from 'zod';
import {
  type AccessRecord,
  accessRecordSchema,
  INITIAL_ACCESS_RECORD,
} from '../../domain/access/access';
import type { StorageService } from '../../services/storage/StorageService';
import { parseData, parseJson } from '../format/DataError';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
  preferencesSchema,
} from '../preferences';

export const DEVICE_KEY_PREFIX = 'device/';
const ACCESS_KEY = `${DEVICE_KEY_PREFIX}access`;
const PREFERENCES_KEY = `${DEVICE_KEY_PREFIX}preferences`;
const ROOT_KEY = 'root';

const versionSchema = z.object({ schemaVersion: z.int().positive() });

const rootSchema = versionSchema.extend({
  /** Null before setup and after an erase. */
  generationId: z.string().nullable(),
  /** True until the keys of replaced generations have been removed. */
  hasStaleKeys: z.boolean(),
});

export type Root = z.infer<typeof rootSchema>;
export type DeviceRecords = { access: AccessRecord; preferences: Preferences };

function parseStored<Value>(
  texts: Record<string, string | null>,
  key: string,
  schema: z.ZodType<Value>,
): Value | null {
  const text = texts[key] ?? null;
  return text === null ? null : parseData(schema, parseJson(text, key), key);
}

/** Returns null on a new installation. A newer version is reported before its other fields are read. */
export async function readRoot(
  storage: StorageService,
  assertVersion: (version: number) => void,
): Promise<Root | null> {
  const texts = await storage.getMany([ROOT_KEY]);
  const version = parseStored(texts, ROOT_KEY, versionSchema);
  if (version) assertVersion(version.schemaVersion);
  return parseStored(texts, ROOT_KEY, rootSchema);
}

export async function readDeviceRecords(
  storage: StorageService,
): Promise<DeviceRecords> {
  const texts = await storage.getMany([ACCESS_KEY, PREFERENCES_KEY]);
  return {
    access:
      parseStored(texts, ACCESS_KEY, accessRecordSchema) ??
      INITIAL_ACCESS_RECORD,
    preferences:
      parseStored(texts, PREFERENCES_KEY, preferencesSchema) ??
      DEFAULT_PREFERENCES,
  };
}

/** Writes the given records in one transaction. */
export function writeDeviceRecords(
  storage: StorageService,
  { root, access, preferences }: Partial<DeviceRecords & { root: Root }>,
): Promise<void> {
  return storage.setMany({
    ...(root && { [ROOT_KEY]: JSON.stringify(root) }),
    ...(access && { [ACCESS_KEY]: JSON.stringify(access) }),
    ...(preferences && { [PREFERENCES_KEY]: JSON.stringify(preferences) }),
  });
}
