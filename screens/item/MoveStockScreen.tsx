import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatExactQuantity } from '../../i18n/numbers';
import { getBatches, getQuantityIn } from '../../domain/stock/stock';
import { getOtherArea, type StockArea } from '../../domain/stock/batch';
import { splitBatches } from '../../domain/stock/batches';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectLocations } from '../../store/selectors/locations';
import { LocationField } from '../common/locations/LocationField';
import { findLocationName } from '../common/locations/locationLabels';
import { useDestinationLocation } from './useDestinationLocation';
import { useActions } from '../../hooks/useActions';
import { joinLabels } from '../../i18n/lists';
import type { ScreenProps } from '../../navigation/routes';
import { StockSheet } from './StockSheet';
import { useInitialItem } from '../common/items/useInitialItem';
import { useQuantityInput } from './useQuantityInput';

const getSourceOptions = () =>
  [
    { value: 'pantry', label: t`Pantry to reserve` },
    { value: 'reserve', label: t`Reserve to pantry` },
  ] as const;

const getAreaText = () => ({
  pantry: {
    empty: t`There’s nothing in the pantry to move`,
    describeLimit: (quantity: string) =>
      t`You only have ${quantity} in the pantry`,
    describeArrival: (quantity: string) => t`Moved ${quantity} to the pantry`,
  },
  reserve: {
    empty: t`There’s nothing in the reserve to move`,
    describeLimit: (quantity: string) =>
      t`You only have ${quantity} in the reserve`,
    describeArrival: (quantity: string) => t`Moved ${quantity} to the reserve`,
  },
});

export function MoveStockScreen({ route }: ScreenProps<'MoveStock'>) {
  const { moveStock } = useActions();
  const item = useInitialItem(route.params.itemId);
  const [source, setSource] = useState<StockArea>(
    route.params.source ?? (item.reserveQty > 0 ? 'reserve' : 'pantry'),
  );
  const destination = getOtherArea(source);
  const [locationId, setLocationId] = useDestinationLocation(item, destination);
  const locations = useAppSelector(selectLocations);
  const sourceQuantity = getQuantityIn(item, source);
  const input = useQuantityInput({
    defaultQuantity: route.params.quantity ?? item.packSize,
    limit: {
      quantity: sourceQuantity,
      message:
        sourceQuantity === 0
          ? getAreaText()[source].empty
          : getAreaText()[source].describeLimit(
              formatExactQuantity(sourceQuantity, item.unit),
            ),
    },
  });
  const { taken } = splitBatches(getBatches(item, source), input.quantity ?? 0);
  const sourceNames = new Set(
    taken.flatMap(batch => findLocationName(locations, batch.locationId) ?? []),
  );

  return (
    <StockSheet
      title={t`Move stock`}
      submitLabel={t`Move`}
      item={item}
      input={input}
      getChange={quantity => ({ [source]: -quantity, [destination]: quantity })}
      saveChange={quantity =>
        moveStock(item.id, quantity, destination, locationId)
      }
      describeResult={getAreaText()[destination].describeArrival}
      hint={
        sourceNames.size > 0
          ? t`The earliest dates move first. Take it from: ${{ locationNames: joinLabels([...sourceNames]) }}`
          : undefined
      }
      detailFields={
        <LocationField
          label={t`Put it in`}
          value={locationId}
          onChange={setLocationId}
        />
      }
    >
      <SegmentedControl
        label={t`Direction`}
        options={getSourceOptions()}
        value={source}
        onChange={setSource}
      />
    </StockSheet>
  );
}
