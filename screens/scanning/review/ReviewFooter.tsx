import Tag from 'lucide-react-native/icons/tag';
import { Button } from '../../../components/Button';
import { formatCount, formatNumber } from '../../../i18n/numbers';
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
  const prices = formatCount(priceChanges.length, 'new price');
  const acceptedCount = priceChanges.filter(isPriceAccepted).length;
  if (acceptedCount === 0) return `Review ${prices}`;
  return acceptedCount === priceChanges.length
    ? `Using ${prices}`
    : `Using ${formatNumber(acceptedCount)} of ${prices}`;
}

function getApplyLabel(
  { acceptedLineCount }: ReceiptReview,
  isCounted: boolean,
) {
  if (isCounted) return 'Apply changes';
  return acceptedLineCount > 0
    ? `Apply ${formatCount(acceptedLineCount, 'match')}`
    : 'Save my choices';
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
      <Button label="Tick lines to apply" disabled onPress={onApply} />
    ) : (
      <Button variant="secondary" label="Scan again" onPress={onRescan} />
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
        <Button label="Done" onPress={onClose} />
      )}
    </>
  );
}
