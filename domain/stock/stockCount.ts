import type { CalendarDate } from '../common/dates';
import {
  divideDecimals,
  multiplyDecimal,
  roundDecimal,
  subtractDecimals,
} from '../common/decimal';
import { amountSchema } from '../common/fieldSchemas';
import type { Item } from '../items/item';
import {
  getActiveItem,
  type OperationContext,
  type Records,
  replaceItems,
} from '../records';
import { isMeasuredUnit } from '../units/units';
import { type Batch, type StockArea, sumBatches } from './batch';
import { createBatch, setLocation, splitBatches } from './batches';
import {
  assertLocationExists,
  getQuantityAt,
  isInLocation,
  type LocationFilter,
} from './locations';
import {
  getBatches,
  getDefaultLocationId,
  rememberLocation,
  setStock,
} from './stock';

/** An omitted quantity was not counted. */
export type StockCount = Pick<Item, 'id'> &
  Partial<Pick<Item, 'pantryQty' | 'reserveQty'>>;

/** People count packs of pasta, but single cans out of a multipack. */
export function isCountedInPacks(item: Item): boolean {
  return item.packSize !== 1 && isMeasuredUnit(item.unit);
}

export function toPackCount(quantity: number, packSize: number): number {
  return roundDecimal(divideDecimals(quantity, packSize));
}

export function fromPackCount(packCount: number, packSize: number): number {
  return multiplyDecimal(packSize, packCount);
}

/**
 * Stock found in a location is first the stock that had none, so that naming
 * locations and counting them does not double it. Only the rest is new.
 */
function locateFoundStock(
  batches: readonly Batch[],
  quantity: number,
  locationId: string,
  today: CalendarDate,
): Batch[] {
  const isUnlocated = (batch: Batch) => isInLocation(batch, null);
  const { taken, remaining } = splitBatches(
    batches.filter(isUnlocated),
    quantity,
  );
  const newQuantity = subtractDecimals(quantity, sumBatches(taken));
  return [
    ...batches.filter(batch => !isUnlocated(batch)),
    ...remaining,
    ...taken.map(batch => setLocation(batch, locationId)),
    createBatch(newQuantity, today, locationId),
  ];
}

/** Returns undefined when the count agrees. Missing stock leaves earliest date first, and new stock is stored today. */
function countBatches(
  item: Item,
  area: StockArea,
  count: number | undefined,
  location: LocationFilter,
  context: OperationContext,
) {
  if (count === undefined) return undefined;
  const difference = subtractDecimals(
    amountSchema.parse(count),
    getQuantityAt(item, area, location),
  );
  if (difference === 0) return undefined;
  const batches = getBatches(item, area);
  if (difference > 0 && location) {
    return locateFoundStock(batches, difference, location, context.today);
  }
  if (difference > 0) {
    const locationId =
      location === undefined ? getDefaultLocationId(item, area) : location;
    return [...batches, createBatch(difference, context.today, locationId)];
  }
  const counted = batches.filter(batch => isInLocation(batch, location));
  return [
    ...batches.filter(batch => !isInLocation(batch, location)),
    ...splitBatches(counted, -difference).remaining,
  ];
}

/** With a `location`, the counts are of the stock there, and other stock is unchanged. */
export function saveStockCounts(
  records: Records,
  context: OperationContext,
  counts: readonly StockCount[],
  location?: LocationFilter,
): Records {
  assertLocationExists(records, location);
  const changedItems = counts.flatMap(({ id, pantryQty, reserveQty }) => {
    const item = getActiveItem(records, id);
    const pantryBatches = countBatches(
      item,
      'pantry',
      pantryQty,
      location,
      context,
    );
    const reserveBatches = countBatches(
      item,
      'reserve',
      reserveQty,
      location,
      context,
    );
    if (!pantryBatches && !reserveBatches) return [];
    const hasFoundReserve =
      (reserveQty ?? 0) > getQuantityAt(item, 'reserve', location);
    return setStock(
      hasFoundReserve ? rememberLocation(item, location) : item,
      { pantryBatches, reserveBatches },
      context,
    );
  });
  return replaceItems(records, changedItems);
}
