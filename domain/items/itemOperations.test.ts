import { isListOutdated } from '../shopping/listOperations';
import { addPack } from './packEditing';
import { createManyItems } from '../../dev/samples/family';
import { buildItem, createSession, TODAY } from '../../test/factories';

const getFailure = session => session.store.getState().failure;

test.each([
  ['duplicateName', { name: ' RÍCE ' }],
  ['duplicateBarcode', { name: 'Oats', barcode: '5012345678900' }],
])(
  'adding is refused with %s and names the existing item',
  async (code, overrides) => {
    const session = await createSession({
      items: [{ barcode: '5012345678900' }],
    });
    await session.actions.addItems([buildItem(overrides)]);
    expect(getFailure(session)).toEqual({ code, itemName: 'Rice' });
  },
);

test('renaming to the name of another item is refused', async () => {
  const session = await createSession({ items: [{}, { name: 'Oats' }] });
  await session.actions.updateItem(session.getItem('Oats').id, {
    name: 'rice',
  });
  expect(getFailure(session).code).toBe('duplicateName');
});

test('the name of a deleted item can be used again', async () => {
  const session = await createSession({ items: [{}] });
  await session.actions.deleteItem(session.getItem('Rice').id);
  expect(await session.actions.addItems([buildItem()])).toBe(true);
});

test('item 2,001 is refused', async () => {
  const session = await createSession();
  await session.actions.addItems(createManyItems(2000));
  await session.actions.addItems([buildItem({ name: 'One more' })]);
  expect(getFailure(session).code).toBe('itemLimit');
});

test('a negative quantity is refused as invalid input', async () => {
  const session = await createSession({ items: [{}] });
  await session.actions.updateItem(session.getItem('Rice').id, {
    pantryQty: -1,
  });
  expect(getFailure(session).code).toBe('invalidInput');
});

test('deleting an item removes its lines from the open list', async () => {
  const session = await createSession({ items: [{}, { name: 'Oats' }] });
  await session.actions.generateList();
  await session.actions.deleteItem(session.getItem('Rice').id);
  expect(session.records.openList.lines.map(line => line.name)).toEqual([
    'Oats',
    'Oats',
  ]);
});

test('raising the reserve adds a batch stored today', async () => {
  const session = await createSession({ items: [{ reserveQty: 2 }] });
  await session.advanceDays(1);
  await session.actions.updateItem(session.getItem('Rice').id, {
    reserveQty: 5,
  });
  expect(session.getItem('Rice').reserveBatches).toEqual([
    { quantity: 2, storedOn: TODAY, bestBefore: null },
    { quantity: 3, storedOn: '2027-01-12', bestBefore: null },
  ]);
});

test('changing the unit keeps the dates of the batches', async () => {
  const session = await createSession({ items: [{ reserveQty: 2 }] });
  await session.advanceDays(1);
  await session.actions.updateItem(session.getItem('Rice').id, {
    unit: 'g',
    reserveQty: 2000,
  });
  expect(session.getItem('Rice').reserveBatches).toEqual([
    { quantity: 2000, storedOn: TODAY, bestBefore: null },
  ]);
});

test('a batch that storage would refuse at launch is not saved', async () => {
  const session = await createSession();
  const reserveBatches = [
    { quantity: 1, storedOn: '2027-01-11', bestBefore: '2027-02-30' },
  ];
  expect(
    await session.actions.addItems([{ ...buildItem(), reserveBatches }]),
  ).toBe(false);
});

test('a new barcode leaves the open list up to date', async () => {
  const session = await createSession({ items: [{}] });
  await session.actions.generateList();
  const item = session.getItem('Rice');
  const pack = { size: 2, price: 0, barcode: '5012345678900' };
  await session.actions.updateItem(item.id, addPack(item, pack));
  expect(isListOutdated(session.records)).toBe(false);
});
