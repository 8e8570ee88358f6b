import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
} from '../common/dates';
import {
  addDecimals,
  multiplyDecimal,
  subtractDecimals,
} from '../common/decimal';
import { type Item, type ReserveBatch, sumBatches } from '../items/item';
import { memoizeByValue } from '../common/memoize';
import { compareStrings } from '../common/text';

type ShelfLifeFields = Pick<Item, 'shelfLifeMonths'>;

const DAYS_PER_MONTH = 30;
const AFTER_EVERY_DATE = '9999-99-99';

/** Memoised, because thousands of batches share a few dates and shelf lives. */
const estimateBestBefore = memoizeByValue(
  (storedOn: CalendarDate, shelfLifeMonths: number) =>
    addCalendarDays(
      addCalendarMonths(storedOn, Math.floor(shelfLifeMonths)),
      Math.round((shelfLifeMonths % 1) * DAYS_PER_MONTH),
    ),
);

/** Returns the date on the pack, else the estimate from the shelf life, else null. */
export function getBestBefore(
  batch: ReserveBatch,
  { shelfLifeMonths }: ShelfLifeFields,
): CalendarDate | null {
  if (batch.bestBefore !== null) return batch.bestBefore;
  if (shelfLifeMonths === null) return null;
  return estimateBestBefore(batch.storedOn, shelfLifeMonths);
}

/** Orders batches as they leave the reserve: by best-before date, undated last, then by age. */
export function compareBatches(
  left: ReserveBatch,
  right: ReserveBatch,
  item: ShelfLifeFields,
): number {
  const ageOrder = compareStrings(left.storedOn, right.storedOn);
  if (left.bestBefore === right.bestBefore) return ageOrder;
  const dateOrder = compareStrings(
    getBestBefore(left, item) ?? AFTER_EVERY_DATE,
    getBestBefore(right, item) ?? AFTER_EVERY_DATE,
  );
  return dateOrder || ageOrder;
}

/** Sorts with `compareBatches`, merges batches with equal dates and drops empty ones. */
export function normalizeBatches(
  batches: readonly ReserveBatch[],
  item: ShelfLifeFields,
): ReserveBatch[] {
  const sortedBatches = batches
    .filter(batch => batch.quantity > 0)
    .sort((left, right) => compareBatches(left, right, item));

  const mergedBatches: ReserveBatch[] = [];
  for (const batch of sortedBatches) {
    const previous = mergedBatches[mergedBatches.length - 1];
    if (
      previous?.storedOn === batch.storedOn &&
      previous.bestBefore === batch.bestBefore
    ) {
      const quantity = addDecimals(previous.quantity, batch.quantity);
      mergedBatches[mergedBatches.length - 1] = { ...batch, quantity };
    } else {
      mergedBatches.push(batch);
    }
  }
  return mergedBatches;
}

export function createBatch(quantity: number, storedOn: CalendarDate) {
  return { quantity, storedOn, bestBefore: null };
}

/** Removes `quantity` from the front of the sorted `batches`. */
export function takeFromBatches(
  batches: readonly ReserveBatch[],
  quantity: number,
): ReserveBatch[] {
  let remainder = quantity;
  return batches.map(batch => {
    if (remainder === 0) return batch;
    const taken = Math.min(batch.quantity, remainder);
    remainder = subtractDecimals(remainder, taken);
    return { ...batch, quantity: subtractDecimals(batch.quantity, taken) };
  });
}

/** Scales `batches` in proportion so that they sum to exactly `total`. */
export function scaleBatches(
  batches: readonly ReserveBatch[],
  total: number,
): ReserveBatch[] {
  const currentTotal = sumBatches(batches);
  let currentSum = 0;
  let scaledSum = 0;
  return batches.map(batch => {
    const previousScaledSum = scaledSum;
    currentSum = addDecimals(currentSum, batch.quantity);
    scaledSum = multiplyDecimal(total, currentSum / currentTotal);
    return {
      ...batch,
      quantity: subtractDecimals(scaledSum, previousScaledSum),
    };
  });
}
