import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { formatCount, formatNumber } from '../../../i18n/numbers';
import type { ReceiptReview } from './useReceiptReview';

export function ReviewSummary({ review }: { review: ReceiptReview }) {
  const productLineCount = review.lines.filter(
    line => line.section !== 'other' || line.isAccepted,
  ).length;
  const hasProducts = productLineCount > 0;
  return (
    <View className="pt-1">
      <RowGroup>
        <ListRow
          leading={
            <IconTile
              icon={ReceiptText}
              tone={hasProducts ? 'primary' : 'warning'}
            />
          }
          title={
            hasProducts
              ? `${formatNumber(review.acceptedLineCount)} of ${formatCount(productLineCount, 'line')} matched`
              : 'No products found'
          }
          caption={
            hasProducts
              ? 'Tap a line to change it. We’ll remember.'
              : 'Scan again with the names and prices in the frame.'
          }
        />
        {review.resemblesEarlierReceipt && (
          <SwitchRow
            title="Count as a new receipt"
            caption="This looks like one you’ve already applied, so we won’t count it twice."
            checked={review.isSeparate}
            onChange={review.setIsSeparate}
          />
        )}
      </RowGroup>
    </View>
  );
}
