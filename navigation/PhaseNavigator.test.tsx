import { act, screen } from '@testing-library/react-native';
import {
  flushUpdates,
  openTab,
  renderApp,
  renderFreshApp,
} from '../test/renderApp';

test('a new installation has no tabs', async () => {
  await renderFreshApp();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('the splash screen hides after launch', async () => {
  const { services } = await renderApp();
  expect(services.splash.isVisible).toBe(false);
});

test.each(['Food', 'Supplies', 'Shopping', 'Emergency'])(
  'the %s tab opens',
  async name => {
    await renderApp();
    await openTab(name);
    expect(screen.getByRole('tab', { name })).toBeSelected();
  },
);

test('tapping the reminder opens Shopping', async () => {
  const { services } = await renderApp();
  act(() => services.reminders.simulateTap());
  await flushUpdates();
  expect(screen.getByRole('tab', { name: 'Shopping' })).toBeSelected();
});

test('a reminder tap that launched the app opens Shopping', async () => {
  await renderApp({ configure: services => services.reminders.simulateTap() });
  expect(screen.getByRole('tab', { name: 'Shopping' })).toBeSelected();
});
