import { t } from '@lingui/core/macro';
import { screen } from '@testing-library/react-native';
import { openTab, renderApp } from './renderApp';

test('a change of language shows at once and changes no stored record', async () => {
  const app = await renderApp({
    items: [{ name: 'Rice', category: 'Grains' }],
  });
  const expectedRecords = await app.readRecords();

  app.services.locale.setLocale('de-DE');
  await app.setAppState('active');
  await openTab(t({ message: 'Food', context: 'tab' }));

  expect(screen.getByText('Getreide')).toBeVisible();
  expect(screen.getByText('Rice')).toBeVisible();
  expect(await app.readRecords()).toEqual(expectedRecords);
});
