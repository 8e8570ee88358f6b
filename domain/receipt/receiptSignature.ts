import { distance } from 'fastest-levenshtein';
import type { AppliedReceipt } from '../shopping/shoppingLine';
import { getCorrectionKey } from './correctionKey';
import { parseReceipt } from './parseReceipt';
import { parseRow } from './parsing/parseRow';

/** The parts of a receipt that identify it. They hold no card or loyalty number. */
export type ReceiptSignature = Pick<AppliedReceipt, 'lines' | 'totals'>;

type SignatureLine = ReceiptSignature['lines'][number];

const TOTAL_PATTERN =
  /^((sub|grand) ?)?total( due| to pay)?$|^(balance|amount)( due| to pay)?$/;
const MAX_NAME_EDIT_RATIO = 0.25;
const MIN_IDENTICAL_LINE_RATIO = 0.8;

function readTotal(rawLine: string): number[] {
  const { words, amount } = parseRow(rawLine);
  const isTotal = TOTAL_PATTERN.test(words.join(' '));
  return isTotal && amount !== null && amount > 0 ? [amount] : [];
}

export function createReceiptSignature(
  rawLines: readonly string[],
): ReceiptSignature {
  const products = parseReceipt(rawLines).filter(row => row.isProduct);
  const pricedProducts = products.filter(row => row.price !== null);
  // Beside priced rows, the others are headings that every receipt of a store has.
  const rows = pricedProducts.length > 0 ? pricedProducts : products;
  return {
    lines: rows.map(row => ({ key: getCorrectionKey(row), price: row.price })),
    totals: rawLines.flatMap(readTotal),
  };
}

function hasSimilarName(left: SignatureLine, right: SignatureLine): boolean {
  const length = Math.max(left.key.length, right.key.length);
  return distance(left.key, right.key) <= length * MAX_NAME_EDIT_RATIO;
}

function isNearlyIdentical(left: ReceiptSignature, right: ReceiptSignature) {
  const isOnReceipt = (line: SignatureLine, { lines }: ReceiptSignature) =>
    lines.some(
      other => line.price === other.price && hasSimilarName(line, other),
    );
  const isMostlyOn = ({ lines }: ReceiptSignature, other: ReceiptSignature) =>
    lines.length > 0 &&
    lines.filter(line => isOnReceipt(line, other)).length >=
      lines.length * MIN_IDENTICAL_LINE_RATIO;
  return isMostlyOn(left, right) && isMostlyOn(right, left);
}

/**
 * True unless there is evidence of two receipts: no product in common, or
 * totals that differ by more than a misread digit. A false positive leaves
 * packs uncounted, whereas a false negative records stock that does not exist.
 */
export function isSameReceipt(
  left: ReceiptSignature,
  right: ReceiptSignature,
): boolean {
  const totalDistances = left.totals.flatMap(total =>
    right.totals.map(other => distance(total.toFixed(2), other.toFixed(2))),
  );
  if (totalDistances.includes(0) || isNearlyIdentical(left, right)) return true;
  if (totalDistances.length > 0 && !totalDistances.includes(1)) return false;
  return left.lines.some(line =>
    right.lines.some(other => hasSimilarName(line, other)),
  );
}
