import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Badge } from '../../../components/Badge';
import { Checkbox } from '../../../components/Checkbox';
import { ListRow } from '../../../components/ListRow';
import { formatMoney } from '../../../i18n/numbers';
import { isOneOffRow } from '../../../domain/receipt/counting/checkOneOffLines';
import { getPricePaid } from '../../../domain/receipt/receipt';
import type { ReviewLine } from '../../../domain/receipt/review/reviewLines';
import { getPrintedName, type LineBadge } from './describeLine';
import type { ReceiptReview } from './useReceiptReview';

type ReviewLineRowProps = {
  line: ReviewLine;
  title: string;
  badges: readonly LineBadge[];
  currency: string;
  onChange: ReceiptReview['updateLine'];
  onOpen: (index: number) => void;
};

/** `badges` is a new array on each render, and a label determines its tone. */
function toComparableProps({ badges, ...props }: ReviewLineRowProps) {
  return { ...props, badgeLabels: badges.map(badge => badge.label).join() };
}

export const ReviewLineRow = memo(
  function ReviewLineRow({
    line,
    title,
    badges,
    currency,
    onChange,
    onOpen,
  }: ReviewLineRowProps) {
    const { index, text, itemId, isAccepted } = line;
    const price = getPricePaid(line);
    const priceText = price === null ? undefined : formatMoney(price, currency);
    return (
      <ListRow
        accessibilityHint={t`Change this line`}
        title={title}
        caption={getPrintedName(line)}
        value={priceText}
        badge={badges.map(badge => (
          <View key={badge.label} className="max-w-full py-px">
            <Badge {...badge} />
          </View>
        ))}
        chevron
        onPress={() => onOpen(index)}
        leadingControl={
          <Checkbox
            label={text}
            checked={isAccepted || isOneOffRow(line)}
            onChange={checked =>
              itemId === null || line.isConfirmed
                ? onOpen(index)
                : onChange(index, { isAccepted: checked })
            }
          />
        }
      />
    );
  },
  (previous, next) =>
    shallow(toComparableProps(previous), toComparableProps(next)),
);
