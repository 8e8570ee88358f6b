import { screen } from '@testing-library/react-native';
import { fillField, openTab, press, renderApp } from '../../test/renderApp';

const STOCKED = { pantryQty: 5, keepsReserve: false };

async function openAddToList() {
  const app = await renderApp({
    household: { weeklyExtraBudget: 0 },
    items: [{ pantryQty: 5 }, { ...STOCKED, name: 'Crème fraîche' }],
    prepare: session => session.actions.generateList(),
  });
  await openTab('Shopping');
  await press('Add to list');
  return app;
}

const readLines = async app => (await app.readRecords()).openList.lines;

test('adds an item to the chosen group', async () => {
  await openAddToList();
  await press('Reserve extra', 'radio');
  await press('Add Rice');
  await press('Done');
  expect(
    screen.getByRole('checkbox', { name: 'Rice, Reserve extra' }),
  ).toBeOnTheScreen();
});

test('changes the packs of an added item', async () => {
  const app = await openAddToList();
  await press('Add Rice');
  await press('Increase packs of Rice, Regular');
  expect(await readLines(app)).toMatchObject([{ boughtPacks: 2 }]);
});

test('removes an added item at 0 packs', async () => {
  const app = await openAddToList();
  await press('Add Rice');
  await press('Decrease packs of Rice, Regular');
  expect(await readLines(app)).toEqual([]);
});

test('search ignores case and accents', async () => {
  await openAddToList();
  await fillField('Search or type anything', 'CREME');
  expect(screen.getByText('Crème fraîche')).toBeOnTheScreen();
  expect(screen.queryByText('Rice')).toBeNull();
});

test('food that keeps no reserve is not offered as an extra', async () => {
  await openAddToList();
  await press('Reserve extra', 'radio');
  expect(screen.queryByText('Crème fraîche')).toBeNull();
});

test('a typed name becomes a one-off line in one step', async () => {
  const app = await openAddToList();
  await fillField('Search or type anything', 'Birthday cake');
  await press(/as a one-off/);
  expect((await app.readRecords()).openList.oneOffLines).toMatchObject([
    { name: 'Birthday cake' },
  ]);
});

test('a new item has the chosen kind and a line in the chosen group', async () => {
  const app = await openAddToList();
  await press('Reserve extra', 'radio');
  await fillField('Search or type anything', 'Lamp wicks');
  await press(/^Add as a new item/);
  await press('Household supply');
  await fillField('Weekly use', '1');
  await press('Save');
  expect((await app.readItem('Lamp wicks')).kind).toBe('supply');
  expect(await readLines(app)).toMatchObject([
    { name: 'Lamp wicks', group: 'extra' },
  ]);
});
