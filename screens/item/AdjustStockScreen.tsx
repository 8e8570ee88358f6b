import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatWithUnit } from '../../i18n/numbers';
import type { Item } from '../../domain/items/item';
import { getTotalQuantity } from '../../domain/reserve/reserve';
import type { StockArea } from '../../domain/stock/batch';
import { calculateConsumption } from '../../domain/weeks/weekClose';
import { useActions } from '../../hooks/useActions';
import type { ScreenProps } from '../../navigation/routes';
import { StockSheet } from './StockSheet';
import { useInitialItem } from '../common/items/useInitialItem';
import { useQuantityInput } from './useQuantityInput';

const DESTINATION_OPTIONS = [
  { value: 'pantry', label: 'To pantry' },
  { value: 'reserve', label: 'To reserve' },
] as const;

function UsedStockSheet({ item }: { item: Item }) {
  const { consumeStock } = useActions();
  const totalQuantity = getTotalQuantity(item);
  const input = useQuantityInput({
    defaultQuantity: item.packSize,
    limit: {
      quantity: totalQuantity,
      message: `You only have ${formatWithUnit(totalQuantity, item.unit)} in all`,
    },
  });

  return (
    <StockSheet
      title="Used some"
      submitLabel="Take from stock"
      item={item}
      input={input}
      getChange={quantity => {
        const consumption = calculateConsumption(item, quantity);
        return {
          pantry: -consumption.fromPantry,
          reserve: -consumption.fromReserve,
        };
      }}
      saveChange={quantity => consumeStock(item.id, quantity)}
      describeResult={quantityText => `Took ${quantityText} from your stock`}
    >
      {item.weeklyUse > 0 && (
        <Notice
          tone="neutral"
          icon={Info}
          title="Only enter the extra you used"
          text={`Close week already takes your usual ${formatWithUnit(item.weeklyUse, item.unit)}.`}
        />
      )}
    </StockSheet>
  );
}

function BoughtStockSheet({ item }: { item: Item }) {
  const { addStock } = useActions();
  const [destination, setDestination] = useState<StockArea>('pantry');
  const input = useQuantityInput({ defaultQuantity: item.packSize });

  return (
    <StockSheet
      title="Bought some"
      submitLabel="Add to stock"
      item={item}
      input={input}
      hint="For anything that isn’t on your shopping list."
      getChange={quantity => ({ [destination]: quantity })}
      saveChange={quantity => addStock(item.id, quantity, destination)}
      describeResult={quantityText =>
        `Added ${quantityText} to the ${destination}`
      }
    >
      <SegmentedControl
        label="Where it goes"
        options={DESTINATION_OPTIONS}
        value={destination}
        onChange={setDestination}
      />
    </StockSheet>
  );
}

export function AdjustStockScreen({ route }: ScreenProps<'AdjustStock'>) {
  const item = useInitialItem(route.params.itemId);
  return route.params.reason === 'used' ? (
    <UsedStockSheet item={item} />
  ) : (
    <BoughtStockSheet item={item} />
  );
}
