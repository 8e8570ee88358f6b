import { plural } from '@lingui/core/macro';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../i18n/numbers';
import { formatTotal, formatUnpricedCount } from '../../../i18n/shoppingList';
import { useAppSelector } from '../../../hooks/useAppSelector';
import type { ListTotals } from '../../../domain/shopping/listTotals';
import { joinCaptions } from '../../../i18n/lists';
import type { AppState } from '../../../store/AppState';
import { selectCurrency } from '../../../store/selectors/records';
import { selectListTotals } from '../../../store/selectors/shopping';

type ListTotalProps = {
  className?: string;
  /** Replaces the count of lines, for a view that joins some. */
  selectCounts?: (
    state: AppState,
  ) => Pick<ListTotals, 'checkedLineCount' | 'lineCount'> | null;
};

export function ListTotal({
  className,
  selectCounts = selectListTotals,
}: ListTotalProps) {
  const currency = useAppSelector(selectCurrency);
  const counts = useAppSelector(selectCounts);
  const totals = useAppSelector(selectListTotals);
  if (!totals || !counts) return null;

  const { checkedLineCount, lineCount } = counts;
  const totalCount = formatNumber(lineCount);
  const caption = joinCaptions([
    plural(checkedLineCount, {
      one: `# of ${totalCount} checked`,
      other: `# of ${totalCount} checked`,
    }),
    formatUnpricedCount(totals),
  ]);
  return (
    <View accessible className={className}>
      <Text variant="bodyStrong">{formatTotal(totals, currency)}</Text>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </View>
  );
}
