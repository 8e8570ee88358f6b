import Tag from 'lucide-react-native/icons/tag';
import { Button } from '../../../components/Button';
import { formatCount, formatNumber } from '../../../i18n/numbers';
import type { ReceiptReview } from './useReceiptReview';

type ReviewFooterProps = {
  review: ReceiptReview;
  isApplying: boolean;
  onApply: () => void;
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

export function ReviewFooter({
  review,
  isApplying,
  onApply,
  onOpenPrices,
  onRescan,
}: ReviewFooterProps) {
  const { acceptedLineCount, hasAssignments, priceChanges } = review;
  if (acceptedLineCount === 0 && !hasAssignments) {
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
      <Button
        label={
          acceptedLineCount > 0
            ? `Apply ${formatCount(acceptedLineCount, 'match')}`
            : 'Save my choices'
        }
        busy={isApplying}
        onPress={onApply}
      />
    </>
  );
}
