import Shield from 'lucide-react-native/icons/shield';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { isExpired } from '../../domain/emergency';
import type { ExpiringEmergencyItem } from '../../domain/expiringStock';
import { formatShortDate } from '../../domain/format/dates';
import { formatCount } from '../../domain/format/numbers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectToday } from '../../store/selectors';

export const ExpiringEmergencyRow = memo(function ExpiringEmergencyRow({
  entry,
}: {
  entry: ExpiringEmergencyItem;
}) {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const hasExpired = isExpired(entry, today);
  const status = `${hasExpired ? 'Expired' : 'Expires'} ${formatShortDate(entry.expires, today)}`;
  const caption = hasExpired
    ? 'No longer counted'
    : formatCount(entry.units, 'unit');
  return (
    <ListRow
      aria-label={`${entry.name}, ${status}, ${caption}`}
      title={entry.name}
      caption={caption}
      badge={<Badge label={status} tone={hasExpired ? 'danger' : 'warning'} />}
      leading={
        hasExpired ? (
          <IconTile icon={TriangleAlert} tone="danger" />
        ) : (
          <IconTile icon={Shield} tone="info" />
        )
      }
      chevron
      onPress={() =>
        navigation.navigate('EmergencyEditor', { emergencyItemId: entry.id })
      }
    />
  );
});
