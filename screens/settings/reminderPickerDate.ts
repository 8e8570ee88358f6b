import {
  addCalendarDays,
  type CalendarDate,
  MILLISECONDS_PER_DAY,
  parseCalendarDate,
} from '../../domain/common/dates';
import type { Reminder } from '../../domain/weeks/reminder';

/**
 * Returns the reminder's time on `today`, or on the next day when `today` has a
 * daylight-saving transition. Hermes applies the zone's present offset to every
 * date and the native picker does not, so they agree only on dates near the present.
 */
export function createPickerDate(
  { hour, minute }: Reminder,
  today: CalendarDate,
): Date {
  const todayStart = parseCalendarDate(today);
  const tomorrowStart = parseCalendarDate(addCalendarDays(today, 1));
  const hasTransition =
    tomorrowStart.getTime() - todayStart.getTime() !== MILLISECONDS_PER_DAY;
  const date = hasTransition ? tomorrowStart : todayStart;
  date.setHours(hour, minute);
  return date;
}
