import { useState } from 'react';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/dialog/useDialog';
import { SheetPanel } from '../../components/SheetPanel';
import { useToast } from '../../components/toast/useToast';
import { getBestBefore } from '../../domain/stock/batches';
import { formatLongDate, formatLongMonth } from '../../i18n/dates';
import { formatWithUnit } from '../../i18n/numbers';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { selectToday } from '../../store/selectors/records';
import { DateField } from '../common/DateField';
import { QuantityField } from './QuantityField';
import { useInitialItem } from '../common/items/useInitialItem';
import { useQuantityInput } from './useQuantityInput';

export function BatchEditorScreen({
  navigation,
  route,
}: ScreenProps<'BatchEditor'>) {
  const { itemId, batchIndex } = route.params;
  const item = useInitialItem(itemId);
  const batch = item.reserveBatches[batchIndex];
  if (!batch) throw new Error(`item ${itemId} has no batch ${batchIndex}`);

  const { setBatchDate, discardBatch } = useActions();
  const dialog = useDialog();
  const toast = useToast();
  const today = useAppSelector(selectToday);
  const [bestBefore, setBestBefore] = useState(batch.bestBefore);
  const isDateChanged = bestBefore !== batch.bestBefore;
  const estimate = getBestBefore({ ...batch, bestBefore: null }, item);
  const batchQuantityText = formatWithUnit(batch.quantity, item.unit);
  const input = useQuantityInput({
    defaultQuantity: batch.quantity,
    limit: {
      quantity: batch.quantity,
      message: `This batch only has ${batchQuantityText}`,
    },
  });
  const leaveScreen = useDiscardGuard(isDateChanged || input.isTyped);

  const [saveDate, isSaving] = useBusyAction(async () => {
    const quantity = input.submitQuantity();
    if (quantity === null) return;
    if (!isDateChanged) return leaveScreen();
    if (
      await setBatchDate(
        { itemId, area: 'reserve', batchIndex, quantity },
        bestBefore,
      )
    ) {
      leaveScreen();
      toast.showSuccess(bestBefore === null ? 'Date cleared' : 'Date saved');
    }
  });

  const [discardStock] = useBusyAction(async () => {
    const quantity = input.submitQuantity();
    if (quantity === null) return;
    const quantityText = formatWithUnit(quantity, item.unit);
    const isConfirmed = await dialog.confirm({
      title: `Discard ${quantityText}?`,
      message: `It comes out of your ${item.name} reserve.`,
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (
      isConfirmed &&
      (await discardBatch({ itemId, area: 'reserve', batchIndex, quantity }))
    ) {
      leaveScreen();
      toast.showSuccess(`Discarded ${quantityText}`);
    }
  });

  return (
    <SheetPanel
      title={`Batch of ${batchQuantityText}`}
      caption={`${item.name} · stored ${formatLongDate(batch.storedOn, today)}`}
      onClose={navigation.goBack}
      footer={<Button label="Save date" busy={isSaving} onPress={saveDate} />}
    >
      <QuantityField
        item={item}
        input={input}
        hint="How much of it to date or discard."
      />
      <DateField
        label="Best before"
        value={bestBefore}
        onChange={setBestBefore}
        placeholder={
          estimate ? `${formatLongMonth(estimate)} (estimate)` : 'No date'
        }
        initialDate={estimate ?? undefined}
      />
      <Button
        label="Discard stock"
        variant="dangerText"
        size="compact"
        onPress={discardStock}
      />
    </SheetPanel>
  );
}
