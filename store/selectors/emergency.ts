import { createSelector } from 'reselect';
import { findNextExpiryDecrease } from '../../domain/emergency/emergency';
import { calculateEmergencyBreakdown } from '../../domain/emergency/emergencyBreakdown';
import { selectEmergencyItems, selectHousehold, selectToday } from './records';

export const selectEmergencyBreakdown = createSelector(
  [selectEmergencyItems, selectHousehold, selectToday],
  calculateEmergencyBreakdown,
);

export const selectNextExpiryDecrease = createSelector(
  [selectEmergencyItems, selectHousehold, selectToday],
  findNextExpiryDecrease,
);
