import type { Item } from '../items/item';
import {
  getActiveItem,
  type OperationContext,
  type Records,
  replaceItems,
} from '../records';
import { changeStock } from '../stock/stock';
import { getPurchasedLines } from './listTotals';
import { getLineQuantity, type ShoppingList } from './shoppingLine';

/** Regular packs go to the pantry and extra packs to the reserve, stored on `list.confirmedOn`. */
export function addPurchases(
  records: Records,
  context: OperationContext,
  list: ShoppingList,
): Records {
  const shopTime = { ...context, today: list.confirmedOn ?? context.today };
  const changedItems = new Map<string, Item>();
  for (const line of getPurchasedLines(list)) {
    const item =
      changedItems.get(line.itemId) ?? getActiveItem(records, line.itemId);
    const quantity = getLineQuantity(line, item);
    const change =
      line.group === 'regular' ? { pantry: quantity } : { reserve: quantity };
    changedItems.set(item.id, changeStock(item, change, shopTime));
  }
  return replaceItems(records, [...changedItems.values()]);
}
