import { roundDecimal } from '../common/decimal';
import { SUGGESTION_CATALOG } from '../catalog/suggestions';
import type { Language } from '../language/vocabulary';
import { getCatalogLexicon } from './catalogLexicon';
import { getCorrectionKey } from './correctionKey';
import { extractNameWords, findTaxFlags } from './extractNameWords';
import { findBestItem, type ItemGuess } from './findBestItem';
import { identifyProduct } from './identifyProduct';
import { indexItems, type MatchableItem } from './itemIndex';
import {
  copyLexicon,
  findProduct,
  getFamily,
  type Lexicon,
  type Product,
} from './lexicon';
import {
  type ParsedReceipt,
  readReceipt,
  type ReceiptRow,
} from './parseReceipt';
import type { ParsedRow } from './parsing/parseRow';
import { MAJOR_PENALTY } from './penalties';
import { addsUp } from './receipt';
import { createExactToken, resolveTokens } from './resolveTokens';
import { hasPackPrice, hasUsualPack, partitionStaples } from './stapleMatching';
import { getGlossary } from './translation/getGlossary';
import { type Glossary, rewriteText } from './translation/glossary';
import { translateTokens } from './translation/translateName';

/** From a line's `correctionKey` to an item id, or to null for a product that the household does not track. */
export type ReceiptCorrections = Record<string, string | null>;

export type ReceiptMatch = ReceiptRow & {
  rawLine: string;
  /** The best guess, which may be too uncertain to pre-select. */
  itemId: string | null;
  /** The long-term staple on the list that the row also names, when `itemId` is a listed everyday item. */
  listedStapleId?: string;
  /** From 0 to 1. It is 0 when `itemId` is null. */
  confidence: number;
  /** Equal for the same product on any receipt of one store. Null when the row is not a product. */
  correctionKey: string | null;
  /** A remembered correction decided `itemId`. */
  isCorrected: boolean;
};

const PRESELECT_CONFIDENCE = 0.6;
const MIN_CONFIRMABLE_CONFIDENCE = 0.45;
const CONFIRMED_CONFIDENCE = 0.8;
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
  return (
    match.confidence >= PRESELECT_CONFIDENCE && !match.isPossiblyUndelivered
  );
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

/** "CRF" is a Canadian deposit, but a store brand in France. */
function hasFalseFriend(glossary: Glossary | null, { kind, words }: ParsedRow) {
  const isSetAside =
    kind === 'charge' || kind === 'discount' || kind === 'other';
  return isSetAside && words.some(word => glossary?.falseFriends.has(word));
}

function identifyRow(
  glossary: Glossary | null,
  lexicon: Lexicon,
  row: ReceiptRow,
  taxFlags: ReadonlySet<string>,
) {
  const words = extractNameWords(
    rewriteText(glossary, row.description),
    taxFlags,
  );
  const translatedTokens =
    glossary && translateTokens(glossary, lexicon, words);
  const tokens = translatedTokens ?? resolveTokens(lexicon, words);
  const line = identifyProduct(lexicon, tokens, {
    isSoldByWeight: row.packCount === null,
    isHeadLast: !!translatedTokens && glossary?.headPosition === 'first',
  });
  if (!line && MILK_FAT_PATTERN.test(row.description)) {
    return identifyProduct(lexicon, [...tokens, createExactToken('milk')]);
  }
  return line && hasUnlikelySize(lexicon, line.product, row)
    ? { ...line, confidence: line.confidence * MAJOR_PENALTY }
    : line;
}

/** The open list and the price are evidence together: a listed item at its known price confirms a doubtful name. */
function confirmByPrice(confidence: number, row: ReceiptRow, price = 0) {
  return hasPackPrice(row, price) && confidence >= MIN_CONFIRMABLE_CONFIDENCE
    ? Math.max(confidence, CONFIRMED_CONFIDENCE)
    : confidence;
}

function createItemGuesser(
  { rows, sumCheck }: ParsedReceipt,
  items: readonly MatchableItem[],
  listedItemIds: ReadonlySet<string>,
  glossary: Glossary | null,
) {
  const lexicon = copyLexicon(getCatalogLexicon(SUGGESTION_CATALOG));
  const { staples, otherItems } = partitionStaples(items);
  const itemIndex = indexItems(lexicon, otherItems, listedItemIds, glossary);
  const stapleIndex = indexItems(lexicon, staples, listedItemIds);
  const listedPrices = new Map(
    items
      .filter(item => listedItemIds.has(item.id))
      .map(item => [item.id, item.packPrice]),
  );
  const taxFlags = findTaxFlags(rows);
  const hasPrices = rows.some(row => row.price !== null);
  // The priced rows of a receipt that adds up are all of its products.
  const unpricedFactor = addsUp(sumCheck)
    ? MAJOR_PENALTY
    : MISSING_PRICE_FACTOR;

  /** When the row names both, a listed staple wins by its usual pack, or else when only it is listed. */
  function selectGuess(
    row: ReceiptRow,
    everyday: ItemGuess | null,
    staple: ItemGuess | null,
  ): (ItemGuess & Pick<ReceiptMatch, 'listedStapleId'>) | null {
    if (!everyday || !staple) return everyday ?? staple;
    if (
      Math.min(everyday.confidence, staple.confidence) < PRESELECT_CONFIDENCE
    ) {
      return staple.confidence > everyday.confidence ? staple : everyday;
    }
    const isUsualPack = ({ itemId }: ItemGuess) =>
      items.some(item => item.id === itemId && hasUsualPack(row, item));
    if (!listedItemIds.has(staple.itemId)) return everyday;
    if (isUsualPack(staple) && !isUsualPack(everyday)) return staple;
    if (listedItemIds.has(everyday.itemId)) {
      return { ...everyday, listedStapleId: staple.itemId };
    }
    return isUsualPack(everyday) && !isUsualPack(staple) ? everyday : staple;
  }

  return (row: ReceiptRow, isHeaderOrFooter: boolean) => {
    const line = identifyRow(glossary, lexicon, row, taxFlags);
    const guess =
      line &&
      selectGuess(
        row,
        findBestItem(lexicon, itemIndex, line),
        findBestItem(lexicon, stapleIndex, line),
      );
    if (!guess) return NO_MATCH;
    const priceFactor = hasPrices && row.price === null ? unpricedFactor : 1;
    const factor = isHeaderOrFooter ? MAJOR_PENALTY : priceFactor;
    const confidence = confirmByPrice(
      roundDecimal(guess.confidence * factor),
      row,
      listedPrices.get(guess.itemId),
    );
    return confidence < MIN_GUESS_CONFIDENCE
      ? NO_MATCH
      : { ...guess, confidence };
  };
}

/**
 * Returns one match for each of `lines`, in the same order, and how their sum
 * compares with the total. Lines and item names may be in English or in `language`.
 */
export function matchReceipt(
  lines: readonly string[],
  items: readonly MatchableItem[],
  corrections: ReceiptCorrections = {},
  listedItemIds: ReadonlySet<string> = new Set(),
  language: Language = 'en-US',
): { matches: ReceiptMatch[]; receipt: ParsedReceipt } {
  const activeItems = items.filter(item => !item.archived);
  const activeIds = new Set(activeItems.map(item => item.id));
  const correctedIds = new Map(
    Object.entries(corrections).filter(
      ([, itemId]) => itemId === null || activeIds.has(itemId),
    ),
  );
  const glossary = getGlossary(language);
  const receipt = readReceipt(
    lines,
    row =>
      Boolean(correctedIds.get(getCorrectionKey(row))) ||
      hasFalseFriend(glossary, row),
  );
  const guessItem = createItemGuesser(
    receipt,
    activeItems,
    listedItemIds,
    glossary,
  );
  const pricedRows = receipt.rows.map(row => row.price !== null);
  const firstPricedIndex = pricedRows.indexOf(true);
  const lastPricedIndex = pricedRows.lastIndexOf(true);

  const matches = receipt.rows.map((row, index): ReceiptMatch => {
    const rawLine = lines[index] ?? '';
    const nonProduct = {
      rawLine,
      description: row.description,
      ...NON_PRODUCT,
    };
    if (!row.isProduct) return nonProduct;

    const correctionKey = getCorrectionKey(row);
    const product = { ...row, rawLine, correctionKey };
    const itemId = correctedIds.get(correctionKey);
    if (itemId !== undefined) {
      const confidence = itemId === null ? 0 : 1;
      return { ...product, itemId, confidence, isCorrected: true };
    }
    const isHeaderOrFooter =
      firstPricedIndex >= 0 &&
      (index < firstPricedIndex || index > lastPricedIndex);
    const guess = guessItem(row, isHeaderOrFooter);
    return guess.itemId === null && isHeaderOrFooter
      ? nonProduct
      : { ...product, ...guess, isCorrected: false };
  });
  return { matches, receipt };
}

/** Returns the matches of `matchReceipt`. */
export function matchReceiptLines(
  ...parameters: Parameters<typeof matchReceipt>
): ReceiptMatch[] {
  return matchReceipt(...parameters).matches;
}
