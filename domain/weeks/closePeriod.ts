import { getWeekEnd, getWeekStart } from './calendar';
import type { CloseMethod } from './closePlan';
import type { CalendarDate } from '../common/dates';
import type { Records } from '../records';
import { isListEmpty } from '../shopping/shoppingLine';
import { getShopWeekIndexes, getWeekStatus } from './weekStatus';

export type ClosePeriod = {
  start: CalendarDate;
  end: CalendarDate;
  weekCount: number;
  /** Past weeks without a recorded shop. Above 0, the close is a catch-up. */
  missedWeekCount: number;
  /** The methods that apply, the default first. */
  methods: [CloseMethod, ...CloseMethod[]];
  isSecondClose: boolean;
  /** True when the open list has lines and was made in this period or earlier. */
  hasOpenList: boolean;
};

/** Returns the weeks that the next close covers: every overdue week, or else the calendar week. */
export function getClosePeriod(
  records: Records,
  today: CalendarDate,
): ClosePeriod {
  const { household, openList } = records;
  const { closingWeekIndex, overdueWeekCount, isCalendarWeekClosed } =
    getWeekStatus(records, today);
  const weekCount = Math.max(1, overdueWeekCount);
  const lastWeekIndex = closingWeekIndex + weekCount - 1;
  const shopWeekCount = getShopWeekIndexes(records).filter(
    weekIndex => weekIndex >= closingWeekIndex && weekIndex <= lastWeekIndex,
  ).length;
  const missedWeekCount = Math.max(0, overdueWeekCount - shopWeekCount);

  function getMethods(): ClosePeriod['methods'] {
    if (missedWeekCount > 0) {
      return household.isLivingOnReserve
        ? ['stock', 'away']
        : ['usual', 'stock', 'away'];
    }
    return overdueWeekCount === 1 ? ['stock', 'away'] : ['stock'];
  }
  return {
    start: getWeekStart(household, closingWeekIndex),
    end: getWeekEnd(household, lastWeekIndex),
    weekCount,
    missedWeekCount,
    methods: getMethods(),
    isSecondClose: isCalendarWeekClosed,
    hasOpenList:
      openList !== null &&
      !isListEmpty(openList) &&
      openList.weekIndex <= lastWeekIndex,
  };
}
