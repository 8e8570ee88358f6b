import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { formatBudget, formatMoney } from '../../../i18n/numbers';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectCurrency } from '../../../store/selectors/records';
import {
  selectListBudget,
  selectListTotals,
} from '../../../store/selectors/shopping';

export function BudgetCard() {
  const currency = useAppSelector(selectCurrency);
  const budget = useAppSelector(selectListBudget);
  const totals = useAppSelector(selectListTotals);
  if (!totals) return null;

  const { usedBudget, usedSavings, remainingBudget } = totals;
  const isOver = remainingBudget < 0;
  const tone = isOver ? 'danger' : 'primary';
  const difference = formatMoney(Math.abs(remainingBudget), currency);

  return (
    <Card accessible className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="shrink">
          <Text variant="caption" color="textSecondary">
            Extra budget used
          </Text>
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <Text variant="figure">{formatMoney(usedBudget, currency)}</Text>
            <Text variant="caption" color="textSecondary">
              {`of ${formatBudget(budget, currency)}`}
            </Text>
          </View>
        </View>
        <Badge
          tone={tone}
          label={`${difference} ${isOver ? 'over' : 'left'}`}
        />
      </View>
      <ProgressBar
        progress={isOver ? 1 : usedBudget / budget}
        color={tone}
        animationKey="budget"
      />
      {usedSavings > 0 && (
        <Text variant="caption" color="textSecondary">
          {`Plus ${formatMoney(usedSavings, currency)} from your savings`}
        </Text>
      )}
    </Card>
  );
}
