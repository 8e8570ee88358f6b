import { resolveQuantity, scaleQuantity } from '../common/quantity';
import type { ShoppingLine } from '../shopping/shoppingLine';
import { scaleBatches } from '../stock/batches';
import { restateStock } from '../stock/stock';
import { getConversionFactor } from '../units/units';
import { type Item, type ItemInput } from './item';
import { getUnitFactor, type UnitBasis } from './packs';

/** Restates a label that converts to `before.unit` but not to `after.unit`, so that a pack keeps its calories. */
export function convertCalorieLabel(
  label: ItemInput['calorieLabel'],
  before: UnitBasis,
  after: UnitBasis,
): ItemInput['calorieLabel'] {
  if (!label || getConversionFactor(label.unit, after.unit) !== null) {
    return label;
  }
  const labelFactor = getConversionFactor(label.unit, before.unit);
  if (labelFactor === null) return label;
  const quantity = label.quantity * labelFactor * getUnitFactor(before, after);
  return { ...label, quantity, unit: after.unit };
}

/**
 * Returns the item's quantities in the unit of `changes`, unrounded. Between units
 * with no conversion, the totals in `changes` state what the existing stock amounts to.
 */
export function convertItem(item: Item, changes: Partial<ItemInput>): Item {
  const { unit = item.unit, packSize = item.packSize } = changes;
  if (unit === item.unit) return item;
  const factor = getUnitFactor(item, { unit, packSize });
  const isConvertible = getConversionFactor(item.unit, unit) !== null;
  function convertTotal(field: 'pantryQty' | 'reserveQty'): number {
    const total = scaleQuantity(item[field], factor);
    const statedTotal = changes[field];
    return isConvertible || total === 0 || statedTotal === undefined
      ? total
      : resolveQuantity(statedTotal, [total]);
  }
  const converted = {
    ...item,
    unit,
    packSize: scaleQuantity(item.packSize, factor),
    weeklyUse: scaleQuantity(item.weeklyUse, factor),
    longTermGoal: item.longTermGoal && scaleQuantity(item.longTermGoal, factor),
    otherPacks: item.otherPacks.map(pack => ({
      ...pack,
      size: scaleQuantity(pack.size, factor),
    })),
  };
  return restateStock(converted, {
    pantryBatches: scaleBatches(item.pantryBatches, convertTotal('pantryQty')),
    reserveBatches: scaleBatches(
      item.reserveBatches,
      convertTotal('reserveQty'),
    ),
  });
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
