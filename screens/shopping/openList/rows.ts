import { createSelector } from 'reselect';
import { type Item, sortByCategory } from '../../../domain/items/item';
import type { LineGroup } from '../../../domain/shopping/shoppingLine';
import {
  createLineKeysSelector,
  selectSavingsTarget,
  selectUnpricedItems,
} from '../../../store/selectors/shopping';

/** A line row holds only the line's key, so ticking a line leaves the rows unchanged. */
export type OpenListRow =
  | { type: 'group'; key: LineGroup }
  | { type: 'line'; key: string }
  | { type: 'savings'; key: 'savings'; target: Item }
  | { type: 'unpricedHeading'; key: 'unpricedHeading'; itemCount: number }
  | { type: 'unpricedItem'; key: string; item: Item };

function buildLineRows(lineKeys: readonly string[]): OpenListRow[] {
  return lineKeys.map(key => ({ type: 'line', key }));
}

function buildGroupRows(group: LineGroup, rows: OpenListRow[]): OpenListRow[] {
  return rows.length > 0 ? [{ type: 'group', key: group }, ...rows] : [];
}

const selectUnpricedRows = createSelector(
  [selectUnpricedItems],
  (items): OpenListRow[] => {
    if (items.length === 0) return [];
    const itemRows = sortByCategory(items).map((item): OpenListRow => ({
      type: 'unpricedItem',
      key: `unpriced:${item.id}`,
      item,
    }));
    const itemCount = items.length;
    return [
      { type: 'unpricedHeading', key: 'unpricedHeading', itemCount },
      ...itemRows,
    ];
  },
);

export const selectOpenListRows = createSelector(
  [
    createLineKeysSelector('regular'),
    createLineKeysSelector('extra'),
    selectSavingsTarget,
    selectUnpricedRows,
  ],
  (regularKeys, extraKeys, target, unpricedRows): OpenListRow[] => {
    const extraRows = buildLineRows(extraKeys);
    if (target) extraRows.push({ type: 'savings', key: 'savings', target });
    return [
      ...buildGroupRows('regular', buildLineRows(regularKeys)),
      ...buildGroupRows('extra', [...extraRows, ...unpricedRows]),
    ];
  },
);
