import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { SheetPanel } from '../../components/SheetPanel';
import { getBestBefore } from '../../domain/stock/batches';
import { getBatches } from '../../domain/stock/stock';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { formatLongDate } from '../../i18n/dates';
import { formatExactQuantity, formatWithUnit } from '../../i18n/numbers';
import type { ScreenProps } from '../../navigation/routes';
import { selectLocations } from '../../store/selectors/locations';
import { selectToday } from '../../store/selectors/records';
import { DateField } from '../common/DateField';
import { useInitialItem } from '../common/items/useInitialItem';
import { useStockUndo } from '../common/items/useStockUndo';
import { LocationField } from '../common/locations/LocationField';
import { findLocationName } from '../common/locations/locationLabels';
import { formatEstimate } from './BatchRow';
import { QuantityField } from './QuantityField';
import { useQuantityInput } from './useQuantityInput';

const getDateText = () => ({
  submitLabel: t`Save date`,
  hint: t`How much of it to date or discard.`,
  prompt: t`Choose a date for this amount, or tap Discard stock`,
});

const getDateAndLocationText = () => ({
  submitLabel: t`Save`,
  hint: t`How much of it to date, move or discard.`,
  prompt: t`Choose a date or a location for this amount, or tap Discard stock`,
});

export function BatchEditorScreen({
  navigation,
  route,
}: ScreenProps<'BatchEditor'>) {
  const { itemId, area, batchIndex } = route.params;
  const item = useInitialItem(itemId);
  const batch = getBatches(item, area)[batchIndex];
  if (!batch) {
    throw new Error(`item ${itemId} has no ${area} batch ${batchIndex}`);
  }

  const { updateBatch, discardBatch } = useActions();
  const runWithUndo = useStockUndo();
  const today = useAppSelector(selectToday);
  const locations = useAppSelector(selectLocations);
  const text = locations.length > 0 ? getDateAndLocationText() : getDateText();
  const [bestBefore, setBestBefore] = useState(batch.bestBefore);
  const [locationId, setLocationId] = useState(batch.locationId ?? null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isDateChanged = bestBefore !== batch.bestBefore;
  const isChanged = isDateChanged || locationId !== (batch.locationId ?? null);
  const estimate = getBestBefore({ ...batch, bestBefore: null }, item);
  const input = useQuantityInput({
    defaultQuantity: batch.quantity,
    limit: {
      quantity: batch.quantity,
      message: t`This batch only has ${{ quantity: formatExactQuantity(batch.quantity, item.unit) }}`,
    },
  });
  const leaveScreen = useDiscardGuard(isChanged || input.isTyped);

  function describeChange(quantity: number): string {
    if (isDateChanged) return bestBefore ? t`Date saved` : t`Date cleared`;
    const locationName = findLocationName(locations, locationId);
    return locationName
      ? t`Moved ${{ quantity: formatWithUnit(quantity, item.unit) }} to ${locationName}`
      : t`Location cleared`;
  }

  const [saveBatch, isSaving] = useBusyAction(async () => {
    const quantity = input.submitQuantity();
    if (quantity === null) return;
    if (!isChanged) {
      const isComplete = bestBefore !== null && quantity === batch.quantity;
      return isComplete ? leaveScreen() : setIsSubmitted(true);
    }
    const isSaved = await runWithUndo(
      () =>
        updateBatch({ ...route.params, quantity }, { bestBefore, locationId }),
      describeChange(quantity),
    );
    if (isSaved) leaveScreen();
  });

  const [discardStock] = useBusyAction(async () => {
    const quantity = input.submitQuantity();
    if (quantity === null) return;
    const isSaved = await runWithUndo(
      () => discardBatch({ ...route.params, quantity }),
      t`Discarded ${{ quantity: formatWithUnit(quantity, item.unit) }}`,
    );
    if (isSaved) leaveScreen();
  });

  return (
    <SheetPanel
      title={t`Batch of ${{ quantity: formatWithUnit(batch.quantity, item.unit) }}`}
      caption={t`${{ itemName: item.name }} · stored ${{ date: formatLongDate(batch.storedOn, today) }}`}
      onClose={navigation.goBack}
      footer={
        <Button label={text.submitLabel} busy={isSaving} onPress={saveBatch} />
      }
    >
      <QuantityField item={item} input={input} hint={text.hint} />
      <DateField
        label={t`Best before`}
        value={bestBefore}
        onChange={setBestBefore}
        placeholder={
          estimate
            ? t`${{ date: formatEstimate(item, estimate, today) }} (estimate)`
            : t`No date`
        }
        error={isSubmitted && !isChanged ? text.prompt : undefined}
        initialDate={estimate ?? undefined}
      />
      <LocationField value={locationId} onChange={setLocationId} />
      <Button
        label={t`Discard stock`}
        variant="dangerText"
        size="compact"
        onPress={discardStock}
      />
    </SheetPanel>
  );
}
