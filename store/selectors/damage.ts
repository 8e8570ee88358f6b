import { createSelector } from 'reselect';
import type { AppState } from '../AppState';

export const selectDamagedRecords = (state: AppState) =>
  state.damageReport.records;

/** The damaged records that a backup would otherwise hold. */
export const selectOmittedRecords = createSelector(
  [selectDamagedRecords],
  records => records.filter(({ kind }) => kind !== 'preferences'),
);

export const selectNeedsSetup = (state: AppState) =>
  state.records?.household.needsSetup ?? false;
