import { getPurchasedLines } from '../shopping/listTotals';
import { getLatestEntry } from '../common/log';
import type { Records } from '../records';
import type { AppliedReceipt, ShoppingList } from '../shopping/shoppingLine';
import { isSameReceipt, type ReceiptSignature } from './receiptSignature';

type PackCounts = ReadonlyMap<string, number>;

/** What a list already counts, by item id. */
export type CountedPacks = {
  checkedPacks: PackCounts;
  /** The part of `checkedPacks` that came from receipts. The rest was ticked by hand. */
  receiptPacks: PackCounts;
};

function sumPacks(purchases: AppliedReceipt['purchases']): PackCounts {
  const packCounts = new Map<string, number>();
  for (const { itemId, packCount } of purchases) {
    packCounts.set(itemId, (packCounts.get(itemId) ?? 0) + packCount);
  }
  return packCounts;
}

/** Returns the list's receipts without the items that the user has unticked since. */
export function getEffectiveReceipts(list: ShoppingList): AppliedReceipt[] {
  const itemIds = new Set(getPurchasedLines(list).map(line => line.itemId));
  return list.receipts
    .map(receipt => ({
      ...receipt,
      purchases: receipt.purchases.filter(({ itemId }) => itemIds.has(itemId)),
    }))
    .filter(receipt => receipt.purchases.length > 0);
}

export function countPacks(list: ShoppingList): CountedPacks {
  const checkedPacks = sumPacks(
    getPurchasedLines(list).map(({ itemId, boughtPacks }) => ({
      itemId,
      packCount: boughtPacks,
    })),
  );
  const recordedPacks = sumPacks(
    list.receipts.flatMap(receipt => receipt.purchases),
  );
  const receiptPacks = new Map(
    [...checkedPacks].map(([itemId, packCount]) => [
      itemId,
      Math.min(packCount, recordedPacks.get(itemId) ?? 0),
    ]),
  );
  return { checkedPacks, receiptPacks };
}

/**
 * Returns the items that an earlier scan of this receipt counted, on the open
 * list or on the week's latest confirmed list. Earlier weeks are not compared,
 * because a household's weekly receipts resemble each other.
 */
export function findRepeatedItemIds(
  { openList, confirmedLists }: Pick<Records, 'openList' | 'confirmedLists'>,
  signature: ReceiptSignature,
): ReadonlySet<string> {
  const receipts = [openList, getLatestEntry(confirmedLists)].flatMap(list =>
    list && list.weekIndex === openList?.weekIndex
      ? getEffectiveReceipts(list)
      : [],
  );
  return new Set(
    receipts
      .filter(receipt => isSameReceipt(receipt, signature))
      .flatMap(receipt => receipt.purchases.map(({ itemId }) => itemId)),
  );
}
