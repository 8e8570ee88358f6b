import type { HouseholdInput } from '../../domain/household/household';
import {
  createRecords,
  repeatSetup,
} from '../../domain/household/householdOperations';
import type { Records } from '../../domain/records';
import type { LoadFailure } from '../AppState';
import { EMPTY_DAMAGE_REPORT } from '../damageReport';
import type { Backup } from '../format/backupFile';
import { DataError } from '../format/DataError';
import type { RecordSet } from '../format/readRecordSet';
import { DEFAULT_PREFERENCES, type Preferences } from '../preferences';
import type { ProgressListener } from '../progress';
import type { StoreCore } from '../StoreCore';

function toLoadFailure(error: unknown): LoadFailure {
  return error instanceof DataError && error.code === 'newerVersion'
    ? { cause: 'newerVersion', detail: error.message }
    : { cause: 'readFailed', detail: String(error) };
}

function isEmpty(records: Records | null): boolean {
  return (
    !records ||
    records.household.needsSetup ||
    (records.items.length === 0 && records.emergencyItems.length === 0)
  );
}

/** Actions that load or replace the household's records as a whole. */
export function createLifecycleActions(core: StoreCore) {
  const { clock, queue, repository, state } = core;

  /** A lost access record takes the household's setup date, so that damage starts no new free period. */
  async function openStorage(): Promise<void> {
    const records = await repository.open(clock.getNow());
    const { access, ...deviceRecords } = await repository.readDeviceRecords();
    const firstSetupAt =
      access.firstSetupAt ?? records?.household.createdAt ?? null;
    core.resetRecords(null, {
      ...deviceRecords,
      access: { ...access, firstSetupAt },
    });
    core.refreshTime();
    core.resetRecords(records, { isLoaded: true, loadFailure: null });
  }

  /** The first household on a device, set up or imported, starts the free period. */
  async function writeRecordSet(
    recordSet: RecordSet | null,
    preferenceChanges: Partial<Preferences>,
    onProgress?: ProgressListener,
  ): Promise<void> {
    // A failed launch has not loaded the device records, which must not be replaced by defaults.
    if (state.getState().loadFailure)
      state.setState(await repository.readDeviceRecords());
    const current = state.getState();
    const preferences = { ...current.preferences, ...preferenceChanges };
    const firstSetupAt =
      current.access.firstSetupAt ??
      (recordSet && core.createContext().instant);
    const hasDamage = current.damageReport.records.length > 0;
    const deviceRecords = {
      access: { ...current.access, firstSetupAt },
      preferences,
      ...(hasDamage && { damageReport: EMPTY_DAMAGE_REPORT }),
    };
    await repository.replaceRecords({ recordSet, deviceRecords }, onProgress);
    core.resetRecords(recordSet?.records ?? null, {
      loadFailure: null,
      // A store answer may have arrived during the write.
      access: { ...state.getState().access, firstSetupAt },
      preferences,
      damageReport: EMPTY_DAMAGE_REPORT,
    });
  }

  function replaceRecords(
    ...args: Parameters<typeof writeRecordSet>
  ): Promise<boolean> {
    return queue.enqueue(() =>
      writeRecordSet(...args).then(
        () => true,
        () =>
          state.getState().loadFailure
            ? core.reportFailure({ code: 'saveFailed' })
            : core.reloadAfterFailedWrite(),
      ),
    );
  }

  /** False while read-only, unless the app is empty or awaits setup. A refusal is reported, which opens the Paywall. */
  function checkImportAccess(): boolean {
    return isEmpty(state.getState().records) || core.checkWriteAccess();
  }

  return {
    /** Reads storage at launch, and again for a retry from the recovery screen. */
    loadRecords(): Promise<void> {
      return queue.enqueue(() =>
        openStorage().catch((error: unknown) =>
          core.resetRecords(null, {
            isLoaded: true,
            loadFailure: toLoadFailure(error),
          }),
        ),
      );
    },

    /** Allowed while read-only, because it runs only when no household exists or it was damaged. */
    async setUpHousehold(input: HouseholdInput): Promise<boolean> {
      const { isLoaded, loadFailure, records } = state.getState();
      if (records?.household.needsSetup)
        return core.applyOperation(repeatSetup, input);
      if (!isLoaded || loadFailure || records) return false;
      let newRecords: Records;
      try {
        newRecords = createRecords(core.createContext(), input);
      } catch (error) {
        return core.reportError(error);
      }
      return replaceRecords({ records: newRecords }, {});
    },

    checkImportAccess,

    async importBackup(backup: Backup, onProgress?: ProgressListener) {
      if (!checkImportAccess()) return false;
      return replaceRecords(
        backup,
        { lastExportAt: backup.exportedAt },
        onProgress,
      );
    },

    /** Keeps the entitlement and the first setup date. */
    eraseRecords: () => replaceRecords(null, DEFAULT_PREFERENCES),
  };
}
