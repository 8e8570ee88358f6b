import {
  addDecimals,
  multiplyDecimal,
  roundDecimal,
} from '../../common/decimal';
import type { Item } from '../../items/item';
import { getUnitFactor } from '../../items/packs';
import { MIN_QUANTITY } from '../../limits';
import { indexItemsById, type Records } from '../../records';
import { getPurchasedLines } from '../../shopping/listTotals';
import { getLineQuantity } from '../../shopping/shoppingLine';
import type { Packs, Receipt, ReceiptLine } from '../receipt';
import { splitSurplus } from './splitSurplus';

/** Quantities by item id, each in its item's unit. */
export type Quantities = ReadonlyMap<string, number>;

/** Restates `packs` in the item's current unit. */
export function convertPacks(packs: Packs, item: Item): Packs {
  const { count, unit, usualSize } = packs;
  const factor = getUnitFactor({ unit, packSize: usualSize }, item);
  const size = Math.max(roundDecimal(packs.size * factor), MIN_QUANTITY);
  return { count, size, unit: item.unit, usualSize: item.packSize };
}

function sumByItem<Line extends { itemId: string | null }>(
  records: Records,
  lines: readonly Line[],
  getQuantity: (line: Line, item: Item) => number,
): Quantities {
  const itemsById = indexItemsById(records.items);
  const quantities = new Map<string, number>();
  for (const line of lines) {
    const item = itemsById.get(line.itemId ?? '');
    if (!item) continue;
    const sum = quantities.get(item.id) ?? 0;
    quantities.set(item.id, addDecimals(sum, getQuantity(line, item)));
  }
  return quantities;
}

export function sumCheckedQuantities(records: Records): Quantities {
  const { openList } = records;
  const lines = openList ? getPurchasedLines(openList) : [];
  return sumByItem(records, lines, getLineQuantity);
}

export function sumReceiptQuantities(
  records: Records,
  lines: readonly ReceiptLine[],
): Quantities {
  return sumByItem(records, lines.flatMap(splitSurplus), ({ packs }, item) =>
    packs ? multiplyDecimal(convertPacks(packs, item).size, packs.count) : 0,
  );
}

/** True for a line of a current receipt that is checked on the open list. */
export function isOnOpenList(line: ReceiptLine): boolean {
  return line.listId !== null && !line.isConfirmed;
}

/** Keeps the identity of each receipt whose lines `updateLine` leaves, and of `receipts` when it leaves all. */
function mapLines(
  receipts: readonly Receipt[],
  updateLine: (line: ReceiptLine) => ReceiptLine,
): readonly Receipt[] {
  const updated = receipts.map(receipt => {
    const lines = receipt.lines.map(updateLine);
    const isUnchanged = lines.every(
      (line, index) => line === receipt.lines[index],
    );
    return isUnchanged ? receipt : { ...receipt, lines };
  });
  return updated.every((receipt, index) => receipt === receipts[index])
    ? receipts
    : updated;
}

/**
 * Returns the receipts without the claims that have lapsed: their list was
 * discarded, or their item was unchecked, removed or deleted.
 */
export function getCurrentReceipts(records: Records): readonly Receipt[] {
  const checkedQuantities = sumCheckedQuantities(records);
  return mapLines(records.receipts, line => {
    const isChecked =
      line.listId === records.openList?.id &&
      checkedQuantities.has(line.itemId ?? '');
    if (!isOnOpenList(line)) return line;
    if (!isChecked) return { ...line, listId: null };
    const { surplus } = line;
    return surplus?.itemId && !checkedQuantities.has(surplus.itemId)
      ? { ...line, surplus: { ...surplus, itemId: null } }
      : line;
  });
}

/** Marks the receipt lines that are checked on the open list as in stock. Call it before the list is confirmed. */
export function confirmReceipts(records: Records): Records {
  if (records.receipts.length === 0) return records;
  const receipts = mapLines(getCurrentReceipts(records), line =>
    isOnOpenList(line) ? { ...line, isConfirmed: true } : line,
  );
  return { ...records, receipts };
}

/** Reverses `confirmReceipts` for the list with `listId`. */
export function reopenReceipts(records: Records, listId: string): Records {
  if (records.receipts.length === 0) return records;
  const receipts = mapLines(records.receipts, line =>
    line.listId === listId ? { ...line, isConfirmed: false } : line,
  );
  return { ...records, receipts };
}

/** Returns the receipts that have lines checked on the open list. */
export function getOpenListReceipts(records: Records): Receipt[] {
  if (records.receipts.length === 0) return [];
  return getCurrentReceipts(records).filter(receipt =>
    receipt.lines.some(isOnOpenList),
  );
}
