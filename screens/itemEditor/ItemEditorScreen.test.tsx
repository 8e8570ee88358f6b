import { screen } from '@testing-library/react-native';
import { findSuggestion } from '../../domain/catalog/suggestions';
import { fillField, openTab, press, renderApp } from '../../test/renderApp';

const BARCODE = '5012345678900';
const OTHER_BARCODE = '0042563008123';

async function openAddMenu(options) {
  const app = await renderApp(options);
  await openTab('Food');
  await press('Add food');
  return app;
}

async function openNewItem(options) {
  const app = await openAddMenu(options);
  await press(/^Manual/);
  return app;
}

async function openScannedItem(status, items = []) {
  const app = await openAddMenu({
    items,
    configure: ({ productLookup }) => Object.assign(productLookup, { status }),
  });
  await press(/^Scan barcode/);
  await press('Simulate scan');
  return app;
}

async function editRice(item = {}, options = {}) {
  const app = await renderApp({ items: [item], ...options });
  await openTab('Food');
  await press(/^Rice,/);
  await press('Edit');
  return {
    ...app,
    async saveRice() {
      await press('Save');
      return app.readItem('Rice');
    },
  };
}

async function chooseUnit(unit) {
  await press(/^Unit,/);
  await press(unit, 'radio');
}

const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();
const expectValue = (label, text) =>
  expect(screen.getByLabelText(label).props.value).toBe(text);

describe('a new item', () => {
  test.each([
    ['US', 'lb'],
    ['GB', 'kg'],
  ])('needs only a name and a weekly use in %s', async (regionCode, unit) => {
    const { readItem } = await openNewItem({
      configure: ({ locale }) => Object.assign(locale, { regionCode }),
    });
    await fillField('Name', ' Freekeh ');
    await fillField('Weekly use', '0,5');
    await press('Save');
    expect(await readItem('Freekeh')).toMatchObject({
      unit,
      packSize: 1,
      packPrice: 0,
      weeklyUse: 0.5,
    });
    expect(screen.getByRole('button', { name: /^Freekeh,/ })).toBeOnTheScreen();
  });

  test('shows every error and keeps the text', async () => {
    await openNewItem();
    await fillField('Pack size', '0');
    await fillField('Weekly use', '1,2,3');
    await fillField('Barcode', '5012345678901');
    await press('Save');
    expectText('Enter a name');
    expectText('Must be more than 0');
    expectText('Enter a number, such as 2 or 1.5');
    expectText('Check the 8, 12 or 13 digits under the bars');
    expectValue('Weekly use', '1,2,3');
  });

  test('a suggestion fills the catalogue’s fields', async () => {
    const { readItem } = await openNewItem();
    await fillField('Name', 'peanut b');
    await press('Fill in Peanut butter');
    await press('Save');
    const { category, usUnit, usPackSize, shelfLifeMonths } =
      findSuggestion('Peanut butter');
    expect(await readItem('Peanut butter')).toMatchObject({
      category,
      unit: usUnit,
      packSize: usPackSize,
      shelfLifeMonths,
    });
  });

  test('a suggestion for fresh food sets its shelf life in days', async () => {
    await openNewItem();
    await fillField('Name', 'milk');
    await press('Fill in Milk');
    expect(screen.getByRole('radio', { name: 'Fresh' })).toBeChecked();
    expectValue('Shelf life', '10');
    expect(screen.getByLabelText('Counted in, days')).toBeOnTheScreen();
  });

  test('a suggestion keeps a typed pack size', async () => {
    await openNewItem();
    await fillField('Pack size', '25');
    await fillField('Name', 'ric');
    await press('Fill in Rice');
    expectValue('Pack size', '25');
  });

  test('a suggestion keeps the unit of a typed quantity', async () => {
    const { readItem } = await openNewItem();
    await fillField('In reserve', '10');
    await fillField('Name', 'rolled');
    await press('Fill in Rolled oats');
    await press('Save');
    expect(await readItem('Rolled oats')).toMatchObject({
      unit: 'lb',
      reserveQty: 10,
    });
  });

  test('a long-term suggestion takes a goal, and has a bucket', async () => {
    const { readItem } = await openNewItem();
    await press('Long-term', 'radio');
    await fillField('Name', 'wheat');
    await press('Fill in Long-term wheat');
    await fillField('Goal', '150');
    expectText('0 of 150 lb in reserve');
    expectText('Bucket of 37 lb');
    await press('Save');
    expect(await readItem('Long-term wheat')).toMatchObject({
      isLongTerm: true,
      longTermGoal: 150,
      shelfLifeMonths: 360,
      catalogKey: 'long-term-wheat',
    });
  });

  test('numbers typed before choosing the unit are kept', async () => {
    await openNewItem();
    await fillField('Pack size', '500');
    await fillField('Weekly use', '250');
    await chooseUnit('g');
    expectValue('Pack size', '500');
    expectValue('Weekly use', '250');
  });

  test('a duplicate name offers the existing item', async () => {
    await openNewItem({ items: [{ reserveQty: 13 }] });
    await fillField('Name', 'rice');
    await press('Save');
    await press('Open that item');
    expectText('13 of 26 kg in reserve');
  });

  test('a duplicate barcode is marked beside its field', async () => {
    await openNewItem({ items: [{ barcode: '0042563008123' }] });
    await fillField('Name', 'Freekeh');
    await fillField('Barcode', '042563008123');
    await press('Save');
    await press('Keep editing');
    expectText('That barcode belongs to Rice');
  });
});

describe('a scanned item', () => {
  test('is prefilled, with a linked credit', async () => {
    const { services } = await openScannedItem('found');
    expectValue('Name', 'Rolled oats');
    expectText(/ODbL/);
    await press('View source');
    expect(services.links.openedUrls).toEqual([
      expect.stringContaining('openfoodfacts.org'),
    ]);
  });

  test('has its pack size converted with the unit', async () => {
    await openScannedItem('found');
    await chooseUnit('g');
    expectValue('Pack size', '1000');
  });

  test.each([
    ['notFound', 'We couldn’t find that product'],
    ['timeout', 'The lookup took too long'],
    ['offline', 'You’re offline'],
    ['rateLimited', 'Too many lookups just now'],
    ['malformed', 'We couldn’t read the lookup’s answer'],
    ['serverError', 'The lookup service isn’t working'],
  ])('has only its barcode after %s', async (status, title) => {
    await openScannedItem(status);
    expectText(title);
    expectValue('Name', '');
    expectValue('Barcode', BARCODE);
  });

  test('can give its barcode to the item with its name', async () => {
    const app = await openScannedItem('found', [{ name: 'Rolled oats' }]);
    await press('Save');
    await press('Give it this barcode');
    expect((await app.readRecords()).items).toMatchObject([
      { barcode: BARCODE },
    ]);
  });

  test('can join an item as a second brand, and then opens it', async () => {
    const oats = {
      name: 'Oats',
      unit: 'g',
      packSize: 500,
      barcode: OTHER_BARCODE,
    };
    const app = await openScannedItem('found', [oats]);
    expectText('Another brand of Oats?');
    await press('Add to it');
    await fillField('Price', '3');
    await press('Add this pack');
    expect((await app.readRecords()).items).toMatchObject([
      { ...oats, otherPacks: [{ size: 1000, barcode: BARCODE, price: 3 }] },
    ]);
    expectText('Pack of 1 kg');
  });
});

describe('a stored item', () => {
  test('is unchanged by a save without edits', async () => {
    const { readItem, saveRice } = await editRice({
      category: 'Camping',
      unit: 'Tubs',
      weeklyUse: 0.33,
      reserveQty: 1_500_000,
      barcode: 'SHELF-7',
      shelfLifeMonths: 0.69,
      otherPacks: [{ size: 5, barcode: 'SHELF-8', price: 9 }],
    });
    const storedItem = await readItem('Rice');
    expect(await saveRice()).toEqual(storedItem);
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('shows no price as a blank field', async () => {
    await editRice({ packPrice: 0 });
    expectValue('Price per pack', '');
  });

  test('updates the summary while typing', async () => {
    await editRice();
    await fillField('In reserve', '13');
    expectText('13 of 26 kg in reserve');
    expectText('13 more packs, about $26');
  });

  test('at its goal stays at its goal in another unit', async () => {
    await editRice({ unit: 'lb', packSize: 5, weeklyUse: 2, reserveQty: 52 });
    await chooseUnit('kg');
    expectText('23.59 of 23.59 kg in reserve');
    await press('Save');
    expectText('Goal reached');
    await press('Edit');
    expectText('Goal reached');
  });

  test('derives how long a pack lasts from the weekly use', async () => {
    await editRice({ packSize: 2 });
    await fillField('Weekly use', '0.5');
    expectValue('Or: one pack lasts', '4');
    await fillField('Pack size', '3');
    expectValue('Or: one pack lasts', '6');
  });

  test('derives the weekly use from how long a pack lasts', async () => {
    const { saveRice } = await editRice();
    await fillField('Or: one pack lasts', '4');
    expectValue('Weekly use', '0.25');
    await fillField('Pack size', '2');
    expect((await saveRice()).weeklyUse).toBe(0.5);
  });

  test('offers a smaller unit when the weekly use rounds to 0', async () => {
    const { saveRice } = await editRice({ packSize: 0.1 });
    await fillField('Or: one pack lasts', '26');
    expect((await saveRice()).weeklyUse).toBe(1);
    await press('Count in g');
    expect(screen.queryByText('Needs a smaller unit')).toBeNull();
    expect(await saveRice()).toMatchObject({ unit: 'g', weeklyUse: 3.85 });
  });

  test('offers a smaller unit for a jar that lasts 70 weeks', async () => {
    const { saveRice } = await editRice({ unit: 'jar', reserveQty: 2 });
    await fillField('Or: one pack lasts', '70');
    expectText('A pack would seem to last 100 weeks.');
    await press('Smaller unit');
    await press('g', 'radio');
    await fillField('Pack size', '450');
    expect(await saveRice()).toMatchObject({
      weeklyUse: 6.43,
      reserveQty: 900,
    });
  });

  test('keeps a pack size typed for the unit chosen next', async () => {
    const { saveRice } = await editRice({ reserveQty: 13 });
    await fillField('Pack size', '500');
    await chooseUnit('g');
    expect(await saveRice()).toMatchObject({
      packSize: 500,
      reserveQty: 13000,
    });
  });

  test('keeps an own unit as typed when its sheet is closed', async () => {
    const { saveRice } = await editRice();
    await press(/^Unit,/);
    await fillField('Or your own unit', 'Glas');
    await press('Close');
    expect((await saveRice()).unit).toBe('Glas');
  });

  test('can make a new pack the usual one', async () => {
    const { saveRice } = await editRice({ packPrice: 2, barcode: BARCODE });
    await press('Add another size or brand');
    await fillField('Size', '5');
    await fillField('Price', '8');
    await press('Close');
    await press('Keep editing');
    await press('Make it the usual pack', 'switch');
    await press('Done');
    expect(await saveRice()).toMatchObject({
      packSize: 5,
      packPrice: 8,
      barcode: null,
      weeklyUse: 1,
      otherPacks: [{ size: 1, barcode: BARCODE, price: 2 }],
    });
  });

  test('refuses one barcode on two packs, and can remove a pack', async () => {
    const { saveRice } = await editRice({
      barcode: BARCODE,
      otherPacks: [{ size: 5, barcode: null, price: 0 }],
    });
    await press(/^Pack of 5 kg/);
    await fillField('Its barcode', BARCODE);
    await press('Done');
    expectText('Another pack has that barcode');
    await press('Remove pack');
    expect((await saveRice()).otherPacks).toEqual([]);
  });

  test('converts its quantities with the unit', async () => {
    const { saveRice } = await editRice({ pantryQty: 0.5, reserveQty: 13 });
    await chooseUnit('g');
    expectText('The amounts were converted to g.');
    expect(await saveRice()).toMatchObject({
      unit: 'g',
      packSize: 1000,
      weeklyUse: 1000,
      pantryQty: 500,
      reserveQty: 13000,
    });
  });

  test('returns to the exact quantity with the original unit', async () => {
    await editRice({ unit: 'g', packSize: 500 });
    await chooseUnit('lb');
    await chooseUnit('g');
    expectValue('Pack size', '500');
  });

  test('refuses a unit that rounds the weekly use, until that is typed', async () => {
    const { saveRice } = await editRice({
      unit: 'g',
      packSize: 500,
      weeklyUse: 14,
    });
    await chooseUnit('kg');
    expect(await saveRice()).toMatchObject({ unit: 'g', weeklyUse: 14 });
    expectText('Needs a smaller unit');
    await fillField('Weekly use', '0.02');
    expect(await saveRice()).toMatchObject({ unit: 'kg', weeklyUse: 0.02 });
  });

  test('asks for a check after a change to a custom unit', async () => {
    const { saveRice } = await editRice({ reserveQty: 13 });
    await press(/^Unit,/);
    await fillField('Or your own unit', ' Tubs ');
    await press('Use this unit');
    expectText('Check the amounts');
    expect(await saveRice()).toMatchObject({ unit: 'tub', reserveQty: 13 });
  });

  test('is not blocked by invalid text in a hidden field', async () => {
    const { saveRice } = await editRice();
    await fillField('Weekly use', 'some');
    await press('Long-term', 'radio');
    expect(await saveRice()).toMatchObject({
      isLongTerm: true,
      weeklyUse: 0,
      longTermGoal: null,
    });
  });

  test('takes a shelf life in days as fresh food', async () => {
    const { saveRice } = await editRice();
    await press('Fresh', 'radio');
    await fillField('Shelf life', '6');
    expect(await saveRice()).toMatchObject({
      keepsReserve: false,
      shelfLifeMonths: 0.2,
    });
  });

  test('can become a supply', async () => {
    const { saveRice } = await editRice();
    await press('Supplies', 'radio');
    expect(await saveRice()).toMatchObject({
      kind: 'supply',
      category: 'Other',
    });
  });

  test('asks before dropping an edit', async () => {
    await editRice();
    await press('Monthly', 'radio');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByRole('radio', { name: 'Monthly' })).toBeChecked();
  });

  test('keeps its edits when the save fails', async () => {
    const { services } = await editRice();
    services.storage.shouldFail = method => method === 'setMany';
    await fillField('Price per pack', '3.5');
    await press('Save');
    expectValue('Price per pack', '3.5');
  });

  test('is deleted after a confirmation, returning to the list', async () => {
    const { readItem } = await editRice();
    await fillField('Weekly use', '2');
    await press('Delete item');
    await press('Delete');
    expect((await readItem('Rice')).archived).toBe(true);
    expectText('Add foods your family eats');
  });
});
