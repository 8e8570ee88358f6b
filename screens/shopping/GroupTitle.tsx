import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { formatMoney } from '../../domain/format/numbers';
import { GROUP_TITLES } from '../../domain/format/shoppingList';
import type { LineGroup } from '../../domain/shoppingLine';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrency } from '../../store/selectors';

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
