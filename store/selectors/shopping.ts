import { createSelector, lruMemoize } from 'reselect';
import { shallow } from 'zustand/shallow';
import { getExtraStatus } from '../../domain/shopping/extraStatus';
import { getRemainingBudget } from '../../domain/household/household';
import { calculateListTotals } from '../../domain/shopping/listTotals';
import { findSavingsTarget } from '../../domain/shopping/savings';
import {
  getLineKey,
  type LineGroup,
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
  selectWeekStatus,
} from './records';

const NO_LINES: readonly ShoppingLine[] = [];

const selectLines = (state: AppState) =>
  selectOpenList(state)?.lines ?? NO_LINES;

export const selectLineCount = (state: AppState) => selectLines(state).length;

export const selectLinesByKey = createSelector(
  [selectLines],
  lines => new Map(lines.map(line => [getLineKey(line), line])),
);

/** The selector keeps its result while lines are only ticked or edited, so the list does not render again. */
export function createLineKeysSelector(group: LineGroup) {
  return createSelector(
    [selectLines],
    lines => lines.filter(line => line.group === group).map(getLineKey),
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallow } },
  );
}

export const selectListTotals = createSelector(
  [selectOpenList],
  list => list && calculateListTotals(list),
);

/** The budget that a new or updated list would get. */
const selectRemainingBudget = (state: AppState) =>
  getRemainingBudget(
    selectHousehold(state),
    selectOpenList(state)?.weekIndex ??
      selectWeekStatus(state).currentWeekIndex,
  );

/** The open list's budget, or what a new list would get. */
export const selectListBudget = (state: AppState) =>
  selectOpenList(state)?.budget ?? selectRemainingBudget(state);

export const selectExtraStatus = createSelector(
  [selectActiveItems, selectHousehold, selectRemainingBudget],
  getExtraStatus,
);

export const selectUnpricedItems = createSelector(
  [selectItems, selectHousehold],
  findUnpricedItems,
);

/** Null with a zero budget, where every pack exceeds the budget and nothing can be saved. */
export const selectSavingsTarget = createSelector(
  [selectItems, selectHousehold],
  (items, household) =>
    household.weeklyExtraBudget > 0
      ? findSavingsTarget(items, household)
      : null,
);

export function selectCurrentConfirmedList(state: AppState) {
  const list = selectLatestConfirmedList(state);
  const { currentWeekIndex } = selectWeekStatus(state);
  return list?.weekIndex === currentWeekIndex ? list : null;
}

export const selectIsPutAwayPending = (state: AppState) =>
  selectLatestConfirmedList(state)?.isPutAway === false;

export function selectIsListFromEarlierWeek(state: AppState): boolean {
  const list = selectOpenList(state);
  return !!list && list.weekIndex < selectWeekStatus(state).currentWeekIndex;
}
