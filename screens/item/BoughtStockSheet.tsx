import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import { TextField } from '../../components/TextField';
import type { CalendarDate } from '../../domain/common/dates';
import type { Item } from '../../domain/items/item';
import { getPacks } from '../../domain/items/packs';
import type { StockArea } from '../../domain/stock/batch';
import { useAppEnvironment } from '../../hooks/AppContext';
import { useAppSelector } from '../../hooks/useAppSelector';
import { joinCaptions } from '../../i18n/lists';
import { getCurrencyAffix } from '../../i18n/numbers';
import { formatPackName, formatUnitPrice } from '../../i18n/packs';
import {
  selectCurrency,
  selectLatestConfirmedList,
} from '../../store/selectors/records';
import { DateField } from '../common/DateField';
import { getDestinationOptions } from '../common/items/segmentOptions';
import { LocationField } from '../common/locations/LocationField';
import { StockSheet } from './StockSheet';
import { useDestinationLocation } from './useDestinationLocation';
import { usePurchaseInput } from './usePurchaseInput';
import { useQuantityInput } from './useQuantityInput';

export function BoughtStockSheet({ item }: { item: Item }) {
  const { store } = useAppEnvironment();
  const listId = useRef<string>(undefined);
  const purchase = usePurchaseInput();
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
    label: joinCaptions([
      formatPackName(item, pack.size),
      formatUnitPrice(pack, item.unit, currency),
    ]),
  }));

  function choosePack(index: number) {
    setPackIndex(index);
    input.resetQuantity();
  }

  const getLatestListId = () => selectLatestConfirmedList(store.getState())?.id;

  async function savePurchase(quantity: number) {
    const isSaved = await store.actions.recordPurchase({
      itemId: item.id,
      quantity,
      destination,
      price: purchase.price,
      boughtOn: purchase.boughtOn ?? undefined,
      bestBefore,
      locationId,
    });
    listId.current = getLatestListId();
    return isSaved;
  }

  // The toast can outlast a later confirm, which it must not undo.
  const undoPurchase = async () =>
    listId.current === getLatestListId() && store.actions.undoPurchase();

  const priceHint = joinCaptions([
    input.quantity !== null &&
      formatUnitPrice(
        { size: input.quantity, price: purchase.price },
        item.unit,
        currency,
      ),
    destination === 'reserve' && t`Counts against your extra budget`,
  ]);

  return (
    <StockSheet
      title={t`Bought some`}
      submitLabel={t`Add to stock`}
      item={item}
      input={input}
      packSize={packSize}
      hint={t`For anything that isn’t on your shopping list.`}
      hasOtherEdits={bestBefore !== null || purchase.isEdited}
      hasOtherErrors={!!(purchase.priceError ?? purchase.dateError)}
      getChange={quantity => ({ [destination]: quantity })}
      saveChange={savePurchase}
      undoChange={undoPurchase}
      describeResult={quantity =>
        destination === 'pantry'
          ? t`Added ${quantity} to the pantry`
          : t`Added ${quantity} to the reserve`
      }
      detailFields={
        <>
          <TextField
            label={t`Price paid in all`}
            placeholder={t`Optional`}
            {...getCurrencyAffix(currency)}
            keyboardType="decimal-pad"
            hint={priceHint}
            error={purchase.priceError}
            value={purchase.priceText}
            onChangeText={purchase.setPriceText}
          />
          <DateField
            label={t`Bought on`}
            placeholder={t`Today`}
            error={purchase.dateError}
            value={purchase.boughtOn}
            onChange={purchase.setBoughtOn}
          />
          <DateField
            label={t`Best before`}
            placeholder={t`Optional`}
            value={bestBefore}
            onChange={setBestBefore}
          />
          <LocationField value={locationId} onChange={setLocationId} />
        </>
      }
    >
      <SegmentedControl
        label={t`Where it goes`}
        options={getDestinationOptions()}
        value={destination}
        onChange={setDestination}
      />
      {packs.length > 1 && (
        <SelectField
          label={t`Size bought`}
          options={packOptions}
          value={packIndex}
          onChange={choosePack}
        />
      )}
    </StockSheet>
  );
}
