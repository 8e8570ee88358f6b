import { type Item, type ItemInput, itemInputSchema } from '../items/item';
import { addItems, deleteItems, updateItems } from '../items/itemOperations';
import { convertItem } from '../items/unitChange';
import {
  indexItemsById,
  type OperationContext,
  type Records,
} from '../records';
import type { Batch } from '../stock/batch';
import { addLocation, hasStockIn, removeLocation } from '../stock/locations';
import { diffStock, reverseStock, type StockDelta } from '../stock/stockDelta';
import type { ImportChanges } from './planning/types';
import type { ImportedItem } from './types';

type ItemFields = Partial<ItemInput>;

export type ImportUndo = {
  newItemIds: string[];
  newLocationIds: string[];
  /** The fields other than stock that the import changed. */
  fieldChanges: { itemId: string; before: ItemFields; after: ItemFields }[];
  stockDeltas: StockDelta[];
};

const UNDO_FIELDS = itemInputSchema
  .omit({ pantryQty: true, reserveQty: true })
  .keyof().options;

/** Saves a planned import as one action. */
export function importSpreadsheet(
  records: Records,
  context: OperationContext,
  { newItems, updates, newLocations }: ImportChanges,
): Records {
  let result = records;
  const locationIds = new Map<string | undefined, string | undefined>();
  for (const { id, name } of newLocations) {
    result = addLocation(result, context, name);
    locationIds.set(id, result.household.locations.at(-1)?.id);
  }
  const resolveBatch = (batch: Batch) =>
    locationIds.has(batch.locationId)
      ? { ...batch, locationId: locationIds.get(batch.locationId) }
      : batch;
  const resolveBatches = <Fields extends Partial<ImportedItem>>(
    fields: Fields,
  ) => ({
    ...fields,
    pantryBatches: fields.pantryBatches?.map(resolveBatch),
    reserveBatches: fields.reserveBatches?.map(resolveBatch),
  });

  const itemUpdates = updates.map(({ item, changes }) => ({
    itemId: item.id,
    changes: resolveBatches(changes),
  }));
  result = updateItems(result, context, itemUpdates);
  return addItems(result, context, newItems.map(resolveBatches));
}

function isSameValue(left: unknown, right: unknown): boolean {
  return left === right || JSON.stringify(left) === JSON.stringify(right);
}

function pickFields(
  item: ItemFields,
  fields: readonly (keyof ItemInput)[],
): ItemFields {
  return Object.fromEntries(fields.map(field => [field, item[field]]));
}

/** Compares the records before and after `importSpreadsheet`. */
export function createImportUndo(before: Records, after: Records): ImportUndo {
  const fieldChanges: ImportUndo['fieldChanges'] = [];
  const priorStock = after.items.map((item, index): Item => {
    const prior = before.items[index];
    if (!prior) return { ...item, pantryBatches: [], reserveBatches: [] };
    if (prior === item) return item;
    const fields = UNDO_FIELDS.filter(
      field => !isSameValue(prior[field], item[field]),
    );
    if (fields.length > 0) {
      fieldChanges.push({
        itemId: item.id,
        before: pickFields(prior, fields),
        after: pickFields(item, fields),
      });
    }
    return convertItem(prior, pickFields(item, ['unit', 'packSize']));
  });
  const getIds = (values: readonly { id: string }[], start: number) =>
    values.slice(start).map(({ id }) => id);
  return {
    newItemIds: getIds(after.items, before.items.length),
    newLocationIds: getIds(
      after.household.locations,
      before.household.locations.length,
    ),
    fieldChanges,
    stockDeltas: diffStock(priorStock, after.items),
  };
}

/** Restores each field that still has the imported value. A quantity is not restored into another unit. */
function restoreFields(
  records: Records,
  context: OperationContext,
  { fieldChanges, stockDeltas }: ImportUndo,
): Records {
  const itemsById = indexItemsById(records.items);
  const importedUnits = new Map(
    stockDeltas.map(delta => [delta.itemId, delta.unit]),
  );
  const updates = fieldChanges.flatMap(({ itemId, before, after }) => {
    const item = itemsById.get(itemId);
    if (!item || item.archived || item.unit !== importedUnits.get(itemId))
      return [];
    const fields = UNDO_FIELDS.filter(
      field => field in after && isSameValue(item[field], after[field]),
    );
    return { itemId, changes: pickFields(before, fields) };
  });
  return updateItems(records, context, updates);
}

/**
 * Reverses the import's quantities and fields, then deletes the items and
 * locations that it added, except those that hold other stock by now.
 */
export function undoImport(
  records: Records,
  context: OperationContext,
  undo: ImportUndo,
): Records {
  let result = reverseStock(records, context, undo.stockDeltas);
  const itemsById = indexItemsById(result.items);
  const emptyItemIds = undo.newItemIds.filter(id => {
    const item = itemsById.get(id);
    return item && !item.archived && item.pantryQty + item.reserveQty === 0;
  });
  result = deleteItems(result, context, emptyItemIds);
  result = restoreFields(result, context, undo);

  for (const { id } of result.household.locations) {
    const isUnused =
      undo.newLocationIds.includes(id) &&
      !result.items.some(item => !item.archived && hasStockIn(item, id));
    if (isUnused) result = removeLocation(result, context, id);
  }
  return result;
}
