import { type Entries, type ReadableStorage, readTexts } from './storageAccess';

/** Starts the keys of the damage report and of the text that was set aside. */
export const DAMAGED_KEY_PREFIX = 'damaged/';

/** Returns entries that hold the text of `keys`, unchanged, under `damaged/<repairId>/`. */
export async function createSetAsideEntries(
  storage: ReadableStorage,
  keys: readonly string[],
  repairId: string,
): Promise<Entries> {
  const texts = await readTexts(storage, keys);
  return Object.fromEntries(
    keys.map((key, index) => [
      `${DAMAGED_KEY_PREFIX}${repairId}/${key}`,
      texts[index] ?? '',
    ]),
  );
}
