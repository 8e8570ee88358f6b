import { createTimestamp } from '../../domain/common/dates';
import type { Records } from '../../domain/records';
import type { StorageService } from '../../services/storage/StorageService';
import { addToDamageReport } from '../damageReport';
import { isCorruptDataError } from '../format/DataError';
import { diffRecords } from '../format/diffRecords';
import {
  getLatestVersion,
  type Migration,
  MIGRATIONS,
} from '../format/migrations';
import type { RecordSet } from '../format/readRecordSet';
import type { LogName } from '../format/recordKinds';
import { createRange, mapInBatches, type ProgressListener } from '../progress';
import {
  createDeviceEntries,
  DEVICE_KEY_PREFIX,
  type DeviceRecords,
  readDeviceRecords,
} from './deviceRecords';
import { Generation } from './Generation';
import { createIndex, hasSameIndex, INDEX_KEY } from './layout';
import {
  parseLogEntries,
  readCurrentRecords,
  readLogTexts,
} from './readGeneration';
import {
  discardPendingGeneration,
  RECORDS_PER_BULK_CALL,
  removeStaleKeys,
  serializeRecord,
  writePendingGeneration,
} from './replaceGeneration';
import { readRootState } from './root';
import { salvageStorage } from './salvageStorage';
import { DAMAGED_KEY_PREFIX } from './setAside';
import {
  type Entries,
  hasEntries,
  removeKeys,
  writeEntries,
} from './storageAccess';

type Replacement = {
  /** Null erases the household. */
  recordSet: RecordSet | null;
  deviceRecords: Partial<DeviceRecords>;
  /** The keys whose text is set aside. */
  damagedKeys?: readonly string[];
};

/** Reads and writes the app's storage. Callers must not overlap calls; see `TaskQueue`. */
export class Repository {
  private readonly storage: StorageService;
  private readonly migrations: readonly Migration[];
  private readonly version: number;
  private generation: Generation | null = null;
  /** The latest write of records that failed, until storage has been read again. */
  private failedEntries: Entries | null = null;
  /** A rebuild that could not be written, as on a full disk. It is read from memory, and written before the next change. */
  private unsavedRebuild: Replacement | null = null;

  constructor(storage: StorageService, migrations = MIGRATIONS) {
    this.storage = storage;
    this.migrations = migrations;
    this.version = getLatestVersion(migrations);
  }

  /** Writes nothing, so it also works when the household's data cannot be opened. */
  async readDeviceRecords(): Promise<DeviceRecords> {
    return {
      ...(await readDeviceRecords(this.storage)),
      ...this.unsavedRebuild?.deviceRecords,
    };
  }

  /** Resolves the current records, or null before setup. Older data is migrated and damage is set aside. */
  async open(now: Date): Promise<Records | null> {
    const { root, hasStaleKeys } = await readRootState(
      this.storage,
      this.migrations,
    );
    // Sets damaged device records aside. After a failure, their next write does.
    await Promise.allSettled([this.saveDeviceRecords({})]);
    if (root?.schemaVersion !== this.version) return this.rebuild(now);

    const generation =
      root.generationId === null
        ? null
        : new Generation(this.storage, root.generationId);
    let records: Records | null;
    try {
      records =
        generation && (await readCurrentRecords(generation, this.version));
    } catch (error) {
      if (isCorruptDataError(error)) return this.rebuild(now);
      throw error;
    }
    this.generation = generation;
    this.failedEntries = null;
    this.unsavedRebuild = null;
    if (hasStaleKeys) await removeStaleKeys(this.storage, generation);
    return records;
  }

  /** Writes every intact record to a new generation of the latest version, and sets the others aside. */
  async rebuild(now: Date): Promise<Records | null> {
    const { recordSet, damagedRecords, damagedKeys } = await salvageStorage(
      this.storage,
      {
        migrations: this.migrations,
        now: createTimestamp(now),
      },
    );
    const { damageReport } = await readDeviceRecords(this.storage);
    const deviceRecords =
      damagedRecords.length > 0
        ? { damageReport: addToDamageReport(damageReport, damagedRecords) }
        : {};
    this.failedEntries = null;
    this.unsavedRebuild = { recordSet, deviceRecords, damagedKeys };
    await Promise.allSettled([this.finishWrites()]);
    return recordSet?.records ?? null;
  }

  /** Writes the difference in one transaction. */
  async saveChanges(saved: Records, next: Records): Promise<void> {
    await this.finishWrites();
    const texts = diffRecords(saved, next).map(serializeRecord);
    if (!hasSameIndex(saved, next)) {
      texts.push([INDEX_KEY, JSON.stringify(createIndex(next, this.version))]);
    }
    if (texts.length === 0) return;
    await this.commit(this.getGeneration().createEntries(texts));
  }

  async saveDeviceRecords(changes: Partial<DeviceRecords>): Promise<void> {
    if (changes.damageReport) await this.finishWrites();
    const entries = await createDeviceEntries(this.storage, changes);
    if (Object.keys(entries).length > 0)
      await writeEntries(this.storage, entries);
  }

  /** Replaces all records. They are written to a new generation, and one write switches to it. */
  async replaceRecords(
    { recordSet, deviceRecords, damagedKeys = [] }: Replacement,
    onProgress?: ProgressListener,
  ): Promise<void> {
    try {
      const { generation, switchEntries } = await writePendingGeneration(
        this.storage,
        { recordSet, schemaVersion: this.version, damagedKeys },
        onProgress,
      );
      await this.commit(
        switchEntries,
        await createDeviceEntries(this.storage, deviceRecords),
      );
      this.generation = generation;
      this.unsavedRebuild = null;
    } catch (error) {
      // The usual cause is a full disk, so free what was written.
      await Promise.allSettled([discardPendingGeneration(this.storage)]);
      throw error;
    }
    await removeStaleKeys(this.storage, this.generation);
  }

  /** Rejects with a `DataError` for a damaged entry; see `rebuild`. */
  async readLogEntries<Name extends LogName>(
    name: Name,
    startIndex: number,
    endIndex: number,
  ) {
    const indexes = createRange(startIndex, endIndex);
    return parseLogEntries(
      name,
      indexes,
      await this.readLogTexts(name, indexes),
    );
  }

  async readLogTexts(name: LogName, indexes: readonly number[]) {
    const recordSet = this.unsavedRebuild?.recordSet;
    if (recordSet && !recordSet.streamHistory) {
      return indexes.map(index =>
        JSON.stringify(recordSet.records[name].recent[index]),
      );
    }
    if (recordSet) await this.finishWrites();
    return readLogTexts(this.getGeneration(), name, indexes);
  }

  /** Reads the stored text of every generation and damaged record without interpreting it. */
  async readRawEntries(): Promise<[string, string | null][]> {
    const keys = await this.storage.getAllKeys();
    return mapInBatches(
      keys.filter(key => !key.startsWith(DEVICE_KEY_PREFIX)),
      RECORDS_PER_BULK_CALL,
      async batch => Object.entries(await this.storage.getMany(batch)),
    );
  }

  /** Removes the damage report and the text that was set aside. */
  async removeDamagedRecords(): Promise<void> {
    await this.finishWrites();
    await removeKeys(this.storage, key => key.startsWith(DAMAGED_KEY_PREFIX));
  }

  private getGeneration(): Generation {
    if (!this.generation) throw new Error('generation is null before setup');
    return this.generation;
  }

  private async commit(
    entries: Entries,
    deviceEntries: Entries = {},
  ): Promise<void> {
    this.failedEntries = entries;
    await writeEntries(this.storage, { ...entries, ...deviceEntries });
    this.failedEntries = null;
  }

  /** Rejects unless storage then holds the records that the caller was last given or told were saved. */
  private async finishWrites(): Promise<void> {
    const { failedEntries, storage } = this;
    if (failedEntries && (await hasEntries(storage, failedEntries))) {
      throw new Error('a write that reported failure has committed');
    }
    if (this.unsavedRebuild) await this.replaceRecords(this.unsavedRebuild);
  }
}
