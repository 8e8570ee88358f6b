import { screen } from '@testing-library/react-native';
import { fillField, openTab, press, renderApp } from '../../test/renderApp';

const MILK = {
  name: 'Milk',
  category: 'Dairy',
  unit: 'L',
  keepsReserve: false,
};

/** Rice has 1 regular and 2 extra packs, and Milk 1 regular pack. */
async function openInShop() {
  const app = await renderApp({
    household: { weeklyExtraBudget: 5 },
    items: [{}, MILK],
    prepare: session => session.actions.generateList(),
  });
  await openTab('Shopping');
  await press('In the store');
  return app;
}

const readLines = async app => (await app.readRecords()).openList.lines;
const getAisleNames = () =>
  screen
    .getAllByText(/^(Grains|Dairy)$/)
    .map(heading => heading.props.children);

test('one row checks an item’s regular and extra packs', async () => {
  const app = await openInShop();
  await press('3 × 1 kg', 'checkbox');
  expect((await readLines(app)).map(line => line.checked)).toEqual([
    true,
    false,
    true,
  ]);
});

test('an item’s two lines count as one', async () => {
  await openInShop();
  await press(/^Rice/, 'checkbox');
  expect(screen.getByText('1 of 2 checked')).toBeOnTheScreen();
});

test('checked lines can be hidden', async () => {
  await openInShop();
  await press('Hide checked');
  await press(/^Rice/, 'checkbox');
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  expect(getAisleNames()).toEqual(['Dairy']);
});

test('the shared text follows the aisle order', async () => {
  const { services } = await openInShop();
  await press('Aisle order');
  await press('Move Dairy up');
  await press('Done');
  await press('Share list');
  expect(services.files.sharedTexts).toEqual([
    expect.stringMatching(/Dairy\n\[ \] Milk.*Grains\n\[ \] Rice · 3 × 1 kg/s),
  ]);
});

test('the size bought shows its price per unit and applies to both groups', async () => {
  const app = await openInShop();
  await press('Change Rice');
  await fillField('Size bought', '2');
  await fillField('Price per pack', '3');
  expect(screen.getByText('$1.50 per kg')).toBeOnTheScreen();
  await press('Save');
  expect((await readLines(app)).map(line => line.packSize)).toEqual([2, 1, 2]);
});

test('confirming leads through Put away to the confirmed list', async () => {
  await openInShop();
  await press('Confirm purchases');
  await press('Tick all and confirm');
  await press('Done');
  expect(screen.getByText('List confirmed')).toBeOnTheScreen();
});
