import { createManyItems } from '../../dev/samples/family';
import {
  buildItem,
  createSession,
  relaunchSession,
} from '../../test/factories';
import { readStoredRecords } from '../../test/readStoredRecords';
import { parseBackup } from '../format/backupFile';
import { MIGRATIONS } from '../format/migrations';
import { Repository } from './Repository';

const findKey = (storage, pattern) =>
  [...storage.entries.keys()].find(key => pattern.test(key));
const setEntry = (pattern, value) => storage =>
  storage.entries.set(findKey(storage, pattern), value);
const deleteEntry = pattern => storage =>
  storage.entries.delete(findKey(storage, pattern));

async function createStoredHousehold(weekCount = 1) {
  const session = await createSession({ items: [{}] });
  await session.simulateWeeks(weekCount);
  return session;
}

describe.each([
  ['an item that is not JSON', 'corrupt', setEntry(/items\//, '{"id":')],
  [
    'an item with an invalid field',
    'corrupt',
    setEntry(/items\//, JSON.stringify({ ...buildItem(), pantryQty: -1 })),
  ],
  ['a missing item', 'corrupt', deleteEntry(/items\//)],
  ['a missing index', 'corrupt', deleteEntry(/index$/)],
  ['a missing root', 'corrupt', deleteEntry(/^root$/)],
  ['an invalid close', 'corrupt', setEntry(/weekCloses\//, '{}')],
  ['an invalid access record', 'corrupt', setEntry(/access$/, '[]')],
  [
    'a newer version',
    'newerVersion',
    setEntry(/^root$/, '{"schemaVersion":99}'),
  ],
])('with %s', (_, cause, damage) => {
  async function relaunchDamaged() {
    const session = await createStoredHousehold();
    await session.actions.exportBackup();
    damage(session.storage);
    const entries = new Map(session.storage.entries);
    const backupText = session.files.sharedFiles[0].text;
    return { entries, backupText, session: await relaunchSession(session) };
  }

  test(`launch reports ${cause} and overwrites nothing`, async () => {
    const { entries, session } = await relaunchDamaged();
    await session.actions.saveTime();
    expect(session.store.getState().loadFailure.cause).toBe(cause);
    expect(session.storage.entries).toEqual(entries);
  });

  test('importing a backup recovers', async () => {
    const { backupText, session } = await relaunchDamaged();
    await session.actions.importBackup(await parseBackup(backupText));
    expect((await relaunchSession(session)).records.items).toHaveLength(1);
  });
});

test('a failed read is not treated as an empty app, and a retry succeeds', async () => {
  const stored = await createStoredHousehold();
  stored.storage.shouldFail = () => true;
  const session = await relaunchSession(stored);
  expect(session.store.getState().loadFailure.cause).toBe('readFailed');

  stored.storage.shouldFail = () => false;
  await session.actions.loadRecords();
  expect(session.records.items).toHaveLength(1);
});

test('the raw export holds the unreadable text', async () => {
  const stored = await createStoredHousehold();
  setEntry(/items\//, '{"id":')(stored.storage);
  const session = await relaunchSession(stored);
  await session.actions.exportRawData();
  const { entries } = JSON.parse(session.files.sharedFiles[0].text);
  expect(entries).toContainEqual([
    findKey(stored.storage, /items\//),
    '{"id":',
  ]);
});

test('a corrupt close in older history opens recovery at export', async () => {
  const stored = await createStoredHousehold(8);
  setEntry(/weekCloses\/0$/, '{}')(stored.storage);
  const session = await relaunchSession(stored);
  await session.actions.exportBackup();
  expect(session.store.getState().loadFailure.cause).toBe('corrupt');
});

test('launch reads the last six closes', async () => {
  const { records } = await relaunchSession(await createStoredHousehold(9));
  expect(records.weekCloses.recent.map(close => close.weekIndex)).toEqual([
    3, 4, 5, 6, 7, 8,
  ]);
});

test('older closes are read on demand', async () => {
  const session = await relaunchSession(await createStoredHousehold(9));
  const closes = await session.actions.readWeekCloses(1, 3);
  expect(closes.map(close => close.weekIndex)).toEqual([1, 2]);
});

test('a deleted record is overwritten in the same write', async () => {
  const session = await createSession({ emergencyItems: [{}] });
  await session.actions.deleteEmergencyItem(
    session.records.emergencyItems[0].id,
  );
  expect(
    session.storage.entries.get(findKey(session.storage, /emergencyItems\//)),
  ).toBe('null');
});

describe('at 2,000 items with the longest names', () => {
  let session;
  beforeAll(async () => {
    session = await createSession({ household: { weeklyExtraBudget: 10_000 } });
    await session.actions.addItems(
      createManyItems(2000).map((item, index) => ({
        ...item,
        pantryQty: 0,
        name: `${index}${'米🍚'.repeat(25)}`,
      })),
    );
    await session.actions.generateList();
  });

  test('no stored value reaches 1 MB', () => {
    const sizes = [...session.storage.entries.values()].map(value =>
      Buffer.byteLength(value),
    );
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  });

  test('no stored value splits a surrogate pair', () => {
    expect(
      [...session.storage.entries.values()].every(value =>
        value.isWellFormed(),
      ),
    ).toBe(true);
  });

  test('the list reads back whole', async () => {
    expect((await readStoredRecords(session.storage)).openList).toEqual(
      session.records.openList,
    );
  });
});

describe('migrating', () => {
  const addPet = snapshot => ({
    ...snapshot,
    household: { ...snapshot.household, pets: snapshot.household.pets + 1 },
  });
  const open = (storage, migrations) =>
    new Repository(storage, [...MIGRATIONS, ...migrations]).open(
      () => undefined,
    );

  test('runs each migration once and keeps the history', async () => {
    const { storage } = await createStoredHousehold(8);
    await open(storage, [addPet]);
    expect(await open(storage, [addPet, addPet])).toMatchObject({
      household: { pets: 2 },
      weekCloses: { count: 8 },
    });
  });

  test('leaves storage unchanged when the result is invalid', async () => {
    const { storage } = await createStoredHousehold();
    const entries = new Map(storage.entries);
    await expect(open(storage, [() => ({})])).rejects.toMatchObject({
      code: 'corrupt',
    });
    expect(storage.entries).toEqual(entries);
  });
});
