import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { Badge } from '../../components/Badge';
import { ItemIcon } from '../../components/ItemIcon';
import { ProgressBar } from '../../components/ProgressBar';
import { formatPercent, formatWithUnit } from '../../i18n/numbers';
import type { Item } from '../../domain/items/item';
import type { StockView } from '../../domain/stock/batch';
import {
  getQuantityAt,
  isInLocation,
  type LocationFilter,
} from '../../domain/stock/locations';
import { findEarliestRisk } from '../../domain/stock/risk';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { joinLabels } from '../../i18n/lists';
import { selectToday } from '../../store/selectors/records';
import { getRiskBadge } from '../common/items/riskBadges';
import { useBatchRisks } from '../common/items/useBatchRisks';
import { MovableRow } from './MovableRow';

type InventoryRowProps = {
  item: Item;
  coverage: number | null;
  view: StockView;
  location: LocationFilter;
};

function getBadge(item: Item, coverage: number | null) {
  if (item.weeklyUse === 0 && !item.isLongTerm) {
    return { label: t`Set weekly use`, tone: 'neutral' } as const;
  }
  return coverage === 1
    ? ({ label: t`At goal`, tone: 'primary' } as const)
    : null;
}

function describeUse(item: Item) {
  if (item.isLongTerm) return t`Long-term storage`;
  return item.weeklyUse > 0
    ? t`${{ quantity: formatWithUnit(item.weeklyUse, item.unit) }} a week`
    : undefined;
}

function describeCoverage(item: Item, coverage: number | null) {
  if (coverage !== null)
    return t`${{ percent: formatPercent(coverage) }} of goal`;
  if (item.weeklyUse === 0) return undefined;
  return item.keepsReserve ? t`No goal` : t`No reserve`;
}

export const InventoryRow = memo(function InventoryRow({
  item,
  coverage,
  view,
  location,
}: InventoryRowProps) {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const risk = findEarliestRisk(
    useBatchRisks(item).filter(({ batch }) => isInLocation(batch, location)),
  );
  const badge = risk ? getRiskBadge(risk, today) : getBadge(item, coverage);
  const quantityText = formatWithUnit(
    getQuantityAt(item, view, location),
    item.unit,
  );
  const coverageText = describeCoverage(item, coverage);
  const weeklyUseText = describeUse(item);

  const openMoveSheet = () =>
    navigation.navigate('MoveStock', {
      itemId: item.id,
      source: view === 'combined' ? undefined : view,
    });

  return (
    <MovableRow
      aria-label={joinLabels([
        item.name,
        badge?.label,
        weeklyUseText,
        quantityText,
        coverageText,
      ])}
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
