import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillField,
  flushUpdates,
  openTab,
  press,
  renderApp,
} from '../../test/renderApp';
import { startDrag, swipeRow } from '../../test/swipeRow';

const RICE = { name: 'Rice', pantryQty: 1, reserveQty: 13 };
const TUNA = { name: 'Tuna', category: 'Canned', unit: 'can', reserveQty: 2 };
const OATS = { name: 'Oats', reserveQty: 26 };

async function openFood(items, options = {}) {
  const app = await renderApp({ items, ...options });
  await openTab('Food');
  return app;
}

const getRow = name => screen.getByRole('button', { name });

/** FlashList recycles rows, so the tree is not in display order; its `data` is. */
const listRowNames = () =>
  screen.root
    .find(node => node.props.getItemType && node.props.data)
    .props.data.map(entry => entry.item?.name ?? `# ${entry.category}`);

test('counts the foods and those at their goal', async () => {
  await openFood([RICE, OATS, { name: 'Soap', kind: 'supply' }]);
  expect(screen.getByText('2 foods · 1 at goal')).toBeOnTheScreen();
});

test('lists supplies apart from food', async () => {
  await renderApp({ items: [RICE, { name: 'Soap', kind: 'supply' }] });
  await openTab('Supplies');
  expect(listRowNames()).toEqual(['# Grains', 'Soap']);
});

test.each([
  ['Pantry', '1 kg'],
  ['Reserve', '13 kg'],
  ['Combined', '14 kg'],
])('the %s view shows %s and the reserve coverage', async (view, quantity) => {
  await openFood([RICE]);
  await press(view, 'radio');
  expect(
    getRow(`Rice, 1 kg a week, ${quantity}, 50% of goal`),
  ).toBeOnTheScreen();
});

test.each([
  ['At goal', { reserveQty: 26 }],
  ['Set weekly use', { weeklyUse: 0 }],
  ['Use soon', { reserveQty: 20, shelfLifeMonths: 2 }],
  ['No reserve', { keepsReserve: false }],
])('a row says "%s"', async (text, item) => {
  await openFood([item]);
  expect(getRow(new RegExp(`^Rice.*, ${text}`))).toBeOnTheScreen();
});

test('search ignores case and accents', async () => {
  await openFood([RICE, { name: 'Crème fraîche', category: 'Dairy' }]);
  await fillField('Search food', 'CREME');
  expect(listRowNames()).toEqual(['# Dairy', 'Crème fraîche']);
});

test('a search without results offers to add that name', async () => {
  await openFood([RICE]);
  await fillField('Search food', 'quince ');
  await press('Add “Quince”');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Quince');
});

test('the chosen order survives a relaunch', async () => {
  const app = await openFood([OATS, RICE, TUNA]);
  await press('Sort');
  await press('Furthest from goal', 'radio');
  await app.relaunch();
  await openTab('Food');
  expect(listRowNames()).toEqual(['Tuna', 'Rice', 'Oats']);
});

test.each([
  ['Reserve', 'Reserve to pantry'],
  ['Pantry', 'Pantry to reserve'],
])('a swipe in the %s view starts a move as %s', async (view, direction) => {
  await openFood([RICE]);
  await press(view, 'radio');
  swipeRow('Rice');
  await flushUpdates();
  expect(screen.getByRole('radio', { name: direction })).toBeChecked();
});

test('a short swipe starts no move', async () => {
  await openFood([RICE]);
  swipeRow('Rice', -30);
  await flushUpdates();
  expect(screen.queryByLabelText('Quantity')).toBeNull();
});

test('the press that ends a drag does not open the item', async () => {
  await openFood([RICE]);
  startDrag('Rice');
  fireEvent.press(getRow(/^Rice,/));
  await flushUpdates();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('a screen reader can open the Move sheet', async () => {
  await openFood([RICE]);
  fireEvent(getRow(/^Rice,/), 'accessibilityAction', {
    nativeEvent: { actionName: 'move' },
  });
  await flushUpdates();
  expect(screen.getByLabelText('Quantity')).toBeOnTheScreen();
});

test('the empty state opens the editor for its kind', async () => {
  await renderApp();
  await openTab('Supplies');
  await press('Add item');
  expect(screen.getByRole('heading', { name: 'New supply' })).toBeOnTheScreen();
});

test('the add menu is gone after leaving the editor that it opened', async () => {
  await openFood([RICE]);
  await press('Add food');
  await press(/^Manual/);
  await press('Back');
  expect(screen.queryByText('Scan barcode')).toBeNull();
  expect(getRow(/^Rice,/)).toBeOnTheScreen();
});

test('the list and an item stay viewable while read-only', async () => {
  await openFood([RICE], {
    configure: ({ billing }) =>
      Object.assign(billing, { subscription: 'lapsed' }),
  });
  expect(screen.getByText('Read-only for now')).toBeOnTheScreen();
  await press(/^Rice,/);
  expect(screen.getByText('13 of 26 kg in reserve')).toBeOnTheScreen();
});
