import { createSelector } from 'reselect';
import {
  findExpiringEmergencyItems,
  findExpiringItems,
} from '../../domain/expiringStock';
import {
  selectEmergencyItems,
  selectItems,
  selectToday,
} from '../../store/selectors';

export const selectExpiringItems = createSelector(
  [selectItems, selectToday],
  findExpiringItems,
);

export const selectExpiringEmergencyItems = createSelector(
  [selectEmergencyItems, selectToday],
  findExpiringEmergencyItems,
);
