import { screen } from '@testing-library/react-native';
import { fillField, press, renderApp } from '../../test/renderApp';

async function openEraseScreen() {
  const app = await renderApp({ items: [{}] });
  await press('Settings');
  await press('Erase all data');
  return app;
}

async function eraseData(confirmation) {
  await fillField('Type ERASE to confirm', confirmation);
  await press('Erase everything');
}

test.each(['ERASE', 'ERASE '])('"%s" erases and shows Welcome', async text => {
  const app = await openEraseScreen();
  await eraseData(text);
  expect(await app.readRecords()).toBeNull();
  expect(screen.getByText('Welcome to Putby')).toBeOnTheScreen();
});

test.each(['', 'erase'])('"%s" erases nothing', async text => {
  const app = await openEraseScreen();
  await eraseData(text);
  expect(screen.getByText(/in capitals/)).toBeOnTheScreen();
  expect(await app.readItem('Rice')).toBeDefined();
});

test('a backup can be exported first', async () => {
  const { services } = await openEraseScreen();
  await press('Export backup');
  expect(services.files.sharedFiles).toHaveLength(1);
});

test('a failed erase is shown and keeps the data', async () => {
  const app = await openEraseScreen();
  app.services.storage.shouldFail = method => method === 'setMany';
  await eraseData('ERASE');
  expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  expect(await app.readItem('Rice')).toBeDefined();
});
