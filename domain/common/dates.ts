import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar date as `YYYY-MM-DD`. These strings sort chronologically. */
export type CalendarDate = string;

/** The time of an action: an ISO instant and the local date at that instant. */
export type Timestamp = { instant: string; today: CalendarDate };

export const DAYS_PER_WEEK = 7;
export const WEEKS_PER_MONTH = 4.33;
export const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

export function toCalendarDate(date: Date): CalendarDate {
  return formatISO(date, { representation: 'date' });
}

/** Returns local midnight on `date`. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function createTimestamp(now: Date): Timestamp {
  return { instant: now.toISOString(), today: toCalendarDate(now) };
}

/** Calculates in UTC, as `countDaysBetween` does. */
export function addCalendarDays(date: CalendarDate, dayCount: number) {
  const time = Date.parse(date) + dayCount * MILLISECONDS_PER_DAY;
  return new Date(time).toISOString().slice(0, date.length);
}

export function addCalendarMonths(date: CalendarDate, monthCount: number) {
  return toCalendarDate(addMonths(parseCalendarDate(date), monthCount));
}

/** Negative when `endDate` is earlier. `Date.parse` reads both as UTC, so daylight saving has no effect. */
export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}
