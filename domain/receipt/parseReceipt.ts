import { addDecimals, multiplyDecimal, toHundredths } from '../common/decimal';
import {
  parseRow,
  REDUCED_PRICE_PATTERN,
  type ParsedRow,
  type Quantity,
  type Weight,
} from './parseRow';

/** A row with the price and quantity that its adjacent rows contribute. */
export type ReceiptRow = Pick<ParsedRow, 'description'> & {
  isProduct: boolean;
  /** The total for the row, before separate discount rows. */
  price: number | null;
  /** Null for goods sold by weight and for rows that are not products. */
  packCount: number | null;
  /** The printed weight of goods sold by weight. */
  weight?: Weight;
};

const LEADING_COUNT_PATTERN = /^\s*([1-9]\d?) (?=[a-z*^#])/;
const MIN_COUNT_COLUMN_ROW_COUNT = 3;
const MIN_COUNT_COLUMN_SHARE = 0.7;

function calculateTotal(quantity: Quantity | null): number | null {
  return quantity?.count && quantity.unitPrice !== null
    ? multiplyDecimal(quantity.unitPrice, quantity.count)
    : null;
}

/** Allows a rounding error of one hundredth a pack, as in "3 @ 3/$1.00". */
function explainsAmount(detail: ParsedRow, product: ParsedRow): boolean {
  const total = calculateTotal(detail.quantity);
  if (total === null || product.amount === null) return false;
  const difference = toHundredths(total) - toHundredths(product.amount);
  return Math.abs(difference) < (detail.quantity?.count ?? 1);
}

/**
 * Stores print a detail row below its product or above it. A missing price
 * or the arithmetic decides, and otherwise the order of `neighbours`.
 */
function findDetailOwner(
  detail: ParsedRow,
  neighbours: readonly (ParsedRow | undefined)[],
): ParsedRow | undefined {
  const products = neighbours.filter(
    (row): row is ParsedRow =>
      row?.kind === 'product' && (row.quantity === null || row.amount === null),
  );
  const isWeight = detail.quantity?.count === null;
  return (
    products.find(row => row.amount === null && detail.amount !== null) ??
    products.find(row => explainsAmount(detail, row)) ??
    products.find(row => row.amount === null) ??
    products.find(
      row => detail.quantity && detail.quantity.unitPrice === row.amount,
    ) ??
    (isWeight || detail.quantity?.unitPrice === null ? products[0] : undefined)
  );
}

/** True when the arithmetic of the detail rows more often fits the row below than the row above. */
function printsDetailsFirst(rows: readonly ParsedRow[]): boolean {
  let balance = 0;
  rows.forEach((row, index) => {
    if (row.kind !== 'detail' || !row.quantity) return;
    const fitsRow = (other: ParsedRow | undefined) =>
      other?.kind === 'product' && explainsAmount(row, other);
    balance +=
      Number(fitsRow(rows[index + 1])) - Number(fitsRow(rows[index - 1]));
  });
  return balance > 0;
}

/** An offer splits one product over two rows: "2 @ 2/$5.00 5.00", then "1 @ $2.99 2.99". */
function addPriceTier(product: ParsedRow, detail: ParsedRow): void {
  const count = detail.quantity?.count;
  if (count && product.quantity?.count) {
    product.quantity = {
      count: product.quantity.count + count,
      unitPrice: null,
    };
    product.amount = addDecimals(product.amount ?? 0, detail.amount ?? 0);
  } else if (REDUCED_PRICE_PATTERN.test(detail.description)) {
    product.amount = detail.amount;
  } else {
    product.amount ??= detail.amount;
  }
}

function attachDetailRows(rows: ParsedRow[]): void {
  const isDetailFirst = printsDetailsFirst(rows);
  let previousOwner: ParsedRow | undefined;
  rows.forEach((detail, index) => {
    if (detail.kind !== 'detail') {
      previousOwner = undefined;
      return;
    }
    if (previousOwner && detail.amount !== null) {
      addPriceTier(previousOwner, detail);
      return;
    }
    const neighbours = [rows[index - 1], rows[index + 1]];
    const owner = findDetailOwner(
      detail,
      isDetailFirst ? neighbours.reverse() : neighbours,
    );
    if (!owner) return;
    const total = explainsAmount(detail, owner)
      ? null
      : calculateTotal(detail.quantity);
    owner.quantity = detail.quantity ?? owner.quantity;
    owner.amount = detail.amount ?? total ?? owner.amount;
    previousOwner = owner;
  });
}

/** Reads "2 MILK 3.10" as two packs, but only when most rows start with a count: a lone "2 MILK" may be 2% milk. */
function attachCountColumn(rows: readonly ParsedRow[]): void {
  const products = rows.filter(
    row => row.kind === 'product' && row.amount !== null,
  );
  const countedRows = products.filter(row =>
    LEADING_COUNT_PATTERN.test(row.description),
  );
  const minRowCount = Math.max(
    MIN_COUNT_COLUMN_ROW_COUNT,
    products.length * MIN_COUNT_COLUMN_SHARE,
  );
  if (countedRows.length < minRowCount) return;
  for (const row of countedRows) {
    row.quantity ??= { count: parseInt(row.description, 10), unitPrice: null };
  }
}

/** A row that repeats a product's name with its price negated cancels that purchase. */
function cancelVoidedRows(rows: readonly ParsedRow[]): void {
  const getKey = (row: ParsedRow) =>
    `${row.words.filter(word => !word.startsWith('void')).join(' ')} ${Math.abs(row.amount ?? 0)}`;
  const purchases = new Map<string, ParsedRow[]>();
  for (const row of rows) {
    const key = getKey(row);
    if (row.kind === 'product') {
      purchases.set(key, [...(purchases.get(key) ?? []), row]);
    } else if (row.amount !== null && row.amount < 0) {
      const voidedRow = purchases.get(key)?.pop();
      if (voidedRow) voidedRow.kind = 'other';
    }
  }
}

function toReceiptRow(row: ParsedRow): ReceiptRow {
  const { description, quantity } = row;
  const isProduct = row.kind === 'product';
  const price = isProduct ? (row.amount ?? calculateTotal(quantity)) : null;
  const statedCount = quantity ? quantity.count : 1;
  const packCount = isProduct ? statedCount : null;
  const weight = quantity?.weight;
  return { description, isProduct, price, packCount, weight };
}

/**
 * Returns one row for each of `lines`, in the same order. `isKnownProduct`
 * restores a product whose name reads as a total or a heading.
 */
export function parseReceipt(
  lines: readonly string[],
  isKnownProduct: (row: ParsedRow) => boolean = () => false,
): ReceiptRow[] {
  const rows = lines.map(parseRow);
  for (const row of rows) {
    const isCandidate = row.kind === 'other' && (row.amount ?? 0) >= 0;
    if (isCandidate && isKnownProduct(row)) row.kind = 'product';
  }
  attachDetailRows(rows.filter(row => row.kind !== 'note'));
  attachCountColumn(rows);
  cancelVoidedRows(rows);
  return rows.map(toReceiptRow);
}
