import type { Item } from '../items/item';
import type { Records } from '../records';
import { findChangedItem, type PriorStock, restorePriorStocks } from './undo';

/** Why an undo would be refused. `laterAction` means that undoing the other action first allows it. */
export type UndoBlocker =
  { cause: 'openList' | 'laterAction' } | { cause: 'changedItem'; item: Item };

type UndoRecord = { priorStocks: readonly PriorStock[] } | null;

function findStockBlocker(
  items: readonly Item[],
  undo: UndoRecord,
  otherUndo: UndoRecord,
): UndoBlocker | null {
  if (!undo) return null;
  const isOtherUndoable =
    otherUndo !== null && !findChangedItem(items, otherUndo.priorStocks);
  const changedItem = findChangedItem(items, undo.priorStocks);
  if (!changedItem) return null;
  if (!isOtherUndoable) return { cause: 'changedItem', item: changedItem };

  const restoredItems = restorePriorStocks(items, otherUndo.priorStocks);
  const item = findChangedItem(restoredItems, undo.priorStocks);
  return item ? { cause: 'changedItem', item } : { cause: 'laterAction' };
}

export function findConfirmUndoBlocker(records: Records): UndoBlocker | null {
  const { items, confirmUndo, closeUndo, openList } = records;
  const stockBlocker = findStockBlocker(items, confirmUndo, closeUndo);
  return stockBlocker ?? (openList && { cause: 'openList' });
}

export function findCloseUndoBlocker(records: Records): UndoBlocker | null {
  const { items, confirmUndo, closeUndo } = records;
  return findStockBlocker(items, closeUndo, confirmUndo);
}
