import type { CalendarDate } from '../../../domain/common/dates';
import { getShopDate } from '../../../domain/weeks/shopDates';
import { useAppSelector } from '../../../hooks/useAppSelector';
import {
  selectHousehold,
  selectToday,
  selectWeekStatus,
} from '../../../store/selectors/records';

/** Returns a function from a shop's number, counted from 1, to its date. */
export function useShopDate(): (shopNumber: number) => CalendarDate {
  const household = useAppSelector(selectHousehold);
  const today = useAppSelector(selectToday);
  const week = useAppSelector(selectWeekStatus);
  return shopNumber => getShopDate(household, week, today, shopNumber);
}
