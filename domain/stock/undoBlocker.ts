import { getLatestEntry } from '../common/log';
import type { Item } from '../items/item';
import type { Records } from '../records';
import { findIrreversibleItem, type StockDelta } from './stockDelta';

/** Why an undo would be refused. `laterAction` means that undoing the other action first allows it. */
export type UndoBlocker =
  { cause: 'laterAction' } | { cause: 'stockMissing'; item: Item };

type UndoRecord = { stockDeltas: readonly StockDelta[] } | null;

function findStockBlocker(
  items: readonly Item[],
  undo: UndoRecord,
  otherUndo: UndoRecord,
): UndoBlocker | null {
  const item = undo && findIrreversibleItem(items, undo.stockDeltas);
  if (!item) return null;
  const isUndoableAfterOther =
    otherUndo !== null &&
    !findIrreversibleItem(items, [
      ...undo.stockDeltas,
      ...otherUndo.stockDeltas,
    ]);
  return isUndoableAfterOther
    ? { cause: 'laterAction' }
    : { cause: 'stockMissing', item };
}

export function findConfirmUndoBlocker(records: Records): UndoBlocker | null {
  const { items, confirmUndo, closeUndo } = records;
  return findStockBlocker(items, confirmUndo, closeUndo);
}

export function findPurchaseUndoBlocker(records: Records): UndoBlocker | null {
  const effect = getLatestEntry(records.confirmedLists)?.purchaseEffect ?? null;
  return findStockBlocker(records.items, effect, records.closeUndo);
}

export function findCloseUndoBlocker(records: Records): UndoBlocker | null {
  const { items, confirmUndo, closeUndo } = records;
  return findStockBlocker(items, closeUndo, confirmUndo);
}
