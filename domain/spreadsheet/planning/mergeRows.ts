import { multiplyDecimal, roundDecimal } from '../../common/decimal';
import type { Pack } from '../../items/item';
import { MAX_OTHER_PACK_COUNT, MAX_QUANTITY } from '../../limits';
import type { StockArea } from '../../stock/batch';
import { isMeasuredUnit } from '../../units/units';
import { formatCellText } from '../cells/textMarker';
import { isSameUnit } from '../cells/unitText';
import {
  DETAIL_FIELDS,
  type DetailField,
  getDetailColumn,
  isSameDetail,
} from '../columns';
import type { ItemDetails, SpreadsheetRow } from '../types';
import { getSizedFactor, type SizedUnit } from '../unitSizes';
import type { PlanContext } from './PlanContext';

/** A row with its stock in the item's unit. */
export type ConvertedRow = {
  row: SpreadsheetRow;
  stock: SpreadsheetRow['stock'];
};

export type MergedRows = {
  rows: ConvertedRow[];
  /** Holds only the properties that a row states. */
  details: ItemDetails;
  /** The packs of the rows whose size differs from the first. */
  otherPacks: Pack[];
};

const STOCK_KEYS = ['pantry', 'reserve', 'unassigned'] as const;
const PACK_FIELDS: readonly DetailField[] = [
  'packSize',
  'packPrice',
  'barcode',
];

/** Returns undefined when the row has no quantity for `area`. */
export function getAreaQuantity(
  stock: SpreadsheetRow['stock'],
  area: StockArea,
  destination: StockArea,
): number | undefined {
  if (area !== destination || stock.unassigned === undefined)
    return stock[area];
  return roundDecimal((stock[area] ?? 0) + stock.unassigned);
}

/** Returns the cost of one unit, over the rows that state a total cost and have stock. */
export function calculateUnitCost(
  rows: readonly ConvertedRow[],
): number | undefined {
  let cost = 0;
  let quantity = 0;
  for (const { row, stock } of rows) {
    if (!row.totalCost || row.quantity === 0) continue;
    cost += row.totalCost;
    for (const key of STOCK_KEYS) quantity += stock[key] ?? 0;
  }
  return quantity > 0 ? cost / quantity : undefined;
}

function convertDetails(row: SpreadsheetRow, factor: number, unit: string) {
  const conversion = { factor, fromUnit: row.unit, toUnit: unit };
  const details: Record<string, unknown> = {};
  for (const field of DETAIL_FIELDS) {
    const value = row.details[field];
    if (value === undefined) continue;
    const column = getDetailColumn(field);
    details[field] =
      value !== null && column.convert
        ? column.convert(value, conversion)
        : value;
  }
  return details as ItemDetails;
}

/** A price or a barcode describes its own row's pack, so it must not join another row's size. */
function isAnotherPack(details: ItemDetails, merged: ItemDetails): boolean {
  return (
    details.packSize !== undefined &&
    details.packSize !== merged.packSize &&
    PACK_FIELDS.some(field => merged[field])
  );
}

function addOtherPack(
  { otherPacks, details: usual }: MergedRows,
  details: ItemDetails,
) {
  const { packSize: size = 1, packPrice: price = 0, barcode = null } = details;
  const isKnown =
    otherPacks.some(
      pack => pack.size === size || (!!barcode && pack.barcode === barcode),
    ) ||
    (!!barcode && usual.barcode === barcode);
  if (!isKnown && otherPacks.length < MAX_OTHER_PACK_COUNT) {
    otherPacks.push({ size, price, barcode });
  }
}

function mergeDetails(
  merged: MergedRows,
  row: SpreadsheetRow,
  details: ItemDetails,
  { issues, language }: PlanContext,
) {
  const hasOwnPack = isAnotherPack(details, merged.details);
  if (hasOwnPack) addOtherPack(merged, details);
  for (const field of DETAIL_FIELDS) {
    const value = details[field];
    if (value === undefined) continue;
    if (hasOwnPack && PACK_FIELDS.includes(field)) continue;
    const firstValue = merged.details[field];
    if (firstValue === undefined) {
      Object.assign(merged.details, { [field]: value });
    } else if (!isSameDetail(field, value, firstValue)) {
      const text = formatCellText(
        getDetailColumn(field).format(value, language),
      );
      issues.addNote(row, { code: 'conflicting-value', field, value: text });
    }
  }
}

/** Converts the rows of one item to `target`. For each detail, the first row that states it wins. */
export function mergeRows(
  rows: readonly SpreadsheetRow[],
  target: SizedUnit,
  context: PlanContext,
): MergedRows {
  const { issues } = context;
  const merged: MergedRows = { rows: [], details: {}, otherPacks: [] };
  const totals = { pantry: 0, reserve: 0, unassigned: 0 };

  for (const row of rows) {
    const { unit: rowUnit = target.unit, unitSize, unitLanguages } = row;
    // `target.unit` may be an own unit that is a label in `unitLanguages`, such as `Glas`.
    const unit = isSameUnit(rowUnit, target.unit, unitLanguages)
      ? target.unit
      : rowUnit;
    const factor = getSizedFactor({ unit, unitSize }, target);
    if (factor === null) {
      const rejection = { field: 'unit', value: unit } as const;
      const expectedUnit = target.unit;
      issues.rejectRow(row, {
        code: 'unit-mismatch',
        ...rejection,
        expectedUnit,
      });
      continue;
    }
    const stock = { ...row.stock };
    for (const key of STOCK_KEYS) {
      stock[key] &&= multiplyDecimal(stock[key], factor);
    }
    if (
      STOCK_KEYS.some(key => totals[key] + (stock[key] ?? 0) > MAX_QUANTITY)
    ) {
      const value = String(row.quantity);
      issues.rejectRow(row, { code: 'out-of-range', field: 'quantity', value });
      continue;
    }
    for (const key of STOCK_KEYS) totals[key] += stock[key] ?? 0;
    merged.rows.push({ row, stock });

    if (!row.unit || unit !== target.unit || factor !== 1) {
      const code = row.unit ? 'unit-converted' : 'unit-assumed';
      issues.addNote(row, { code, field: 'unit', value: unit });
    }
    const details = convertDetails(row, factor, target.unit);
    // A 25 lb bucket is a pack of 25 for an item that is counted in pounds.
    if (unitSize && !isMeasuredUnit(unit)) {
      details.packSize ??= roundDecimal(factor) || undefined;
    }
    mergeDetails(merged, row, details, context);
  }
  return merged;
}
