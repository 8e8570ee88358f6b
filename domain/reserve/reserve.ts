import type { ItemKind } from '../items/categories';
import { DAYS_PER_WEEK } from '../common/dates';
import { addDecimals, divideDecimals } from '../common/decimal';
import { getReserveGoal } from './goal';
import type { Household } from '../household/household';
import { compareByName, type Item } from '../items/item';
import { getConversionFactor } from '../units/units';

export type ReserveSummary = {
  /** From 0 to 1, or null when no item has a goal. */
  progress: number | null;
  everydayWeeks: number;
};

/** Quantities summed across items, each divided by its `getSumDivisor`. */
export type ReserveSums = {
  goal: number;
  reserveTowardGoal: number;
  stock: number;
  weeklyUse: number;
};

/** Long-term items have sums of their own, apart from their kind's. */
export type ReserveGroup = ItemKind | 'longTerm';

/** Returns how much of the item counts as 1 in a sum: a kilogram, a litre, a pack of pieces or one other unit. */
export function getSumDivisor(item: Item): number {
  if (item.unit === 'piece') return item.packSize;
  return (
    getConversionFactor('kg', item.unit) ??
    getConversionFactor('L', item.unit) ??
    1
  );
}

export function getReserveGroup(item: Item): ReserveGroup {
  return item.isLongTerm ? 'longTerm' : item.kind;
}

function isCountedInSums(item: Item, group: ReserveGroup): boolean {
  if (item.archived || getReserveGroup(item) !== group) return false;
  return item.isLongTerm || (item.keepsReserve && item.weeklyUse > 0);
}

export function getTotalQuantity(
  item: Pick<Item, 'pantryQty' | 'reserveQty'>,
): number {
  return addDecimals(item.pantryQty, item.reserveQty);
}

export function sumReserve(
  items: readonly Item[],
  household: Household,
  group: ReserveGroup,
): ReserveSums {
  const sums = { goal: 0, reserveTowardGoal: 0, stock: 0, weeklyUse: 0 };
  for (const item of items) {
    if (!isCountedInSums(item, group)) continue;
    const divisor = getSumDivisor(item);
    const goal = getReserveGoal(item, household);
    sums.goal += goal / divisor;
    sums.reserveTowardGoal += Math.min(item.reserveQty, goal) / divisor;
    sums.stock += getTotalQuantity(item) / divisor;
    sums.weeklyUse += item.weeklyUse / divisor;
  }
  return sums;
}

export function summarizeSums(sums: ReserveSums): ReserveSummary {
  return {
    progress:
      sums.goal > 0 ? Math.min(1, sums.reserveTowardGoal / sums.goal) : null,
    everydayWeeks: sums.weeklyUse > 0 ? sums.stock / sums.weeklyUse : 0,
  };
}

export function calculateReserveSummary(
  items: readonly Item[],
  household: Household,
  group: ReserveGroup = 'food',
): ReserveSummary {
  return summarizeSums(sumReserve(items, household, group));
}

export function calculateTotalSupplyWeeks(
  everydayWeeks: number,
  emergencyDays: number,
): number {
  return everydayWeeks + emergencyDays / DAYS_PER_WEEK;
}

/** Returns the reserve foods with the weeks that pantry and reserve last, shortest first. */
export function rankFoodsByWeeksOnHand(items: readonly Item[]) {
  return items
    .filter(item => isCountedInSums(item, 'food'))
    .map(item => ({
      item,
      weeksOnHand: divideDecimals(getTotalQuantity(item), item.weeklyUse),
    }))
    .sort(
      (left, right) =>
        left.weeksOnHand - right.weeksOnHand ||
        compareByName(left.item, right.item),
    );
}
