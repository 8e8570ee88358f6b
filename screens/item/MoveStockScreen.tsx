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
import type { ScreenProps } from '../../navigation/routes';
import { StockSheet } from './StockSheet';
import { useInitialItem } from '../common/items/useInitialItem';
import { useQuantityInput } from './useQuantityInput';

const SOURCE_OPTIONS = [
  { value: 'pantry', label: 'Pantry to reserve' },
  { value: 'reserve', label: 'Reserve to pantry' },
] as const;

const AREA_TEXT = {
  pantry: {
    empty: 'There’s nothing in the pantry to move',
    describeLimit: (amount: string) => `You only have ${amount} in the pantry`,
    describeArrival: (amount: string) => `Moved ${amount} to the pantry`,
  },
  reserve: {
    empty: 'There’s nothing in the reserve to move',
    describeLimit: (amount: string) => `You only have ${amount} in the reserve`,
    describeArrival: (amount: string) => `Moved ${amount} to the reserve`,
  },
};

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
          ? AREA_TEXT[source].empty
          : AREA_TEXT[source].describeLimit(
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
      title="Move stock"
      submitLabel="Move"
      item={item}
      input={input}
      getChange={quantity => ({ [source]: -quantity, [destination]: quantity })}
      saveChange={quantity =>
        moveStock(item.id, quantity, destination, locationId)
      }
      describeResult={AREA_TEXT[destination].describeArrival}
      hint={
        sourceNames.size > 0
          ? `The earliest dates move first. Take it from: ${[...sourceNames].join(', ')}`
          : undefined
      }
      detailFields={
        <LocationField
          label="Put it in"
          value={locationId}
          onChange={setLocationId}
        />
      }
    >
      <SegmentedControl
        label="Direction"
        options={SOURCE_OPTIONS}
        value={source}
        onChange={setSource}
      />
    </StockSheet>
  );
}
