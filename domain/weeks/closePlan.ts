import { getWeekEnd, getWeekStart } from './calendar';
import type { Timestamp } from '../common/dates';
import { consumeWeek, isAfterWeek, type Week } from './consumeWeek';
import { getStorageMode, type Item } from '../items/item';
import type { Records } from '../records';
import {
  calculateReserveSummary,
  type ReserveSummary,
} from '../reserve/reserve';
import { type Batch, sumBatches } from '../stock/batch';
import { isPastDate } from '../stock/batches';
import { setStock } from '../stock/stock';
import type { ConsumptionEntry } from './weekClose';
import { getShopWeekIndexes, getWeekStatus } from './weekStatus';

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
    const isExpired = (batch: Batch) =>
      !isAfterWeek(batch.storedOn, week, now) && isPastDate(batch, item, date);
    const quantity = sumBatches(item.pantryBatches.filter(isExpired));
    if (quantity === 0) return item;
    const isKept = keptItemIds?.has(item.id) ?? false;
    pastDateFoods.push({ item, quantity, isKept });
    if (isKept) return item;
    const pantryBatches = item.pantryBatches.filter(batch => !isExpired(batch));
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
    const { items, entries } =
      method === 'away'
        ? { items: plan.items, entries: [] }
        : consumeWeek({ ...records, items: plan.items }, now, week, {
            assumesShop: method === 'usual',
            unusedItemIds: options.unusedItemIds,
          });
    plan.items = items;
    if (offset === weekCount - 1) {
      Object.assign(plan, discardPastDateFoods(items, now, week, options));
    }
    const summary = calculateReserveSummary(plan.items, household);
    plan.weeks.push({ weekIndex, method, entries, ...summary });
  }
  return plan;
}
