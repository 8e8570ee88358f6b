import { plural, t } from '@lingui/core/macro';
import Tag from 'lucide-react-native/icons/tag';
import { Button } from '../../../components/Button';
import { formatNumber } from '../../../i18n/numbers';
import type { ReceiptReview } from './useReceiptReview';

type ReviewFooterProps = {
  review: ReceiptReview;
  isApplying: boolean;
  onApply: () => void;
  onClose: () => void;
  onOpenPrices: () => void;
  onRescan: () => void;
};

function getPricesLabel({ priceChanges, isPriceAccepted }: ReceiptReview) {
  const priceCount = priceChanges.length;
  const acceptedCount = priceChanges.filter(isPriceAccepted).length;
  if (acceptedCount === 0) {
    return plural(priceCount, {
      one: 'Review # new price',
      other: 'Review # new prices',
    });
  }
  const acceptedNumber = formatNumber(acceptedCount);
  return acceptedCount === priceCount
    ? plural(priceCount, {
        one: 'Using # new price',
        other: 'Using # new prices',
      })
    : plural(priceCount, {
        one: `Using ${acceptedNumber} of # new price`,
        other: `Using ${acceptedNumber} of # new prices`,
      });
}

function getApplyLabel(
  { acceptedLineCount }: ReceiptReview,
  isCounted: boolean,
) {
  if (isCounted) return t`Apply changes`;
  return acceptedLineCount > 0
    ? plural(acceptedLineCount, {
        one: 'Apply # match',
        other: 'Apply # matches',
      })
    : t`Save my choices`;
}

export function ReviewFooter({
  review,
  isApplying,
  onApply,
  onClose,
  onOpenPrices,
  onRescan,
}: ReviewFooterProps) {
  const { hasChanges, priceChanges } = review;
  const isCounted = review.lines.some(line => line.listId !== null);
  if (!hasChanges && !isCounted) {
    return review.lines.some(line => line.itemId !== null) ? (
      <Button label={t`Select lines to apply`} disabled onPress={onApply} />
    ) : (
      <Button variant="secondary" label={t`Scan again`} onPress={onRescan} />
    );
  }
  return (
    <>
      {priceChanges.length > 0 && (
        <Button
          variant="text"
          size="compact"
          icon={Tag}
          label={getPricesLabel(review)}
          className="-mb-1 -mt-2"
          onPress={onOpenPrices}
        />
      )}
      {hasChanges ? (
        <Button
          label={getApplyLabel(review, isCounted)}
          busy={isApplying}
          onPress={onApply}
        />
      ) : (
        <Button label={t`Done`} onPress={onClose} />
      )}
    </>
  );
}
