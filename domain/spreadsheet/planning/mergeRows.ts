import { addDecimals, multiplyDecimal } from '../../common/decimal';
import { MAX_QUANTITY } from '../../limits';
import type { StockLocation } from '../../stock/stock';
import { getConversionFactor } from '../../units/units';
import type { SheetBatch } from './planBatches';
import type {
  ItemDetails,
  RowNote,
  SpreadsheetRow,
  UnreadableRow,
} from '../types';

export type MergedRows = {
  lineNumbers: number[];
  /** Undefined when no row has a quantity for that location. */
  stock: { pantry?: number; reserve?: number };
  batches: SheetBatch[];
  /** Holds only the properties that a row states. */
  details: ItemDetails;
  notes: RowNote[];
  rejectedRows: UnreadableRow[];
};

export const DETAIL_FIELDS = [
  'kind',
  'category',
  'packSize',
  'packPrice',
  'weeklyUse',
  'buyEvery',
  'keepsReserve',
  'shelfLifeMonths',
  'barcode',
] as const;

function scaleQuantity(quantity: number | undefined, factor: number) {
  return quantity === undefined ? undefined : multiplyDecimal(quantity, factor);
}

function addQuantities(left: number | undefined, right: number | undefined) {
  return right === undefined ? left : addDecimals(left ?? 0, right);
}

function scaleDetails(details: ItemDetails, factor: number): ItemDetails {
  return {
    ...details,
    packSize: scaleQuantity(details.packSize, factor) || undefined,
    weeklyUse: scaleQuantity(details.weeklyUse, factor),
  };
}

/** Sums the rows of one item in `unit`. For every other field, the first row that states it wins. */
export function mergeRows(
  rows: readonly SpreadsheetRow[],
  unit: string,
  destination: StockArea,
): MergedRows {
  const merged: MergedRows = {
    lineNumbers: [],
    stock: {},
    batches: [],
    details: {},
    notes: [],
    rejectedRows: [],
  };

  for (const row of rows) {
    const { lineNumber, text, name, bestBefore, storedOn } = row;
    const rowUnit = row.unit ?? unit;
    const addNote = (note: Pick<RowNote, 'code' | 'field' | 'value'>) =>
      merged.notes.push({ lineNumber, name, ...note });
    const rejectRow = (error: Omit<UnreadableRow, 'lineNumber' | 'text'>) =>
      merged.rejectedRows.push({ lineNumber, text, ...error });

    const factor = getConversionFactor(rowUnit, unit);
    if (factor === null) {
      rejectRow({
        code: 'unit-mismatch',
        field: 'unit',
        value: rowUnit,
        expectedUnit: unit,
      });
      continue;
    }
    const getQuantity = (location: StockArea) =>
      scaleQuantity(
        addQuantities(
          row.stock[location],
          location === destination ? row.stock.unassigned : undefined,
        ),
        factor,
      );
    const reserveQuantity = getQuantity('reserve');
    const pantry = addQuantities(merged.stock.pantry, getQuantity('pantry'));
    const reserve = addQuantities(merged.stock.reserve, reserveQuantity);
    if (Math.max(pantry ?? 0, reserve ?? 0) > MAX_QUANTITY) {
      const value = String(row.quantity);
      rejectRow({ code: 'out-of-range', field: 'quantity', value });
      continue;
    }

    merged.lineNumbers.push(lineNumber);
    merged.stock = { pantry, reserve };
    if (row.unit !== unit) {
      const code = row.unit ? 'unit-converted' : 'unit-assumed';
      addNote({ code, field: 'unit', value: rowUnit });
    }
    if (reserveQuantity) {
      merged.batches.push({ quantity: reserveQuantity, bestBefore, storedOn });
    } else if (bestBefore && row.quantity > 0) {
      const code = 'pantry-date-ignored';
      addNote({ code, field: 'bestBefore', value: bestBefore });
    }

    const details = scaleDetails(row.details, factor);
    for (const field of DETAIL_FIELDS) {
      const value = details[field];
      if (value === undefined || value === merged.details[field]) continue;
      if (field in merged.details) {
        addNote({ code: 'conflicting-value', field, value: String(value) });
      } else {
        merged.details = { ...merged.details, [field]: value };
      }
    }
  }
  return merged;
}
