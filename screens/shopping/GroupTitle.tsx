import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { formatMoney } from '../../i18n/numbers';
import { GROUP_TITLES } from '../../i18n/shoppingList';
import type { LineGroup } from '../../domain/shopping/shoppingLine';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrency } from '../../store/selectors/records';

const DESTINATIONS = {
  regular: { name: 'pantry', color: 'accent' },
  extra: { name: 'reserve', color: 'primary' },
} as const;

type GroupTitleProps = { group: LineGroup; cost: number };

export function GroupTitle({ group, cost }: GroupTitleProps) {
  const currency = useAppSelector(selectCurrency);
  const { name, color } = DESTINATIONS[group];
  return (
    <SectionTitle
      title={GROUP_TITLES[group]}
      className="pt-4"
      trailing={
        cost > 0 && (
          <Text variant="control" color={color}>
            {`${formatMoney(cost, currency)} to ${name}`}
          </Text>
        )
      }
    />
  );
}
