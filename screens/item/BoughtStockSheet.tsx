import { useState } from 'react';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import type { CalendarDate } from '../../domain/common/dates';
import type { Item } from '../../domain/items/item';
import { getPacks } from '../../domain/items/packs';
import type { StockArea } from '../../domain/stock/batch';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { formatWithUnit } from '../../i18n/numbers';
import { formatUnitPrice } from '../../i18n/packs';
import { selectCurrency } from '../../store/selectors/records';
import { DateField } from '../common/DateField';
import { LocationField } from '../common/locations/LocationField';
import { StockSheet } from './StockSheet';
import { useDestinationLocation } from './useDestinationLocation';
import { useQuantityInput } from './useQuantityInput';

const DESTINATION_OPTIONS = [
  { value: 'pantry', label: 'To pantry' },
  { value: 'reserve', label: 'To reserve' },
] as const;

export function BoughtStockSheet({ item }: { item: Item }) {
  const { addStock } = useActions();
  const currency = useAppSelector(selectCurrency);
  const [destination, setDestination] = useState<StockArea>(
    item.isLongTerm ? 'reserve' : 'pantry',
  );
  const [locationId, setLocationId] = useDestinationLocation(item, destination);
  const [bestBefore, setBestBefore] = useState<CalendarDate | null>(null);
  const [packIndex, setPackIndex] = useState(0);
  const packs = getPacks(item);
  const packSize = packs[packIndex]?.size ?? item.packSize;
  const input = useQuantityInput({ defaultQuantity: packSize });
  const packOptions = packs.map((pack, index) => ({
    value: index,
    label: [
      formatWithUnit(pack.size, item.unit),
      formatUnitPrice(pack, item.unit, currency),
    ]
      .filter(Boolean)
      .join(' · '),
  }));

  function choosePack(index: number) {
    setPackIndex(index);
    input.resetQuantity();
  }

  return (
    <StockSheet
      title="Bought some"
      submitLabel="Add to stock"
      item={item}
      input={input}
      packSize={packSize}
      hint="For anything that isn’t on your shopping list."
      hasOtherEdits={bestBefore !== null}
      getChange={quantity => ({ [destination]: quantity })}
      saveChange={quantity =>
        addStock(item.id, quantity, destination, { bestBefore, locationId })
      }
      describeResult={amount =>
        destination === 'pantry'
          ? `Added ${amount} to the pantry`
          : `Added ${amount} to the reserve`
      }
      detailFields={
        <>
          <DateField
            label="Best before"
            placeholder="Optional"
            value={bestBefore}
            onChange={setBestBefore}
          />
          <LocationField value={locationId} onChange={setLocationId} />
        </>
      }
    >
      <SegmentedControl
        label="Where it goes"
        options={DESTINATION_OPTIONS}
        value={destination}
        onChange={setDestination}
      />
      {packs.length > 1 && (
        <SelectField
          label="Size bought"
          options={packOptions}
          value={packIndex}
          onChange={choosePack}
        />
      )}
    </StockSheet>
  );
}
