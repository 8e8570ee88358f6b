import { readFileSync } from 'node:fs';
import path from 'node:path';
import { SampleSession } from '../../dev/samples/SampleSession';
import { FakeStorage } from '../../dev/standIns/FakeStorage';
import { getWeekStart } from '../../domain/weeks/calendar';
import {
  buildHousehold,
  createSession,
  exportBackupText,
  relaunchSession,
} from '../../test/factories';
import { addReceiptHelpers } from '../../test/receiptSession';
import { readStoredRecords } from '../../test/readStoredRecords';
import { importCsv } from '../../test/spreadsheets';
import { DAMAGED_TEXT, damageKey, findKey } from '../../test/storageKeys';
import { parseBackup } from '../format/backupFile';
import { diffRecords } from '../format/diffRecords';
import { KIND_NAMES, RECORD_KINDS } from '../format/recordKinds';
import { selectAccessStatus, selectWeekStatus } from '../selectors/records';
import { DEVICE_RECORD_KINDS } from './deviceRecords';
import { getRecordKey } from './layout';

const WEEK_COUNT = 8;

async function createStoredHousehold() {
  const session = await createSession({
    items: [{ reserveQty: 3 }, { name: 'Oats' }],
    emergencyItems: [{}, { name: 'Meals' }],
  });
  await session.simulateWeeks(WEEK_COUNT);
  await importCsv(session, 'Name,Price\nOats,3');
  await session.actions.generateList();
  await addReceiptHelpers(session).applyReceipt(['RICE 2.00']);
  await session.actions.updatePreferences({ itemOrder: 'name' });
  return session;
}

function openVersion1() {
  const fixturePath = path.join(
    __dirname,
    '../format/fixtures/storage-v1.json',
  );
  const entries = Object.entries(JSON.parse(readFileSync(fixturePath, 'utf8')));
  return new SampleSession(new FakeStorage(entries), new Date(2027, 1, 1, 12));
}

async function relaunchDamaged(pattern, text = DAMAGED_TEXT) {
  const session = await createStoredHousehold();
  damageKey(session.storage, pattern, text);
  return relaunchSession(session);
}

const DAMAGES = {
  'is not JSON': DAMAGED_TEXT,
  'is JSON of another shape': '[{"id":7}]',
  'is missing': null,
};

/** The records that change with the loss of each kind. Format 1's undo records are migrated from the household, the items and each other, and its receipts from the lists. */
const DEPENDENT_KINDS = {
  household: ['confirmUndo'],
  items: ['openList', 'confirmUndo', 'closeUndo', 'receipts'],
  openList: ['receipts'],
  confirmUndo: ['closeUndo'],
  closeUndo: ['confirmUndo'],
  confirmedLists: ['confirmUndo'],
  weekCloses: ['closeUndo', 'household'],
};

/** Returns the value of each record that the loss of `lostKey` must not change. */
function listOtherRecords(records, lostKey, lostId) {
  const [lostKind] = lostKey.split('/');
  return diffRecords(null, records)
    .filter(({ kind }) => !DEPENDENT_KINDS[lostKind]?.includes(kind))
    .filter(
      ({ kind, id, value }) =>
        kind !== lostKind || (id !== undefined && value.id !== lostId),
    )
    .map(({ value }) => value);
}

describe.each([
  ['the latest format', createStoredHousehold],
  ['format 1', openVersion1],
])('in %s', (_, createBaseline) => {
  test.each(Object.keys(DAMAGES))(
    'when any one key %s, every other record opens and exports, and the text stays stored',
    async damageName => {
      const { storage: intactStorage, clock } = await createBaseline();
      const intact = await readStoredRecords(
        new FakeStorage(intactStorage.entries),
      );
      const text = DAMAGES[damageName];

      for (const key of intactStorage.entries.keys()) {
        const storage = new FakeStorage(intactStorage.entries);
        if (text === null) storage.entries.delete(key);
        else storage.entries.set(key, text);

        const session = await relaunchSession({ storage, clock });
        const backup = await parseBackup(await exportBackupText(session));
        const lostKey = key.replace(/^data\/[^/]+\//, '');
        const lostId = diffRecords(null, intact).find(
          record => getRecordKey(record) === lostKey,
        )?.value?.id;
        const summarize = records => ({
          key,
          values: listOtherRecords(records, lostKey, lostId),
        });

        expect(summarize(backup.records)).toEqual(summarize(intact));
        expect(await readStoredRecords(storage)).toEqual(backup.records);
        expect([key, [...storage.entries.values()].includes(text)]).toEqual([
          key,
          text !== null,
        ]);
      }
    },
  );
});

test('the household of that test stores every kind of record', async () => {
  const { storage } = await createStoredHousehold();
  const keys = [...storage.entries.keys()];
  const storedKinds = new Set(keys.map(key => key.split('/')[2]));
  expect(KIND_NAMES.filter(name => !storedKinds.has(name))).toEqual([]);
  expect(keys).toEqual(
    expect.arrayContaining([
      DEVICE_RECORD_KINDS.access.key,
      DEVICE_RECORD_KINDS.preferences.key,
    ]),
  );
});

test('a second launch after a repair writes nothing', async () => {
  const { storage, clock } = await relaunchDamaged(/items\//);
  storage.calls = [];
  await new SampleSession(storage, clock.getNow()).actions.loadRecords();
  expect(new Set(storage.calls)).toEqual(new Set(['getMany']));
});

describe('a damaged item', () => {
  test('is reported with the name that history has, also after a relaunch', async () => {
    const { store } = await relaunchSession(await relaunchDamaged(/items\//));
    expect(store.getState().damageReport).toEqual({
      records: [{ kind: 'items', name: 'Rice' }],
      isAcknowledged: false,
    });
  });

  test('is named in a backup', async () => {
    const text = await exportBackupText(await relaunchDamaged(/items\//));
    expect((await parseBackup(text)).omittedRecords).toEqual([
      { kind: 'items', name: 'Rice' },
    ]);
  });

  test('leaves the open list, which can then be confirmed', async () => {
    const session = await relaunchDamaged(/items\//);
    expect(
      new Set(session.records.openList.lines.map(line => line.name)),
    ).toEqual(new Set(['Oats']));
    await session.buyList();
    expect(session.records.confirmedLists.count).toBe(WEEK_COUNT + 1);
  });

  test('does not block undoing the latest close', async () => {
    const session = await relaunchDamaged(/items\//);
    expect(await session.actions.undoClose()).toBe(true);
  });

  test('includes one that holds the text of another item', async () => {
    const session = await createStoredHousehold();
    damageKey(
      session.storage,
      /items\//,
      JSON.stringify(session.getItem('Oats')),
    );
    expect((await relaunchSession(session)).records.items).toHaveLength(1);
  });

  test('is removed by erasing', async () => {
    const { actions, storage } = await relaunchDamaged(/items\//);
    await actions.eraseRecords();
    expect([...storage.entries.values()]).not.toContain(DAMAGED_TEXT);
  });
});

describe('a damaged close', () => {
  test('in older history is set aside when History reads it', async () => {
    const session = await relaunchDamaged(/weekCloses\/0$/);
    const closes = await session.actions.readWeekCloses(0, WEEK_COUNT);
    expect(closes.map(close => close.weekIndex)).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  test('in older history leaves the latest close undoable', async () => {
    const session = await relaunchDamaged(/weekCloses\/1$/);
    await session.actions.undoClose();
    expect(session.records.weekCloses.recent.at(-1).weekIndex).toBe(
      WEEK_COUNT - 2,
    );
  });

  test('that is the latest leaves its week closed', async () => {
    const { store } = await relaunchDamaged(/weekCloses\/7$/);
    expect(selectWeekStatus(store.getState()).overdueWeekCount).toBe(0);
  });
});

describe('a damaged household', () => {
  test('asks for the setup again, and keeps the items', async () => {
    const session = await relaunchDamaged(/household$/);
    expect(session.records.household.needsSetup).toBe(true);
    await session.actions.setUpHousehold(buildHousehold({ adults: 4 }));
    expect((await relaunchSession(session)).records).toMatchObject({
      household: { adults: 4, needsSetup: false },
      items: [{ name: 'Rice' }, { name: 'Oats' }],
    });
  });

  test('keeps the dates of past weeks', async () => {
    const { records } = await relaunchDamaged(/household$/);
    expect(getWeekStart(records.household, 0)).toBe('2027-01-11');
  });

  async function storeRiceInBasement(damage) {
    const session = await createSession({ items: [{}] });
    await session.actions.addLocation('Basement');
    const locationId = session.records.household.locations[0].id;
    await session.actions.addStock(session.getItem('Rice').id, 2, 'reserve', {
      locationId,
    });
    damageKey(session.storage, /household$/, damage(session.records.household));
    return relaunchSession(session);
  }

  test('keeps stock in its location, under a numbered name', async () => {
    const session = await storeRiceInBasement(() => DAMAGED_TEXT);
    const [{ locationId }] = session.getItem('Rice').reserveBatches;
    expect(session.records.household.locations).toEqual([
      { id: locationId, name: '#1' },
    ]);
  });

  test('keeps its valid fields', async () => {
    const { records } = await storeRiceInBasement(household =>
      JSON.stringify({ ...household, adults: -1 }),
    );
    expect(records.household.locations).toMatchObject([{ name: 'Basement' }]);
  });
});

describe('a damaged access record', () => {
  async function launchOffline() {
    const stored = await createStoredHousehold();
    damageKey(stored.storage, /access$/);
    const session = new SampleSession(stored.storage, stored.clock.getNow());
    await session.actions.loadRecords();
    return session;
  }

  test('starts no new free period', async () => {
    const { store } = await launchOffline();
    expect(selectAccessStatus(store.getState())).toBe('freePeriodEnded');
  });

  test('is corrected by the next store answer', async () => {
    const { actions, store } = await launchOffline();
    await actions.refreshEntitlement();
    expect(selectAccessStatus(store.getState())).toBe('subscribed');
  });
});

describe('a damaged root', () => {
  test('that names no stored generation loses nothing', async () => {
    const root = JSON.stringify({ schemaVersion: 2, generationId: 'unknown' });
    expect((await relaunchDamaged(/^root$/, root)).records.items).toHaveLength(
      2,
    );
  });

  test('with a damaged index loses nothing', async () => {
    const session = await createStoredHousehold();
    const expected = await readStoredRecords(session.storage);
    damageKey(session.storage, /^root$/);
    damageKey(session.storage, /index$/);
    expect(await readStoredRecords(session.storage)).toEqual(expected);
  });

  test('after an interrupted import selects the imported records', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const source = await createSession({ items: [{ name: 'Lentils' }] });
    const session = await createStoredHousehold();
    session.storage.shouldFail = method => method === 'removeMany';
    await session.actions.importBackup(
      await parseBackup(await exportBackupText(source)),
    );
    session.storage.shouldFail = () => false;
    damageKey(session.storage, /^root$/);
    expect((await relaunchSession(session)).records.items).toMatchObject([
      { name: 'Lentils' },
    ]);
  });

  test('over data of a newer version changes nothing', async () => {
    const stored = await createStoredHousehold();
    const { entries } = stored.storage;
    const indexKey = findKey(stored.storage, /index$/);
    entries.set(
      indexKey,
      JSON.stringify({
        ...JSON.parse(entries.get(indexKey)),
        schemaVersion: 99,
      }),
    );
    damageKey(stored.storage, /^root$/);
    const expected = new Map(entries);
    const { store } = await relaunchSession(stored);
    expect(store.getState().loadFailure.cause).toBe('newerVersion');
    expect(entries).toEqual(expected);
  });
});

test('a rebuilt index omits a close that was undone', async () => {
  const session = await createStoredHousehold();
  await session.actions.undoClose();
  damageKey(session.storage, /index$/);
  const { records, store } = await relaunchSession(session);
  expect(records.weekCloses.count).toBe(WEEK_COUNT - 1);
  expect(store.getState().damageReport.records).toEqual([]);
});

test('a record with a missing chunk is set aside with its other chunks', async () => {
  const session = await createStoredHousehold();
  const key = findKey(session.storage, /openList$/);
  session.storage.entries.set(key, '#2');
  session.storage.entries.set(
    key.replace('openList', 'chunks/0/openList'),
    DAMAGED_TEXT,
  );
  const { records, storage } = await relaunchSession(session);
  expect(records.openList).toBe(RECORD_KINDS.openList.fallback);
  expect([...storage.entries.values()]).toContain(DAMAGED_TEXT);
});

test('a raw export imports its intact records, and names the others', async () => {
  const session = await createStoredHousehold();
  damageKey(session.storage, /items\//);
  await session.actions.exportRawData();
  const backup = await parseBackup(session.files.sharedFiles[0].text);
  await session.actions.importBackup(backup);
  expect(backup.omittedRecords).toEqual([{ kind: 'items', name: 'Rice' }]);
  expect((await relaunchSession(session)).records).toMatchObject({
    items: [{ name: 'Oats' }],
    weekCloses: { count: WEEK_COUNT },
  });
});

describe('on a full disk', () => {
  async function launchOnFullDisk() {
    jest.spyOn(console, 'warn').mockImplementation();
    const stored = await createStoredHousehold();
    damageKey(stored.storage, /items\//);
    damageKey(stored.storage, /preferences$/);
    stored.storage.shouldFail = method => method === 'setMany';
    return relaunchSession(stored);
  }
  afterEach(() => jest.restoreAllMocks());

  test('the intact records still open and export', async () => {
    const backup = await parseBackup(
      await exportBackupText(await launchOnFullDisk()),
    );
    expect(backup.records).toMatchObject({
      items: [{ name: 'Oats' }],
      weekCloses: { count: WEEK_COUNT },
    });
  });

  test('the next change with free space completes the repair', async () => {
    const session = await launchOnFullDisk();
    session.storage.shouldFail = () => false;
    await session.actions.setStoredWater(5);
    const { records, store } = await relaunchSession(session);
    expect(records.household.storedWaterLitres).toBe(5);
    expect(store.getState().damageReport.records).toEqual([
      { kind: 'preferences' },
      { kind: 'items', name: 'Rice' },
    ]);
  });
});
