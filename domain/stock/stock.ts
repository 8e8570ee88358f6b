import type { Timestamp } from '../common/dates';
import { subtractDecimals } from '../common/decimal';
import { type Item, reviseItem } from '../items/item';
import { RuleError } from '../RuleError';
import { type Batch, getOtherArea, type StockArea, sumBatches } from './batch';
import {
  createBatch,
  normalizeBatches,
  setLocation,
  splitBatches,
} from './batches';

export const BATCH_FIELDS = {
  pantry: 'pantryBatches',
  reserve: 'reserveBatches',
} as const;

export type Stock = {
  pantryBatches?: readonly Batch[];
  reserveBatches?: readonly Batch[];
};

/** Signed amounts in the item's unit. */
export type StockChange = Partial<Record<StockArea, number>>;

export function getBatches(item: Item, area: StockArea): readonly Batch[] {
  return item[BATCH_FIELDS[area]];
}

export function getQuantityIn(item: Item, area: StockArea): number {
  return area === 'pantry' ? item.pantryQty : item.reserveQty;
}

/** Returns the fields that store `stock`: its batches in leaving order, and the `pantryQty` and `reserveQty` derived from them. */
function deriveStockFields(item: Item, stock: Stock): Partial<Item> {
  const changes: Partial<Item> = {};
  if (stock.pantryBatches) {
    changes.pantryBatches = normalizeBatches(stock.pantryBatches, item);
    changes.pantryQty = sumBatches(changes.pantryBatches);
  }
  if (stock.reserveBatches) {
    changes.reserveBatches = normalizeBatches(stock.reserveBatches, item);
    changes.reserveQty = sumBatches(changes.reserveBatches);
  }
  return changes;
}

/** Writes a change of stock, as a new revision of `item`. */
export function setStock(
  item: Item,
  stock: Stock,
  now: Pick<Timestamp, 'instant'>,
): Item {
  return reviseItem(item, deriveStockFields(item, stock), now.instant);
}

/** Writes the same stock in another unit or with corrected dates, which is not a new revision. */
export function restateStock(item: Item, stock: Stock): Item {
  return { ...item, ...deriveStockFields(item, stock) };
}

/** Makes `locationId` the default for the item's next reserve stock. */
export function rememberLocation(item: Item, locationId?: string | null): Item {
  return locationId ? { ...item, lastLocationId: locationId } : item;
}

/** The pantry has no default location. */
export function getDefaultLocationId(item: Item, area: StockArea) {
  return area === 'reserve' ? item.lastLocationId : null;
}

function takeStock(item: Item, area: StockArea, quantity: number) {
  if (quantity > getQuantityIn(item, area)) {
    const message = `${area} of item ${item.id} holds less than ${quantity}`;
    throw new RuleError('insufficientStock', message, item.name);
  }
  return splitBatches(getBatches(item, area), quantity);
}

/** Added stock becomes a batch stored today. Removed stock leaves earliest date first. */
export function changeStock(
  item: Item,
  { pantry = 0, reserve = 0 }: StockChange,
  now: Timestamp,
): Item {
  function changeBatches(area: StockArea, amount: number) {
    if (amount === 0) return undefined;
    if (amount < 0) return takeStock(item, area, -amount).remaining;
    const locationId = getDefaultLocationId(item, area);
    const batch = createBatch(amount, now.today, locationId);
    return [...getBatches(item, area), batch];
  }
  const pantryBatches = changeBatches('pantry', pantry);
  const reserveBatches = changeBatches('reserve', reserve);
  return setStock(item, { pantryBatches, reserveBatches }, now);
}

export function addBatch(
  item: Item,
  area: StockArea,
  batch: Batch,
  now: Timestamp,
): Item {
  const stock = { [BATCH_FIELDS[area]]: [...getBatches(item, area), batch] };
  const locationId = area === 'reserve' ? batch.locationId : null;
  return setStock(rememberLocation(item, locationId), stock, now);
}

/**
 * Moves the stock with the earliest dates to `destination`, keeping its dates.
 * It keeps its location when `locationId` is undefined, and has none when null.
 */
export function transferStock(
  item: Item,
  quantity: number,
  destination: StockArea,
  now: Timestamp,
  locationId?: string | null,
): Item {
  const source = getOtherArea(destination);
  const { taken, remaining } = takeStock(item, source, quantity);
  const movedBatches =
    locationId === undefined
      ? taken
      : taken.map(batch => setLocation(batch, locationId));
  const stock = {
    [BATCH_FIELDS[source]]: remaining,
    [BATCH_FIELDS[destination]]: [
      ...getBatches(item, destination),
      ...movedBatches,
    ],
  };
  const reserveLocationId = destination === 'reserve' ? locationId : null;
  return setStock(rememberLocation(item, reserveLocationId), stock, now);
}

export function setQuantities(
  item: Item,
  { pantryQty, reserveQty }: Pick<Item, 'pantryQty' | 'reserveQty'>,
  now: Timestamp,
): Item {
  const pantry = subtractDecimals(pantryQty, item.pantryQty);
  const reserve = subtractDecimals(reserveQty, item.reserveQty);
  return changeStock(item, { pantry, reserve }, now);
}
