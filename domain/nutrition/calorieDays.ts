import { DAYS_PER_WEEK } from '../common/dates';
import { floorRatio } from '../common/decimal';
import { getTargetWeekCount, type Household } from '../household/household';
import type { Item } from '../items/item';
import { getReserveGoal, isGoalLimitedByShelfLife } from '../reserve/goal';
import { getTotalQuantity } from '../reserve/reserve';
import { getItemNutrients } from './itemNutrients';
import { addNutrients, NO_NUTRIENTS, type Nutrients } from './nutrients';

export type CalorieSummary = {
  /** What is in stock now. */
  stock: Nutrients;
  days: number;
  /** What is in stock once every goal is reached. */
  plan: Nutrients;
  plannedDays: number;
  targetDays: number;
  /** Foods with stock or a goal, and no known calories. */
  uncountedItems: Item[];
  /** Some of `uncountedItems` is in stock, so `days` is a lower bound. */
  hasUncountedStock: boolean;
};

export function getDailyKcal(household: Household): number {
  const { adults, adultKcal, children, childKcal } = household;
  return adults * adultKcal + children * childKcal;
}

export function isActiveFood(item: Item): boolean {
  return item.kind === 'food' && !item.archived;
}

/** The pantry of an item with a weekly use fluctuates, so the plan excludes it. */
function getPlannedQuantity(item: Item, household: Household): number {
  const pantryQuantity = item.weeklyUse > 0 ? 0 : item.pantryQty;
  const goal = getReserveGoal(item, household);
  return pantryQuantity + Math.max(item.reserveQty, goal);
}

export function summarizeCalories(
  items: readonly Item[],
  household: Household,
): CalorieSummary {
  let stock = NO_NUTRIENTS;
  let plan = NO_NUTRIENTS;
  const uncountedItems: Item[] = [];
  for (const item of items) {
    if (!isActiveFood(item)) continue;
    const quantity = getTotalQuantity(item);
    const plannedQuantity = getPlannedQuantity(item, household);
    if (quantity === 0 && plannedQuantity === 0) continue;
    const perUnit = getItemNutrients(item)?.perUnit;
    if (!perUnit) {
      uncountedItems.push(item);
      continue;
    }
    stock = addNutrients(stock, perUnit, quantity);
    plan = addNutrients(plan, perUnit, plannedQuantity);
  }
  const dailyKcal = getDailyKcal(household);
  return {
    stock,
    days: stock.kcal / dailyKcal,
    plan,
    plannedDays: plan.kcal / dailyKcal,
    targetDays: getTargetWeekCount(household) * DAYS_PER_WEEK,
    uncountedItems,
    hasUncountedStock: uncountedItems.some(item => getTotalQuantity(item) > 0),
  };
}

function isTargetReached({ days, targetDays }: CalorieSummary) {
  return floorRatio(days) >= targetDays;
}

/** True when neither the stock nor the finished plan would feed the household for its target. */
export function hasCalorieGap(summary: CalorieSummary): boolean {
  const { plannedDays, targetDays } = summary;
  return !isTargetReached(summary) && floorRatio(plannedDays) < targetDays;
}

/** What it means that every item is at its goal. */
export type Completion =
  'complete' | 'suppliesOnly' | 'limitedByShelfLife' | 'tooFewCalories';

export function assessCompletion(
  items: readonly Item[],
  household: Household,
  summary: CalorieSummary,
): Completion {
  if (isTargetReached(summary)) return 'complete';
  const foods = items.filter(
    item => isActiveFood(item) && getReserveGoal(item, household) > 0,
  );
  if (foods.length === 0) return 'suppliesOnly';
  const limitedFoods = foods.filter(item =>
    isGoalLimitedByShelfLife(item, household),
  );
  return 2 * limitedFoods.length > foods.length
    ? 'limitedByShelfLife'
    : 'tooFewCalories';
}

/** Returns the calorie days that the reserves of `itemsAfter` hold beyond those of `itemsBefore`, which is in the same order. */
export function calculateAddedDays(
  itemsBefore: readonly Item[],
  itemsAfter: readonly Item[],
  household: Household,
): number {
  const addedKcal = itemsAfter.reduce((kcal, item, index) => {
    const addedQuantity =
      item.reserveQty - (itemsBefore[index]?.reserveQty ?? 0);
    if (addedQuantity <= 0 || !isActiveFood(item)) return kcal;
    return kcal + addedQuantity * (getItemNutrients(item)?.perUnit.kcal ?? 0);
  }, 0);
  return addedKcal / getDailyKcal(household);
}
