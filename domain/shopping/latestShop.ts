import { getLatestEntry } from '../common/log';
import type { Records } from '../records';
import type { ShoppingList } from './shoppingLine';

/** Returns the latest confirmed list that is not a purchase off the list, or null when none is in memory. */
export function getLatestShop(records: Records): ShoppingList | null {
  const list = getLatestEntry(records.confirmedLists);
  return list?.isOffList ? (records.confirmUndo?.list ?? null) : list;
}
