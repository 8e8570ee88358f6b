import type { z } from 'zod';
import { addDecimals, subtractToZero } from '../common/decimal';
import {
  getRemainingBudget,
  type Household,
  householdSchema,
} from '../household/household';
import { patchHousehold, type Records } from '../records';
import { addExtraSpending } from './listOperations';
import { getPurchasedLines, sumLineCosts } from './listTotals';
import { carrySavedBudget, findSavingsTarget } from './savings';
import type { ShoppingList } from './shoppingLine';

/** What an undo needs to reverse an action's effect on the budget. Null when it had none. */
export const budgetChangeSchema = householdSchema
  .pick({ savedBudget: true, extraSpending: true })
  .nullable()
  .default(null);

export type BudgetChange = z.infer<typeof budgetChangeSchema>;

export function captureBudgetChange(
  before: Household,
  after: Household,
): BudgetChange {
  const { savedBudget, extraSpending } = before;
  return before === after ? null : { savedBudget, extraSpending };
}

export function revertBudgetChange(
  records: Records,
  change: BudgetChange,
): Records {
  return change ? patchHousehold(records, change) : records;
}

/** Charges the extras to the list's week, and saves what is left while a pack needs saving for. */
export function chargeShop(records: Records, list: ShoppingList): Records {
  const { household, items } = records;
  const costs = sumLineCosts(getPurchasedLines(list), household.savedBudget);
  const unspentBudget = subtractToZero(
    getRemainingBudget(household, list.weekIndex),
    costs.usedBudget,
  );
  const target = findSavingsTarget(items, household);
  const savedBudget = carrySavedBudget({
    savedBudget: household.savedBudget,
    spentSavings: costs.usedSavings,
    unspentBudget,
    target,
  });
  const spending = addDecimals(costs.usedBudget, target ? unspentBudget : 0);
  return patchHousehold(addExtraSpending(records, list.weekIndex, spending), {
    savedBudget,
  });
}

/** Runs at the first close of a week. `savedAmount` is what that week put into savings. */
export function settleWeekBudget(records: Records, _weekIndex: number) {
  return { records, savedAmount: 0 };
}
