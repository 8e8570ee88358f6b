import { memo } from 'react';
import { Badge } from '../../components/Badge';
import { ItemIcon } from '../../components/ItemIcon';
import { ProgressBar } from '../../components/ProgressBar';
import type { CalendarDate } from '../../domain/common/dates';
import { formatPercent, formatWithUnit } from '../../i18n/numbers';
import { getViewQuantity, type StockView } from '../../domain/items/inventory';
import type { Item } from '../../domain/items/item';
import { assessStockRisk } from '../../domain/stock/rotation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectToday } from '../../store/selectors/records';
import { RISK_BADGES } from '../common/items/riskBadges';
import { MovableRow } from './MovableRow';

type InventoryRowProps = {
  item: Item;
  coverage: number | null;
  view: StockView;
};

function getBadge(item: Item, coverage: number | null, today: CalendarDate) {
  const risk = assessStockRisk(item, today);
  if (risk) {
    return risk.pastDateQuantity > 0
      ? RISK_BADGES.pastDate
      : RISK_BADGES.atRisk;
  }
  if (item.weeklyUse === 0) {
    return { label: 'Set weekly use', tone: 'neutral' } as const;
  }
  return coverage === 1
    ? ({ label: 'At goal', tone: 'primary' } as const)
    : null;
}

function describeCoverage(item: Item, coverage: number | null) {
  if (item.weeklyUse === 0) return undefined;
  if (coverage !== null) return `${formatPercent(coverage)} of goal`;
  return item.keepsReserve ? 'No goal' : 'No reserve';
}

export const InventoryRow = memo(function InventoryRow({
  item,
  coverage,
  view,
}: InventoryRowProps) {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const badge = getBadge(item, coverage, today);
  const quantityText = formatWithUnit(getViewQuantity(item, view), item.unit);
  const coverageText = describeCoverage(item, coverage);
  const weeklyUseText =
    item.weeklyUse > 0
      ? `${formatWithUnit(item.weeklyUse, item.unit)} a week`
      : undefined;

  const openMoveSheet = () =>
    navigation.navigate('MoveStock', {
      itemId: item.id,
      source: view === 'combined' ? undefined : view,
    });

  return (
    <MovableRow
      aria-label={[
        item.name,
        badge?.label,
        weeklyUseText,
        quantityText,
        coverageText,
      ]
        .filter(Boolean)
        .join(', ')}
      leading={<ItemIcon item={item} />}
      title={item.name}
      badge={badge && <Badge {...badge} />}
      caption={weeklyUseText}
      value={quantityText}
      valueCaption={coverageText}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      onMove={openMoveSheet}
    >
      {coverage !== null && (
        <ProgressBar progress={coverage} animationKey={item.id} />
      )}
    </MovableRow>
  );
});
