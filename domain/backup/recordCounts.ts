import { getActiveEntries } from '../emergency/emergency';
import type { Records } from '../records';

/** Deleted items and emergency entries are not counted. */
export function countRecords(records: Records) {
  const activeItems = records.items.filter(item => !item.archived);
  const foodCount = activeItems.filter(item => item.kind === 'food').length;
  return {
    foodCount,
    supplyCount: activeItems.length - foodCount,
    emergencyItemCount: getActiveEntries(records.emergencyItems).length,
    confirmedListCount: records.confirmedLists.count,
    weekCloseCount: records.weekCloses.count,
  };
}
