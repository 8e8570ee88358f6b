import MapPin from 'lucide-react-native/icons/map-pin';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { Item } from '../../domain/items/item';
import { getQuantityAt } from '../../domain/stock/locations';
import { useAppSelector } from '../../hooks/useAppSelector';
import { formatWithUnit } from '../../i18n/numbers';
import { selectLocations } from '../../store/selectors/locations';
import { getNoLocationLabel } from '../common/locations/locationLabels';

/** Lists where the item's stock is. Renders nothing while none of it has a location. */
export function LocationSummary({ item }: { item: Item }) {
  const locations = useAppSelector(selectLocations);
  const rows = [...locations, { id: null, name: getNoLocationLabel() }]
    .map(location => ({
      ...location,
      quantity: getQuantityAt(item, 'combined', location.id),
    }))
    .filter(row => row.quantity > 0);
  if (rows.every(row => row.id === null)) return null;

  return (
    <RowGroup>
      {rows.map(({ id, name, quantity }) => (
        <ListRow
          key={id ?? ''}
          leading={
            <Icon icon={MapPin} color={id ? 'primary' : 'textSecondary'} />
          }
          title={name}
          titleColor={id ? undefined : 'textSecondary'}
          value={formatWithUnit(quantity, item.unit)}
        />
      ))}
    </RowGroup>
  );
}
