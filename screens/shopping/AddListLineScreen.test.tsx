import { screen } from '@testing-library/react-native';
import { fillField, openTab, press, renderApp } from '../../test/renderApp';

const STOCKED = { pantryQty: 5, keepsReserve: false };

async function openAddToList() {
  const app = await renderApp({
    items: [STOCKED, { ...STOCKED, name: 'Crème fraîche' }],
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
  await fillField('Search items', 'CREME');
  expect(screen.getByText('Crème fraîche')).toBeOnTheScreen();
  expect(screen.queryByText('Rice')).toBeNull();
});

test('offers to add a name that matches no item', async () => {
  await openAddToList();
  await fillField('Search items', 'Birthday cake');
  await press('Add as a new item');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Birthday cake');
});
