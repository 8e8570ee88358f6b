import type { CalendarDate } from '../common/dates';
import { subtractDecimals } from '../common/decimal';
import { amountSchema } from '../common/fieldSchemas';
import {
  getActiveItem,
  type OperationContext,
  type Records,
  replaceItems,
} from '../records';
import { RuleError } from '../RuleError';
import { type Batch, batchSchema, type StockArea } from './batch';
import { setLocation } from './batches';
import { assertLocationExists } from './locations';
import {
  addBatch,
  BATCH_FIELDS,
  changeStock,
  getBatches,
  getDefaultLocationId,
  rememberLocation,
  setStock,
  transferStock,
} from './stock';
import { calculateConsumption } from '../weeks/weekClose';

/** The stock keeps its location when `locationId` is undefined. */
export function moveStock(
  records: Records,
  context: OperationContext,
  itemId: string,
  quantity: number,
  destination: StockArea,
  locationId?: string | null,
): Records {
  assertLocationExists(records, locationId);
  const item = getActiveItem(records, itemId);
  const moved = amountSchema.parse(quantity);
  return replaceItems(records, [
    transferStock(item, moved, destination, context, locationId),
  ]);
}

/** What the user may state about stock. An undefined field keeps its value or default. */
export type BatchDetails = {
  bestBefore?: CalendarDate | null;
  locationId?: string | null;
};

export function addStock(
  records: Records,
  context: OperationContext,
  itemId: string,
  quantity: number,
  destination: StockArea,
  details: BatchDetails = {},
): Records {
  const item = getActiveItem(records, itemId);
  const {
    bestBefore = null,
    locationId = getDefaultLocationId(item, destination),
  } = details;
  assertLocationExists(records, locationId);
  const batch = setLocation(
    batchSchema.parse({ quantity, storedOn: context.today, bestBefore }),
    locationId,
  );
  return replaceItems(records, [addBatch(item, destination, batch, context)]);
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
  return replaceItems(records, [changeStock(item, change, context)]);
}

/**
 * Splits `part` off one batch and replaces it with the result of
 * `replacePart`. The rest of the batch is unchanged.
 */
function splitBatch(
  records: Records,
  context: OperationContext,
  part: BatchPart,
  replacePart: (batch: Batch) => Batch[],
): Records {
  const { itemId, area, batchIndex } = part;
  const quantity = amountSchema.parse(part.quantity);
  const item = getActiveItem(records, itemId);
  const batches = getBatches(item, area);
  const batch = batches[batchIndex];
  if (!batch || quantity > batch.quantity) {
    const message = `${area} batch ${batchIndex} of item ${itemId} holds less than ${quantity}`;
    throw new RuleError('insufficientStock', message, item.name);
  }
  const newBatches = [
    ...batches.filter(other => other !== batch),
    { ...batch, quantity: subtractDecimals(batch.quantity, quantity) },
    ...replacePart({ ...batch, quantity }),
  ];
  const stock = { [BATCH_FIELDS[area]]: newBatches };
  return replaceItems(records, [setStock(item, stock, context)]);
}

/** All or part of the batch at `batchIndex` among an item's batches in `area`. */
export type BatchPart = {
  itemId: string;
  area: StockArea;
  batchIndex: number;
  quantity: number;
};

/** A `bestBefore` of null returns the stock to the estimate from the shelf life. */
export function updateBatch(
  records: Records,
  context: OperationContext,
  part: BatchPart,
  details: BatchDetails,
): Records {
  assertLocationExists(records, details.locationId);
  const updated = splitBatch(records, context, part, batch => {
    const { bestBefore = batch.bestBefore, locationId = batch.locationId } =
      details;
    return [
      setLocation(
        batchSchema.parse({ ...batch, bestBefore }),
        locationId ?? null,
      ),
    ];
  });
  if (part.area === 'pantry') return updated;
  const item = getActiveItem(updated, part.itemId);
  return replaceItems(updated, [rememberLocation(item, details.locationId)]);
}

export function discardBatch(
  records: Records,
  context: OperationContext,
  part: BatchPart,
): Records {
  return splitBatch(records, context, part, () => []);
}
