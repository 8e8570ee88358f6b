import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import type { CalendarDate } from '../../domain/common/dates';
import type { Item } from '../../domain/items/item';
import type { Batch } from '../../domain/stock/batch';
import { getBestBefore } from '../../domain/stock/batches';
import type { BatchRisk } from '../../domain/stock/risk';
import { useAppSelector } from '../../hooks/useAppSelector';
import { formatShortDate, formatShortMonth } from '../../i18n/dates';
import { formatWithUnit } from '../../i18n/numbers';
import { selectLocations } from '../../store/selectors/locations';
import { selectToday } from '../../store/selectors/records';
import { getRiskBadge } from '../common/items/riskBadges';
import { findLocationName } from '../common/locations/locationLabels';

const MIN_MONTHS_FOR_MONTH_ESTIMATE = 3;

type BatchRowProps = {
  item: Item;
  batch: Batch;
  risk: BatchRisk | undefined;
  onPress: () => void;
};

/** An estimate names only the month, unless the shelf life is too short for that to say anything. */
export function describeEstimate(
  item: Item,
  estimate: CalendarDate,
  today: CalendarDate,
): string {
  const dateText =
    (item.shelfLifeMonths ?? 0) < MIN_MONTHS_FOR_MONTH_ESTIMATE
      ? formatShortDate(estimate, today)
      : formatShortMonth(estimate);
  return `${dateText} (estimate)`;
}

function describeDate(batch: Batch, item: Item, today: CalendarDate) {
  const bestBefore = getBestBefore(batch, item);
  if (bestBefore === null) return 'No date';
  return batch.bestBefore === null
    ? `Best before ${describeEstimate(item, bestBefore, today)}`
    : `Best before ${formatShortDate(bestBefore, today)}`;
}

export function BatchRow({ item, batch, risk, onPress }: BatchRowProps) {
  const today = useAppSelector(selectToday);
  const locations = useAppSelector(selectLocations);
  const badge = risk && getRiskBadge(risk, today);
  const title = `${formatWithUnit(batch.quantity, item.unit)} stored ${formatShortDate(batch.storedOn, today)}`;
  const details = [
    describeDate(batch, item, today),
    findLocationName(locations, batch.locationId),
  ].filter(Boolean);
  return (
    <ListRow
      aria-label={[title, badge?.label, ...details].filter(Boolean).join(', ')}
      title={title}
      caption={details.join(' · ')}
      badge={badge && <Badge {...badge} />}
      chevron
      onPress={onPress}
    />
  );
}
