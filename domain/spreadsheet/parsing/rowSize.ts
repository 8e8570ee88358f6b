/** Reads a row's size, and finds whether it is that of one container, one case or the whole row. */

import { MAX_UNIT_LENGTH } from '../../limits';
import { fitsContainer, NUMBER_TEN_CAN } from '../../nutrition/containerSizes';
import { findKnownUnit } from '../../units/unitNames';
import { isMeasuredUnit } from '../../units/units';
import { type CellFormat, parseHeadedAmountCell } from '../cells/detailCells';
import { findContainedKeyword } from '../cells/labels';
import type { Amount } from '../cells/numberCells';
import { parseUnitCell } from '../cells/textCells';
import type { CellResult, SizeBasis, SpreadsheetColumn } from '../types';
import {
  CONTAINER_UNITS,
  NET_WEIGHT_KEYWORDS,
  TOTAL_KEYWORDS,
} from '../vocabulary';
import { isTotalHeading, isWeightHeading, matchHeading } from './headings';
import type { Multipack } from './multipacks';
import type { RowReader } from './rowReader';

export type SizeField = 'size' | 'packSize';

/** `isWholeUnit` is true when the size of a `case of 12` is that of all 12. */
export type RowSize = Amount & { isWholeUnit?: boolean };

type RowCount = {
  unit?: string;
  /** The number of `unit` in the whole row of the file. */
  count: number;
  multipack?: Multipack;
  /** True when the quantity cell has its own size: `4 bags of 25 lb`. */
  isSized: boolean;
};

/** Sizes that are written without a number. */
const SIZE_NAMES = ['pint', 'quart', 'gal', NUMBER_TEN_CAN];

function parseSizeCell(cell: string, format: CellFormat): CellResult<Amount> {
  const result = parseHeadedAmountCell(cell, format);
  if ('value' in result || cell.length > MAX_UNIT_LENGTH) return result;
  const unit = findKnownUnit(cell);
  return unit && SIZE_NAMES.includes(unit)
    ? { value: { quantity: 1, unit } }
    : result;
}

/** Reads the Size column, or Pack size in a sheet without one. */
export function readSize(reader: RowReader, field: SizeField) {
  const size = reader.readCell(field, parseSizeCell);
  const packUnit = reader.readCell('packUnit', parseUnitCell);
  if (size?.quantity === 0 && reader.format.sizeBasis !== 'total') {
    reader.addError(field, 'out-of-range');
  }
  if (!size?.quantity) return { countedUnit: packUnit };
  if (!packUnit) return { size };

  // In `Qty, Size, Unit`, the unit of `24, 400 g, cans` and of `12, 15.5, cans` is the quantity's.
  const isCountedUnit =
    !!size.unit || (field === 'size' && CONTAINER_UNITS.includes(packUnit));
  return isCountedUnit
    ? { size, countedUnit: packUnit }
    : { size: { ...size, unit: packUnit } };
}

/** Returns the basis that `text`, a heading or a cell, states. */
function findStatedBasis(text: string): SizeBasis | undefined {
  if (findContainedKeyword(text, TOTAL_KEYWORDS)) return 'total';
  return findContainedKeyword(text, NET_WEIGHT_KEYWORDS) && 'container';
}

/** Returns `ambiguous` for a plain `Weight`, unless another column holds the total weight. */
export function detectSizeBasis(
  columns: readonly SpreadsheetColumn[],
): SizeBasis | 'ambiguous' {
  const heading = columns.find(({ field }) => field === 'size')?.heading ?? '';
  const container = matchHeading(heading)?.container;
  if (container) {
    const packHeading = columns.find(({ field }) => field === 'packSize');
    const isCase =
      container === 'case' ||
      container === matchHeading(packHeading?.heading ?? '')?.container;
    return isCase ? 'case' : 'container';
  }
  if (!isWeightHeading(heading)) return 'container';
  const hasTotalWeight = columns.some(
    column =>
      isTotalHeading(column.heading ?? '') &&
      isWeightHeading(column.heading ?? ''),
  );
  return (
    findStatedBasis(heading) ?? (hasTotalWeight ? 'container' : 'ambiguous')
  );
}

function divideSize(size: Amount, divisor: number): RowSize {
  return { ...size, quantity: size.quantity / divisor };
}

function applyBasis(
  size: Amount,
  basis: SizeBasis,
  { unit = '', count, multipack }: RowCount,
): RowSize | undefined {
  if (basis === 'total') {
    return count
      ? { ...divideSize(size, count), isWholeUnit: true }
      : undefined;
  }
  if (!multipack) return { ...size, isWholeUnit: basis === 'case' };
  const isCaseSize =
    basis === 'case' ||
    !fitsContainer({ amount: size.quantity, unit: size.unit ?? '' }, unit);
  return isCaseSize ? divideSize(size, multipack.partCount) : size;
}

/** Returns the size of one `row.unit` from the Size column's `size`, or undefined when that adds nothing to the row. */
export function resolveSize(
  reader: RowReader,
  size: Amount,
  row: RowCount,
): CellResult<RowSize | undefined> {
  const { sizeBasis = 'container', weightBasis, columnIndex } = reader.format;
  const { unit, count, multipack, isSized } = row;
  if (sizeBasis !== 'container') {
    if (isSized || (unit && isMeasuredUnit(unit))) return { value: undefined };
    if (!size.unit) return { error: 'missing-unit' };
  }
  // Without the number of cans in a case, neither one's size gives the other's.
  const countsCases = unit === columnIndex.get('packSize')?.container;
  const isOtherContainer =
    sizeBasis === 'case'
      ? !unit?.startsWith('case') && !countsCases
      : sizeBasis === 'container' && countsCases;
  if (unit && !multipack && isOtherContainer) return { error: 'unit-mismatch' };

  if (sizeBasis !== 'ambiguous') {
    return { value: applyBasis(size, sizeBasis, row) };
  }
  const hasOneReading = count === 0 || (count === 1 && !multipack);
  const basis =
    findStatedBasis(reader.cells.size?.text ?? '') ??
    weightBasis ??
    (hasOneReading ? 'container' : undefined);
  return basis
    ? { value: applyBasis(size, basis, row) }
    : { error: 'ambiguous-weight' };
}
