import type { Item } from '../../items/item';
import type { Language } from '../../language/vocabulary';
import { indexItemsById, type Records } from '../../records';
import {
  isPreselected,
  matchReceipt,
  type ReceiptMatch,
} from '../matchReceiptLines';
import { findStamps } from '../parsing/findStamps';
import { MAX_ROW_LENGTH, parseRow } from '../parsing/parseRow';
import type { PrintedLine, ReceiptHeader } from '../receipt';
import { isUnusualAmount, measurePacks } from './measurePacks';
import type { ReviewLine, ReviewSection } from './reviewLines';

export type ScannedReceipt = ReceiptHeader & { lines: ReviewLine[] };

/** Four or more digits that are no size and no amount. They may be part of a card number. */
const CODE_PATTERN = /(?<![\d.,])\d{4,}(?![.,]?\d| ?(?:g|ml)\b|$)|\d{7,}/gi;

function removeCodes(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .slice(0, MAX_ROW_LENGTH)
    .replace(CODE_PATTERN, ' ')
    .replace(/ +/g, ' ')
    .trim();
}

/** A row that the parser set aside is read as a product too, in case the user assigns it. */
function toPrintedLine(match: ReceiptMatch): PrintedLine {
  const { rawLine, price, packCount, weight, isCountPossibleSize } = match;
  const text = removeCodes(rawLine);
  const description = match.description.replace(/\b\d{4,}\b/g, ' ');
  if (match.isProduct) {
    return {
      text,
      description,
      price,
      packCount,
      ...(match.discount && { discount: match.discount }),
      ...(weight && { weight }),
      ...(isCountPossibleSize && { isCountPossibleSize }),
    };
  }
  const { amount, quantity } = parseRow(rawLine);
  return {
    text,
    description,
    price: amount !== null && amount > 0 ? amount : null,
    packCount: (quantity?.kind === 'count' && quantity.count) || 1,
  };
}

function getSection(match: ReceiptMatch, isUnusual: boolean): ReviewSection {
  if (!match.isProduct) return 'other';
  if (match.itemId === null) return 'untracked';
  if (!isPreselected(match)) return 'uncertain';
  return isUnusual || match.isAmountDoubtful ? 'unusual' : 'matched';
}

function createReviewLine(
  match: ReceiptMatch,
  index: number,
  item: Item | undefined,
): ReviewLine {
  const printedLine = toPrintedLine(match);
  const packs = item ? measurePacks(printedLine, item) : null;
  const section = getSection(
    match,
    !!item && !!packs && isUnusualAmount(match.price, packs, item),
  );
  return {
    ...printedLine,
    index,
    section,
    itemId: match.itemId,
    listedStapleId: match.listedStapleId,
    packs,
    hasEditedPacks: false,
    listId: null,
    isConfirmed: false,
    confidence: match.confidence,
    isAccepted: section === 'matched',
    source: match.isCorrected ? 'correction' : 'matcher',
  };
}

/** Reads `rawLines` as a receipt that was never scanned before. */
export function scanReceipt(
  rawLines: readonly string[],
  { items, receiptCorrections, openList }: Records,
  language?: Language,
): ScannedReceipt {
  const { matches, receipt } = matchReceipt(
    rawLines,
    items,
    receiptCorrections,
    new Set(openList?.lines.flatMap(line => line.itemId ?? [])),
    language,
  );
  const itemsById = indexItemsById(items);
  const { sumCheck, totals } = receipt;
  return {
    stamps: findStamps(rawLines),
    totals,
    sumCheck: sumCheck && {
      total: sumCheck.total,
      unaccountedAmount: sumCheck.unaccountedAmount,
    },
    lines: matches.map((match, index) =>
      createReviewLine(match, index, itemsById.get(match.itemId ?? '')),
    ),
  };
}
