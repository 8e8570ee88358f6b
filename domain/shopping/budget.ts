/** The extra budget's arithmetic. Lists, closes and the forecast all use it, so they agree. */

import {
  addDecimals,
  multiplyDecimal,
  subtractDecimals,
  subtractToZero,
  sumDecimals,
} from '../common/decimal';
import type { Household } from '../household/household';
import type { Item } from '../items/item';
import { ExtraAllocator } from '../reserve/ExtraAllocator';
import { isBoughtLast } from '../reserve/goal';
import {
  addWeekBudgets,
  createWeekBudget,
  type WeekBudget,
} from './weekBudget';

/** One list takes back at most this many weekly budgets, so that long-unspent savings do not become one large shop. */
const MAX_RETURNED_WEEK_COUNT = 4;

export type Budget = {
  weekIndex: number;
  /** What a list may spend on extras: `unspent` plus `returnedSavings`. */
  available: number;
  /** What is left of the week's own budget. */
  unspent: number;
  /** Savings that no pack needs. */
  returnedSavings: number;
  /** Such savings beyond what one list takes back. */
  deferredSavings: number;
  savingsTarget: Item | null;
  /** The savings that pay for `savingsTarget`. */
  targetSavings: number;
  /** Spending beyond the budget of its own week, which this and later weeks pay for. */
  overspend: number;
};

export type BudgetUse = {
  /** Paid from `targetSavings`. */
  usedSavings: number;
  /** Paid from `available`, which it may exceed. */
  usedBudget: number;
};

/** Returns the item that the household saves up for, or null when no pack needs saving for. */
export function findSavingsTarget(
  items: readonly Item[],
  household: Household,
): Item | null {
  const expensiveItems = items.filter(
    item => item.packPrice > household.weeklyExtraBudget,
  );
  // Only an item that is bought last depends on the cheaper items.
  const relevantItems = expensiveItems.some(isBoughtLast)
    ? items
    : expensiveItems;
  return new ExtraAllocator(relevantItems, household).getSavingsTarget();
}

function getWeekBudget({ weekBudgets }: Household, weekIndex: number) {
  return (
    weekBudgets.find(week => week.weekIndex === weekIndex) ??
    createWeekBudget(weekIndex)
  );
}

/** `inherited` is the overspend of earlier unclosed weeks, or a refund when negative. */
function measureWeek(household: Household, week: WeekBudget, inherited = 0) {
  const ownUse = addDecimals(week.spent, week.saved);
  const total = sumDecimals([ownUse, week.carried, inherited]);
  const excess = subtractToZero(
    total,
    Math.min(ownUse, household.weeklyExtraBudget),
  );
  // An undo can remove spending that was cleared, which must not create budget.
  const cleared = Math.min(week.cleared, excess);
  return {
    used: subtractDecimals(total, cleared),
    overspend: subtractDecimals(excess, cleared),
  };
}

/** Returns what counts against the budget of `weekIndex`, including what earlier weeks pass on. */
function measureUse(household: Household, weekIndex: number) {
  const { weekBudgets, weeklyExtraBudget } = household;
  const week = getWeekBudget(household, weekIndex);
  const previous = weekBudgets
    .filter(other => other.weekIndex < weekIndex)
    .at(-1);
  if (!previous) return measureWeek(household, week);

  const used: number = measureUse(household, previous.weekIndex).used;
  const budgetSince = multiplyDecimal(
    weeklyExtraBudget,
    weekIndex - previous.weekIndex,
  );
  const inherited = used < 0 ? used : subtractToZero(used, budgetSince);
  return measureWeek(household, week, inherited);
}

export function calculateBudget(
  household: Household,
  weekIndex: number,
  savingsTarget: Item | null,
): Budget {
  const { savedBudget, weeklyExtraBudget } = household;
  const { used, overspend } = measureUse(household, weekIndex);
  const unspent = subtractToZero(weeklyExtraBudget, used);
  const returnLimit = multiplyDecimal(
    weeklyExtraBudget,
    MAX_RETURNED_WEEK_COUNT,
  );
  const returnedSavings = savingsTarget
    ? 0
    : Math.min(savedBudget, returnLimit);
  return {
    weekIndex,
    available: addDecimals(unspent, returnedSavings),
    unspent,
    returnedSavings,
    deferredSavings: savingsTarget
      ? 0
      : subtractDecimals(savedBudget, returnedSavings),
    savingsTarget,
    targetSavings: savingsTarget ? savedBudget : 0,
    overspend,
  };
}

/** Living on the reserve pauses the extras, so nothing is available. */
export function getBudget(
  items: readonly Item[],
  household: Household,
  weekIndex: number,
): Budget {
  if (household.isLivingOnReserve) {
    const budget = calculateBudget(household, weekIndex, null);
    return { ...budget, available: 0, unspent: 0, returnedSavings: 0 };
  }
  const savingsTarget = findSavingsTarget(items, household);
  return calculateBudget(household, weekIndex, savingsTarget);
}

/** Adds `savingsChange` to the savings and `weekChanges` to their weeks. */
export function adjustBudget(
  household: Household,
  savingsChange: number,
  weekChanges: readonly WeekBudget[],
): Household {
  return {
    ...household,
    savedBudget: addDecimals(household.savedBudget, savingsChange),
    weekBudgets: addWeekBudgets(household.weekBudgets, weekChanges),
  };
}

/** The week pays first, then savings that no pack needs. The rest is overspend. */
export function chargeBudget(
  household: Household,
  budget: Budget,
  { usedBudget, usedSavings }: BudgetUse,
  shopCount: number,
): Household {
  const usedFreeSavings = Math.min(
    subtractDecimals(household.savedBudget, budget.targetSavings),
    subtractToZero(usedBudget, budget.unspent),
  );
  const spent = subtractDecimals(usedBudget, usedFreeSavings);
  return adjustBudget(household, -addDecimals(usedSavings, usedFreeSavings), [
    createWeekBudget(budget.weekIndex, { spent, shopCount }),
  ]);
}

/** Moves the week's unspent budget to savings, or its overspend to the next week. `savedAmount` includes "Save up". */
export function settleBudget(household: Household, weekIndex: number) {
  const { weekBudgets, weeklyExtraBudget } = household;
  const { used } = measureUse(household, weekIndex);
  const unspent = subtractToZero(weeklyExtraBudget, used);
  const carried = subtractToZero(used, weeklyExtraBudget);
  const laterWeeks = weekBudgets.filter(week => week.weekIndex > weekIndex);
  return {
    household: adjustBudget(
      { ...household, weekBudgets: laterWeeks },
      unspent,
      [createWeekBudget(weekIndex + 1, { carried })],
    ),
    savedAmount: addDecimals(
      getWeekBudget(household, weekIndex).saved,
      unspent,
    ),
  };
}

/** Returns the week of the next shop, and the household as it will be once the weeks with a shop are closed. */
export function projectNextShop(household: Household) {
  let projected = household;
  let weekIndex = 0;
  for (const week of household.weekBudgets) {
    const hasShop = week.shopCount > 0;
    const isRefund = week.shopCount < 0 || week.spent < 0;
    if (hasShop) projected = settleBudget(projected, week.weekIndex).household;
    weekIndex = hasShop || isRefund ? week.weekIndex + 1 : week.weekIndex;
  }
  return { household: projected, weekIndex };
}

/**
 * Removes the shops before `oldestUnclosedWeekIndex`, whose leftover budget no
 * close will save: format 1 closed their week, or it is too old to catch up.
 */
export function removeShopsOfPastWeeks(
  household: Household,
  oldestUnclosedWeekIndex: number,
): Household {
  const weekBudgets = household.weekBudgets.filter(
    week => week.shopCount <= 0 || week.weekIndex >= oldestUnclosedWeekIndex,
  );
  return weekBudgets.length === household.weekBudgets.length
    ? household
    : { ...household, weekBudgets };
}
