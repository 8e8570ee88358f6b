import { memo, useCallback } from 'react';
import { Badge } from '../../../components/Badge';
import { Checkbox } from '../../../components/Checkbox';
import { ListRow } from '../../../components/ListRow';
import { formatPercent } from '../../../i18n/numbers';
import { formatBoughtPacks, formatLineCost } from '../../../i18n/shoppingList';
import { getCoverage } from '../../../domain/reserve/goal';
import type { Household } from '../../../domain/household/household';
import { hasPrice, type Item } from '../../../domain/items/item';
import {
  getLineQuantity,
  type ShoppingLine,
} from '../../../domain/shopping/shoppingLine';
import { useActions } from '../../../hooks/useActions';
import { useAppSelector } from '../../../hooks/useAppSelector';
import {
  selectHousehold,
  selectItemsById,
} from '../../../store/selectors/records';
import { getLineLabel, PackStepper } from '../PackStepper';
import type { Budget } from '../../../domain/shopping/budget';
import { isPaidFromSavings } from '../../../domain/shopping/listTotals';
import {
  selectBudget,
  selectLinesByKey,
} from '../../../store/selectors/shopping';

/** "15% → 21% of goal". Null for a regular line and for an item without a goal. */
function describeCoverageGain(
  line: ShoppingLine,
  item: Item,
  household: Household,
): string | null {
  const before = line.group === 'extra' ? getCoverage(item, household) : null;
  if (before === null) return null;
  const after = getCoverage(item, household, getLineQuantity(line, item));
  return `${formatPercent(before)} → ${formatPercent(after)} of goal`;
}

function getBadgeLabel(line: ShoppingLine, budget: Budget): string | null {
  if (!hasPrice(line)) return 'Add price';
  return isPaidFromSavings(line, budget) ? 'From savings' : null;
}

type LineRowProps = {
  lineKey: string;
  onEdit: (line: ShoppingLine) => void;
};

export const LineRow = memo(function LineRow({
  lineKey,
  onEdit,
}: LineRowProps) {
  const { setBoughtPacks, setLineChecked } = useActions();
  const household = useAppSelector(selectHousehold);
  const budget = useAppSelector(selectBudget);
  const line = useAppSelector(state => selectLinesByKey(state).get(lineKey));
  const item = useAppSelector(
    state => line && selectItemsById(state).get(line.itemId),
  );
  const changePackCount = useCallback(
    (packCount: number) => void setBoughtPacks(lineKey, packCount),
    [lineKey, setBoughtPacks],
  );
  // A removed line's row renders once more before the list drops it.
  if (!line || !item) return null;

  const badgeLabel = getBadgeLabel(line, budget);
  const caption = [
    `${formatBoughtPacks(line)} · ${formatLineCost(line, household.currency)}`,
    describeCoverageGain(line, item, household),
  ]
    .filter(Boolean)
    .join('\n');

  return (
    <ListRow
      title={line.name}
      struckThrough={line.checked}
      badge={badgeLabel && <Badge tone="warning" label={badgeLabel} />}
      caption={caption}
      accessibilityHint="Change the price, or remove from the list"
      onPress={() => onEdit(line)}
      leadingControl={
        <Checkbox
          label={getLineLabel(line)}
          checked={line.checked}
          onChange={checked => void setLineChecked(lineKey, checked)}
        />
      }
      control={<PackStepper line={line} onChange={changePackCount} />}
    />
  );
});
