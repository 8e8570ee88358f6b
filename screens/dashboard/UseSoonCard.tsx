import Hourglass from 'lucide-react-native/icons/hourglass';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { formatNumber } from '../../domain/format/numbers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectExpiringEntries,
  selectExpiringItems,
} from '../useSoon/selectors';

/** Renders nothing while no stock is near or past its date. */
export function UseSoonCard() {
  const navigation = useAppNavigation();
  const items = useAppSelector(selectExpiringItems);
  const entries = useAppSelector(selectExpiringEntries);
  const firstName = (items[0]?.item ?? entries[0]?.entry)?.name;
  if (!firstName) return null;

  const otherCount = items.length + entries.length - 1;
  const caption =
    otherCount > 0
      ? `${firstName} and ${formatNumber(otherCount)} more`
      : firstName;
  return (
    <RowGroup>
      <ListRow
        aria-label={`Use soon, ${caption}`}
        title="Use soon"
        caption={caption}
        leading={<IconTile icon={Hourglass} tone="warning" />}
        chevron
        onPress={() => navigation.navigate('UseSoon')}
      />
    </RowGroup>
  );
}
