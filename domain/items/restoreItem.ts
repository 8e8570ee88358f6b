import {
  indexItemsById,
  type OperationContext,
  type Records,
  replaceItems,
} from '../records';
import { RuleError } from '../RuleError';
import type { ShoppingList } from '../shopping/shoppingLine';
import { reviseItem } from './item';
import { assertUnique } from './duplicates';
import { assertItemLimit } from './itemOperations';

function restoreLines(
  openList: ShoppingList,
  priorList: ShoppingList,
  itemId: string,
): ShoppingList {
  const lines = [...openList.lines];
  priorList.lines.forEach((line, index) => {
    if (line.itemId === itemId) lines.splice(index, 0, line);
  });
  return { ...openList, lines };
}

/**
 * Makes a deleted item active again, with its stock. `priorList` is the open list
 * before the deletion: while it is still open, the item's lines return to it.
 * Does nothing for an active item, so a second tap is harmless.
 */
export function restoreItem(
  records: Records,
  context: OperationContext,
  itemId: string,
  priorList: ShoppingList | null = null,
): Records {
  const item = indexItemsById(records.items).get(itemId);
  if (!item) throw new RuleError('notFound', `no item has id ${itemId}`);
  if (!item.archived) return records;
  const restoredItem = reviseItem(item, { archived: false }, context.instant);
  assertItemLimit(records, 1);
  assertUnique(records.items, [restoredItem]);

  const { openList } = records;
  if (!priorList || openList?.id !== priorList.id)
    return replaceItems(records, [restoredItem]);
  // The revision returns to its value before the deletion, so the list stays up to date.
  const revision = item.revision - 1;
  return {
    ...replaceItems(records, [{ ...restoredItem, revision }]),
    openList: restoreLines(openList, priorList, itemId),
  };
}
