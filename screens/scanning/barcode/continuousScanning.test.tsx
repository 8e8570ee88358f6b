import { act, screen } from '@testing-library/react-native';
import {
  fillField,
  flushUpdates,
  openTab,
  press,
  renderApp,
} from '../../../test/renderApp';

const RICE_SCAN = { code: '96385074', format: 'ean-8' };
const OATS_SCAN = { code: '5012345678900', format: 'ean-13' };
const DATED_OATS_SCAN = {
  code: '010501234567890015280331',
  format: 'data-matrix',
};
const RICE = { barcode: RICE_SCAN.code };
const OATS = { name: 'Oats', barcode: OATS_SCAN.code };

async function openScanner(items, modeLabel) {
  const app = await renderApp({ items });
  await openTab('Food');
  await press('Add food');
  await press(/^Scan barcode/);
  await press(modeLabel, 'radio');

  /** Shows the codes together for three frames, and then takes them away. */
  async function showCodes(...scans) {
    for (const scan of [...scans, ...scans, ...scans]) {
      await act(async () => app.services.camera.simulateScan(scan));
    }
    await act(() => jest.advanceTimersByTimeAsync(3000));
    await flushUpdates();
  }
  const readItem = async name =>
    (await app.readRecords()).items.find(item => item.name === name);
  return { ...app.services, showCodes, readItem };
}

test('packs are added one after another, and undone latest first', async () => {
  const { showCodes, readItem } = await openScanner([RICE, OATS], 'Add stock');
  await showCodes(RICE_SCAN);
  await showCodes(RICE_SCAN);
  await showCodes(OATS_SCAN);
  expect(screen.getByLabelText('Packs scanned')).toHaveTextContent(
    'Oats+1Rice+2',
  );
  await press('Undo last scan');
  expect((await readItem('Oats')).pantryQty).toBe(0);
  expect((await readItem('Rice')).pantryQty).toBe(2);
});

test('a pack with two codes is stored once, with its date', async () => {
  const { showCodes, readItem } = await openScanner([OATS], 'Add stock');
  await press('To reserve', 'radio');
  await showCodes(OATS_SCAN, DATED_OATS_SCAN);
  expect((await readItem('Oats')).reserveBatches).toMatchObject([
    { quantity: 1, bestBefore: '2028-03-31' },
  ]);
});

test('a use that is refused is not tallied', async () => {
  const { showCodes, readItem } = await openScanner(
    [{ ...RICE, pantryQty: 0.5 }],
    'Use stock',
  );
  await showCodes(RICE_SCAN);
  await press('1 more');
  expect(screen.getByText('Used 0.5 kg.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Packs scanned')).toHaveTextContent('Rice−1');
  expect((await readItem('Rice')).pantryQty).toBe(0);
});

test('a scale label joins an item without a lookup, and then matches at any price', async () => {
  const { showCodes, readItem, productLookup } = await openScanner(
    [RICE],
    'Add stock',
  );
  await showCodes({ code: '2123456003505', format: 'ean-13' });
  await press(/^Rice/, 'radio');
  await act(() => jest.advanceTimersByTimeAsync(3000));
  await showCodes({ code: '2123456004120', format: 'ean-13' });
  expect((await readItem('Rice')).pantryQty).toBe(2);
  expect(productLookup.callCount).toBe(0);
});

test.each([
  ['no stock gains the scanned pack', '', 1],
  ['stock keeps that stock', '3', 3],
])('a new item with %s', async (_description, pantryText, expected) => {
  const { showCodes, readItem } = await openScanner([RICE], 'Add stock');
  await showCodes(DATED_OATS_SCAN);
  await press('It’s a new item');
  await fillField('In pantry', pantryText);
  await press('Save');
  expect((await readItem('Rolled oats')).pantryBatches).toMatchObject([
    { quantity: expected, bestBefore: '2028-03-31' },
  ]);
});

test('a code that is not a product is explained, and nothing is opened', async () => {
  const { showCodes, productLookup } = await openScanner([RICE], 'Find');
  await showCodes({ code: 'https://example.com/win', format: 'qr' });
  expect(screen.getByText('That code isn’t for a product')).toBeOnTheScreen();
  expect(productLookup.callCount).toBe(0);
});

test('on the list, one tap checks the remaining packs, and undo reverses it', async () => {
  const app = await renderApp({
    household: { weeklyExtraBudget: 0 },
    items: [{ ...RICE, weeklyUse: 6 }],
  });
  await openTab('Shopping');
  await press('Generate list');
  await press('Scan to check off');
  await act(async () => app.services.camera.simulateScan(RICE_SCAN));
  await press('5 more');
  const readRegularLine = async () =>
    (await app.readRecords()).openList.lines[0];
  expect((await readRegularLine()).boughtPacks).toBe(6);
  await press('Undo last scan');
  await press('Undo last scan');
  expect(await readRegularLine()).toMatchObject({
    checked: false,
    boughtPacks: 6,
  });
});
