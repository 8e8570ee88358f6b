import { getWeekIndex, getWeekStart } from './calendar';
import type { CalendarDate } from '../common/dates';
import type { Household } from '../household/household';
import type { WeekStatus } from './weekStatus';

type CurrentWeek = Pick<WeekStatus, 'currentWeekIndex' | 'hasShop'>;

function getNextShopWeekIndex({ currentWeekIndex, hasShop }: CurrentWeek) {
  return hasShop ? currentWeekIndex + 1 : currentWeekIndex;
}

/** Returns the date of shop number `shopNumber`, counted from 1: the start of its week, or today. */
export function getShopDate(
  household: Household,
  week: CurrentWeek,
  today: CalendarDate,
  shopNumber: number,
): CalendarDate {
  const weekIndex = getNextShopWeekIndex(week) + shopNumber - 1;
  const weekStart = getWeekStart(household, weekIndex);
  return weekStart > today ? weekStart : today;
}

/** Returns the number of shops whose `getShopDate` is on or before `date`. */
export function countShopsUntil(
  household: Household,
  week: CurrentWeek,
  today: CalendarDate,
  date: CalendarDate,
): number {
  if (date < today) return 0;
  const weekCount = getWeekIndex(household, date) - getNextShopWeekIndex(week);
  return Math.max(0, weekCount + 1);
}
