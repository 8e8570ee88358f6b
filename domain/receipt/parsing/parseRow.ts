import { extractWords } from '../tokenizeText';
import { classifyRow } from './classifyRow';
import {
  type AmountFormat,
  DEFAULT_AMOUNT_FORMAT,
  listAmounts,
  markAmounts,
  MARKED_AMOUNT_PATTERN,
} from './markAmounts';
import { matchQuantity, type Quantity } from './matchQuantity';

/**
 * A `detail` row holds only the quantity or the price of an adjacent row. A
 * `note`, such as an offer or a tare weight, can stand between the two. A
 * `charge` is paid for but is no product, such as a deposit.
 */
export type RowKind =
  | 'product'
  | 'detail'
  | 'note'
  | 'charge'
  | 'discount'
  | 'unavailable'
  | 'subtotal'
  | 'tax'
  | 'total'
  | 'other';

export type ParsedRow = {
  kind: RowKind;
  /** The row without its amounts and quantity. */
  description: string;
  words: string[];
  /** The last amount on the row, apart from a unit price. Negative for a discount or a void. */
  amount: number | null;
  /** The amount before `amount`: the tax in "TAX .42 BAL 18.20". */
  previousAmount: number | null;
  quantity: Quantity | null;
};

/** No receipt prints a longer row. The limit bounds the work for one row. */
export const MAX_ROW_LENGTH = 250;

/** Tills print a count with a small "x", so a capital one is part of the name: "EGGS X6". */
const SIZE_SUFFIX_PATTERN = /[A-Z] X\d/;

export function parseRow(
  rawLine: string,
  format: AmountFormat = DEFAULT_AMOUNT_FORMAT,
): ParsedRow {
  const line = rawLine.replace(/\s+/g, ' ');
  const { quantity, remainder: text } = matchQuantity(
    line.length > MAX_ROW_LENGTH ? '' : markAmounts(line, format),
    SIZE_SUFFIX_PATTERN.test(line),
  );
  const [amount = null, previousAmount = null] = listAmounts(text).reverse();

  // What follows the amount is a tax flag, unless the amount starts the row.
  const textBeforeAmount =
    amount === null ? text : text.slice(0, text.lastIndexOf('¤'));
  const description = (
    /\p{L}\S/u.test(textBeforeAmount) ? textBeforeAmount : text
  ).replace(MARKED_AMOUNT_PATTERN, ' ');
  const words = extractWords(description);
  const fields = { description, words, amount, previousAmount, quantity };
  return { ...fields, kind: classifyRow(text, fields) };
}
