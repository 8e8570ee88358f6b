import { weakMapMemoize } from 'reselect';
import type { CalendarDate } from '../common/dates';
import {
  multiplyDecimal,
  subtractDecimals,
  sumDecimals,
} from '../common/decimal';
import { getLatestEntry, replaceLatestEntry } from '../common/log';
import { groupBy } from '../common/sections';
import { getStorageMode, type Item } from '../items/item';
import { getUnitFactor } from '../items/packs';
import {
  indexItemsById,
  type OperationContext,
  type Records,
  replaceItems,
} from '../records';
import { isPastDate } from '../stock/batches';
import { diffStock } from '../stock/stockDelta';
import { applySwap, proposeSwap, type Swap } from '../stock/swaps';
import { getWeekStatus } from '../weeks/weekStatus';
import { getPendingPurchases } from './pendingPurchases';
import type { PendingPurchase } from './shoppingLine';

export type ItemQuantity = { item: Item; quantity: number };

/** For each item, `swaps`, `toReserve` and `toPantry` sum to the quantity that was bought. */
export type PutAwayPlan = {
  swaps: Swap[];
  toReserve: ItemQuantity[];
  toPantry: ItemQuantity[];
  /** The past-date reserve batches of the items that were bought. */
  pastDateBatches: { item: Item; batchIndex: number }[];
};

function getPacksQuantity(
  purchase: PendingPurchase,
  item: Item,
  packCount = 1,
) {
  const factor = getUnitFactor(purchase, item);
  return multiplyDecimal(purchase.packSize, packCount * factor);
}

function sumPurchases(purchases: readonly PendingPurchase[], item: Item) {
  return sumDecimals(
    purchases.map(purchase =>
      getPacksQuantity(purchase, item, purchase.boughtPacks),
    ),
  );
}

/** No swap is proposed while weeks are overdue, because it is not known which packs they used. */
function calculatePutAwayPlan(
  records: Records,
  today: CalendarDate,
): PutAwayPlan {
  const plan: PutAwayPlan = {
    swaps: [],
    toReserve: [],
    toPantry: [],
    pastDateBatches: [],
  };
  const itemsById = indexItemsById(records.items);
  const isCaughtUp = getWeekStatus(records, today).overdueWeekCount === 0;
  const purchasesByItemId = groupBy(
    getPendingPurchases(getLatestEntry(records.confirmedLists)),
    purchase => purchase.itemId,
  );

  purchasesByItemId.forEach((purchases, itemId) => {
    const item = itemsById.get(itemId);
    if (!item || item.archived) return;
    const regular = purchases.filter(({ group }) => group === 'regular');
    const extra = purchases.filter(({ group }) => group === 'extra');
    const regularQuantity = sumPurchases(regular, item);
    const latest = regular.at(-1);
    const newPacks = latest && {
      quantity: regularQuantity,
      packSize: getPacksQuantity(latest, item),
      purchaseDates: regular.map(purchase => purchase.boughtOn),
    };
    const canSwap = isCaughtUp && getStorageMode(item) === 'rotating';
    const swap =
      canSwap && newPacks ? proposeSwap(item, newPacks, today) : null;

    if (swap) plan.swaps.push(swap);
    if (extra.length > 0) {
      plan.toReserve.push({ item, quantity: sumPurchases(extra, item) });
    }
    const quantity = subtractDecimals(regularQuantity, swap?.quantity ?? 0);
    if (quantity > 0) plan.toPantry.push({ item, quantity });
    item.reserveBatches.forEach((batch, batchIndex) => {
      if (isPastDate(batch, item, today)) {
        plan.pastDateBatches.push({ item, batchIndex });
      }
    });
  });
  return plan;
}

/** Memoised, because `putAway` applies the plan that the screen has shown. */
export const planPutAway = weakMapMemoize(calculatePutAwayPlan);

/** Applies the swaps of the pending purchases, except those for `declinedItemIds`, at most once. */
export function putAway(
  records: Records,
  context: OperationContext,
  declinedItemIds: ReadonlySet<string> = new Set(),
): Records {
  const list = getLatestEntry(records.confirmedLists);
  if (!list || list.isPutAway) return records;

  const swappedItems = planPutAway(records, context.today)
    .swaps.filter(swap => !declinedItemIds.has(swap.item.id))
    .map(swap => applySwap(swap, context));
  const swapped = replaceItems(records, swappedItems);
  const { confirmUndo } = records;
  return {
    ...swapped,
    confirmedLists: replaceLatestEntry(records.confirmedLists, {
      ...list,
      earlierPurchases: [],
      isPutAway: true,
    }),
    confirmUndo: confirmUndo && {
      ...confirmUndo,
      stockDeltas: [
        ...confirmUndo.stockDeltas,
        ...diffStock(records.items, swapped.items),
      ],
    },
  };
}
