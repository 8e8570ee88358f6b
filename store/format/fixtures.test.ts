import { readFileSync } from 'node:fs';
import path from 'node:path';
import { FakeStorage } from '../../dev/standIns/FakeStorage';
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
  expect({
    ...records,
    confirmedLists: records.confirmedLists.recent,
    weekCloses: records.weekCloses.recent,
  }).toMatchObject(JSON.parse(text).records);
});
