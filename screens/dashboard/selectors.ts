import { createSelector } from 'reselect';
import { isBackupOverdue } from '../../domain/backup/backupPrompt';
import { countDaysBetween } from '../../domain/common/dates';
import { isBelowGoal } from '../../domain/reserve/goal';
import { getNextStep } from '../../domain/weeks/nextStep';
import {
  calculateReserveSummary,
  rankFoodsByWeeksOnHand,
} from '../../domain/reserve/reserve';
import { findItemsToCorrect } from '../../domain/weeks/weekClose';
import type { AppState } from '../../store/AppState';
import {
  selectExpiringEntries,
  selectExpiringItems,
} from '../../store/selectors/expiring';
import {
  selectActiveItems,
  selectHousehold,
  selectItems,
  selectPreferences,
  selectRecords,
  selectToday,
  selectWeekCloses,
} from '../../store/selectors/records';

export const selectHasFood = createSelector([selectActiveItems], items =>
  items.some(item => item.kind === 'food'),
);

export const selectHasSupplies = createSelector([selectActiveItems], items =>
  items.some(item => item.kind === 'supply'),
);

export const selectNextStep = createSelector(
  [selectRecords, selectToday],
  getNextStep,
);

export const selectRankedFoods = createSelector(
  [selectItems],
  rankFoodsByWeeksOnHand,
);

export const selectSuppliesSummary = createSelector(
  [selectItems, selectHousehold],
  (items, household) => calculateReserveSummary(items, household, 'supply'),
);

export const selectIsStapleLeftToBuy = createSelector(
  [selectActiveItems, selectHousehold],
  (items, household) =>
    items.some(
      item =>
        item.kind === 'food' && item.isLongTerm && isBelowGoal(item, household),
    ),
);

const URGENT_DAY_COUNT = 14;

/** Both lists are sorted by date, earliest first. */
export const selectIsUseUrgent = createSelector(
  [selectExpiringItems, selectExpiringEntries, selectToday],
  ([firstItem], [firstEntry], today) =>
    [firstItem?.bestBefore, firstEntry?.entry.expires].some(
      date => date && countDaysBetween(today, date) <= URGENT_DAY_COUNT,
    ),
);

export const selectItemsToCorrect = createSelector(
  [selectItems, selectWeekCloses],
  (items, closes) => findItemsToCorrect(items, closes.recent),
);

export const selectLastExportAt = (state: AppState) =>
  selectPreferences(state).lastExportAt;

export const selectIsBackupOverdue = createSelector(
  [selectHousehold, selectLastExportAt, selectToday],
  isBackupOverdue,
);
