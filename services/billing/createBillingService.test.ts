import { FakeClock } from '../../dev/standIns/FakeClock';
import { FakeStorage } from '../../dev/standIns/FakeStorage';
import NativeBilling from '../../specs/NativeBilling';
import { createBillingService } from './createBillingService';

jest.mock('../../specs/NativeBilling', () => ({
  __esModule: true,
  default: {
    getOffers: jest.fn(),
    getPurchases: jest.fn(),
    purchaseSubscription: jest.fn(),
    syncPurchases: jest.fn(),
    openSubscriptionManagement: jest.fn(),
    onPurchasesChanged: jest.fn(),
  },
}));

const PRODUCT_ID = 'app.putby.monthly';
const BASE_OFFER = { displayPrice: '2,99 €', offerToken: 'base-token' };
const TRIAL_OFFER = {
  displayPrice: '2,99 €',
  trialPeriod: 'P1W',
  offerId: 'free-trial',
  offerToken: 'trial-token',
};
const CURRENT_PURCHASE = { state: 'current', willAutoRenew: true };

let storage;
let clock;
let billing;

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  NativeBilling.getOffers.mockResolvedValue([TRIAL_OFFER, BASE_OFFER]);
  NativeBilling.getPurchases.mockResolvedValue([]);
  NativeBilling.purchaseSubscription.mockResolvedValue({
    status: 'completed',
    purchase: CURRENT_PURCHASE,
  });
  NativeBilling.syncPurchases.mockResolvedValue(undefined);
  NativeBilling.openSubscriptionManagement.mockResolvedValue(undefined);
  storage = new FakeStorage();
  clock = new FakeClock(new Date('2027-01-10T12:00:00.000Z'));
  billing = createBillingService({ storage, clock });
});

afterEach(() => jest.useRealTimers());

describe('getOffer', () => {
  test.each([
    ['P1W', 7],
    ['P7D', 7],
    ['P1W3D', 10],
    ['P1M', 30],
    [undefined, null],
  ])(
    'trialPeriod %s gives trialDayCount %s',
    async (trialPeriod, trialDayCount) => {
      NativeBilling.getOffers.mockResolvedValue([
        { displayPrice: '$2.99', trialPeriod },
      ]);
      expect(await billing.getOffer()).toEqual({
        displayPrice: '$2.99',
        trialDayCount,
      });
    },
  );

  test('rejects when the store has no base plan', async () => {
    NativeBilling.getOffers.mockResolvedValue([]);
    await expect(billing.getOffer()).rejects.toThrow('base plan');
  });
});

describe('startTrial', () => {
  test('purchases the trial offer', async () => {
    expect(await billing.startTrial()).toMatchObject({
      status: 'purchased',
      entitlement: { active: true, trial: true },
    });
    expect(NativeBilling.purchaseSubscription).toHaveBeenCalledWith(
      PRODUCT_ID,
      'trial-token',
    );
  });

  test('passes a null offerToken to the App Store', async () => {
    NativeBilling.getOffers.mockResolvedValue([
      { displayPrice: '$2.99', trialPeriod: 'P1W' },
    ]);
    await billing.startTrial();
    expect(NativeBilling.purchaseSubscription).toHaveBeenCalledWith(
      PRODUCT_ID,
      null,
    );
  });

  test('charges nothing when the account is not eligible', async () => {
    NativeBilling.getOffers.mockResolvedValue([BASE_OFFER]);
    await expect(billing.startTrial()).rejects.toThrow('no trial offer');
    expect(NativeBilling.purchaseSubscription).not.toHaveBeenCalled();
  });

  test.each([
    [6, true],
    [7, false],
  ])('after a relaunch %i days later, trial is %s', async (dayCount, trial) => {
    await billing.startTrial();
    NativeBilling.getPurchases.mockResolvedValue([CURRENT_PURCHASE]);
    clock.advanceDays(dayCount);
    const entitlement = await createBillingService({
      storage,
      clock,
    }).getEntitlement();
    expect(entitlement).toMatchObject({ active: true, trial });
  });
});

describe('purchaseMonthly', () => {
  test('purchases the base plan, not a promotional offer', async () => {
    const discountOffer = {
      ...BASE_OFFER,
      offerId: 'discount',
      offerToken: 'discount-token',
    };
    NativeBilling.getOffers.mockResolvedValue([discountOffer, BASE_OFFER]);
    await billing.purchaseMonthly();
    expect(NativeBilling.purchaseSubscription).toHaveBeenCalledWith(
      PRODUCT_ID,
      'base-token',
    );
  });

  test('is not a trial after a cancelled trial request', async () => {
    NativeBilling.purchaseSubscription.mockResolvedValueOnce({
      status: 'cancelled',
    });
    await billing.startTrial();
    expect(await billing.purchaseMonthly()).toMatchObject({
      entitlement: { active: true, trial: false },
    });
  });

  test.each(['cancelled', 'pending'])('reports a %s purchase', async status => {
    NativeBilling.purchaseSubscription.mockResolvedValue({ status });
    expect(await billing.purchaseMonthly()).toEqual({ status });
  });

  test.each([
    ['current', 'purchased'],
    ['pending', 'pending'],
  ])(
    'an already owned %s purchase is reported as %s',
    async (state, status) => {
      NativeBilling.purchaseSubscription.mockResolvedValue({
        status: 'alreadyOwned',
      });
      NativeBilling.getPurchases.mockResolvedValue([{ state }]);
      expect(await billing.purchaseMonthly()).toMatchObject({ status });
    },
  );

  test('rejects when the store returns an expired transaction', async () => {
    const purchase = { state: 'expired', periodEndsAtMs: 0 };
    NativeBilling.purchaseSubscription.mockResolvedValue({
      status: 'completed',
      purchase,
    });
    await expect(billing.purchaseMonthly()).rejects.toThrow('no entitlement');
  });

  test('rejects when the store refuses', async () => {
    NativeBilling.purchaseSubscription.mockRejectedValue(
      new Error('responseCode 3'),
    );
    await expect(billing.purchaseMonthly()).rejects.toThrow('responseCode 3');
  });
});

test('getEntitlement does not depend on product loading', async () => {
  NativeBilling.getOffers.mockRejectedValue(new Error('offline'));
  NativeBilling.getPurchases.mockResolvedValue([CURRENT_PURCHASE]);
  expect(await billing.getEntitlement()).toMatchObject({ active: true });
});

test('getEntitlement rejects when the store is unreachable', async () => {
  NativeBilling.getPurchases.mockRejectedValue(new Error('offline'));
  await expect(billing.getEntitlement()).rejects.toThrow('offline');
});

test('getEntitlement clears its timer', async () => {
  await billing.getEntitlement();
  expect(jest.getTimerCount()).toBe(0);
});

test('restore queries purchases after the sync', async () => {
  NativeBilling.syncPurchases.mockImplementation(async () => {
    await Promise.resolve();
    NativeBilling.getPurchases.mockResolvedValue([CURRENT_PURCHASE]);
  });
  expect(await billing.restore()).toMatchObject({ active: true });
});

test.each([
  ['getEntitlement', 'getPurchases', 20_000],
  ['getOffer', 'getOffers', 20_000],
  ['startTrial', 'purchaseSubscription', 600_000],
  ['restore', 'syncPurchases', 600_000],
  ['openSubscriptionManagement', 'openSubscriptionManagement', 600_000],
])(
  '%s rejects when %s does not settle within %i ms',
  async (method, nativeMethod, timeoutMs) => {
    NativeBilling[nativeMethod].mockReturnValue(new Promise(() => {}));
    const assertion = expect(billing[method]()).rejects.toThrow(
      `timed out after ${timeoutMs} ms`,
    );
    await jest.advanceTimersByTimeAsync(timeoutMs);
    await assertion;
  },
);

test('subscribeToChanges forwards store events until unsubscribed', () => {
  const nativeListeners = new Set();
  NativeBilling.onPurchasesChanged.mockImplementation(nativeListener => {
    nativeListeners.add(nativeListener);
    return { remove: () => nativeListeners.delete(nativeListener) };
  });
  const emitChange = () =>
    nativeListeners.forEach(nativeListener => nativeListener());
  const listener = jest.fn();

  const unsubscribe = billing.subscribeToChanges(listener);
  emitChange();
  unsubscribe();
  emitChange();

  expect(listener).toHaveBeenCalledTimes(1);
});
