import { screen } from '@testing-library/react-native';
import { fillField, openTab, press, renderApp } from '../../test/renderApp';

/** Rice has 6 kg in the basement and 4 kg with no location. Tuna has no location. */
const renderWithBasement = () =>
  renderApp({
    items: [{ reserveQty: 4 }, { name: 'Tuna', unit: 'can', reserveQty: 8 }],
    async prepare(session) {
      await session.actions.addLocation('Basement');
      const locationId = session.records.household.locations[0].id;
      await session.actions.addStock(session.getItem('Rice').id, 6, 'reserve', {
        locationId,
      });
    },
  });

test('a household with no location is offered none', async () => {
  await renderApp({ items: [{ reserveQty: 4 }] });
  await openTab('Food');
  expect(screen.queryByText('Everywhere')).toBeNull();
  await press(/^Rice,/);
  await press(/^4 kg stored/);
  expect(screen.queryByText(/location/i)).toBeNull();
});

test('a second location cannot take the same name', async () => {
  await renderWithBasement();
  await press('Settings');
  await press(/^Locations/);
  await press('Add location');
  await fillField('Name', 'basement');
  await press('Save');
  expect(
    screen.getByText('You already have a location with that name'),
  ).toBeOnTheScreen();
});

test('Food shows one location’s stock, and all stock once it is removed', async () => {
  await renderWithBasement();
  await openTab('Food');
  await press('Basement', 'radio');
  expect(
    screen.getByRole('button', { name: /^Rice,.* 6 kg,/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Tuna')).toBeNull();

  await openTab('Dashboard');
  await press('Settings');
  await press(/^Locations/);
  await press(/^Basement/);
  await press('Remove location');
  await press('Remove');
  await press('Back');
  await press('Back');
  await openTab('Food');
  expect(
    screen.getByRole('button', { name: /^Rice,.* 10 kg,/ }),
  ).toBeOnTheScreen();
});

test('a count saves one location before it moves to the next', async () => {
  const { readItem } = await renderWithBasement();
  await openTab('Food');
  await press('Basement', 'radio');
  await press('Count stock');
  await fillField('Reserve, Rice', '5');
  await press('Everywhere', 'radio');
  await press('Save and continue');
  expect(screen.getByLabelText('Reserve, Rice')).toHaveDisplayValue('9');
  expect((await readItem('Rice')).reserveBatches).toMatchObject([
    { quantity: 4 },
    { quantity: 5 },
  ]);
});

test('an item counted in a search stays in that location’s list', async () => {
  await renderWithBasement();
  await openTab('Food');
  await press('Basement', 'radio');
  await press('Count stock');
  await fillField('Find an item', 'tuna');
  await fillField('Reserve, Tuna', '3');
  await fillField('Find an item', '');
  expect(screen.getByLabelText('Reserve, Tuna')).toHaveDisplayValue('3');
});
