import { multiplyDecimal } from '../../common/decimal';
import { MAX_QUANTITY } from '../../limits';
import { convertQuantity } from '../../units/units';
import type { SpreadsheetField } from './headings';
import { parseAmountCell, type Amount } from '../cells/numberCells';
import type { RowReader } from './rowReader';
import { parseUnitCell } from '../cells/textCells';

function readAmount(
  { format, readCell }: RowReader,
  field: SpreadsheetField,
): Amount | undefined {
  const amount = readCell(field, cell =>
    parseAmountCell(cell, format.decimalSeparator),
  );
  const headingUnit = format.columnIndex.get(field)?.headingUnit;
  return amount && { ...amount, unit: amount.unit ?? headingUnit };
}

function readPackSize(reader: RowReader): Amount | undefined {
  const size = readAmount(reader, 'packSize');
  const packUnit = reader.readCell('packUnit', parseUnitCell);
  if (size?.quantity === 0) {
    reader.addError('packSize', 'out-of-range');
    return undefined;
  }
  return size && { ...size, unit: size.unit ?? packUnit };
}

/** Reads every quantity of a row, converted to the row's one unit. */
export function readQuantities(reader: RowReader) {
  const quantity = readAmount(reader, 'quantity');
  const pantryQty = readAmount(reader, 'pantryQty');
  const reserveQty = readAmount(reader, 'reserveQty');
  const packSize = readPackSize(reader);
  const statedUnit =
    reader.readCell('unit', parseUnitCell) ??
    quantity?.unit ??
    pantryQty?.unit ??
    reserveQty?.unit;
  // A number without a unit counts packs when only the pack size has a unit: 3 of `2 kg`.
  const countedPack = !statedUnit && packSize?.unit ? packSize : undefined;
  const unit = statedUnit ?? countedPack?.unit;

  function convertAmount(field: SpreadsheetField, amount: Amount | undefined) {
    if (!amount) return undefined;
    let value: number | null = amount.quantity;
    if (amount.unit) {
      value = unit ? convertQuantity(value, amount.unit, unit) : null;
    } else if (countedPack) {
      value = multiplyDecimal(value, countedPack.quantity);
      reader.addAdjustment(field, 'multiplied-by-pack-size');
    }
    if (value === null) {
      reader.addError(field, 'unit-mismatch');
      return undefined;
    }
    if (value > MAX_QUANTITY || (value === 0 && amount.quantity > 0)) {
      reader.addError(field, 'out-of-range');
      return undefined;
    }
    if (amount.unit && amount.unit !== unit) {
      reader.addAdjustment(field, 'unit-converted');
    }
    return value;
  }

  return {
    unit,
    quantity: convertAmount('quantity', quantity),
    pantryQty: convertAmount('pantryQty', pantryQty),
    reserveQty: convertAmount('reserveQty', reserveQty),
    packSize: convertAmount('packSize', packSize),
    weeklyUse: convertAmount('weeklyUse', readAmount(reader, 'weeklyUse')),
  };
}
