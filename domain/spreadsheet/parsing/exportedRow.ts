import { LANGUAGES } from '../../language/vocabulary';
import { isBlankCell } from '../cells/blankCells';
import { cleanCell } from '../cells/cleanText';
import { getMarkedText } from '../cells/textMarker';
import {
  getColumn,
  SPREADSHEET_FIELDS,
  type SpreadsheetField,
} from '../columns';
import type { Reference } from '../reference';
import {
  createRowReader,
  type FieldCell,
  indexColumns,
  type RowCells,
  type SheetFormat,
} from './rowReader';
import { readRowValues } from './rowValues';

const EXPORT_FORMAT: SheetFormat = {
  // `formatUnit` marks each own unit that is a label in any language.
  unitLanguages: LANGUAGES,
  columnIndex: indexColumns(
    SPREADSHEET_FIELDS.flatMap(field => {
      const { heading } = getColumn(field);
      return heading ? { field, heading } : [];
    }),
  ),
};

function getExportedCell(
  reference: Reference,
  field: SpreadsheetField,
): FieldCell {
  const text = reference.cells[field];
  return {
    text: text ? cleanCell(text) : '',
    decimalSeparator: '.',
    unitLanguages: EXPORT_FORMAT.unitLanguages,
    headingUnit: EXPORT_FORMAT.columnIndex.get(field)?.headingUnit,
  };
}

/**
 * Compares a row with its export. An unedited cell is replaced by the exported
 * one, which is unambiguous and has the text marker that a workbook omits.
 */
export function compareWithExport(rowCells: RowCells, reference: Reference) {
  const cells = { ...rowCells };
  const clearedFields: SpreadsheetField[] = [];
  let isIdentical = true;
  for (const field of SPREADSHEET_FIELDS) {
    if (field === 'reference') continue;
    const text = rowCells[field]?.text;
    if (!text && !reference.cells[field]) continue;
    const exportedCell = getExportedCell(reference, field);
    const markedText = getMarkedText(exportedCell.text)?.trim();
    if (text === exportedCell.text || (text && text === markedText)) {
      cells[field] = exportedCell;
      continue;
    }
    isIdentical = false;
    if (text !== undefined && exportedCell.text && isBlankCell(text)) {
      clearedFields.push(field);
    }
  }
  return { cells, clearedFields, isIdentical };
}

export function readExportedValues(reference: Reference) {
  const cells: RowCells = {};
  for (const field of EXPORT_FORMAT.columnIndex.keys()) {
    cells[field] = getExportedCell(reference, field);
  }
  return readRowValues(createRowReader(cells, EXPORT_FORMAT));
}
