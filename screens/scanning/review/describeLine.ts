import { t } from '@lingui/core/macro';
import { multiplyDecimal } from '../../../domain/common/decimal';
import { hasPrice, type Item } from '../../../domain/items/item';
import { isOneOffRow } from '../../../domain/receipt/counting/checkOneOffLines';
import { convertPacks } from '../../../domain/receipt/counting/countedLines';
import { splitSurplus } from '../../../domain/receipt/counting/splitSurplus';
import type { Packs } from '../../../domain/receipt/receipt';
import {
  estimatePackPrice,
  isEstimated,
  isUnusualAmount,
} from '../../../domain/receipt/review/measurePacks';
import {
  findPriceChange,
  type ReviewLine,
} from '../../../domain/receipt/review/reviewLines';
import { joinLabels } from '../../../i18n/lists';
import {
  formatMoney,
  formatNumber,
  formatPercent,
  formatWithUnit,
} from '../../../i18n/numbers';
import type { Tone } from '../../../theme/tones';
import type { ReceiptReview } from './useReceiptReview';

export type LineBadge = { label: string; tone: Tone };

const TRAILING_PRICE_PATTERN = /([^@\s])\s+[$£€]?(\d+)[.,](\d{2})$/;

/** Returns the printed line without a trailing amount that the row shows as its price. */
export function getPrintedName({ text, price }: ReviewLine): string {
  return text.replace(
    TRAILING_PRICE_PATTERN,
    (match, prefix: string, whole: string, decimals: string) =>
      Number(`${whole}.${decimals}`) === price ? prefix : match,
  );
}

function getUnassignedTitle(line: ReviewLine): string {
  const { source, section } = line;
  if (isOneOffRow(line)) return t`One-off`;
  if (source === 'user' || source === 'correction')
    return t({ message: 'Ignored', context: 'a receipt line' });
  return section === 'other' ? t`Not a product` : t`Choose an item`;
}

/** Names the size only when it is not the usual one. */
function formatTitle(item: Item, { count, size }: Packs): string {
  const name =
    size === item.packSize
      ? item.name
      : joinLabels([item.name, formatWithUnit(size, item.unit)]);
  return count > 1 ? `${name} × ${formatNumber(count)}` : name;
}

function getSourceBadge(line: ReviewLine): LineBadge | undefined {
  switch (line.source) {
    case 'user':
      return { label: t`Your choice`, tone: 'primary' };
    case 'correction':
      return {
        label: t({
          message: 'Remembered',
          comment: 'Badge: an earlier correction decided this receipt line',
        }),
        tone: 'primary',
      };
    case 'earlierReview':
      return line.listId === null
        ? undefined
        : { label: t`Already counted`, tone: 'neutral' };
    case 'matcher':
      return {
        label: formatPercent(line.confidence),
        tone: line.section === 'uncertain' ? 'warning' : 'primary',
      };
  }
}

function getAmountBadge(
  line: ReviewLine,
  packs: Packs,
  item: Item,
  currency: string,
): LineBadge | undefined {
  if (isUnusualAmount(line.price, packs, item)) {
    const packPrice = estimatePackPrice(packs.size, item);
    const label =
      line.price && packPrice > 0
        ? t`Usually ${{ price: formatMoney(multiplyDecimal(packPrice, packs.count), currency) }}`
        : t`Usually ${{ quantity: formatWithUnit(item.packSize, item.unit) }}`;
    return { label, tone: 'warning' };
  }
  if (
    line.section === 'unusual' &&
    line.source !== 'user' &&
    !line.hasEditedPacks
  ) {
    return { label: t`Amount hard to read`, tone: 'warning' };
  }
  return isEstimated(line, item) && !line.hasEditedPacks
    ? { label: t`Estimated amount`, tone: 'warning' }
    : undefined;
}

function getPriceBadge(
  line: ReviewLine,
  item: Item,
  review: ReceiptReview,
  currency: string,
): LineBadge | undefined {
  // An unchecked line keeps its badges, so that the row keeps its height.
  const ownChange = findPriceChange([line], item);
  const change =
    ownChange && line.isAccepted
      ? review.priceChanges.find(other => other.item === item)
      : ownChange;
  if (!change) return undefined;
  if (review.isPriceAccepted(change)) {
    const label = t`Now ${{ price: formatMoney(change.price, currency) }}`;
    return { label, tone: 'primary' };
  }
  if (change.isUnusual) return undefined;
  const label = hasPrice(item)
    ? t`Was ${{ price: formatMoney(item.packPrice, currency) }}`
    : t`First price`;
  return { label, tone: 'warning' };
}

/** Returns the title and badges of a line's row. */
export function describeLine(
  line: ReviewLine,
  review: ReceiptReview,
  currency: string,
): { title: string; badges: LineBadge[] } {
  const { packs } = line;
  const item = review.itemsById.get(line.itemId ?? '');
  if (!item || !packs) return { title: getUnassignedTitle(line), badges: [] };
  const title = joinLabels(
    splitSurplus(line).flatMap(share => {
      const shareItem = review.itemsById.get(share.itemId ?? '');
      return shareItem && share.packs
        ? formatTitle(shareItem, convertPacks(share.packs, shareItem))
        : [];
    }),
  );
  const isGuess =
    line.section === 'uncertain' && line.source !== 'user' && !line.isAccepted;
  const amountBadges =
    isGuess || line.isConfirmed
      ? []
      : [
          getPriceBadge(line, item, review, currency) ??
            getAmountBadge(line, packs, item, currency),
        ];
  return {
    title: isGuess
      ? t({
          message: `${{ itemName: title }}?`,
          comment: 'A guess at the item on a receipt line',
        })
      : title,
    badges: [getSourceBadge(line), ...amountBadges].filter(
      badge => badge !== undefined,
    ),
  };
}
