import type { ReceiptMatch } from './matchReceiptLines';

export type ReceiptPurchase = {
  itemId: string;
  /** Null when every line of the item was sold by weight. */
  packCount: number | null;
  /** The price of one pack. Null when it is unknown or the lines disagree. */
  unitPrice: number | null;
};

type AcceptedMatch = Pick<ReceiptMatch, 'itemId' | 'packCount' | 'unitPrice'>;

/** Totals the accepted matches by item, in the order of each item's first line. */
export function sumPurchases(
  matches: readonly AcceptedMatch[],
): ReceiptPurchase[] {
  const totals = new Map<string, { packCount: number; prices: Set<number> }>();
  for (const { itemId, packCount, unitPrice } of matches) {
    if (itemId === null) continue;
    const total = totals.get(itemId) ?? { packCount: 0, prices: new Set() };
    total.packCount += packCount ?? 0;
    if (unitPrice !== null) total.prices.add(unitPrice);
    totals.set(itemId, total);
  }
  return [...totals].map(([itemId, { packCount, prices }]) => ({
    itemId,
    packCount: packCount > 0 ? packCount : null,
    unitPrice: prices.size === 1 ? ([...prices][0] ?? null) : null,
  }));
}
