import { reanchorWeeks } from './calendar';
import type { CalendarDate } from './dates';
import type { Household } from './household';

/** Returns the future date from which weeks start on `weekStartDay`, or null when they already do. */
export function getWeekStartChangeDate(
  household: Household,
  weekStartDay: number,
  today: CalendarDate,
): CalendarDate | null {
  const anchors =
    weekStartDay === household.weekStartDay
      ? household.weekAnchors
      : reanchorWeeks(household, weekStartDay, today);
  return anchors.find(anchor => anchor.weekStart > today)?.weekStart ?? null;
}
