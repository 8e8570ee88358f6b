import { z } from 'zod';
import { idSchema } from '../common/fieldSchemas';
import { type Item, type ItemInput, itemInputSchema } from '../items/item';
import { deleteItems, updateItems } from '../items/itemOperations';
import { convertItem } from '../items/unitChange';
import {
  indexItemsById,
  type OperationContext,
  type Records,
} from '../records';
import { RuleError } from '../RuleError';
import { hasStockIn, removeLocation } from '../stock/locations';
import { diffStock, reverseStock, stockDeltaSchema } from '../stock/stockDelta';

const fieldSchema = itemInputSchema
  .omit({ pantryQty: true, reserveQty: true })
  .keyof();

/** What the latest import did to one item. One record for the whole import could pass Android's limit on a stored value. */
export const importUndoSchema = z.object({
  /** The item's id. */
  id: idSchema,
  isNewItem: z.boolean(),
  /** The locations that the import created and this item's stock went to. */
  newLocationIds: z.array(idSchema),
  /** `updateItems` validates a value when it is restored. */
  fieldChanges: z.array(
    z.object({ field: fieldSchema, before: z.unknown(), after: z.unknown() }),
  ),
  stockDelta: stockDeltaSchema,
});

export type ImportUndo = z.infer<typeof importUndoSchema>;

function isSameValue(left: unknown, right: unknown): boolean {
  return (
    left === right ||
    JSON.stringify(left ?? null) === JSON.stringify(right ?? null)
  );
}

function listFieldChanges(prior: Item, item: Item): ImportUndo['fieldChanges'] {
  return fieldSchema.options
    .filter(field => !isSameValue(prior[field], item[field]))
    .map(field => ({
      field,
      before: prior[field] ?? null,
      after: item[field] ?? null,
    }));
}

/** Compares the records before and after an import, which appends its items and locations. */
export function createImportUndo(
  before: Records,
  after: Records,
): ImportUndo[] {
  const newLocationIds = after.household.locations
    .slice(before.household.locations.length)
    .map(({ id }) => id);
  return after.items.flatMap((item, index) => {
    const prior = before.items[index];
    if (prior === item) return [];
    const priorStock = prior
      ? convertItem(prior, { unit: item.unit, packSize: item.packSize })
      : { ...item, pantryBatches: [], reserveBatches: [] };
    return diffStock([priorStock], [item]).map(stockDelta => ({
      id: item.id,
      isNewItem: !prior,
      newLocationIds: newLocationIds.filter(id => hasStockIn(item, id)),
      fieldChanges: prior ? listFieldChanges(prior, item) : [],
      stockDelta,
    }));
  });
}

/** Restores each field that still has the imported value. A quantity is not restored into another unit. */
function restoreFields(records: Records, context: OperationContext): Records {
  const itemsById = indexItemsById(records.items);
  const updates = records.importUndo.flatMap(
    ({ id, fieldChanges, stockDelta }) => {
      const item = itemsById.get(id);
      if (!item || item.archived || item.unit !== stockDelta.unit) return [];
      const entries = fieldChanges
        .filter(({ field, after }) => isSameValue(item[field], after))
        .map(({ field, before }) => [field, before]);
      const changes: Partial<ItemInput> = Object.fromEntries(entries);
      return entries.length > 0 ? { itemId: id, changes } : [];
    },
  );
  return updateItems(records, context, updates);
}

/**
 * Reverses the import's quantities and fields, then deletes the items and
 * locations that it added, except those that hold other stock by now.
 */
export function undoImport(
  records: Records,
  context: OperationContext,
): Records {
  const { importUndo } = records;
  if (importUndo.length === 0) {
    throw new RuleError('notFound', 'records.importUndo is empty');
  }
  const stockDeltas = importUndo.map(({ stockDelta }) => stockDelta);
  let result = reverseStock(records, context, stockDeltas);
  const itemsById = indexItemsById(result.items);
  const emptyItemIds = importUndo.flatMap(({ id, isNewItem }) => {
    const item = isNewItem && itemsById.get(id);
    return item && !item.archived && item.pantryQty + item.reserveQty === 0
      ? id
      : [];
  });
  result = deleteItems(result, context, emptyItemIds);
  result = restoreFields(result, context);

  const newLocationIds = new Set(
    importUndo.flatMap(undo => undo.newLocationIds),
  );
  for (const { id } of result.household.locations) {
    const isUnused =
      newLocationIds.has(id) &&
      !result.items.some(item => !item.archived && hasStockIn(item, id));
    if (isUnused) result = removeLocation(result, context, id);
  }
  return { ...result, importUndo: [] };
}
