import { createSelector, lruMemoize } from 'reselect';
import { shallow } from 'zustand/shallow';
import { getExtraStatus } from '../../domain/shopping/extraStatus';
import {
  calculateBudgetUse,
  calculateListTotals,
} from '../../domain/shopping/listTotals';
import { groupByAisle } from '../../domain/shopping/aisles';
import { getLatestShop } from '../../domain/shopping/latestShop';
import type { OneOffLine } from '../../domain/shopping/oneOffLine';
import {
  getBudget,
  removeShopsOfPastWeeks,
} from '../../domain/shopping/budget';
import {
  getLineKey,
  type ShoppingLine,
} from '../../domain/shopping/shoppingLine';
import { findUnpricedItems } from '../../domain/shopping/shoppingList';
import type { AppState } from '../AppState';
import {
  selectActiveItems,
  selectHousehold,
  selectItems,
  selectLatestConfirmedList,
  selectOpenList,
  selectRecords,
  selectWeekStatus,
} from './records';

const NO_LINES: readonly ShoppingLine[] = [];
const NO_ONE_OFF_LINES: readonly OneOffLine[] = [];

const selectLines = (state: AppState) =>
  selectOpenList(state)?.lines ?? NO_LINES;

export const selectLinesByKey = createSelector(
  [selectLines],
  lines => new Map(lines.map(line => [getLineKey(line), line])),
);

export const selectOneOffLines = (state: AppState) =>
  selectOpenList(state)?.oneOffLines ?? NO_ONE_OFF_LINES;

export const selectCategoryOrder = (state: AppState) =>
  selectHousehold(state).categoryOrder;

export const selectAisles = createSelector(
  [selectLines, selectItems, selectCategoryOrder],
  groupByAisle,
);

export const selectListTotals = createSelector(
  [selectOpenList],
  list => list && calculateListTotals(list),
);

/** Includes the one-off lines. */
export const selectLineCount = (state: AppState) =>
  selectListTotals(state)?.lineCount ?? 0;

/** The current week's budget, which the open list spends when it is confirmed. */
export const selectBudget = createSelector(
  [
    selectItems,
    selectHousehold,
    (state: AppState) => selectWeekStatus(state).currentWeekIndex,
  ],
  getBudget,
);

/** The household that forecasts start from. */
export const selectForecastHousehold = createSelector(
  [
    selectHousehold,
    (state: AppState) => selectWeekStatus(state).oldestUnclosedWeekIndex,
  ],
  removeShopsOfPastWeeks,
);

export const selectSavingsTarget = (state: AppState) =>
  selectBudget(state).savingsTarget;

export const selectAvailableBudget = (state: AppState) =>
  selectBudget(state).available;

export const selectBudgetUse = createSelector(
  [selectLines, selectBudget],
  calculateBudgetUse,
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallow } },
);

export const selectExtraStatus = createSelector(
  [selectActiveItems, selectHousehold, selectAvailableBudget],
  getExtraStatus,
);

export const selectUnpricedItems = createSelector(
  [selectItems, selectHousehold],
  findUnpricedItems,
);

/** The current week's latest shop. A later purchase off the list stands in when the shop is no longer in memory. */
export function selectCurrentConfirmedList(state: AppState) {
  return selectWeekStatus(state).hasShop
    ? (getLatestShop(selectRecords(state)) ?? selectLatestConfirmedList(state))
    : null;
}

export const selectIsPutAwayPending = (state: AppState) =>
  selectLatestConfirmedList(state)?.isPutAway === false;

export function selectIsListFromEarlierWeek(state: AppState): boolean {
  const list = selectOpenList(state);
  return !!list && list.weekIndex < selectWeekStatus(state).currentWeekIndex;
}
