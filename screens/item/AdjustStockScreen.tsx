import { t } from '@lingui/core/macro';
import Info from 'lucide-react-native/icons/info';
import { Notice } from '../../components/Notice';
import { formatExactQuantity, formatWithUnit } from '../../i18n/numbers';
import type { Item } from '../../domain/items/item';
import { getTotalQuantity } from '../../domain/reserve/reserve';
import { calculateConsumption } from '../../domain/weeks/weekClose';
import { useActions } from '../../hooks/useActions';
import type { ScreenProps } from '../../navigation/routes';
import { BoughtStockSheet } from './BoughtStockSheet';
import { StockSheet } from './StockSheet';
import { useInitialItem } from '../common/items/useInitialItem';
import { useQuantityInput } from './useQuantityInput';

function UsedStockSheet({ item }: { item: Item }) {
  const { consumeStock } = useActions();
  const totalQuantity = getTotalQuantity(item);
  const input = useQuantityInput({
    defaultQuantity: item.packSize,
    limit: {
      quantity: totalQuantity,
      message: t`You only have ${{ quantity: formatExactQuantity(totalQuantity, item.unit) }} in all`,
    },
  });

  return (
    <StockSheet
      title={t`Used some`}
      submitLabel={t`Take from stock`}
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
      describeResult={quantity => t`Took ${quantity} from your stock`}
    >
      {item.weeklyUse > 0 && (
        <Notice
          tone="neutral"
          icon={Info}
          title={t`Only enter the extra you used`}
          text={t`Close week already takes your usual ${{ quantity: formatWithUnit(item.weeklyUse, item.unit) }}.`}
        />
      )}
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
