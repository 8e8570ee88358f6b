import type { CalendarDate } from '../common/dates';
import { getLatestEntry } from '../common/log';
import { indexItemsById, type Records } from '../records';
import { proposeSwaps } from '../stock/rotation';
import { isConsumedWeekly } from './weekClose';
import { getWeekStatus } from './weekStatus';

export type NextStep =
  | 'setWeeklyUse'
  | 'closeOverdueWeeks'
  | 'finishList'
  | 'waitForNextWeek'
  | 'startList'
  | 'putAway'
  | 'closeWeek';

/** Returns the one step of the weekly routine that the Dashboard suggests. */
export function getNextStep(records: Records, today: CalendarDate): NextStep {
  const { items, confirmedLists } = records;
  const week = getWeekStatus(records, today);
  if (!items.some(isConsumedWeekly)) return 'setWeeklyUse';
  if (week.overdueWeekCount > 0) return 'closeOverdueWeeks';
  if (records.openList) return 'finishList';
  if (week.isCalendarWeekClosed) return 'waitForNextWeek';

  const list = getLatestEntry(confirmedLists);
  if (!list || !week.hasShop) return 'startList';
  const hasPendingSwaps =
    !list.isPutAway &&
    proposeSwaps(list, indexItemsById(items), today).length > 0;
  return hasPendingSwaps ? 'putAway' : 'closeWeek';
}
