import { z } from 'zod';
import { MILLISECONDS_PER_DAY } from '../common/dates';
import { type Entitlement, entitlementSchema } from './entitlement';
import { instantSchema } from '../common/fieldSchemas';

export const FREE_PERIOD_DAYS = 7;

/** Belongs to the device: it is in no backup, and erasing keeps it. */
export const accessRecordSchema = z.object({
  /** The latest store answer. Null until a trial or subscription has been seen. */
  entitlement: entitlementSchema.nullable(),
  firstSetupAt: instantSchema.nullable(),
  latestSeenAt: instantSchema.nullable(),
});

export type AccessRecord = z.infer<typeof accessRecordSchema>;

export type AccessStatus =
  'free' | 'trial' | 'subscribed' | 'freePeriodEnded' | 'lapsed';

export const INITIAL_ACCESS_RECORD: AccessRecord = {
  entitlement: null,
  firstSetupAt: null,
  latestSeenAt: null,
};

export function getFreePeriodEnd(record: AccessRecord): Date | null {
  if (record.firstSetupAt === null) return null;
  const duration = FREE_PERIOD_DAYS * MILLISECONDS_PER_DAY;
  return new Date(Date.parse(record.firstSetupAt) + duration);
}

/** Returns the status at `record.latestSeenAt`, so setting the clock back gains nothing. */
export function getAccessStatus(record: AccessRecord): AccessStatus {
  const { entitlement, latestSeenAt } = record;
  const hasPassed = (deadline: Date | string | null) =>
    deadline !== null &&
    latestSeenAt !== null &&
    new Date(latestSeenAt) >= new Date(deadline);

  if (!entitlement) {
    return hasPassed(getFreePeriodEnd(record)) ? 'freePeriodEnded' : 'free';
  }
  if (!entitlement.active || hasPassed(entitlement.expiresAt)) return 'lapsed';
  return entitlement.trial ? 'trial' : 'subscribed';
}

export function isSubscribed(status: AccessStatus): boolean {
  return status === 'trial' || status === 'subscribed';
}

export function isReadOnly(record: AccessRecord): boolean {
  const status = getAccessStatus(record);
  return status === 'lapsed' || status === 'freePeriodEnded';
}

export function recordTime(record: AccessRecord, now: Date): AccessRecord {
  const isLatest =
    record.latestSeenAt === null || now > new Date(record.latestSeenAt);
  return isLatest ? { ...record, latestSeenAt: now.toISOString() } : record;
}

/**
 * Once a trial or subscription has been seen, a store answer also resets the
 * latest time seen, which repairs a clock that was set ahead. An answer before
 * then says nothing about the free period, and changes nothing.
 */
export function recordStoreAnswer(
  record: AccessRecord,
  entitlement: Entitlement,
  now: Date,
): AccessRecord {
  const hasBeenSeen =
    record.entitlement !== null ||
    entitlement.active ||
    entitlement.expiresAt !== null;
  if (!hasBeenSeen) return record;
  return { ...record, entitlement, latestSeenAt: now.toISOString() };
}

/** Counts from `record.latestSeenAt`. A part of a day counts as one day. */
export function countFreeDaysLeft(record: AccessRecord): number {
  const end = getFreePeriodEnd(record);
  if (!end || record.latestSeenAt === null) return FREE_PERIOD_DAYS;
  const durationMs = end.getTime() - Date.parse(record.latestSeenAt);
  const dayCount = Math.ceil(durationMs / MILLISECONDS_PER_DAY);
  return Math.min(Math.max(dayCount, 0), FREE_PERIOD_DAYS);
}
