import { multiplyDecimal } from '../../common/decimal';
import { groupBy } from '../../common/sections';
import type { Item } from '../../items/item';
import { MAX_NAME_LENGTH, MAX_PRICE } from '../../limits';
import { getCorrectionKey } from '../correctionKey';
import type { ReceiptCorrections } from '../matchReceiptLines';
import type { Packs, ReceiptLine } from '../receipt';
import { isUnusualAmount, measurePacks } from './measurePacks';

/** `unusual` lines name their item clearly, but their amount needs a look. `oneOff` lines check a one-off line of the list. `confirmed` lines are in stock and cannot change. */
export type ReviewSection =
  | 'unusual'
  | 'matched'
  | 'uncertain'
  | 'oneOff'
  | 'untracked'
  | 'confirmed'
  | 'other';

/** A receipt line with the user's edits. `packs` is set whenever `itemId` is, in the item's current unit. */
export type ReviewLine = ReceiptLine & {
  index: number;
  /** Never changed, so that an edit moves no row. */
  section: ReviewSection;
  confidence: number;
  /** Set only by the matcher. */
  listedStapleId?: string;
  isAccepted: boolean;
  /** What decided `itemId`: the matcher, a remembered correction, an earlier review of this receipt, or the user in this one. */
  source: 'matcher' | 'correction' | 'earlierReview' | 'user';
};

export type PriceChange = {
  item: Item;
  price: number;
  /** Far from the known price, so it is accepted only on its own. */
  isUnusual: boolean;
};

/** Assigns `item` to `target` and its unedited repeats. A null `item` ignores them. */
export function assignItem(
  lines: readonly ReviewLine[],
  target: ReviewLine,
  item: Item | null,
): ReviewLine[] {
  const key = getCorrectionKey(target);
  const isRepeat = (line: ReviewLine) =>
    line.source !== 'user' &&
    line.section === target.section &&
    line.itemId === target.itemId &&
    line.price === target.price &&
    getCorrectionKey(line) === key;
  const measureLine = (line: ReviewLine, assignedItem: Item): Packs => {
    const packs = measurePacks(line, assignedItem);
    const count = line.hasEditedPacks ? line.packs?.count : undefined;
    return { ...packs, count: count ?? packs.count };
  };
  return lines.map(line =>
    !line.isConfirmed && (line.index === target.index || isRepeat(line))
      ? {
          ...line,
          itemId: item && item.id,
          packs: item && measureLine(line, item),
          surplus: undefined,
          isAccepted: item !== null,
          source: 'user',
        }
      : line,
  );
}

/** Returns the price of one of the line's packs, or null when it has no valid one. */
export function getPackPrice({
  price,
  packs,
}: Pick<ReceiptLine, 'price' | 'packs'>): number | null {
  const packPrice = price && packs && multiplyDecimal(price, 1 / packs.count);
  return packPrice && packPrice <= MAX_PRICE ? packPrice : null;
}

/** Returns the new price of the item's usual pack. Weighed goods and other sizes give none, nor do lines that disagree. */
export function findPriceChange(
  itemLines: readonly ReviewLine[],
  item: Item,
): PriceChange | undefined {
  const prices = new Set(
    itemLines
      .filter(line => line.packCount && line.packs?.size === item.packSize)
      .flatMap(line => getPackPrice(line) ?? []),
  );
  const [price] = prices;
  if (price === undefined || prices.size > 1 || price === item.packPrice)
    return;
  const { packSize: size, unit } = item;
  const packs = { count: 1, size, unit, usualSize: size };
  return { item, price, isUnusual: isUnusualAmount(price, packs, item) };
}

/** Returns the accepted lines that applying can change. */
export function getAcceptedLines(lines: readonly ReviewLine[]): ReviewLine[] {
  return lines.filter(line => line.isAccepted && !line.isConfirmed);
}

export function listPriceChanges(
  lines: readonly ReviewLine[],
  itemsById: ReadonlyMap<string, Item>,
): PriceChange[] {
  const linesByItemId = groupBy(getAcceptedLines(lines), line => line.itemId);
  return [...linesByItemId].flatMap(([itemId, itemLines]) => {
    const item = itemsById.get(itemId ?? '');
    return (item && findPriceChange(itemLines, item)) ?? [];
  });
}

/** Unchecking is not a correction: the line may be right, and bought for someone else. */
function isCorrection(line: ReviewLine): boolean {
  if (line.source === 'earlierReview') return false;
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
  return Object.fromEntries(
    [...groupBy(lines, getCorrectionKey)].flatMap(([key, keyLines]) => {
      const itemIds = new Set(keyLines.map(line => line.itemId));
      const isMemorable =
        key.length <= MAX_NAME_LENGTH &&
        /\p{L}/u.test(key) &&
        itemIds.size === 1 &&
        keyLines.some(isCorrection);
      return isMemorable ? [[key, keyLines[0]?.itemId ?? null]] : [];
    }),
  );
}
