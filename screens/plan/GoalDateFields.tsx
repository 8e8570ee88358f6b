import { t } from '@lingui/core/macro';
import { ActivityIndicator } from 'react-native';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { getBudgetLimit } from '../../domain/household/currency';
import type { CalendarDate } from '../../domain/common/dates';
import type { Forecast } from '../../domain/reserve/forecast';
import { formatLongDate } from '../../i18n/dates';
import { formatBudget } from '../../i18n/numbers';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrency } from '../../store/selectors/records';
import { useThemeColors } from '../../theme/colors';
import { DateField } from '../common/DateField';
import { BudgetCard } from './BudgetCard';
import type { RequiredBudget } from './useRequiredBudget';
import { useShopDate } from '../common/forecast/useShopDate';

type GoalDateFieldsProps = {
  current: Forecast;
  date: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
  requiredBudget: RequiredBudget;
};

export function GoalDateFields({
  current,
  date,
  onChange,
  requiredBudget,
}: GoalDateFieldsProps) {
  const colors = useThemeColors();
  const currency = useAppSelector(selectCurrency);
  const getShopDate = useShopDate();
  const nextShopDate = getShopDate(1);
  const { result: budget, isPending } = requiredBudget;

  function renderResult(goalDate: CalendarDate) {
    if (isPending || budget === undefined) {
      return (
        <BudgetCard remainingCost={current.remainingCost}>
          <ActivityIndicator
            aria-label={t`Working out the budget`}
            color={colors.primary}
          />
        </BudgetCard>
      );
    }
    if (budget !== null) {
      return (
        <BudgetCard remainingCost={current.remainingCost}>
          <Text variant="figure">{formatBudget(budget, currency)}</Text>
        </BudgetCard>
      );
    }
    return (
      <Notice
        announced
        tone="warning"
        title={t`Pick a later date`}
        text={
          goalDate < nextShopDate
            ? t`Your next shopping trip is on ${{ date: formatLongDate(nextShopDate) }}.`
            : t`Even ${{ amount: formatBudget(getBudgetLimit(currency), currency) }} a week wouldn’t get there by then.`
        }
      />
    );
  }

  return (
    <>
      <DateField
        label={t`Reach the goal by`}
        placeholder={t`Choose a date`}
        hint={date ? undefined : t`We’ll work out the weekly budget it needs.`}
        value={date}
        initialDate={getShopDate(current.weekCount ?? 1)}
        onChange={onChange}
      />
      {date && renderResult(date)}
    </>
  );
}
