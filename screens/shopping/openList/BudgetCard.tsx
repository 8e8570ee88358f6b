import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { subtractDecimals } from '../../../domain/common/decimal';
import { formatBudget, formatMoney } from '../../../i18n/numbers';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectCurrency } from '../../../store/selectors/records';
import {
  selectBudget,
  selectBudgetUse,
} from '../../../store/selectors/shopping';
import { OverspendNotice } from '../OverspendNotice';

export function BudgetCard() {
  const currency = useAppSelector(selectCurrency);
  const { available, returnedSavings, deferredSavings } =
    useAppSelector(selectBudget);
  const { usedBudget, usedSavings } = useAppSelector(selectBudgetUse);

  const remainingBudget = subtractDecimals(available, usedBudget);
  const isOver = remainingBudget < 0;
  const tone = isOver ? 'danger' : 'primary';
  const amount = formatMoney(Math.abs(remainingBudget), currency);

  return (
    <Card className="gap-2.5">
      <View accessible className="gap-2.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <View className="shrink">
            <Text
              variant="caption"
              color="textSecondary"
            >{t`Extra budget used`}</Text>
            <View className="flex-row flex-wrap items-baseline gap-x-1.5">
              <Text variant="figure">{formatMoney(usedBudget, currency)}</Text>
              <Text variant="caption" color="textSecondary">
                {t({
                  message: `of ${{ budget: formatBudget(available, currency) }}`,
                  comment: 'Follows the amount used: $12.50 of $20',
                })}
              </Text>
            </View>
          </View>
          <Badge
            tone={tone}
            label={
              isOver
                ? t({ message: `${amount} over`, context: 'budget' })
                : t({ message: `${amount} left`, context: 'budget' })
            }
          />
        </View>
        <ProgressBar
          progress={isOver ? 1 : usedBudget / available}
          color={tone}
          animationKey="budget"
        />
        {usedSavings > 0 && (
          <Text variant="caption" color="textSecondary">
            {t`Plus ${{ amount: formatMoney(usedSavings, currency) }} from your savings`}
          </Text>
        )}
        {returnedSavings > 0 && (
          <Text variant="caption" color="textSecondary">
            {t`Includes ${{ amount: formatMoney(returnedSavings, currency) }} that you haven’t spent yet`}
          </Text>
        )}
        {deferredSavings > 0 && (
          <Text variant="caption" color="textSecondary">
            {t`Another ${{ amount: formatMoney(deferredSavings, currency) }} stays saved for later lists`}
          </Text>
        )}
      </View>
      <OverspendNotice />
    </Card>
  );
}
