import { useState } from 'react';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatWithUnit } from '../../i18n/numbers';
import { getQuantityIn } from '../../domain/stock/stock';
import type { StockArea } from '../../domain/stock/batch';
import { useActions } from '../../hooks/useActions';
import type { ScreenProps } from '../../navigation/routes';
import { StockSheet } from './StockSheet';
import { useInitialItem } from '../common/items/useInitialItem';
import { useQuantityInput } from './useQuantityInput';

const SOURCE_OPTIONS = [
  { value: 'pantry', label: 'Pantry to reserve' },
  { value: 'reserve', label: 'Reserve to pantry' },
] as const;

export function MoveStockScreen({ route }: ScreenProps<'MoveStock'>) {
  const { moveStock } = useActions();
  const item = useInitialItem(route.params.itemId);
  const [source, setSource] = useState<StockArea>(
    route.params.source ?? (item.reserveQty > 0 ? 'reserve' : 'pantry'),
  );
  const destination = source === 'pantry' ? 'reserve' : 'pantry';
  const sourceQuantity = getQuantityIn(item, source);
  const input = useQuantityInput({
    defaultQuantity: item.packSize,
    limit: {
      quantity: sourceQuantity,
      message:
        sourceQuantity === 0
          ? `There’s nothing in the ${source} to move`
          : `You only have ${formatWithUnit(sourceQuantity, item.unit)} in the ${source}`,
    },
  });

  return (
    <StockSheet
      title="Move stock"
      submitLabel="Move"
      item={item}
      input={input}
      getChange={quantity => ({ [source]: -quantity, [destination]: quantity })}
      saveChange={quantity => moveStock(item.id, quantity, destination)}
      describeResult={quantityText =>
        `Moved ${quantityText} to the ${destination}`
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
