import { WEEKS_PER_MONTH } from '../common/dates';
import {
  addDecimals,
  divideDecimals,
  floorRatio,
  multiplyDecimal,
  subtractToZero,
} from '../common/decimal';
import {
  getTargetWeekCount,
  TARGET_MONTHS,
  type Household,
} from '../household/household';
import type { GoalCorrection, Item } from '../items/item';
import { MIN_QUANTITY } from '../limits';

type GoalItem = Pick<
  Item,
  | 'buyEvery'
  | 'isLongTerm'
  | 'keepsReserve'
  | 'longTermGoal'
  | 'packSize'
  | 'shelfLifeMonths'
  | 'weeklyUse'
> &
  Partial<Pick<Item, 'goalCorrections'>>;
type StockedItem = GoalItem & Pick<Item, 'reserveQty'>;
type Target = Pick<Household, 'targetMonths'>;

/** The most stock, in whole packs, that is eaten before its shelf life ends. */
function getShelfLifeLimit(item: GoalItem): number {
  if (item.shelfLifeMonths === null) return Infinity;
  const shelfLifeWeeks = floorRatio(item.shelfLifeMonths * WEEKS_PER_MONTH);
  const eaten = multiplyDecimal(item.weeklyUse, shelfLifeWeeks - item.buyEvery);
  const packCount = Math.floor(divideDecimals(eaten, item.packSize)) - 1;
  return multiplyDecimal(item.packSize, Math.max(0, packCount));
}

function getUnlimitedGoal(item: GoalItem, household: Target): number {
  return item.keepsReserve
    ? multiplyDecimal(item.weeklyUse, getTargetWeekCount(household))
    : 0;
}

/** Returns the goal before `goalCorrections`, or null when the item has neither a long-term goal nor a weekly use to store. */
function calculateGoal(item: GoalItem, household: Target): number | null {
  if (item.isLongTerm) return item.longTermGoal;
  const goal = getUnlimitedGoal(item, household);
  return goal === 0 ? null : Math.min(goal, getShelfLifeLimit(item));
}

/** Returns the reserve goal in the item's unit. 0 means that the item has no goal. */
export function getReserveGoal(item: GoalItem, household: Target): number {
  const goal = calculateGoal(item, household);
  const correction = item.goalCorrections?.find(
    ({ targetMonths, calculatedGoal }) =>
      targetMonths === household.targetMonths && calculatedGoal === goal,
  );
  return correction?.goal ?? goal ?? 0;
}

export function isGoalLimitedByShelfLife(item: GoalItem, household: Target) {
  if (item.isLongTerm) return false;
  return getShelfLifeLimit(item) < getUnlimitedGoal(item, household);
}

/** Returns reserve ÷ goal from 0 to 1 after adding `addedQuantity`, or null without a goal. */
export function getCoverage(
  item: StockedItem,
  household: Target,
  addedQuantity = 0,
): number | null {
  const goal = getReserveGoal(item, household);
  if (goal === 0) return null;
  const reserveQty = addDecimals(item.reserveQty, addedQuantity);
  return Math.min(1, divideDecimals(reserveQty, goal));
}

/** Returns the packs needed to bring `quantity` up to `targetQuantity`. */
export function countPacksNeeded(
  quantity: number,
  targetQuantity: number,
  packSize: number,
): number {
  const missingQuantity = subtractToZero(targetQuantity, quantity);
  return Math.ceil(divideDecimals(missingQuantity, packSize));
}

export function countPacksToGoal(item: StockedItem, household: Target) {
  const goal = getReserveGoal(item, household);
  return countPacksNeeded(item.reserveQty, goal, item.packSize);
}

/**
 * Returns the smallest goal changes with which `converted`, which is `item`
 * rounded in another unit, needs the same packs as `item` at every target.
 */
export function calculateGoalCorrections(
  item: StockedItem,
  converted: StockedItem,
): GoalCorrection[] {
  const { reserveQty, packSize } = converted;
  const addPacks = (packCount: number) =>
    addDecimals(reserveQty, multiplyDecimal(packSize, packCount));
  return TARGET_MONTHS.flatMap(targetMonths => {
    const calculatedGoal = calculateGoal(converted, { targetMonths });
    if (calculatedGoal === null) return [];
    const packCount = countPacksToGoal(item, { targetMonths });
    const minGoal =
      packCount === 0 ? 0 : addDecimals(addPacks(packCount - 1), MIN_QUANTITY);
    const maxGoal = addPacks(packCount);
    const goal = Math.min(Math.max(calculatedGoal, minGoal), maxGoal);
    return goal === calculatedGoal
      ? []
      : { targetMonths, calculatedGoal, goal };
  });
}

export function isBelowGoal(item: StockedItem, household: Target): boolean {
  return item.reserveQty < getReserveGoal(item, household);
}

const LONG_TERM_OIL_KEY = 'long-term-coconut-oil';

/** The catalogue's long-term oil keeps three years, which many plans exceed, so it is bought after every other item. */
export function isBoughtLast(
  item: Pick<Item, 'catalogKey' | 'isLongTerm'>,
): boolean {
  return item.isLongTerm && item.catalogKey === LONG_TERM_OIL_KEY;
}
