import { createSelector } from 'reselect';
import {
  findExpiringEntries,
  findExpiringItems,
} from '../../domain/stock/expiringStock';
import { selectItems, selectToday } from './records';
import { selectEmergencyBreakdown } from './emergency';

export const selectExpiringItems = createSelector(
  [selectItems, selectToday],
  findExpiringItems,
);

export const selectExpiringEntries = createSelector(
  [selectEmergencyBreakdown],
  ({ unexpired, expired }) => findExpiringEntries([...unexpired, ...expired]),
);
