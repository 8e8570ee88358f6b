import type { CalendarDate } from '../common/dates';
import type { Records } from '../records';
import { isBelowGoal } from '../reserve/goal';
import { planPutAway } from '../shopping/putAwayOperations';
import { isConsumedWeekly } from './weekClose';
import { getWeekStatus } from './weekStatus';

export type NextStep =
  | 'setWeeklyUse'
  | 'closeOverdueWeeks'
  | 'finishList'
  | 'waitForNextWeek'
  | 'startList'
  | 'eatRation'
  | 'putAway'
  | 'closeWeek';

/** False while a week would neither buy nor consume anything. */
export function hasWeeklyRoutine({ items, household }: Records): boolean {
  return (
    household.isLivingOnReserve ||
    items.some(
      item =>
        isConsumedWeekly(item) ||
        (!item.archived && isBelowGoal(item, household)),
    )
  );
}

/** Returns the one step of the weekly routine that the Dashboard suggests. */
export function getNextStep(records: Records, today: CalendarDate): NextStep {
  const week = getWeekStatus(records, today);
  const { isLivingOnReserve } = records.household;
  if (!hasWeeklyRoutine(records)) return 'setWeeklyUse';
  if (week.overdueWeekCount > 0) return 'closeOverdueWeeks';
  if (records.openList) return 'finishList';
  if (isLivingOnReserve) {
    return week.isCalendarWeekClosed ? 'waitForNextWeek' : 'eatRation';
  }
  if (!week.hasShop) {
    return week.isCalendarWeekClosed ? 'waitForNextWeek' : 'startList';
  }
  if (planPutAway(records, today).swaps.length > 0) return 'putAway';
  return week.isCalendarWeekClosed ? 'waitForNextWeek' : 'closeWeek';
}
