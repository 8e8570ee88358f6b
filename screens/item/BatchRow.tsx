import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { getBestBefore } from '../../domain/stock/batches';
import { getBatchStatus } from '../../domain/stock/batchStatus';
import type { CalendarDate } from '../../domain/common/dates';
import { formatShortDate, formatShortMonth } from '../../i18n/dates';
import { formatWithUnit } from '../../i18n/numbers';
import type { Item } from '../../domain/items/item';
import type { Batch } from '../../domain/stock/batch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectToday } from '../../store/selectors/records';
import { RISK_BADGES } from '../common/items/riskBadges';

type BatchRowProps = { item: Item; batch: Batch; batchIndex: number };

function describeDate(batch: Batch, item: Item, today: CalendarDate) {
  const bestBefore = getBestBefore(batch, item);
  if (bestBefore === null) return 'No date';
  return batch.bestBefore === null
    ? `Best before ${formatShortMonth(bestBefore)} (estimate)`
    : `Best before ${formatShortDate(bestBefore, today)}`;
}

export function BatchRow({ item, batch, batchIndex }: BatchRowProps) {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const status = getBatchStatus(item, batchIndex, today);
  const badge = status === 'inDate' ? null : RISK_BADGES[status];
  const title = `${formatWithUnit(batch.quantity, item.unit)} stored ${formatShortDate(batch.storedOn, today)}`;
  const caption = describeDate(batch, item, today);
  return (
    <ListRow
      aria-label={[title, badge?.label, caption].filter(Boolean).join(', ')}
      title={title}
      caption={caption}
      badge={badge && <Badge {...badge} />}
      chevron
      onPress={() =>
        navigation.navigate('BatchEditor', { itemId: item.id, batchIndex })
      }
    />
  );
}
