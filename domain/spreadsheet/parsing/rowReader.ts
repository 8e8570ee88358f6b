import { matchHeading, type SpreadsheetField } from './headings';
import { isBlankCell } from '../cells/blankCells';
import type { CsvRecord } from '../files/csv';
import type {
  AdjustmentCode,
  CellErrorCode,
  CellResult,
  DateOrder,
  DecimalSeparator,
  SpreadsheetColumn,
} from '../types';

export type ColumnIndex = ReadonlyMap<
  SpreadsheetField,
  { index: number; headingUnit?: string }
>;

export type SheetFormat = {
  columnIndex: ColumnIndex;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
};

type CellIssue<Code> = { code: Code; field: SpreadsheetField; value: string };

export function indexColumns(columns: SpreadsheetColumn[]): ColumnIndex {
  return new Map(
    columns.flatMap(({ field, heading }, index) =>
      field
        ? [[field, { index, headingUnit: matchHeading(heading ?? '')?.unit }]]
        : [],
    ),
  );
}

export function getCell(
  record: CsvRecord,
  columnIndex: ColumnIndex,
  field: SpreadsheetField,
): string {
  const column = columnIndex.get(field);
  return (column && record.cells[column.index]) ?? '';
}

/** Reads the cells of one record by field, and collects their errors and adjustments. */
export function createRowReader(record: CsvRecord, format: SheetFormat) {
  const errors: CellIssue<CellErrorCode>[] = [];
  const adjustments: CellIssue<AdjustmentCode>[] = [];
  const getValue = (field: SpreadsheetField) =>
    getCell(record, format.columnIndex, field);

  function addError(field: SpreadsheetField, code: CellErrorCode) {
    errors.push({ code, field, value: getValue(field) });
  }

  function addAdjustment(field: SpreadsheetField, code: AdjustmentCode) {
    adjustments.push({ code, field, value: getValue(field) });
  }

  /** Returns undefined for a blank or invalid cell. */
  function readCell<Value>(
    field: SpreadsheetField,
    parseCell: (cell: string) => CellResult<Value>,
  ): Value | undefined {
    const cell = getValue(field);
    if (field === 'name' ? cell === '' : isBlankCell(cell)) return undefined;
    const result = parseCell(cell);
    if ('error' in result) {
      addError(field, result.error);
      return undefined;
    }
    if (result.adjustment) addAdjustment(field, result.adjustment);
    return result.value;
  }

  return { format, errors, adjustments, addError, addAdjustment, readCell };
}

export type RowReader = ReturnType<typeof createRowReader>;
