import { DAYS_PER_WEEK } from '../common/dates';
import { addDecimals, subtractToZero } from '../common/decimal';
import { getRemainingBudget } from '../household/household';
import type { Item } from '../items/item';
import { getPurchasedLines, sumLineCosts } from './listTotals';
import {
  appendToLog,
  getLatestEntry,
  type Log,
  replaceLatestEntry,
} from '../common/log';
import {
  getActiveItem,
  indexItemsById,
  type OperationContext,
  patchHousehold,
  RECENT_LIST_COUNT,
  type Records,
  replaceItems,
} from '../records';
import { calculateReserveSummary } from '../reserve/reserve';
import { applySwap, proposeSwaps } from '../stock/rotation';
import { RuleError } from '../RuleError';
import { carrySavedBudget, findSavingsTarget } from './savings';
import {
  getLineQuantity,
  type ShoppingLine,
  type ShoppingList,
} from './shoppingLine';
import { changeStock } from '../stock/stock';
import { diffStock, reverseStock } from '../stock/stockDelta';
import { convertLine } from '../items/unitChange';
import { addExtraSpending } from './listOperations';

/** Regular packs go to the pantry and extra packs to the reserve. */
function addPurchases(
  records: Records,
  context: OperationContext,
  lines: readonly ShoppingLine[],
): Records {
  const changedItems = new Map<string, Item>();
  for (const line of lines) {
    const item =
      changedItems.get(line.itemId) ?? getActiveItem(records, line.itemId);
    const quantity = getLineQuantity(line, item);
    const change =
      line.group === 'regular' ? { pantry: quantity } : { reserve: quantity };
    changedItems.set(item.id, changeStock(item, change, context));
  }
  return replaceItems(records, [...changedItems.values()]);
}

/** Charges the extras to the list's week, and saves what is left while a pack needs saving for. */
function settleBudget(records: Records, list: ShoppingList): Records {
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

function measureOutcome(
  records: Records,
  purchased: Records,
): ShoppingList['outcome'] {
  const { household } = records;
  const itemsWithNewReserve = records.items.map((item, index) => {
    const reserveQty = purchased.items[index]?.reserveQty ?? item.reserveQty;
    return reserveQty === item.reserveQty ? item : { ...item, reserveQty };
  });
  const before = calculateReserveSummary(records.items, household);
  const after = calculateReserveSummary(itemsWithNewReserve, household);
  return {
    progressBefore: before.progress,
    progressAfter: after.progress,
    addedReserveDays:
      (after.everydayWeeks - before.everydayWeeks) * DAYS_PER_WEEK,
  };
}

/** Adds the ticked lines to stock. Does nothing unless `listId` is the open list, so a second tap is harmless. */
export function confirmList(
  records: Records,
  context: OperationContext,
  listId: string,
): Records {
  const { openList, household } = records;
  if (openList?.id !== listId) return records;

  const purchased = addPurchases(records, context, getPurchasedLines(openList));
  const confirmedList: ShoppingList = {
    ...openList,
    status: 'confirmed',
    outcome: measureOutcome(records, purchased),
    confirmedOn: context.today,
  };
  return {
    ...settleBudget(purchased, openList),
    openList: null,
    confirmedLists: appendToLog(
      records.confirmedLists,
      [confirmedList],
      RECENT_LIST_COUNT,
    ),
    confirmUndo: {
      stockDeltas: diffStock(records.items, purchased.items),
      savedBudget: household.savedBudget,
      extraSpending: household.extraSpending,
    },
  };
}

/** Applies the latest confirmed list's swaps, except those for `declinedItemIds`, at most once. */
export function putAway(
  records: Records,
  context: OperationContext,
  declinedItemIds: ReadonlySet<string> = new Set(),
): Records {
  const list = getLatestEntry(records.confirmedLists);
  if (!list || list.isPutAway) return records;

  const itemsById = indexItemsById(records.items);
  const swappedItems = proposeSwaps(list, itemsById, context.today)
    .filter(swap => !declinedItemIds.has(swap.item.id))
    .map(swap => applySwap(swap, context));
  const swapped = replaceItems(records, swappedItems);
  const { confirmUndo } = records;
  return {
    ...swapped,
    confirmedLists: replaceLatestEntry(records.confirmedLists, {
      ...list,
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

/** Reopens the latest confirmed list and undoes its swaps. `priorLists` is the log without that list. */
export function undoConfirm(
  records: Records,
  context: OperationContext,
  priorLists: Log<ShoppingList>,
): Records {
  const { confirmUndo, confirmedLists, openList } = records;
  const list = getLatestEntry(confirmedLists);
  if (!confirmUndo || !list || priorLists.count !== confirmedLists.count - 1) {
    throw new RuleError('notFound', 'confirmUndo matches no confirmed list');
  }
  if (openList) {
    throw new RuleError('undoListOpen', `list ${openList.id} is still open`);
  }
  const { stockDeltas, savedBudget, extraSpending } = confirmUndo;
  const { items } = reverseStock(records, context, stockDeltas);
  const itemsById = indexItemsById(items);
  const lines = list.lines.flatMap(line => {
    const item = itemsById.get(line.itemId);
    return item?.archived === false ? convertLine(line, line, item) : [];
  });
  return {
    ...patchHousehold(records, { savedBudget, extraSpending }),
    items,
    openList: {
      ...list,
      lines,
      status: 'open',
      outcome: null,
      confirmedOn: null,
      isPutAway: false,
    },
    confirmedLists: priorLists,
    confirmUndo: null,
  };
}
