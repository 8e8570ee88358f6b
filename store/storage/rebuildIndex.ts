/** Rebuilds `root` and the index from the stored keys. */

import { weekIndexSchema } from '../../domain/common/fieldSchemas';
import { parseRecordText } from '../format/decodeRecords';
import { COLLECTION_NAMES, LOG_NAMES } from '../format/recordKinds';
import { DATA_KEY_PREFIX, Generation } from './Generation';
import {
  getRecordKey,
  INDEX_KEY,
  parseIndex,
  type RecordIndex,
  TOMBSTONE,
} from './layout';
import { REPLACED_INDEX, type RootState } from './root';
import type { ReadableStorage } from './storageAccess';

/**
 * Returns the generation that `root` names. When that has no keys, it returns
 * the one that is neither replaced nor pending, preferring one with an index.
 */
export async function findGeneration(
  storage: ReadableStorage,
  storageKeys: readonly string[],
  { root, pendingId }: RootState,
): Promise<Generation | null> {
  if (root?.generationId === null) return null;
  const ids = new Set(
    storageKeys
      .filter(key => key.startsWith(DATA_KEY_PREFIX))
      .map(key => key.split('/')[1] ?? ''),
  );
  if (root && ids.has(root.generationId))
    return new Generation(storage, root.generationId);

  let unindexedGeneration: Generation | null = null;
  for (const id of ids) {
    const generation = new Generation(storage, id);
    const [indexText] = await generation.readTexts([INDEX_KEY]);
    if (id === pendingId || indexText === REPLACED_INDEX) continue;
    if (parseIndex(parseRecordText(indexText), 1)) return generation;
    unindexedGeneration ??= generation;
  }
  return unindexedGeneration;
}

/** Lists each stored record that is not deleted. The order within a collection is that of the keys. */
export async function rebuildIndex(
  generation: Generation,
  storageKeys: readonly string[],
): Promise<RecordIndex> {
  function findIds(kind: string): string[] {
    const prefix = `${generation.keyPrefix}${kind}/`;
    return storageKeys
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  }

  const index: RecordIndex = {};
  for (const kind of COLLECTION_NAMES) {
    const ids = findIds(kind);
    const texts = await generation.readTexts(
      ids.map(id => getRecordKey({ kind, id })),
    );
    index[kind] = ids.filter((_, textIndex) => texts[textIndex] !== TOMBSTONE);
  }
  for (const kind of LOG_NAMES) {
    const descendingIds = findIds(kind)
      .map(Number)
      .filter(id => weekIndexSchema.safeParse(id).success)
      .sort((left, right) => right - left);
    index[kind] = 0;
    for (const id of descendingIds) {
      const [text] = await generation.readTexts([getRecordKey({ kind, id })]);
      if (text === TOMBSTONE) continue;
      index[kind] = id + 1;
      break;
    }
  }
  return index;
}
