import { getReserveGoal, isBelowGoal } from '../reserve/goal';
import type { Household } from '../household/household';
import type { Item } from '../items/item';

/** `available` means that a list can spend `remainingBudget` on the reserve. The others say why it cannot. */
export type ExtraStatus =
  | 'available'
  | 'noGoal'
  | 'goalReached'
  | 'paused'
  | 'zeroBudget'
  | 'budgetSpent';

export function getExtraStatus(
  activeItems: readonly Item[],
  household: Household,
  remainingBudget: number,
): ExtraStatus {
  if (household.isLivingOnReserve) return 'paused';
  if (!activeItems.some(item => isBelowGoal(item, household))) {
    const hasGoal = activeItems.some(
      item => getReserveGoal(item, household) > 0,
    );
    return hasGoal ? 'goalReached' : 'noGoal';
  }
  if (household.weeklyExtraBudget === 0) return 'zeroBudget';
  return remainingBudget > 0 ? 'available' : 'budgetSpent';
}
