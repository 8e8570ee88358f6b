import { DAYS_PER_WEEK, WEEKS_PER_MONTH } from '../../common/dates';
import { addDecimals, roundDecimal, sumDecimals } from '../../common/decimal';
import { MAX_SHELF_LIFE_MONTHS } from '../../limits';
import { parseDateCell } from '../cells/dateCells';
import type { SpreadsheetField } from './headings';
import { createKeywordMap, normalizeKeyword } from '../../common/keywords';
import { parseAmountCell, parsePriceCell } from '../cells/numberCells';
import type { CsvRecord } from '../files/csv';
import { readQuantities } from './rowQuantities';
import { createRowReader, type RowReader, type SheetFormat } from './rowReader';
import {
  parseBarcodeCell,
  parseBooleanCell,
  parseBuyIntervalCell,
  parseCategoryCell,
  parseKindCell,
  parseLocationCell,
  parseNameCell,
} from '../cells/textCells';
import type {
  CellResult,
  RowNote,
  SpreadsheetRow,
  UnreadableRow,
} from '../types';

/** An error in one of these fields rejects the row. An error in any other omits that value. */
const REQUIRED_FIELDS: readonly SpreadsheetField[] = [
  'name',
  'quantity',
  'pantryQty',
  'reserveQty',
  'unit',
];

const NO_SHELF_LIFE_PATTERN = /^(none|never|indefinite(ly)?|unlimited)$/i;
const MONTHS_BY_PERIOD = createKeywordMap([
  [1 / (WEEKS_PER_MONTH * DAYS_PER_WEEK), 'd, day, days'],
  [1 / WEEKS_PER_MONTH, 'w, wk, week, weeks'],
  [1, 'm, mo, mos, mth, month, months'],
  [12, 'y, yr, year, years'],
]);

function parseShelfLifeCell(
  cell: string,
  { columnIndex, decimalSeparator }: SheetFormat,
): CellResult<number | null> {
  if (NO_SHELF_LIFE_PATTERN.test(cell)) return { value: null };
  const result = parseAmountCell(cell.replace('+ ', ' '), decimalSeparator);
  if ('error' in result) return result;
  const period =
    result.value.unit ?? columnIndex.get('shelfLifeMonths')?.headingUnit;
  const factor = MONTHS_BY_PERIOD.get(normalizeKeyword(period ?? 'month'));
  if (factor === undefined) return { error: 'unknown-value' };
  const value = roundDecimal(result.value.quantity * factor);
  if (value === 0 || value > MAX_SHELF_LIFE_MONTHS) {
    return { error: 'out-of-range' };
  }
  return { value, adjustment: period ? result.adjustment : 'unit-assumed' };
}

function readDetails({ format, readCell }: RowReader) {
  const packPrice = readCell('packPrice', cell =>
    parsePriceCell(cell, format.decimalSeparator),
  );
  return {
    kind: readCell('kind', parseKindCell),
    category: readCell('category', parseCategoryCell),
    // 0 means that the price is unknown, so it must not replace a known price.
    packPrice: packPrice || undefined,
    buyEvery: readCell('buyEvery', parseBuyIntervalCell),
    keepsReserve: readCell('keepsReserve', parseBooleanCell),
    shelfLifeMonths: readCell('shelfLifeMonths', cell =>
      parseShelfLifeCell(cell, format),
    ),
    barcode: readCell('barcode', parseBarcodeCell),
  };
}

function readValues(reader: RowReader) {
  const { quantity, pantryQty, reserveQty, unit, packSize, weeklyUse } =
    readQuantities(reader);
  const stock: SpreadsheetRow['stock'] = {
    pantry: pantryQty,
    reserve: reserveQty,
  };
  if (quantity !== undefined) {
    const location =
      reader.readCell('location', parseLocationCell) ??
      getRemainingLocation(reader.format);
    stock[location] = addDecimals(stock[location] ?? 0, quantity);
  }
  const quantities = Object.values(stock).filter(value => value !== undefined);
  if (quantities.length === 0)
    reader.addAdjustment('quantity', 'blank-quantity');

  const parseDate = (cell: string) =>
    parseDateCell(cell, reader.format.dateOrder);
  return {
    quantity: sumDecimals(quantities),
    unit,
    stock,
    bestBefore: reader.readCell('bestBefore', parseDate),
    storedOn: reader.readCell('storedOn', parseDate),
    details: { packSize, weeklyUse, ...readDetails(reader) },
  };
}

/** Beside a reserve column the quantity column is the pantry, and the reverse. */
function getRemainingLocation({ columnIndex }: SheetFormat) {
  const hasReserveColumn = columnIndex.has('reserveQty');
  if (hasReserveColumn === columnIndex.has('pantryQty')) return 'unassigned';
  return hasReserveColumn ? 'pantry' : 'reserve';
}

export function parseRow(
  record: CsvRecord,
  format: SheetFormat,
): { row: SpreadsheetRow; notes: RowNote[] } | UnreadableRow {
  const { lineNumber, text } = record;
  const reader = createRowReader(record, format);
  const name = reader.readCell('name', parseNameCell);
  const values = readValues(reader);

  const error = reader.errors.find(({ field }) =>
    REQUIRED_FIELDS.includes(field),
  );
  if (error) return { lineNumber, text, ...error };
  if (name === undefined) {
    return { lineNumber, text, code: 'missing-name', field: 'name', value: '' };
  }
  return {
    row: { lineNumber, text, name, ...values },
    notes: [...reader.errors, ...reader.adjustments].map(issue => ({
      lineNumber,
      name,
      ...issue,
    })),
  };
}
