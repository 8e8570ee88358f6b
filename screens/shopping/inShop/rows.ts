import { createSelector } from 'reselect';
import { createSection } from '../../../domain/common/sections';
import { arrangeForShop, countShopRows } from '../../../domain/shopping/aisles';
import { getSectionTitle } from '../../../i18n/shoppingList';
import { getLocale } from '../../../i18n/locale';
import type { AppState } from '../../../store/AppState';
import { selectPreferences } from '../../../store/selectors/records';
import {
  selectAisles,
  selectOneOffLines,
} from '../../../store/selectors/shopping';
import {
  createAisleRows,
  createLineRow,
  createOneOffRow,
  type LineListRow,
  STABLE_ROW_OPTIONS,
} from '../listRows';

export const selectHidesCheckedLines = (state: AppState) =>
  selectPreferences(state).hidesCheckedLines;

export const selectShopLayout = createSelector(
  [selectAisles, selectOneOffLines, selectHidesCheckedLines],
  arrangeForShop,
);

function createTitledSection(key: 'oneOff' | 'reserve', rows: LineListRow[]) {
  return createSection(
    { type: 'heading', key, title: getSectionTitle(key) },
    rows,
  );
}

export const selectInShopRows = createSelector(
  [selectShopLayout, getLocale],
  ({ aisles, oneOffLines, reserveLines }): LineListRow[] => [
    ...createAisleRows(aisles),
    ...createTitledSection('oneOff', oneOffLines.map(createOneOffRow)),
    ...createTitledSection(
      'reserve',
      reserveLines.map(line => createLineRow([line])),
    ),
  ],
  STABLE_ROW_OPTIONS,
);

export const selectInShopCounts = createSelector(
  [selectAisles, selectOneOffLines],
  countShopRows,
);
