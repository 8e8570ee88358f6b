import { addDecimals, multiplyDecimal } from '../../common/decimal';
import type { StockArea } from '../../stock/batch';
import { isMeasuredUnit } from '../../units/units';
import { parseDateCell } from '../cells/dateCells';
import {
  parseHeadedAmountCell,
  parsePackPriceCell,
} from '../cells/detailCells';
import { toKeyword } from '../cells/labels';
import {
  type LocationCell,
  parseLocationCell,
  parseNameCell,
} from '../cells/textCells';
import { DETAIL_FIELDS, getDetailColumn } from '../columns';
import type { ItemDetails, RowValues } from '../types';
import { LONG_TERM_KEYWORDS } from '../vocabulary';
import { readQuantities, type RowQuantities } from './rowQuantities';
import type { ColumnIndex, RowReader } from './rowReader';

function readDetails(
  reader: RowReader,
  quantities: RowQuantities,
): ItemDetails {
  const { measure, sizeField, total, convertToRowUnit } = quantities;
  const details: Record<string, unknown> = { packSize: measure.packSize };
  const servings = reader.readCell('servingCount', parseHeadedAmountCell);
  const row = { ...measure, quantity: total, servingCount: servings?.quantity };
  const { calorieBasis } = reader.format;
  for (const field of DETAIL_FIELDS) {
    if (field === sizeField) continue;
    const value = reader.readCell(
      field,
      (text, { decimalSeparator, headingUnit, unitLanguages }) =>
        getDetailColumn(field).parse(text, {
          decimalSeparator,
          headingUnit,
          unitLanguages,
          row,
          calorieBasis,
          convertToRowUnit,
        }),
    );
    if (value !== undefined) details[field] = value;
  }
  if (details.packPrice) {
    details.packPrice = resolvePackPrice(reader, details, quantities);
  }
  return details;
}

/** Returns the price of one pack, when the heading may give that of one can in it. */
function resolvePackPrice(
  reader: RowReader,
  { packPrice = 0, packSize = 1 }: ItemDetails,
  { measure, multipack }: RowQuantities,
) {
  const column = reader.format.columnIndex.get('packPrice');
  if (!column) return packPrice;
  if (column.container) {
    const isCounted = !isMeasuredUnit(measure.unit ?? '');
    const partCount = multipack?.partCount ?? (isCounted ? packSize : 1);
    return multiplyDecimal(packPrice, partCount);
  }
  if (multipack && !toKeyword(column.heading).includes(multipack.container)) {
    reader.addAdjustment('packSize', 'pack-size-assumed');
  }
  return packPrice;
}

function readLocation({ readCell, format }: RowReader): LocationCell {
  const location = readCell('location', parseLocationCell) ?? {};
  if (format.defaultLocation === undefined) return location;
  const result = parseLocationCell(format.defaultLocation);
  const sheetLocation = 'value' in result ? result.value : {};
  return {
    name: location.name ?? sheetLocation.name,
    area: location.area ?? sheetLocation.area,
    isLongTerm: location.area ? location.isLongTerm : sheetLocation.isLongTerm,
  };
}

/** Beside a reserve column the quantity column is the pantry, and the reverse. */
function getRemainingArea(columnIndex: ColumnIndex): StockArea | undefined {
  const hasReserveColumn = columnIndex.has('reserveQty');
  if (hasReserveColumn === columnIndex.has('pantryQty')) return undefined;
  return hasReserveColumn ? 'pantry' : 'reserve';
}

/** Returns undefined for a row without a valid name. */
export function readRowValues(reader: RowReader): RowValues | undefined {
  const { columnIndex, dateOrder } = reader.format;
  const name = reader.readCell('name', parseNameCell);
  const quantities = readQuantities(reader);
  if (name === undefined) return undefined;

  const { quantity, pantryQty, reserveQty, measure } = quantities;
  const location = readLocation(reader);
  const stock: RowValues['stock'] = { pantry: pantryQty, reserve: reserveQty };
  if (quantity !== undefined) {
    const area = location.area ?? getRemainingArea(columnIndex) ?? 'unassigned';
    stock[area] = addDecimals(stock[area] ?? 0, quantity);
  }
  const isBlank = (quantity ?? pantryQty ?? reserveQty) === undefined;
  if (isBlank) reader.addAdjustment('quantity', 'blank-quantity');

  const reserveColumn = columnIndex.get('reserveQty');
  const isInLongTermColumn =
    !!reserveQty &&
    LONG_TERM_KEYWORDS.has(toKeyword(reserveColumn?.heading ?? ''));
  const parseDate = (text: string) => parseDateCell(text, dateOrder);
  return {
    name,
    variety: reader.readCell('variety', parseNameCell),
    quantity: quantities.total,
    unit: measure.unit,
    unitSize: measure.unitSize,
    stock,
    hasBlankQuantity: isBlank || (!!reserveColumn && reserveQty === undefined),
    location: location.name,
    isStoredLongTerm: !!location.isLongTerm || isInLongTermColumn,
    bestBefore: reader.readCell('bestBefore', parseDate),
    storedOn: reader.readCell('storedOn', parseDate),
    totalCost: reader.readCell('totalCost', parsePackPriceCell),
    details: readDetails(reader, quantities),
  };
}
