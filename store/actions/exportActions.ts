import type {
  FileService,
  ShareResult,
} from '../../services/files/FileService';
import { serializeBackup, serializeRawExport } from '../format/backupFile';
import { DataError } from '../format/DataError';
import type { Preferences } from '../preferences';
import { type ProgressListener, scaleProgress } from '../progress';
import type { StoreCore } from '../StoreCore';
import { toLoadFailure } from './lifecycleActions';

export type ExportOutcome = ShareResult | 'tooLarge' | 'failed';

const JSON_MIME_TYPE = 'application/json';

/** Exports work while read-only, because the data is the user's. */
export function createExportActions(
  core: StoreCore,
  files: FileService,
  updatePreferences: (changes: Partial<Preferences>) => Promise<boolean>,
) {
  const { queue, repository } = core;

  async function shareBackup(onProgress?: ProgressListener) {
    const { instant: exportedAt, today } = core.createContext();
    const records = await queue.enqueue(() =>
      repository.readCompleteRecords(scaleProgress(onProgress, 0, 0.7)),
    );
    const result = await files.shareTextFile({
      fileName: `putby-backup-${today}.json`,
      mimeType: JSON_MIME_TYPE,
      chunks: serializeBackup(
        { exportedAt, records },
        scaleProgress(onProgress, 0.7, 1),
      ),
    });
    if (result === 'shared') {
      await updatePreferences({ lastExportAt: exportedAt });
    }
    return result;
  }

  return {
    /** A corrupt history record opens the recovery screen, where the raw data can still be exported. */
    async exportBackup(onProgress?: ProgressListener): Promise<ExportOutcome> {
      try {
        return await shareBackup(onProgress);
      } catch (error) {
        if (!(error instanceof DataError)) return 'failed';
        if (error.code === 'tooLarge') return 'tooLarge';
        core.resetRecords(null, { loadFailure: toLoadFailure(error) });
        return 'failed';
      }
    },

    async exportRawData(): Promise<ExportOutcome> {
      try {
        const entries = await queue.enqueue(() => repository.readRawEntries());
        return await files.shareTextFile({
          fileName: `putby-raw-data-${core.createContext().today}.json`,
          mimeType: JSON_MIME_TYPE,
          chunks: serializeRawExport(entries),
        });
      } catch {
        return 'failed';
      }
    },
  };
}
