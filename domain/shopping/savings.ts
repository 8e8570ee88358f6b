import { addDecimals, subtractToZero } from '../common/decimal';
import { ExtraAllocator } from '../reserve/ExtraAllocator';
import type { Household } from '../household/household';
import type { Item } from '../items/item';

/** Returns the item that the household saves up for, or null when no pack needs saving for. */
export function findSavingsTarget(
  items: readonly Item[],
  household: Household,
): Item | null {
  const expensiveItems = items.filter(
    item => item.packPrice > household.weeklyExtraBudget,
  );
  return new ExtraAllocator(expensiveItems, household).getSavingsTarget();
}

/** Returns `savedBudget` after a shop. `target` is the savings target once the purchases are in stock. */
export function carrySavedBudget(shop: {
  savedBudget: number;
  spentSavings: number;
  unspentBudget: number;
  target: Item | null;
}): number {
  if (!shop.target) return 0;
  const keptSavings = subtractToZero(shop.savedBudget, shop.spentSavings);
  return addDecimals(keptSavings, shop.unspentBudget);
}
