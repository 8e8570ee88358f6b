import { plural, t } from '@lingui/core/macro';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { View } from 'react-native';
import { SettingsRow } from '../../../components/SettingsRow';
import { RowGroup } from '../../../components/RowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { isOneOffRow } from '../../../domain/receipt/counting/checkOneOffLines';
import { formatShortDate } from '../../../i18n/dates';
import { formatNumber } from '../../../i18n/numbers';
import { SumCheckRow } from './SumCheckRow';
import type { ReceiptReview } from './useReceiptReview';

export function ReviewSummary({ review }: { review: ReceiptReview }) {
  const productLineCount = review.lines.filter(
    line => line.section !== 'other' || line.isAccepted,
  ).length;
  const matchedNumber = formatNumber(
    review.lines.filter(line => line.isAccepted || isOneOffRow(line)).length,
  );
  const [earlierScan] = review.review.earlierScans;
  const hasProducts = productLineCount > 0;
  return (
    <View className="pt-1">
      <RowGroup>
        <SettingsRow
          icon={ReceiptText}
          tone={hasProducts ? 'primary' : 'warning'}

          title={
            hasProducts
              ? plural(productLineCount, {
                  one: `${matchedNumber} of # line matched`,
                  other: `${matchedNumber} of # lines matched`,
                })
              : t`No products found`
          }
          caption={
            hasProducts
              ? t`Tap a line to change it. We’ll remember.`
              : t`Scan again with the names and prices in the frame.`
          }
        />
        {hasProducts && <SumCheckRow sumCheck={review.review.sumCheck} />}
        {review.resemblesEarlierReceipt && (
          <SwitchRow
            title={t`Count as a new receipt`}
            caption={
              earlierScan
                ? t`This looks like the one you applied on ${{ date: formatShortDate(earlierScan.scannedOn) }}, so we won’t count it twice.`
                : t`Every checked line will be added.`
            }
            checked={review.isSeparate}
            onChange={review.toggleSeparate}
          />
        )}
      </RowGroup>
    </View>
  );
}
