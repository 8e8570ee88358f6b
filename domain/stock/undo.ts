import { z } from 'zod';
import {
  amountSchema,
  countSchema,
  idSchema,
  recordInstantSchema,
} from '../common/fieldSchemas';
import { householdSchema } from '../household/household';
import { type Item, reserveBatchSchema, sumBatches } from '../items/item';
import { RuleError } from '../RuleError';

/** An item's values before an action. `reserveBatches` is present only when the action changed it. */
const priorStockSchema = z.object({
  itemId: idSchema,
  pantryQty: amountSchema,
  reserveBatches: z.array(reserveBatchSchema).optional(),
  updatedAt: recordInstantSchema,
  revision: countSchema,
  /** The item's revision after the action. Any other value means that it has changed since. */
  expectedRevision: countSchema,
});

export const confirmUndoSchema = householdSchema
  .pick({ savedBudget: true, extraSpending: true })
  .extend({ priorStocks: z.array(priorStockSchema) });

export const closeUndoSchema = z.object({
  /** The number of closes before the action, which may have added several. */
  priorCloseCount: countSchema,
  priorStocks: z.array(priorStockSchema),
});

export type PriorStock = z.infer<typeof priorStockSchema>;
export type ConfirmUndo = z.infer<typeof confirmUndoSchema>;
export type CloseUndo = z.infer<typeof closeUndoSchema>;

function indexByItemId(priorStocks: readonly PriorStock[]) {
  return new Map(priorStocks.map(prior => [prior.itemId, prior]));
}

/** Records the prior values of each item that differs between two versions of one array. */
export function capturePriorStocks(
  itemsBefore: readonly Item[],
  itemsAfter: readonly Item[],
): PriorStock[] {
  const priorStocks: PriorStock[] = [];
  itemsBefore.forEach((before, index) => {
    const after = itemsAfter[index];
    if (!after || after === before) return;
    const prior: PriorStock = {
      itemId: before.id,
      pantryQty: before.pantryQty,
      updatedAt: before.updatedAt,
      revision: before.revision,
      expectedRevision: after.revision,
    };
    if (after.reserveBatches !== before.reserveBatches) {
      prior.reserveBatches = before.reserveBatches;
    }
    priorStocks.push(prior);
  });
  return priorStocks;
}

/** Extends `earlier` to undo `later` too, for each item that nothing else changed in between. */
export function extendPriorStocks(
  earlier: readonly PriorStock[],
  later: readonly PriorStock[],
): PriorStock[] {
  const laterByItemId = indexByItemId(later);
  return earlier.map(prior => {
    const next = laterByItemId.get(prior.itemId);
    if (next?.revision !== prior.expectedRevision) return prior;
    return { ...next, ...prior, expectedRevision: next.expectedRevision };
  });
}

/** Returns the first item that has changed since `priorStocks` was captured. */
export function findChangedItem(
  items: readonly Item[],
  priorStocks: readonly PriorStock[],
): Item | undefined {
  const priorByItemId = indexByItemId(priorStocks);
  return items.find(item => {
    const prior = priorByItemId.get(item.id);
    return prior && prior.expectedRevision !== item.revision;
  });
}

export function restorePriorStocks(
  items: readonly Item[],
  priorStocks: readonly PriorStock[],
): Item[] {
  const changedItem = findChangedItem(items, priorStocks);
  if (changedItem) {
    throw new RuleError(
      'undoItemChanged',
      `item ${changedItem.id} is at revision ${changedItem.revision}, which the undo record does not expect`,
      changedItem.name,
    );
  }
  const priorByItemId = indexByItemId(priorStocks);
  return items.map(item => {
    const prior = priorByItemId.get(item.id);
    if (!prior) return item;
    const { pantryQty, updatedAt, revision } = prior;
    const reserveBatches = prior.reserveBatches ?? item.reserveBatches;
    const reserveQty = sumBatches(reserveBatches);
    return {
      ...item,
      pantryQty,
      reserveQty,
      reserveBatches,
      updatedAt,
      revision,
    };
  });
}
