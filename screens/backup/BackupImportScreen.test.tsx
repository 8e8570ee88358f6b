import { act, screen } from '@testing-library/react-native';
import { createSession, exportBackupText } from '../../test/factories';
import { readStoredRecords } from '../../test/readStoredRecords';
import {
  flushUpdates,
  press,
  renderApp,
  renderFreshApp,
} from '../../test/renderApp';

let backupRecords;
let backupText;

beforeAll(async () => {
  const session = await createSession({
    items: [{ name: 'Oats' }, { name: 'Lentils' }],
  });
  backupRecords = await readStoredRecords(session.storage);
  backupText = await exportBackupText(session);
});

const createPickResult = text => ({ status: 'picked', name: 'a.json', text });

function pickFile({ services }, result = createPickResult(backupText)) {
  services.files.pickResult = result;
  return press('Choose a file');
}

async function openImport(options = {}) {
  const app = await renderApp({ items: [{ name: 'Rice' }], ...options });
  await press('Settings');
  await press('Import backup');
  return app;
}

const lapseSubscription = ({ billing }) => {
  billing.subscription = 'lapsed';
};

test('a backup is restored on a new phone', async () => {
  const app = await renderFreshApp();
  await press('Restore from a backup');
  await pickFile(app);
  await press('Restore backup');
  expect(await app.readRecords()).toEqual(backupRecords);
});

test('the preview shows what is replaced, and changes nothing', async () => {
  const app = await openImport();
  await pickFile(app);
  expect(screen.getByText('Backup from January 11, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Replaces 1 on this phone')).toBeOnTheScreen();
  expect(await app.readItem('Rice')).toBeDefined();
});

test('the current data can be exported from the preview', async () => {
  const app = await openImport();
  await pickFile(app);
  await press('Export backup');
  expect(app.services.files.sharedFiles[0].text).toContain('Rice');
});

test('an import replaces the records and opens the Dashboard', async () => {
  const app = await openImport();
  await pickFile(app);
  await press('Replace my data');
  expect(await app.readRecords()).toEqual(backupRecords);
  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

test('the screen cannot be left during an import', async () => {
  const app = await openImport();
  await pickFile(app);
  app.services.storage.setMany = () => new Promise(() => undefined);
  await press('Replace my data');
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  act(() => app.services.reminders.simulateTap());
  await flushUpdates();
  expect(
    screen.getByRole('progressbar', { name: 'Restoring your backup' }),
  ).toBeOnTheScreen();
});

test('a failed write keeps the data and returns to the preview', async () => {
  const app = await openImport();
  await pickFile(app);
  app.services.storage.shouldFail = method => method === 'setMany';
  await press('Replace my data');
  expect(screen.getByRole('button', { name: 'Replace my data' })).toBeEnabled();
  expect(await app.readItem('Rice')).toBeDefined();
});

test.each([
  ['That isn’t a Putby backup', () => 'Name,Amount\nRice,1'],
  ['That backup is incomplete', text => text.slice(0, 200)],
  ['That backup is damaged', text => text.replace('"adults":2', '"adults":-2')],
  [
    'That backup is from a newer Putby',
    text => text.replace(/"version":\d+/, '"version":999'),
  ],
])('an unusable file shows "%s"', async (message, transformText) => {
  const app = await openImport();
  const entries = new Map(app.services.storage.entries);
  await pickFile(app, createPickResult(transformText(backupText)));
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(app.services.storage.entries).toEqual(entries);
});

test.each([
  ['tooLarge', /never over 200 MB/],
  ['notUtf8', /isn’t UTF-8 text/],
  ['unreadable', /couldn’t be opened/],
])('the picker failure %s is explained', async (status, message) => {
  await pickFile(await openImport(), { status });
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('cancelling the picker shows no error', async () => {
  await pickFile(await openImport(), { status: 'cancelled' });
  expect(screen.queryByRole('alert')).toBeNull();
});

test('while read-only, the Paywall opens before the picker', async () => {
  const app = await openImport({ configure: lapseSubscription });
  const pickTextFile = jest.spyOn(app.services.files, 'pickTextFile');
  await pickFile(app);
  expect(pickTextFile).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
});

test('while read-only, an empty app accepts a backup', async () => {
  const app = await openImport({ items: [], configure: lapseSubscription });
  await pickFile(app);
  await press('Replace my data');
  expect(await app.readRecords()).toEqual(backupRecords);
});
