import {
  formatCount,
  formatMoney,
  formatNumber,
  formatPercent,
} from '../../../i18n/numbers';
import { hasPrice, type Item } from '../../../domain/items/item';
import {
  findPriceChange,
  getLinePurchase,
  type ReviewLine,
} from '../../../domain/receipt/reviewLines';
import type { ReceiptPurchase } from '../../../domain/receipt/sumPurchases';
import type { Tone } from '../../../theme/tones';
import type { ReceiptReview } from './useReceiptReview';

export type LineBadge = { label: string; tone: Tone };

const TRAILING_PRICE_PATTERN = /([^@\s])\s+[$£€]?(\d+)[.,](\d{2})$/;

/** Returns the raw line without a trailing amount that the row shows as its price. */
export function getPrintedName({ rawLine, price }: ReviewLine): string {
  return rawLine.replace(
    TRAILING_PRICE_PATTERN,
    (text, prefix: string, whole: string, decimals: string) =>
      Number(`${whole}.${decimals}`) === price ? prefix : text,
  );
}

function getUnassignedTitle({ source, section }: ReviewLine): string {
  if (source !== 'matcher') return 'Ignored';
  return section === 'other' ? 'Not a product' : 'Choose an item';
}

function getConfidenceBadge(line: ReviewLine): LineBadge {
  if (line.source === 'user') return { label: 'Your choice', tone: 'primary' };
  if (line.source === 'correction') {
    return { label: 'Remembered', tone: 'primary' };
  }
  const tone = line.section === 'matched' ? 'primary' : 'warning';
  return { label: formatPercent(line.confidence), tone };
}

/** Names the packs of the item that the list already counts, when they affect the result. */
function getCountBadge(
  { itemId, packCount }: ReceiptPurchase,
  { isAlreadyCounted, countedPacks }: ReceiptReview,
): LineBadge | undefined {
  if (isAlreadyCounted(itemId)) {
    return { label: 'Already counted', tone: 'neutral' };
  }
  const checkedPacks = countedPacks?.checkedPacks.get(itemId) ?? 0;
  const receiptPacks = countedPacks?.receiptPacks.get(itemId) ?? 0;
  if (checkedPacks > receiptPacks + packCount) {
    const label = `You ticked ${formatNumber(checkedPacks)}`;
    return { label, tone: 'warning' };
  }
  if (receiptPacks === 0) return undefined;
  const label = `Adds to ${formatCount(receiptPacks, 'pack')}`;
  return { label, tone: 'neutral' };
}

function getPriceBadge(
  purchase: ReceiptPurchase,
  item: Item,
  review: ReceiptReview,
  currency: string,
): LineBadge | undefined {
  const change = findPriceChange(purchase, item);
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
  if (!item) return { title: getUnassignedTitle(line), badges: [] };
  const linePurchase = getLinePurchase(line, item);
  const { packCount } = linePurchase;
  const title =
    packCount > 1 ? `${item.name} × ${formatNumber(packCount)}` : item.name;
  const isGuess = line.section === 'uncertain' && line.source === 'matcher';
  if (isGuess && !line.isAccepted) {
    return { title: `${title}?`, badges: [getConfidenceBadge(line)] };
  }
  // An unticked line keeps its badges, so that the row keeps its height.
  const purchase =
    review.purchases.find(
      ({ itemId }) => line.isAccepted && itemId === item.id,
    ) ?? linePurchase;
  return {
    title,
    badges: [
      getConfidenceBadge(line),
      getPriceBadge(purchase, item, review, currency),
      getCountBadge(purchase, review),
    ].filter(badge => badge !== undefined),
  };
}
