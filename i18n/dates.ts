import { format } from 'date-fns/format';
import { type CalendarDate, parseCalendarDate } from '../domain/common/dates';

function formatWithPattern(date: CalendarDate, pattern: string): string {
  return format(parseCalendarDate(date), pattern);
}

function isSameYear(left: CalendarDate, right: CalendarDate): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}

/** "11 January", with the year when `today` is given and is in another one. */
export function formatLongDate(date: CalendarDate, today = date): string {
  return formatWithPattern(
    date,
    isSameYear(date, today) ? 'd MMMM' : 'd MMMM yyyy',
  );
}

/** "11 Jan", with the year when `today` is given and is in another one. */
export function formatShortDate(date: CalendarDate, today = date): string {
  return formatWithPattern(
    date,
    isSameYear(date, today) ? 'd MMM' : 'd MMM yyyy',
  );
}

/** "11 January 2027". */
export function formatFullDate(date: CalendarDate): string {
  return formatWithPattern(date, 'd MMMM yyyy');
}

/** "March 2028". */
export function formatLongMonth(date: CalendarDate): string {
  return formatWithPattern(date, 'MMMM yyyy');
}

/** "Mar 2028". */
export function formatShortMonth(date: CalendarDate): string {
  return formatWithPattern(date, 'MMM yyyy');
}

/** "11 – 17 January", "28 December – 3 January". */
export function formatDateRange(start: CalendarDate, end: CalendarDate) {
  const isSameMonth = start.slice(0, 7) === end.slice(0, 7);
  const startText = isSameMonth
    ? formatWithPattern(start, 'd')
    : formatLongDate(start);
  return `${startText} – ${formatLongDate(end)}`;
}

/** Indexed by week day, where 0 is Sunday. */
export const WEEK_DAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;
