import { memo } from 'react';
import { Button } from '../../components/Button';
import { ItemIcon } from '../../components/ItemIcon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { ExpiringItem } from '../../domain/stock/expiringStock';
import { formatShortDate } from '../../i18n/dates';
import { formatWithUnit } from '../../i18n/numbers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectToday } from '../../store/selectors/records';

export const ExpiringItemRow = memo(function ExpiringItemRow({
  stock,
}: {
  stock: ExpiringItem;
}) {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const { item, pastDateQuantity, atRiskQuantity } = stock;
  const quantityText = [
    pastDateQuantity > 0 &&
      `${formatWithUnit(pastDateQuantity, item.unit)} past the date`,
    atRiskQuantity > 0 &&
      `${formatWithUnit(atRiskQuantity, item.unit)} at risk`,
  ]
    .filter(Boolean)
    .join(', ');
  const dateText = `Best before ${stock.isEstimate ? 'about ' : ''}${formatShortDate(stock.bestBefore, today)}`;

  return (
    <ListRow
      aria-label={`${item.name}, ${dateText}, ${quantityText}`}
      title={item.name}
      caption={dateText}
      leading={<ItemIcon item={item} />}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      control={
        <Button
          label="Move"
          aria-label={`Move ${item.name} to the pantry`}
          variant="secondary"
          size="compact"
          onPress={() =>
            navigation.navigate('MoveStock', {
              itemId: item.id,
              source: 'reserve',
            })
          }
        />
      }
    >
      <Text
        variant="label"
        color={pastDateQuantity > 0 ? 'danger' : 'warning'}
        className="-mt-1.5"
      >
        {quantityText}
      </Text>
    </ListRow>
  );
});
