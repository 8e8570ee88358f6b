/** Migrates and validates records, each on its own, so that an invalid one affects no other. */

import { z } from 'zod';
import { memoizeByValue } from '../../domain/common/memoize';
import { DataError, parseData } from './DataError';
import {
  getLatestVersion,
  migrateSnapshot,
  type Migration,
  type RawSnapshot,
} from './migrations';
import {
  existsInVersion,
  getRecordPath,
  KIND_NAMES,
  type KindName,
  RECORD_KINDS,
  type RecordEntry,
} from './recordKinds';

export type DecodeOptions = {
  /** The format version of the records. */
  version: number;
  migrations: readonly Migration[];
  /** Throws to refuse the data as a whole, or returns to omit `record`. */
  onInvalid(record: RecordEntry, error: DataError): void;
};

export function throwInvalid(_record: RecordEntry, error: DataError): never {
  throw error;
}

/** Returns undefined, which no schema accepts, when `text` is missing or is not JSON. */
export function parseRecordText(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

/** A single record that is absent from `records` has its kind's fallback. */
export function createSnapshot(
  records: readonly RecordEntry[],
  version = Infinity,
): RawSnapshot {
  const snapshot: RawSnapshot = {};
  for (const name of KIND_NAMES) {
    if (!existsInVersion(name, version)) continue;
    const kind = RECORD_KINDS[name];
    const values = records
      .filter(record => record.kind === name)
      .map(record => record.value);
    if (kind.layout !== 'single') snapshot[name] = values;
    else snapshot[name] = values.length > 0 ? values[0] : kind.fallback;
  }
  return snapshot;
}

/** A migration keeps the order of each array, so an index identifies the original record. */
function migrateTogether(
  records: readonly RecordEntry[],
  { version, migrations }: DecodeOptions,
): RecordEntry[] {
  const snapshot = migrateSnapshot(
    createSnapshot(records, version),
    version,
    migrations,
  );
  return KIND_NAMES.flatMap((kind): RecordEntry[] => {
    const originals = records.filter(record => record.kind === kind);
    const value = snapshot[kind];
    const isNewKind = !existsInVersion(kind, version);
    if (isNewKind && value === undefined) return [];
    if (RECORD_KINDS[kind].layout === 'single') {
      return isNewKind || originals.length > 0 ? [{ kind, value }] : [];
    }
    return (value as unknown[]).map((element, index) => ({
      kind,
      id: isNewKind ? (element as { id?: string }).id : originals[index]?.id,
      value: element,
    }));
  });
}

function toDataError(record: RecordEntry, cause: unknown): DataError {
  return cause instanceof DataError
    ? cause
    : new DataError('corrupt', `${getRecordPath(record)}: ${String(cause)}`);
}

/** Returns `records` in the latest version, without those that are unreadable or make a migration throw. */
export function migrateRecords(
  records: readonly RecordEntry[],
  options: DecodeOptions,
): RecordEntry[] {
  const readableRecords = records.filter(record => {
    if (record.value !== undefined) return true;
    options.onInvalid(record, toDataError(record, 'missing or not JSON'));
    return false;
  });
  if (options.version === getLatestVersion(options.migrations)) {
    return readableRecords;
  }

  const canMigrate = (record: RecordEntry) => {
    try {
      migrateTogether([record], options);
      return true;
    } catch (error) {
      options.onInvalid(record, toDataError(record, error));
      return false;
    }
  };
  try {
    return migrateTogether(readableRecords, options);
  } catch {
    return migrateTogether(readableRecords.filter(canMigrate), options);
  }
}

/** Compiling takes a few milliseconds and makes parsing seven times as fast, which pays for a kind with many records. */
const getParser = memoizeByValue((kind: KindName): z.ZodType => {
  const { layout, schema } = RECORD_KINDS[kind];
  return layout === 'single' ? schema : z.compile(schema);
});

/** Returns the valid records, with their defaults applied. */
export function validateRecords(
  records: readonly RecordEntry[],
  onInvalid: DecodeOptions['onInvalid'],
): RecordEntry[] {
  return records.flatMap(record => {
    const schema = getParser(record.kind);
    try {
      const value = parseData(schema, record.value, getRecordPath(record));
      return [{ ...record, value }];
    } catch (error) {
      onInvalid(record, toDataError(record, error));
      return [];
    }
  });
}
