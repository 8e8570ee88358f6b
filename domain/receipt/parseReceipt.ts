import { checkSum, type SumCheck } from './parsing/checkSum';
import { findDiscounts } from './parsing/findDiscounts';
import { hasDoubtfulAmount } from './parsing/hasDoubtfulAmount';
import type { AmountFormat } from './parsing/markAmounts';
import type { Weight } from './parsing/matchQuantity';
import { type ParsedRow, parseRow } from './parsing/parseRow';
import { resolveRows } from './parsing/resolveRows';
import { addsUp } from './receipt';

/** A row with the price and quantity that its adjacent rows contribute. */
export type ReceiptRow = Pick<ParsedRow, 'description'> & {
  isProduct: boolean;
  /** The total for the row, before separate discount rows. */
  price: number | null;
  /** What the discount rows below it take off `price`. */
  discount?: number;
  /** Null for goods sold by weight and for rows that are not products. */
  packCount: number | null;
  /** The weight of goods sold by weight. */
  weight?: Weight;
  /** `packCount` may be the number of pieces in one pack: "EGGS x12". */
  isCountPossibleSize?: boolean;
  /** Its price is illegible, or its count or weight does not give that price. */
  isAmountDoubtful?: boolean;
  /** The order marks this row or an earlier one as unavailable, and its total does not prove delivery. */
  isPossiblyUndelivered?: boolean;
};

export type ParsedReceipt = {
  rows: ReceiptRow[];
  /** Null when the receipt shows no subtotal or total. */
  sumCheck: SumCheck | null;
  /** The last few subtotals and totals. */
  totals: number[];
};

type KnownProductPredicate = (row: ParsedRow) => boolean;
type Reading = { rows: ParsedRow[]; sumCheck: SumCheck | null };

const MAX_TOTAL_COUNT = 6;
const DECIMAL_PATTERN = /\d ?[.,] ?\d\d(?![\d.,]| ?(?:%|kg|lb|l\b))/i;
const SPACE_GROUP_PATTERN = /\d\s\d{3}\b/;

/** Returns the formats that `lines` may have, the most usual first. */
function listAmountFormats(lines: readonly string[]): AmountFormat[] {
  const hasDecimals = lines.some(line => DECIMAL_PATTERN.test(line));
  const hasSpaceGroups = lines.some(line => SPACE_GROUP_PATTERN.test(line));
  return (hasDecimals ? [true] : [true, false]).flatMap(assumesDecimals =>
    (hasSpaceGroups ? [true, false] : [true]).map(hasSpaceGrouping => ({
      hasDecimals: assumesDecimals,
      hasSpaceGrouping,
    })),
  );
}

/** Returns the first reading that adds up, or else the first that finds a total, or else the first. */
function findBestReading(
  lines: readonly string[],
  isKnownProduct: KnownProductPredicate,
): Reading {
  const readings: Reading[] = [];
  for (const format of listAmountFormats(lines)) {
    const parsedRows = lines.map(line => parseRow(line, format));
    for (const row of parsedRows) {
      const isCandidate = row.kind !== 'product' && (row.amount ?? 0) >= 0;
      if (isCandidate && isKnownProduct(row)) row.kind = 'product';
    }
    for (const showsUnitPrices of [false, true]) {
      const rows = resolveRows(parsedRows, showsUnitPrices);
      const reading = { rows, sumCheck: checkSum(rows) };
      if (addsUp(reading.sumCheck)) return reading;
      readings.push(reading);
    }
  }
  return readings.reduce((best, reading) =>
    !best.sumCheck && reading.sumCheck ? reading : best,
  );
}

function toReceiptRow(row: ParsedRow, isProduct: boolean): ReceiptRow {
  const { description, quantity, amount: price } = row;
  if (!isProduct) {
    return { description, isProduct, price: null, packCount: null };
  }
  const product = { description, isProduct, price };
  if (quantity?.kind === 'weight') {
    return {
      ...product,
      packCount: null,
      weight: quantity.weight ?? undefined,
    };
  }
  return {
    ...product,
    packCount: quantity?.count ?? 1,
    isCountPossibleSize: quantity?.isPossibleSize,
  };
}

/**
 * Returns one row for each of `lines`, in the same order, and how their sum
 * compares with the total. `isKnownProduct` restores a product whose name
 * reads as a total or a heading.
 */
export function readReceipt(
  lines: readonly string[],
  isKnownProduct: KnownProductPredicate = () => false,
): ParsedReceipt {
  const { rows, sumCheck } = findBestReading(lines, isKnownProduct);
  const isProven = sumCheck !== null && addsUp(sumCheck);
  const firstPriceIndex = rows.findIndex(
    row => row.kind === 'product' && row.amount !== null,
  );
  // What follows a total that adds up is payment and advertising.
  const endIndex =
    isProven && sumCheck.rowIndex > firstPriceIndex
      ? sumCheck.rowIndex
      : rows.length;
  // The mark is a heading above the products, or a label below one of them.
  const markIndex = rows.findIndex(row => row.kind === 'unavailable');
  const isUndelivered = (row: ParsedRow, index: number) =>
    markIndex >= 0 && index >= markIndex - 1 && !(isProven && row.amount);
  const totals = rows.flatMap(({ kind, amount }) =>
    amount && (kind === 'subtotal' || kind === 'total') ? amount : [],
  );
  const discounts = findDiscounts(rows);
  return {
    rows: rows.map((row, index) => ({
      ...toReceiptRow(row, row.kind === 'product' && index < endIndex),
      ...(discounts.has(index) && { discount: discounts.get(index) }),
      ...(firstPriceIndex >= 0 &&
        hasDoubtfulAmount(rows, index) && { isAmountDoubtful: true }),
      ...(isUndelivered(row, index) && { isPossiblyUndelivered: true }),
    })),
    sumCheck,
    totals: [...new Set(totals)].slice(-MAX_TOTAL_COUNT),
  };
}

/** Returns the rows of `readReceipt`. */
export function parseReceipt(
  lines: readonly string[],
  isKnownProduct?: KnownProductPredicate,
): ReceiptRow[] {
  return readReceipt(lines, isKnownProduct).rows;
}
