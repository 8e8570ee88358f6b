import { buildHousehold, createSession } from '../test/factories';
import { parseBackup } from './format/backupFile';
import { selectIsReadOnly } from './selectors/records';

/** Every other action, including any added later, must be refused while read-only. */
const ALLOWED_ACTIONS = [
  'acknowledgeDamage',
  'eraseRecords',
  'exportBackup',
  'exportRawData',
  'loadRecords',
  'purchaseSubscription',
  'readConfirmedLists',
  'readWeekCloses',
  'refreshEntitlement',
  'refreshTime',
  'removeDamagedRecords',
  'restoreSubscription',
  'saveTime',
  'setUpHousehold',
  'updatePreferences',
];

async function createLapsedSession() {
  const session = await createSession({ items: [{}] });
  session.billing.subscription = 'lapsed';
  await session.actions.refreshEntitlement();
  return session;
}

test('every action outside the allowed list is refused and writes nothing', async () => {
  const session = await createLapsedSession();
  const { records } = session;
  const guardedNames = Object.keys(session.actions).filter(
    name => !ALLOWED_ACTIONS.includes(name),
  );
  session.storage.calls = [];

  for (const name of guardedNames) {
    const previousFailure = session.store.getState().failure;
    const result = await session.actions[name]();
    const { failure } = session.store.getState();
    expect({ name, result, failure }).toEqual({
      name,
      result: false,
      failure: { code: 'readOnly' },
    });
    expect(failure).not.toBe(previousFailure);
  }
  expect(session.records).toBe(records);
  expect(session.storage.calls).toEqual([]);
});

test('setup cannot replace an existing household', async () => {
  const session = await createLapsedSession();
  expect(await session.actions.setUpHousehold(buildHousehold())).toBe(false);
});

test('export, erase and import into the empty app work while read-only', async () => {
  const session = await createLapsedSession();
  await session.actions.exportBackup();
  await session.actions.eraseRecords();
  await session.actions.importBackup(
    await parseBackup(session.files.sharedFiles[0].text),
  );
  expect(session.records.items).toHaveLength(1);
});

test('erasing and setting up again stays read-only', async () => {
  const session = await createLapsedSession();
  await session.actions.eraseRecords();
  await session.actions.setUpHousehold(buildHousehold());
  expect(selectIsReadOnly(session.store.getState())).toBe(true);
});
