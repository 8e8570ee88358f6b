import fc from 'fast-check';
import { parseBackup } from '../../store/format/backupFile';
import {
  householdArbitrary,
  createItemsArbitrary,
  PROPERTY_OPTIONS,
  runSteps,
  stepsArbitrary,
} from '../../test/arbitraries';
import { createSession, exportBackupText, TODAY } from '../../test/factories';
import {
  exportRows,
  importCsv,
  importRows,
  parseWorkbook,
  reviewForSession,
} from '../../test/spreadsheets';
import { exportSpreadsheet, exportWorkbook } from './exportSpreadsheet';
import { parseSpreadsheet } from './parseSpreadsheet';

const REFERENCE = 'Putby reference (don’t edit)';
const STORED_ON = '2026-03-01';
const createBatch = (quantity, bestBefore = null) => ({
  quantity,
  storedOn: STORED_ON,
  bestBefore,
});

/** The export's rows are Sweetcorn, then Tuna's two dates. */
async function exportSample() {
  const session = await createSession({
    items: [
      {
        name: 'Sweetcorn',
        unit: 'can',
        barcode: '5012345678900',
        reserveQty: 6,
        reserveBatches: [createBatch(6)],
      },
      {
        name: 'Tuna',
        unit: 'can',
        reserveQty: 12,
        reserveBatches: [
          createBatch(8, '2028-01-31'),
          createBatch(4, '2029-06-30'),
        ],
      },
    ],
  });
  const rows = exportRows(session);
  const [sweetcorn, tuna, laterTuna] = rows;
  return { session, rows, sweetcorn, tuna, laterTuna };
}

const getChanges = review => review.updates.map(({ changes }) => changes);

describe('edited details', () => {
  test('after a close, one edited price changes one price', async () => {
    const { session, rows, tuna } = await exportSample();
    await session.closeWeek();
    tuna['Price per pack'] = '2.5';
    expect(getChanges(await importRows(session, rows))).toEqual([
      { packPrice: 2.5 },
    ]);
    expect(session.getItem('Tuna').reserveQty).toBe(11);
  });

  test.each([
    ['Name', 'Corn', { name: 'Corn' }],
    ['Name', 'SweetCorn', { name: 'SweetCorn' }],
    ['Price per pack', '', { packPrice: 0 }],
    ['Price per pack', '0', { packPrice: 0 }],
    ['Weekly use', '', { weeklyUse: 0 }],
    ['Barcode', '', { barcode: null }],
    ['Unit', 'jars', { unit: 'jar' }],
    ['Kept long term', 'yes', { isLongTerm: true, weeklyUse: 0 }],
  ])('%s set to %j gives %j', async (heading, cell, changes) => {
    const { session, rows, sweetcorn } = await exportSample();
    sweetcorn[heading] = cell;
    expect(getChanges(await importRows(session, rows))).toEqual([changes]);
    expect(session.records.items).toMatchObject([
      { ...changes, reserveQty: 6 },
      {},
    ]);
  });

  test('renaming one of an item’s rows renames the item', async () => {
    const { session, rows, laterTuna } = await exportSample();
    laterTuna.Name = 'Tuna chunks';
    expect(getChanges(await importRows(session, rows))).toEqual([
      { name: 'Tuna chunks' },
    ]);
  });

  test('a row that is copied and renamed is a new item', async () => {
    const { session, rows, sweetcorn } = await exportSample();
    const review = await importRows(session, [
      { ...sweetcorn, Name: 'Peas' },
      ...rows,
    ]);
    expect(review).toMatchObject({
      newItems: [{ name: 'Peas', reserveQty: 6, barcode: null }],
      updates: [],
    });
  });

  test('renaming to the name of another item is refused', async () => {
    const { session, rows, sweetcorn } = await exportSample();
    sweetcorn.Name = 'tuna';
    expect(await importRows(session, rows)).toMatchObject({
      updates: [],
      skippedRows: [{ code: 'duplicate-name' }],
    });
  });
});

describe('edited stock', () => {
  test.each(['8?', ''])(
    'a quantity changed to %j leaves the item',
    async cell => {
      const { session, rows, tuna } = await exportSample();
      tuna.Reserve = cell;
      expect((await importRows(session, rows)).updates).toEqual([]);
    },
  );

  test('a count sets its own batch group, and eaten stock of the other stays eaten', async () => {
    const { session, rows, laterTuna } = await exportSample();
    await session.closeWeek();
    laterTuna.Reserve = '3';
    await importRows(session, rows);
    expect(session.getItem('Tuna').reserveBatches).toEqual([
      createBatch(7, '2028-01-31'),
      createBatch(3, '2029-06-30'),
    ]);
  });

  test('an added date keeps the stored day and today’s quantity', async () => {
    const { session, rows, sweetcorn } = await exportSample();
    await session.closeWeek();
    sweetcorn['Best before'] = '2028-05-01';
    await importRows(session, rows);
    expect(session.getItem('Sweetcorn').reserveBatches).toEqual([
      createBatch(5, '2028-05-01'),
    ]);
  });

  test('a cleared date is removed', async () => {
    const { session, rows, tuna } = await exportSample();
    tuna['Best before'] = '';
    await importRows(session, rows);
    expect(session.getItem('Tuna').reserveBatches).toContainEqual(
      createBatch(8),
    );
  });

  test('stock moved to the pantry column keeps its stored day', async () => {
    const { session, rows, sweetcorn } = await exportSample();
    Object.assign(sweetcorn, { Pantry: '2', Reserve: '4' });
    await importRows(session, rows);
    expect(session.getItem('Sweetcorn').pantryBatches).toEqual([
      createBatch(2),
    ]);
  });

  test('a row split between two locations keeps its stored day', async () => {
    const { session, rows, sweetcorn } = await exportSample();
    const copy = { ...sweetcorn, Reserve: '2', Location: 'Garage' };
    sweetcorn.Reserve = '4';
    await importRows(session, [...rows, copy]);
    const [{ id }] = session.records.household.locations;
    expect(session.getItem('Sweetcorn').reserveBatches).toEqual([
      createBatch(4),
      { ...createBatch(2), locationId: id },
    ]);
  });

  test('an added row adds a batch group', async () => {
    const { session, rows } = await exportSample();
    await importRows(session, [
      ...rows,
      { Name: 'Tuna', Reserve: '5', 'Best before': '2030-01-01' },
    ]);
    expect(session.getItem('Tuna').reserveBatches[2]).toEqual({
      quantity: 5,
      storedOn: TODAY,
      bestBefore: '2030-01-01',
    });
  });

  test('a count of stock that was redated in the app is not added to it', async () => {
    const { session, rows, sweetcorn } = await exportSample();
    await importCsv(
      session,
      'Name,Reserve,Best before\nSweetcorn,6,2028-05-01',
    );
    sweetcorn.Reserve = '5';
    expect(await importRows(session, rows)).toMatchObject({
      updates: [],
      noteGroups: [{ code: 'stock-changed' }],
    });
  });

  test('an edited count follows a location that was renamed since', async () => {
    const session = await createSession();
    await importCsv(session, 'Name,Qty,Location\nRice,9 kg,Shed');
    const rows = exportRows(session);
    const [{ id }] = session.records.household.locations;
    await session.actions.renameLocation(id, 'Barn');
    rows[0].Reserve = '7';
    await importRows(session, rows);
    expect(session.getItem('Rice').reserveBatches).toMatchObject([
      { quantity: 7, locationId: id },
    ]);
  });
});

describe('an edited count after a change in the app', () => {
  async function exportRice() {
    const session = await createSession();
    await importCsv(session, 'Name,Qty,Location\nRice,9 kg,Shed');
    const [row] = exportRows(session);
    const [location] = session.records.household.locations;
    const { id } = session.getItem('Rice');
    return { session, id, location, rows: [{ ...row, Reserve: '7' }] };
  }

  test('follows a renamed item, which keeps its new name', async () => {
    const { session, id, rows } = await exportRice();
    await session.actions.updateItem(id, { name: 'Basmati' });
    await importRows(session, rows);
    expect(session.records.items).toMatchObject([
      { name: 'Basmati', reserveQty: 7 },
    ]);
  });

  test('converts to the item’s new unit', async () => {
    const { session, id, rows } = await exportRice();
    await session.actions.updateItem(id, { unit: 'g' });
    await importRows(session, rows);
    expect(session.records.items).toMatchObject([
      { unit: 'g', reserveQty: 7000 },
    ]);
  });

  test('is refused when the new unit does not convert', async () => {
    const { session, id, rows } = await exportRice();
    await session.actions.updateItem(id, { unit: 'bag' });
    expect(await importRows(session, rows)).toMatchObject({
      updates: [],
      skippedRows: [{ code: 'unit-mismatch' }],
    });
  });

  test('does not bring back a removed location', async () => {
    const { session, location, rows } = await exportRice();
    await session.actions.removeLocation(location.id);
    await importRows(session, rows);
    expect(session.records).toMatchObject({
      items: [{ reserveQty: 7 }],
      household: { locations: [] },
    });
  });

  test('finds its item in a backup that another phone restored', async () => {
    const { session, id, location, rows } = await exportRice();
    const otherSession = await createSession();
    await otherSession.actions.importBackup(
      await parseBackup(await exportBackupText(session)),
    );
    await importRows(otherSession, rows);
    expect(otherSession.records.items).toMatchObject([
      { id, reserveBatches: [{ quantity: 7, locationId: location.id }] },
    ]);
  });

  test('adds the item with its location in another household', async () => {
    const { rows } = await exportRice();
    const otherSession = await createSession();
    await importRows(otherSession, rows);
    expect(otherSession.records).toMatchObject({
      items: [{ name: 'Rice', reserveQty: 7 }],
      household: { locations: [{ name: 'Shed' }] },
    });
  });
});

describe('the file as a whole', () => {
  test('importing the same edits again changes nothing', async () => {
    const { session, rows, sweetcorn, tuna } = await exportSample();
    Object.assign(sweetcorn, { Name: 'Corn', Reserve: '9', Location: 'Shed' });
    Object.assign(tuna, { 'Best before': '2028-02-02', Pantry: '1' });
    await importRows(session, rows);
    expect(await importRows(session, rows)).toMatchObject({
      newItems: [],
      updates: [],
    });
  });

  test('sorted rows, a deleted row and deleted columns change nothing', async () => {
    const { session, sweetcorn, laterTuna } = await exportSample();
    const rows = [laterTuna, sweetcorn].map(row => ({
      Name: row.Name,
      Reserve: row.Reserve,
      [REFERENCE]: row[REFERENCE],
    }));
    expect(await importRows(session, rows)).toMatchObject({
      updates: [],
      skippedRows: [],
    });
  });

  test('a changed reference rejects its row', async () => {
    const { session, rows, sweetcorn } = await exportSample();
    sweetcorn[REFERENCE] = sweetcorn[REFERENCE].replace(/J/g, 'K');
    expect((await importRows(session, rows)).skippedRows).toMatchObject([
      { code: 'damaged-reference' },
    ]);
  });

  test('an item that was deleted since does not return', async () => {
    const { session, rows } = await exportSample();
    await session.actions.deleteItem(session.getItem('Sweetcorn').id);
    expect(await importRows(session, rows)).toMatchObject({
      newItems: [],
      skippedRows: [{ code: 'item-deleted' }],
    });
  });

  test('a name that ends in U+200B is unchanged', async () => {
    const session = await createSession({ items: [{ name: 'Rice\u200B' }] });
    expect(await importRows(session, exportRows(session))).toMatchObject({
      newItems: [],
      updates: [],
    });
  });
});

test('after any actions, the unedited export changes nothing', async () => {
  let changedRunCount = 0;
  await fc.assert(
    fc.asyncProperty(
      householdArbitrary,
      createItemsArbitrary(6),
      stepsArbitrary,
      stepsArbitrary,
      async (household, items, earlierSteps, laterSteps) => {
        const session = await createSession({ household, items });
        await runSteps(session, earlierSteps);
        const {
          items: exported,
          household: { locations },
        } = session.records;
        const { text } = exportSpreadsheet(exported, ',', locations);
        const { bytes } = await exportWorkbook(exported, locations);
        await runSteps(session, laterSteps);
        if (session.records.items !== exported) changedRunCount += 1;

        for (const rows of [
          parseSpreadsheet(text),
          await parseWorkbook(bytes),
        ]) {
          expect(reviewForSession(session, rows)).toMatchObject({
            newItems: [],
            updates: [],
            newLocations: [],
          });
        }
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 50 },
  );
  expect(changedRunCount).toBeGreaterThan(20);
});

describe('an edited unit that rounds a quantity by over 2%', () => {
  async function importYeastRow(edits) {
    const session = await createSession({
      items: [{ name: 'Yeast', unit: 'g', packSize: 100, weeklyUse: 14 }],
    });
    const [row] = exportRows(session);
    const review = await importRows(session, [{ ...row, ...edits }]);
    return { review, item: session.getItem('Yeast') };
  }

  test('is refused', async () => {
    const { review, item } = await importYeastRow({ Unit: 'kg' });
    expect(review.skippedRows).toMatchObject([{ code: 'unit-too-large' }]);
    expect(item).toMatchObject({ unit: 'g', weeklyUse: 14 });
  });

  test('is accepted when the row restates that quantity', async () => {
    const { item } = await importYeastRow({ Unit: 'kg', 'Weekly use': '0.02' });
    expect(item).toMatchObject({ unit: 'kg', packSize: 0.1, weeklyUse: 0.02 });
  });
});
