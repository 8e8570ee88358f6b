import { addItems, updateItems } from '../items/itemOperations';
import type { OperationContext, Records } from '../records';
import type { Batch } from '../stock/batch';
import { addLocation } from '../stock/locations';
import { createImportUndo } from './importUndo';
import type { ImportChanges } from './planning/types';
import type { ImportedItem } from './types';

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
  result = addItems(result, context, newItems.map(resolveBatches));
  return { ...result, importUndo: createImportUndo(records, result) };
}
