import type { Timestamp } from '../common/dates';
import type { Item } from '../items/item';
import {
  getActiveItem,
  type OperationContext,
  type Records,
  replaceItems,
} from '../records';
import { createBatch } from '../stock/batches';
import { addBatch, getDefaultLocationId, transferStock } from '../stock/stock';
import { getCheckedLines } from './listTotals';
import { splitLineByDate } from './scannedPacks';
import {
  getLineQuantity,
  isFromReserve,
  type ShoppingLine,
  type ShoppingList,
} from './shoppingLine';

function applyLine(item: Item, line: ShoppingLine, shopTime: Timestamp): Item {
  const quantity = getLineQuantity(line, item);
  if (isFromReserve(line)) {
    // The reserve can have shrunk since the list was built.
    const taken = Math.min(quantity, item.reserveQty);
    return transferStock(item, taken, 'pantry', shopTime, null);
  }
  const area = line.group === 'regular' ? 'pantry' : 'reserve';
  const { locationId = getDefaultLocationId(item, area) } = line;
  const batch = createBatch(quantity, shopTime.today, locationId);
  return splitLineByDate(line, item).reduce(
    (stocked, part) => addBatch(stocked, area, { ...batch, ...part }, shopTime),
    item,
  );
}

/**
 * Regular packs go to the pantry and extra packs to the reserve, stored on
 * `list.confirmedOn`. "Take from reserve" moves the stock with the earliest dates.
 */
export function addPurchases(
  records: Records,
  context: OperationContext,
  list: ShoppingList,
): Records {
  const shopTime = { ...context, today: list.confirmedOn ?? context.today };
  const changedItems = new Map<string, Item>();
  for (const line of getCheckedLines(list)) {
    const item =
      changedItems.get(line.itemId) ?? getActiveItem(records, line.itemId);
    changedItems.set(item.id, applyLine(item, line, shopTime));
  }
  return replaceItems(records, [...changedItems.values()]);
}
