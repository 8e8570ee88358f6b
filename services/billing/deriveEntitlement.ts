import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import type { Entitlement } from '../../domain/access/entitlement';
import type { StorePurchase } from '../../specs/NativeBilling';

/** How long access continues past the end of a period that is due to renew, so that a late or offline renewal does not interrupt it. */
const RENEWAL_MARGIN_MS = 3 * millisecondsInDay;

type Access = Pick<Entitlement, 'active' | 'trial'> & {
  expiresAtMs: number | null;
  trialEndsAtMs?: number;
};

const NO_ACCESS: Access = { active: false, trial: false, expiresAtMs: null };

const getRenewalMargin = ({
  willAutoRenew,
  isInBillingRetry,
}: StorePurchase) =>
  willAutoRenew === false || isInBillingRetry ? 0 : RENEWAL_MARGIN_MS;

function deriveAppStoreAccess(
  purchase: StorePurchase,
  periodEndsAtMs: number,
  nowMs: number,
): Access {
  const deadlineMs = Math.max(
    periodEndsAtMs + getRenewalMargin(purchase),
    purchase.gracePeriodEndsAtMs ?? 0,
  );

  if (purchase.state === 'current') {
    const trial =
      purchase.isIntroductoryOffer === true && nowMs < periodEndsAtMs;
    return {
      active: true,
      trial,
      trialEndsAtMs: trial ? periodEndsAtMs : undefined,
      // The store's answer overrides a past deadline, which a fast device clock or an unreported grace period causes.
      expiresAtMs: deadlineMs > nowMs ? deadlineMs : nowMs + RENEWAL_MARGIN_MS,
    };
  }

  // StoreKit reports a subscription as expired until the renewal transaction reaches the device.
  const mayBeRenewing =
    purchase.state === 'expired' &&
    periodEndsAtMs <= nowMs &&
    nowMs < periodEndsAtMs + getRenewalMargin(purchase);
  if (!mayBeRenewing) {
    return { ...NO_ACCESS, expiresAtMs: Math.min(periodEndsAtMs, nowMs) };
  }
  if (purchase.willAutoRenew === undefined) {
    throw new Error(
      'The subscription period ended and willAutoRenew is unavailable.',
    );
  }
  return { active: true, trial: false, expiresAtMs: deadlineMs };
}

/** Google Play reports neither an expiry nor a trial, so both are estimated. */
function derivePlayAccess(
  purchase: StorePurchase,
  trialEndsAtMs: number | null,
  nowMs: number,
): Access {
  if (purchase.state !== 'current') return NO_ACCESS;
  const monthLaterMs = addMonths(nowMs, 1).getTime();
  if (trialEndsAtMs === null || trialEndsAtMs <= nowMs) {
    return { active: true, trial: false, expiresAtMs: monthLaterMs };
  }
  const trialDeadlineMs = trialEndsAtMs + getRenewalMargin(purchase);
  return {
    active: true,
    trial: true,
    trialEndsAtMs,
    expiresAtMs: Math.min(trialDeadlineMs, monthLaterMs),
  };
}

/**
 * `trialEndsAtMs` is the end of the last trial requested on this device, or null.
 * Throws when `purchases` is inconclusive, so that the caller keeps its cached entitlement.
 */
export function deriveEntitlement(
  purchases: StorePurchase[],
  trialEndsAtMs: number | null,
  now: Date,
): Entitlement {
  const nowMs = now.getTime();
  const accesses = purchases.map(purchase =>
    purchase.periodEndsAtMs === undefined
      ? derivePlayAccess(purchase, trialEndsAtMs, nowMs)
      : deriveAppStoreAccess(purchase, purchase.periodEndsAtMs, nowMs),
  );
  const access =
    accesses.find(({ active }) => active) ?? accesses[0] ?? NO_ACCESS;
  const { active, trial, expiresAtMs } = access;
  return {
    active,
    trial,
    expiresAt:
      expiresAtMs === null ? null : new Date(expiresAtMs).toISOString(),
    checkedAt: now.toISOString(),
    ...(access.trialEndsAtMs !== undefined && {
      trialEndsAt: new Date(access.trialEndsAtMs).toISOString(),
    }),
    ...(purchases.some(({ state }) => state === 'pending') && {
      pending: true,
    }),
  };
}
