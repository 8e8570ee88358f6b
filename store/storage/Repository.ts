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
import { mapInBatches, type ProgressListener } from '../progress';
import {
  createDeviceEntries,
  DAMAGED_KEY_PREFIX,
  DEVICE_KEY_PREFIX,
  DEVICE_RECORD_KINDS,
  type DeviceRecords,
  readDeviceRecords,
} from './deviceRecords';
import { Generation } from './Generation';
import { createIndex, hasSameIndex, INDEX_KEY } from './layout';
import {
  readCurrentRecords,
  readLogEntries,
  readLogTexts,
} from './readGeneration';
import {
  createGenerationId,
  createSetAsideEntries,
  discardPendingGeneration,
  RECORDS_PER_BULK_CALL,
  removeStaleKeys,
  serializeRecord,
  writePendingGeneration,
} from './replaceGeneration';
import { readRootState } from './root';
import { salvageStorage } from './salvageStorage';
import {
  type Entries,
  hasEntries,
  removeKeys,
  writeEntries,
} from './storageAccess';

/** Reads and writes the app's storage. Callers must not overlap calls; see `TaskQueue`. */
export class Repository {
  private readonly storage: StorageService;
  private readonly migrations: readonly Migration[];
  private readonly version: number;
  private generation: Generation | null = null;
  /** The latest write of records that failed, until storage has been read again. */
  private failedEntries: Entries | null = null;

  constructor(storage: StorageService, migrations = MIGRATIONS) {
    this.storage = storage;
    this.migrations = migrations;
    this.version = getLatestVersion(migrations);
  }

  /** Writes nothing, so it also works when the household's data cannot be opened. */
  async readDeviceRecords(): Promise<DeviceRecords> {
    return (await readDeviceRecords(this.storage)).deviceRecords;
  }

  /** Resolves the current records, or null before setup. Older data is migrated and damage is set aside. */
  async open(now: Date): Promise<Records | null> {
    const { root, hasStaleKeys } = await readRootState(
      this.storage,
      this.migrations,
    );
    await this.repairDeviceRecords();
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
    const { damageReport } = await this.readDeviceRecords();
    const deviceRecords =
      damagedRecords.length > 0
        ? { damageReport: addToDamageReport(damageReport, damagedRecords) }
        : {};
    await this.replaceRecords(recordSet, deviceRecords, { damagedKeys });
    return this.generation && readCurrentRecords(this.generation, this.version);
  }

  /** Writes the difference in one transaction. Rejects when storage may not hold `saved`. */
  async saveChanges(saved: Records, next: Records): Promise<void> {
    if (
      this.failedEntries &&
      (await hasEntries(this.storage, this.failedEntries))
    ) {
      throw new Error('a write that reported failure has committed');
    }
    const texts = diffRecords(saved, next).map(serializeRecord);
    if (!hasSameIndex(saved, next)) {
      texts.push([INDEX_KEY, JSON.stringify(createIndex(next, this.version))]);
    }
    if (texts.length > 0)
      await this.commit(this.getGeneration().createEntries(texts));
  }

  async saveDeviceRecords(
    deviceRecords: Partial<DeviceRecords>,
  ): Promise<void> {
    await writeEntries(this.storage, createDeviceEntries(deviceRecords));
  }

  /** Replaces all records. They are written to a new generation, and one write switches to it. */
  async replaceRecords(
    recordSet: RecordSet | null,
    deviceRecords: Partial<DeviceRecords>,
    {
      damagedKeys = [],
      onProgress,
    }: { damagedKeys?: string[]; onProgress?: ProgressListener } = {},
  ): Promise<void> {
    try {
      const { generation, switchEntries } = await writePendingGeneration(
        this.storage,
        { recordSet, schemaVersion: this.version, damagedKeys },
        onProgress,
      );
      await this.commit(switchEntries, createDeviceEntries(deviceRecords));
      this.generation = generation;
    } catch (error) {
      // The usual cause is a full disk, so free what was written.
      await Promise.allSettled([discardPendingGeneration(this.storage)]);
      throw error;
    }
    await removeStaleKeys(this.storage, this.generation);
  }

  /** Rejects with a `DataError` for a damaged entry; see `rebuild`. */
  readLogEntries<Name extends LogName>(
    name: Name,
    startIndex: number,
    endIndex: number,
  ) {
    return readLogEntries(this.getGeneration(), name, startIndex, endIndex);
  }

  readLogTexts(name: LogName, indexes: readonly number[]) {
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
  removeDamagedRecords(): Promise<void> {
    return removeKeys(this.storage, key => key.startsWith(DAMAGED_KEY_PREFIX));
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

  /** Sets each damaged device record aside and stores its fallback, in one write. */
  private async repairDeviceRecords(): Promise<void> {
    const { deviceRecords, damagedNames } = await readDeviceRecords(
      this.storage,
    );
    if (damagedNames.length === 0) return;
    const damagedKeys = damagedNames.map(name => DEVICE_RECORD_KINDS[name].key);
    const damageReport = addToDamageReport(
      deviceRecords.damageReport,
      damagedNames.includes('preferences') ? [{ kind: 'preferences' }] : [],
    );
    await writeEntries(this.storage, {
      ...(await createSetAsideEntries(
        this.storage,
        damagedKeys,
        createGenerationId(),
      )),
      ...createDeviceEntries({ ...deviceRecords, damageReport }),
    });
  }
}
