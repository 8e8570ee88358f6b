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
import type { Item } from '../items/item';
import { DAYS_PER_MONTH } from '../items/shelfLife';
import { memoizeByValue } from '../common/memoize';
import { compareStrings } from '../common/text';
import { type Batch, sumBatches } from './batch';

type ShelfLifeFields = Pick<Item, 'shelfLifeMonths'>;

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
  batch: Batch,
  { shelfLifeMonths }: ShelfLifeFields,
): CalendarDate | null {
  if (batch.bestBefore !== null) return batch.bestBefore;
  if (shelfLifeMonths === null) return null;
  return estimateBestBefore(batch.storedOn, shelfLifeMonths);
}

/** Stock counts through its best-before date. */
export function isPastDate(
  batch: Batch,
  item: ShelfLifeFields,
  today: CalendarDate,
): boolean {
  return (getBestBefore(batch, item) ?? today) < today;
}

/** Orders batches as they leave: by best-before date, undated last, then by age. */
export function compareBatches(
  left: Batch,
  right: Batch,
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

/** True when the batches differ at most in quantity. */
export function hasSameFacts(left: Batch, right: Batch): boolean {
  return (
    left.storedOn === right.storedOn &&
    left.bestBefore === right.bestBefore &&
    left.locationId === right.locationId
  );
}

/** Breaks the ties of `compareBatches`, so that batches with the same facts are adjacent. */
function compareOtherFacts(left: Batch, right: Batch): number {
  return (
    compareStrings(left.bestBefore ?? '', right.bestBefore ?? '') ||
    compareStrings(left.locationId ?? '', right.locationId ?? '')
  );
}

/** Sorts with `compareBatches`, merges batches with the same facts and drops empty ones. */
export function normalizeBatches(
  batches: readonly Batch[],
  item: ShelfLifeFields,
): Batch[] {
  const sortedBatches = batches.filter(batch => batch.quantity > 0);
  if (sortedBatches.length < 2) return sortedBatches;
  sortedBatches.sort(
    (left, right) =>
      compareBatches(left, right, item) || compareOtherFacts(left, right),
  );

  const mergedBatches: Batch[] = [];
  for (const batch of sortedBatches) {
    const previous = mergedBatches[mergedBatches.length - 1];
    if (previous && hasSameFacts(previous, batch)) {
      const quantity = addDecimals(previous.quantity, batch.quantity);
      mergedBatches[mergedBatches.length - 1] = { ...batch, quantity };
    } else {
      mergedBatches.push(batch);
    }
  }
  return mergedBatches;
}

export function setLocation(batch: Batch, locationId: string | null): Batch {
  const { quantity, storedOn, bestBefore } = batch;
  return locationId === null
    ? { quantity, storedOn, bestBefore }
    : { quantity, storedOn, bestBefore, locationId };
}

export function createBatch(
  quantity: number,
  storedOn: CalendarDate,
  locationId: string | null = null,
): Batch {
  return setLocation({ quantity, storedOn, bestBefore: null }, locationId);
}

/** Splits up to `quantity` off the front of the sorted `batches`. */
export function splitBatches(batches: readonly Batch[], quantity: number) {
  const taken: Batch[] = [];
  const remaining: Batch[] = [];
  let remainder = quantity;
  for (const batch of batches) {
    if (remainder === 0) {
      remaining.push(batch);
    } else if (batch.quantity <= remainder) {
      taken.push(batch);
      remainder = subtractDecimals(remainder, batch.quantity);
    } else {
      const leftover = subtractDecimals(batch.quantity, remainder);
      taken.push({ ...batch, quantity: remainder });
      remaining.push({ ...batch, quantity: leftover });
      remainder = 0;
    }
  }
  return { taken, remaining };
}

/** Scales `batches` in proportion so that they sum to exactly `total`. */
export function scaleBatches(
  batches: readonly Batch[],
  total: number,
): Batch[] {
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
