export type ReceiptPurchase = {
  itemId: string;
  packCount: number;
  /** The price of one pack. Null when it is unknown or the lines disagree. */
  unitPrice: number | null;
};

/** Totals `purchases` by item, in the order of each item's first purchase. */
export function sumPurchases(
  purchases: readonly ReceiptPurchase[],
): ReceiptPurchase[] {
  const totals = new Map<string, { packCount: number; prices: Set<number> }>();
  for (const { itemId, packCount, unitPrice } of purchases) {
    const total = totals.get(itemId) ?? { packCount: 0, prices: new Set() };
    total.packCount += packCount;
    if (unitPrice !== null) total.prices.add(unitPrice);
    totals.set(itemId, total);
  }
  return [...totals].map(([itemId, { packCount, prices }]) => ({
    itemId,
    packCount,
    unitPrice: prices.size === 1 ? ([...prices][0] ?? null) : null,
  }));
}
