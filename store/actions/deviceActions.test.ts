import { SampleSession } from '../../dev/samples/SampleSession';
import { FakeStorage } from '../../dev/standIns/FakeStorage';
import {
  countFreeDaysLeft,
  isPurchasePending,
} from '../../domain/access/access';
import { buildHousehold, NOW } from '../../test/factories';
import { selectAccessStatus } from '../selectors/records';

const getStatus = session => selectAccessStatus(session.store.getState());

async function setUpWithoutSubscription(behavior = 'normal') {
  const session = new SampleSession(new FakeStorage(), NOW);
  session.billing.subscription = 'none';
  session.billing.behavior = behavior;
  await session.setUp(buildHousehold());
  return session;
}

async function relaunchOffline({ storage }, now) {
  const session = new SampleSession(storage, now);
  session.billing.behavior = 'unreachable';
  await session.launch();
  return session;
}

async function startTrialThenGoOffline() {
  const session = await setUpWithoutSubscription();
  await session.actions.purchaseSubscription('trial');
  session.billing.behavior = 'unreachable';
  return session;
}

test.each([
  [6, 'free'],
  [7, 'freePeriodEnded'],
])(
  '%p days after a first launch offline, the status is %s',
  async (dayCount, expected) => {
    const session = await setUpWithoutSubscription('unreachable');
    await session.advanceDays(dayCount);
    expect(getStatus(session)).toBe(expected);
  },
);

test('erasing does not restart the free period', async () => {
  const session = await setUpWithoutSubscription();
  await session.advanceDays(7);
  await session.actions.eraseRecords();
  await session.actions.setUpHousehold(buildHousehold());
  expect(getStatus(session)).toBe('freePeriodEnded');
});

test('once a subscription has been seen, the free period no longer applies', async () => {
  const session = await setUpWithoutSubscription();
  await session.actions.purchaseSubscription('monthly');
  session.billing.subscription = 'none';
  await session.actions.refreshEntitlement();
  expect(getStatus(session)).toBe('lapsed');
});

test.each([
  [6, 'trial'],
  [7, 'unverified'],
])(
  'after %p days with the store unreachable, a cached trial has status %s',
  async (dayCount, expected) => {
    const session = await startTrialThenGoOffline();
    await session.advanceDays(dayCount);
    expect(getStatus(session)).toBe(expected);
  },
);

test('the cached entitlement survives a relaunch', async () => {
  const session = await startTrialThenGoOffline();
  expect(getStatus(await relaunchOffline(session, NOW))).toBe('trial');
});

test('setting the clock back and relaunching gains nothing', async () => {
  const session = await startTrialThenGoOffline();
  await session.advanceDays(8);
  await session.actions.saveTime();
  expect(getStatus(await relaunchOffline(session, NOW))).toBe('unverified');
});

test('setting the clock back while offline does not renew the free period', async () => {
  const session = await setUpWithoutSubscription('unreachable');
  await session.advanceDays(8);
  await session.advanceDays(-8);
  expect(getStatus(session)).toBe('freePeriodEnded');
});

test('the free period continues when a clock set a month ahead is corrected online', async () => {
  const session = await setUpWithoutSubscription();
  await session.advanceDays(1);
  await session.advanceDays(30);
  await session.advanceDays(-30);
  expect(getStatus(session)).toBe('free');
  expect(countFreeDaysLeft(session.store.getState().access)).toBe(6);
});

describe.each(['normal', 'unreachable'])(
  'with a store that is %s',
  behavior => {
    async function countDaysLeftAfter(...dayOffsets) {
      const session = await setUpWithoutSubscription(behavior);
      for (const dayCount of dayOffsets) await session.advanceDays(dayCount);
      return countFreeDaysLeft(session.store.getState().access);
    }

    test('setting the clock back returns no used free day', async () => {
      expect(await countDaysLeftAfter(5, -5)).toBe(2);
    });

    test('free days keep passing after the clock is set back', async () => {
      expect(await countDaysLeftAfter(5, -365, 2)).toBe(0);
    });

    test('a clock that is reset and then corrected costs no free day', async () => {
      expect(await countDaysLeftAfter(1, -3650, 3651)).toBe(5);
    });
  },
);

test('setting the clock back online after the free period returns no used day', async () => {
  const session = await setUpWithoutSubscription();
  for (const dayCount of [6, 2, -8]) await session.advanceDays(dayCount);
  expect(countFreeDaysLeft(session.store.getState().access)).toBe(1);
});

describe('a pending purchase', () => {
  const isPending = ({ store }) => isPurchasePending(store.getState().access);

  async function requestApproval() {
    const session = await setUpWithoutSubscription('pending');
    await session.actions.purchaseSubscription('monthly');
    return session;
  }

  test('survives a relaunch', async () => {
    expect(isPending(await relaunchOffline(await requestApproval(), NOW))).toBe(
      true,
    );
  });

  test('is the outcome of Restore', async () => {
    const { actions } = await requestApproval();
    expect(await actions.restoreSubscription()).toBe('pending');
  });

  test('ends when it is approved', async () => {
    const session = await requestApproval();
    session.billing.approvePendingPurchase();
    await session.actions.refreshEntitlement();
    expect(isPending(session)).toBe(false);
  });

  test('ends after a day when the store does not list it', async () => {
    const session = await requestApproval();
    await session.advanceDays(1);
    expect(isPending(session)).toBe(false);
  });

  test('lasts for as long as the store lists it', async () => {
    const session = await requestApproval();
    const entitlement = await session.billing.getEntitlement();
    session.billing.getEntitlement = async () => ({
      ...entitlement,
      pending: true,
    });
    await session.advanceDays(2);
    expect(isPending(session)).toBe(true);
    session.billing.getEntitlement = async () => entitlement;
    await session.actions.refreshEntitlement();
    expect(isPending(session)).toBe(false);
  });
});

test('a store answer repairs a clock that was set ahead', async () => {
  const session = await startTrialThenGoOffline();
  await session.advanceDays(400);
  session.billing.behavior = 'normal';
  await session.advanceDays(-400);
  expect(getStatus(session)).toBe('trial');
});

test.each([
  ['refused', 'failed'],
  ['unreachable', 'failed'],
  ['cancelled', 'cancelled'],
  ['pending', 'pending'],
])(
  'a purchase that is %s resolves %s and changes nothing',
  async (behavior, expected) => {
    const session = await setUpWithoutSubscription(behavior);
    expect(await session.actions.purchaseSubscription('trial')).toBe(expected);
    expect(session.store.getState().access.entitlement).toBeNull();
  },
);

test('a check that started before a purchase does not override it', async () => {
  const session = await setUpWithoutSubscription();
  const staleEntitlement = await session.billing.getEntitlement();
  let resolveCheck;
  session.billing.getEntitlement = () =>
    new Promise(resolve => (resolveCheck = resolve));
  const check = session.actions.refreshEntitlement();
  await session.actions.purchaseSubscription('monthly');
  resolveCheck(staleEntitlement);
  await check;
  expect(getStatus(session)).toBe('subscribed');
});

test.each([
  ['active', 'restored'],
  ['none', 'nothingToRestore'],
])(
  'restoring with subscription %s resolves %s',
  async (subscription, expected) => {
    const session = await setUpWithoutSubscription();
    session.billing.subscription = subscription;
    expect(await session.actions.restoreSubscription()).toBe(expected);
  },
);

test('preferences survive a relaunch', async () => {
  const session = await setUpWithoutSubscription();
  await session.actions.updatePreferences({ itemOrder: 'name' });
  const relaunched = await relaunchOffline(session, NOW);
  expect(relaunched.store.getState().preferences.itemOrder).toBe('name');
});
