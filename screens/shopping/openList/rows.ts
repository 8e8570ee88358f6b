import { createSelector } from 'reselect';
import { createSection } from '../../../domain/common/sections';
import { type Item, sortByCategory } from '../../../domain/items/item';
import { filterAisles } from '../../../domain/shopping/aisles';
import {
  selectAisles,
  selectOneOffLines,
  selectSavingsTarget,
  selectUnpricedItems,
} from '../../../store/selectors/shopping';
import type { ListSection } from '../../../i18n/shoppingList';
import { getLocale } from '../../../i18n/locale';
import {
  createAisleRows,
  createOneOffRow,
  type LineListRow,
  STABLE_ROW_OPTIONS,
} from '../listRows';

export type OpenListRow =
  | LineListRow
  | { type: 'group'; key: ListSection }
  | { type: 'savings'; key: 'savings'; target: Item }
  | { type: 'unpricedHeading'; key: 'unpricedHeading'; itemCount: number }
  | { type: 'unpricedItem'; key: string; item: Item };

/** A list this short is read at a glance, and headings would nearly double its height. */
const MAX_LINE_COUNT_WITHOUT_HEADINGS = 6;

const selectRegularRows = createSelector(
  [selectAisles, getLocale],
  aisles => {
    const rows = createAisleRows(
      filterAisles(aisles, line => line.group === 'regular'),
    );
    const lineRows = rows.filter(row => row.type === 'line');
    return lineRows.length > MAX_LINE_COUNT_WITHOUT_HEADINGS ? rows : lineRows;
  },
  STABLE_ROW_OPTIONS,
);

/** The few extras would each have a heading of their own, so they have none. */
const selectExtraRows = createSelector(
  [selectAisles],
  aisles =>
    createAisleRows(
      filterAisles(aisles, line => line.group === 'extra'),
    ).filter(row => row.type === 'line'),
  STABLE_ROW_OPTIONS,
);

const selectOneOffRows = createSelector(
  [selectOneOffLines],
  lines => lines.map(createOneOffRow),
  STABLE_ROW_OPTIONS,
);

const selectUnpricedRows = createSelector([selectUnpricedItems], items =>
  createSection<OpenListRow>(
    {
      type: 'unpricedHeading',
      key: 'unpricedHeading',
      itemCount: items.length,
    },
    sortByCategory(items).map(item => ({
      type: 'unpricedItem',
      key: `unpriced:${item.id}`,
      item,
    })),
  ),
);

export const selectOpenListRows = createSelector(
  [
    selectRegularRows,
    selectOneOffRows,
    selectExtraRows,
    selectSavingsTarget,
    selectUnpricedRows,
  ],
  (regularRows, oneOffRows, extraRows, target, unpricedRows) => {
    const savingsRows: OpenListRow[] = target
      ? [{ type: 'savings', key: 'savings', target }]
      : [];
    const createGroup = (key: ListSection, rows: OpenListRow[]) =>
      createSection<OpenListRow>({ type: 'group', key }, rows);
    return [
      ...createGroup('regular', regularRows),
      ...createGroup('oneOff', oneOffRows),
      ...createGroup('extra', [...extraRows, ...savingsRows, ...unpricedRows]),
    ];
  },
);
