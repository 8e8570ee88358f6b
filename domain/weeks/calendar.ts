import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  parseCalendarDate,
  toCalendarDate,
} from '../common/dates';
import type { Household, WeekAnchor } from '../household/household';

/** Returns the latest `weekStartDay` on or before `date`. */
export function findWeekStart(date: CalendarDate, weekStartDay: number) {
  const weekDay = parseCalendarDate(date).getDay();
  const elapsedDays = (weekDay - weekStartDay + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addCalendarDays(date, -elapsedDays);
}

export function getAnchors(
  household: Household,
): [WeekAnchor, ...WeekAnchor[]] {
  const [firstAnchor, ...laterAnchors] = household.weekAnchors;
  if (firstAnchor) return [firstAnchor, ...laterAnchors];
  const setupDate = toCalendarDate(new Date(household.createdAt));
  const weekStart = findWeekStart(setupDate, household.weekStartDay);
  return [{ weekIndex: 0, weekStart }];
}

/** Counts calendar weeks from the setup week, which is 0. Earlier dates give 0. */
export function getWeekIndex(household: Household, today: CalendarDate) {
  const anchors = getAnchors(household);
  const anchorIndex = anchors.findLastIndex(
    anchor => anchor.weekStart <= today,
  );
  const anchor = anchors[anchorIndex];
  if (!anchor) return 0;
  const elapsedDays = countDaysBetween(anchor.weekStart, today);
  const nextAnchorWeekIndex = anchors[anchorIndex + 1]?.weekIndex ?? Infinity;
  return Math.min(
    anchor.weekIndex + Math.floor(elapsedDays / DAYS_PER_WEEK),
    nextAnchorWeekIndex - 1,
  );
}

export function getWeekStart(household: Household, weekIndex: number) {
  const anchors = getAnchors(household);
  const anchor =
    anchors.findLast(candidate => candidate.weekIndex <= weekIndex) ??
    anchors[0];
  const dayCount = (weekIndex - anchor.weekIndex) * DAYS_PER_WEEK;
  return addCalendarDays(anchor.weekStart, dayCount);
}

/** Returns the last day of the week. */
export function getWeekEnd(household: Household, weekIndex: number) {
  const weekStart = getWeekStart(household, weekIndex);
  const nextWeekStart = getWeekStart(household, weekIndex + 1);
  // After a clock correction, the next week starts earlier than this one.
  return nextWeekStart > weekStart
    ? addCalendarDays(nextWeekStart, -1)
    : addCalendarDays(weekStart, DAYS_PER_WEEK - 1);
}

/**
 * Returns the anchors for a new `weekStartDay`. The current week keeps its
 * index and ends before the future `weekStartDay` that leaves its length
 * closest to seven days, so no week is skipped or repeated.
 */
export function reanchorWeeks(
  household: Household,
  weekStartDay: number,
  today: CalendarDate,
): WeekAnchor[] {
  const weekIndex = getWeekIndex(household, today);
  const latestStart = addCalendarDays(getWeekStart(household, weekIndex), 10);
  const nearestStart = findWeekStart(latestStart, weekStartDay);
  const weekStart =
    nearestStart > today
      ? nearestStart
      : addCalendarDays(findWeekStart(today, weekStartDay), DAYS_PER_WEEK);
  return [
    ...getAnchors(household).filter(anchor => anchor.weekIndex <= weekIndex),
    { weekIndex: weekIndex + 1, weekStart },
  ];
}

/** Returns the future date from which weeks start on `weekStartDay`, or null when they already do. */
export function getWeekStartChangeDate(
  household: Household,
  weekStartDay: number,
  today: CalendarDate,
): CalendarDate | null {
  const anchors =
    weekStartDay === household.weekStartDay
      ? household.weekAnchors
      : reanchorWeeks(household, weekStartDay, today);
  return anchors.find(anchor => anchor.weekStart > today)?.weekStart ?? null;
}
