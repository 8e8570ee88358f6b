import { getWeekIndex, getWeekStart } from './calendar';
import type { CalendarDate } from '../common/dates';
import { getSpentBudget, type Household } from '../household/household';

/** The next shop with a whole budget is this week's, unless some of it is already spent. */
function getNextShopWeekIndex(household: Household, today: CalendarDate) {
  const weekIndex = getWeekIndex(household, today);
  return getSpentBudget(household, weekIndex) > 0 ? weekIndex + 1 : weekIndex;
}

/** Returns the date of shop number `shopNumber`, counted from 1: the start of its week, or today. */
export function getShopDate(
  household: Household,
  today: CalendarDate,
  shopNumber: number,
): CalendarDate {
  const weekIndex = getNextShopWeekIndex(household, today) + shopNumber - 1;
  const weekStart = getWeekStart(household, weekIndex);
  return weekStart > today ? weekStart : today;
}

/** Returns the number of shops whose `getShopDate` is on or before `date`. */
export function countShopsUntil(
  household: Household,
  today: CalendarDate,
  date: CalendarDate,
): number {
  if (date < today) return 0;
  const nextShopWeekIndex = getNextShopWeekIndex(household, today);
  return getWeekIndex(household, date) - nextShopWeekIndex + 1;
}
