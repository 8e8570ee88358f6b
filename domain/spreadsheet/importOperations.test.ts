import { createSession, relaunchSession } from '../../test/factories';
import { exportRows, importCsv, importRows } from '../../test/spreadsheets';

const SHEET = 'Name,Qty,Price,Location\nRice,9 kg,3,Shed\nOats,4 kg,,Shed';

const getActiveItems = ({ records }) =>
  records.items.filter(item => !item.archived);

async function importSample() {
  const session = await createSession({ items: [{ reserveQty: 5 }] });
  const rice = session.getItem('Rice');
  await importCsv(session, SHEET);
  return { session, rice };
}

test('an import stores its locations with their stock', async () => {
  const { session } = await importSample();
  const relaunched = await relaunchSession(session);
  const [location] = relaunched.records.household.locations;
  expect(location.name).toBe('Shed');
  expect(relaunched.getItem('Oats').reserveBatches).toMatchObject([
    { quantity: 4, locationId: location.id },
  ]);
});

test('undo restores the items and removes what the import added', async () => {
  const { session, rice } = await importSample();
  await session.actions.undoImport();
  expect(getActiveItems(session)).toEqual([
    { ...rice, revision: expect.any(Number) },
  ]);
  expect(session.records.household.locations).toEqual([]);
});

test('a second undo is refused', async () => {
  const { session } = await importSample();
  const results = await Promise.all([
    session.actions.undoImport(),
    session.actions.undoImport(),
  ]);
  expect(results).toEqual([true, false]);
});

test('undo keeps a price that was edited since', async () => {
  const { session, rice } = await importSample();
  await session.actions.updateItem(rice.id, { packPrice: 7 });
  await session.actions.undoImport();
  expect(session.getItem('Rice')).toMatchObject({
    packPrice: 7,
    reserveQty: 5,
  });
});

test('undo keeps a new item for the stock that was bought since', async () => {
  const { session } = await importSample();
  await session.actions.addStock(session.getItem('Oats').id, 1, 'pantry');
  await session.actions.undoImport();
  expect(session.getItem('Oats')).toMatchObject({
    archived: false,
    pantryQty: 1,
    reserveQty: 0,
  });
});

test('undo is refused when the imported stock is gone', async () => {
  const { session } = await importSample();
  await session.actions.updateItem(session.getItem('Oats').id, {
    reserveQty: 1,
  });
  expect(await session.actions.undoImport()).toBe(false);
  expect(session.store.getState().failure).toEqual({
    code: 'undoStockMissing',
    itemName: 'Oats',
  });
});

test('undo reverses a changed unit', async () => {
  const session = await createSession({ items: [{ reserveQty: 5 }] });
  const rice = session.getItem('Rice');
  const [row] = exportRows(session);
  await importRows(session, [{ ...row, Unit: 'g', Reserve: '4000' }]);
  expect(session.getItem('Rice')).toMatchObject({
    reserveQty: 4000,
    weeklyUse: 1000,
  });
  await session.actions.undoImport();
  expect(session.getItem('Rice')).toEqual({
    ...rice,
    revision: expect.any(Number),
  });
});

test('undo works after a relaunch', async () => {
  const { session, rice } = await importSample();
  const relaunched = await relaunchSession(session);
  await relaunched.actions.undoImport();
  expect(getActiveItems(relaunched)).toEqual([
    { ...rice, revision: expect.any(Number) },
  ]);
});

test('undo reverses only the latest import', async () => {
  const { session } = await importSample();
  await importCsv(session, 'Name,Qty\nRice,20 kg');
  await session.actions.undoImport();
  expect(getActiveItems(session)).toMatchObject([
    { reserveQty: 9 },
    { reserveQty: 4 },
  ]);
});

test('closing the week discards the undo', async () => {
  const { session } = await importSample();
  await session.closeWeek();
  expect(session.records.importUndo).toEqual([]);
});
