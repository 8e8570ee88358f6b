import { nanoid } from 'nanoid/non-secure';
import type { z } from 'zod';
import type { Records } from '../../domain/records';
import type { StorageService } from '../../services/storage/StorageService';
import { DataError } from '../format/DataError';
import {
  assertKnownVersion,
  getLatestVersion,
  migrateSnapshot,
  type Migration,
  MIGRATIONS,
} from '../format/migrations';
import {
  type LogName,
  parseLogEntries,
  parseSnapshot,
} from '../format/snapshot';
import {
  forEachBatch,
  mapInBatches,
  type ProgressListener,
  scaleProgress,
} from '../progress';
import {
  DEVICE_KEY_PREFIX,
  type DeviceRecords,
  readDeviceRecords,
  readRoot,
  type Root,
  writeDeviceRecords,
} from './deviceRecords';
import { diffRecords } from './diffRecords';
import { DATA_KEY_PREFIX, Generation, MAX_KEYS_PER_CALL } from './Generation';
import { getLogKeys } from './layout';
import { readCompleteSnapshot, readCurrentRecords } from './readRecords';

const GENERATION_ID_LENGTH = 8;
const RECORDS_PER_BULK_CALL = 50;

/** Reads and writes the app's storage. Callers must not overlap calls; see `TaskQueue`. */
export class Repository {
  private readonly storage: StorageService;
  private readonly migrations: readonly Migration[];
  private generation: Generation | null = null;

  constructor(storage: StorageService, migrations = MIGRATIONS) {
    this.storage = storage;
    this.migrations = migrations;
  }

  /**
   * Returns the current records, or null before setup. `onDeviceRecords` is
   * called first, so that it also runs when the household's data is unreadable.
   */
  async open(
    onDeviceRecords: (deviceRecords: DeviceRecords) => void,
  ): Promise<Records | null> {
    const storedRoot = await readRoot(this.storage, version =>
      assertKnownVersion(version, this.migrations),
    );
    onDeviceRecords(await readDeviceRecords(this.storage));
    const root = storedRoot ?? (await this.initializeRoot());
    this.generation =
      root.generationId === null
        ? null
        : new Generation(this.storage, root.generationId);

    if (this.generation && root.schemaVersion < this.getVersion()) {
      await this.migrate(root.schemaVersion);
      return readCurrentRecords(this.getGeneration());
    }
    const records =
      this.generation && (await readCurrentRecords(this.generation));
    if (root.hasStaleKeys) await this.removeStaleKeys();
    return records;
  }

  /** Writes the difference in one transaction. */
  async saveChanges(saved: Records | null, next: Records): Promise<void> {
    const changes = diffRecords(saved, next);
    if (changes.length > 0) await this.getGeneration().writeValues(changes);
  }

  saveDeviceRecords(deviceRecords: Partial<DeviceRecords>): Promise<void> {
    return writeDeviceRecords(this.storage, deviceRecords);
  }

  /**
   * Replaces all records with `records`, which must hold its complete history.
   * They are written to a new generation, and one write switches to it.
   */
  async replaceRecords(
    records: Records | null,
    deviceRecords: Partial<DeviceRecords>,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const generation = new Generation(
      this.storage,
      nanoid(GENERATION_ID_LENGTH),
    );
    try {
      await forEachBatch(
        records ? diffRecords(null, records) : [],
        RECORDS_PER_BULK_CALL,
        changes => generation.writeValues(changes),
        onProgress,
      );
    } catch (error) {
      // The usual cause is a full disk, so free what was written.
      await this.removeKeys(key => key.startsWith(generation.keyPrefix));
      throw error;
    }
    const root = this.createRoot(records && generation, true);
    await writeDeviceRecords(this.storage, { ...deviceRecords, root });
    this.generation = records && generation;
    await this.removeStaleKeys();
  }

  async readLogEntries<Entry>(
    name: LogName,
    schema: z.ZodType<Entry>,
    startIndex: number,
    endIndex: number,
  ): Promise<Entry[]> {
    const keys = getLogKeys(name, Math.max(0, startIndex), endIndex);
    const values = await this.getGeneration().readValues(keys);
    return parseLogEntries(schema, values, name);
  }

  async readCompleteRecords(onProgress?: ProgressListener): Promise<Records> {
    const snapshot = await readCompleteSnapshot(
      this.getGeneration(),
      scaleProgress(onProgress, 0, 0.5),
    );
    return parseSnapshot(snapshot, scaleProgress(onProgress, 0.5, 1));
  }

  /** Reads the stored text of every generation without interpreting it. */
  async readRawEntries(): Promise<[string, string | null][]> {
    const keys = await this.storage.getAllKeys();
    return mapInBatches(
      keys.filter(key => !key.startsWith(DEVICE_KEY_PREFIX)),
      RECORDS_PER_BULK_CALL,
      async batch => Object.entries(await this.storage.getMany(batch)),
    );
  }

  private getVersion(): number {
    return getLatestVersion(this.migrations);
  }

  private getGeneration(): Generation {
    if (!this.generation) throw new Error('generation is null before setup');
    return this.generation;
  }

  private createRoot(
    generation: Generation | null,
    hasStaleKeys: boolean,
  ): Root {
    const generationId = generation?.id ?? null;
    return { schemaVersion: this.getVersion(), generationId, hasStaleKeys };
  }

  private async initializeRoot(): Promise<Root> {
    const keys = await this.storage.getAllKeys();
    if (keys.some(key => key.startsWith(DATA_KEY_PREFIX))) {
      throw new DataError('corrupt', 'root: missing while records exist');
    }
    const root = this.createRoot(null, false);
    await writeDeviceRecords(this.storage, { root });
    return root;
  }

  private async migrate(version: number): Promise<void> {
    const snapshot = await readCompleteSnapshot(this.getGeneration());
    const migrated = migrateSnapshot(snapshot, version, this.migrations);
    await this.replaceRecords(await parseSnapshot(migrated), {});
  }

  /** A failure leaves `hasStaleKeys` set, and the next launch tries again. */
  private async removeStaleKeys(): Promise<void> {
    const { generation } = this;
    const isStale = (key: string) =>
      key.startsWith(DATA_KEY_PREFIX) &&
      !(generation && key.startsWith(generation.keyPrefix));
    try {
      await this.removeKeys(isStale);
      const root = this.createRoot(generation, false);
      await writeDeviceRecords(this.storage, { root });
    } catch (error) {
      console.warn('Removing stale storage keys failed', error);
    }
  }

  private async removeKeys(predicate: (key: string) => boolean): Promise<void> {
    const keys = await this.storage.getAllKeys();
    await forEachBatch(keys.filter(predicate), MAX_KEYS_PER_CALL, batch =>
      this.storage.removeMany(batch),
    );
  }
}
