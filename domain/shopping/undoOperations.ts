import { getLatestEntry, type Log, replaceLatestEntry } from '../common/log';
import { convertLine } from '../items/unitChange';
import { reopenReceipts } from '../receipt/counting/countedLines';
import {
  indexItemsById,
  type OperationContext,
  patchHousehold,
  type Records,
} from '../records';
import { RuleError } from '../RuleError';
import type { ActionEffect } from '../stock/actionEffect';
import { reverseStock } from '../stock/stockDelta';
import { getWeekStart } from '../weeks/calendar';
import { revertBudgetChange } from './budgetOperations';
import { getLatestShop } from './latestShop';
import { discardList } from './listOperations';
import {
  appendPurchases,
  assertListsAreCurrent,
  truncateLists,
} from './recentLists';
import type { ShoppingList } from './shoppingLine';

function reverseEffect(
  records: Records,
  context: OperationContext,
  { stockDeltas, budgetChange }: ActionEffect,
): Records {
  const reversed = reverseStock(records, context, stockDeltas);
  return revertBudgetChange(reversed, budgetChange, context.today);
}

function reopenList(
  records: Records,
  list: ShoppingList,
  weekIndex = list.weekIndex,
): Records {
  const itemsById = indexItemsById(records.items);
  const lines = list.lines.flatMap(line => {
    const item = itemsById.get(line.itemId);
    return item?.archived === false ? convertLine(line, line, item) : [];
  });
  const openList: ShoppingList = {
    ...list,
    weekIndex,
    weekStart: getWeekStart(records.household, weekIndex),
    lines,
    oneOffLines: [...list.oneOffLines, ...records.household.carriedOneOffLines],
    status: 'open',
    outcome: null,
    confirmedOn: null,
    earlierShopWeekIndexes: [],
    earlierPurchases: [],
    isPutAway: false,
  };
  return { ...patchHousehold(records, { carriedOneOffLines: [] }), openList };
}

/** Returns `recentLists` without `shop`, which the purchases after it no longer refer to. */
function removeShop(
  recentLists: Log<ShoppingList>,
  shop: ShoppingList,
  { today }: OperationContext,
): Log<ShoppingList> {
  const index = recentLists.recent.findIndex(list => list.id === shop.id);
  if (index < 0) {
    throw new RuleError(
      'notFound',
      `recentLists has no list with id ${shop.id}`,
    );
  }
  const purchases = recentLists.recent.slice(index + 1);
  return appendPurchases(truncateLists(recentLists, index), purchases, today);
}

/**
 * Undoes the latest shop with its swaps, and reopens its list in place of any
 * open one.
 */
export function undoConfirm(
  records: Records,
  context: OperationContext,
  recentLists: Log<ShoppingList>,
): Records {
  assertListsAreCurrent(records, recentLists);
  const { confirmUndo } = records;
  const shop = getLatestShop(records);
  if (!confirmUndo || !shop) {
    throw new RuleError('notFound', 'confirmUndo matches no confirmed list');
  }
  const reversed = reverseEffect(discardList(records), context, confirmUndo);
  return {
    ...reopenList(
      reopenReceipts(reversed, shop.id),
      shop,
      confirmUndo.openWeekIndex,
    ),
    confirmedLists: removeShop(recentLists, shop, context),
    confirmUndo: null,
  };
}

/** Undoes the newest entry of the log, a purchase off the list. `recentLists` must hold the entry before it. */
export function undoPurchase(
  records: Records,
  context: OperationContext,
  recentLists: Log<ShoppingList>,
): Records {
  assertListsAreCurrent(records, recentLists);
  const purchase = getLatestEntry(records.confirmedLists);
  if (!purchase?.purchaseEffect) {
    throw new RuleError('notFound', 'the newest list has no purchaseEffect');
  }
  const priorLists = truncateLists(recentLists, recentLists.recent.length - 1);
  const priorList = getLatestEntry(priorLists);
  // Put away marks only the newest entry, although it covers the earlier ones.
  const confirmedLists =
    priorList && purchase.isPutAway
      ? replaceLatestEntry(priorLists, {
          ...priorList,
          earlierPurchases: [],
          isPutAway: true,
        })
      : priorLists;
  return {
    ...reverseEffect(records, context, purchase.purchaseEffect),
    confirmedLists,
  };
}
