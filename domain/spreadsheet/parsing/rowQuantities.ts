import { multiplyDecimal, sumDecimals } from '../../common/decimal';
import { MAX_QUANTITY } from '../../limits';
import { NUMBER_TEN_CAN } from '../../nutrition/containerSizes';
import { isMeasuredUnit } from '../../units/units';
import { parseHeadedAmountCell, type RowMeasure } from '../cells/detailCells';
import type { Amount } from '../cells/numberCells';
import { parseUnitCell } from '../cells/textCells';
import { isSameUnit } from '../cells/unitText';
import { STOCK_FIELDS } from '../columns';
import type { CellResult } from '../types';
import { findUnitFactor, getContainerSize, getSizedFactor } from '../unitSizes';
import { CONTAINER_UNITS } from '../vocabulary';
import {
  isMultipackUnit,
  type Multipack,
  readMultipack,
  unpackAmount,
} from './multipacks';
import type { RowReader } from './rowReader';
import {
  findUncountedWeight,
  readSize,
  resolveSize,
  type RowSize,
  type SizeField,
} from './rowSize';

/** Decides what `size` is to a row counted in `unit`: its pack, or the content of one unit. */
function interpretSize(
  size: RowSize,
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
          unitSize: getContainerSize(
            { quantity, unit: sizeUnit },
            unit,
            size.isWholeUnit,
          ),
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

/** Reads the row's amounts and its stated unit, with cases converted to their content. */
function readAmounts(
  reader: RowReader,
  multipack: Multipack | undefined,
  countedUnit?: string,
) {
  const statedAmounts = STOCK_FIELDS.map(field =>
    reader.readCell(field, parseHeadedAmountCell),
  );
  const statedUnit = reader.readCell('unit', parseUnitCell) ?? countedUnit;
  const unpack = (amount: Amount) =>
    unpackAmount(amount, statedUnit, multipack);
  const amounts = statedAmounts.map(amount => amount && unpack(amount));
  const count = sumDecimals(
    (reader.format.rowAmounts?.map(unpack) ?? amounts).map(
      amount => amount?.quantity ?? 0,
    ),
  );
  if (!multipack) return { amounts, count, unit: statedUnit };
  if (isMultipackUnit(statedUnit, multipack)) {
    return { amounts, count, unit: multipack.partUnit };
  }
  if (statedUnit || statedAmounts.some(amount => amount?.unit)) {
    return { amounts, count, unit: statedUnit };
  }
  if (multipack.partUnit && count > 0)
    reader.addAdjustment('unit', 'unit-assumed');
  return { amounts, count, unit: multipack.partUnit };
}

/** Settles the row's one unit, and reads its stock in that unit. */
export function readQuantities(reader: RowReader) {
  const multipack = readMultipack(reader);
  const sizeField: SizeField =
    multipack || reader.format.columnIndex.has('size') ? 'size' : 'packSize';
  const { size: sizeCell, countedUnit } = readSize(reader, sizeField);
  const counted = readAmounts(reader, multipack, countedUnit);
  const weight = findUncountedWeight(reader, sizeCell, counted.unit);
  const stated = weight
    ? { amounts: [weight], count: weight.quantity, unit: weight.unit }
    : counted;
  const statedSize = weight ? undefined : sizeCell;
  // A can of the size #10 is a unit of its own.
  const specifyUnit = (unit?: string) =>
    unit === 'can' && statedSize?.unit === NUMBER_TEN_CAN
      ? NUMBER_TEN_CAN
      : unit;
  const specifyAmount = (amount: Amount) => ({
    ...amount,
    unit: specifyUnit(amount.unit),
  });
  const amounts = stated.amounts.map(amount => amount && specifyAmount(amount));
  const amountWithUnit = amounts.find(amount => amount?.unit);
  // `Per case` names no unit, but the estimate of calories needs the size of one part.
  const partUnit =
    multipack && isMeasuredUnit(statedSize?.unit ?? '') ? 'pack' : undefined;
  const unit = specifyUnit(stated.unit ?? amountWithUnit?.unit ?? partUnit);
  const size =
    statedSize && sizeField === 'size'
      ? reader.takeValue(
          'size',
          resolveSize(reader, statedSize, {
            unit,
            count: stated.count,
            multipack,
            isSized: !!amountWithUnit?.unitSize,
          }),
        )
      : statedSize;
  const measure: RowMeasure = {
    unit,
    unitSize:
      amountWithUnit?.unit === unit ? amountWithUnit?.unitSize : undefined,
    ...(size &&
      reader.takeValue(sizeField, interpretSize(size, sizeField, unit))),
  };

  const convertToRowUnit = (amount: Amount) =>
    convertAmount(specifyAmount(amount), measure);
  const [quantity, pantryQty, reserveQty] = STOCK_FIELDS.map((field, index) => {
    const amount = amounts[index];
    return amount && reader.takeValue(field, convertToRowUnit(amount));
  });
  return {
    measure,
    sizeField,
    multipack,
    quantity,
    pantryQty,
    reserveQty,
    total: sumDecimals([quantity ?? 0, pantryQty ?? 0, reserveQty ?? 0]),
    convertToRowUnit,
  };
}

export type RowQuantities = ReturnType<typeof readQuantities>;
