import { multiplyDecimal, sumDecimals } from '../../common/decimal';
import { MAX_QUANTITY, MAX_UNIT_LENGTH } from '../../limits';
import { NUMBER_TEN_CAN } from '../../nutrition/containerSizes';
import { findKnownUnit } from '../../units/unitNames';
import { isMeasuredUnit } from '../../units/units';
import {
  type CellFormat,
  parseHeadedAmountCell,
  type RowMeasure,
} from '../cells/detailCells';
import type { Amount } from '../cells/numberCells';
import { parseUnitCell } from '../cells/textCells';
import { isSameUnit } from '../cells/unitText';
import { STOCK_FIELDS } from '../columns';
import type { CellResult } from '../types';
import { findUnitFactor, getContainerSize, getSizedFactor } from '../unitSizes';
import { CONTAINER_UNITS } from '../vocabulary';
import type { RowReader } from './rowReader';

type SizeField = 'size' | 'packSize';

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
function readSize(reader: RowReader, field: SizeField) {
  const size = reader.readCell(field, parseSizeCell);
  const packUnit = reader.readCell('packUnit', parseUnitCell);
  if (size?.quantity === 0) reader.addError(field, 'out-of-range');
  if (!size?.quantity) return { countedUnit: packUnit };
  if (!packUnit) return { size };

  // In `Qty, Size, Unit`, the unit of `24, 400 g, cans` and of `12, 15.5, cans` is the quantity's.
  const isCountedUnit =
    !!size.unit || (field === 'size' && CONTAINER_UNITS.includes(packUnit));
  return isCountedUnit
    ? { size, countedUnit: packUnit }
    : { size: { ...size, unit: packUnit } };
}

/** Decides what `size` is to a row counted in `unit`: its pack, or the content of one unit. */
function interpretSize(
  size: Amount,
  field: SizeField,
  unit: string | undefined,
): CellResult<RowMeasure> {
  const { quantity, unit: sizeUnit } = size;
  if (!sizeUnit) {
    const isContent = !unit || CONTAINER_UNITS.includes(unit);
    return field === 'size' && isContent
      ? { error: 'missing-unit' }
      : { value: { unit, packSize: quantity } };
  }
  if (!unit) {
    return { value: { unit: sizeUnit, packSize: quantity, countsPacks: true } };
  }
  const packSize = multiplyDecimal(
    quantity,
    findUnitFactor(sizeUnit, unit) ?? 0,
  );
  if (packSize) return { value: { unit, packSize } };
  return isMeasuredUnit(unit)
    ? { error: 'unit-mismatch' }
    : {
        value: {
          unit,
          unitSize: getContainerSize({ quantity, unit: sizeUnit }, unit),
        },
      };
}

function convertAmount(
  { quantity, unit: amountUnit, unitSize: amountSize }: Amount,
  { unit, unitSize, packSize = 1, countsPacks }: RowMeasure,
): CellResult<number> {
  let factor: number | null = countsPacks ? packSize : 1;
  if (amountUnit) {
    const source = { unit: amountUnit, unitSize: amountSize };
    factor = unit ? getSizedFactor(source, { unit, unitSize }) : null;
  }
  if (factor === null) return { error: 'unit-mismatch' };
  const value = multiplyDecimal(quantity, factor);
  if (value > MAX_QUANTITY || (value === 0 && quantity > 0)) {
    return { error: 'out-of-range' };
  }
  if (amountUnit && unit && !isSameUnit(amountUnit, unit)) {
    return { value, adjustment: 'unit-converted' };
  }
  return !amountUnit && countsPacks
    ? { value, adjustment: 'multiplied-by-pack-size' }
    : { value };
}

/** Settles the row's one unit, and reads its stock in that unit. */
export function readQuantities(reader: RowReader) {
  const statedAmounts = STOCK_FIELDS.map(field =>
    reader.readCell(field, parseHeadedAmountCell),
  );
  const sizeField = reader.format.columnIndex.has('size') ? 'size' : 'packSize';
  const { size, countedUnit } = readSize(reader, sizeField);
  // A can of the size #10 is a unit of its own.
  const specifyUnit = (unit?: string) =>
    unit === 'can' && size?.unit === NUMBER_TEN_CAN ? NUMBER_TEN_CAN : unit;
  const amounts = statedAmounts.map(
    amount => amount && { ...amount, unit: specifyUnit(amount.unit) },
  );
  const amountWithUnit = amounts.find(amount => amount?.unit);
  const unit = specifyUnit(
    reader.readCell('unit', parseUnitCell) ??
      countedUnit ??
      amountWithUnit?.unit,
  );
  const measure: RowMeasure = {
    unit,
    unitSize:
      amountWithUnit?.unit === unit ? amountWithUnit?.unitSize : undefined,
    ...(size &&
      reader.takeValue(sizeField, interpretSize(size, sizeField, unit))),
  };

  const convertToRowUnit = (amount: Amount) => convertAmount(amount, measure);
  const [quantity, pantryQty, reserveQty] = STOCK_FIELDS.map((field, index) => {
    const amount = amounts[index];
    return amount && reader.takeValue(field, convertToRowUnit(amount));
  });
  return {
    measure,
    sizeField,
    quantity,
    pantryQty,
    reserveQty,
    total: sumDecimals([quantity ?? 0, pantryQty ?? 0, reserveQty ?? 0]),
    convertToRowUnit,
  };
}

export type RowQuantities = ReturnType<typeof readQuantities>;
