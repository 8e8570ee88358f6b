import { createSelector } from 'reselect';
import { findNextDrop } from '../../domain/emergency/emergency';
import { calculateEmergencyBreakdown } from '../../domain/emergency/emergencyBreakdown';
import { selectEmergencyItems, selectHousehold, selectToday } from './records';

export const selectEmergencyBreakdown = createSelector(
  [selectEmergencyItems, selectHousehold, selectToday],
  calculateEmergencyBreakdown,
);

export const selectNextDrop = createSelector(
  [selectEmergencyItems, selectHousehold, selectToday],
  findNextDrop,
);
