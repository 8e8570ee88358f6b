import { t } from '@lingui/core/macro';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import type { CalendarDate } from '../../domain/common/dates';
import type { Item } from '../../domain/items/item';
import type { Batch } from '../../domain/stock/batch';
import { getBestBefore } from '../../domain/stock/batches';
import type { BatchRisk } from '../../domain/stock/risk';
import { useAppSelector } from '../../hooks/useAppSelector';
import { joinCaptions, joinLabels } from '../../i18n/lists';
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
export function formatEstimate(
  item: Item,
  estimate: CalendarDate,
  today: CalendarDate,
): string {
  return (item.shelfLifeMonths ?? 0) < MIN_MONTHS_FOR_MONTH_ESTIMATE
    ? formatShortDate(estimate, today)
    : formatShortMonth(estimate);
}

function describeDate(batch: Batch, item: Item, today: CalendarDate) {
  const bestBefore = getBestBefore(batch, item);
  if (bestBefore === null) return t`No date`;
  return batch.bestBefore === null
    ? t`Best before ${{ date: formatEstimate(item, bestBefore, today) }} (estimate)`
    : t`Best before ${{ date: formatShortDate(bestBefore, today) }}`;
}

export function BatchRow({ item, batch, risk, onPress }: BatchRowProps) {
  const today = useAppSelector(selectToday);
  const locations = useAppSelector(selectLocations);
  const badge = risk && getRiskBadge(risk, today);
  const quantity = formatWithUnit(batch.quantity, item.unit);
  const date = formatShortDate(batch.storedOn, today);
  const title = t`${quantity} stored ${date}`;
  const details = [
    describeDate(batch, item, today),
    findLocationName(locations, batch.locationId),
  ];
  return (
    <ListRow
      aria-label={joinLabels([title, badge?.label, ...details])}
      title={title}
      caption={joinCaptions(details)}
      badge={badge && <Badge {...badge} />}
      chevron
      onPress={onPress}
    />
  );
}
