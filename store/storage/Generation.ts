import { createRange } from '../progress';
import {
  type Entries,
  MAX_KEYS_PER_CALL,
  type ReadableStorage,
  readTexts,
} from './storageAccess';

export const DATA_KEY_PREFIX = 'data/';

/** A UTF-16 code unit takes at most 3 bytes, so no stored value reaches Android's 1 MB limit. */
const MAX_VALUE_LENGTH = 250_000;

/** Starts the stored value of a split record, before the number of chunks. JSON cannot start with it. */
const CHUNK_COUNT_MARKER = '#';

const CHUNK_KEY_PREFIX = /^chunks\/\d+\//;
const ENDS_WITH_HIGH_SURROGATE = /[\ud800-\udbff]$/;

function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_VALUE_LENGTH;
    if (ENDS_WITH_HIGH_SURROGATE.test(text.charAt(end - 1))) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKey(key: string, index: number): string {
  return `chunks/${index}/${key}`;
}

/** Returns no keys when `storedText` is not a valid chunk count. */
function getChunkKeys(key: string, storedText: string | null): string[] {
  if (!storedText?.startsWith(CHUNK_COUNT_MARKER)) return [];
  const chunkCount = Number(storedText.slice(CHUNK_COUNT_MARKER.length));
  if (!(chunkCount <= MAX_KEYS_PER_CALL)) return [];
  return createRange(0, chunkCount).map(index => getChunkKey(key, index));
}

/**
 * One complete set of records, stored as JSON under a common key prefix.
 * Import, erase, migration and repair replace the current generation as a whole.
 */
export class Generation {
  readonly id: string;
  readonly keyPrefix: string;
  private readonly storage: ReadableStorage;

  constructor(storage: ReadableStorage, id: string) {
    this.storage = storage;
    this.id = id;
    this.keyPrefix = `${DATA_KEY_PREFIX}${id}/`;
  }

  /** Returns the storage entries that hold each text under its key. */
  createEntries(texts: Iterable<[key: string, text: string]>): Entries {
    const entries: Entries = {};
    for (const [key, text] of texts) {
      if (text.length <= MAX_VALUE_LENGTH) {
        entries[this.keyPrefix + key] = text;
        continue;
      }
      const chunks = splitText(text);
      entries[this.keyPrefix + key] = CHUNK_COUNT_MARKER + chunks.length;
      chunks.forEach((chunk, index) => {
        entries[this.keyPrefix + getChunkKey(key, index)] = chunk;
      });
    }
    return entries;
  }

  /** Resolves the text of each key in order, or null when the key or one of its chunks is missing. */
  async readTexts(keys: readonly string[]): Promise<(string | null)[]> {
    const texts = await this.readStoredTexts(keys);
    for (const [index, key] of keys.entries()) {
      const chunkKeys = getChunkKeys(key, texts[index] ?? null);
      if (chunkKeys.length === 0) continue;
      const chunks = await this.readStoredTexts(chunkKeys);
      texts[index] = chunks.includes(null) ? null : chunks.join('');
    }
    return texts;
  }

  /** Returns the storage keys of `keys` and of their chunks, among `storageKeys`. */
  findStorageKeys(
    storageKeys: readonly string[],
    keys: readonly string[],
  ): string[] {
    const keySet = new Set(keys);
    return storageKeys.filter(
      storageKey =>
        storageKey.startsWith(this.keyPrefix) &&
        keySet.has(
          storageKey.slice(this.keyPrefix.length).replace(CHUNK_KEY_PREFIX, ''),
        ),
    );
  }

  private readStoredTexts(keys: readonly string[]) {
    return readTexts(
      this.storage,
      keys.map(key => this.keyPrefix + key),
    );
  }
}
