import { screen } from '@testing-library/react-native';
import { press, renderApp, renderFreshApp } from '../../test/renderApp';

async function openSettings(options = {}) {
  const app = await renderApp({ items: [{}], ...options });
  await press('Settings');
  return app;
}

const createSubscriptionOptions = subscription => ({
  configure: ({ billing }) => Object.assign(billing, { subscription }),
});

test('the household is summarised', async () => {
  await openSettings();
  expect(
    screen.getByText('2 adults, 1 child 6-month goal, $20 a week'),
  ).toBeOnTheScreen();
});

describe('export', () => {
  test('a backup is shared and its date is shown', async () => {
    const { services } = await openSettings();
    await press('Export backup');
    expect(services.files.sharedFiles).toMatchObject([
      { fileName: 'putby-backup-2027-01-11.json' },
    ]);
    expect(screen.getByText('Last exported today')).toBeOnTheScreen();
  });

  test('an earlier export shows its local date', async () => {
    const lastExportAt = new Date(2026, 11, 24, 23).toISOString();
    await openSettings({
      prepare: ({ actions }) => actions.updatePreferences({ lastExportAt }),
    });
    expect(
      screen.getByText('Last exported December 24, 2026'),
    ).toBeOnTheScreen();
  });

  test('a dismissed share sheet is not counted as a backup', async () => {
    const { services } = await openSettings();
    services.files.shareResult = 'dismissed';
    await press('Export backup');
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  test('a failed export is shown', async () => {
    const { services } = await openSettings();
    services.files.shareResult = 'failed';
    await press('Export backup');
    expect(screen.getByText(/couldn’t be exported/)).toBeOnTheScreen();
  });

  test('both exports work while read-only', async () => {
    const { services } = await openSettings(
      createSubscriptionOptions('lapsed'),
    );
    await press('Export backup');
    await press('Export spreadsheet');
    await press('CSV file');
    expect(services.files.sharedFiles.map(file => file.mimeType)).toEqual([
      'application/json',
      'text/csv',
    ]);
  });
});

describe('subscription', () => {
  test.each([
    ['trial', 'Free trial'],
    ['active', 'Subscribed'],
    ['lapsed', 'Your plan has ended'],
  ])('%s is shown as "%s"', async (subscription, name) => {
    await openSettings(createSubscriptionOptions(subscription));
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('a new household sees its free days', async () => {
    await renderFreshApp();
    for (const name of ['Get started', 'Save', 'Close', 'Settings']) {
      await press(name);
    }
    expect(screen.getByText('7 free days left')).toBeOnTheScreen();
  });

  test('Manage opens the store', async () => {
    const { services } = await openSettings();
    await press('Manage subscription');
    expect(services.billing.managementOpenCount).toBe(1);
  });

  test('Restore updates the status', async () => {
    const { services } = await openSettings(
      createSubscriptionOptions('lapsed'),
    );
    services.billing.subscription = 'active';
    await press('Restore subscription');
    expect(screen.getByText('Subscribed')).toBeOnTheScreen();
  });

  test('Restore says when there is no plan', async () => {
    await openSettings(createSubscriptionOptions('lapsed'));
    await press('Restore subscription');
    expect(screen.getByText(/No active plan was found/)).toBeOnTheScreen();
  });

  test.each(['Manage subscription', 'Restore subscription'])(
    '%s says when the store is unreachable',
    async name => {
      const { services } = await openSettings();
      services.billing.behavior = 'unreachable';
      await press(name);
      expect(screen.getByText(/Can’t reach/)).toBeOnTheScreen();
    },
  );
});

describe('About', () => {
  test('the version is shown', async () => {
    await openSettings();
    await press('About Putby');
    expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  });

  test('the Open Food Facts credit opens its site', async () => {
    const { services } = await openSettings();
    await press('About Putby');
    await press('Open Food Facts', 'link');
    expect(services.links.openedUrls).toEqual([
      'https://world.openfoodfacts.org',
    ]);
  });
});
