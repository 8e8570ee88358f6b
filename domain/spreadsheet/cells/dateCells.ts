import { addCalendarDays, type CalendarDate } from '../../common/dates';
import { memoizeByValue } from '../../common/memoize';
import { normalizeText } from '../../common/text';
import type { CellResult, DateOrder } from '../types';
import {
  DATE_FILLER_KEYWORDS,
  MONTH_KEYWORDS,
  NO_LIMIT_KEYWORDS,
} from '../vocabulary';
import { toKeyword } from './labels';

const MAX_CELL_LENGTH = 60;
const MIN_YEAR = 1970;
const MAX_YEAR = 2199;
/** Spreadsheets store a date as a count of days since this date. */
const SERIAL_EPOCH = '1899-12-30';
const SERIAL_PATTERN = /^([3-7]\d{4})([.,]\d+)?$/;
/** Grocy writes 2999-12-31 for a product that never expires. */
const GROCY_NO_DATE = '2999-12-31';
/** A time of day, or Grocy's relative date: `in 2 months`, `3 days ago`, `today`. */
const SUFFIX_PATTERN =
  /(,? |t)\d{1,2}:\d{2}.*$| (in .*|(an? |a few |\d+ )\w+ ago|today)$/;
/** `Mar-27`, `Mar '27`, and `12/27` as packs print it. */
const SHORT_YEAR_PATTERN =
  /^([a-z]{3}|[a-z]{4}\.?|[a-z]{3}\.)-\d{2}$|^[a-z]+\.? ?'\d{2}$|^\d{1,2}[-/.][23]\d$/i;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;

function splitDate(cell: string): string[] {
  return normalizeText(cell.normalize('NFKC'))
    .replace(SUFFIX_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(\d)(st|nd|rd|th|er)\b/, '$1')
    .split(/[-/., ']+/)
    .filter(part => part && !DATE_FILLER_KEYWORDS.has(part));
}

function isMonthName(part: string): boolean {
  return /^[a-z]{3}/.test(part);
}

/** Returns NaN unless `prefix` starts the names of exactly one month: `jui` may be `juin` or `juillet`. */
const parseMonthName = memoizeByValue((prefix: string): number => {
  const [month = NaN, ...otherMonths] = [...MONTH_KEYWORDS].flatMap(
    ([name, number]) => (name.startsWith(prefix) ? number : []),
  );
  return otherMonths.every(other => other === month) ? month : NaN;
});

function parseInteger(part: string): number {
  return /^\d+$/.test(part) ? Number(part) : NaN;
}

/** Omitting `dayPart` selects the last day of the month. */
function createDate(
  yearPart: string,
  monthPart: string,
  dayPart?: string,
): CellResult<CalendarDate> {
  const year = parseInteger(yearPart) + (yearPart.length === 2 ? 2000 : 0);
  const month = isMonthName(monthPart)
    ? parseMonthName(monthPart)
    : parseInteger(monthPart);
  const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const day = dayPart === undefined ? lastDay : parseInteger(dayPart);
  const isValid =
    year >= MIN_YEAR &&
    year <= MAX_YEAR &&
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    day <= lastDay;
  if (!isValid) return { error: 'invalid-date' };
  const value = [year, month, day]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  return dayPart === undefined
    ? { value, adjustment: 'end-of-period' }
    : { value };
}

/** Parses `2030`, `2027-03`, `03/2027`, `12/27`, `March 2027`, `Mar '27` and Excel's `Mar-27`. */
function parsePeriod(cell: string, parts: string[]): CellResult<CalendarDate> {
  const [first = '', second = '12'] = parts;
  if (first.length === 4 && !isMonthName(first)) {
    return createDate(first, second);
  }
  // Two digits up to 31 may be a day, unless the notation marks them as a year.
  const isYear =
    Number(second) > 31 || SHORT_YEAR_PATTERN.test(normalizeText(cell));
  return isYear ? createDate(second, first) : { error: 'invalid-date' };
}

/** Returns the order that `cell` proves, as `31/12/2026` and `12/31/2026` do. */
export function detectDateOrder(cell: string): DateOrder | undefined {
  const [, first = '', second = '', year = ''] =
    /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{2,4})/.exec(cell) ?? [];
  const allowsDayFirst = 'value' in createDate(year, second, first);
  const allowsMonthFirst = 'value' in createDate(year, first, second);
  if (allowsDayFirst === allowsMonthFirst) return undefined;
  return allowsDayFirst ? 'day-first' : 'month-first';
}

/** The value is undefined when the cell states that there is no date. */
export function parseDateCell(
  cell: string,
  sheetOrder?: DateOrder,
): CellResult<CalendarDate | undefined> {
  if (cell.length > MAX_CELL_LENGTH) return { error: 'invalid-date' };
  if (NO_LIMIT_KEYWORDS.has(toKeyword(cell)) || cell.startsWith(GROCY_NO_DATE))
    return { value: undefined };
  const serial = SERIAL_PATTERN.exec(cell)?.[1];
  if (serial) return { value: addCalendarDays(SERIAL_EPOCH, Number(serial)) };

  const parts = splitDate(cell.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3'));
  if (parts.length < 3) return parsePeriod(cell, parts);
  if (parts.length > 3) return { error: 'invalid-date' };

  const [first = '', second = '', third = ''] = parts;
  if (isMonthName(first)) return createDate(third, first, second);
  if (first.length === 4) return createDate(first, second, third);
  const dayFirstResult = createDate(third, second, first);
  if (isMonthName(second) || Number(first) === Number(second)) {
    return dayFirstResult;
  }
  const monthFirstResult = createDate(third, first, second);
  if ('error' in monthFirstResult) return dayFirstResult;
  if ('error' in dayFirstResult) return monthFirstResult;
  if (!sheetOrder) return { error: 'ambiguous-date' };
  return sheetOrder === 'day-first' ? dayFirstResult : monthFirstResult;
}
