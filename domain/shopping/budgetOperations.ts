import type { CalendarDate } from '../common/dates';
import { subtractDecimals, subtractToZero } from '../common/decimal';
import type { Household } from '../household/household';
import { patchHousehold, type Records } from '../records';
import { getWeekStatus } from '../weeks/weekStatus';
import { chargeBudget, getBudget, settleBudget } from './budget';
import { calculateBudgetUse, getPurchasedLines } from './listTotals';
import type { ShoppingList } from './shoppingLine';
import {
  addWeekBudgets,
  type BudgetChange,
  createWeekBudget,
} from './weekBudget';

type BudgetFields = Pick<Household, 'savedBudget' | 'weekBudgets'>;

export function captureBudgetChange(
  before: BudgetFields,
  after: BudgetFields,
): BudgetChange {
  const savedBudget = subtractDecimals(after.savedBudget, before.savedBudget);
  const weekBudgets = addWeekBudgets(after.weekBudgets, before.weekBudgets, -1);
  return savedBudget === 0 && weekBudgets.length === 0
    ? null
    : { savedBudget, weekBudgets };
}

/** Savings that have been spent since are charged to the oldest unclosed week of `records`. */
export function revertBudgetChange(
  records: Records,
  change: BudgetChange,
  today: CalendarDate,
): Records {
  if (!change) return records;
  const { savedBudget, weekBudgets } = records.household;
  const weekIndex = getWeekStatus(records, today).oldestUnclosedWeekIndex;
  const spent = subtractToZero(change.savedBudget, savedBudget);
  return patchHousehold(records, {
    savedBudget: subtractToZero(savedBudget, change.savedBudget),
    weekBudgets: addWeekBudgets(
      addWeekBudgets(weekBudgets, change.weekBudgets, -1),
      [createWeekBudget(weekIndex, { spent })],
    ),
  });
}

/** Charges the extras to the list's week. `records` is from before the purchases, which can end the saving for a pack. */
export function chargeShop(records: Records, list: ShoppingList): Records {
  const { items, household } = records;
  const budget = getBudget(items, household, list.weekIndex);
  const use = calculateBudgetUse(getPurchasedLines(list), budget);
  const shopCount = list.isOffList ? 0 : 1;
  return {
    ...records,
    household: chargeBudget(household, budget, use, shopCount),
  };
}

/** Runs at the first close of a week. `savedAmount` is what that week put into savings. */
export function settleWeekBudget(records: Records, weekIndex: number) {
  const { household, savedAmount } = settleBudget(records.household, weekIndex);
  if (!household.isLivingOnReserve) {
    return { records: { ...records, household }, savedAmount };
  }
  // Extras are paused, so the week has no unspent budget to save.
  const { weekBudgets } = household;
  return { records: patchHousehold(records, { weekBudgets }), savedAmount: 0 };
}
