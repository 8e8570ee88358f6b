import { roundDecimal } from '../../common/decimal';
import type { Language } from '../../language/vocabulary';
import { MAX_SHELF_LIFE_MONTHS } from '../../limits';
import type {
  CellResult,
  DecimalSeparator,
  SpreadsheetOptions,
  UnitSize,
} from '../types';
import { MONTHS_BY_PERIOD, NO_LIMIT_KEYWORDS } from '../vocabulary';
import { toKeyword } from './labels';
import { type Amount, parseAmountCell, parsePriceCell } from './numberCells';

export type CellFormat = {
  decimalSeparator?: DecimalSeparator;
  /** The unit or period that the heading states, as in `Quantity (kg)`. */
  headingUnit?: string;
  /** The languages, besides English, in which a word is read as a built-in unit. */
  unitLanguages?: readonly Language[];
};

export type RowMeasure = {
  unit?: string;
  unitSize?: UnitSize;
  packSize?: number;
  /** True when a number without a unit counts packs: 3 of `2 kg`. */
  countsPacks?: boolean;
};

export type CellContext = CellFormat & {
  row: RowMeasure & { quantity: number; servingCount?: number };
  calorieBasis?: SpreadsheetOptions['calorieBasis'];
  convertToRowUnit(amount: Amount): CellResult<number>;
};

/** Parses an amount whose unit defaults to the heading's. */
export function parseHeadedAmountCell(
  cell: string,
  { decimalSeparator, headingUnit, unitLanguages }: CellFormat,
): CellResult<Amount> {
  const result = parseAmountCell(cell, decimalSeparator, unitLanguages);
  if ('error' in result || result.value.unit) return result;
  return { ...result, value: { ...result.value, unit: headingUnit } };
}

/** Returns the quantity in the row's unit. */
export function parseQuantityCell(
  cell: string,
  context: CellContext,
): CellResult<number> {
  const amount = parseHeadedAmountCell(cell, context);
  if ('error' in amount) return amount;
  const result = context.convertToRowUnit(amount.value);
  return 'value' in result && amount.adjustment
    ? { ...result, adjustment: amount.adjustment }
    : result;
}

export function parsePackSizeCell(
  cell: string,
  context: CellContext,
): CellResult<number> {
  const result = parseQuantityCell(cell, context);
  const isZero = 'value' in result && result.value === 0;
  return isZero ? { error: 'out-of-range' } : result;
}

/** A goal of 0 is no goal. */
export function parseGoalCell(
  cell: string,
  context: CellContext,
): CellResult<number | null> {
  const result = parseQuantityCell(cell, context);
  return 'value' in result && result.value === 0 ? { value: null } : result;
}

export function parsePackPriceCell(
  cell: string,
  { decimalSeparator }: CellFormat,
): CellResult<number> {
  return parsePriceCell(cell, decimalSeparator);
}

export function parseShelfLifeCell(
  cell: string,
  format: CellFormat,
): CellResult<number | null> {
  if (NO_LIMIT_KEYWORDS.has(toKeyword(cell))) return { value: null };
  const result = parseHeadedAmountCell(cell.replace('+ ', ' '), format);
  if ('error' in result) return result;
  const { quantity, unit: period } = result.value;
  const factor = period ? MONTHS_BY_PERIOD.get(toKeyword(period)) : 1;
  if (factor === undefined) return { error: 'unknown-value' };
  const value = roundDecimal(quantity * factor);
  if (value === 0 || value > MAX_SHELF_LIFE_MONTHS) {
    return { error: 'out-of-range' };
  }
  return { value, adjustment: period ? result.adjustment : 'unit-assumed' };
}
