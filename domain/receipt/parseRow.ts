import { divideDecimals, roundDecimal } from '../common/decimal';
import { extractWords, normalizeReceiptText, splitWords } from './tokenizeText';
import {
  ADMINISTRATIVE_WORDS,
  HEADER_WORDS,
  LEADING_WORDS,
  NON_PRODUCT_WORDS,
} from './vocabulary/nonProductWords';

export type Weight = { amount: number; unit: string };

/** A stated count, or goods sold by weight when `count` is null. */
export type Quantity = {
  count: number | null;
  unitPrice: number | null;
  weight?: Weight;
};

export type ParsedRow = {
  /**
   * A `detail` row holds only the quantity or the price of an adjacent product.
   * A `note`, such as an offer or a tare weight, can stand between the two.
   */
  kind: 'product' | 'detail' | 'note' | 'other';
  /** The row without its amounts and quantity. */
  description: string;
  words: string[];
  /** The last amount on the row, apart from a unit price. Negative for a discount or a void. */
  amount: number | null;
  quantity: Quantity | null;
};

const NON_PRODUCT_WORD_SET = new Set(splitWords(NON_PRODUCT_WORDS));
const ADMINISTRATIVE_WORD_SET = new Set(splitWords(ADMINISTRATIVE_WORDS));
const LEADING_WORD_SET = new Set(splitWords(LEADING_WORDS));
const HEADER_WORD_SET = new Set(splitWords(HEADER_WORDS));

const CURRENCY = String.raw`(?:[$£€] ?|\bs(?=\d))?`;
const NUMBER = String.raw`(?:\d{1,3}(?:(?:,\d{3})+\.|(?:\.\d{3})+,)|\d*[.,])\d{2}`;
const WEIGHT_UNIT = String.raw`(?:k[g9q]|[l1i]bs?|oz|g)`;
const PER_WEIGHT_UNIT = String.raw`(?: ?(?:eur|gbp|[$£€]))? ?(?:/|per) ?${WEIGHT_UNIT}\b`;

/** An amount of money, but not a size such as "1.25L" or a rate such as "3.25%". */
const AMOUNT_PATTERN = new RegExp(
  String.raw`(-?)${CURRENCY}(-?)(${NUMBER})(?![\d.,]\d|\d| ?%|l\b| ?(?:kg|lbs?|oz|ml|ltr?)\b)(-?)`,
  'g',
);
/** "1.035 kg @ $1.52/kg", "2.1 lb @ 1 lb /0.58" or a bare "1.52/kg". */
const WEIGHT_PATTERN = new RegExp(
  String.raw`(?:\d*[.,]?\d+ ?${WEIGHT_UNIT}\b(?: net| gross)? ?(?:@|at\b|x) ?(?:1 ?${WEIGHT_UNIT} ?/ ?)?${CURRENCY}${NUMBER}(?:${PER_WEIGHT_UNIT})?|(?:\d*[.,]\d+ ?${WEIGHT_UNIT}\b.{0,8}?)?${CURRENCY}${NUMBER}${PER_WEIGHT_UNIT})`,
);
const WEIGHT_AMOUNT_PATTERN = new RegExp(
  String.raw`^(\d*[.,]?\d+) ?(${WEIGHT_UNIT})\b`,
);
const PER_KILOGRAM_PATTERN = /\bper ?(?:kg|lb)\b/;
/** Rules out most rows before the slower patterns run. */
const WEIGHT_UNIT_PATTERN = /k[g9q]|[l1i]bs?\b|oz|\d ?g\b/;
/** "2 @ 1.99", "2 x 1.99" or "3 @ 2/$5.00". */
const COUNT_PATTERN = new RegExp(
  String.raw`(?:^|[\s(])(?:qty:? ?)?([1-9]\d{0,2}) ?(?:ea ?)?(?:@|at\b|[x×*]) ?(?:(\d{1,2}) ?(?:/|for) ?)?${CURRENCY}(${NUMBER})(?!\d| ?(?:l|kg|oz)\b)(?: ?/? ?ea(?:ch)?\b)?`,
);
/** A count row whose "@" was misread as another character: "4 g $1.79". */
const MISREAD_COUNT_PATTERN = new RegExp(
  String.raw`^([1-9]\d?) [^\s$£€] ?(?:(\d{1,2}) ?/ ?)?(?:[$£€] ?| )(${NUMBER})(?: ea(?:ch)?)?(?= |$)`,
);
/** "2 x MILK", "(2) MILK", "MILK QTY 2", "2 QTY MILK" or "2@ MILK", but not the multipack "4 x 400g". */
const BARE_COUNT_PATTERNS = [
  /^([1-9]\d?) ?[x×] (?=[a-z])/,
  /^\(([1-9]\d?)\)/,
  /\bqty:? ?([1-9]\d{0,2})\b(?![.,]\d)/,
  /(?:^| )([1-9]\d?) ?(?:qty\b|@ (?=[a-z]))/,
];
/** OCR puts a space beside the decimal point: "3. 99". */
const SPLIT_AMOUNT_PATTERN = /(\d)(?: [.,] ?|[.,] )(\d{2})(?=$| [a-z]{1,2}$)/;
/** A price for reference on a row of its own: "£1.55 each", "$2.99 ea or 2/$5.00", "$1.99 lmt 4". */
const PRICE_NOTE_PATTERN = new RegExp(
  String.raw`^@? ?(?:${CURRENCY}${NUMBER} ?/? ?(?:ea|each|lmt|limit)\b|\d ?(?:/|for) ?${CURRENCY}${NUMBER})`,
);
/** The price of the row above: "was 2.19 now 1.49". */
export const REDUCED_PRICE_PATTERN = /^ ?was\b.* now /;
const DETAIL_WORDS = new Set(splitWords('net gross tare each qty for per'));
const MAX_FLAG_LENGTH = 2;

function parseAmount(text: string): number {
  return Number(text.replace(/\D/g, '')) / 100;
}

type QuantityMatch = { quantity: Quantity; matchedText: string };

function parseWeight(text: string): Weight | undefined {
  const [, amountText, unitText] = WEIGHT_AMOUNT_PATTERN.exec(text) ?? [];
  if (!amountText || !unitText) return undefined;
  return {
    amount: Number(amountText.replace(',', '.')),
    unit: unitText.replace(/^k.$/, 'kg').replace(/^.bs?$/, 'lb'),
  };
}

function matchWeight(text: string): QuantityMatch | null {
  const match =
    WEIGHT_UNIT_PATTERN.test(text) &&
    (WEIGHT_PATTERN.exec(text) ?? PER_KILOGRAM_PATTERN.exec(text));
  if (!match) return null;
  const [matchedText] = match;
  const weight = parseWeight(matchedText);
  return { quantity: { count: null, unitPrice: null, weight }, matchedText };
}

function matchPricedCount(text: string): QuantityMatch | null {
  const match = COUNT_PATTERN.exec(text) ?? MISREAD_COUNT_PATTERN.exec(text);
  if (!match) return null;
  const [matchedText, count, bundleSize, bundlePrice = ''] = match;
  const unitPrice = roundDecimal(
    divideDecimals(parseAmount(bundlePrice), Number(bundleSize) || 1),
  );
  return { quantity: { count: Number(count), unitPrice }, matchedText };
}

function matchBareCount(text: string): QuantityMatch | null {
  for (const pattern of BARE_COUNT_PATTERNS) {
    const match = pattern.exec(text);
    if (!match) continue;
    const count = Number(match[1]);
    return { quantity: { count, unitPrice: null }, matchedText: match[0] };
  }
  return null;
}

function isNonProduct(words: readonly string[], amount: number | null) {
  const isAdministrative = (word: string) =>
    ADMINISTRATIVE_WORD_SET.has(word) || word.length <= MAX_FLAG_LENGTH;
  return (
    words.some(word => NON_PRODUCT_WORD_SET.has(word)) ||
    LEADING_WORD_SET.has(words[0] ?? '') ||
    (words.some(word => ADMINISTRATIVE_WORD_SET.has(word)) &&
      words.every(isAdministrative)) ||
    (amount === null && words.some(word => HEADER_WORD_SET.has(word)))
  );
}

/** `text` is the normalised row without its quantity. */
function classifyRow(
  text: string,
  { words, amount, quantity }: Omit<ParsedRow, 'kind'>,
): ParsedRow['kind'] {
  const hasName = words.some(
    word => word.length > MAX_FLAG_LENGTH && !DETAIL_WORDS.has(word),
  );
  const isWeightNote =
    !hasName &&
    (words.some(word => DETAIL_WORDS.has(word)) ||
      (amount === null && WEIGHT_UNIT_PATTERN.test(text)));
  if (!quantity && (isWeightNote || PRICE_NOTE_PATTERN.test(text)))
    return 'note';
  if (amount !== null && amount < 0) return 'other';
  if (quantity && !hasName) return 'detail';
  if (REDUCED_PRICE_PATTERN.test(text)) return 'detail';
  if (words.length === 0) return amount === null ? 'other' : 'detail';
  return isNonProduct(extractWords(text), amount) ? 'other' : 'product';
}

export function parseRow(rawLine: string): ParsedRow {
  const normalizedText = normalizeReceiptText(rawLine).replace(
    SPLIT_AMOUNT_PATTERN,
    '$1.$2',
  );
  const { quantity = null, matchedText = '' } =
    matchWeight(normalizedText) ??
    matchPricedCount(normalizedText) ??
    matchBareCount(normalizedText) ??
    {};
  const text = normalizedText.replace(matchedText, ' ');
  const lastMatch = [...text.matchAll(AMOUNT_PATTERN)].at(-1);
  const isNegative = lastMatch?.[1] || lastMatch?.[2] || lastMatch?.[4];
  const amount = lastMatch
    ? parseAmount(lastMatch[3] ?? '') * (isNegative ? -1 : 1)
    : null;

  // What follows the amount is a tax flag, unless the amount starts the row.
  const textBeforeAmount = text.slice(0, lastMatch?.index);
  const description = (
    /[a-z]{3}/.test(textBeforeAmount) ? textBeforeAmount : text
  ).replace(AMOUNT_PATTERN, ' ');
  const words = extractWords(description);
  const fields = { description, words, amount, quantity };
  return { ...fields, kind: classifyRow(text, fields) };
}
