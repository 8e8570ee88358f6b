import { screen } from '@testing-library/react-native';
import { fillField, press, renderApp } from '../../test/renderApp';

async function searchCurrency(query, household = {}) {
  const app = await renderApp({ household, items: [{ packPrice: 2 }] });
  await press('Settings');
  await press('Currency');
  await fillField('Search', query);
  return app;
}

test('a change relabels prices and keeps their numbers', async () => {
  const app = await searchCurrency('eur');
  await press('Euro, EUR', 'radio');
  await press('Change currency');
  expect(await app.readRecords()).toMatchObject({
    household: { currency: 'EUR', weeklyExtraBudget: 20 },
    items: [{ packPrice: 2 }],
  });
});

test('the user is told that nothing is converted, and can cancel', async () => {
  const app = await searchCurrency('eur');
  await press('Euro, EUR', 'radio');
  expect(screen.getByText(/relabeled, not converted/)).toBeOnTheScreen();
  await press('Cancel');
  expect((await app.readRecords()).household.currency).toBe('USD');
});

test('a budget above the new limit is lowered after saying so', async () => {
  const app = await searchCurrency('us dollar', {
    currency: 'JPY',
    weeklyExtraBudget: 30000,
  });
  await press('US Dollar, USD', 'radio');
  expect(
    screen.getByText(/becomes \$10,000, the most allowed in USD/),
  ).toBeOnTheScreen();
  await press('Change currency');
  expect((await app.readRecords()).household.weeklyExtraBudget).toBe(10000);
});

test('choosing the current currency returns to Settings', async () => {
  await searchCurrency('us dollar');
  await press('US Dollar, USD', 'radio');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a search without matches says what to try', async () => {
  await searchCurrency('doubloon');
  expect(screen.getByText('No currency matches')).toBeOnTheScreen();
});
