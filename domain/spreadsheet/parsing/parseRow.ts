import { unescapeText } from '../cells/textMarker';
import type { SpreadsheetField } from '../columns';
import { decodeReference } from '../reference';
import type {
  RowNote,
  SourceRecord,
  SpreadsheetRow,
  UnreadableRow,
} from '../types';
import { compareWithExport, readExportedValues } from './exportedRow';
import { createRowReader, getRowCells, type SheetFormat } from './rowReader';
import { readRowValues } from './rowValues';

type RowError = Pick<UnreadableRow, 'code' | 'field' | 'value'>;

/** An error in one of these fields rejects the row. An error in any other omits that value. */
const REQUIRED_FIELDS: readonly SpreadsheetField[] = [
  'name',
  'quantity',
  'pantryQty',
  'reserveQty',
  'unit',
];

const MISSING_NAME: RowError = {
  code: 'missing-name',
  field: 'name',
  value: '',
};
const DAMAGED_REFERENCE: RowError = {
  code: 'damaged-reference',
  field: 'reference',
  value: '',
};

function findStructureError(
  { text, cells, hasQuoteError }: SourceRecord,
  columnCount: number,
): RowError | null {
  if (hasQuoteError)
    return { code: 'unclosed-quote', field: null, value: text };
  const value = cells.slice(columnCount).find(Boolean);
  return value ? { code: 'extra-cells', field: null, value } : null;
}

export function parseRow(
  record: SourceRecord,
  format: SheetFormat,
  columnCount: number,
): { row: SpreadsheetRow; notes: RowNote[] } | UnreadableRow {
  const { lineNumber, sheetName, text } = record;
  const rowCells = getRowCells(record, format);
  const rejectRow = (error: RowError): UnreadableRow => ({
    lineNumber,
    sheetName,
    text,
    name: unescapeText(rowCells.name?.text ?? ''),
    ...error,
  });
  const structureError = findStructureError(record, columnCount);
  if (structureError) return rejectRow(structureError);

  const referenceText = rowCells.reference?.text;
  const reference = referenceText ? decodeReference(referenceText) : null;
  if (referenceText && !reference) return rejectRow(DAMAGED_REFERENCE);
  const comparison = reference && compareWithExport(rowCells, reference);

  const reader = createRowReader(comparison?.cells ?? rowCells, format);
  const values = readRowValues(reader);
  const error = reader.errors.find(({ field }) =>
    REQUIRED_FIELDS.includes(field),
  );
  if (error) return rejectRow(error);
  if (!values) return rejectRow(MISSING_NAME);

  const { unitLanguages } = format;
  const row: SpreadsheetRow = {
    lineNumber,
    sheetName,
    text,
    unitLanguages,
    ...values,
  };
  if (referenceText && reference && comparison) {
    const exported = comparison.isIdentical
      ? values
      : readExportedValues(reference);
    if (!exported) return rejectRow(DAMAGED_REFERENCE);
    row.origin = {
      itemId: reference.itemId,
      locationId: reference.locationId ?? null,
      reference: referenceText,
      exported,
      isEdited: !comparison.isIdentical,
      clearedFields: comparison.clearedFields,
      calorieLabel: reference.calorieLabel,
      goalCorrections: reference.goalCorrections,
    };
  }
  const notes = [...reader.errors, ...reader.adjustments].map(issue => ({
    lineNumber,
    sheetName,
    name: row.name,
    ...issue,
  }));
  return { row, notes };
}
