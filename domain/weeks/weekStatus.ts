import { getWeekIndex } from './calendar';
import type { CalendarDate } from '../common/dates';
import type { Household } from '../household/household';
import type { WeekClose } from './weekClose';

export type WeekStatus = {
  currentWeekIndex: number;
  /** The week that the next close is stored under. */
  closingWeekIndex: number;
  /** Unclosed weeks before the current one. */
  overdueWeekCount: number;
  /** True when no unclosed week is left, so that a close consumes a second time. */
  isCurrentWeekClosed: boolean;
};

/**
 * Travelling west can return `today` to the week before one that already has a
 * shop or a close. That later week stays current. A larger gap means that the
 * clock was wrong, and the calendar decides.
 */
export function getCurrentWeekIndex(
  household: Household,
  latestClose: WeekClose | null,
  today: CalendarDate,
): number {
  const weekIndex = getWeekIndex(household, today);
  const hasNextWeekStarted = [latestClose, household.extraSpending].some(
    record => record?.weekIndex === weekIndex + 1,
  );
  return hasNextWeekStarted ? weekIndex + 1 : weekIndex;
}

export function getWeekStatus(
  household: Household,
  latestClose: WeekClose | null,
  today: CalendarDate,
): WeekStatus {
  const currentWeekIndex = getCurrentWeekIndex(household, latestClose, today);
  const oldestUnclosedIndex = Math.max(
    household.firstItemWeekIndex ?? currentWeekIndex,
    latestClose ? latestClose.weekIndex + 1 : 0,
  );
  const closingWeekIndex = Math.min(oldestUnclosedIndex, currentWeekIndex);
  return {
    currentWeekIndex,
    closingWeekIndex,
    overdueWeekCount: currentWeekIndex - closingWeekIndex,
    isCurrentWeekClosed: oldestUnclosedIndex > currentWeekIndex,
  };
}
