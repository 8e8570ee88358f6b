import {
  type AccessRecord,
  FREE_PERIOD_DAYS,
  getFreePeriodEnd,
} from './access';
import { MILLISECONDS_PER_DAY } from './dates';

/** Counts from `record.latestSeenAt`. A part of a day counts as one day. */
export function countFreeDaysLeft(record: AccessRecord): number {
  const end = getFreePeriodEnd(record);
  if (!end || record.latestSeenAt === null) return FREE_PERIOD_DAYS;
  const durationMs = end.getTime() - Date.parse(record.latestSeenAt);
  const dayCount = Math.ceil(durationMs / MILLISECONDS_PER_DAY);
  return Math.min(Math.max(dayCount, 0), FREE_PERIOD_DAYS);
}
