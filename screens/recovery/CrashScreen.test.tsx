import { screen } from '@testing-library/react-native';
import { press, renderApp, renderFreshApp } from '../../test/renderApp';

function throwError() {
  throw new Error('Simulated render failure');
}

/** The tab navigator subscribes to reminder taps when it mounts. */
const renderCrashedApp = () =>
  renderApp({
    configure: ({ reminders }) =>
      jest.spyOn(reminders, 'subscribeToTaps').mockImplementation(throwError),
  });

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => console.error.mockRestore());

test('a crash during launch hides the splash screen', async () => {
  const { services } = await renderCrashedApp();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(services.splash.isVisible).toBe(false);
});

test('Restart opens the Dashboard', async () => {
  const { services } = await renderCrashedApp();
  services.reminders.subscribeToTaps.mockRestore();
  await press('Restart');
  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

test('loaded records are exported as a backup', async () => {
  const { services } = await renderCrashedApp();
  await press('Export backup');
  expect(services.files.sharedFiles[0].fileName).toMatch(/^putby-backup/);
});

test('without records, the raw data is exported', async () => {
  const { services } = await renderFreshApp();
  services.locale.getCurrencyCode = throwError;
  await press('Get started');
  await press('Export raw data');
  expect(services.files.sharedFiles[0].fileName).toMatch(/^putby-raw-data/);
});
