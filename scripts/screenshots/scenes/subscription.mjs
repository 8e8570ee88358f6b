async function completeSetup({ press }) {
  await press('Get started');
  await press('Save');
}

export const FLOWS = [
  {
    name: 'first-run',
    query: { store: 'pending' },
    async run(driver) {
      const { capture, press, scroll, waitForText } = driver;
      await completeSetup(driver);
      await waitForText('Start trial');
      await capture('trial');
      await press('Start trial');
      await capture('pending');
      await press('Privacy');
      await capture('privacy');
      await scroll(700);
      await capture('privacy-scrolled');
      await press('Back');
      await press('Terms');
      await capture('terms');
    },
  },
  {
    name: 'offline',
    query: { store: 'unreachable' },
    async run(driver) {
      const { capture, openTab, press, relaunchOn } = driver;
      await completeSetup(driver);
      await press('Try again');
      await capture('unreachable');
      await relaunchOn('2027-01-25');
      await openTab('Emergency');
      await capture('banner');
      await press('Subscribe');
      await capture('free-days-ended');
    },
  },
  {
    name: 'lapsed',
    query: { scenario: 'lapsed', store: 'refused' },
    async run({ capture, press }) {
      await press('Subscribe');
      await capture('lapsed');
      await press('Subscribe');
      await capture('failed');
      await press('Restore');
      await capture('nothing-to-restore');
    },
  },
  {
    name: 'pending',
    query: { scenario: 'lapsed', store: 'pending' },
    async run({ capture, press }) {
      await press('Subscribe');
      await press('Subscribe');
      await press('Close');
      await capture('banner');
      await press('Details');
      await capture('reopened');
    },
  },
  {
    name: 'trial',
    query: {},
    async run(driver) {
      const { capture, page, press, relaunchOn, scroll } = driver;
      await capture('welcome');
      await completeSetup(driver);
      await press('Start trial');
      await press('Settings');
      await scroll(300);
      await capture('settings');
      await press(/^Free trial/);
      await capture('running');
      await page.goto(`${page.url()}&store=unreachable`);
      await relaunchOn('2027-03-01');
      await capture('unverified-banner');
      await press('Settings');
      await press(/^We couldn’t check/);
      await capture('unverified');
    },
  },
  {
    name: 'subscribed',
    query: { scenario: 'empty' },
    async run({ capture, press }) {
      await press('Settings');
      await press(/^Subscribed/);
      await capture('subscribed');
    },
  },
  {
    name: 'slow',
    query: { store: 'slow' },
    async run(driver) {
      await completeSetup(driver);
      await driver.waitForText('Checking with');
      await driver.capture('loading');
      await driver.press('Start trial');
      await driver.capture('purchasing');
    },
  },
];
