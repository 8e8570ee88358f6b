import {
  compareBatches,
  createBatch,
  getBestBefore,
  takeFromBatches,
} from './batches';
import {
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  type Timestamp,
} from '../common/dates';
import {
  addDecimals,
  multiplyDecimal,
  subtractToZero,
} from '../common/decimal';
import { EXPIRY_WARNING_DAYS } from '../emergency/emergency';
import { type Item, type ReserveBatch, sumBatches } from '../items/item';
import { getBoughtQuantity, type ShoppingList } from '../shopping/shoppingLine';
import { setStock } from './stock';
import { isMeasuredUnit } from '../units/units';

/** New packs go to the reserve, and the same quantity of the oldest comes to the pantry. */
export type Swap = {
  item: Item;
  quantity: number;
  oldestBatch: ReserveBatch;
  boughtOn: CalendarDate;
};

export type StockRisk = {
  /** In date, but not eaten before its date at the item's weekly use. */
  atRiskQuantity: number;
  pastDateQuantity: number;
  /** The earliest best-before date among that stock. */
  bestBefore: CalendarDate;
};

/** Proposes a swap for each regular purchase on `list` that has reserve stock from before that shop. */
export function proposeSwaps(
  list: ShoppingList,
  itemsById: ReadonlyMap<string, Item>,
  today: CalendarDate,
): Swap[] {
  const boughtOn = list.confirmedOn ?? today;
  const newBatch = createBatch(0, boughtOn);
  return list.lines.flatMap(line => {
    const item = itemsById.get(line.itemId);
    if (!item || item.archived || line.group !== 'regular') return [];
    const olderBatches = item.reserveBatches.filter(
      batch => compareBatches(batch, newBatch, item) < 0,
    );
    const [oldestBatch] = olderBatches;
    const quantity = Math.min(
      getBoughtQuantity(line, item),
      item.pantryQty,
      sumBatches(olderBatches),
    );
    return oldestBatch && quantity > 0
      ? [{ item, quantity, oldestBatch, boughtOn }]
      : [];
  });
}

export function applySwap(
  { item, quantity, boughtOn }: Swap,
  now: Timestamp,
): Item {
  const reserveBatches = [
    ...takeFromBatches(item.reserveBatches, quantity),
    createBatch(quantity, boughtOn),
  ];
  return setStock(item, { reserveBatches }, now);
}

/**
 * Returns the reserve stock that is past its date or will not be eaten before
 * it, or null when there is none. An item without a weekly use has no eating
 * rate, so its stock is at risk only within `EXPIRY_WARNING_DAYS` of its date.
 */
export function assessStockRisk(
  item: Item,
  today: CalendarDate,
): StockRisk | null {
  let eatenQuantity = 0;
  let atRiskQuantity = 0;
  let pastDateQuantity = 0;
  let earliestDate: CalendarDate | null = null;

  for (const batch of item.reserveBatches) {
    const bestBefore = getBestBefore(batch, item);
    if (bestBefore === null) break;
    if (bestBefore < today) {
      pastDateQuantity = addDecimals(pastDateQuantity, batch.quantity);
      earliestDate ??= bestBefore;
      continue;
    }
    const daysLeft = countDaysBetween(today, bestBefore);
    if (item.weeklyUse === 0 && daysLeft > EXPIRY_WARNING_DAYS) break;

    const useByDate = multiplyDecimal(item.weeklyUse, daysLeft / DAYS_PER_WEEK);
    const edibleQuantity = subtractToZero(useByDate, eatenQuantity);
    const eatenFromBatch = Math.min(batch.quantity, edibleQuantity);
    eatenQuantity = addDecimals(eatenQuantity, eatenFromBatch);
    if (eatenFromBatch < batch.quantity) {
      const leftover = subtractToZero(batch.quantity, eatenFromBatch);
      atRiskQuantity = addDecimals(atRiskQuantity, leftover);
      earliestDate ??= bestBefore;
    }
  }

  if (earliestDate === null) return null;
  return {
    atRiskQuantity: isMeasuredUnit(item.unit)
      ? atRiskQuantity
      : Math.min(
          Math.ceil(atRiskQuantity),
          subtractToZero(item.reserveQty, pastDateQuantity),
        ),
    pastDateQuantity,
    bestBefore: earliestDate,
  };
}
