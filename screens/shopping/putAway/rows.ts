import { createSelector } from 'reselect';
import { formatWithUnit } from '../../../i18n/numbers';
import { getPurchasedLines } from '../../../domain/shopping/listTotals';
import { proposeSwaps, type Swap } from '../../../domain/stock/rotation';
import {
  getLineKey,
  getLineQuantity,
  type ShoppingLine,
} from '../../../domain/shopping/shoppingLine';
import {
  selectItemsById,
  selectLatestConfirmedList,
  selectToday,
} from '../../../store/selectors/records';

export type PutAwayRow =
  | { type: 'section'; key: string; title: string; text?: string }
  | { type: 'swap'; key: string; swap: Swap }
  | { type: 'purchase'; key: string; name: string; quantityText: string };

function buildSection(
  heading: { title: string; text?: string },
  rows: PutAwayRow[],
): PutAwayRow[] {
  if (rows.length === 0) return [];
  return [{ type: 'section', key: heading.title, ...heading }, ...rows];
}

/** Null when no confirmed list is waiting to be put away. */
export const selectPutAwayContent = createSelector(
  [selectLatestConfirmedList, selectItemsById, selectToday],
  (list, itemsById, today) => {
    if (!list?.outcome || list.isPutAway) return null;
    const lines = getPurchasedLines(list);
    const swaps = proposeSwaps(list, itemsById, today);
    const swappedItemIds = new Set(swaps.map(swap => swap.item.id));

    const buildPurchaseRow = (line: ShoppingLine): PutAwayRow[] => {
      const item = itemsById.get(line.itemId);
      if (!item || item.archived) return [];
      const { name, unit } = item;
      const quantityText = formatWithUnit(getLineQuantity(line, item), unit);
      return [{ type: 'purchase', key: getLineKey(line), name, quantityText }];
    };
    const extraLines = lines.filter(line => line.group === 'extra');
    const pantryLines = lines.filter(
      line => line.group === 'regular' && !swappedItemIds.has(line.itemId),
    );

    const rows = [
      ...buildSection(
        {
          title: 'Swap old for new',
          text: 'New packs go to the back of the reserve. The oldest come forward to use this week.',
        },
        swaps.map(swap => ({ type: 'swap', key: swap.item.id, swap })),
      ),
      ...buildSection(
        { title: 'Add to the reserve' },
        extraLines.flatMap(buildPurchaseRow),
      ),
      ...buildSection(
        { title: 'Straight to the pantry' },
        pantryLines.flatMap(buildPurchaseRow),
      ),
    ];
    return { outcome: list.outcome, hasExtras: extraLines.length > 0, rows };
  },
);
