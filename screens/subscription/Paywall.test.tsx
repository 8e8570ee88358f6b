import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SLOW_RESPONSE_MS } from '../../dev/FakeBilling';
import {
  flushUpdates,
  openTab,
  press,
  renderApp,
  renderFreshApp,
} from '../../test/renderApp';

const BANNER_TITLE = 'Read-only for now';
const UNVERIFIED_TITLE = 'We couldn’t check your plan';
const LAPSED_TITLE = 'Pick up where you left off';

const queryPaywall = () => screen.queryByRole('button', { name: 'Terms' });

async function completeSetup(billingFields = {}) {
  const app = await renderFreshApp({
    configure: ({ billing }) => Object.assign(billing, billingFields),
  });
  await press('Get started');
  await press('Save');
  return { ...app, billing: app.services.billing };
}

async function renderLapsedApp() {
  const app = await renderApp({
    items: [{ name: 'Rice' }],
    configure: ({ billing }) => (billing.subscription = 'lapsed'),
  });
  return { ...app, billing: app.services.billing };
}

async function openLapsedPaywall(behavior = 'normal') {
  const app = await renderLapsedApp();
  app.billing.behavior = behavior;
  await press('Subscribe');
  return app;
}

async function openEditor() {
  await openTab('Emergency');
  await press('Add emergency food');
}

async function approvePurchase(billing) {
  act(() => billing.approvePendingPurchase());
  await flushUpdates();
}

describe('after setup', () => {
  test('the Paywall opens over the Dashboard and can be closed', async () => {
    await completeSetup();
    expect(screen.getByText(/^Fill the shelves/)).toBeVisible();
    await press('Close');
    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  test('the price and the trial length come from the store', async () => {
    await completeSetup({
      getOffer: async () => ({ displayPrice: '3,49 €', trialDayCount: 14 }),
    });
    expect(screen.getByText('3,49 € a month')).toBeVisible();
    expect(
      screen.getByText(/^Billed after 14 days free\. Renews automatically/),
    ).toBeVisible();
    expect(screen.getByText('January 25')).toBeVisible();
  });

  test('Start trial starts the trial and closes the Paywall', async () => {
    const { billing } = await completeSetup();
    await press('Start trial');
    expect(billing.subscription).toBe('trial');
    expect(screen.getByText('Your free trial has started')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });

  test('a trial that the store withdraws is replaced by the monthly plan', async () => {
    const { billing } = await completeSetup({ behavior: 'refused' });
    billing.isTrialEligible = false;
    await press('Start trial');
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  test('a first launch offline says that the app works, and it does', async () => {
    await completeSetup({ behavior: 'unreachable' });
    expect(screen.getByText(/Putby works until January 18/)).toBeVisible();
    await press('Close');
    await openEditor();
    expect(screen.getByLabelText('Name')).toBeVisible();
  });

  test('the Paywall says when the free days have ended', async () => {
    const { services, relaunch } = await completeSetup();
    services.clock.advanceDays(7);
    await relaunch();
    await press('Subscribe');
    expect(screen.getByText(/^Your free days have ended/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Start trial' })).toBeEnabled();
  });
});

describe('purchasing', () => {
  test('an account that used its trial is offered none', async () => {
    await openLapsedPaywall();
    expect(screen.getByText(/Nothing has been deleted/)).toBeVisible();
    expect(screen.getByText(/^Billed today/)).toBeVisible();
    expect(screen.queryByText(/trial|days free/i)).toBeNull();
  });

  test('a slow store shows a spinner until the offer arrives', async () => {
    await openLapsedPaywall('slow');
    expect(screen.getByRole('progressbar', { name: /^Checking/ })).toBeBusy();
    await flushUpdates(SLOW_RESPONSE_MS);
    expect(screen.getByText('$2.99 a month')).toBeVisible();
  });

  test('a slow store leaves the cached entitlement in force', async () => {
    await renderApp({
      configure: ({ billing }) => (billing.behavior = 'slow'),
    });
    await openEditor();
    expect(screen.getByLabelText('Name')).toBeVisible();
  });

  test('a purchase in progress blocks a second purchase and Restore', async () => {
    const { billing } = await openLapsedPaywall();
    billing.behavior = 'slow';
    await press('Subscribe');
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  test('a purchase that completes after Close closes no other screen', async () => {
    const { billing } = await openLapsedPaywall();
    billing.behavior = 'slow';
    await press('Subscribe');
    await press('Close');
    await openEditor();
    await flushUpdates(SLOW_RESPONSE_MS);
    expect(screen.getByLabelText('Name')).toBeVisible();
  });

  test('a purchase that is refused after Close shows a message', async () => {
    const { billing } = await openLapsedPaywall();
    let refusePurchase;
    billing.purchaseMonthly = () =>
      new Promise((_, reject) => (refusePurchase = reject));
    await press('Subscribe');
    await press('Close');
    refusePurchase(new Error('Declined'));
    await flushUpdates();
    expect(
      screen.getByText('The purchase didn’t go through'),
    ).toBeOnTheScreen();
  });

  test('a pending purchase is still shown after reopening and after Restore', async () => {
    await openLapsedPaywall('pending');
    await press('Subscribe');
    await press('Close');
    await press('Details');
    expect(screen.getByText('Waiting for approval')).toBeVisible();
    expect(screen.queryByText(/^Billed today/)).toBeNull();
    await press('Restore');
    expect(screen.getByText('Waiting for approval')).toBeVisible();
  });

  test('a running trial shows its end date', async () => {
    const { services, setAppState } = await completeSetup();
    await press('Start trial');
    services.clock.advanceDays(2);
    await setAppState('active');
    await press('Settings');
    await press(/^Free trial/);
    expect(screen.getByText('January 18')).toBeVisible();
  });

  test('Try again loads the offer once the store is reachable', async () => {
    const { billing } = await openLapsedPaywall('unreachable');
    expect(screen.getByText(/^Can’t reach/)).toBeVisible();
    billing.behavior = 'normal';
    await press('Try again');
    expect(screen.getByText('$2.99 a month')).toBeVisible();
  });

  test.each([
    ['refused', 'The purchase didn’t go through'],
    ['cancelled', 'Purchase canceled'],
  ])('a %s purchase changes nothing', async (behavior, expectedTitle) => {
    await openLapsedPaywall(behavior);
    await press('Subscribe');
    expect(screen.getByText(expectedTitle)).toBeVisible();
    await press('Close');
    expect(screen.getByText(BANNER_TITLE)).toBeVisible();
  });

  test('a pending purchase closes the Paywall when it is approved', async () => {
    const { billing } = await openLapsedPaywall('pending');
    await press('Subscribe');
    expect(screen.getByText('Waiting for approval')).toBeVisible();
    await approvePurchase(billing);
    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  test('an approval leaves an open legal document on screen', async () => {
    const { billing } = await openLapsedPaywall('pending');
    await press('Subscribe');
    await press('Terms');
    await approvePurchase(billing);
    await press('Back');
    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });

  test('a subscriber is offered management and no purchase', async () => {
    const { services } = await renderApp();
    await press('Settings');
    await press(/^Subscribed/);
    expect(screen.queryByText('$2.99 a month')).toBeNull();
    await press('Manage subscription');
    expect(services.billing.managementOpenCount).toBe(1);
  });
});

describe('Restore', () => {
  test('closes the Paywall when the account is subscribed', async () => {
    const { billing } = await openLapsedPaywall();
    billing.subscription = 'active';
    await press('Restore');
    expect(screen.getByText('Your subscription is restored')).toBeOnTheScreen();
    expect(queryPaywall()).toBeNull();
  });

  test.each([
    ['normal', 'Nothing to restore'],
    ['unreachable', 'Couldn’t restore'],
  ])('with a %s store says "%s"', async (behavior, expectedTitle) => {
    await openLapsedPaywall(behavior);
    await press('Restore');
    expect(screen.getByText(expectedTitle)).toBeVisible();
  });
});

describe('read-only', () => {
  test.each(['Dashboard', 'Food', 'Supplies', 'Shopping', 'Emergency'])(
    'the banner on %s opens the Paywall',
    async name => {
      await renderLapsedApp();
      await openTab(name);
      await press('Subscribe');
      expect(screen.getByText(LAPSED_TITLE)).toBeVisible();
    },
  );

  test('a refused edit opens the Paywall and changes nothing', async () => {
    const { readRecords } = await renderLapsedApp();
    const expectedRecords = await readRecords();
    await openTab('Shopping');
    await press('Generate list');
    expect(screen.getByText(LAPSED_TITLE)).toBeVisible();
    expect(await readRecords()).toEqual(expectedRecords);
  });

  test('an editor does not open, and appears after a purchase', async () => {
    await renderLapsedApp();
    await openEditor();
    expect(screen.queryByLabelText('Name')).toBeNull();
    await press('Subscribe');
    expect(screen.getByLabelText('Name')).toBeVisible();
  });

  test('a return to the foreground refreshes the entitlement', async () => {
    const { services, setAppState } = await renderApp();
    await setAppState('background');
    services.billing.subscription = 'lapsed';
    await setAppState('active');
    expect(screen.getByText(BANNER_TITLE)).toBeVisible();
  });

  test('with an unreachable store, the cached entitlement lasts until it expires', async () => {
    const { services, setAppState } = await renderApp();
    services.billing.behavior = 'unreachable';
    services.clock.advanceDays(30);
    await setAppState('active');
    expect(screen.queryByText(UNVERIFIED_TITLE)).toBeNull();
    services.clock.advanceDays(1);
    await setAppState('active');
    expect(screen.getByText(UNVERIFIED_TITLE)).toBeVisible();
  });

  test('Try again restores an unverified plan once the store answers', async () => {
    const { services, setAppState } = await renderApp();
    services.billing.behavior = 'unreachable';
    services.clock.advanceDays(40);
    await setAppState('active');
    await press('Try again');
    expect(screen.getByText(/^Can’t reach/)).toBeOnTheScreen();
    services.billing.behavior = 'normal';
    await press('Try again');
    expect(screen.queryByText(UNVERIFIED_TITLE)).toBeNull();
  });

  test('an unverified plan is not sold again', async () => {
    const { services, setAppState } = await renderApp();
    services.billing.getEntitlement = () =>
      Promise.reject(new Error('Timeout'));
    services.clock.advanceDays(40);
    await setAppState('active');
    await openEditor();
    expect(queryPaywall()).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  test('setting the clock back does not restore access', async () => {
    const { services, relaunch, setAppState } = await renderApp();
    services.billing.behavior = 'unreachable';
    services.clock.advanceDays(40);
    await setAppState('active');
    services.clock.advanceDays(-40);
    await relaunch();
    expect(screen.getByText(UNVERIFIED_TITLE)).toBeVisible();
  });
});

describe('legal documents', () => {
  test('the terms have the food safety disclaimer', async () => {
    await openLapsedPaywall();
    await press('Terms');
    expect(screen.getByRole('heading', { name: 'Food safety' })).toBeVisible();
  });

  test('the privacy text discloses ML Kit only where it is used', async () => {
    await openLapsedPaywall();
    await press('Privacy');
    expect(screen.getByText(/number to Open Food Facts/)).toBeVisible();
    expect(screen.queryAllByText(/ML Kit/)).toHaveLength(
      Platform.OS === 'android' ? 1 : 0,
    );
  });
});
