import { screen } from '@testing-library/react-native';
import { fillField, openTab, press, renderApp } from '../../test/renderApp';

const STOCKED = { pantryQty: 1, reserveQty: 13 };

async function openRice(item = STOCKED) {
  const app = await renderApp({ items: [item] });
  await openTab('Food');
  await press(/^Rice,/);
  return { ...app, readRice: () => app.readItem('Rice') };
}

/** Returns an item with one 2 kg batch for each date. */
const buildDatedStock = (...dates) => ({
  reserveQty: 2 * dates.length,
  reserveBatches: dates.map(bestBefore => ({
    quantity: 2,
    storedOn: '2027-01-04',
    bestBefore,
  })),
});

const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();
const expectLabel = label =>
  expect(screen.getByLabelText(label)).toBeOnTheScreen();

describe('the item', () => {
  test.each([
    ['13 more packs, about $26', STOCKED],
    ['26 more packs, no price yet', { packPrice: 0 }],
    ['Goal reached', { reserveQty: 30 }],
    ['Bought as you need it', { keepsReserve: false }],
    ['The weekly use sets the goal', { weeklyUse: 0 }],
    ['It doesn’t keep long enough to store', { shelfLifeMonths: 0.5 }],
    [/shelf life limits the goal/, { shelfLifeMonths: 3 }],
  ])('describes its goal as "%s"', async (text, item) => {
    await openRice(item);
    expectText(text);
  });

  test('says how long the pantry and the reserve last', async () => {
    await openRice({ pantryQty: 0.5, reserveQty: 13 });
    expectLabel('In pantry, 0.5 kg, Lasts under a week');
    expectLabel('In reserve, 13 kg, Lasts 3 months');
  });

  test('marks an estimated date', async () => {
    await openRice({ reserveQty: 2, shelfLifeMonths: 12 });
    expectText('Best before Jan 2028 (estimate)');
  });

  test('flags the batches that are past their date or at risk', async () => {
    await openRice(buildDatedStock('2027-01-10', '2027-01-18', '2027-06-01'));
    expectText('2 kg past the best-before date');
    expectText('Use 1 kg soon');
    expectLabel('2 kg stored Jan 4, Past its date, Best before Jan 10');
    expectLabel('2 kg stored Jan 4, 7 days left, Best before Jan 18');
    expectLabel('2 kg stored Jan 4, Best before Jun 1');
  });

  test('collapses a long list of batches', async () => {
    const dates = Array.from({ length: 9 }, (_, index) => `203${index}-01-01`);
    await openRice(buildDatedStock(...dates));
    expect(screen.getAllByText('2 kg stored Jan 4')).toHaveLength(4);
    await press('Show all 9');
    expect(screen.getAllByText('2 kg stored Jan 4')).toHaveLength(9);
  });
});

describe('Move', () => {
  async function openMoveSheet(item) {
    const app = await openRice(item);
    await press('Move stock');
    return app;
  }

  test('previews and saves a move', async () => {
    const { readRice } = await openMoveSheet();
    await fillField('Quantity', '5');
    expectLabel('Pantry, from 1 to 6 kg');
    expectLabel('Reserve, from 13 to 8 kg');
    await press('Move');
    expect(await readRice()).toMatchObject({ pantryQty: 6, reserveQty: 8 });
    expectText('8 of 26 kg in reserve');
  });

  test('is undone from its toast', async () => {
    const { readRice } = await openMoveSheet();
    await press('Move');
    await press('Undo');
    expect(await readRice()).toMatchObject(STOCKED);
  });

  test.each([
    ['20', 'You only have 13 kg in the reserve'],
    ['0', 'Must be more than 0'],
    ['1,2,3', 'Enter a number, such as 2 or 1.5'],
  ])('refuses "%s" and keeps the text', async (text, message) => {
    const { readRice } = await openMoveSheet();
    await fillField('Quantity', text);
    await press('Move');
    expectText(message);
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue(text);
    expect(await readRice()).toMatchObject(STOCKED);
  });

  test('asks before closing with a typed quantity', async () => {
    await openMoveSheet();
    await fillField('Quantity', '5');
    await press('Close');
    await press('Keep editing');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('5');
  });

  test('closes without asking after a quick amount', async () => {
    await openMoveSheet();
    await press('2 packs', 'radio');
    await press('Close');
    expect(screen.queryByLabelText('Quantity')).toBeNull();
  });

  test('checks the quantity again for the other direction', async () => {
    await openMoveSheet();
    await fillField('Quantity', '5');
    await press('Pantry to reserve', 'radio');
    expectText('You only have 1 kg in the pantry');
  });

  test('says when the source is empty', async () => {
    await openMoveSheet({ pantryQty: 2 });
    await press('Reserve to pantry', 'radio');
    expectText('There’s nothing in the reserve to move');
  });

  test('"All" moves stock that exceeds the limit on typed quantities', async () => {
    const { readRice } = await openMoveSheet({ reserveQty: 1_000_000.3 });
    await press('All', 'radio');
    await press('Move');
    expect((await readRice()).reserveQty).toBe(0);
  });

  test('stays open with its quantity when the save fails', async () => {
    const { services } = await openMoveSheet();
    services.storage.shouldFail = method => method === 'setMany';
    await fillField('Quantity', '5');
    await press('Move');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('5');
  });
});

describe('Used some and Bought some', () => {
  test('used stock leaves the pantry first', async () => {
    const { readRice } = await openRice();
    await press('Used some');
    expectText('Close week already takes your usual 1 kg.');
    await fillField('Quantity', '1,5');
    expectLabel('Reserve, from 13 to 12.5 kg');
    await press('Take from stock');
    expect(await readRice()).toMatchObject({ pantryQty: 0, reserveQty: 12.5 });
  });

  test('refuses to use more than there is', async () => {
    await openRice();
    await press('Used some');
    await fillField('Quantity', '15');
    expectText('You only have 14 kg in all');
  });

  test('another pack size can be chosen, by its price per unit', async () => {
    const { readRice } = await openRice({
      otherPacks: [{ size: 5, price: 7.5 }],
    });
    await press('Bought some');
    await press('Size bought, Pack of 1 kg · $2.00 per kg');
    await press('Pack of 5 kg · $1.50 per kg', 'radio');
    await press('2 packs', 'radio');
    await press('Add to stock');
    expect((await readRice()).pantryQty).toBe(10);
  });

  test('Undo removes a priced purchase from the stock and the budget', async () => {
    const { readRecords } = await openRice({});
    await press('Bought some');
    await press('To reserve', 'radio');
    await fillField('Price paid in all', '15');
    await press('Add to stock');
    expect((await readRecords()).household.weekBudgets).toMatchObject([
      { spent: 15 },
    ]);
    await press('Undo');
    expect(await readRecords()).toMatchObject({
      household: { weekBudgets: [] },
      items: [{ reserveQty: 0 }],
    });
  });

  test('bought packs go to the chosen area', async () => {
    const { readRice } = await openRice({ packSize: 2 });
    await press('Bought some');
    await press('To reserve', 'radio');
    await press('3 packs', 'radio');
    await press('Add to stock');
    expect(await readRice()).toMatchObject({ pantryQty: 0, reserveQty: 6 });
  });
});

describe('a batch', () => {
  async function openBatch(bestBefore) {
    const app = await openRice(buildDatedStock(bestBefore));
    await press(/^2 kg stored/);
    return app;
  }

  test('part of it can be given a date', async () => {
    const { readRice } = await openBatch(null);
    await fillField('Quantity', '0.5');
    await press('Best before, No date');
    await fillField('Date (YYYY-MM-DD)', '2027-09-30');
    await press('Done');
    await press('Save date');
    expect((await readRice()).reserveBatches).toMatchObject([
      { quantity: 0.5, bestBefore: '2027-09-30' },
      { quantity: 1.5, bestBefore: null },
    ]);
  });

  test('its date can be cleared', async () => {
    const { readRice } = await openBatch('2027-09-30');
    await press('Clear Best before');
    await press('Save date');
    expect((await readRice()).reserveBatches[0].bestBefore).toBeNull();
  });

  test('saving an unchanged date leaves the item as it was', async () => {
    const { readRice } = await openBatch('2027-09-30');
    const storedItem = await readRice();
    await press('Save date');
    expect(await readRice()).toEqual(storedItem);
  });

  test('saving a quantity with no date asks for one', async () => {
    await openBatch(null);
    await fillField('Quantity', '1');
    await press('Save date');
    expectText(/^Choose a date for this amount/);
  });

  test('a discard takes effect at once, and can be undone', async () => {
    const { readRice } = await openBatch(null);
    await press('Discard stock');
    expect((await readRice()).reserveQty).toBe(0);
    await press('Undo');
    expect((await readRice()).reserveQty).toBe(2);
  });
});
