import fc from 'fast-check';
import { entitlementSchema } from '../../domain/access/entitlement';
import { deriveEntitlement } from './deriveEntitlement';

const NOW = new Date('2027-01-10T12:00:00.000Z');
const getTimeMs = dayOffset => NOW.getTime() + dayOffset * 86_400_000;
const getInstant = dayOffset => new Date(getTimeMs(dayOffset)).toISOString();

const createExpected = (active, trial, expiryDayOffset) => ({
  active,
  trial,
  expiresAt: expiryDayOffset === null ? null : getInstant(expiryDayOffset),
  checkedAt: NOW.toISOString(),
});

test('an account without purchases is inactive', () => {
  expect(deriveEntitlement([], getTimeMs(5), NOW)).toEqual(
    createExpected(false, false, null),
  );
});

describe('App Store', () => {
  const deriveFromPurchase = (state, periodEndDayOffset, fields) =>
    deriveEntitlement(
      [
        {
          state,
          periodEndsAtMs: getTimeMs(periodEndDayOffset),
          willAutoRenew: true,
          ...fields,
        },
      ],
      null,
      NOW,
    );

  test('a renewing subscription is cached until 3 days after its period', () => {
    expect(deriveFromPurchase('current', 10)).toEqual(
      createExpected(true, false, 13),
    );
  });

  test('a cancelled subscription is cached until its period ends', () => {
    expect(deriveFromPurchase('current', 10, { willAutoRenew: false })).toEqual(
      createExpected(true, false, 10),
    );
  });

  test('an introductory offer is a trial', () => {
    expect(
      deriveFromPurchase('current', 7, { isIntroductoryOffer: true }),
    ).toEqual({
      ...createExpected(true, true, 10),
      trialEndsAt: getInstant(7),
    });
  });

  test('a grace period after a trial is active but not a trial', () => {
    const fields = {
      isIntroductoryOffer: true,
      isInBillingRetry: true,
      gracePeriodEndsAtMs: getTimeMs(11),
    };
    expect(deriveFromPurchase('current', -5, fields)).toEqual(
      createExpected(true, false, 11),
    );
  });

  test('a grace period without renewal information is active', () => {
    expect(
      deriveFromPurchase('current', -5, { willAutoRenew: undefined }),
    ).toEqual(createExpected(true, false, 3));
  });

  test('access continues while a renewal has not reached the device', () => {
    expect(deriveFromPurchase('expired', -1)).toEqual(
      createExpected(true, false, 2),
    );
  });

  test('access ends when no renewal arrives within 3 days', () => {
    expect(deriveFromPurchase('expired', -3)).toEqual(
      createExpected(false, false, -3),
    );
  });

  test.each([{ willAutoRenew: false }, { isInBillingRetry: true }])(
    'access ends with the period for %j',
    fields => {
      expect(deriveFromPurchase('expired', -1, fields)).toEqual(
        createExpected(false, false, -1),
      );
    },
  );

  test('a recent expiry without renewal information is inconclusive', () => {
    expect(() =>
      deriveFromPurchase('expired', -1, { willAutoRenew: undefined }),
    ).toThrow('willAutoRenew');
  });

  test('an old expiry needs no renewal information', () => {
    expect(
      deriveFromPurchase('expired', -40, { willAutoRenew: undefined }),
    ).toEqual(createExpected(false, false, -40));
  });

  test('a clock set back does not reactivate an expired subscription', () => {
    expect(deriveFromPurchase('expired', 20).active).toBe(false);
  });

  test('a refund ends access at once', () => {
    expect(deriveFromPurchase('revoked', 20)).toEqual(
      createExpected(false, false, 0),
    );
  });
});

describe('Google Play', () => {
  const CURRENT = { state: 'current', willAutoRenew: true };
  const PENDING = { state: 'pending', willAutoRenew: true };

  test('a paid subscription is cached for one month', () => {
    expect(deriveEntitlement([CURRENT], null, NOW)).toEqual(
      createExpected(true, false, 31),
    );
  });

  test('a renewing trial is cached until 3 days after its end', () => {
    expect(deriveEntitlement([CURRENT], getTimeMs(4), NOW)).toEqual({
      ...createExpected(true, true, 7),
      trialEndsAt: getInstant(4),
    });
  });

  test('a cancelled trial is cached until its end', () => {
    const purchase = { ...CURRENT, willAutoRenew: false };
    expect(deriveEntitlement([purchase], getTimeMs(4), NOW)).toEqual({
      ...createExpected(true, true, 4),
      trialEndsAt: getInstant(4),
    });
  });

  test('a subscription that outlasts its trial is paid', () => {
    expect(deriveEntitlement([CURRENT], getTimeMs(0), NOW)).toEqual(
      createExpected(true, false, 31),
    );
  });

  test('a trial started with the clock set forward is cached for one month at most', () => {
    expect(deriveEntitlement([CURRENT], getTimeMs(900), NOW).expiresAt).toBe(
      getInstant(31),
    );
  });

  test('a pending purchase grants nothing', () => {
    expect(deriveEntitlement([PENDING], getTimeMs(7), NOW)).toEqual({
      ...createExpected(false, false, null),
      pending: true,
    });
  });

  test('a pending purchase does not hide a current one', () => {
    expect(deriveEntitlement([PENDING, CURRENT], null, NOW).active).toBe(true);
  });
});

test('a current purchase always gives a valid entitlement that has not expired', () => {
  const timeMs = fc.integer({ min: -400, max: 400 }).map(getTimeMs);
  const currentPurchase = fc.record(
    {
      state: fc.constant('current'),
      willAutoRenew: fc.boolean(),
      periodEndsAtMs: timeMs,
      gracePeriodEndsAtMs: timeMs,
      isInBillingRetry: fc.boolean(),
      isIntroductoryOffer: fc.boolean(),
    },
    { requiredKeys: ['state'] },
  );
  fc.assert(
    fc.property(
      currentPurchase,
      fc.option(timeMs),
      (purchase, trialEndsAtMs) => {
        const entitlement = entitlementSchema.parse(
          deriveEntitlement([purchase], trialEndsAtMs, NOW),
        );
        expect(entitlement.active).toBe(true);
        expect(Date.parse(entitlement.expiresAt)).toBeGreaterThan(
          NOW.getTime(),
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
