/** The keys of the records within a generation. */

import { z } from 'zod';
import { idSchema, weekIndexSchema } from '../../domain/common/fieldSchemas';
import type { Records } from '../../domain/records';
import {
  COLLECTION_NAMES,
  type CollectionName,
  existsInVersion,
  LOG_NAMES,
  type LogName,
  type RecordEntry,
} from '../format/recordKinds';

export const INDEX_KEY = 'index';

/** Overwrites a deleted record, because a transaction cannot remove keys. */
export const TOMBSTONE = 'null';

/** Lists every other key, so that launch never enumerates the history and a lost record is noticed. */
export type RecordIndex = Partial<
  Record<CollectionName, string[]> & Record<LogName, number>
> & {
  /** Repeats the version in `root`, so that `root` can be rebuilt. Format 1 lacks it. */
  schemaVersion?: number;
};

const indexSchema: z.ZodType<RecordIndex> = z.object({
  schemaVersion: z.int().positive().optional(),
  ...Object.fromEntries(
    COLLECTION_NAMES.map(name => [name, z.array(idSchema).optional()]),
  ),
  ...Object.fromEntries(
    LOG_NAMES.map(name => [name, weekIndexSchema.optional()]),
  ),
});

/** Returns null unless `value` lists every collection and log of its version, or else of `defaultVersion`. */
export function parseIndex(value: unknown, defaultVersion: number) {
  const index = indexSchema.safeParse(value).data;
  if (!index) return null;
  const { schemaVersion = defaultVersion } = index;
  const isComplete = [...COLLECTION_NAMES, ...LOG_NAMES].every(
    name => index[name] !== undefined || !existsInVersion(name, schemaVersion),
  );
  return isComplete ? { ...index, schemaVersion } : null;
}

export function getRecordKey({
  kind,
  id,
}: Pick<RecordEntry, 'kind' | 'id'>): string {
  return id === undefined ? kind : `${kind}/${id}`;
}

export function createIndex(
  records: Records,
  schemaVersion: number,
): RecordIndex {
  const index: RecordIndex = { schemaVersion };
  for (const name of COLLECTION_NAMES)
    index[name] = records[name].map(record => record.id);
  for (const name of LOG_NAMES) index[name] = records[name].count;
  return index;
}

export function hasSameIndex(left: Records, right: Records): boolean {
  const hasSameIds = (name: CollectionName) =>
    left[name] === right[name] ||
    (left[name].length === right[name].length &&
      left[name].every(
        (record, index) => record.id === right[name][index]?.id,
      ));
  return (
    COLLECTION_NAMES.every(hasSameIds) &&
    LOG_NAMES.every(name => left[name].count === right[name].count)
  );
}
