import type { StorageService } from '../../services/storage/StorageService';
import { DataError, parseJson } from '../format/DataError';
import { mapInBatches, type ProgressListener } from '../progress';

export const DATA_KEY_PREFIX = 'data/';

/** SQLite on older Android versions accepts 999 parameters in a statement. */
export const MAX_KEYS_PER_CALL = 500;

/** A UTF-16 code unit takes at most 3 bytes, so no stored value reaches Android's 1 MB limit. */
const MAX_VALUE_LENGTH = 250_000;

/** Starts the stored value of a split record, before the number of chunks. JSON cannot start with it. */
const CHUNK_COUNT_MARKER = '#';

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

/**
 * One complete set of records, stored as JSON under a common key prefix.
 * Import and erase replace the current generation as a whole.
 */
export class Generation {
  readonly id: string;
  readonly keyPrefix: string;
  private readonly storage: StorageService;

  constructor(storage: StorageService, id: string) {
    this.storage = storage;
    this.id = id;
    this.keyPrefix = `${DATA_KEY_PREFIX}${id}/`;
  }

  /** Writes every value in one transaction. */
  async writeValues(values: Iterable<[string, unknown]>): Promise<void> {
    const entries: Record<string, string> = {};
    for (const [key, value] of values) {
      const text = JSON.stringify(value);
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
    await this.storage.setMany(entries);
  }

  /** Returns the unvalidated values in the order of `keys`. A missing key is a `DataError`. */
  readValues(
    keys: readonly string[],
    batchSize = MAX_KEYS_PER_CALL,
    onProgress?: ProgressListener,
  ): Promise<unknown[]> {
    const readBatch = async (batchKeys: string[]) => {
      const values: unknown[] = [];
      for (const [key, text] of await this.readTexts(batchKeys)) {
        const isSplit = text.startsWith(CHUNK_COUNT_MARKER);
        values.push(
          parseJson(isSplit ? await this.joinChunks(key, text) : text, key),
        );
      }
      return values;
    };
    return mapInBatches(keys, batchSize, readBatch, onProgress);
  }

  private async joinChunks(key: string, marker: string): Promise<string> {
    const chunkCount = Number(marker.slice(CHUNK_COUNT_MARKER.length));
    if (!(chunkCount <= MAX_KEYS_PER_CALL)) {
      throw new DataError('corrupt', `${key}: invalid chunk count ${marker}`);
    }
    const chunkKeys = Array.from({ length: chunkCount }, (_, index) =>
      getChunkKey(key, index),
    );
    const chunks = await this.readTexts(chunkKeys);
    return chunks.map(([, chunk]) => chunk).join('');
  }

  private async readTexts(keys: string[]): Promise<[string, string][]> {
    const texts = await this.storage.getMany(
      keys.map(key => this.keyPrefix + key),
    );
    return keys.map(key => {
      const text = texts[this.keyPrefix + key];
      if (typeof text !== 'string') {
        throw new DataError('corrupt', `${key}: the record is missing`);
      }
      return [key, text];
    });
  }
}

function getChunkKey(key: string, index: number): string {
  return `chunks/${index}/${key}`;
}
