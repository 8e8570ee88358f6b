import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import {
  fillField,
  flushUpdates,
  openTab,
  press,
  renderApp,
  renderFreshApp,
} from '../../test/renderApp';

async function openSuggestions(options = {}, tab = 'Food') {
  const app = await renderApp(options);
  await openTab(tab);
  await press(tab === 'Food' ? 'Add food' : 'Add supplies');
  await press('Browse suggestions');
  return app;
}

const getCheckbox = name => screen.getByRole('checkbox', { name });
const toggleCheckbox = name => press(name, 'checkbox');
const getFocusedLabel = () =>
  TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];

async function submitField(label) {
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await flushUpdates(500);
}

describe('the browser', () => {
  test('starts on the kind of its tab, and keeps the selection across kinds', async () => {
    await openSuggestions({}, 'Supplies');
    await toggleCheckbox('Toilet paper');
    await press('Food', 'radio');
    await toggleCheckbox('Rice');
    await press('Supplies', 'radio');
    expect(getCheckbox('Toilet paper')).toBeChecked();
    expect(screen.getByText('Continue with 2 items')).toBeOnTheScreen();
  });

  test('searches both kinds', async () => {
    await openSuggestions();
    await fillField('Find an item', 'shampoo');
    expect(getCheckbox('Shampoo')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: 'Rice' })).toBeNull();
  });

  test('marks a tracked item and leaves it out of the starter set', async () => {
    await openSuggestions({ items: [{ name: 'rice' }] });
    expect(screen.getByText('Already added')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: 'Rice' })).toBeNull();
    await toggleCheckbox('Starter set');
    expect(screen.getByText('Continue with 11 items')).toBeOnTheScreen();
  });

  test('unticks the starter set with a second tap', async () => {
    await openSuggestions();
    await toggleCheckbox('Starter set');
    await toggleCheckbox('Starter set');
    expect(
      screen.getByRole('button', { name: 'Choose items to continue' }),
    ).toBeDisabled();
  });

  test('offers to add an unknown name by hand', async () => {
    await openSuggestions();
    await fillField('Find an item', ' damson gin ');
    await press('Add “Damson gin”');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Damson gin');
  });

  test('asks before discarding the selection', async () => {
    await openSuggestions();
    await toggleCheckbox('Rice');
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('use and prices', () => {
  async function openStarterDetails(options) {
    const app = await openSuggestions(options);
    await toggleCheckbox('Starter set');
    await press('Continue with 12 items');
    return app;
  }

  test('prefills the use for the household, in the units and decimals of the region', async () => {
    await openStarterDetails({
      configure({ locale }) {
        locale.regionCode = 'DE';
        locale.decimalSeparator = ',';
      },
    });
    expect(screen.getByLabelText('Weekly use, Rice')).toHaveDisplayValue(
      '0,75',
    );
    expect(screen.getByLabelText('Price for 2 kg, Rice')).toHaveDisplayValue(
      '',
    );
  });

  test('adds every item, with or without a price, and returns to the tab', async () => {
    const app = await openStarterDetails();
    await fillField('Weekly use, Rice', '3');
    await fillField('Price for 5 lb, Rice', '2,49');
    await press('Add 12 items');
    expect((await app.readRecords()).items).toHaveLength(12);
    expect(await app.readItem('Rice')).toMatchObject({
      weeklyUse: 3,
      packPrice: 2.49,
    });
    expect(await app.readItem('Salt')).toMatchObject({ packPrice: 0 });
    expect(screen.getByRole('tab', { name: 'Food' })).toBeSelected();
  });

  test('says that a supply chosen from Food went to Supplies', async () => {
    await openSuggestions();
    await fillField('Find an item', 'soaps');
    await toggleCheckbox('Bar soap');
    await press('Continue with 1 item');
    await press('Add 1 item');
    expect(screen.getByText('Added 1 item to Supplies')).toBeOnTheScreen();
  });

  test('asks for the goal of a long-term food', async () => {
    const app = await openSuggestions();
    await fillField('Find an item', 'wheat berries');
    await toggleCheckbox('Long-term wheat');
    await press('Continue with 1 item');
    await fillField('Goal, Long-term wheat', '150');
    await press('Add 1 item');
    expect(await app.readItem('Long-term wheat')).toMatchObject({
      isLongTerm: true,
      longTermGoal: 150,
      weeklyUse: 0,
    });
  });

  test('visits every field with Next, including rows not yet rendered', async () => {
    await openStarterDetails();
    const labels = ['Weekly use, Rice'];
    while (labels.length < 24) {
      await submitField(labels.at(-1));
      labels.push(getFocusedLabel());
    }
    expect(labels[1]).toBe('Price for 5 lb, Rice');
    expect(new Set(labels).size).toBe(24);
  });

  test('shows an error beside its field, focuses it and adds nothing', async () => {
    const app = await openStarterDetails();
    await fillField('Price for 5 lb, Rice', '-2');
    await press('Add 12 items');
    expect(screen.getByText('Can’t be less than 0')).toBeOnTheScreen();
    expect(getFocusedLabel()).toBe('Price for 5 lb, Rice');
    expect((await app.readRecords()).items).toEqual([]);
  });

  test('keeps the prices after a failed save', async () => {
    const { services } = await openStarterDetails();
    await fillField('Price for 5 lb, Rice', '2');
    services.storage.shouldFail = method => method === 'setMany';
    await press('Add 12 items');
    expect(screen.getByLabelText('Price for 5 lb, Rice')).toHaveDisplayValue(
      '2',
    );
  });
});

test('a fresh install reaches a first list with reserve extras from the starter set', async () => {
  const app = await renderFreshApp();
  await press('Get started');
  await fillField('Extra to spend each week', '20');
  await press('Save');
  await press('Close');
  await press('Browse suggestions');
  await toggleCheckbox('Starter set');
  await press('Continue with 12 items');
  await fillField(/^Price for .*, Rice$/, '2.49');
  await fillField(/^Price for .*, Pasta$/, '1.29');
  await press('Add 12 items');
  await openTab('Shopping');
  await press('Generate list');

  expect(screen.getByText('Regular')).toBeOnTheScreen();
  const { lines } = (await app.readRecords()).openList;
  const extraNames = lines
    .filter(line => line.group === 'extra')
    .map(line => line.name);
  expect(extraNames.sort()).toEqual(['Pasta', 'Rice']);
});
