import { t } from '@lingui/core/macro';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatBudget } from '../../i18n/numbers';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrency } from '../../store/selectors/records';

/** Labels the weekly budget, which `children` shows or edits. */
export function BudgetCard({
  remainingCost,
  children,
}: PropsWithChildren<{ remainingCost: number }>) {
  const currency = useAppSelector(selectCurrency);
  const amount = formatBudget(Math.ceil(remainingCost), currency);
  return (
    <Card
      padded={false}
      className="flex-row flex-wrap items-center justify-between gap-x-1 gap-y-2 px-4 py-3.5"
    >
      <View className="min-h-11 max-w-full justify-center">
        <Text variant="bodyStrong">{t`Extra each week`}</Text>
        <Text variant="caption" color="textSecondary">
          {t`${amount} left to buy`}
        </Text>
      </View>
      {children}
    </Card>
  );
}
