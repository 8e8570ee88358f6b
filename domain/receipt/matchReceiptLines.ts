import { roundDecimal } from '../decimal';
import { SUGGESTION_CATALOG } from '../suggestions';
import { getCatalogLexicon } from './catalogLexicon';
import { findBestItem } from './findBestItem';
import { identifyProduct } from './identifyProduct';
import { indexItems, type MatchableItem } from './itemIndex';
import { copyLexicon, type Lexicon } from './lexicon';
import { parseReceipt, type ReceiptRow } from './parseReceipt';
import { createExactToken, resolveTokens } from './resolveTokens';

/** From a line's `correctionKey` to an item id, or to null for a product that the household does not track. */
export type ReceiptCorrections = Record<string, string | null>;

export type ReceiptMatch = Omit<ReceiptRow, 'description' | 'words'> & {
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

export const PRESELECT_CONFIDENCE = 0.6;
const MIN_GUESS_CONFIDENCE = 0.3;
/** On a receipt whose products have prices, a row without one is often a heading. */
const MISSING_PRICE_FACTOR = 0.75;
/** North American receipts name milk by its fat content alone. */
const MILK_FAT_PATTERN = /(^|\s)([12]|3\.25)%/;
const NO_MATCH = { itemId: null, confidence: 0 };

export function isPreselected(match: ReceiptMatch): boolean {
  return match.confidence >= PRESELECT_CONFIDENCE;
}

/** Keeps sizes and percentages, which tell products apart, and drops product codes and flags. */
function getCorrectionKey({ description }: ReceiptRow): string {
  return description
    .split(/[\s!-$&-/:-@[-`{-~]+/)
    .filter(word =>
      /\d/.test(word) ? !/^\d{3,}$/.test(word) : word.length > 0,
    )
    .join(' ');
}

function identifyRow(lexicon: Lexicon, { words, description }: ReceiptRow) {
  const tokens = resolveTokens(lexicon, words);
  const identification = identifyProduct(lexicon, tokens);
  return !identification && MILK_FAT_PATTERN.test(description)
    ? identifyProduct(lexicon, [...tokens, createExactToken('milk')])
    : identification;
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
  const rows = parseReceipt(lines);
  const hasPrices = rows.some(row => row.price !== null);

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

  return rows.map((row, index) => {
    const { isProduct, price, packCount, unitPrice } = row;
    const correctionKey = isProduct ? getCorrectionKey(row) : null;
    const match = {
      rawLine: lines[index] ?? '',
      isProduct,
      price,
      packCount,
      unitPrice,
      correctionKey,
      isCorrected: false,
      ...NO_MATCH,
    };
    if (correctionKey === null) return match;
    const itemId = correctedIds.get(correctionKey);
    return itemId === undefined
      ? { ...match, ...guessItem(row) }
      : {
          ...match,
          itemId,
          confidence: itemId === null ? 0 : 1,
          isCorrected: true,
        };
  });
}
