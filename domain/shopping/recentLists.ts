/** Edits of the history before its newest entry. `recentLists` is the log of confirmed lists, read back to the entry before the latest shop. */

import type { CalendarDate } from '../common/dates';
import { getLatestEntry, type Log } from '../common/log';
import type { Records } from '../records';
import { RuleError } from '../RuleError';
import { getShopWeekIndexes } from '../weeks/weekStatus';
import { getCarriedPurchases } from './pendingPurchases';
import type { ShoppingList } from './shoppingLine';

export function assertListsAreCurrent(
  records: Records,
  recentLists: Log<ShoppingList>,
) {
  const { count } = records.confirmedLists;
  if (recentLists.count !== count) {
    const message = `recentLists.count is ${recentLists.count}, expected ${count}`;
    throw new RuleError('notFound', message);
  }
}

/** Returns `recentLists` without `recentLists.recent[index]` and the entries after it. */
export function truncateLists(
  { count, recent }: Log<ShoppingList>,
  index: number,
): Log<ShoppingList> {
  return {
    count: count - (recent.length - index),
    recent: recent.slice(0, index),
  };
}

/** Appends purchases off the list, with what they carry from the entries that now precede them. */
export function appendPurchases(
  confirmedLists: Log<ShoppingList>,
  purchases: readonly ShoppingList[],
  today: CalendarDate,
): Log<ShoppingList> {
  const earlierPurchases = getCarriedPurchases(
    getLatestEntry(confirmedLists),
    today,
  );
  const carriedFields = {
    earlierShopWeekIndexes: getShopWeekIndexes({ confirmedLists }),
    earlierPurchases,
    isPutAway: earlierPurchases.length === 0,
  };
  return {
    count: confirmedLists.count + purchases.length,
    recent: [
      ...confirmedLists.recent,
      ...purchases.map(purchase => ({ ...purchase, ...carriedFields })),
    ],
  };
}
