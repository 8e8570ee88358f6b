/** Reads a row's size, and finds whether it is that of one container, one case or the whole row. */

import { MAX_UNIT_LENGTH } from '../../limits';
import { fitsContainer, NUMBER_TEN_CAN } from '../../nutrition/containerSizes';
import { findKnownUnit } from '../../units/unitNames';
import { isMeasuredUnit } from '../../units/units';
import { isBlankCell } from '../cells/blankCells';
import { type CellFormat, parseHeadedAmountCell } from '../cells/detailCells';
import { findContainedKeyword } from '../cells/labels';
import type { Amount } from '../cells/numberCells';
import { parseUnitCell } from '../cells/textCells';
import { STOCK_FIELDS } from '../columns';
import type { CellResult, SizeBasis, SpreadsheetColumn } from '../types';
import {
  CONTAINER_UNITS,
  NET_WEIGHT_KEYWORDS,
  TOTAL_KEYWORDS,
} from '../vocabulary';
import { createWordPattern } from '../words/spreadsheetWords';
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

const BASIS_SUFFIX_PATTERN = new RegExp(` ${createWordPattern('total')}$`, 'i');

function parseSizeCell(cell: string, format: CellFormat): CellResult<Amount> {
  const amountText = cell.replace(BASIS_SUFFIX_PATTERN, '');
  const result = parseHeadedAmountCell(amountText, format);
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

/** A basis that the cell states, as in `70 lb total`, takes precedence over the heading's. */
function findSizeBasis({ cells, format }: RowReader) {
  return (
    findStatedBasis(cells.size?.text ?? '') ?? format.sizeBasis ?? 'container'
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

/** True when `size` is that of a case in a row of cans, or that of a can in a row of cases. */
function describesOtherContainer(
  reader: RowReader,
  { quantity: amount, unit: sizeUnit = '' }: Amount,
  unit: string,
): boolean {
  const { columnIndex } = reader.format;
  const sizeBasis = findSizeBasis(reader);
  const countsMultipacks = unit === columnIndex.get('packSize')?.container;
  if (sizeBasis === 'case')
    return !unit.startsWith('case') && !countsMultipacks;
  if (sizeBasis !== 'container') return false;
  const isCanSize =
    isMeasuredUnit(sizeUnit) &&
    !/[x×]/i.test(reader.cells.size?.text ?? '') &&
    fitsContainer({ amount, unit: sizeUnit }, 'can');
  const isPartSize = isCanSize || !!columnIndex.get('size')?.container;
  return countsMultipacks || (unit === 'case' && isPartSize);
}

/** Returns the stock of a row that has a weight and no count, unless that weight is for one container. */
export function findUncountedWeight(
  reader: RowReader,
  size: Amount | undefined,
  rowUnit: string | undefined,
): Amount | undefined {
  if (!size) return undefined;
  const sizeBasis = findSizeBasis(reader);
  const basis =
    sizeBasis === 'ambiguous'
      ? (reader.format.weightBasis ?? 'total')
      : sizeBasis;
  const unit = size.unit ?? rowUnit ?? '';
  const isStock =
    basis === 'total' &&
    isMeasuredUnit(unit) &&
    STOCK_FIELDS.every(field => isBlankCell(reader.cells[field]?.text ?? ''));
  return isStock ? { quantity: size.quantity, unit } : undefined;
}

/** Returns the size of one `row.unit` from the Size column's `size`, or undefined when that adds nothing to the row. */
export function resolveSize(
  reader: RowReader,
  size: Amount,
  row: RowCount,
): CellResult<RowSize | undefined> {
  const sizeBasis = findSizeBasis(reader);
  const { unit, count, multipack, isSized } = row;
  if (sizeBasis !== 'container') {
    if (isSized || (unit && isMeasuredUnit(unit))) return { value: undefined };
    if (!size.unit) return { error: 'missing-unit' };
  }
  // Without the number of cans in a case, neither one's size gives the other's.
  if (unit && !multipack && describesOtherContainer(reader, size, unit)) {
    return { error: 'unit-mismatch' };
  }

  if (sizeBasis !== 'ambiguous') {
    return { value: applyBasis(size, sizeBasis, row) };
  }
  const hasOneReading = count === 0 || (count === 1 && !multipack);
  const basis =
    reader.format.weightBasis ?? (hasOneReading ? 'container' : undefined);
  return basis
    ? { value: applyBasis(size, basis, row) }
    : { error: 'ambiguous-weight' };
}
