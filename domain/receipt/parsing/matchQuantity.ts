import { divideDecimals, toHundredths } from '../../common/decimal';
import { listAmounts } from './markAmounts';
import { createWordSet } from './wordSets';

export type Weight = { amount: number; unit: string };

export type Quantity =
  | {
      kind: 'count';
      /** Null for a unit price alone: "1.09 each". */
      count: number | null;
      /** Not rounded: "3 @ 3/$1.00" gives a third. */
      unitPrice: number | null;
      /** The count follows the name, where it may be the size of one pack: "EGGS x12". */
      isPossibleSize?: boolean;
    }
  | {
      kind: 'weight';
      weight: Weight | null;
      /** The price of one `unit`. */
      rate: { price: number; unit: string } | null;
    };

/** `remainder` is the row without the quantity. */
type QuantityMatch = { quantity: Quantity; remainder: string };

const COUNT_WORDS = createWordSet('count');
const EACH_WORDS = createWordSet('each');
const UNIT_PRICE_LABELS = createWordSet('unitPrice');

/** "1.035 kg @ ¤1.52 /kg" or "2.1 lb @ 1 lb / ¤0.58". */
const WEIGHT_AT_RATE_PATTERN =
  /(?<![\d.,])(?<amount>\d{0,3}[.,]?\d{1,4}) ?(?<unit>k[a-z9]|[l1i]bs?|oz|g)\b\.?(?: [a-z]et| gross)? ?(?:@|at|[x×*]) (?:1 ?[a-z1]{2} ?\/ )?¤(?<price>[\d.]+)(?: (?:gbp)? ?(?:\/|per) ?(?<rateUnit>k[a-z9]|[l1i][bh]s?|oz|100 ?g)\b)?/;
/** "¤1.52 /kg", after a weight whose "@" was misread or after none. */
const RATE_PATTERN =
  /(?:(?<![\d.,])(?<amount>\d{0,3}[.,]\d{1,3}) ?(?<unit>k[a-z9]|[l1i]bs?|oz)\b[^¤]{0,8})?¤(?<price>[\d.]+) (?:gbp)? ?(?:\/|per|i ) ?(?<rateUnit>k[a-z9]|[l1i][bh]s?|oz|100 ?g)\b/;
/** A weight at the start of a row whose rate is illegible. */
const WEIGHT_ALONE_PATTERN =
  /^(?<amount>\d{0,3}[.,]\d{2,3}) ?(?<unit>k[g9q]|[l1i]bs?) ?(?:net ?)?(?:.{1,16}?(?:\/|i ) ?\S{1,3}(?= |$)|@[^¤]{0,16})/;
const SOLD_BY_WEIGHT_PATTERN = /\bper ?(?:kg|lb)\b/;
/** A price for comparison: "(¤1.20 /kg)". */
const COMPARISON_PRICE_PATTERN = /\( ?¤[\d.]+ (?:\/|per)[^)]{1,10}\)/;

const PRICED_COUNT_PATTERNS = [
  // "2 @ ¤1.99", "2 x ¤1.99" or "3 @ 2/ ¤5.00".
  /(?<![\d.,¤])(?:qty:? ?)?(?<count>[1-9]\d{0,2}) ?(?:ea ?|qty ?)?(?:@(?: ?[^\w\s¤]{1,3})?|at\b|[x×*]) ?(?:(?<bundleSize>\d{1,2}) ?(?:\/|for) )?¤(?<price>[\d.]+)(?: \/? ?ea\b)?/,
  // "¤1.09 x 2".
  /¤(?<price>[\d.]+) (?:ea )?[x×*] ?(?<count>[1-9]\d{0,2})(?= |$)/,
  // A misread "@": "4 g ¤1.79".
  /^(?<count>[1-9]\d?) ?(?<![a-z])(?:[^\s\d¤]{1,2}|[il]{3}|(?<= )\d) (?:(?<bundleSize>\d{1,2}) ?\/ )?¤(?<price>[\d.]+)(?: ea\b)?(?=$| ¤)/,
  // An "@" misread as a digit: "20 ¤1.79".
  /^(?<count>[1-9]\d?)[08] ¤(?<price>[\d.]+)(?=$| ¤)/,
];
/** "2 x MILK", "(2) MILK", "MILK QTY 2", "2 QTY MILK" or "2@ MILK", but not the multipack "4 x 400g". */
const BARE_COUNT_PATTERNS = [
  /^([1-9]\d?) ?[x×](?= [a-z¤]|$)/,
  /^\(([1-9]\d?)\)/,
  // Misread brackets before a product code: "C2l06038366417".
  /^[(c<l]([1-9])[)lj](?= ?\d{4})/,
  /\bqty:? ?([1-9]\d{0,2})\b(?![.,]\d)/,
  /(?:^| )([1-9]\d?) ?(?:qty\b|@ (?=[a-z]))/,
  /^[x×] ?([1-9]\d?)(?= |$)/,
];
const TRAILING_COUNT_PATTERN = /(?<=[^\d ]) [x×] ?([1-9]\d?)(?= ¤|$)/;
const UNIT_PRICE_PATTERN = /^(?:@ )?¤([\d.]+) \/? ?ea$/;
const LABELLED_PRICE_PATTERN = /^([a-z ]{1,20}):? ¤([\d.]+)$/;
const WEIGHT_COLUMN_PATTERN = /^¤(\d\.\d\d) ([a-z]{3}[^¤]*¤([\d.]+))$/;
const MAX_COUNT = 999;

function parseWeightUnit(text: string): string {
  return text.replace(/^k.$/, 'kg').replace(/^[l1i][bh]s?$/, 'lb');
}

function parseRate(price: number, unitText: string) {
  if (unitText.startsWith('100')) return { price: price * 10, unit: 'kg' };
  const unit = parseWeightUnit(unitText);
  return { price, unit: unit === 'g' ? 'kg' : unit };
}

function matchWeight(text: string): QuantityMatch | null {
  const match =
    WEIGHT_AT_RATE_PATTERN.exec(text) ??
    RATE_PATTERN.exec(text) ??
    WEIGHT_ALONE_PATTERN.exec(text) ??
    SOLD_BY_WEIGHT_PATTERN.exec(text);
  if (!match) return null;
  const { amount, unit = '', price, rateUnit = unit } = match.groups ?? {};
  const weight = amount
    ? { amount: Number(amount.replace(',', '.')), unit: parseWeightUnit(unit) }
    : null;
  const rate = Number(price) > 0 ? parseRate(Number(price), rateUnit) : null;
  return {
    quantity: { kind: 'weight', weight, rate },
    remainder: text.replace(match[0], ' '),
  };
}

function matchPricedCount(text: string): QuantityMatch | null {
  for (const pattern of PRICED_COUNT_PATTERNS) {
    const match = pattern.exec(text);
    if (!match) continue;
    const { count, bundleSize, price } = match.groups ?? {};
    const unitPrice = Number(price) / (Number(bundleSize) || 1);
    return {
      quantity: { kind: 'count', count: Number(count), unitPrice },
      remainder: text.replace(match[0], ' '),
    };
  }
  return null;
}

/** Returns how many times `unitPrice` makes exactly `total`, or null. */
export function findExactCount(total: number, unitPrice: number) {
  const count = divideDecimals(total, unitPrice);
  return Number.isInteger(count) && count >= 1 && count <= MAX_COUNT
    ? count
    : null;
}

/** Reads columns without an operator, in any order, when they multiply: "BEANS 6 ¤0.95 ¤5.70". */
function matchCountColumns(text: string): QuantityMatch | null {
  const [total, unitPrice] = listAmounts(text).reverse();
  const count = total && unitPrice && findExactCount(total, unitPrice);
  if (!count) return null;
  const spellings = [`${count}`, `¤${count}.00`, `${count}x`, `x${count}`];
  const tokens = text.split(' ');
  const countIndex = tokens.findIndex(token => spellings.includes(token));
  if (countIndex < 0) return null;
  return {
    quantity: { kind: 'count', count, unitPrice },
    remainder: tokens.filter((_token, index) => index !== countIndex).join(' '),
  };
}

function matchBareCount(text: string): QuantityMatch | null {
  for (const pattern of BARE_COUNT_PATTERNS) {
    const match = pattern.exec(text);
    if (!match) continue;
    return {
      quantity: { kind: 'count', count: Number(match[1]), unitPrice: null },
      remainder: text.replace(match[0], ' '),
    };
  }
  return null;
}

/** "SWEETCORN x3 ¤2.55" is three packs, whereas the price of "EGGS x12 ¤2.50" does not divide by 12. */
function matchTrailingCount(text: string): QuantityMatch | null {
  const match = TRAILING_COUNT_PATTERN.exec(text);
  const count = Number(match?.[1]);
  const total = listAmounts(text).at(-1) ?? 0;
  if (!match || toHundredths(total) % count !== 0) return null;
  return {
    quantity: { kind: 'count', count, unitPrice: null, isPossibleSize: true },
    remainder: text.replace(match[0], ' '),
  };
}

/** A weight column has no unit, so the weight stays unknown: "¤0.48 COURGETTES ¤7.92". A unit price there would divide the amount. */
function matchWeightColumn(text: string): QuantityMatch | null {
  const [, firstAmount, remainder = '', amount] =
    WEIGHT_COLUMN_PATTERN.exec(text) ?? [];
  if (!amount || findExactCount(Number(amount), Number(firstAmount)))
    return null;
  return { quantity: { kind: 'weight', weight: null, rate: null }, remainder };
}

function matchUnitPrice(text: string): QuantityMatch | null {
  const [, label = '', labelledPrice] = LABELLED_PRICE_PATTERN.exec(text) ?? [];
  const price = UNIT_PRICE_LABELS.has(label.replace(/ /g, ''))
    ? labelledPrice
    : UNIT_PRICE_PATTERN.exec(text)?.[1];
  if (!price) return null;
  const unitPrice = Number(price);
  return { quantity: { kind: 'count', count: null, unitPrice }, remainder: '' };
}

/** Replaces each language's words with the "qty" and "ea" that the patterns name. */
function translateQuantityWords(text: string): string {
  return text.replace(/(¤[\d.]+ \/? ?)?([a-z]+)/g, (match, price, word) => {
    if (price && EACH_WORDS.has(word)) return `${price}ea`;
    return COUNT_WORDS.has(word) ? `${price ?? ''}qty` : match;
  });
}

/** Finds the count or the weight in a row whose amounts are marked. `hasSizeSuffix` says that "x6" belongs to the name. */
export function matchQuantity(
  markedText: string,
  hasSizeSuffix = false,
): {
  quantity: Quantity | null;
  remainder: string;
} {
  const text = translateQuantityWords(markedText).replace(
    COMPARISON_PRICE_PATTERN,
    ' ',
  );
  return (
    matchWeight(text) ??
    matchPricedCount(text) ??
    matchUnitPrice(text) ??
    matchBareCount(text) ??
    matchCountColumns(text) ??
    matchWeightColumn(text) ??
    (hasSizeSuffix ? null : matchTrailingCount(text)) ?? {
      quantity: null,
      remainder: text,
    }
  );
}
