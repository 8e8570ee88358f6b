import type { HouseholdInput } from '../../domain/household/household';
import { createRecords } from '../../domain/household/householdOperations';
import type { Records } from '../../domain/records';
import type { LoadFailure } from '../AppState';
import type { Backup } from '../format/backupFile';
import { DataError } from '../format/DataError';
import { DEFAULT_PREFERENCES, type Preferences } from '../preferences';
import type { ProgressListener } from '../progress';
import type { StoreCore } from '../StoreCore';

export function toLoadFailure(error: unknown): LoadFailure {
  if (!(error instanceof DataError)) {
    return { cause: 'readFailed', detail: String(error) };
  }
  const cause = error.code === 'newerVersion' ? 'newerVersion' : 'corrupt';
  return { cause, detail: error.message };
}

function isEmpty(records: Records | null): boolean {
  return (
    !records ||
    (records.items.length === 0 && records.emergencyItems.length === 0)
  );
}

/** Actions that load or replace the household's records as a whole. */
export function createLifecycleActions(core: StoreCore) {
  const { queue, repository, state } = core;

  /** The first household on a device, set up or imported, starts the free period. */
  function replaceRecords(
    records: Records | null,
    preferenceChanges: Partial<Preferences>,
    onProgress?: ProgressListener,
  ): Promise<boolean> {
    return queue.enqueue(async () => {
      const current = state.getState();
      const preferences = { ...current.preferences, ...preferenceChanges };
      const firstSetupAt =
        current.access.firstSetupAt ??
        (records && core.createContext().instant);
      const access = { ...current.access, firstSetupAt };
      try {
        await repository.replaceRecords(
          records,
          { access, preferences },
          onProgress,
        );
      } catch {
        return core.reportFailure({ code: 'saveFailed' });
      }
      core.resetRecords(records, {
        loadFailure: null,
        // A store answer may have arrived during the write.
        access: { ...state.getState().access, firstSetupAt },
        preferences,
      });
      return true;
    });
  }

  /** False while read-only, unless the app is empty. A refusal is reported, which opens the Paywall. */
  function checkImportAccess(): boolean {
    return isEmpty(state.getState().records) || core.checkWriteAccess();
  }

  return {
    /** Reads storage at launch, and again for a retry from the recovery screen. */
    loadRecords(): Promise<void> {
      return queue.enqueue(async () => {
        try {
          const records = await repository.open(state.setState);
          core.refreshTime();
          core.resetRecords(records, { isLoaded: true, loadFailure: null });
        } catch (error) {
          const loadFailure = toLoadFailure(error);
          core.resetRecords(null, { isLoaded: true, loadFailure });
        }
      });
    },

    /** Allowed while read-only, because it runs only when no household exists. */
    async setUpHousehold(input: HouseholdInput): Promise<boolean> {
      const { isLoaded, loadFailure, records } = state.getState();
      if (!isLoaded || loadFailure || records) return false;
      return replaceRecords(createRecords(core.createContext(), input), {});
    },

    checkImportAccess,

    async importBackup(backup: Backup, onProgress?: ProgressListener) {
      if (!checkImportAccess()) return false;
      const changes = { lastExportAt: backup.exportedAt };
      return replaceRecords(backup.records, changes, onProgress);
    },

    /** Keeps the entitlement and the first setup date. */
    eraseRecords: () => replaceRecords(null, DEFAULT_PREFERENCES),
  };
}
