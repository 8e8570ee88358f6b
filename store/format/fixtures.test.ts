import { readFileSync } from 'node:fs';
import path from 'node:path';
import { SampleSession } from '../../dev/samples/SampleSession';
import { FakeStorage } from '../../dev/standIns/FakeStorage';
import { addReceiptHelpers } from '../../test/receiptSession';
import { readStoredRecords } from '../../test/readStoredRecords';
import { parseBackup } from './backupFile';
import { getLatestVersion } from './migrations';

const VERSIONS = Array.from(
  { length: getLatestVersion() },
  (_, index) => index + 1,
);

const readFixture = name =>
  readFileSync(path.join(__dirname, 'fixtures', name), 'utf8');

test.each(VERSIONS)(
  'storage and a backup of version %p open as the same records',
  async version => {
    const entries = JSON.parse(readFixture(`storage-v${version}.json`));
    const backup = await parseBackup(readFixture(`backup-v${version}.json`));
    expect(
      await readStoredRecords(new FakeStorage(Object.entries(entries))),
    ).toEqual(backup.records);
  },
);

test('a backup of version 1 opens with every value that it holds', async () => {
  const text = readFixture('backup-v1.json');
  const { records } = await parseBackup(text);
  const omitMigratedValues = (key, value) =>
    key === 'confirmUndo' ||
    key === 'extraSpending' ||
    key === 'priorStocks' ||
    key === 'receipts' ||
    (key === 'shelfLifeMonths' && value === null)
      ? undefined
      : value;
  expect({
    ...records,
    confirmedLists: records.confirmedLists.recent,
    weekCloses: records.weekCloses.recent,
  }).toMatchObject(JSON.parse(text, omitMigratedValues).records);
});

async function openVersion1() {
  const entries = Object.entries(JSON.parse(readFixture('storage-v1.json')));
  const now = new Date(2027, 1, 1, 12);
  const session = new SampleSession(new FakeStorage(entries), now);
  await session.launch();
  return session;
}

test('a pantry quantity of version 1 becomes a batch', async () => {
  const session = await openVersion1();
  expect(session.getItem('Dog food').pantryBatches).toEqual([
    { quantity: 7, storedOn: '2027-01-18', bestBefore: null },
  ]);
});

test('an item of version 1 with a catalogue name gets its key', async () => {
  const session = await openVersion1();
  expect(session.getItem('Rice').catalogKey).toBe('rice');
});

test('only a fresh food of version 1 gains the catalogue’s shelf life', async () => {
  const { items } = (await openVersion1()).records;
  const { records } = JSON.parse(readFixture('backup-v1.json'));
  const changedItems = items.filter(
    (item, index) =>
      item.shelfLifeMonths !== records.items[index].shelfLifeMonths,
  );
  expect(changedItems).toMatchObject([
    { keepsReserve: false, shelfLifeMonths: 0.46 },
  ]);
});

test('a close and a confirm made by version 1 can still be undone', async () => {
  const session = await openVersion1();
  await session.actions.discardList();
  await session.actions.undoClose();
  await session.actions.undoConfirm();
  expect(session.getItem('Rice')).toMatchObject({
    pantryQty: 0,
    reserveBatches: [
      { quantity: 1, storedOn: '2027-01-11', bestBefore: '2027-09-30' },
      { quantity: 4, storedOn: '2027-01-11', bestBefore: null },
    ],
  });
});

test('a receipt that version 1 applied is not counted again', async () => {
  const { session, applyReceipt } = addReceiptHelpers(await openVersion1());
  const { openList } = session.records;
  expect(session.records.receipts).toHaveLength(1);
  await applyReceipt([
    'RICE 2.00',
    'RICE 2.00',
    'BIRTHDAY CARD 3.50',
    'TOTAL 7.50',
  ]);
  expect(session.records.openList).toEqual(openList);
  expect(session.records.receipts).toMatchObject([{ totals: [7.5] }]);
});

test('the week’s spending of version 1 stays charged until its confirm is undone', async () => {
  const session = await openVersion1();
  expect(session.records.household.weekBudgets).toMatchObject([
    { weekIndex: 1, spent: 20 },
  ]);
  await session.actions.discardList();
  await session.actions.undoClose();
  await session.actions.undoConfirm();
  expect(session.records.household).toMatchObject({
    savedBudget: 1,
    weekBudgets: [],
  });
});
