import type { CalendarDate } from '../common/dates';
import { subtractDecimals } from '../common/decimal';
import { amountSchema, dateSchema } from '../common/fieldSchemas';
import type { Item, ReserveBatch } from '../items/item';
import {
  getActiveItem,
  type OperationContext,
  type Records,
  replaceItems,
} from '../records';
import { RuleError } from '../RuleError';
import {
  changeStock,
  setQuantities,
  setStock,
  type StockChange,
  type StockLocation,
} from './stock';
import { calculateConsumption } from '../weeks/weekClose';

export type StockCount = Pick<Item, 'id' | 'pantryQty' | 'reserveQty'>;

function changeItemStock(
  records: Records,
  context: OperationContext,
  itemId: string,
  change: StockChange,
): Records {
  const item = getActiveItem(records, itemId);
  return replaceItems(records, [changeStock(item, change, context)]);
}

export function moveStock(
  records: Records,
  context: OperationContext,
  itemId: string,
  quantity: number,
  destination: StockLocation,
): Records {
  const moved = amountSchema.parse(quantity);
  const toPantry = destination === 'pantry' ? moved : -moved;
  const change = { pantry: toPantry, reserve: -toPantry };
  return changeItemStock(records, context, itemId, change);
}

export function addStock(
  records: Records,
  context: OperationContext,
  itemId: string,
  quantity: number,
  destination: StockLocation,
): Records {
  const change = { [destination]: amountSchema.parse(quantity) };
  return changeItemStock(records, context, itemId, change);
}

/** Takes `quantity` from the pantry first. It is refused when pantry and reserve hold less. */
export function consumeStock(
  records: Records,
  context: OperationContext,
  itemId: string,
  quantity: number,
): Records {
  const used = amountSchema.parse(quantity);
  const item = getActiveItem(records, itemId);
  const { fromPantry } = calculateConsumption(item, used);
  const reserve = subtractDecimals(fromPantry, used);
  const change = { pantry: -fromPantry, reserve };
  return changeItemStock(records, context, itemId, change);
}

export function saveStockCounts(
  records: Records,
  context: OperationContext,
  counts: readonly StockCount[],
): Records {
  const changedItems = counts.flatMap(count => {
    const item = getActiveItem(records, count.id);
    const pantryQty = amountSchema.parse(count.pantryQty);
    const reserveQty = amountSchema.parse(count.reserveQty);
    return pantryQty === item.pantryQty && reserveQty === item.reserveQty
      ? []
      : setQuantities(item, { pantryQty, reserveQty }, context);
  });
  return replaceItems(records, changedItems);
}

/**
 * Splits `part` off one batch and replaces it with the result of
 * `replacePart`. The rest of the batch is unchanged.
 */
function splitBatch(
  records: Records,
  context: OperationContext,
  part: BatchPart,
  replacePart: (batch: ReserveBatch) => ReserveBatch[],
): Records {
  const { itemId, batchIndex } = part;
  const quantity = amountSchema.parse(part.quantity);
  const item = getActiveItem(records, itemId);
  const batch = item.reserveBatches[batchIndex];
  if (!batch || quantity > batch.quantity) {
    const message = `batch ${batchIndex} of item ${itemId} holds less than ${quantity}`;
    throw new RuleError('insufficientStock', message, item.name);
  }
  const reserveBatches = [
    ...item.reserveBatches.filter(other => other !== batch),
    { ...batch, quantity: subtractDecimals(batch.quantity, quantity) },
    ...replacePart({ ...batch, quantity }),
  ];
  return replaceItems(records, [setStock(item, { reserveBatches }, context)]);
}

/** All or part of the batch at `batchIndex` in an item's `reserveBatches`. */
export type BatchPart = {
  itemId: string;
  batchIndex: number;
  quantity: number;
};

/** A `bestBefore` of null returns the stock to the estimate from the shelf life. */
export function setBatchDate(
  records: Records,
  context: OperationContext,
  part: BatchPart,
  bestBefore: CalendarDate | null,
): Records {
  return splitBatch(records, context, part, batch => [
    { ...batch, bestBefore: dateSchema.nullable().parse(bestBefore) },
  ]);
}

export function discardBatch(
  records: Records,
  context: OperationContext,
  part: BatchPart,
): Records {
  return splitBatch(records, context, part, () => []);
}
