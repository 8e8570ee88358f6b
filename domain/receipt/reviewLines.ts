import { multiplyDecimal } from '../common/decimal';
import type { Item } from '../items/item';
import { MAX_NAME_LENGTH, MAX_PRICE } from '../limits';
import { getCorrectionKey } from './correctionKey';
import { estimatePackCount } from './estimatePackCount';
import {
  isPreselected,
  type ReceiptCorrections,
  type ReceiptMatch,
} from './matchReceiptLines';
import { parseRow } from './parsing/parseRow';
import { type ReceiptPurchase, sumPurchases } from './sumPurchases';

export type ReviewSection = 'matched' | 'uncertain' | 'untracked' | 'other';

/** A receipt line with the user's edits. */
export type ReviewLine = Pick<
  ReceiptMatch,
  'rawLine' | 'itemId' | 'confidence' | 'price' | 'packCount' | 'weight'
> & {
  index: number;
  /** Set by the matcher and never changed, so that an edit moves no row. */
  section: ReviewSection;
  correctionKey: string;
  /** `packCount` is then null until the user sets it. */
  isWeighed: boolean;
  isAccepted: boolean;
  /** What decided `itemId`: the matcher, a remembered correction, or the user in this review. */
  source: 'matcher' | 'correction' | 'user';
};

export type PriceChange = { item: Item; price: number };

const LETTER_PATTERN = /\p{L}/u;

function getSection(match: ReceiptMatch): ReviewSection {
  if (!match.isProduct) return 'other';
  if (match.itemId === null) return 'untracked';
  return isPreselected(match) ? 'matched' : 'uncertain';
}

/** Reads a row that the parser set aside as if it were a product, in case the user assigns it. */
function parseAsProduct(rawLine: string) {
  const row = parseRow(rawLine);
  return {
    correctionKey: getCorrectionKey(row),
    price: row.amount !== null && row.amount > 0 ? row.amount : null,
    packCount: (row.quantity?.kind === 'count' && row.quantity.count) || 1,
  };
}

export function createReviewLine(
  match: ReceiptMatch,
  index: number,
): ReviewLine {
  const { rawLine, itemId, confidence, price, packCount, weight } = match;
  const { correctionKey } = match;
  return {
    index,
    rawLine,
    itemId,
    confidence,
    weight,
    ...(correctionKey === null
      ? parseAsProduct(rawLine)
      : { correctionKey, price, packCount }),
    section: getSection(match),
    isWeighed: match.isProduct && packCount === null,
    isAccepted: isPreselected(match),
    source: match.isCorrected ? 'correction' : 'matcher',
  };
}

/** Assigns `itemId` to `target` and its unedited repeats. A null `itemId` ignores them. */
export function assignItem(
  lines: readonly ReviewLine[],
  target: ReviewLine,
  itemId: string | null,
): ReviewLine[] {
  const isRepeat = (line: ReviewLine) =>
    line.source !== 'user' &&
    line.section === target.section &&
    line.correctionKey === target.correctionKey &&
    line.price === target.price;
  return lines.map(line =>
    line.index === target.index || isRepeat(line)
      ? { ...line, itemId, isAccepted: itemId !== null, source: 'user' }
      : line,
  );
}

/** Goods sold by weight have no pack price. */
export function getLinePurchase(line: ReviewLine, item: Item): ReceiptPurchase {
  const packCount = line.packCount ?? estimatePackCount(line, item);
  const price = multiplyDecimal(line.price ?? 0, 1 / packCount);
  const isValidPrice = !line.isWeighed && price > 0 && price <= MAX_PRICE;
  return { itemId: item.id, packCount, unitPrice: isValidPrice ? price : null };
}

export function sumAcceptedLines(
  lines: readonly ReviewLine[],
  itemsById: ReadonlyMap<string, Item>,
): ReceiptPurchase[] {
  return sumPurchases(
    lines.flatMap(line => {
      const item = line.itemId !== null && itemsById.get(line.itemId);
      return item && line.isAccepted ? getLinePurchase(line, item) : [];
    }),
  );
}

export function findPriceChange(
  { unitPrice }: ReceiptPurchase,
  item: Item | undefined,
): PriceChange | undefined {
  if (!item || unitPrice === null || unitPrice === item.packPrice) return;
  return { item, price: unitPrice };
}

/** Unticking is not a correction: the line may be right, and bought for someone else. */
function isCorrection(line: ReviewLine): boolean {
  if (line.source === 'matcher') {
    return line.section === 'uncertain' && line.isAccepted;
  }
  return line.isAccepted || line.itemId === null;
}

/**
 * Returns the corrections to remember, including the remembered ones that were
 * used. A key that names several items, such as "GROCERY", is left out.
 */
export function collectCorrections(
  lines: readonly ReviewLine[],
): ReceiptCorrections {
  const isMemorable = ({ correctionKey, itemId }: ReviewLine) =>
    correctionKey.length <= MAX_NAME_LENGTH &&
    LETTER_PATTERN.test(correctionKey) &&
    lines.every(
      other => other.correctionKey !== correctionKey || other.itemId === itemId,
    );
  return Object.fromEntries(
    lines
      .filter(line => isCorrection(line) && isMemorable(line))
      .map(line => [line.correctionKey, line.itemId]),
  );
}
