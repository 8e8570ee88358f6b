import {
  addCalendarDays,
  DAYS_PER_WEEK,
  parseCalendarDate,
  type Timestamp,
} from '../common/dates';
import { getLatestEntry } from '../common/log';
import type { Records } from '../records';
import { findWeekStart, getWeekIndex } from '../weeks/calendar';
import { type Household, householdSchema } from './household';

/** Takes the place of a damaged household until the user repeats the setup. */
export const PLACEHOLDER_HOUSEHOLD: Household = householdSchema.parse({
  id: 'placeholder',
  createdAt: new Date(0).toISOString(),
  adults: 2,
  children: 0,
  pets: 0,
  targetMonths: 6,
  weeklyExtraBudget: 0,
  weekStartDay: 1,
  currency: 'USD',
  needsSetup: true,
});

/** Returns the calendar under which the newest list or close keeps its week. */
function inferCalendar(records: Records, now: Timestamp) {
  const { weekIndex, weekStart } = records.openList ??
    getLatestEntry(records.weekCloses) ??
    getLatestEntry(records.confirmedLists) ?? {
      weekIndex: 0,
      weekStart: findWeekStart(now.today, PLACEHOLDER_HOUSEHOLD.weekStartDay),
    };
  const firstWeekStart = addCalendarDays(weekStart, -weekIndex * DAYS_PER_WEEK);
  const firstDay = parseCalendarDate(firstWeekStart);
  return {
    createdAt: firstDay.toISOString(),
    weekStartDay: firstDay.getDay(),
    weekAnchors: [{ weekIndex: 0, weekStart: firstWeekStart }],
  };
}

function pickValidFields(value: unknown) {
  const fieldSchemas = new Map(Object.entries(householdSchema.shape));
  return Object.fromEntries(
    Object.entries(value ?? {}).filter(
      ([key, field]) => fieldSchemas.get(key)?.safeParse(field).success,
    ),
  );
}

/** Keeps each valid field of `damagedValue`, and infers the others from the remaining `records`. */
export function createPlaceholderHousehold(
  records: Records,
  now: Timestamp,
  damagedValue: unknown,
): Household {
  const household = householdSchema.parse({
    ...PLACEHOLDER_HOUSEHOLD,
    ...inferCalendar(records, now),
    ...pickValidFields(damagedValue),
    needsSetup: true,
  });
  if (records.items.length === 0) return household;
  const firstItemWeekIndex =
    household.firstItemWeekIndex ??
    getLatestEntry(records.weekCloses)?.weekIndex ??
    getWeekIndex(household, now.today);
  return { ...household, firstItemWeekIndex };
}
