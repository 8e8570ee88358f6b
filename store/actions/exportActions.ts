import type {
  ExportMethod,
  ExportResult,
  FileService,
} from '../../services/files/FileService';
import { serializeBackup, serializeRawExport } from '../format/backupFile';
import { DataError } from '../format/DataError';
import type { Preferences } from '../preferences';
import { type ProgressListener, scaleProgress } from '../progress';
import type { StoreCore } from '../StoreCore';
import { toLoadFailure } from './lifecycleActions';

export type ExportOutcome = ExportResult | 'tooLarge' | 'failed';

const JSON_MIME_TYPE = 'application/json';

/** Exports work while read-only, because the data is the user's. */
export function createExportActions(
  core: StoreCore,
  files: FileService,
  updatePreferences: (changes: Partial<Preferences>) => Promise<boolean>,
) {
  const { queue, repository } = core;

  async function writeBackup(
    onProgress: ProgressListener | undefined,
    method: ExportMethod,
  ) {
    const { instant: exportedAt, today } = core.createContext();
    const records = await queue.enqueue(() =>
      repository.readCompleteRecords(scaleProgress(onProgress, 0, 0.7)),
    );
    const result = await files.exportFile(
      {
        fileName: `putby-backup-${today}.json`,
        mimeType: JSON_MIME_TYPE,
        chunks: serializeBackup(
          { exportedAt, records },
          scaleProgress(onProgress, 0.7, 1),
        ),
      },
      method,
    );
    if (result !== 'dismissed') {
      await updatePreferences({ lastExportAt: exportedAt });
    }
    return result;
  }

  return {
    /** A corrupt history record opens the recovery screen, where the raw data can still be exported. */
    async exportBackup(
      onProgress?: ProgressListener,
      method: ExportMethod = 'save',
    ): Promise<ExportOutcome> {
      try {
        return await writeBackup(onProgress, method);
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
        return await files.exportFile(
          {
            fileName: `putby-raw-data-${core.createContext().today}.json`,
            mimeType: JSON_MIME_TYPE,
            chunks: serializeRawExport(entries),
          },
          'save',
        );
      } catch {
        return 'failed';
      }
    },
  };
}
