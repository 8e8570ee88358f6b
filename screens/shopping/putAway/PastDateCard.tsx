import { t } from '@lingui/core/macro';
import { Button } from '../../../components/Button';
import { ItemIcon } from '../../../components/ItemIcon';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import type { Item } from '../../../domain/items/item';
import { useActions } from '../../../hooks/useActions';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { formatLongDate, formatLongMonth } from '../../../i18n/dates';
import { formatWithUnit } from '../../../i18n/numbers';
import { joinCaptions } from '../../../i18n/lists';
import { selectToday } from '../../../store/selectors/records';
import { useStockUndo } from '../../common/items/useStockUndo';
import { useLocationNames } from './useLocationNames';

type PastDateCardProps = { item: Item; batchIndex: number };

export function PastDateCard({ item, batchIndex }: PastDateCardProps) {
  const { discardBatch } = useActions();
  const runWithUndo = useStockUndo();
  const today = useAppSelector(selectToday);
  const batch = item.reserveBatches[batchIndex];
  const locationName = useLocationNames([batch?.locationId]);
  const quantity = batch?.quantity ?? 0;
  const quantityText = formatWithUnit(quantity, item.unit);

  const [discardStock] = useBusyAction(() =>
    runWithUndo(
      () =>
        discardBatch({
          itemId: item.id,
          area: 'reserve',
          batchIndex,
          quantity,
        }),
      t`Discarded ${{ quantity: quantityText }} of ${{ itemName: item.name }}`,
    ),
  );

  if (!batch) return null;
  const dateText = batch.bestBefore
    ? t`Best before ${{ date: formatLongDate(batch.bestBefore, today) }}`
    : t`Stored in ${{ month: formatLongMonth(batch.storedOn) }}`;
  return (
    <RowGroup className="mt-2">
      <ListRow
        accessible
        leading={<ItemIcon item={item} />}
        title={joinCaptions([item.name, quantityText])}
        caption={joinCaptions([locationName, dateText])}
        control={
          <Button
            variant="dangerText"
            size="compact"
            label={t({ message: 'Discard', context: 'throw food away' })}
            aria-label={t`Discard ${{ quantity: quantityText }} of ${{ itemName: item.name }}`}
            className="-mr-3"
            onPress={discardStock}
          />
        }
      />
    </RowGroup>
  );
}
