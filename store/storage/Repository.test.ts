import { createManyItems } from '../../dev/samples/family';
import {
  createSession,
  exportBackupText,
  NOW,
  relaunchSession,
} from '../../test/factories';
import { readStoredRecords } from '../../test/readStoredRecords';
import { damageKey, findKey } from '../../test/storageKeys';
import { parseBackup } from '../format/backupFile';
import { MIGRATIONS } from '../format/migrations';
import { Repository } from './Repository';

async function createStoredHousehold(weekCount = 1) {
  const session = await createSession({ items: [{}] });
  await session.simulateWeeks(weekCount);
  return session;
}

describe('with data of a newer version', () => {
  const REMINDER = { weekDay: 6, hour: 9, minute: 0 };

  async function relaunchNewer() {
    const session = await createStoredHousehold();
    await session.actions.updatePreferences({ reminder: REMINDER });
    await session.actions.saveTime();
    const backup = await parseBackup(await exportBackupText(session));
    const { access } = session.store.getState();
    damageKey(session.storage, /^root$/, '{"schemaVersion":99}');
    const entries = new Map(session.storage.entries);
    return { access, backup, entries, session: await relaunchSession(session) };
  }

  test('launch reports it and overwrites nothing', async () => {
    const { entries, session } = await relaunchNewer();
    await session.actions.saveTime();
    expect(session.store.getState().loadFailure.cause).toBe('newerVersion');
    expect(session.storage.entries).toEqual(entries);
  });

  test('importing a backup recovers, and keeps the device records', async () => {
    const { access, backup, session } = await relaunchNewer();
    await session.actions.importBackup(backup);
    session.clock.advanceDays(1);
    expect((await relaunchSession(session)).store.getState()).toMatchObject({
      records: { items: [{ name: 'Rice' }] },
      access: { firstSetupAt: access.firstSetupAt },
      preferences: { reminder: REMINDER },
    });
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

test('a removed record is overwritten in the same write', async () => {
  const { actions, storage } = await createStoredHousehold();
  await actions.undoClose();
  expect(storage.entries.get(findKey(storage, /weekCloses\//))).toBe('null');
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
    new Repository(storage, [...MIGRATIONS, ...migrations]).open(NOW);

  test('runs each migration once and keeps the history', async () => {
    const { storage } = await createStoredHousehold(8);
    await open(storage, [addPet]);
    expect(await open(storage, [addPet, addPet])).toMatchObject({
      household: { pets: 2 },
      weekCloses: { count: 8 },
    });
  });

  test('leaves storage unchanged when the migration itself is broken', async () => {
    const { storage } = await createStoredHousehold();
    const entries = new Map(storage.entries);
    await expect(open(storage, [() => ({})])).rejects.toThrow();
    expect(storage.entries).toEqual(entries);
  });
});
