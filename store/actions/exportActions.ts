import type {
  ExportMethod,
  ExportResult,
  FileService,
} from '../../services/files/FileService';
import { DataError } from '../format/DataError';
import { serializeBackup, serializeRawExport } from '../format/serializeBackup';
import type { Preferences } from '../preferences';
import type { ProgressListener } from '../progress';
import { selectOmittedRecords } from '../selectors/damage';
import type { StoreCore } from '../StoreCore';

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
    const chunks = await core.readWithRepair(() =>
      serializeBackup(
        {
          exportedAt,
          omittedRecords: selectOmittedRecords(core.state.getState()),
          records: core.getSavedRecords(),
          readLogTexts: (name, indexes) =>
            repository.readLogTexts(name, indexes),
        },
        onProgress,
      ),
    );
    const result = await files.exportFile(
      {
        fileName: `putby-backup-${today}.json`,
        mimeType: JSON_MIME_TYPE,
        chunks,
      },
      method,
    );
    if (result !== 'dismissed') {
      await updatePreferences({ lastExportAt: exportedAt });
    }
    return result;
  }

  return {
    /** A damaged history entry is set aside first. The file lists every record in the damage report. */
    async exportBackup(
      onProgress?: ProgressListener,
      method: ExportMethod = 'save',
    ): Promise<ExportOutcome> {
      try {
        return await writeBackup(onProgress, method);
      } catch (error) {
        const isTooLarge =
          error instanceof DataError && error.code === 'tooLarge';
        return isTooLarge ? 'tooLarge' : 'failed';
      }
    },

    async exportRawData(): Promise<ExportOutcome> {
      try {
        const { instant, today } = core.createContext();
        const entries = await queue.enqueue(() => repository.readRawEntries());
        return await files.exportFile(
          {
            fileName: `putby-raw-data-${today}.json`,
            mimeType: JSON_MIME_TYPE,
            chunks: serializeRawExport(entries, instant),
          },
          'save',
        );
      } catch {
        return 'failed';
      }
    },
  };
}
