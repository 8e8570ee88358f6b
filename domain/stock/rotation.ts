import {
  compareBatches,
  createBatch,
  getBestBefore,
  setLocation,
  splitBatches,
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
import type { Item } from '../items/item';
import { type Batch, sumBatches } from './batch';
import { getBoughtQuantity, type ShoppingList } from '../shopping/shoppingLine';
import { setStock } from './stock';
import { isMeasuredUnit } from '../units/units';

const UNUSED_STOCK_WARNING_DAYS = 60;

/** New packs go to the reserve, and the same quantity of the oldest comes to the pantry. */
export type Swap = {
  item: Item;
  quantity: number;
  oldestBatch: Batch;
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
      sumBatches(
        item.pantryBatches.filter(batch => batch.storedOn === boughtOn),
      ),
      sumBatches(olderBatches),
    );
    return oldestBatch && quantity > 0
      ? [{ item, quantity, oldestBatch, boughtOn }]
      : [];
  });
}

/** The two quantities exchange areas and locations, and keep their dates. */
export function applySwap(
  { item, quantity, oldestBatch, boughtOn }: Swap,
  now: Timestamp,
): Item {
  const isBought = (batch: Batch) => batch.storedOn === boughtOn;
  const bought = splitBatches(item.pantryBatches.filter(isBought), quantity);
  const oldest = splitBatches(item.reserveBatches, quantity);
  const reserveLocationId = oldestBatch.locationId ?? null;
  const pantryLocationId = bought.taken[0]?.locationId ?? null;
  const pantryBatches = [
    ...item.pantryBatches.filter(batch => !isBought(batch)),
    ...bought.remaining,
    ...oldest.taken.map(batch => setLocation(batch, pantryLocationId)),
  ];
  const reserveBatches = [
    ...oldest.remaining,
    ...bought.taken.map(batch => setLocation(batch, reserveLocationId)),
  ];
  return setStock(item, { pantryBatches, reserveBatches }, now);
}

/**
 * Returns the reserve stock that is past its date or will not be eaten before
 * it, or null when there is none. An item without a weekly use has no eating
 * rate, so its stock is at risk only within `UNUSED_STOCK_WARNING_DAYS` of its date.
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
    if (item.weeklyUse === 0 && daysLeft > UNUSED_STOCK_WARNING_DAYS) break;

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
