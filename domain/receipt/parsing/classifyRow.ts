import { distance } from 'fastest-levenshtein';
import { extractWords } from '../tokenizeText';
import type { ParsedRow, RowKind } from './parseRow';
import { createWordSet } from './wordSets';

const TOTAL_LABELS = [...createWordSet('total')];
const SUBTOTAL_LABELS = [...createWordSet('subtotal')];
const UNAVAILABLE_LABELS = [...createWordSet('unavailable')];
const TOTAL_FILLER_WORDS = createWordSet('totalFiller');
const TAX_WORDS = createWordSet('tax');
const TAX_INCLUDED_WORDS = createWordSet('taxIncluded');
const TAX_EXCLUDED_WORDS = createWordSet('taxExcluded');
const CHARGE_WORDS = createWordSet('charge');
const DISCOUNT_WORDS = createWordSet('discount');
const NON_PRODUCT_WORDS = createWordSet('nonProduct');
const ADMINISTRATIVE_WORDS = createWordSet('administrative');
const LEADING_WORDS = createWordSet('leading');
const HEADER_WORDS = createWordSet('header');
const DETAIL_WORDS = createWordSet('detail', 'count', 'each');

/** A price for reference: "¤2.99 ea or 2/ ¤5.00", "¤1.99 lmt 4". */
const PRICE_NOTE_PATTERN = /^(?:@ )?¤[\d.]+ \/? ?(?:ea\b|[li1]\S{1,3}t\b)/;
/** An offer with no price after it: "any 3 for ¤2.00". */
const OFFER_PATTERN = /(?:^| )\d{1,2} ?(?:\/|for) ¤[\d.]+[^¤]*$/;
/** The price of the row above: "was ¤2.19 now ¤1.49". */
export const REDUCED_PRICE_PATTERN = /^ ?was\b.* now /;
const WEIGHT_UNIT_PATTERN = /\d ?(?:k[g9q]|[l1i]bs?|oz|g)\b/;
/** A gross or tare weight, whatever its label reads as: "-0.010 kg lare". */
const SCALE_READING_PATTERN = /^-?\d{1,2}\.\d{3} ?kg/;
/** A name without a word of three letters: "V8", "M&M", "7UP", or one in Chinese, Japanese or Korean. */
const SHORT_NAME_PATTERN =
  /^ ?(?:\d{4,14} )?(?:[a-z]\d\b|[a-z] ?& ?[a-z]|\dup\b)|[\u3040-\ud7af]/;
const AISLE_HEADING_PATTERN = /^[>»]{2}/;
const TIME_PATTERN = /\d:\d\d/;
const MAX_FLAG_LENGTH = 2;
/** A label tolerates one misread letter in this many. */
const LETTERS_PER_EDIT = 5;

function hasWordOf(words: readonly string[], wordSet: ReadonlySet<string>) {
  return words.some(word => wordSet.has(word));
}

/** Compares without spaces, because recognition splits labels: "BAL ANCE". */
function spellsLabel(words: readonly string[], labels: readonly string[]) {
  const text = words.join('');
  return labels.some(
    label =>
      Math.abs(label.length - text.length) <= 1 &&
      distance(label, text) <= Math.floor(label.length / LETTERS_PER_EDIT),
  );
}

function classifySummary(words: readonly string[]): RowKind | null {
  const isBeforeTax = hasWordOf(words, TAX_EXCLUDED_WORDS);
  const qualifiesTax = isBeforeTax || hasWordOf(words, TAX_INCLUDED_WORDS);
  const isTaxQualifier = (word: string) =>
    qualifiesTax &&
    [TAX_WORDS, TAX_INCLUDED_WORDS, TAX_EXCLUDED_WORDS].some(wordSet =>
      wordSet.has(word),
    );
  const labelWords = words.filter(
    word => !TOTAL_FILLER_WORDS.has(word) && !isTaxQualifier(word),
  );
  const longWords = labelWords.filter(word => word.length > MAX_FLAG_LENGTH);
  const hasLabel = (labels: readonly string[]) =>
    [words, labelWords, longWords].some(part => spellsLabel(part, labels));
  if (hasLabel(SUBTOTAL_LABELS)) return 'subtotal';
  // "TOTAL INCLUDES GST 1.08" states the tax, but is then the smaller total.
  if (hasLabel(TOTAL_LABELS)) return isBeforeTax ? 'subtotal' : 'total';
  return hasWordOf(words, TAX_WORDS) ? 'tax' : null;
}

function isNonProduct(words: readonly string[], amount: number | null) {
  const isAdministrative = (word: string) =>
    ADMINISTRATIVE_WORDS.has(word) || word.length <= MAX_FLAG_LENGTH;
  return (
    hasWordOf(words, NON_PRODUCT_WORDS) ||
    LEADING_WORDS.has(words[0] ?? '') ||
    (hasWordOf(words, ADMINISTRATIVE_WORDS) && words.every(isAdministrative)) ||
    (amount === null && hasWordOf(words, HEADER_WORDS))
  );
}

function classifyNamedRow(
  text: string,
  { words, amount }: Omit<ParsedRow, 'kind'>,
): RowKind {
  // In "TAX ¤0.42 BAL ¤18.20" the last amount has a label of its own.
  const lastLabel = extractWords(text.split('¤').at(-2) ?? '');
  const summaryKind =
    classifySummary(words) === 'tax' && lastLabel.length > 0
      ? (classifySummary(lastLabel) ?? 'tax')
      : classifySummary(words);
  if (summaryKind) return summaryKind;

  const allWords = extractWords(text);
  const joinedWords = allWords.join('');
  if (UNAVAILABLE_LABELS.some(label => joinedWords.includes(label))) {
    return 'unavailable';
  }
  if (hasWordOf(allWords, DISCOUNT_WORDS)) {
    return allWords.includes('total') ? 'other' : 'discount';
  }
  if (hasWordOf(allWords, CHARGE_WORDS)) return 'charge';
  return isNonProduct(allWords, amount) ? 'other' : 'product';
}

/** `text` is the row with marked amounts and without its quantity. */
export function classifyRow(
  text: string,
  row: Omit<ParsedRow, 'kind'>,
): RowKind {
  const { description, words, amount, quantity } = row;
  const hasName =
    SHORT_NAME_PATTERN.test(description) ||
    words.some(
      word =>
        word.length > MAX_FLAG_LENGTH &&
        !DETAIL_WORDS.has(word) &&
        !(quantity && word === 'price'),
    );
  if (amount !== null && amount < 0) {
    return words.includes('total') ? 'other' : 'discount';
  }
  if (!hasName && TIME_PATTERN.test(text)) return 'other';
  if (amount === null && AISLE_HEADING_PATTERN.test(text)) return 'other';
  if (quantity && !hasName) return 'detail';
  const isWeightNote =
    !hasName &&
    (hasWordOf(words, DETAIL_WORDS) ||
      (amount === null && WEIGHT_UNIT_PATTERN.test(text)));
  const isPriceNote = PRICE_NOTE_PATTERN.test(text) || OFFER_PATTERN.test(text);
  const isScaleNote = amount === null && SCALE_READING_PATTERN.test(text);
  if (!quantity && (isWeightNote || isPriceNote || isScaleNote)) return 'note';
  if (REDUCED_PRICE_PATTERN.test(text)) return 'detail';
  if (!hasName && words.length === 0)
    return amount === null ? 'note' : 'detail';
  return classifyNamedRow(text, row);
}
