import type { Records } from '../records';

/** Archived items are not counted. */
export function countRecords(records: Records) {
  const activeItems = records.items.filter(item => !item.archived);
  const foodCount = activeItems.filter(item => item.kind === 'food').length;
  return {
    foodCount,
    supplyCount: activeItems.length - foodCount,
    emergencyItemCount: records.emergencyItems.length,
    confirmedListCount: records.confirmedLists.count,
    weekCloseCount: records.weekCloses.count,
  };
}
