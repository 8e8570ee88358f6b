import {
  divideDecimals,
  floorRatio,
  fromHundredths,
  multiplyDecimal,
  toHundredths,
} from '../common/decimal';
import { MIN_QUANTITY } from '../limits';
import { calculateGoalCorrections } from '../reserve/goal';
import type { ShoppingLine } from '../shopping/shoppingLine';
import { scaleBatches } from '../stock/batches';
import { restateStock } from '../stock/stock';
import { getConversionFactor } from '../units/units';
import { BUY_INTERVALS, type Item, type ItemInput } from './item';
import { getUnitFactor, type UnitBasis } from './packs';

const MAX_BUY_INTERVAL = Math.max(...BUY_INTERVALS);

/** A positive quantity never becomes 0. */
export function scaleQuantity(quantity: number, factor: number): number {
  if (quantity === 0) return 0;
  return Math.max(MIN_QUANTITY, multiplyDecimal(quantity, factor));
}

/**
 * A weekly use that fills a buying interval with whole packs follows the
 * rounded pack, rounded down, so that the list needs no further pack: two
 * packs of 1 kg are 4.4 lb, because 4.41 lb would take a third of 2.2 lb.
 */
export function scaleWeeklyUse(
  { weeklyUse, packSize }: Pick<ItemInput, 'weeklyUse' | 'packSize'>,
  factor: number,
): number {
  const packCount = divideDecimals(weeklyUse, packSize);
  if (weeklyUse === 0 || !Number.isInteger(packCount * MAX_BUY_INTERVAL)) {
    return scaleQuantity(weeklyUse, factor);
  }
  const hundredths = toHundredths(scaleQuantity(packSize, factor)) * packCount;
  return Math.max(MIN_QUANTITY, fromHundredths(floorRatio(hundredths)));
}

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

const PLAN_FIELDS = ['packSize', 'weeklyUse', 'longTermGoal'] as const;

/** The quantities that an item's goal is calculated from. */
type Plan = Pick<ItemInput, (typeof PLAN_FIELDS)[number]>;

function scalePlan(plan: Plan, factor: number): Plan {
  return {
    packSize: scaleQuantity(plan.packSize, factor),
    weeklyUse: scaleWeeklyUse(plan, factor),
    longTermGoal: plan.longTermGoal && scaleQuantity(plan.longTermGoal, factor),
  };
}

/**
 * Returns the corrections that keep the packs to the goal. They are for the plan
 * in `changes` when that converts back to the item's, as 1 lb does to 0.45 kg.
 * Any other quantity in `changes` is an edit, and not a rounding error.
 */
function convertGoalCorrections(
  item: Item,
  changes: Partial<ItemInput>,
  factor: number,
): Item['goalCorrections'] {
  const scaledPlan = scalePlan(item, factor);
  const {
    packSize = scaledPlan.packSize,
    weeklyUse = scaledPlan.weeklyUse,
    longTermGoal = scaledPlan.longTermGoal,
  } = changes;
  const statedPlan = { packSize, weeklyUse, longTermGoal };
  const revertedPlan = scalePlan(statedPlan, 1 / factor);
  const isSamePlan = PLAN_FIELDS.every(
    field => revertedPlan[field] === item[field],
  );
  return calculateGoalCorrections(item, {
    ...item,
    ...(isSamePlan ? statedPlan : scaledPlan),
    reserveQty: scaleQuantity(item.reserveQty, factor),
  });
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
  const converted = {
    ...item,
    unit,
    ...scalePlan(item, factor),
    goalCorrections: convertGoalCorrections(item, changes, factor),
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
