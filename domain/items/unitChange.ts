import { multiplyDecimal } from '../common/decimal';
import type { ShoppingLine } from '../shopping/shoppingLine';
import { scaleBatches } from '../stock/batches';
import { getConversionFactor } from '../units/units';
import type { Item, ItemInput } from './item';
import { getUnitFactor, type UnitBasis } from './packs';

const MIN_QUANTITY = 0.01;

/** A positive quantity never becomes 0. */
export function scaleQuantity(quantity: number, factor: number): number {
  if (quantity === 0) return 0;
  return Math.max(MIN_QUANTITY, multiplyDecimal(quantity, factor));
}

/**
 * Returns the item's quantities in the unit of `changes`. Between units with no
 * conversion, the totals in `changes` state what the existing stock amounts to.
 */
export function convertItem(item: Item, changes: Partial<ItemInput>): Item {
  const { unit = item.unit, packSize = item.packSize } = changes;
  if (unit === item.unit) return item;
  const factor = getUnitFactor(item, { unit, packSize });
  const isConvertible = getConversionFactor(item.unit, unit) !== null;
  const convertTotal = (field: 'pantryQty' | 'reserveQty') =>
    (isConvertible || item[field] === 0 ? undefined : changes[field]) ??
    scaleQuantity(item[field], factor);
  const pantryQty = convertTotal('pantryQty');
  const reserveQty = convertTotal('reserveQty');
  return {
    ...item,
    unit,
    packSize: scaleQuantity(item.packSize, factor),
    weeklyUse: scaleQuantity(item.weeklyUse, factor),
    longTermGoal: item.longTermGoal && scaleQuantity(item.longTermGoal, factor),
    otherPacks: item.otherPacks.map(pack => ({
      ...pack,
      size: scaleQuantity(pack.size, factor),
    })),
    pantryQty,
    reserveQty,
    pantryBatches: scaleBatches(item.pantryBatches, pantryQty),
    reserveBatches: scaleBatches(item.reserveBatches, reserveQty),
  };
}

/** Restates a line whose unit no longer converts to its item's, so that it shows what confirming adds. */
export function convertLine(
  line: ShoppingLine,
  before: UnitBasis,
  after: UnitBasis,
): ShoppingLine {
  if (getConversionFactor(line.unit, after.unit) !== null) return line;
  const factor = getUnitFactor(line, before) * getUnitFactor(before, after);
  const packSize = scaleQuantity(line.packSize, factor);
  return { ...line, unit: after.unit, packSize };
}
