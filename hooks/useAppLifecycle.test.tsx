import { screen } from '@testing-library/react-native';
import { flushUpdates, openTab, press, renderApp } from '../test/renderApp';

const RICE = { pantryQty: 1, reserveQty: 13 };

async function spendWeekInBackground({ services, setAppState }) {
  await setAppState('background');
  services.clock.advanceDays(7);
  await setAppState('active');
}

async function renderClosedWeek() {
  const app = await renderApp({
    items: [RICE],
    prepare: session => session.closeWeek(),
  });
  expect(screen.getByText('Week closed')).toBeVisible();
  return app;
}

test('the Dashboard starts a week that began in the background', async () => {
  await spendWeekInBackground(await renderClosedWeek());
  expect(screen.getByText('Time for this week’s shopping')).toBeVisible();
});

test('the Dashboard starts a week that begins in the foreground', async () => {
  const { services } = await renderClosedWeek();
  services.clock.advanceDays(7);
  await flushUpdates(60_000);
  expect(screen.getByText('Time for this week’s shopping')).toBeVisible();
});

test('a list on an unfocused tab is marked when its week ended in the background', async () => {
  const app = await renderApp({ items: [RICE] });
  await openTab('Shopping');
  await press('Generate list');
  await openTab('Dashboard');
  await spendWeekInBackground(app);
  await openTab('Shopping');
  expect(screen.getByText('This list is from an earlier week')).toBeVisible();
});
