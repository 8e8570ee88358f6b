import { nanoid } from 'nanoid/non-secure';
import type { StorageService } from '../../services/storage/StorageService';
import { forEachBatch, mapInBatches } from '../progress';

/** SQLite on older Android versions accepts 999 parameters in a statement. */
export const MAX_KEYS_PER_CALL = 500;

const STORAGE_ID_LENGTH = 8;

/** Returns an id for a key prefix. */
export const createStorageId = () => nanoid(STORAGE_ID_LENGTH);

export type Entries = Record<string, string>;
export type ReadableStorage = Pick<StorageService, 'getMany' | 'getAllKeys'>;

/** Resolves the text of each key in order, or null for a missing key. */
export function readTexts(storage: ReadableStorage, keys: readonly string[]) {
  return mapInBatches(keys, MAX_KEYS_PER_CALL, async batch => {
    const texts = await storage.getMany(batch);
    return batch.map(key => texts[key] ?? null);
  });
}

export async function hasEntries(storage: ReadableStorage, entries: Entries) {
  const texts = await readTexts(storage, Object.keys(entries));
  return Object.values(entries).every((text, index) => text === texts[index]);
}

/** Writes one transaction. A transaction can commit and still report failure, so a failure is read back. */
export async function writeEntries(storage: StorageService, entries: Entries) {
  try {
    await storage.setMany(entries);
  } catch (error) {
    if (!(await hasEntries(storage, entries))) throw error;
  }
}

export async function removeKeys(
  storage: StorageService,
  predicate: (key: string) => boolean,
) {
  const keys = await storage.getAllKeys();
  await forEachBatch(keys.filter(predicate), MAX_KEYS_PER_CALL, batch =>
    storage.removeMany(batch),
  );
}
