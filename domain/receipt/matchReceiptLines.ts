import { roundDecimal } from '../common/decimal';
import { SUGGESTION_CATALOG } from '../catalog/suggestions';
import { getCatalogLexicon } from './catalogLexicon';
import { getCorrectionKey } from './correctionKey';
import { findBestItem } from './findBestItem';
import { identifyProduct } from './identifyProduct';
import { indexItems, type MatchableItem } from './itemIndex';
import {
  copyLexicon,
  findProduct,
  getFamily,
  type Lexicon,
  type Product,
} from './lexicon';
import { parseReceipt, type ReceiptRow } from './parseReceipt';
import { MAJOR_PENALTY } from './penalties';
import { createExactToken, resolveTokens } from './resolveTokens';
import { extractWordsAndInitials } from './tokenizeText';

/** From a line's `correctionKey` to an item id, or to null for a product that the household does not track. */
export type ReceiptCorrections = Record<string, string | null>;

export type ReceiptMatch = Omit<ReceiptRow, 'description'> & {
  rawLine: string;
  /** The best guess, which may be too uncertain to pre-select. */
  itemId: string | null;
  /** From 0 to 1. It is 0 when `itemId` is null. */
  confidence: number;
  /** Equal for the same product on any receipt of one store. Null when the row is not a product. */
  correctionKey: string | null;
  /** A remembered correction decided `itemId`. */
  isCorrected: boolean;
};

const PRESELECT_CONFIDENCE = 0.6;
const MIN_GUESS_CONFIDENCE = 0.3;
/** On a receipt whose products have prices, a row without one is often a heading. */
const MISSING_PRICE_FACTOR = 0.75;
/** North American receipts name milk by its fat content alone. */
const MILK_FAT_PATTERN = /(^|\s)([12]|3\.25)%/;
const VOLUME_PATTERN = /\d ?(ml|l|ltr|litre|fl ?oz)\b/;
const GRAMS_PATTERN = /\d{2} ?(g|gram)\b/;
const NO_MATCH = { itemId: null, confidence: 0 };
const NON_PRODUCT = {
  ...NO_MATCH,
  isProduct: false,
  price: null,
  packCount: null,
  correctionKey: null,
  isCorrected: false,
};

export function isPreselected(match: ReceiptMatch): boolean {
  return match.confidence >= PRESELECT_CONFIDENCE;
}

/** Produce with a volume is a drink or canned ("PEACH 500ML"), and milk with a mass is chocolate or powder. */
function hasUnlikelySize(
  lexicon: Lexicon,
  product: Product,
  { description }: ReceiptRow,
): boolean {
  if (product.isProduce) return VOLUME_PATTERN.test(description);
  const isMilk = getFamily(product) === findProduct(lexicon, ['milk']);
  return isMilk && GRAMS_PATTERN.test(description);
}

function identifyRow(lexicon: Lexicon, row: ReceiptRow) {
  const tokens = resolveTokens(
    lexicon,
    extractWordsAndInitials(row.description),
  );
  const line = identifyProduct(lexicon, tokens, row.packCount === null);
  if (!line && MILK_FAT_PATTERN.test(row.description)) {
    return identifyProduct(lexicon, [...tokens, createExactToken('milk')]);
  }
  return line && hasUnlikelySize(lexicon, line.product, row)
    ? { ...line, confidence: line.confidence * MAJOR_PENALTY }
    : line;
}

/** Returns one match for each of `lines`, in the same order. */
export function matchReceiptLines(
  lines: readonly string[],
  items: readonly MatchableItem[],
  corrections: ReceiptCorrections = {},
): ReceiptMatch[] {
  const activeItems = items.filter(item => !item.archived);
  const activeIds = new Set(activeItems.map(item => item.id));
  const correctedIds = new Map(
    Object.entries(corrections).filter(
      ([, itemId]) => itemId === null || activeIds.has(itemId),
    ),
  );
  const lexicon = copyLexicon(getCatalogLexicon(SUGGESTION_CATALOG));
  const itemIndex = indexItems(lexicon, activeItems);
  const rows = parseReceipt(lines, row =>
    Boolean(correctedIds.get(getCorrectionKey(row))),
  );
  const pricedRows = rows.map(row => row.price !== null);
  const firstPricedIndex = pricedRows.indexOf(true);
  const lastPricedIndex = pricedRows.lastIndexOf(true);
  const hasPrices = firstPricedIndex >= 0;

  const guessItem = (row: ReceiptRow) => {
    const line = identifyRow(lexicon, row);
    const guess = line && findBestItem(lexicon, itemIndex, line);
    if (!guess) return NO_MATCH;
    const factor = hasPrices && row.price === null ? MISSING_PRICE_FACTOR : 1;
    const confidence = roundDecimal(guess.confidence * factor);
    return confidence < MIN_GUESS_CONFIDENCE
      ? NO_MATCH
      : { itemId: guess.itemId, confidence };
  };

  return rows.map((row, index): ReceiptMatch => {
    const rawLine = lines[index] ?? '';
    if (!row.isProduct) return { rawLine, ...NON_PRODUCT };

    const { price, packCount, weight } = row;
    const correctionKey = getCorrectionKey(row);
    const product = {
      rawLine,
      isProduct: true,
      price,
      packCount,
      weight,
      correctionKey,
    };
    const itemId = correctedIds.get(correctionKey);
    if (itemId !== undefined) {
      const confidence = itemId === null ? 0 : 1;
      return { ...product, itemId, confidence, isCorrected: true };
    }
    const guess = guessItem(row);
    const isHeaderOrFooter =
      hasPrices && (index < firstPricedIndex || index > lastPricedIndex);
    return guess.itemId === null && isHeaderOrFooter
      ? { rawLine, ...NON_PRODUCT }
      : { ...product, ...guess, isCorrected: false };
  });
}
