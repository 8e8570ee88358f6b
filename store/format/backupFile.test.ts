import fc from 'fast-check';
import {
  householdArbitrary,
  createItemsArbitrary,
  PROPERTY_OPTIONS,
  runSteps,
  stepsArbitrary,
} from '../../test/arbitraries';
import { createSession, exportBackupText, NOW } from '../../test/factories';
import { readStoredRecords } from '../../test/readStoredRecords';
import { parseBackup } from './backupFile';
import { MIGRATIONS } from './migrations';
import { serializeBackup } from './serializeBackup';

let text;
let backup;
beforeAll(async () => {
  const session = await createSession({
    items: [{ name: 'Crème "fraîche" 🍚' }],
    emergencyItems: [{}],
  });
  await session.simulateWeeks(25);
  text = await exportBackupText(session);
  backup = await parseBackup(text);
});

const editJson = edit => {
  const json = JSON.parse(text);
  edit(json);
  return JSON.stringify(json);
};

test('export, erase and import give identical records', async () => {
  await fc.assert(
    fc.asyncProperty(
      householdArbitrary,
      createItemsArbitrary(6),
      stepsArbitrary,
      async (household, items, steps) => {
        const session = await createSession({
          household,
          items,
          emergencyItems: [{}],
        });
        await runSteps(session, steps);
        const before = await readStoredRecords(session.storage);
        const exportedText = await exportBackupText(session);
        await session.actions.eraseRecords();
        await session.actions.importBackup(await parseBackup(exportedText));
        expect(await readStoredRecords(session.storage)).toEqual(before);
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 40 },
  );
});

test('a backup holds no entitlement', () => {
  expect(text).not.toMatch(/entitlement|expiresAt|firstSetupAt/);
});

test.each([
  ['shared', NOW.toISOString()],
  ['dismissed', null],
])(
  'a %s export leaves the last export date at %p',
  async (shareResult, expected) => {
    const session = await createSession();
    session.files.shareResult = shareResult;
    await session.actions.exportBackup();
    expect(session.store.getState().preferences.lastExportAt).toBe(expected);
  },
);

test.each([
  ['a byte-order mark', () => `\uFEFF${text}`],
  ['Windows line ends', () => text.replaceAll('\n', '\r\n')],
  ['indentation', () => JSON.stringify(JSON.parse(text), null, '\t')],
])('a backup saved again with %s reads the same', async (_, resave) => {
  expect(await parseBackup(resave())).toEqual(backup);
});

test.each([
  ['an empty file', 'notBackup', () => ''],
  ['a spreadsheet', 'notBackup', () => 'Name,Amount\nRice,1'],
  ['other JSON', 'notBackup', () => '[1, 2]'],
  [
    'a raw export without records',
    'corrupt',
    () => '{"format":"putby-raw-data","entries":[]}',
  ],
  ['half a backup', 'truncated', () => text.slice(0, text.length / 2)],
  [
    'a newer version',
    'newerVersion',
    () => editJson(json => (json.version += 1)),
  ],
  [
    'a repeated item id',
    'corrupt',
    () => editJson(({ records }) => records.items.push(records.items[0])),
  ],
])('%s is refused as %s', async (_, code, getText) => {
  await expect(parseBackup(getText())).rejects.toMatchObject({ code });
});

test('the error for an invalid record names its field', async () => {
  const damagedText = editJson(
    ({ records }) => (records.weekCloses[22].weekStart = 'soon'),
  );
  await expect(parseBackup(damagedText)).rejects.toThrow(
    'weekCloses.22.weekStart',
  );
});

test.each([
  ['items.0.pantryQty', ({ items }) => (items[0].pantryQty = 1e308)],
  [
    'items.0.reserveBatches.0.storedOn',
    ({ items }) => (items[0].reserveBatches[0].storedOn = '9999-12-31'),
  ],
  [
    'weekCloses.0.weekIndex',
    ({ weekCloses }) => (weekCloses[0].weekIndex = 1e9),
  ],
  [
    'household.weekAnchors',
    ({ household }) =>
      household.weekAnchors.push({ weekIndex: 0, weekStart: '2030-01-07' }),
  ],
  [
    'confirmedLists.24',
    ({ confirmedLists }) =>
      confirmedLists[24].lines.push(confirmedLists[24].lines[0]),
  ],
])(
  'a value of %s that the app cannot calculate with is refused',
  async (path, edit) => {
    const editedText = editJson(({ records }) => edit(records));
    await expect(parseBackup(editedText)).rejects.toThrow(path);
  },
);

test('a backup with closes removed by hand has no close to undo', async () => {
  const editedText = editJson(({ records }) => records.weekCloses.splice(0, 5));
  expect((await parseBackup(editedText)).records.closeUndo).toBeNull();
});

test('a backup with 2,001 emergency entries is refused', async () => {
  const oversizedText = editJson(({ records }) => {
    const [entry] = records.emergencyItems;
    records.emergencyItems = Array.from({ length: 2001 }, (_, index) => ({
      ...entry,
      id: `entry-${index}`,
    }));
  });
  await expect(parseBackup(oversizedText)).rejects.toThrow(
    'records.emergencyItems',
  );
});

test('an older backup is migrated', async () => {
  const addPets = snapshot => ({
    ...snapshot,
    household: { ...snapshot.household, pets: 4 },
  });
  const { records } = await parseBackup(text, undefined, [
    ...MIGRATIONS,
    addPets,
  ]);
  expect(records.household.pets).toBe(4);
});

describe('export', () => {
  const serialize = (maxBytes, getText = JSON.stringify) =>
    serializeBackup(
      {
        ...backup,
        readLogTexts: async (name, indexes) =>
          indexes.map(index => getText(backup.records[name].recent[index])),
      },
      undefined,
      maxBytes,
    );

  test('stops at the size that import refuses', async () => {
    const byteCount = Buffer.byteLength((await serialize(Infinity)).join(''));
    await expect(serialize(byteCount)).resolves.toBeDefined();
    await expect(serialize(byteCount - 1)).rejects.toMatchObject({
      code: 'tooLarge',
    });
  });

  test('refuses a large history before it validates any entry', async () => {
    await expect(
      serialize(text.length, () => 'x'.repeat(2000)),
    ).rejects.toMatchObject({ code: 'tooLarge' });
  });
});

describe('a history too long to keep in memory', () => {
  let longBackup;
  beforeAll(async () => {
    const padding = ' '.repeat(600_000);
    longBackup = await parseBackup(
      text.replaceAll('"closedAt"', `${padding}"closedAt"`),
    );
  });

  test('is read with only its newest entries', () => {
    expect(longBackup.records.weekCloses).toEqual({
      count: 25,
      recent: backup.records.weekCloses.recent.slice(-6),
    });
  });

  test('imports whole', async () => {
    const session = await createSession();
    await session.actions.importBackup(longBackup);
    expect(await readStoredRecords(session.storage)).toEqual(backup.records);
  });
});

test('progress rises to 1 while a backup is read', async () => {
  const reports = [];
  await parseBackup(text, progress => reports.push(progress));
  expect(reports).toEqual([0.4, 0.5, 0.9, 1]);
});
