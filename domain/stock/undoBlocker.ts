import { getLatestEntry } from '../common/log';
import type { Item } from '../items/item';
import type { Records } from '../records';
import { findIrreversibleItem, type StockDelta } from './stockDelta';

/** Why an undo would be refused. `laterAction` means that undoing the other action first allows it. */
export type UndoBlocker =
  { cause: 'openList' | 'laterAction' } | { cause: 'stockGone'; item: Item };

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
    : { cause: 'stockGone', item };
}

export function findConfirmUndoBlocker(records: Records): UndoBlocker | null {
  const { items, confirmUndo, closeUndo, openList } = records;
  const stockBlocker = findStockBlocker(items, confirmUndo, closeUndo);
  const reopensList = !getLatestEntry(records.confirmedLists)?.isOffList;
  return (
    stockBlocker ?? (openList && reopensList ? { cause: 'openList' } : null)
  );
}

export function findCloseUndoBlocker(records: Records): UndoBlocker | null {
  const { items, confirmUndo, closeUndo } = records;
  return findStockBlocker(items, closeUndo, confirmUndo);
}
