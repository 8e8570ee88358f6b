import { screen } from '@testing-library/react-native';
import { fillField, press, renderApp } from '../../test/renderApp';

async function openCloseWeek(options = {}) {
  const app = await renderApp({ items: [{ pantryQty: 5 }], ...options });
  await press('Close week');
  return app;
}

const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();
const expectLabel = label =>
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
const readPantryQty = async app => (await app.readItem('Rice')).pantryQty;

test('previews the dates, the counts and the use of each item', async () => {
  await openCloseWeek({
    items: [
      { pantryQty: 5 },
      { name: 'Coffee', pantryQty: 0.5, reserveQty: 0.3 },
    ],
  });
  expectText('January 11 – 17');
  expectLabel('From pantry, 2, items');
  expectLabel('From reserve, 1, item');
  expectLabel('Ran short, 1, item');
  expectLabel('0.5 kg from pantry');
  expectLabel('0.3 kg from reserve');
  expectLabel('0.2 kg short');
  expectLabel('1 kg from pantry');
});

test('follows a correction made from the row of an item', async () => {
  await openCloseWeek();
  await press(/^Rice/);
  await press('Used some');
  await fillField('Quantity', '4.5');
  await press('Take from stock');
  await press('Back');
  expectLabel('0.5 kg short');
});

test('omits "Worth a look" when the pantry covers everything', async () => {
  await openCloseWeek();
  expectText('As usual');
  expect(screen.queryByText('Worth a look')).toBeNull();
});

test('has nothing to close when no item has a weekly use', async () => {
  await openCloseWeek({ items: [{ weeklyUse: 0 }] });
  expectText('Nothing to close yet');
  expect(screen.queryByRole('button', { name: 'Close week' })).toBeNull();
});

test('closes the week', async () => {
  const app = await openCloseWeek();
  await press('Close week');
  expect(await readPantryQty(app)).toBe(4);
});

test('Undo restores the stock', async () => {
  const app = await openCloseWeek();
  await press('Close week');
  await press('Undo');
  expect(await readPantryQty(app)).toBe(5);
});

test('an unchecked item is not consumed', async () => {
  const app = await openCloseWeek();
  await press('Used Rice', 'checkbox');
  expectText('Not used');
  await press('Close week');
  expect(await readPantryQty(app)).toBe(5);
});

test('fresh food that is shown as gone can be kept', async () => {
  const app = await openCloseWeek({
    items: [{ pantryQty: 5, keepsReserve: false, shelfLifeMonths: 0.1 }],
  });
  expectText('4 kg gone');
  await press('Keep Rice');
  await press('Close week');
  expect(await readPantryQty(app)).toBe(4);
});

test('keeps the preview while the close is being saved', async () => {
  const { services } = await openCloseWeek();
  services.storage.setMany = () => new Promise(() => undefined);
  await press('Close week');
  expectText('What you used');
  expect(screen.queryByText(/already closed/)).toBeNull();
});

test('can be tried again after a failed save', async () => {
  const app = await openCloseWeek();
  app.services.storage.shouldFail = method => method === 'setMany';
  await press('Close week');
  app.services.storage.shouldFail = () => false;
  await press('Close week');
  expect(await readPantryQty(app)).toBe(4);
});

describe('a second close in one week', () => {
  async function openSecondClose() {
    const app = await renderApp({
      items: [{ pantryQty: 5 }],
      prepare: session => session.closeWeek(),
    });
    await press('Close again');
    return app;
  }

  test('shows a warning', async () => {
    await openSecondClose();
    expectText('You’ve already closed this week');
  });

  test('consumes again only once it is confirmed', async () => {
    const app = await openSecondClose();
    await press('Close week');
    expect(await readPantryQty(app)).toBe(4);
    await press('Close again');
    expect(await readPantryQty(app)).toBe(3);
  });
});

describe('with an open list', () => {
  const prepare = session => session.actions.generateList();

  test('offers to confirm the list first', async () => {
    const app = await openCloseWeek({ prepare });
    await press('Close week');
    await press('Confirm the list first');
    expectText('Confirm purchases');
    expect(await readPantryQty(app)).toBe(5);
  });

  test('can close anyway', async () => {
    const app = await openCloseWeek({ prepare });
    await press('Close week');
    await press('Close anyway');
    expect(await readPantryQty(app)).toBe(4);
  });

  test('does not ask about the list of a later week', async () => {
    const app = await openCloseWeek({
      async prepare(session) {
        await session.advanceDays(7);
        await prepare(session);
      },
    });
    await press('Close week');
    expect(await readPantryQty(app)).toBe(4);
  });
});
