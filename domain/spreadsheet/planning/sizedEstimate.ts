import { roundDecimal } from '../../common/decimal';
import type { CalorieLabel } from '../../nutrition/calorieLabel';
import type { EstimableItem } from '../../nutrition/estimate';
import { estimateSizedLabel } from '../../nutrition/sizedLabel';
import { COUNTED_UNITS, isMeasuredUnit } from '../../units/units';
import type { SpreadsheetRow } from '../types';
import { getSizedFactor, type SizedUnit } from '../unitSizes';

/** Returns the container of `rows`, or undefined when they have several. */
function findSharedContainer(
  rows: readonly SpreadsheetRow[],
): SizedUnit | undefined {
  const [{ unit, unitSize } = {}] = rows;
  const isShared = rows.every(row => row.unit === unit);
  return unit && isShared ? { unit, unitSize } : undefined;
}

/**
 * Returns a label for what the sheet's container says and the item's unit does
 * not: the size of a jar, or that pounds of beans are in #10 cans of wet ones.
 */
export function estimateContainerLabel(
  item: EstimableItem,
  rows: readonly SpreadsheetRow[],
  target: SizedUnit,
): CalorieLabel | null {
  const container = target.unitSize ? target : findSharedContainer(rows);
  if (!container?.unitSize || isMeasuredUnit(container.unit)) return null;
  const { quantity, unit, partCount = 1 } = container.unitSize;
  // A case of `12 cans` states no size of a can.
  if (unit === target.unit && COUNTED_UNITS.includes(unit)) return null;
  const partSize = roundDecimal(quantity / partCount);
  const factor = getSizedFactor(container, target);
  return factor
    ? estimateSizedLabel(item, `${partSize} ${unit} ${container.unit}`, factor)
    : null;
}
