import { findWeekStart, getAnchors, getWeekStart } from './calendar';
import {
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  type Timestamp,
} from '../common/dates';
import { getLatestEntry } from '../common/log';
import type { Household } from '../household/household';
import { patchHousehold, type Records } from '../records';

/** Returns the latest week that the clock is known to have reached. */
function getReachedWeekIndex(records: Records): number {
  return Math.max(
    records.household.firstItemWeekIndex ?? 0,
    getLatestEntry(records.weekCloses)?.weekIndex ?? 0,
    // A shop after a close belongs to a week that has not started.
    (getLatestEntry(records.confirmedLists)?.weekIndex ?? 0) - 1,
  );
}

/** A smaller gap is a change of time zone, or ends by itself within a week. */
function isWeekAhead(
  household: Household,
  weekIndex: number,
  today: CalendarDate,
): boolean {
  const weekStart = getWeekStart(household, weekIndex);
  return countDaysBetween(today, weekStart) > DAYS_PER_WEEK;
}

/**
 * Moves the latest recorded week to `today` when the clock has gone back. The
 * correction is removed when the clock returns before another week is recorded.
 * Returns `records` itself when the calendar agrees with the clock.
 */
export function correctCalendar(records: Records, now: Timestamp): Records {
  const { household } = records;
  const { today } = now;
  const weekIndex = getReachedWeekIndex(records);
  const anchors = getAnchors(household);

  if (isWeekAhead(household, weekIndex, today)) {
    const weekStart = findWeekStart(today, household.weekStartDay);
    const anchor = { weekIndex, weekStart, isClockCorrection: true };
    return patchHousehold(records, { weekAnchors: [...anchors, anchor] });
  }

  const latestAnchor = anchors.at(-1);
  if (!latestAnchor?.isClockCorrection) return records;
  const reverted = patchHousehold(records, {
    weekAnchors: anchors.slice(0, -1),
  });
  const hasClockReturned =
    latestAnchor.weekIndex === weekIndex &&
    getWeekStart(reverted.household, weekIndex) <= today;
  return hasClockReturned ? correctCalendar(reverted, now) : records;
}
