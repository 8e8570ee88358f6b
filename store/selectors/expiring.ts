import { createSelector } from 'reselect';
import {
  findExpiringEntries,
  findExpiringItems,
} from '../../domain/stock/expiringStock';
import { getEatingStart } from '../../domain/stock/riskOperations';
import { selectItems, selectRecords, selectToday } from './records';
import { selectEmergencyBreakdown } from './emergency';

export const selectEatingStart = createSelector(
  [selectRecords, selectToday],
  getEatingStart,
);

export const selectExpiringItems = createSelector(
  [selectItems, selectToday, selectEatingStart],
  findExpiringItems,
);

export const selectExpiringEntries = createSelector(
  [selectEmergencyBreakdown],
  ({ unexpired, expired }) => findExpiringEntries([...unexpired, ...expired]),
);
