import { screen } from '@testing-library/react-native';
import { fillField, press, renderApp } from '../../test/renderApp';

function raiseSchemaVersion({ storage: { entries } }) {
  for (const [key, text] of entries) {
    entries.set(key, text.replace(/"schemaVersion":\d+/, '"schemaVersion":99'));
  }
}

function failReads({ storage }) {
  storage.shouldFail = method => method === 'getMany';
}

const launchWith = configure => renderApp({ items: [{}], configure });

test.each([
  ['Putby needs an update', raiseSchemaVersion],
  ['Your data didn’t load', failReads],
])('the cause is shown as "%s"', async (title, configure) => {
  await launchWith(configure);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('a successful retry opens the Dashboard', async () => {
  const { services } = await launchWith(failReads);
  services.storage.shouldFail = () => false;
  await press('Try again');
  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

test('a failed retry says so and changes nothing', async () => {
  const { storage } = (await launchWith(raiseSchemaVersion)).services;
  const entries = new Map(storage.entries);
  await press('Try again');
  expect(screen.getByText(/still can’t be opened/)).toBeOnTheScreen();
  expect(storage.entries).toEqual(entries);
});

test('the raw export holds the stored text', async () => {
  const { services } = await launchWith(raiseSchemaVersion);
  await press('Export raw data');
  const { entries } = JSON.parse(services.files.sharedFiles[0].text);
  expect(entries).toContainEqual([
    'root',
    services.storage.entries.get('root'),
  ]);
});

test('an imported backup replaces the unreadable data', async () => {
  const app = await renderApp({ items: [{}] });
  const { files } = app.services;
  await press('Settings');
  await press('Export backup');
  raiseSchemaVersion(app.services);
  await app.relaunch();

  const [{ fileName, text }] = files.sharedFiles;
  files.pickResult = { status: 'picked', name: fileName, text };
  await press('Import backup');
  await press('Choose a file');
  await press('Replace my data');
  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
  expect(await app.readItem('Rice')).toBeDefined();
});

test('erasing opens Welcome', async () => {
  await launchWith(raiseSchemaVersion);
  await press('Erase all data');
  await fillField('Type ERASE to confirm', 'ERASE');
  await press('Erase everything');
  expect(screen.getByText('Welcome to Putby')).toBeOnTheScreen();
});
