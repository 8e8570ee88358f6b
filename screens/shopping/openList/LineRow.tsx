import { t } from '@lingui/core/macro';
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
  getLineKey,
  getLineQuantity,
  isFromReserve,
  type ShoppingLine,
} from '../../../domain/shopping/shoppingLine';
import { useActions } from '../../../hooks/useActions';
import { useAppSelector } from '../../../hooks/useAppSelector';
import {
  selectHousehold,
  selectItemsById,
} from '../../../store/selectors/records';
import { BuyInsteadButton } from '../BuyInsteadButton';
import type { EditTarget } from '../lineEditor/LineEditor';
import { useRemoveLines } from '../lineEditor/useRemoveLines';
import { getLineLabel, PackStepper } from '../PackStepper';
import type { Budget } from '../../../domain/shopping/budget';
import { isPaidFromSavings } from '../../../domain/shopping/listTotals';
import { joinCaptions } from '../../../i18n/lists';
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
  const percentBefore = formatPercent(before);
  const percentAfter = formatPercent(after);
  return t`${percentBefore} → ${percentAfter} of goal`;
}

function getBadgeLabel(line: ShoppingLine, budget: Budget): string | null {
  if (!hasPrice(line)) return t`Add price`;
  return isPaidFromSavings(line, budget) ? t`From savings` : null;
}

type LineRowProps = {
  lineKey: string;
  onEdit: (target: EditTarget) => void;
};

function LineCheckbox({ line }: { line: ShoppingLine }) {
  const { setLineChecked } = useActions();
  return (
    <Checkbox
      label={getLineLabel(line)}
      checked={line.checked}
      onChange={checked => void setLineChecked(getLineKey(line), checked)}
    />
  );
}

function ReserveLineRow({ line }: { line: ShoppingLine }) {
  const requestRemoval = useRemoveLines();
  return (
    <ListRow
      title={line.name}
      struckThrough={line.checked}
      badge={<Badge label={t`Take from reserve`} />}
      caption={joinCaptions([formatBoughtPacks(line), t`You have extra`])}
      accessibilityHint={t`Remove from the list`}
      onPress={() => requestRemoval(line.name, [getLineKey(line)])}
      leadingControl={<LineCheckbox line={line} />}
      control={<BuyInsteadButton line={line} />}
    />
  );
}

export const LineRow = memo(function LineRow({
  lineKey,
  onEdit,
}: LineRowProps) {
  const { setBoughtPacks } = useActions();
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
  if (isFromReserve(line)) return <ReserveLineRow line={line} />;

  const badgeLabel = getBadgeLabel(line, budget);
  const caption = [
    joinCaptions([
      formatBoughtPacks(line),
      formatLineCost(line, household.currency),
    ]),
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
      accessibilityHint={t`Change the size or price, or remove from the list`}
      onPress={() => onEdit({ lineKeys: [lineKey] })}
      leadingControl={<LineCheckbox line={line} />}
      control={<PackStepper line={line} onChange={changePackCount} />}
    />
  );
});
