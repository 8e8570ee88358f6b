import {
  findWeekStart,
  getAnchors,
  getWeekIndex,
  getWeekStart,
} from './calendar';
import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  type Timestamp,
} from '../common/dates';
import { getLatestEntry } from '../common/log';
import type { Household, WeekAnchor } from '../household/household';
import { patchHousehold, type Records } from '../records';
import { RuleError } from '../RuleError';
import { mapStockDates } from './stockDates';

/** A clock that was wrong at setup is assumed to be corrected within this many weeks. */
const SETUP_WEEK_COUNT = 4;
/** A shorter gap after setup is far more likely a break than a wrong clock. */
const MIN_CLOCK_GAP_WEEK_COUNT = 13;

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
 * Returns the days by which `anchor` moves the calendar when it precedes the
 * setup week, so that every recorded date came from the wrong clock. Otherwise 0.
 */
function measureSetupShift(household: Household, anchor: WeekAnchor): number {
  if (anchor.weekStart >= getWeekStart(household, 0)) return 0;
  const weekStart = getWeekStart(household, anchor.weekIndex);
  return countDaysBetween(weekStart, anchor.weekStart);
}

/**
 * Moves the future dates that the calendar before `anchor` left behind. This
 * cannot be reversed, so it waits until the correction is permanent.
 */
function shiftFutureDates(
  records: Records,
  householdBefore: Household,
  anchor: WeekAnchor,
  today: CalendarDate,
): Records {
  const formerStart = getWeekStart(householdBefore, anchor.weekIndex);
  if (formerStart <= today) return records;
  const dayCount = countDaysBetween(formerStart, anchor.weekStart);
  const lastValidDate = addCalendarDays(today, DAYS_PER_WEEK);
  return mapStockDates(records, date =>
    date > lastValidDate ? shiftDateUpTo(date, dayCount, today) : date,
  );
}

function shiftAllDates(records: Records, dayCount: number): Records {
  if (dayCount === 0) return records;
  return mapStockDates(records, date => addCalendarDays(date, dayCount));
}

function shiftDateUpTo(
  date: CalendarDate,
  dayCount: number,
  maxDate: CalendarDate,
) {
  const shiftedDate = addCalendarDays(date, dayCount);
  return shiftedDate < maxDate ? shiftedDate : maxDate;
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
    const corrected = patchHousehold(records, {
      weekAnchors: [...anchors, anchor],
    });
    return shiftAllDates(corrected, measureSetupShift(household, anchor));
  }

  const latestAnchor = anchors.at(-1);
  if (!latestAnchor?.isClockCorrection) return records;
  const reverted = patchHousehold(records, {
    weekAnchors: anchors.slice(0, -1),
  });
  if (latestAnchor.weekIndex !== weekIndex) {
    return shiftFutureDates(records, reverted.household, latestAnchor, today);
  }
  const hasClockReturned = getWeekStart(reverted.household, weekIndex) <= today;
  if (!hasClockReturned) return records;
  const dayCount = -measureSetupShift(reverted.household, latestAnchor);
  return correctCalendar(shiftAllDates(reverted, dayCount), now);
}

/** True when a long gap follows the first weeks. Only the user knows whether it was a break, or a clock that was behind. */
export function canRedateSetup(records: Records, today: CalendarDate): boolean {
  const weekIndex = getReachedWeekIndex(records);
  const gapWeekCount = getWeekIndex(records.household, today) - weekIndex;
  return (
    weekIndex < SETUP_WEEK_COUNT && gapWeekCount >= MIN_CLOCK_GAP_WEEK_COUNT
  );
}

/** Moves the calendar and the stock of the first weeks, so that the latest recorded week contains `today`. */
export function redateSetup(records: Records, { today }: Timestamp): Records {
  if (!canRedateSetup(records, today)) {
    throw new RuleError('notFound', `no gap between the setup and ${today}`);
  }
  const { household, openList } = records;
  const weekIndex = getReachedWeekIndex(records);
  const currentStart = findWeekStart(today, household.weekStartDay);
  const dayCount = countDaysBetween(
    getWeekStart(household, weekIndex),
    currentStart,
  );
  const firstValidDate = getWeekStart(household, weekIndex + SETUP_WEEK_COUNT);
  const weekAnchors = [
    {
      weekIndex: 0,
      weekStart: addCalendarDays(currentStart, -weekIndex * DAYS_PER_WEEK),
    },
  ];
  const redated = mapStockDates(
    patchHousehold(records, { weekAnchors }),
    date =>
      date < firstValidDate ? shiftDateUpTo(date, dayCount, today) : date,
  );
  const weekStart = getWeekStart(redated.household, openList?.weekIndex ?? 0);
  return { ...redated, openList: openList && { ...openList, weekStart } };
}
