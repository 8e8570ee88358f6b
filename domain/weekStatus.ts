import { getWeekIndex } from './calendar';
import type { CalendarDate } from './dates';
import type { Household } from './household';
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

export function getWeekStatus(
  household: Household,
  latestClose: WeekClose | null,
  today: CalendarDate,
): WeekStatus {
  const currentWeekIndex = getWeekIndex(household, today);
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
