import {
  addCalendarDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  type Timestamp,
} from '../common/dates';
import { divideDecimals, multiplyDecimal } from '../common/decimal';
import type { Item } from '../items/item';
import { type Batch, sumBatches } from './batch';
import {
  compareBatches,
  isPastDate,
  setLocation,
  splitBatches,
} from './batches';
import { assessStockRisk } from './risk';
import { setStock } from './stock';

/** The next swap can be late by one purchase interval, or by this many weeks when that is longer. */
const MIN_DELAY_WEEK_COUNT = 4;
/** Keeps the date in range when a pack lasts for centuries. */
const MAX_MARGIN_WEEK_COUNT = 5200;

/** Regular purchases of one item that wait to be put away. Quantities are in the item's unit. */
export type NewPacks = {
  quantity: number;
  packSize: number;
  purchaseDates: readonly CalendarDate[];
};

/** New packs go to the reserve, and the same quantity of the oldest comes to the pantry. */
export type Swap = {
  item: Item;
  quantity: number;
  /** The reserve stock that comes forward, earliest date first. */
  oldBatches: Batch[];
  /** The item's batches after the swap. */
  stock: { pantryBatches: Batch[]; reserveBatches: Batch[] };
};

/** Returns the longest wait between two regular purchases: a pack can outlast several buying intervals. */
function getPurchaseIntervalWeeks({ buyEvery, packSize, weeklyUse }: Item) {
  if (weeklyUse === 0) return buyEvery;
  return Math.ceil(divideDecimals(packSize, weeklyUse) / buyEvery) * buyEvery;
}

/** True when `batches` are not all eaten in time if eating them starts only after the margin. */
function isSwapDue(item: Item, batches: Batch[], today: CalendarDate): boolean {
  const intervalWeeks = getPurchaseIntervalWeeks(item);
  const marginWeeks = Math.min(
    intervalWeeks + Math.max(intervalWeeks, MIN_DELAY_WEEK_COUNT),
    MAX_MARGIN_WEEK_COUNT,
  );
  const reserveOnly = {
    ...item,
    pantryBatches: [],
    pantryQty: 0,
    reserveBatches: batches,
    reserveQty: sumBatches(batches),
  };
  const startDate = addCalendarDays(today, marginWeeks * DAYS_PER_WEEK);
  return assessStockRisk(reserveOnly, startDate) !== null;
}

/**
 * Returns a swap of whole packs, or null when skipping it puts no stock at
 * risk. Past-date stock stays where it is. The two quantities exchange areas
 * and locations, and keep their dates.
 */
export function proposeSwap(
  item: Item,
  { quantity: boughtQuantity, packSize, purchaseDates }: NewPacks,
  today: CalendarDate,
): Swap | null {
  const isNew = (batch: Batch) => purchaseDates.includes(batch.storedOn);
  const isInDate = (batch: Batch) => !isPastDate(batch, item, today);
  const newBatches = item.pantryBatches.filter(isNew);
  const [firstNewBatch] = newBatches;
  if (!firstNewBatch) return null;
  const inDateBatches = item.reserveBatches.filter(isInDate);
  const olderBatches = inDateBatches.filter(
    batch => compareBatches(batch, firstNewBatch, item) < 0,
  );
  const [oldestBatch] = olderBatches;
  if (!oldestBatch || !isSwapDue(item, olderBatches, today)) return null;

  const availableQuantity = Math.min(
    boughtQuantity,
    sumBatches(newBatches),
    sumBatches(inDateBatches),
  );
  const packCount = Math.min(
    Math.floor(divideDecimals(availableQuantity, packSize)),
    Math.ceil(divideDecimals(sumBatches(olderBatches), packSize)),
  );
  if (packCount === 0) return null;

  const quantity = multiplyDecimal(packSize, packCount);
  const newStock = splitBatches(newBatches, quantity);
  const oldStock = splitBatches(inDateBatches, quantity);
  const relocate = (batches: Batch[], { locationId }: Batch) =>
    batches.map(batch => setLocation(batch, locationId ?? null));
  return {
    item,
    quantity,
    oldBatches: oldStock.taken,
    stock: {
      pantryBatches: [
        ...item.pantryBatches.filter(batch => !isNew(batch)),
        ...newStock.remaining,
        ...relocate(oldStock.taken, firstNewBatch),
      ],
      reserveBatches: [
        ...item.reserveBatches.filter(batch => !isInDate(batch)),
        ...oldStock.remaining,
        ...relocate(newStock.taken, oldestBatch),
      ],
    },
  };
}

export function applySwap({ item, stock }: Swap, now: Timestamp): Item {
  return setStock(item, stock, now);
}
