import { z } from 'zod';
import { MILLISECONDS_PER_DAY } from '../common/dates';
import { type Entitlement, entitlementSchema } from './entitlement';
import { instantSchema } from '../common/fieldSchemas';

export const FREE_PERIOD_DAYS = 7;
const FREE_PERIOD_MS = FREE_PERIOD_DAYS * MILLISECONDS_PER_DAY;

/** The App Store reports no declined Ask to Buy request, and drops an unanswered one after a day. */
const PENDING_PURCHASE_TIMEOUT_MS = MILLISECONDS_PER_DAY;

/** Belongs to the device: it is in no backup file, and erasing keeps it. */
export const accessRecordSchema = z.object({
  /** The latest store answer. Null until a trial or subscription has been seen. */
  entitlement: entitlementSchema.nullable(),
  firstSetupAt: instantSchema.nullable(),
  latestSeenAt: instantSchema.nullable(),
  /** The free time left at the clock reading `countedAt`, and the highest reading counted. Absent until the first reading after setup. */
  freeTime: z
    .object({
      remainingMs: z.number().min(0).max(FREE_PERIOD_MS),
      countedAt: instantSchema,
      maxCountedAt: instantSchema,
    })
    .optional(),
  /** A purchase that awaited approval at `seenAt`. `isListed` is true when a store answer included it. */
  pendingPurchase: z
    .object({ seenAt: instantSchema, isListed: z.boolean() })
    .nullable()
    .default(null),
});

export type AccessRecord = z.infer<typeof accessRecordSchema>;

/** `unverified` means that an active entitlement expired with no newer store answer. */
export type AccessStatus =
  'free' | 'trial' | 'subscribed' | 'freePeriodEnded' | 'lapsed' | 'unverified';

export const INITIAL_ACCESS_RECORD: AccessRecord = {
  entitlement: null,
  firstSetupAt: null,
  latestSeenAt: null,
  pendingPurchase: null,
};

function getFreeTime({ freeTime, firstSetupAt }: AccessRecord) {
  if (freeTime || firstSetupAt === null) return freeTime;
  return {
    remainingMs: FREE_PERIOD_MS,
    countedAt: firstSetupAt,
    maxCountedAt: firstSetupAt,
  };
}

/** A clock that has returned to `maxCountedAt` counts from there, so correcting a reset clock uses no free time. */
export function getFreePeriodEnd(record: AccessRecord): Date | null {
  const freeTime = getFreeTime(record);
  if (!freeTime) return null;
  const { remainingMs, countedAt, maxCountedAt } = freeTime;
  const hasReturned =
    Date.parse(record.latestSeenAt ?? countedAt) >= Date.parse(maxCountedAt);
  return new Date(
    Date.parse(hasReturned ? maxCountedAt : countedAt) + remainingMs,
  );
}

/** Returns the status at `record.latestSeenAt`. */
export function getAccessStatus(record: AccessRecord): AccessStatus {
  const { entitlement, latestSeenAt } = record;
  const hasPassed = (deadline: Date | string | null) =>
    deadline !== null &&
    latestSeenAt !== null &&
    new Date(latestSeenAt) >= new Date(deadline);

  if (!entitlement) {
    return hasPassed(getFreePeriodEnd(record)) ? 'freePeriodEnded' : 'free';
  }
  if (!entitlement.active) return 'lapsed';
  if (hasPassed(entitlement.expiresAt)) return 'unverified';
  return entitlement.trial ? 'trial' : 'subscribed';
}

export function isSubscribed(status: AccessStatus): boolean {
  return status === 'trial' || status === 'subscribed';
}

export function isReadOnly(record: AccessRecord): boolean {
  const status = getAccessStatus(record);
  return status !== 'free' && !isSubscribed(status);
}

export function isPurchasePending({
  pendingPurchase,
  latestSeenAt,
}: AccessRecord): boolean {
  if (!pendingPurchase || latestSeenAt === null) return false;
  const ageMs = Date.parse(latestSeenAt) - Date.parse(pendingPurchase.seenAt);
  return ageMs < PENDING_PURCHASE_TIMEOUT_MS;
}

export function recordPendingPurchase(
  record: AccessRecord,
  now: Date,
): AccessRecord {
  const pendingPurchase = { seenAt: now.toISOString(), isListed: false };
  return { ...recordTime(record, now), pendingPurchase };
}

/**
 * Sets `latestSeenAt` and counts the free time used, which never decreases.
 * A reading past the end is not counted, because the clock may be ahead.
 */
function setTime(record: AccessRecord, now: Date): AccessRecord {
  const countedAt = now.toISOString();
  const timed = { ...record, latestSeenAt: countedAt };
  const freeTime = getFreeTime(timed);
  const end = getFreePeriodEnd(timed);
  if (!freeTime || !end || getAccessStatus(timed) !== 'free') return timed;
  return {
    ...timed,
    freeTime: {
      remainingMs: Math.min(
        freeTime.remainingMs,
        end.getTime() - now.getTime(),
      ),
      countedAt,
      maxCountedAt:
        now > new Date(freeTime.maxCountedAt)
          ? countedAt
          : freeTime.maxCountedAt,
    },
  };
}

/** Outside the free period an earlier `now` is ignored, so that setting the clock back restores no expired access. */
export function recordTime(record: AccessRecord, now: Date): AccessRecord {
  const elapsedMs =
    record.latestSeenAt === null
      ? Infinity
      : now.getTime() - Date.parse(record.latestSeenAt);
  const isCounted =
    elapsedMs > 0 || (elapsedMs < 0 && getAccessStatus(record) === 'free');
  return isCounted ? setTime(record, now) : record;
}

function getNextPendingPurchase(
  { pendingPurchase }: AccessRecord,
  { active, pending }: Entitlement,
  now: Date,
): AccessRecord['pendingPurchase'] {
  if (active) return null;
  if (pending) return { seenAt: now.toISOString(), isListed: true };
  return pendingPurchase?.isListed ? null : pendingPurchase;
}

/**
 * Also resets the latest time seen, which repairs a clock that was set ahead.
 * Until a trial or subscription has been seen, `entitlement` is not kept, so
 * the free period continues.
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
  return {
    ...setTime(record, now),
    entitlement: hasBeenSeen ? entitlement : null,
    pendingPurchase: getNextPendingPurchase(record, entitlement, now),
  };
}

/** Counts from `record.latestSeenAt`. A part of a day counts as one day. */
export function countFreeDaysLeft(record: AccessRecord): number {
  const end = getFreePeriodEnd(record);
  if (!end || record.latestSeenAt === null) return FREE_PERIOD_DAYS;
  const durationMs = end.getTime() - Date.parse(record.latestSeenAt);
  const dayCount = Math.ceil(durationMs / MILLISECONDS_PER_DAY);
  return Math.min(Math.max(dayCount, 0), FREE_PERIOD_DAYS);
}
