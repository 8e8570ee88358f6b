import type { CalendarDate } from '../common/dates';
import {
  calculateEmergencyDays,
  calculateEntryDays,
  type EmergencyItem,
  isExpired,
  isExpiringSoon,
} from './emergency';
import type { Household } from '../household/household';
import { compareStrings } from '../common/text';

const MAX_SEGMENT_COUNT = 6;

export type EntrySummary = {
  entry: EmergencyItem;
  /** The unrounded days that the entry feeds the household, expired or not. */
  days: number;
  status: 'inDate' | 'expiringSoon' | 'expired';
};

export type TotalSegment = {
  /** Null for the segment that merges the smallest entries. */
  name: string | null;
  days: number;
  isExpiringSoon: boolean;
};

function getStatus(entry: EmergencyItem, today: CalendarDate) {
  if (isExpired(entry, today)) return 'expired';
  return isExpiringSoon(entry, today) ? 'expiringSoon' : 'inDate';
}

/** Returns the unexpired and the expired entries, longest lasting first, and the segments of the total. */
export function calculateEmergencyBreakdown(
  emergencyItems: readonly EmergencyItem[],
  household: Household,
  today: CalendarDate,
) {
  const summaries = emergencyItems
    .map((entry): EntrySummary => ({
      entry,
      days: calculateEntryDays(entry, household),
      status: getStatus(entry, today),
    }))
    .sort(
      (left, right) =>
        right.days - left.days ||
        compareStrings(left.entry.name, right.entry.name),
    );
  const unexpired = summaries.filter(({ status }) => status !== 'expired');
  const expired = summaries.filter(({ status }) => status === 'expired');

  const segments: TotalSegment[] = unexpired
    .slice(0, MAX_SEGMENT_COUNT)
    .map(({ entry, days, status }) => ({
      name: entry.name,
      days,
      isExpiringSoon: status === 'expiringSoon',
    }));
  const remainder = unexpired
    .slice(MAX_SEGMENT_COUNT)
    .map(({ entry }) => entry);
  if (remainder.length > 0) {
    const days = calculateEmergencyDays(remainder, household, today);
    segments.push({ name: null, days, isExpiringSoon: false });
  }
  return { unexpired, expired, segments };
}
