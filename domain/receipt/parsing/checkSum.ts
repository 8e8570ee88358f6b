import { fromHundredths, toHundredths } from '../../common/decimal';
import type { ParsedRow } from './parseRow';

export type SumCheck = {
  /** The subtotal or total that the rows were compared with. */
  total: number;
  /** `total` minus the rows: 0 when the receipt adds up, and negative when the rows exceed it. */
  unaccountedAmount: number;
  /** The index of the row that states `total`. */
  rowIndex: number;
};

/** In hundredths. */
type Sums = {
  purchases: number;
  signedDiscounts: number;
  unsignedDiscounts: number;
  taxes: number;
};

function addRow(sums: Sums, { kind, amount }: ParsedRow): Sums {
  const value = toHundredths(amount ?? 0);
  switch (kind) {
    case 'product':
    case 'charge':
      return { ...sums, purchases: sums.purchases + value };
    case 'discount':
      return value < 0
        ? { ...sums, signedDiscounts: sums.signedDiscounts - value }
        : { ...sums, unsignedDiscounts: sums.unsignedDiscounts + value };
    case 'tax':
      return { ...sums, taxes: sums.taxes + value };
    default:
      return sums;
  }
}

/**
 * Prices may include the tax, and a discount row may only report a saving, so
 * any of these readings can add up. Otherwise only signed discounts count.
 */
function calculateDifference(row: ParsedRow, sums: Sums): number {
  const { purchases, signedDiscounts, unsignedDiscounts } = sums;
  const taxes = sums.taxes + toHundredths(row.previousAmount ?? 0);
  const untaxed = toHundredths(row.amount ?? 0) - purchases + signedDiscounts;
  const differences =
    row.kind === 'total' ? [untaxed, untaxed - taxes] : [untaxed];
  const addsUp = differences.some(difference =>
    [0, signedDiscounts, -unsignedDiscounts].includes(difference),
  );
  if (addsUp) return 0;
  return differences.reduce((left, right) =>
    Math.abs(right) < Math.abs(left) ? right : left,
  );
}

/** Returns the indexes of the subtotals and totals, except those that more products and a larger one follow. */
function findFinalSummaries(rows: readonly ParsedRow[]): Set<number> {
  const indexes = new Set<number>();
  const largest = { subtotal: 0, total: 0 };
  let largestAfterProduct = { ...largest };
  for (let index = rows.length - 1; index >= 0; index--) {
    const { kind, amount } = rows[index] ?? {};
    if (!amount) continue;
    if (kind === 'product') largestAfterProduct = { ...largest };
    if (kind !== 'subtotal' && kind !== 'total') continue;
    if (amount >= largestAfterProduct[kind]) indexes.add(index);
    largest[kind] = Math.max(largest[kind], amount);
  }
  return indexes;
}

/** Compares `rows` with the subtotal or total that fits them best. Returns null when there is none. */
export function checkSum(rows: readonly ParsedRow[]): SumCheck | null {
  const summaryIndexes = findFinalSummaries(rows);
  let sums = {
    purchases: 0,
    signedDiscounts: 0,
    unsignedDiscounts: 0,
    taxes: 0,
  };
  const allSums = rows.reduce(addRow, sums);
  let best: SumCheck | null = null;
  for (const [rowIndex, row] of rows.entries()) {
    sums = addRow(sums, row);
    if (!summaryIndexes.has(rowIndex)) continue;
    // An online order can state its total above its products.
    const unaccountedAmount = fromHundredths(
      calculateDifference(row, sums.purchases > 0 ? sums : allSums),
    );
    if (
      !best ||
      Math.abs(unaccountedAmount) < Math.abs(best.unaccountedAmount)
    ) {
      best = { total: row.amount ?? 0, unaccountedAmount, rowIndex };
    }
  }
  return best;
}
