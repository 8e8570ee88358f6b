import { findWeekStart, getAnchors, getWeekStart } from './calendar';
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
import type { Batch } from '../stock/batch';
import { normalizeBatches } from '../stock/batches';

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

/** Keeps the age of the stock. Dates on packs do not come from the clock, and stay. */
function shiftItemDates(records: Records, dayCount: number): Records {
  if (dayCount === 0) return records;
  const shiftBatch = (batch: Batch) => ({
    ...batch,
    storedOn: addCalendarDays(batch.storedOn, dayCount),
  });
  const items = records.items.map(item => ({
    ...item,
    addedOn: item.addedOn && addCalendarDays(item.addedOn, dayCount),
    pantryBatches: normalizeBatches(item.pantryBatches.map(shiftBatch), item),
    reserveBatches: normalizeBatches(item.reserveBatches.map(shiftBatch), item),
  }));
  return { ...records, items };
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
    return shiftItemDates(corrected, measureSetupShift(household, anchor));
  }

  const latestAnchor = anchors.at(-1);
  if (!latestAnchor?.isClockCorrection) return records;
  const reverted = patchHousehold(records, {
    weekAnchors: anchors.slice(0, -1),
  });
  const hasClockReturned =
    latestAnchor.weekIndex === weekIndex &&
    getWeekStart(reverted.household, weekIndex) <= today;
  if (!hasClockReturned) return records;
  const dayCount = -measureSetupShift(reverted.household, latestAnchor);
  return correctCalendar(shiftItemDates(reverted, dayCount), now);
}
