import { importSpreadsheet } from '../../domain/spreadsheet/importOperations';
import { undoImport } from '../../domain/spreadsheet/importUndo';
import type { ImportChanges } from '../../domain/spreadsheet/planning/types';
import type { StoreCore } from '../StoreCore';

export function createSpreadsheetActions(core: StoreCore) {
  return {
    importSpreadsheet: (changes: ImportChanges) =>
      core.runOperation(importSpreadsheet, changes),
    undoImport: () => core.runOperation(undoImport),
  };
}
