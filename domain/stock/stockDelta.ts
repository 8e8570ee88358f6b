/** Undo: records which batch quantities an action changed, and reverses them on whatever the stock has become. */

import { z } from 'zod';
import {
  addDecimals,
  multiplyDecimal,
  roundDecimal,
  subtractDecimals,
  subtractToZero,
} from '../common/decimal';
import { amountSchema, countSchema, idSchema } from '../common/fieldSchemas';
import type { Item } from '../items/item';
import { getUnitFactor } from '../items/packs';
import { MAX_STORED_AMOUNT } from '../limits';
import {
  indexItemsById,
  type OperationContext,
  type Records,
  replaceItems,
} from '../records';
import { RuleError } from '../RuleError';
import {
  type Batch,
  batchSchema,
  getOtherArea,
  STOCK_AREAS,
  type StockArea,
} from './batch';
import { hasSameFacts, setLocation } from './batches';
import { getQuantityIn, setStock } from './stock';

/** What rounding to two decimals may lose when a quantity is converted to another unit. */
const CONVERSION_TOLERANCE = 0.02;

/** A batch whose quantity is positive where the action added stock, and negative where it removed stock. */
const batchDeltaSchema = batchSchema.extend({
  quantity: z
    .number()
    .min(-MAX_STORED_AMOUNT)
    .max(MAX_STORED_AMOUNT)
    .overwrite(roundDecimal),
});

export const stockDeltaSchema = z.object({
  itemId: idSchema,
  pantry: z.array(batchDeltaSchema),
  reserve: z.array(batchDeltaSchema),
  /** The item's unit, usual pack and quantities after the action. */
  unit: z.string(),
  packSize: amountSchema.positive(),
  pantryQty: amountSchema,
  reserveQty: amountSchema,
  /** What the action added to `revision`. Undo subtracts it, so a list that was up to date is again. */
  revisionCount: countSchema,
});

export type StockDelta = z.infer<typeof stockDeltaSchema>;

type BatchesByArea = Record<StockArea, Batch[]>;

/** Returns the signed quantities that turn `before` into `after`. */
export function diffBatches(
  before: readonly Batch[],
  after: readonly Batch[],
): Batch[] {
  if (before === after) return [];
  const deltas = after.filter(batch => !before.includes(batch));
  before.forEach(batch => {
    if (after.includes(batch)) return;
    const index = deltas.findIndex(other => hasSameFacts(other, batch));
    const quantity = subtractDecimals(
      deltas[index]?.quantity ?? 0,
      batch.quantity,
    );
    deltas[index < 0 ? deltas.length : index] = { ...batch, quantity };
  });
  return deltas.filter(delta => delta.quantity !== 0);
}

/** Compares two versions of one array of items, in which no item changed its unit. */
export function diffStock(
  itemsBefore: readonly Item[],
  itemsAfter: readonly Item[],
): StockDelta[] {
  const deltas: StockDelta[] = [];
  itemsBefore.forEach((before, index) => {
    const after = itemsAfter[index];
    if (!after || after === before) return;
    deltas.push({
      itemId: after.id,
      pantry: diffBatches(before.pantryBatches, after.pantryBatches),
      reserve: diffBatches(before.reserveBatches, after.reserveBatches),
      unit: after.unit,
      packSize: after.packSize,
      pantryQty: after.pantryQty,
      reserveQty: after.reserveQty,
      revisionCount: after.revision - before.revision,
    });
  });
  return deltas;
}

/** Takes up to `quantity` from the matching `batches`, in place. Returns the quantity taken. */
function takeMatching(
  batches: Batch[],
  quantity: number,
  isMatch: (batch: Batch) => boolean,
): number {
  let total = 0;
  batches.forEach((batch, index) => {
    if (total === quantity || !isMatch(batch)) return;
    const taken = Math.min(batch.quantity, subtractDecimals(quantity, total));
    batches[index] = {
      ...batch,
      quantity: subtractDecimals(batch.quantity, taken),
    };
    total = addDecimals(total, taken);
  });
  return total;
}

/**
 * Returns the item's batches without the effect of `delta`, or null when stock
 * that it added is missing. `storedOn` identifies that stock after a date edit or
 * a move. It counts as moved only as far as the other area has grown since.
 */
function reverseBatches(item: Item, delta: StockDelta): BatchesByArea | null {
  const factor = getUnitFactor(delta, item);
  const tolerance = factor === 1 ? 0 : CONVERSION_TOLERANCE * (1 + factor);
  const batches = {
    pantry: [...item.pantryBatches],
    reserve: [...item.reserveBatches],
  };
  const restored: BatchesByArea = { pantry: [], reserve: [] };

  for (const area of STOCK_AREAS) {
    const otherArea = getOtherArea(area);
    let otherGrowth = subtractToZero(
      getQuantityIn(item, otherArea),
      multiplyDecimal(delta[`${otherArea}Qty`], factor),
    );
    for (const change of delta[area]) {
      let missing = multiplyDecimal(Math.abs(change.quantity), factor);
      if (change.quantity < 0) {
        restored[area].push({ ...change, quantity: missing });
        continue;
      }
      const isUnchanged = (batch: Batch) => hasSameFacts(batch, change);
      const isSameDay = (batch: Batch) => batch.storedOn === change.storedOn;
      for (const isMatch of [isUnchanged, isSameDay]) {
        const taken = takeMatching(batches[area], missing, isMatch);
        missing = subtractDecimals(missing, taken);
      }
      const movable = Math.min(missing, otherGrowth);
      const moved = takeMatching(batches[otherArea], movable, isSameDay);
      otherGrowth = subtractDecimals(otherGrowth, moved);
      if (subtractDecimals(missing, moved) > tolerance) return null;
    }
  }
  return {
    pantry: [...batches.pantry, ...restored.pantry],
    reserve: [...batches.reserve, ...restored.reserve],
  };
}

/** Returns the changed items, or the first item whose added stock is missing. A deleted item is skipped. */
function reverseItems(
  items: readonly Item[],
  deltas: readonly StockDelta[],
  writeBatches: (item: Item, batches: BatchesByArea, delta: StockDelta) => Item,
): { changedItems: Item[]; irreversibleItem?: Item } {
  const itemsById = indexItemsById(items);
  const changedById = new Map<string, Item>();
  for (const delta of [...deltas].reverse()) {
    const item = changedById.get(delta.itemId) ?? itemsById.get(delta.itemId);
    if (!item || item.archived) continue;
    const batches = reverseBatches(item, delta);
    if (!batches) return { changedItems: [], irreversibleItem: item };
    changedById.set(item.id, writeBatches(item, batches, delta));
  }
  return { changedItems: [...changedById.values()] };
}

function toStock({ pantry, reserve }: BatchesByArea) {
  return { pantryBatches: pantry, reserveBatches: reserve };
}

function hasAddedStock({ pantry, reserve }: StockDelta): boolean {
  const isAdded = (change: Batch) => change.quantity > 0;
  return pantry.some(isAdded) || reserve.some(isAdded);
}

/** Returns the item for which `reverseStock` would refuse. */
export function findIrreversibleItem(
  items: readonly Item[],
  deltas: readonly StockDelta[],
): Item | undefined {
  // Stock that was only removed can always return.
  const increasedItemIds = new Set(
    deltas.filter(hasAddedStock).map(delta => delta.itemId),
  );
  const relevantDeltas = deltas.filter(({ itemId }) =>
    increasedItemIds.has(itemId),
  );
  return reverseItems(items, relevantDeltas, (item, batches) =>
    setStock(item, toStock(batches), { instant: item.updatedAt }),
  ).irreversibleItem;
}

/** Reverses `deltas`, last first. Stock from a location that was removed since returns with none. */
export function reverseStock(
  records: Records,
  context: OperationContext,
  deltas: readonly StockDelta[],
): Records {
  const locationIds = new Set(records.household.locations.map(({ id }) => id));
  const clearRemovedLocation = (batch: Batch) =>
    batch.locationId === undefined || locationIds.has(batch.locationId)
      ? batch
      : setLocation(batch, null);

  const { changedItems, irreversibleItem } = reverseItems(
    records.items,
    deltas,
    (item, { pantry, reserve }, { revisionCount }) => {
      const stock = {
        pantryBatches: pantry.map(clearRemovedLocation),
        reserveBatches: reserve.map(clearRemovedLocation),
      };
      const revision = Math.max(0, item.revision - revisionCount);
      return { ...setStock(item, stock, context), revision };
    },
  );
  if (irreversibleItem) {
    const message = `item ${irreversibleItem.id} no longer holds the stock that the action added`;
    throw new RuleError('undoStockMissing', message, irreversibleItem.name);
  }
  return replaceItems(records, changedItems);
}
