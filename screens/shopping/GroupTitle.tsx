import { t } from '@lingui/core/macro';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { formatMoney } from '../../i18n/numbers';
import { getSectionTitle, type ListSection } from '../../i18n/shoppingList';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrency } from '../../store/selectors/records';

const COST_LABELS = {
  regular: {
    describe: (amount: string) => t`${amount} to pantry`,
    color: 'accent',
  },
  extra: {
    describe: (amount: string) => t`${amount} to reserve`,
    color: 'primary',
  },
  oneOff: { describe: (amount: string) => amount, color: 'textSecondary' },
} as const;

type GroupTitleProps = { group: ListSection; cost: number };

export function GroupTitle({ group, cost }: GroupTitleProps) {
  const currency = useAppSelector(selectCurrency);
  const { describe, color } = COST_LABELS[group];
  return (
    <SectionTitle
      title={getSectionTitle(group)}
      className="pt-4"
      trailing={
        cost > 0 && (
          <Text variant="control" color={color}>
            {describe(formatMoney(cost, currency))}
          </Text>
        )
      }
    />
  );
}
