import type { Item } from '../items/item';
import {
  countPacks,
  findRepeatedItemIds,
  getEffectiveReceipts,
} from './countedPacks';
import type { ReceiptCorrections } from './matchReceiptLines';
import type { ReceiptSignature } from './receiptSignature';
import { getActiveItem, type OperationContext, type Records } from '../records';
import {
  type AppliedReceipt,
  appliedReceiptSchema,
  createLine,
  getLineKey,
  type ShoppingLine,
} from '../shopping/shoppingLine';
import { sortLines } from '../shopping/shoppingList';
import { correctPrices } from '../shopping/lineOperations';
import { getOpenList } from '../shopping/listOperations';

export const MAX_CORRECTION_COUNT = 2000;

export type ReviewedReceipt = {
  signature: ReceiptSignature;
  /** At most one for each item. */
  purchases: AppliedReceipt['purchases'];
  /** The accepted pack prices, by item id. */
  prices: ReadonlyMap<string, number>;
  corrections: ReceiptCorrections;
  /** The user states that this is not the earlier receipt that it resembles. */
  isSeparate: boolean;
};

function setPurchasedPacks(line: ShoppingLine, packCount: number) {
  return packCount > 0
    ? { ...line, checked: true, boughtPacks: packCount }
    : { ...line, checked: false };
}

/** Returns the lines of `item` with `packCount` packs ticked. Regular fills first, and the last line takes any surplus. */
function distributePacks(
  linesByKey: ReadonlyMap<string, ShoppingLine>,
  item: Item,
  packCount: number,
): ShoppingLine[] {
  const itemId = item.id;
  const regular = linesByKey.get(getLineKey({ group: 'regular', itemId }));
  const extra = linesByKey.get(getLineKey({ group: 'extra', itemId }));
  if (regular && extra) {
    const capacity = Math.max(regular.packs, regular.boughtPacks);
    const regularPacks = Math.min(packCount, capacity);
    return [
      setPurchasedPacks(regular, regularPacks),
      setPurchasedPacks(extra, packCount - regularPacks),
    ];
  }
  const line: ShoppingLine = regular ??
    extra ?? { ...createLine(item, 'regular', packCount), source: 'manual' };
  return [setPurchasedPacks(line, packCount)];
}

/** The packs of `receipt` add to those of earlier receipts, and replace those ticked by hand. */
function recordPurchases(records: Records, receipt: AppliedReceipt): Records {
  if (receipt.purchases.length === 0) return records;
  const list = getOpenList(records);
  const { checkedPacks, receiptPacks } = countPacks(list);
  const linesByKey = new Map(list.lines.map(line => [getLineKey(line), line]));

  for (const { itemId, packCount } of receipt.purchases) {
    const item = getActiveItem(records, itemId);
    const totalPacks = (receiptPacks.get(itemId) ?? 0) + packCount;
    // Ticks that agree with the receipt keep the user's split between the groups.
    if (totalPacks === checkedPacks.get(itemId)) continue;
    for (const line of distributePacks(linesByKey, item, totalPacks)) {
      linesByKey.set(getLineKey(line), line);
    }
  }
  const lines = [...linesByKey.values()];
  const hasNewLines = lines.length > list.lines.length;
  return {
    ...records,
    openList: {
      ...list,
      lines: hasNewLines ? sortLines(lines, records.items) : lines,
      receipts: [...getEffectiveReceipts(list), receipt],
    },
  };
}

/** Keys are in order of last use, so the limit evicts the least recently used. */
function rememberCorrections(
  records: Records,
  corrections: ReceiptCorrections,
): Records {
  const newEntries = Object.entries(corrections);
  if (newEntries.length === 0) return records;
  const newKeys = new Set(Object.keys(corrections));
  const entries = Object.entries(records.receiptCorrections)
    .filter(([key]) => !newKeys.has(key))
    .concat(newEntries)
    .slice(-MAX_CORRECTION_COUNT);
  return { ...records, receiptCorrections: Object.fromEntries(entries) };
}

/** Ticks the open list from a receipt. An item that an earlier scan of the same receipt counted is left unchanged. */
export function applyReceipt(
  records: Records,
  context: OperationContext,
  { signature, purchases, prices, corrections, isSeparate }: ReviewedReceipt,
): Records {
  const repeatedIds = findRepeatedItemIds(records, signature);
  const receipt = appliedReceiptSchema.parse({
    ...signature,
    purchases: purchases.filter(
      ({ itemId }) => isSeparate || !repeatedIds.has(itemId),
    ),
  });
  const repriced = correctPrices(records, context, prices);
  return rememberCorrections(recordPurchases(repriced, receipt), corrections);
}
