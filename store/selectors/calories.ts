import { createSelector } from 'reselect';
import {
  assessCompletion,
  summarizeCalories,
} from '../../domain/nutrition/calorieDays';
import type { AppState } from '../AppState';
import { selectHousehold, selectItems } from './records';

export const selectCalorieSummary = createSelector(
  [selectItems, selectHousehold],
  summarizeCalories,
);

export const selectCompletion = createSelector(
  [selectItems, selectHousehold, selectCalorieSummary],
  assessCompletion,
);

export const selectIsLivingOnReserve = (state: AppState) =>
  selectHousehold(state).isLivingOnReserve;
