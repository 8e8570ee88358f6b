import {
  formatCount,
  formatMoney,
  formatNumber,
  formatPercent,
} from '../../../domain/format/numbers';
import { hasPrice, type Item } from '../../../domain/item';
import {
  findPriceChange,
  getLinePurchase,
  type ReviewLine,
} from '../../../domain/receipt/reviewLines';
import type { Tone } from '../../../theme/tones';
import type { ReceiptReview } from './useReceiptReview';

export type LineBadge = { label: string; tone: Tone };

const TRAILING_PRICE_PATTERN = /([^@\s])\s+[$£€]?(\d+)[.,](\d{2})$/;

/** Returns the raw line without a trailing amount that the row shows as its price. */
export function getPrintedName({ rawLine, price }: ReviewLine): string {
  return rawLine.replace(TRAILING_PRICE_PATTERN, (text, prefix: string, whole: string, decimals: string) =>
    Number(`${whole}.${decimals}`) === price ? prefix : text,
  );
}

function getConfidenceBadge(line: ReviewLine): LineBadge {
  if (line.source === 'user') return { label: 'Your choice', tone: 'primary' };
  if (line.source === 'correction') {
    return { label: 'Remembered', tone: 'primary' };
  }
  const tone = line.section === 'matched' ? 'primary' : 'warning';
  return { label: formatPercent(line.confidence), tone };
}

/** Names the packs of `item` that the list already counts, when they affect the result. */
function getCountBadge(
  line: ReviewLine,
  item: Item,
  { isAlreadyCounted, countedPacks, purchases }: ReceiptReview,
): LineBadge | undefined {
  if (isAlreadyCounted(item.id)) {
    return { label: 'Already counted', tone: 'neutral' };
  }
  const checkedPacks = countedPacks?.checkedPacks.get(item.id) ?? 0;
  const receiptPacks = countedPacks?.receiptPacks.get(item.id) ?? 0;
  const { packCount } =
    purchases.find(({ itemId }) => itemId === item.id) ??
    getLinePurchase(line, item);
  if (checkedPacks > receiptPacks + packCount) {
    const label = `You ticked ${formatNumber(checkedPacks)}`;
    return { label, tone: 'warning' };
  }
  if (receiptPacks === 0) return undefined;
  const label = `Adds to ${formatCount(receiptPacks, 'pack')}`;
  return { label, tone: 'neutral' };
}

function getPriceBadge(
  line: ReviewLine,
  item: Item,
  review: ReceiptReview,
  currency: string,
): LineBadge | undefined {
  // A guess would be compared with the price of what may be another product.
  if (line.section === 'uncertain' && !line.isAccepted) return undefined;
  const change = findPriceChange(getLinePurchase(line, item), item);
  if (!change) return undefined;
  if (review.isPriceAccepted(change)) {
    const label = `Now ${formatMoney(change.price, currency)}`;
    return { label, tone: 'primary' };
  }
  const label = hasPrice(item)
    ? `Was ${formatMoney(item.packPrice, currency)}`
    : 'First price';
  return { label, tone: 'warning' };
}

/** Returns the title and badges of a line's row. */
export function describeLine(
  line: ReviewLine,
  review: ReceiptReview,
  currency: string,
): { title: string; badges: LineBadge[] } {
  const item = line.itemId !== null && review.itemsById.get(line.itemId);
  if (!item) {
    const title = line.source === 'matcher' ? 'Choose an item' : 'Ignored';
    return { title, badges: [] };
  }
  const { packCount } = getLinePurchase(line, item);
  const isGuess = line.section === 'uncertain' && line.source === 'matcher';
  const name = isGuess && !line.isAccepted ? `${item.name}?` : item.name;
  return {
    title: packCount > 1 ? `${name} × ${formatNumber(packCount)}` : name,
    badges: [
      getConfidenceBadge(line),
      getPriceBadge(line, item, review, currency),
      getCountBadge(line, item, review),
    ].filter(badge => badge !== undefined),
  };
}
