import {
  createImportUndo,
  importSpreadsheet,
  type ImportUndo,
  undoImport,
} from '../../domain/spreadsheet/importOperations';
import type { ImportChanges } from '../../domain/spreadsheet/planning/types';
import type { StoreCore } from '../StoreCore';

export function createSpreadsheetActions(core: StoreCore) {
  return {
    async importSpreadsheet(changes: ImportChanges): Promise<boolean> {
      let importUndo: ImportUndo | null = null;
      const isSaved = await core.runOperation((records, context) => {
        const nextRecords = importSpreadsheet(records, context, changes);
        importUndo = createImportUndo(records, nextRecords);
        return nextRecords;
      });
      if (isSaved) core.state.setState({ importUndo });
      return isSaved;
    },

    async undoImport(): Promise<boolean> {
      if (!core.checkWriteAccess()) return false;
      const { importUndo } = core.state.getState();
      if (!importUndo) return core.reportFailure({ code: 'notFound' });
      // Cleared before the write, so that a second call cannot reverse the stock again.
      core.state.setState({ importUndo: null });
      const isSaved = await core.runOperation(undoImport, importUndo);
      if (!isSaved) core.state.setState({ importUndo });
      return isSaved;
    },
  };
}
