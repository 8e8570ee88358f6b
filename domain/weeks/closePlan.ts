import { getWeekEnd, getWeekStart } from './calendar';
import type { CalendarDate, Timestamp } from '../common/dates';
import { multiplyDecimal } from '../common/decimal';
import { getStorageMode, type Item } from '../items/item';
import type { Records } from '../records';
import {
  calculateReserveSummary,
  type ReserveSummary,
} from '../reserve/reserve';
import { countRegularPacks } from '../shopping/shoppingList';
import { type Batch, sumBatches } from '../stock/batch';
import { createBatch, isPastDate, splitBatches } from '../stock/batches';
import { addBatch, setStock } from '../stock/stock';
import { calculateConsumption, type ConsumptionEntry } from './weekClose';
import { getShopWeekIndexes, getWeekStatus } from './weekStatus';
import { getWeekUse } from './weekUse';

/** `usual` assumes the regular shop, `stock` consumes what the household has, and `away` consumes nothing. */
export type CloseMethod = 'usual' | 'stock' | 'away';

export type CloseOptions = {
  /** Consecutive weeks from the oldest unclosed one. Weeks after the calendar week are never closed. */
  weekCount?: number;
  /** A week with a recorded shop uses `stock`, unless it alone is closed with `away`. */
  method?: CloseMethod;
  /** Items that these weeks do not consume. */
  unusedItemIds?: ReadonlySet<string>;
  /** Fresh foods that stay in the pantry although they are past their date. */
  keptItemIds?: ReadonlySet<string>;
};

export type PlannedWeek = ReserveSummary & {
  weekIndex: number;
  method: CloseMethod;
  /** Empty unless `method` is `stock`. */
  entries: ConsumptionEntry[];
};

/** `item` is as the weeks leave it, before the discard. */
export type PastDateFood = { item: Item; quantity: number; isKept: boolean };

export type ClosePlan = {
  weeks: PlannedWeek[];
  pastDateFoods: PastDateFood[];
  /** `records.items` after the close, in the same order. */
  items: readonly Item[];
};

type Week = { weekIndex: number; start: CalendarDate; end: CalendarDate };

/** A date after today comes from a wrong clock, and says nothing about the order of events. */
function isAfterWeek(date: CalendarDate, week: Week, now: Timestamp): boolean {
  return date > week.end && date <= now.today;
}

/** Splits `batches` into those that the household had by the end of `week`, and the later ones. */
function splitAtWeekEnd(batches: readonly Batch[], week: Week, now: Timestamp) {
  if (week.end >= now.today) return { held: batches, later: [] };
  const isLater = (batch: Batch) => isAfterWeek(batch.storedOn, week, now);
  return {
    held: batches.filter(batch => !isLater(batch)),
    later: batches.filter(isLater),
  };
}

function addAssumedPurchase(item: Item, week: Week, now: Timestamp): Item {
  const { held } = splitAtWeekEnd(item.pantryBatches, week, now);
  const packCount = countRegularPacks(
    { ...item, pantryQty: sumBatches(held) },
    week.weekIndex,
  );
  if (packCount === 0) return item;
  const quantity = multiplyDecimal(item.packSize, packCount);
  return addBatch(item, 'pantry', createBatch(quantity, week.start), now);
}

function consumeItem(item: Item, quantity: number, week: Week, now: Timestamp) {
  const pantry = splitAtWeekEnd(item.pantryBatches, week, now);
  const reserve = splitAtWeekEnd(item.reserveBatches, week, now);
  const consumption = calculateConsumption(
    {
      weeklyUse: item.weeklyUse,
      pantryQty: sumBatches(pantry.held),
      reserveQty: sumBatches(reserve.held),
    },
    quantity,
  );
  const takeQuantity = ({ held, later }: typeof pantry, taken: number) =>
    taken === 0
      ? undefined
      : [...splitBatches(held, taken).remaining, ...later];
  const pantryBatches = takeQuantity(pantry, consumption.fromPantry);
  const reserveBatches = takeQuantity(reserve, consumption.fromReserve);
  return {
    item:
      pantryBatches || reserveBatches
        ? setStock(item, { pantryBatches, reserveBatches }, now)
        : item,
    entry: { itemId: item.id, unit: item.unit, ...consumption },
  };
}

function applyWeek(
  records: Records,
  now: Timestamp,
  week: Week,
  { method, unusedItemIds }: CloseOptions,
) {
  const entries: ConsumptionEntry[] = [];
  if (method === 'away') return { items: records.items, entries };
  const quantitiesByItemId = getWeekUse(records);
  const items = records.items.map(item => {
    const quantity = quantitiesByItemId.get(item.id);
    const isNewItem = !!item.addedOn && isAfterWeek(item.addedOn, week, now);
    if (!quantity || isNewItem || unusedItemIds?.has(item.id)) return item;
    if (method === 'usual') {
      const stockedItem = addAssumedPurchase(item, week, now);
      return consumeItem(stockedItem, quantity, week, now).item;
    }
    const consumed = consumeItem(item, quantity, week, now);
    entries.push(consumed.entry);
    return consumed.item;
  });
  return { items, entries };
}

/** A close stands for the whole of `week`, so an early one compares dates with the week's end. */
function discardPastDateFoods(
  items: readonly Item[],
  now: Timestamp,
  week: Week,
  { keptItemIds }: CloseOptions,
) {
  const date = week.end > now.today ? week.end : now.today;
  const pastDateFoods: PastDateFood[] = [];
  const remainingItems = items.map(item => {
    const isFreshFood =
      item.kind === 'food' && getStorageMode(item) === 'fresh';
    if (item.archived || !isFreshFood) return item;
    const isGone = (batch: Batch) =>
      !isAfterWeek(batch.storedOn, week, now) && isPastDate(batch, item, date);
    const quantity = sumBatches(item.pantryBatches.filter(isGone));
    if (quantity === 0) return item;
    const isKept = keptItemIds?.has(item.id) ?? false;
    pastDateFoods.push({ item, quantity, isKept });
    if (isKept) return item;
    const pantryBatches = item.pantryBatches.filter(batch => !isGone(batch));
    return setStock(item, { pantryBatches }, now);
  });
  return { items: remainingItems, pastDateFoods };
}

/** Calculates a close without recording it. Each week uses only the stock that the household had by its end. */
export function planClose(
  records: Records,
  now: Timestamp,
  options: CloseOptions,
): ClosePlan {
  const { household } = records;
  const { closingWeekIndex, overdueWeekCount } = getWeekStatus(
    records,
    now.today,
  );
  const weekCount = Math.min(options.weekCount ?? 1, overdueWeekCount + 1);
  const isOneWeekAway = weekCount === 1 && options.method === 'away';
  const shopWeekIndexes = isOneWeekAway ? [] : getShopWeekIndexes(records);

  const plan: ClosePlan = {
    weeks: [],
    pastDateFoods: [],
    items: records.items,
  };
  for (let offset = 0; offset < weekCount; offset++) {
    const weekIndex = closingWeekIndex + offset;
    const week = {
      weekIndex,
      start: getWeekStart(household, weekIndex),
      end: getWeekEnd(household, weekIndex),
    };
    const method = shopWeekIndexes.includes(weekIndex)
      ? 'stock'
      : (options.method ?? 'stock');
    const { items, entries } = applyWeek(
      { ...records, items: plan.items },
      now,
      week,
      { ...options, method },
    );
    plan.items = items;
    if (offset === weekCount - 1) {
      Object.assign(plan, discardPastDateFoods(items, now, week, options));
    }
    const summary = calculateReserveSummary(plan.items, household);
    plan.weeks.push({ weekIndex, method, entries, ...summary });
  }
  return plan;
}
