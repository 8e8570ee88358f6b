import type { Language } from '../../language/vocabulary';
import { isBlankCell } from '../cells/blankCells';
import type { CellFormat } from '../cells/detailCells';
import { completeName } from '../cells/foodLabels';
import type { SpreadsheetField } from '../columns';
import type {
  AdjustmentCode,
  CellErrorCode,
  CellResult,
  DateOrder,
  DecimalSeparator,
  SizeBasis,
  SourceRecord,
  SpreadsheetColumn,
  SpreadsheetOptions,
} from '../types';
import { matchHeading } from './headings';

export type ColumnIndex = ReadonlyMap<
  SpreadsheetField,
  { index: number; heading: string; headingUnit?: string; container?: string }
>;

export type SheetFormat = {
  columnIndex: ColumnIndex;
  unitLanguages: readonly Language[];
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  calorieBasis?: SpreadsheetOptions['calorieBasis'];
  /** What the headings say that the Size column is for. */
  sizeBasis?: SizeBasis | 'ambiguous';
  /** The user's answer for an ambiguous `sizeBasis`. */
  weightBasis?: SizeBasis;
  rowAmounts?: SourceRecord['rowAmounts'];
  /** The location cell of a row that has none. */
  defaultLocation?: string;
  /** The label above the row, which may complete its name. */
  sectionLabel?: string;
};

export type FieldCell = CellFormat & { text: string };

/** Holds a cell for each field that has a column. */
export type RowCells = Partial<Record<SpreadsheetField, FieldCell>>;

type CellIssue<Code> = { code: Code; field: SpreadsheetField; value: string };

export function indexColumns(
  columns: readonly Pick<SpreadsheetColumn, 'field' | 'heading'>[],
  unitLanguages?: readonly Language[],
): ColumnIndex {
  return new Map(
    columns.flatMap(({ field, heading }, index) => {
      if (!field) return [];
      const { unit: headingUnit, container } =
        matchHeading(heading ?? '', unitLanguages) ?? {};
      return [
        [field, { index, heading: heading ?? '', headingUnit, container }],
      ];
    }),
  );
}

export function getCell(
  record: SourceRecord,
  columnIndex: ColumnIndex,
  field: SpreadsheetField,
): string {
  const column = columnIndex.get(field);
  return (column && record.cells[column.index]) ?? '';
}

export function getRowCells(
  record: SourceRecord,
  format: SheetFormat,
): RowCells {
  const cells: RowCells = {};
  format.columnIndex.forEach(({ index, headingUnit }, field) => {
    const isNumber = record.numberIndexes?.includes(index);
    cells[field] = {
      text: record.cells[index] ?? '',
      headingUnit,
      unitLanguages: format.unitLanguages,
      decimalSeparator: isNumber ? '.' : format.decimalSeparator,
    };
  });
  if (cells.name?.text && format.sectionLabel && !cells.reference?.text) {
    cells.name.text = completeName(cells.name.text, format.sectionLabel);
  }
  return cells;
}

/** Reads the cells of one row by field, and collects their errors and adjustments. */
export function createRowReader(cells: RowCells, format: SheetFormat) {
  const errors: CellIssue<CellErrorCode>[] = [];
  const adjustments: CellIssue<AdjustmentCode>[] = [];

  function addError(field: SpreadsheetField, code: CellErrorCode) {
    errors.push({ code, field, value: cells[field]?.text ?? '' });
  }

  function addAdjustment(field: SpreadsheetField, code: AdjustmentCode) {
    adjustments.push({ code, field, value: cells[field]?.text ?? '' });
  }

  /** Records the error or the adjustment of `result`, and returns its value. */
  function takeValue<Value>(
    field: SpreadsheetField,
    result: CellResult<Value>,
  ): Value | undefined {
    if ('error' in result) {
      addError(field, result.error);
      return undefined;
    }
    if (result.adjustment) addAdjustment(field, result.adjustment);
    return result.value;
  }

  /** Returns undefined for a blank or invalid cell. */
  function readCell<Value>(
    field: SpreadsheetField,
    parseCell: (text: string, format: CellFormat) => CellResult<Value>,
  ): Value | undefined {
    const cell = cells[field];
    if (!cell?.text) return undefined;
    if (field !== 'name' && isBlankCell(cell.text)) return undefined;
    return takeValue(field, parseCell(cell.text, cell));
  }

  return {
    cells,
    format,
    errors,
    adjustments,
    addError,
    addAdjustment,
    takeValue,
    readCell,
  };
}

export type RowReader = ReturnType<typeof createRowReader>;
