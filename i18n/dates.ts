import type { CalendarDate } from '../domain/common/dates';
import { getLocale, memoizeByLocale } from './locale';

const DATE_STYLES = {
  longDate: { day: 'numeric', month: 'long' },
  longDateWithYear: { day: 'numeric', month: 'long', year: 'numeric' },
  shortDate: { day: 'numeric', month: 'short' },
  shortDateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekDayAndDate: { weekday: 'long', day: 'numeric', month: 'long' },
  longMonth: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short', year: 'numeric' },
  longWeekDay: { weekday: 'long' },
  shortWeekDay: { weekday: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** German writes the day as an ordinal, with a period. */
const DAY_PATTERN = /\d+\.?/;

type DateStyle = keyof typeof DATE_STYLES;

const getDateFormat = memoizeByLocale(
  (style: DateStyle) =>
    new Intl.DateTimeFormat(getLocale().textTag, {
      ...DATE_STYLES[style],
      calendar: 'gregory',
      timeZone: 'UTC',
    }),
);

/** Memoised because Hermes formats in native code. `Date` reads a date without a time as UTC. */
const formatWithStyle = memoizeByLocale(
  (date: CalendarDate, style: DateStyle) =>
    getDateFormat(style).format(new Date(date)),
);

function isSameYear(left: CalendarDate, right: CalendarDate): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}

/** "January 11", with the year when `today` is given and is in another one. */
export function formatLongDate(date: CalendarDate, today = date): string {
  return formatWithStyle(
    date,
    isSameYear(date, today) ? 'longDate' : 'longDateWithYear',
  );
}

/** "Jan 11", with the year when `today` is given and is in another one. */
export function formatShortDate(date: CalendarDate, today = date): string {
  return formatWithStyle(
    date,
    isSameYear(date, today) ? 'shortDate' : 'shortDateWithYear',
  );
}

/** "January 11, 2027". */
export function formatFullDate(date: CalendarDate): string {
  return formatWithStyle(date, 'longDateWithYear');
}

/** "Monday, January 11". */
export function formatWeekDayAndDate(date: CalendarDate): string {
  return formatWithStyle(date, 'weekDayAndDate');
}

/** "March 2028". */
export function formatLongMonth(date: CalendarDate): string {
  return formatWithStyle(date, 'longMonth');
}

/** "Mar 2028". */
export function formatShortMonth(date: CalendarDate): string {
  return formatWithStyle(date, 'shortMonth');
}

/** "January 11 – 17", "December 28 – January 3". Hermes has no `formatRange`. */
export function formatDateRange(start: CalendarDate, end: CalendarDate) {
  const startText = formatLongDate(start);
  const endText = formatLongDate(end);
  const isSameMonth = start.slice(0, 7) === end.slice(0, 7);
  const startDay = DAY_PATTERN.exec(startText)?.[0];
  return isSameMonth && startDay
    ? endText.replace(DAY_PATTERN, endDay => `${startDay} – ${endDay}`)
    : `${startText} – ${endText}`;
}

/** 2023-01-01 was a Sunday, which is week day 0. */
const getDateOfWeekDay = (weekDay: number) => `2023-01-0${weekDay + 1}`;

/** "Sunday" for 0. */
export function formatWeekDay(weekDay: number): string {
  return formatWithStyle(getDateOfWeekDay(weekDay), 'longWeekDay');
}

/** "Sun" for 0. */
export function formatShortWeekDay(weekDay: number): string {
  return formatWithStyle(getDateOfWeekDay(weekDay), 'shortWeekDay');
}

/** "9:00 AM" or "09:00". */
export function formatTime(time: { hour: number; minute: number }): string {
  const date = new Date(Date.UTC(1970, 0, 1, time.hour, time.minute));
  return getDateFormat('time').format(date);
}
