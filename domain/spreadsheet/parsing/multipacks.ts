/** Converts cases to their content, by a column such as `Cans per case`. */

import { multiplyDecimal } from '../../common/decimal';
import { isMeasuredUnit } from '../../units/units';
import { parseHeadedAmountCell } from '../cells/detailCells';
import type { Amount } from '../cells/numberCells';
import { isSameUnit } from '../cells/unitText';
import type { ColumnIndex, RowReader } from './rowReader';

/** One `container` holds `partCount` of `partUnit`, which is undefined for `Units per case`. */
export type Multipack = {
  container: string;
  partCount: number;
  partUnit?: string;
};

/** A plain `Pack size` beside `Cases` is the content of one case. */
function findMultipackContainer(columnIndex: ColumnIndex) {
  const countsCases = columnIndex.get('quantity')?.headingUnit === 'case';
  return (
    columnIndex.get('packSize')?.container ?? (countsCases ? 'case' : undefined)
  );
}

/** An invalid cell gives undefined. `readDetails` reports its error, because the cell is also the pack size. */
export function readMultipack(reader: RowReader): Multipack | undefined {
  const container = findMultipackContainer(reader.format.columnIndex);
  const cell = reader.cells.packSize;
  if (!container || !cell) return undefined;
  // In `Qty, Per pack, Unit`, `3, 2, kg` is a size, which `readSize` reads.
  const { size, packUnit } = reader.cells;
  if (
    !size &&
    packUnit?.text &&
    !isSameUnit(packUnit.text, container, cell.unitLanguages)
  ) {
    return undefined;
  }
  const result = parseHeadedAmountCell(cell.text, cell);
  if ('error' in result) return undefined;
  const { quantity: partCount, unit: partUnit } = result.value;
  const isCount = partCount > 0 && !(partUnit && isMeasuredUnit(partUnit));
  return isCount ? { container, partCount, partUnit } : undefined;
}

export function isMultipackUnit(
  unit: string | undefined,
  { container }: Multipack,
): boolean {
  return unit !== undefined && isSameUnit(unit, container);
}

/** Returns `amount` in parts when it counts multipacks. `rowUnit` applies to an amount without a unit. */
export function unpackAmount(
  amount: Amount,
  rowUnit: string | undefined,
  multipack: Multipack | undefined,
): Amount {
  if (!multipack || !isMultipackUnit(amount.unit ?? rowUnit, multipack)) {
    return amount;
  }
  const { partCount, partUnit } = multipack;
  const { quantity, unitSize } = amount;
  return {
    quantity: multiplyDecimal(quantity, partCount),
    unit: partUnit,
    unitSize: unitSize && {
      ...unitSize,
      quantity: unitSize.quantity / partCount,
    },
  };
}
