import {
  addCalendarDays,
  type CalendarDate,
  DAYS_PER_WEEK,
} from '../common/dates';
import type { ShoppingList } from './shoppingLine';

/** A list made after an early close is for the next week, so its shop can precede `weekStart` by a week. */
export function findShopDateError(
  list: ShoppingList,
  boughtOn: CalendarDate,
  today: CalendarDate,
): 'inFuture' | 'beforeList' | null {
  if (boughtOn > today) return 'inFuture';
  const earliestDate = addCalendarDays(list.weekStart, -DAYS_PER_WEEK);
  return boughtOn < earliestDate && boughtOn < today ? 'beforeList' : null;
}
