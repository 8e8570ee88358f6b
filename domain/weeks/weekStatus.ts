import { getWeekIndex } from './calendar';
import type { CalendarDate } from '../common/dates';
import { getLatestEntry } from '../common/log';
import type { Records } from '../records';

/** Older weeks are never closed. A longer gap usually means that the clock was behind at setup. */
export const MAX_OVERDUE_WEEK_COUNT = 104;

type WeekRecords = Pick<Records, 'household' | 'weekCloses' | 'confirmedLists'>;

export type WeekStatus = {
  /** The calendar week, or the next one once that is closed. */
  currentWeekIndex: number;
  oldestUnclosedWeekIndex: number;
  /** The week that the next close is stored under. */
  closingWeekIndex: number;
  /** Unclosed weeks before the current one. */
  overdueWeekCount: number;
  /** True when the current week has not started, so that a close consumes a second time. */
  isCalendarWeekClosed: boolean;
  /** True when a shop is recorded in the current week. */
  hasShop: boolean;
};

/** Returns the latest weeks that have a shop, oldest first. */
export function getShopWeekIndexes({
  confirmedLists,
}: Pick<Records, 'confirmedLists'>): number[] {
  const list = getLatestEntry(confirmedLists);
  if (!list) return [];
  return list.isOffList
    ? list.earlierShopWeekIndexes
    : [...new Set([...list.earlierShopWeekIndexes, list.weekIndex])];
}

export function getWeekStatus(
  records: WeekRecords,
  today: CalendarDate,
): WeekStatus {
  const { household, weekCloses } = records;
  const latestClose = getLatestEntry(weekCloses);
  const calendarWeekIndex = getWeekIndex(household, today);
  const oldestUnclosedWeekIndex = Math.max(
    household.firstItemWeekIndex ?? calendarWeekIndex,
    latestClose ? latestClose.weekIndex + 1 : 0,
    calendarWeekIndex - MAX_OVERDUE_WEEK_COUNT,
  );
  // A date that moves back, as after a flight west, leaves a week that has a record current.
  const currentWeekIndex = Math.max(
    calendarWeekIndex,
    oldestUnclosedWeekIndex,
    getLatestEntry(records.confirmedLists)?.weekIndex ?? 0,
  );
  const isCalendarWeekClosed =
    latestClose !== null && latestClose.weekIndex >= calendarWeekIndex;
  return {
    currentWeekIndex,
    oldestUnclosedWeekIndex,
    closingWeekIndex: isCalendarWeekClosed
      ? latestClose.weekIndex
      : oldestUnclosedWeekIndex,
    overdueWeekCount: Math.max(0, calendarWeekIndex - oldestUnclosedWeekIndex),
    isCalendarWeekClosed,
    hasShop: getShopWeekIndexes(records).includes(currentWeekIndex),
  };
}
