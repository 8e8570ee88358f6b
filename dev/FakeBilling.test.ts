import { FakeBilling, SLOW_RESPONSE_MS } from './FakeBilling';
import { FakeClock } from './standIns/FakeClock';

function createBilling(state = {}) {
  const clock = new FakeClock(new Date(2027, 0, 11, 9));
  return { clock, billing: Object.assign(new FakeBilling(clock), state) };
}

it('ends a trial after 7 days on the clock', async () => {
  const { billing, clock } = createBilling();
  await billing.startTrial();
  clock.advanceDays(6);
  expect(await billing.getEntitlement()).toMatchObject({
    active: true,
    trial: true,
  });
  clock.advanceDays(1);
  expect(await billing.getEntitlement()).toMatchObject({
    active: false,
    expiresAt: clock.getNow().toISOString(),
  });
});

it('offers the trial once', async () => {
  const { billing } = createBilling();
  expect((await billing.getOffer()).trialDayCount).toBe(7);
  billing.subscription = 'lapsed';
  expect((await billing.getOffer()).trialDayCount).toBeNull();
});

it('keeps renewing an active subscription', async () => {
  const { billing, clock } = createBilling();
  await billing.purchaseMonthly();
  clock.advanceDays(90);
  expect(await billing.restore()).toMatchObject({ active: true, trial: false });
});

it.each(['unreachable', 'refused'])(
  'rejects a purchase when %s',
  async behavior => {
    const { billing } = createBilling({ behavior });
    await expect(billing.purchaseMonthly()).rejects.toThrow();
    expect(billing.subscription).toBe('none');
  },
);

it.each(['cancelled', 'pending'])(
  'grants nothing for a %s purchase',
  async behavior => {
    const { billing } = createBilling({ behavior });
    expect(await billing.purchaseMonthly()).toEqual({ status: behavior });
    expect(billing.subscription).toBe('none');
  },
);

it('notifies subscribers when a pending purchase is approved', async () => {
  const { billing } = createBilling({ behavior: 'pending' });
  const listener = jest.fn();
  billing.subscribeToChanges(listener);
  await billing.purchaseMonthly();
  billing.approvePendingPurchase();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(billing.subscription).toBe('active');
});

it('delays a purchase when slow', async () => {
  jest.useFakeTimers();
  const { billing } = createBilling({ behavior: 'slow' });
  const purchase = billing.purchaseMonthly();
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS - 1);
  expect(billing.subscription).toBe('none');
  await jest.advanceTimersByTimeAsync(1);
  expect((await purchase).status).toBe('purchased');
});
