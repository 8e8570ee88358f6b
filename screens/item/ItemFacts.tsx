import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { formatCount, formatMoney, formatWithUnit } from '../../i18n/numbers';
import { hasPrice, type Item } from '../../domain/items/item';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrency } from '../../store/selectors/records';
import { BUY_INTERVAL_LABELS } from '../common/items/buyIntervalLabels';

export function ItemFacts({ item }: { item: Item }) {
  const currency = useAppSelector(selectCurrency);
  const { unit, weeklyUse, shelfLifeMonths } = item;
  return (
    <RowGroup>
      <ListRow
        title="Weekly use"
        value={weeklyUse > 0 ? formatWithUnit(weeklyUse, unit) : 'Not set'}
      />
      <ListRow
        title={`Pack of ${formatWithUnit(item.packSize, unit)}`}
        value={
          hasPrice(item) ? formatMoney(item.packPrice, currency) : 'No price'
        }
      />
      <ListRow title="Bought" value={BUY_INTERVAL_LABELS[item.buyEvery]} />
      {item.keepsReserve && shelfLifeMonths !== null && (
        <ListRow
          title="Shelf life"
          value={formatCount(shelfLifeMonths, 'month')}
        />
      )}
    </RowGroup>
  );
}
