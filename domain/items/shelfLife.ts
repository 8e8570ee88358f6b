import { roundDecimal } from '../common/decimal';

export type ShelfLifeUnit = 'day' | 'month' | 'year';
export type ShelfLife = { count: number; unit: ShelfLifeUnit };

/** The length of the fractional month of a shelf life. */
export const DAYS_PER_MONTH = 30;
const MONTHS_PER_YEAR = 12;
const MONTHS_PER_UNIT = {
  day: 1 / DAYS_PER_MONTH,
  month: 1,
  year: MONTHS_PER_YEAR,
};
const MAX_MONTH_COUNT_IN_DAYS = 3;
const MAX_MONTH_COUNT_IN_MONTHS = 24;

export function toMonthCount({ count, unit }: ShelfLife): number {
  return roundDecimal(count * MONTHS_PER_UNIT[unit]);
}

/** Returns the shelf life as a person would say it: 5 days, 35 days, 18 months, 30 years. */
export function toShelfLife(monthCount: number): ShelfLife {
  const isFractional = !Number.isInteger(monthCount);
  if (isFractional && monthCount < MAX_MONTH_COUNT_IN_DAYS) {
    const count = Math.max(1, Math.round(monthCount * DAYS_PER_MONTH));
    return { count, unit: 'day' };
  }
  const yearCount = monthCount / MONTHS_PER_YEAR;
  return monthCount > MAX_MONTH_COUNT_IN_MONTHS && Number.isInteger(yearCount)
    ? { count: yearCount, unit: 'year' }
    : { count: monthCount, unit: 'month' };
}
