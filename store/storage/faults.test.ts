import { FakeStorage } from '../../dev/standIns/FakeStorage';
import { createSession, relaunchSession } from '../../test/factories';
import { readStoredRecords } from '../../test/readStoredRecords';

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

const FAULTS = {
  fails: (callIndex, faultIndex) => callIndex === faultIndex,
  'is the last before a kill': (callIndex, faultIndex) =>
    callIndex >= faultIndex,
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
        storage.shouldFail = (_, callIndex) =>
          FAULTS[faultName](callIndex, faultIndex);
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
