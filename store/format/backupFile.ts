/** Reads backup files and raw exports. `serializeBackup.ts` writes them. */

import { z } from 'zod';
import { removeDanglingReferences } from '../../domain/backup/repairRecords';
import { createTimestamp } from '../../domain/common/dates';
import { instantSchema } from '../../domain/common/fieldSchemas';
import { getActiveEntries } from '../../domain/emergency/emergency';
import {
  MAX_ACTIVE_ITEM_COUNT,
  MAX_EMERGENCY_ITEM_COUNT,
} from '../../domain/limits';
import type { Records } from '../../domain/records';
import { type DamagedRecord, damagedRecordSchema } from '../damageReport';
import type { ProgressListener } from '../progress';
import { readDeviceRecords } from '../storage/deviceRecords';
import { salvageStorage } from '../storage/salvageStorage';
import type { ReadableStorage } from '../storage/storageAccess';
import { DataError, parseData } from './DataError';
import { parseRecordText, throwInvalid } from './decodeRecords';
import {
  assertKnownVersion,
  type Migration,
  MIGRATIONS,
  type RawSnapshot,
} from './migrations';
import { type LazyJson, parseJsonLazily } from './parseJsonLazily';
import {
  readRecordSet,
  type RecordSet,
  type RecordSource,
} from './readRecordSet';
import {
  COLLECTION_NAMES,
  existsInVersion,
  type KindName,
  LOG_NAMES,
  SINGLE_NAMES,
} from './recordKinds';
import { BACKUP_FORMAT, RAW_EXPORT_FORMAT } from './serializeBackup';

const DEFERRED_PATHS = ['entries', ...LOG_NAMES.map(name => `records.${name}`)];

const formatSchema = z.object({ format: z.string() });
const versionSchema = z.object({ version: z.int().positive() });
const backupSchema = z.object({
  exportedAt: instantSchema,
  omittedRecords: z.array(damagedRecordSchema).default([]),
  records: z.record(z.string(), z.unknown()),
});
const rawExportSchema = z.object({
  /** Absent in format 1. */
  exportedAt: instantSchema.optional(),
  entries: z.array(z.unknown()),
});
const rawEntrySchema = z.tuple([z.string(), z.string().nullable()]);

export type Backup = RecordSet & {
  exportedAt: string;
  /** The damaged records that the file does not restore. */
  omittedRecords?: DamagedRecord[];
};

function parseFileJson(text: string): LazyJson {
  try {
    return parseJsonLazily(text, DEFERRED_PATHS);
  } catch (error) {
    const isOwnFormat = [BACKUP_FORMAT, RAW_EXPORT_FORMAT].some(format =>
      text.includes(`"${format}"`),
    );
    const code = isOwnFormat ? 'truncated' : 'notBackup';
    throw new DataError(code, `backup is not valid JSON: ${String(error)}`);
  }
}

function createBackupSource(
  json: LazyJson,
  snapshot: RawSnapshot,
  version: number,
): RecordSource {
  const getArray = (name: KindName) =>
    existsInVersion(name, version)
      ? parseData(z.array(z.unknown()), snapshot[name], `records.${name}`)
      : [];
  const placeholders = new Map(LOG_NAMES.map(name => [name, getArray(name)]));
  return {
    currentRecords: [
      ...SINGLE_NAMES.filter(kind => existsInVersion(kind, version)).map(
        kind => ({
          kind,
          value: snapshot[kind],
        }),
      ),
      ...COLLECTION_NAMES.flatMap(kind =>
        getArray(kind).map((value, id) => ({ kind, id, value })),
      ),
    ],
    getLogCount: name => placeholders.get(name)?.length ?? 0,
    readLogTexts: (name, indexes) =>
      Promise.resolve(
        indexes.map(index => json.getText(placeholders.get(name)?.[index])),
      ),
  };
}

function assertCollectionLimits(records: Records): void {
  function throwInvalidRecord(name: KindName, message: string): never {
    throw new DataError('corrupt', `records.${name}: ${message}`);
  }
  for (const name of COLLECTION_NAMES) {
    const ids = new Set(records[name].map(record => record.id));
    if (ids.size < records[name].length)
      throwInvalidRecord(name, 'ids must be unique');
  }
  const countActive = (collection: readonly { archived: boolean }[]) =>
    collection.filter(record => !record.archived).length;
  if (countActive(records.items) > MAX_ACTIVE_ITEM_COUNT) {
    throwInvalidRecord(
      'items',
      `active item count exceeds ${MAX_ACTIVE_ITEM_COUNT}`,
    );
  }
  if (
    getActiveEntries(records.emergencyItems).length > MAX_EMERGENCY_ITEM_COUNT
  ) {
    throwInvalidRecord(
      'emergencyItems',
      `count exceeds ${MAX_EMERGENCY_ITEM_COUNT}`,
    );
  }
}

async function readBackup(
  json: LazyJson,
  migrations: readonly Migration[],
  onProgress?: ProgressListener,
): Promise<Backup> {
  const { version } = parseData(versionSchema, json.value, 'backup');
  assertKnownVersion(version, migrations);
  const { records: snapshot, ...header } = parseData(
    backupSchema,
    json.value,
    'backup',
  );
  const recordSet = await readRecordSet(
    createBackupSource(json, snapshot, version),
    { version, migrations, onInvalid: throwInvalid },
    onProgress,
  );
  assertCollectionLimits(recordSet.records);
  return {
    ...header,
    ...recordSet,
    records: removeDanglingReferences(recordSet.records),
  };
}

/** Presents the entries of a raw export as storage. Each is parsed when it is read. */
function createRawStorage(
  json: LazyJson,
  placeholders: readonly unknown[],
): ReadableStorage {
  const parseEntry = (placeholder: unknown) =>
    parseData(
      rawEntrySchema,
      parseRecordText(json.getText(placeholder)),
      'entries',
    );
  const placeholdersByKey = new Map(
    placeholders.map(placeholder => [parseEntry(placeholder)[0], placeholder]),
  );
  const getText = (key: string) =>
    placeholdersByKey.has(key)
      ? parseEntry(placeholdersByKey.get(key))[1]
      : null;
  return {
    getAllKeys: () => Promise.resolve([...placeholdersByKey.keys()]),
    getMany: keys =>
      Promise.resolve(Object.fromEntries(keys.map(key => [key, getText(key)]))),
  };
}

/** Reads the intact records of a raw export, as launch reads damaged storage. */
async function readRawExport(
  json: LazyJson,
  migrations: readonly Migration[],
  onProgress?: ProgressListener,
): Promise<Backup> {
  const { entries, exportedAt = new Date().toISOString() } = parseData(
    rawExportSchema,
    json.value,
    'rawExport',
  );
  const storage = createRawStorage(json, entries);
  const now = createTimestamp(new Date(exportedAt));
  const { recordSet, damagedRecords } = await salvageStorage(
    storage,
    { migrations, now },
    onProgress,
  );
  if (!recordSet)
    throw new DataError('corrupt', 'entries: no generation is stored');
  const { damageReport } = await readDeviceRecords(storage);
  return {
    ...recordSet,
    exportedAt,
    omittedRecords: [...damageReport.records, ...damagedRecords],
  };
}

/** Validates and migrates a whole backup file or raw export. Throws a `DataError` that names the cause. */
export async function parseBackup(
  text: string,
  onProgress?: ProgressListener,
  migrations = MIGRATIONS,
): Promise<Backup> {
  const json = parseFileJson(text);
  const format = formatSchema.safeParse(json.value).data?.format;
  if (format === BACKUP_FORMAT) return readBackup(json, migrations, onProgress);
  if (format === RAW_EXPORT_FORMAT)
    return readRawExport(json, migrations, onProgress);
  throw new DataError(
    'notBackup',
    `format is ${format}, expected ${BACKUP_FORMAT}`,
  );
}
