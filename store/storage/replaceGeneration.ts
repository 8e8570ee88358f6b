/** Replaces the current generation, so that an interruption leaves either the old records or the new. */

import type { StorageService } from '../../services/storage/StorageService';
import { diffRecords } from '../format/diffRecords';
import type { RecordSet } from '../format/readRecordSet';
import type { RecordEntry } from '../format/recordKinds';
import {
  forEachBatch,
  type ProgressListener,
  scaleProgress,
} from '../progress';
import { DATA_KEY_PREFIX, Generation } from './Generation';
import { createIndex, getRecordKey, INDEX_KEY, TOMBSTONE } from './layout';
import {
  PENDING_KEY,
  readPendingId,
  REPLACED_INDEX,
  type Root,
  ROOT_KEY,
} from './root';
import { createSetAsideEntries, DAMAGED_KEY_PREFIX } from './setAside';
import {
  createStorageId,
  type Entries,
  removeKeys,
  writeEntries,
} from './storageAccess';

export const RECORDS_PER_BULK_CALL = 50;

export function serializeRecord(
  record: RecordEntry,
): [key: string, text: string] {
  const text =
    record.value === undefined ? TOMBSTONE : JSON.stringify(record.value);
  return [getRecordKey(record), text];
}

/** Removes what an interrupted or failed replacement wrote. */
export async function discardPendingGeneration(storage: StorageService) {
  const id = await readPendingId(storage);
  if (id === null) return;
  const prefixes = [`${DATA_KEY_PREFIX}${id}/`, `${DAMAGED_KEY_PREFIX}${id}/`];
  await removeKeys(storage, key =>
    prefixes.some(prefix => key.startsWith(prefix)),
  );
}

/**
 * Writes `recordSet` and a copy of `damagedKeys` under a new generation id.
 * Returns that generation, and the entries whose one write switches to it.
 */
export async function writePendingGeneration(
  storage: StorageService,
  content: {
    recordSet: RecordSet | null;
    schemaVersion: number;
    damagedKeys: readonly string[];
  },
  onProgress?: ProgressListener,
) {
  const { recordSet, schemaVersion, damagedKeys } = content;
  const generation = new Generation(storage, createStorageId());
  await discardPendingGeneration(storage);
  const replacedIndexKeys = (await storage.getAllKeys()).filter(
    key => key.startsWith(DATA_KEY_PREFIX) && key.split('/')[2] === INDEX_KEY,
  );
  await writeEntries(storage, { [PENDING_KEY]: JSON.stringify(generation.id) });

  await forEachBatch(damagedKeys, RECORDS_PER_BULK_CALL, async keys =>
    writeEntries(
      storage,
      await createSetAsideEntries(storage, keys, generation.id),
    ),
  );
  const writeRecords = (records: RecordEntry[]) =>
    writeEntries(
      storage,
      generation.createEntries(records.map(serializeRecord)),
    );
  const streamedShare = recordSet?.streamHistory ? 0.9 : 0;
  await recordSet?.streamHistory?.(
    writeRecords,
    scaleProgress(onProgress, 0, streamedShare),
  );
  await forEachBatch(
    recordSet ? diffRecords(null, recordSet.records) : [],
    RECORDS_PER_BULK_CALL,
    writeRecords,
    scaleProgress(onProgress, streamedShare, 1),
  );

  const root: Root = {
    schemaVersion,
    generationId: recordSet && generation.id,
  };
  const index = recordSet && createIndex(recordSet.records, schemaVersion);
  const switchEntries: Entries = {
    ...Object.fromEntries(replacedIndexKeys.map(key => [key, REPLACED_INDEX])),
    ...(index &&
      generation.createEntries([[INDEX_KEY, JSON.stringify(index)]])),
    [PENDING_KEY]: TOMBSTONE,
    [ROOT_KEY]: JSON.stringify(root),
  };
  return { generation: recordSet && generation, switchEntries };
}

/**
 * Removes every generation but `current`. Without one, the household was erased,
 * and its damaged records go too. After a failure, the next launch tries again.
 */
export async function removeStaleKeys(
  storage: StorageService,
  current: Generation | null,
) {
  const isStale = (key: string) =>
    current
      ? key.startsWith(DATA_KEY_PREFIX) && !key.startsWith(current.keyPrefix)
      : key.startsWith(DATA_KEY_PREFIX) || key.startsWith(DAMAGED_KEY_PREFIX);
  try {
    await discardPendingGeneration(storage);
    await removeKeys(storage, isStale);
    await storage.removeMany([PENDING_KEY]);
  } catch (error) {
    console.warn('Removing stale storage keys failed', error);
  }
}
