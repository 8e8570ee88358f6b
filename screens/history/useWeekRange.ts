import { t } from '@lingui/core/macro';
import { getWeekEnd, getWeekStart } from '../../domain/weeks/calendar';
import { parseCalendarDate } from '../../domain/common/dates';
import { formatDateRange } from '../../i18n/dates';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectHousehold, selectToday } from '../../store/selectors/records';

/** Returns a week's dates as "January 11 – 17", with the year when it ends in another one. */
export function useWeekRange(weekIndex: number): string {
  const household = useAppSelector(selectHousehold);
  const today = useAppSelector(selectToday);
  const weekEnd = getWeekEnd(household, weekIndex);
  const range = formatDateRange(getWeekStart(household, weekIndex), weekEnd);
  const year = parseCalendarDate(weekEnd).getFullYear();
  return year === parseCalendarDate(today).getFullYear()
    ? range
    : t({
        message: `${range}, ${year}`,
        comment: 'A week in another year: January 11 – 17, 2026',
      });
}
