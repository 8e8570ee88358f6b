import { distance } from 'fastest-levenshtein';
import { multiplyDecimal } from '../../common/decimal';
import { attachDetails, calculateTotal, explainsAmount } from './attachDetails';
import { findExactCount } from './matchQuantity';
import type { ParsedRow } from './parseRow';

/** A count before the name or after it: "2 MILK", "MILK 2". */
const LEADING_COUNT_PATTERN = /^\s*([1-9]\d?) (?=[\p{L}*^#])/u;
const TRAILING_COUNT_PATTERN = / ([1-9]\d?)\s*$/;
const MIN_COUNT_COLUMN_ROW_COUNT = 3;
const MIN_COUNT_COLUMN_SHARE = 0.7;

function isPricedProduct(row: ParsedRow): boolean {
  return row.kind === 'product' && row.amount !== null;
}

function isColumn(
  countedRows: readonly ParsedRow[],
  products: readonly ParsedRow[],
): boolean {
  return (
    countedRows.length >=
    Math.max(
      MIN_COUNT_COLUMN_ROW_COUNT,
      products.length * MIN_COUNT_COLUMN_SHARE,
    )
  );
}

/** Reads "2 MILK 3.10" as two packs, but only when most rows have a count there: a lone "2 MILK" may be 2% milk. */
function attachCountColumn(
  rows: readonly ParsedRow[],
  pattern: RegExp,
  isForced: boolean,
): void {
  const products = rows.filter(row => isPricedProduct(row) && !row.quantity);
  const countedRows = products.filter(row => pattern.test(row.description));
  if (!isForced && !isColumn(countedRows, products)) return;
  for (const row of countedRows) {
    const count = Number(pattern.exec(row.description)?.[1]);
    row.quantity = { kind: 'count', count, unitPrice: null };
    row.description = row.description.replace(pattern, ' ');
  }
}

/**
 * Joins the second row of a long name to the priced row above it. The evidence
 * is a count column that the row lacks, or a detail row below that explains the price.
 */
function joinWrappedNames(rows: readonly ParsedRow[]): void {
  const startsWithCount = (row: ParsedRow) =>
    LEADING_COUNT_PATTERN.test(row.description);
  const products = rows.filter(isPricedProduct);
  const hasCountColumn = isColumn(products.filter(startsWithCount), products);
  rows.forEach((row, index) => {
    const [above, below] = [rows[index - 1], rows[index + 1]];
    const isText = row.amount === null && row.quantity === null;
    const isName = row.kind === 'product' || row.kind === 'note';
    if (!isText || !isName || !above || !isPricedProduct(above)) return;
    const isExplainedBelow =
      row.kind === 'product' &&
      below?.kind === 'detail' &&
      below.amount === null &&
      explainsAmount(below.quantity, above);
    if (isExplainedBelow || (hasCountColumn && !startsWithCount(row))) {
      above.description = `${above.description} ${row.description}`;
      row.kind = 'note';
    }
  });
}

function differsByOneDigit(left: number, right: number): boolean {
  return distance(left.toFixed(2), right.toFixed(2)) <= 1;
}

/** True when weight × rate is not `amount`, and only a misread weight explains it. */
function isMisreadWeight(weight: number, rate: number, amount: number) {
  const isOtherwiseExplained =
    differsByOneDigit(weight * rate, amount) ||
    differsByOneDigit(amount / weight, rate);
  // A whole number is the last digit of a broken weight: "2.02(1 kg".
  return (
    !isOtherwiseExplained &&
    (Number.isInteger(weight) || differsByOneDigit(amount / rate, weight))
  );
}

/** Derives the missing one of a row's count, unit price and amount. */
function completeQuantity(row: ParsedRow): void {
  const { quantity, amount } = row;
  if (quantity?.kind === 'count' && quantity.count === null) {
    const count = findExactCount(amount ?? 0, quantity.unitPrice ?? 0) ?? 1;
    row.quantity = { ...quantity, count };
  }
  if (quantity?.kind === 'weight' && quantity.rate && amount) {
    const { weight, rate } = quantity;
    const isDerived =
      !weight ||
      (weight.unit === rate.unit &&
        isMisreadWeight(weight.amount, rate.price, amount));
    const derivedWeight = {
      amount: Math.abs(amount) / rate.price,
      unit: rate.unit,
    };
    if (isDerived) row.quantity = { ...quantity, weight: derivedWeight };
  }
  row.amount ??= calculateTotal(row.quantity);
}

/** A row that repeats a product's name with its price negated cancels that purchase. */
function cancelVoidedRows(rows: readonly ParsedRow[]): void {
  const purchases = new Map<string, ParsedRow[]>();
  for (const row of rows) {
    const name = row.words.filter(word => !word.startsWith('void')).join(' ');
    const key = `${name} ${Math.abs(row.amount ?? 0)}`;
    if (row.kind === 'product') {
      const equalRows = purchases.get(key);
      if (equalRows) equalRows.push(row);
      else purchases.set(key, [row]);
    } else if (row.amount !== null && row.amount < 0) {
      const voidedRow = purchases.get(key)?.pop();
      if (voidedRow) voidedRow.kind = row.kind = 'other';
    }
  }
}

/**
 * Returns copies of `parsedRows` with what their neighbours contribute.
 * `showsUnitPrices` reads "2 x MILK 1.50" as 1.50 a pack, not 1.50 in all.
 */
export function resolveRows(
  parsedRows: readonly ParsedRow[],
  showsUnitPrices: boolean,
): ParsedRow[] {
  const rows = parsedRows.map(row => ({ ...row }));
  joinWrappedNames(rows);
  attachDetails(rows);
  attachCountColumn(rows, LEADING_COUNT_PATTERN, showsUnitPrices);
  attachCountColumn(rows, TRAILING_COUNT_PATTERN, showsUnitPrices);
  for (const row of rows) {
    const { quantity, amount } = row;
    const isBareCount = quantity?.kind === 'count' && !quantity.unitPrice;
    if (showsUnitPrices && isBareCount && amount !== null) {
      row.amount = multiplyDecimal(amount, quantity.count ?? 1);
    }
    completeQuantity(row);
  }
  cancelVoidedRows(rows);
  return rows;
}
