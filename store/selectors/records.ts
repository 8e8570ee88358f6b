/** Selectors that several screens share. Those that read records are for screens after setup. */

import { createSelector } from 'reselect';
import { getAccessStatus, isReadOnly } from '../../domain/access/access';
import {
  calculateEmergencyDays,
  getActiveEntries,
} from '../../domain/emergency/emergency';
import { getLatestEntry } from '../../domain/common/log';
import { countPeople } from '../../domain/household/household';
import { indexItemsById, type Records } from '../../domain/records';
import { calculateReserveSummary } from '../../domain/reserve/reserve';
import { getWeekStatus } from '../../domain/weeks/weekStatus';
import type { AppState } from '../AppState';

/** True once storage has been read successfully. */
export const selectIsReady = (state: AppState) =>
  state.isLoaded && !state.loadFailure;
export const selectToday = (state: AppState) => state.today;
export const selectPreferences = (state: AppState) => state.preferences;
export const selectAccessStatus = (state: AppState) =>
  getAccessStatus(state.access);
export const selectIsReadOnly = (state: AppState) => isReadOnly(state.access);

export function selectRecords({ records }: AppState): Records {
  if (!records) throw new Error('state.records is null before setup');
  return records;
}

export const selectHousehold = (state: AppState) =>
  selectRecords(state).household;
export const selectCurrency = (state: AppState) =>
  selectHousehold(state).currency;
export const selectLivesAlone = (state: AppState) =>
  countPeople(selectHousehold(state)) === 1;

/** Includes archived items. */
export const selectItems = (state: AppState) => selectRecords(state).items;
export const selectItemsById = (state: AppState) =>
  indexItemsById(selectItems(state));
export const selectActiveItems = createSelector([selectItems], items =>
  items.filter(item => !item.archived),
);

/** Includes deleted entries. */
export const selectStoredEmergencyItems = (state: AppState) =>
  selectRecords(state).emergencyItems;
export const selectEmergencyItems = createSelector(
  [selectStoredEmergencyItems],
  getActiveEntries,
);
export const selectOpenList = (state: AppState) =>
  selectRecords(state).openList;
export const selectLatestConfirmedList = (state: AppState) =>
  getLatestEntry(selectRecords(state).confirmedLists);
export const selectWeekCloses = (state: AppState) =>
  selectRecords(state).weekCloses;

const selectConfirmedLists = (state: AppState) =>
  selectRecords(state).confirmedLists;

export const selectWeekStatus = createSelector(
  [selectHousehold, selectWeekCloses, selectConfirmedLists, selectToday],
  (household, weekCloses, confirmedLists, today) =>
    getWeekStatus({ household, weekCloses, confirmedLists }, today),
);

export const selectReserveSummary = createSelector(
  [selectItems, selectHousehold],
  calculateReserveSummary,
);

export const selectEmergencyDays = createSelector(
  [selectEmergencyItems, selectHousehold, selectToday],
  calculateEmergencyDays,
);
