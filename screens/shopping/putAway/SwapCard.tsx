import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { CheckRow } from '../../../components/CheckRow';
import { ItemIcon } from '../../../components/ItemIcon';
import { RowGroup } from '../../../components/RowGroup';
import type { CalendarDate } from '../../../domain/common/dates';
import type { Batch } from '../../../domain/stock/batch';
import type { Swap } from '../../../domain/stock/swaps';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { formatLongDate, formatLongMonth } from '../../../i18n/dates';
import { formatWithUnit } from '../../../i18n/numbers';
import { joinCaptions } from '../../../i18n/lists';
import { selectToday } from '../../../store/selectors/records';
import { useLocationNames } from './useLocationNames';

type SwapCardProps = {
  swap: Swap;
  isDeclined: boolean;
  onChangeDeclined: (itemId: string, isDeclined: boolean) => void;
};

function describeOldestBatch(batch: Batch, today: CalendarDate): string {
  return batch.bestBefore
    ? t`Oldest is best before ${{ date: formatLongDate(batch.bestBefore, today) }}`
    : t`Oldest stored in ${{ month: formatLongMonth(batch.storedOn) }}`;
}

export const SwapCard = memo(function SwapCard({
  swap: { item, quantity, oldBatches },
  isDeclined,
  onChangeDeclined,
}: SwapCardProps) {
  const today = useAppSelector(selectToday);
  const locationNames = useLocationNames(
    oldBatches.map(batch => batch.locationId),
  );
  const [oldestBatch] = oldBatches;
  const title = t`${{ itemName: item.name }} · swap ${{ quantity: formatWithUnit(quantity, item.unit) }}`;
  const caption = joinCaptions([
    locationNames,
    oldestBatch && describeOldestBatch(oldestBatch, today),
  ]);
  return (
    <RowGroup className="mt-2">
      <CheckRow
        leading={<ItemIcon item={item} />}
        title={title}
        caption={caption}
        aria-label={title}
        accessibilityHint={caption}
        checked={!isDeclined}
        onChange={checked => onChangeDeclined(item.id, !checked)}
      />
    </RowGroup>
  );
});
