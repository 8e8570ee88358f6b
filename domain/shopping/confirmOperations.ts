import { type CalendarDate } from '../common/dates';
import { recordDateSchema } from '../common/fieldSchemas';
import { appendToLog, getLatestEntry, type Log } from '../common/log';
import { confirmReceipts } from '../receipt/counting/countedLines';
import {
  type OperationContext,
  patchHousehold,
  RECENT_LIST_COUNT,
  type Records,
} from '../records';
import { calculateAddedDays } from '../nutrition/calorieDays';
import { calculateReserveSummary } from '../reserve/reserve';
import { diffStock } from '../stock/stockDelta';
import { getWeekIndex, getWeekStart } from '../weeks/calendar';
import { getShopWeekIndexes, getWeekStatus } from '../weeks/weekStatus';
import { captureBudgetChange, chargeShop } from './budgetOperations';
import { getLatestShop } from './latestShop';
import {
  appendPurchases,
  assertListsAreCurrent,
  truncateLists,
} from './recentLists';
import { getCarriedPurchases, isAlreadyPutAway } from './pendingPurchases';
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

/** Returns `confirmUndo` with its list, which a purchase off the list is about to follow. */
function addShopToUndo(records: Records): Records['confirmUndo'] {
  const { confirmUndo } = records;
  const list = getLatestShop(records);
  if (!confirmUndo || !list) return null;
  return confirmUndo.list === list ? confirmUndo : { ...confirmUndo, list };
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
    earlierPurchases: getCarriedPurchases(
      getLatestEntry(confirmedLists),
      today,
    ),
    isPutAway: false,
  };

  const charged = chargeShop(records, datedList);
  const purchased = addPurchases(charged, context, datedList);
  const effect = {
    stockDeltas: diffStock(records.items, purchased.items),
    budgetChange: captureBudgetChange(household, charged.household),
  };
  const confirmedList = {
    ...datedList,
    outcome: measureOutcome(records, purchased),
    ...(isAlreadyPutAway(datedList, today) && {
      earlierPurchases: [],
      isPutAway: true,
    }),
    ...(list.isOffList && { purchaseEffect: effect }),
  };
  return {
    ...purchased,
    confirmedLists: appendToLog(
      confirmedLists,
      [confirmedList],
      RECENT_LIST_COUNT,
    ),
    confirmUndo: list.isOffList
      ? addShopToUndo(records)
      : { ...effect, openWeekIndex: list.weekIndex },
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

/** As `confirmList`, and files the shop before the purchases off the list of later weeks. */
export function confirmLateList(
  records: Records,
  context: OperationContext,
  recentLists: Log<ShoppingList>,
  listId: string,
  boughtOn: CalendarDate,
): Records {
  if (records.openList?.id !== listId) return records;
  assertListsAreCurrent(records, recentLists);
  const weekIndex = Math.max(
    getWeekIndex(records.household, boughtOn),
    getWeekStatus(records, context.today).oldestUnclosedWeekIndex,
  );
  const index =
    recentLists.recent.findLastIndex(
      list => !list.isOffList || list.weekIndex <= weekIndex,
    ) + 1;
  const purchases = recentLists.recent.slice(index);
  const confirmedLists = truncateLists(recentLists, index);
  const confirmed = confirmList(
    { ...records, confirmedLists },
    context,
    listId,
    boughtOn,
  );
  if (purchases.length === 0) return confirmed;
  return {
    ...confirmed,
    confirmedLists: appendPurchases(
      confirmed.confirmedLists,
      purchases,
      context.today,
    ),
    confirmUndo: addShopToUndo(confirmed),
  };
}
