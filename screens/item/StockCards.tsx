import { StatCard, StatRow } from '../../components/StatCard';
import { divideDecimals } from '../../domain/decimal';
import {
  formatDuration,
  formatNumber,
  inflectUnit,
} from '../../domain/format/numbers';
import type { Item } from '../../domain/item';

function describeDuration(quantity: number, weeklyUse: number) {
  if (quantity === 0 || weeklyUse === 0) return undefined;
  const weekCount = divideDecimals(quantity, weeklyUse);
  return weekCount < 1
    ? 'Lasts under a week'
    : `Lasts ${formatDuration(weekCount)}`;
}

export function StockCards({ item }: { item: Item }) {
  const describeStock = (quantity: number) => ({
    value: formatNumber(quantity),
    unit: inflectUnit(quantity, item.unit),
    caption: describeDuration(quantity, item.weeklyUse),
  });
  return (
    <StatRow>
      <StatCard
        label="In pantry"
        labelColor="accent"
        {...describeStock(item.pantryQty)}
      />
      <StatCard
        label="In reserve"
        labelColor="primary"
        {...describeStock(item.reserveQty)}
      />
    </StatRow>
  );
}
