import { createBatch } from '../stock/batches';
import { getWeekIndex } from '../weeks/calendar';
import {
  getNormalizedName,
  type Item,
  type ItemInput,
  itemInputSchema,
  itemSchema,
  reviseItem,
} from './item';
import { MAX_ACTIVE_ITEM_COUNT } from '../limits';
import { refreshSizedLabel } from '../nutrition/sizedLabel';
import {
  getActiveItem,
  indexItemsById,
  type OperationContext,
  patchHousehold,
  type Records,
  replaceItems,
} from '../records';
import { RuleError } from '../RuleError';
import { canJoinGroup } from '../shopping/shoppingLine';
import { setQuantities, setStock, type Stock } from '../stock/stock';
import { assertUnique } from './duplicates';
import { findPackByBarcode } from './packs';
import { convertCalorieLabel, convertItem, convertLine } from './unitChange';

/** An area without batches gets one for its quantity, stored today. */
export type NewItem = ItemInput &
  Stock &
  Partial<Pick<Item, 'goalCorrections'>>;

type ItemUpdate = { itemId: string; changes: Partial<NewItem> };

export function findItemByName(items: readonly Item[], name: string) {
  const normalizedName = getNormalizedName(name);
  return items.find(
    item => !item.archived && getNormalizedName(item.name) === normalizedName,
  );
}

/** `barcode` must be normalised. */
export function findItemByBarcode(items: readonly Item[], barcode: string) {
  return items.find(item => !item.archived && findPackByBarcode(item, barcode));
}

function createItem(newItem: NewItem, context: OperationContext): Item {
  const input = itemInputSchema.parse(newItem);
  const item = {
    ...input,
    id: context.createId(),
    archived: false,
    addedOn: context.today,
    updatedAt: context.instant,
    revision: 0,
    pantryBatches: [],
    reserveBatches: [],
    goalCorrections: newItem.goalCorrections ?? [],
    lastLocationId: newItem.reserveBatches?.at(-1)?.locationId ?? null,
  };
  const {
    pantryBatches = [createBatch(input.pantryQty, context.today)],
    reserveBatches = [createBatch(input.reserveQty, context.today)],
  } = newItem;
  return itemSchema.parse(
    setStock(item, { pantryBatches, reserveBatches }, context),
  );
}

export function assertItemLimit(records: Records, addedCount: number): void {
  const activeCount =
    records.items.filter(item => !item.archived).length + addedCount;
  if (activeCount > MAX_ACTIVE_ITEM_COUNT) {
    const message = `active item count ${activeCount} exceeds ${MAX_ACTIVE_ITEM_COUNT}`;
    throw new RuleError('itemLimit', message);
  }
}

export function addItems(
  records: Records,
  context: OperationContext,
  inputs: readonly NewItem[],
): Records {
  if (inputs.length === 0) return records;
  assertItemLimit(records, inputs.length);
  const newItems = inputs.map(input => createItem(input, context));
  assertUnique(records.items, newItems);

  const { household } = records;
  const updated = { ...records, items: [...records.items, ...newItems] };
  if (household.firstItemWeekIndex !== null) return updated;
  const firstItemWeekIndex = getWeekIndex(household, context.today);
  return patchHousehold(updated, { firstItemWeekIndex });
}

/** No list is planned from these fields, so changing them does not outdate the open one. */
const UNPLANNED_FIELDS = ['barcode', 'otherPacks'];

function affectsPlanning(item: Item, changes: Partial<NewItem>): boolean {
  const storedValues = new Map(Object.entries(item));
  return Object.entries(changes).some(
    ([field, value]) =>
      !UNPLANNED_FIELDS.includes(field) && value !== storedValues.get(field),
  );
}

/**
 * A new unit converts the item first. The quantities in `changes` are in that
 * unit, and a changed total is then a separate addition or removal.
 */
function applyItemChanges(
  item: Item,
  changes: Partial<NewItem>,
  context: OperationContext,
): Item {
  const converted = convertItem(item, changes);
  const input = itemInputSchema.parse({ ...converted, ...changes });
  if (input.calorieLabel) {
    const label = convertCalorieLabel(input.calorieLabel, item, input);
    input.calorieLabel = refreshSizedLabel(label, input);
  }
  const {
    pantryBatches = converted.pantryBatches,
    reserveBatches = converted.reserveBatches,
  } = changes;
  // Setting the batches again also reorders them for a changed shelf life.
  const rebatched = setStock(
    { ...converted, ...input },
    { pantryBatches, reserveBatches },
    context,
  );
  const updated = itemSchema.parse(setQuantities(rebatched, input, context));
  return affectsPlanning(item, changes)
    ? updated
    : { ...updated, revision: item.revision };
}

/** Converts the lines of the updated items, and removes unchecked ones from a group that their item has left. */
function updateOpenLines(
  records: Records,
  updatedById: ReadonlyMap<string, Item>,
): Records {
  const { openList } = records;
  if (!openList) return records;
  const lines = openList.lines.flatMap(line => {
    const updatedItem = updatedById.get(line.itemId);
    if (!updatedItem) return line;
    if (!line.checked && !canJoinGroup(updatedItem, line.group)) return [];
    return convertLine(line, getActiveItem(records, line.itemId), updatedItem);
  });
  const isChanged = openList.lines.some((line, index) => line !== lines[index]);
  return isChanged ? { ...records, openList: { ...openList, lines } } : records;
}

export function updateItems(
  records: Records,
  context: OperationContext,
  updates: readonly ItemUpdate[],
): Records {
  const updatedItems = updates.map(({ itemId, changes }) =>
    applyItemChanges(getActiveItem(records, itemId), changes, context),
  );
  const updatedById = indexItemsById(updatedItems);
  const otherItems = records.items.filter(item => !updatedById.has(item.id));
  assertUnique(otherItems, updatedItems);
  return replaceItems(updateOpenLines(records, updatedById), updatedItems);
}

export function updateItem(
  records: Records,
  context: OperationContext,
  itemId: string,
  changes: Partial<ItemInput>,
): Records {
  return updateItems(records, context, [{ itemId, changes }]);
}

/** Archives the items and removes their lines from the open list. History keeps their names. */
export function deleteItems(
  records: Records,
  context: OperationContext,
  itemIds: readonly string[],
): Records {
  const archivedItems = itemIds.map(id =>
    reviseItem(getActiveItem(records, id), { archived: true }, context.instant),
  );
  const deletedIds = new Set(itemIds);
  const { openList } = records;
  return {
    ...replaceItems(records, archivedItems),
    openList: openList && {
      ...openList,
      lines: openList.lines.filter(line => !deletedIds.has(line.itemId)),
    },
  };
}

export function deleteItem(
  records: Records,
  context: OperationContext,
  itemId: string,
): Records {
  return deleteItems(records, context, [itemId]);
}
