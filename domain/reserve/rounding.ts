import { WEEKS_PER_MONTH } from '../common/dates';
import { floorRatio } from '../common/decimal';

/** From this many weeks on, a duration counts in months. */
const MIN_WEEK_COUNT_FOR_MONTHS = 8;

/** Rounds down, so that 100 means finished. */
export function toPercent(ratio: number): number {
  return floorRatio(ratio * 100);
}

/** Returns whole weeks, rounded down, or from 8 weeks on, months to the nearest half. */
export function roundDuration(weekCount: number) {
  const wholeWeeks = floorRatio(weekCount);
  return wholeWeeks < MIN_WEEK_COUNT_FOR_MONTHS
    ? { count: wholeWeeks, noun: 'week' as const }
    : {
        count: Math.round((weekCount / WEEKS_PER_MONTH) * 2) / 2,
        noun: 'month' as const,
      };
}
