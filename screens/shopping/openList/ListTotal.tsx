import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../i18n/numbers';
import { formatTotal, formatUnpricedCount } from '../../../i18n/shoppingList';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectCurrency } from '../../../store/selectors/records';
import {
  selectLineCount,
  selectListTotals,
} from '../../../store/selectors/shopping';

export function ListTotal({ className }: { className?: string }) {
  const currency = useAppSelector(selectCurrency);
  const lineCount = useAppSelector(selectLineCount);
  const totals = useAppSelector(selectListTotals);
  if (!totals) return null;

  const captionParts = [
    `${formatNumber(totals.checkedLineCount)} of ${formatNumber(lineCount)} ticked`,
    formatUnpricedCount(totals),
  ];
  return (
    <View accessible className={className}>
      <Text variant="bodyStrong">{formatTotal(totals, currency)}</Text>
      <Text variant="caption" color="textSecondary">
        {captionParts.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
