import { FakeStorage } from '../../dev/standIns/FakeStorage';
import { createSession, relaunchSession } from '../../test/factories';
import { readStoredRecords } from '../../test/readStoredRecords';
import { DAMAGED_TEXT, damageKey } from '../../test/storageKeys';

async function createBaseline() {
  const session = await createSession({
    items: [{ reserveQty: 5 }, { name: 'Oats' }],
  });
  await session.simulateWeeks(2);
  await session.actions.generateList();
  await session.actions.setAllLinesChecked(true);
  return session;
}

async function createBackup() {
  const session = await createSession({ items: [{ name: 'Lentils' }] });
  await session.simulateWeeks(30);
  return {
    exportedAt: '2027-01-01T00:00:00.000Z',
    records: await readStoredRecords(session.storage),
  };
}

const ACTIONS = {
  confirm: session => session.actions.confirmList(session.records.openList.id),
  close: session => session.closeWeek(),
  move: session =>
    session.actions.moveStock(session.getItem('Rice').id, 1, 'pantry'),
  import: (session, backup) => session.actions.importBackup(backup),
  erase: session => session.actions.eraseRecords(),
};

/** Each makes the storage call at `faultIndex` go wrong. */
const FAULTS = {
  fails(storage, faultIndex) {
    storage.shouldFail = (_, callIndex) => callIndex === faultIndex;
  },
  'is the last before a kill'(storage, faultIndex) {
    storage.shouldFail = (_, callIndex) => callIndex >= faultIndex;
  },
  'commits but reports failure'(storage, faultIndex) {
    const setMany = storage.setMany.bind(storage);
    storage.setMany = async entries => {
      const callIndex = storage.calls.length;
      await setMany(entries);
      if (callIndex === faultIndex)
        throw new Error('Simulated failure after commit');
    };
  },
};

/** The id of a new close differs between runs. */
async function readComparableRecords(storage) {
  const records = await readStoredRecords(new FakeStorage(storage.entries));
  for (const close of records?.weekCloses.recent ?? []) close.id = '';
  return records;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe.each(Object.keys(ACTIONS))('during %s', actionName => {
  test.each(Object.keys(FAULTS))(
    'when any storage call %s, a relaunch finds the state that the action reported',
    async faultName => {
      const baseline = await createBaseline();
      const backup = await createBackup();
      async function runWithFault(faultIndex) {
        const storage = new FakeStorage(baseline.storage.entries);
        const session = await relaunchSession({
          storage,
          clock: baseline.clock,
        });
        storage.calls = [];
        FAULTS[faultName](storage, faultIndex);
        const isSaved = await ACTIONS[actionName](session, backup);
        return {
          isSaved,
          callCount: storage.calls.length,
          records: await readComparableRecords(storage),
        };
      }

      const before = await readComparableRecords(baseline.storage);
      const { callCount, records: after } = await runWithFault(Infinity);
      expect(after).not.toEqual(before);
      for (let faultIndex = 0; faultIndex < callCount; faultIndex++) {
        const { isSaved, records } = await runWithFault(faultIndex);
        expect(records).toEqual(isSaved ? after : before);
      }
    },
  );
});

test('the launch after an interrupted erase removes the old records', async () => {
  const session = await createBaseline();
  session.storage.shouldFail = method => method === 'removeMany';
  await session.actions.eraseRecords();
  session.storage.shouldFail = () => false;
  await relaunchSession(session);
  expect([...session.storage.entries.keys()].sort()).toEqual([
    'device/access',
    'device/preferences',
    'root',
  ]);
});

/** Runs `act` once for each of its storage calls, killed at that call, and passes the storage left to `check`. */
async function killAtEachCall({ storage: baseline, clock }, act, check) {
  for (let faultIndex = 0; ; faultIndex++) {
    const storage = new FakeStorage(baseline.entries);
    FAULTS['is the last before a kill'](storage, faultIndex);
    await act({ storage, clock });
    if (storage.calls.length <= faultIndex) return;
    storage.shouldFail = () => false;
    await relaunchSession({ storage, clock });
    await check(storage);
  }
}

const listKeyGroups = ({ entries }) =>
  new Set([...entries.keys()].map(key => key.split('/', 2).join('/')));

test('the launch after an import that was killed at any call leaves no extra keys', async () => {
  const baseline = await createBaseline();
  const backup = await createBackup();
  await killAtEachCall(
    baseline,
    async device =>
      (await relaunchSession(device)).actions.importBackup(backup),
    storage =>
      expect(listKeyGroups(storage).size).toBe(
        listKeyGroups(baseline.storage).size,
      ),
  );
});

test('a repair that was killed at any call is completed by the next launch', async () => {
  const baseline = await createBaseline();
  damageKey(baseline.storage, /items\//);
  const expected = await readComparableRecords(baseline.storage);
  await killAtEachCall(baseline, relaunchSession, async storage => {
    expect(await readComparableRecords(storage)).toEqual(expected);
    expect(
      [...storage.entries.values()].filter(text => text === DAMAGED_TEXT),
    ).toHaveLength(1);
  });
});
