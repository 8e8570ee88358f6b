import { createBatch, normalizeBatches, takeFromBatches } from './batches';
import type { Timestamp } from '../common/dates';
import { addDecimals, subtractDecimals } from '../common/decimal';
import {
  type Item,
  type ReserveBatch,
  reviseItem,
  sumBatches,
} from '../items/item';
import { RuleError } from '../RuleError';

export type StockLocation = 'pantry' | 'reserve';

type Stock = { pantryQty?: number; reserveBatches?: readonly ReserveBatch[] };

/** Signed amounts in the item's unit. */
export type StockChange = Partial<Record<StockLocation, number>>;

function assertInStock(item: Item, location: StockLocation, quantity: number) {
  if (quantity >= 0) return;
  throw new RuleError(
    'insufficientStock',
    `${location} quantity of item ${item.id} would be ${quantity}`,
    item.name,
  );
}

/**
 * The one function that writes stock. It keeps the batches in leaving order
 * and derives `reserveQty` from them.
 */
export function setStock(item: Item, stock: Stock, now: Timestamp): Item {
  const { pantryQty = item.pantryQty } = stock;
  assertInStock(item, 'pantry', pantryQty);
  if (!stock.reserveBatches) {
    return reviseItem(item, { pantryQty }, now.instant);
  }
  const reserveBatches = normalizeBatches(stock.reserveBatches, item);
  const reserveQty = sumBatches(reserveBatches);
  return reviseItem(
    item,
    { pantryQty, reserveQty, reserveBatches },
    now.instant,
  );
}

/** Added reserve stock becomes a batch stored today. Removed stock leaves earliest date first. */
export function changeStock(
  item: Item,
  { pantry = 0, reserve = 0 }: StockChange,
  now: Timestamp,
): Item {
  const pantryQty = addDecimals(item.pantryQty, pantry);
  if (reserve === 0) return setStock(item, { pantryQty }, now);

  assertInStock(item, 'reserve', addDecimals(item.reserveQty, reserve));
  const reserveBatches =
    reserve > 0
      ? [...item.reserveBatches, createBatch(reserve, now.today)]
      : takeFromBatches(item.reserveBatches, -reserve);
  return setStock(item, { pantryQty, reserveBatches }, now);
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

export function getQuantityIn(item: Item, location: StockLocation): number {
  return location === 'pantry' ? item.pantryQty : item.reserveQty;
}
