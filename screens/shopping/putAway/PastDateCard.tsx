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
      `Discarded ${quantityText} of ${item.name}`,
    ),
  );

  if (!batch) return null;
  const dateText = batch.bestBefore
    ? `Best before ${formatLongDate(batch.bestBefore, today)}`
    : `Stored in ${formatLongMonth(batch.storedOn)}`;
  return (
    <RowGroup className="mt-2">
      <ListRow
        accessible
        leading={<ItemIcon item={item} />}
        title={`${item.name} · ${quantityText}`}
        caption={[locationName, dateText].filter(Boolean).join(' · ')}
        control={
          <Button
            variant="dangerText"
            size="compact"
            label="Discard"
            aria-label={`Discard ${quantityText} of ${item.name}`}
            className="-mr-3"
            onPress={discardStock}
          />
        }
      />
    </RowGroup>
  );
}
