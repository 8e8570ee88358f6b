import { type CalendarDate } from '../common/dates';
import { recordDateSchema } from '../common/fieldSchemas';
import { appendToLog, getLatestEntry, type Log } from '../common/log';
import { convertLine } from '../items/unitChange';
import {
  confirmReceipts,
  reopenReceipts,
} from '../receipt/counting/countedLines';
import {
  indexItemsById,
  type OperationContext,
  patchHousehold,
  RECENT_LIST_COUNT,
  type Records,
} from '../records';
import { calculateAddedDays } from '../nutrition/calorieDays';
import { calculateReserveSummary } from '../reserve/reserve';
import { RuleError } from '../RuleError';
import { diffStock, reverseStock } from '../stock/stockDelta';
import { getWeekIndex, getWeekStart } from '../weeks/calendar';
import { getShopWeekIndexes, getWeekStatus } from '../weeks/weekStatus';
import {
  captureBudgetChange,
  chargeShop,
  revertBudgetChange,
} from './budgetOperations';
import { getCarriedPurchases, getPendingPurchases } from './pendingPurchases';
import { addPurchases } from './purchases';
import type { ShoppingList } from './shoppingLine';

/** The length of `earlierShopWeekIndexes`: how many unclosed weeks with a shop a catch-up can tell apart. */
const MAX_SHOP_WEEK_COUNT = 13;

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
    addedReserveDays: calculateAddedDays(
      records.items,
      purchased.items,
      household,
    ),
  };
}

/** Returns the week of `boughtOn`, or the first later week that is unclosed and keeps the lists in week order. */
function getShopWeekIndex(
  records: Records,
  boughtOn: CalendarDate,
  today: CalendarDate,
): number {
  return Math.max(
    getWeekIndex(records.household, boughtOn),
    getWeekStatus(records, today).oldestUnclosedWeekIndex,
    getLatestEntry(records.confirmedLists)?.weekIndex ?? 0,
  );
}

/** Adds the purchases of `list` to stock, charges them to the week of `boughtOn` and appends it to the history. */
export function recordShop(
  records: Records,
  context: OperationContext,
  list: ShoppingList,
  boughtOn: CalendarDate,
): Records {
  const { household, confirmedLists } = records;
  const { today } = context;
  const confirmedOn = recordDateSchema
    .refine(date => date <= today, `boughtOn must not be after ${today}`)
    .parse(boughtOn);
  const weekIndex = getShopWeekIndex(records, confirmedOn, today);
  const datedList: ShoppingList = {
    ...list,
    status: 'confirmed',
    weekIndex,
    weekStart: getWeekStart(household, weekIndex),
    confirmedOn,
    earlierShopWeekIndexes:
      getShopWeekIndexes(records).slice(-MAX_SHOP_WEEK_COUNT),
    earlierPurchases: getCarriedPurchases(records, today),
    isPutAway: false,
  };

  const charged = chargeShop(records, datedList);
  const purchased = addPurchases(charged, context, datedList);
  const confirmedList = {
    ...datedList,
    outcome: measureOutcome(records, purchased),
    isPutAway: getPendingPurchases(datedList).length === 0,
  };
  return {
    ...purchased,
    confirmedLists: appendToLog(
      confirmedLists,
      [confirmedList],
      RECENT_LIST_COUNT,
    ),
    confirmUndo: {
      stockDeltas: diffStock(records.items, purchased.items),
      budgetChange: captureBudgetChange(household, charged.household),
      openWeekIndex: list.weekIndex,
    },
  };
}

/** Records the open list's checked lines. Does nothing unless `listId` is the open list, so a second tap is harmless. */
export function confirmList(
  records: Records,
  context: OperationContext,
  listId: string,
  boughtOn: CalendarDate = context.today,
): Records {
  const { openList } = records;
  if (openList?.id !== listId) return records;
  const oneOffLines = openList.oneOffLines.filter(line => line.checked);
  const carriedOneOffLines = openList.oneOffLines.filter(line => !line.checked);
  return recordShop(
    {
      ...patchHousehold(confirmReceipts(records), { carriedOneOffLines }),
      openList: null,
    },
    context,
    { ...openList, oneOffLines },
    boughtOn,
  );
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

/**
 * Undoes the latest confirmed list with its swaps, and reopens it unless it is
 * a purchase off the list. `priorLists` is the log without that list.
 */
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
  if (openList && !list.isOffList) {
    throw new RuleError('undoListOpen', `list ${openList.id} is still open`);
  }
  const reversed = reverseStock(records, context, confirmUndo.stockDeltas);
  const refunded = revertBudgetChange(
    reopenReceipts(reversed, list.id),
    confirmUndo.budgetChange,
    context.today,
  );
  return {
    ...(list.isOffList
      ? refunded
      : reopenList(refunded, list, confirmUndo.openWeekIndex)),
    confirmedLists: priorLists,
    confirmUndo: null,
  };
}
