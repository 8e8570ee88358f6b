import { fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MAX_SPREADSHEET_BYTES } from '../../domain/limits';
import { TODAY } from '../../test/factories';
import {
  fillField,
  flushUpdates,
  press,
  renderApp,
} from '../../test/renderApp';

const RICE = { name: 'Rice', pantryQty: 1, reserveQty: 2 };

async function openImport(seed) {
  const app = await renderApp(seed);
  await press('Settings');
  await press(/^Import spreadsheet/);
  return app;
}

/** `press` would run the task's first timer outside `act`, where its updates are not rendered. */
async function startTask(buttonName) {
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await flushUpdates(1000);
}

async function pickFile(
  { services },
  name,
  bytes,
  buttonName = 'Choose a file',
) {
  services.files.binaryPickResult = { status: 'picked', name, bytes };
  await startTask(buttonName);
}

function pickSheet(app, text, buttonName?) {
  return pickFile(app, 'pantry.csv', Buffer.from(text), buttonName);
}

async function reviewSheet(text, seed) {
  const app = await openImport(seed);
  await pickSheet(app, text);
  return app;
}

describe('choosing a file', () => {
  test.each([
    ['an empty file', '', 'That file is empty'],
    [
      'Windows-1252 text',
      Buffer.from('Crème', 'latin1'),
      /as an Excel workbook/,
    ],
    ['a large file', 'a'.repeat(MAX_SPREADSHEET_BYTES + 1), /up to 5 MB/],
  ])('%s is refused with the cause', async (_, text, expectedText) => {
    await reviewSheet(text);
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('a workbook’s sheets can be switched on', async () => {
    const fixturePath = path.join(
      __dirname,
      '../../test/fixtures/spreadsheets/libreoffice.xlsx',
    );
    await pickFile(
      await openImport(),
      'Storage.xlsx',
      readFileSync(fixturePath),
    );
    expect(screen.getByText('Import 4 items')).toBeVisible();
    await press('Import the sheet Shopping list', 'switch');
    expect(screen.getByText('Import 5 items')).toBeVisible();
  });

  test('cancelling the picker keeps the current review', async () => {
    const { services } = await reviewSheet('Name,Amount\nRice,2');
    services.files.binaryPickResult = { status: 'cancelled' };
    await press('Change file');
    expect(screen.getByText('Rice')).toBeVisible();
  });

  test('another file starts with its own column mapping', async () => {
    const app = await reviewSheet('Name,Amount\nRice,2 kg');
    await press(/^Columns/);
    await press(/^Amount, /);
    await press('Not used', 'radio');
    await pickSheet(app, 'Name,Amount\nOats,3 kg', 'Change file');
    expect(screen.getByText('3 kg')).toBeVisible();
  });
});

describe('the review', () => {
  test('translates the headings that replace a column for each location', async () => {
    const app = await renderApp({
      configure: ({ locale }) => locale.setLocale('es-ES'),
    });
    await press('Ajustes');
    await press(/^Importar hoja de cálculo/);
    await pickSheet(
      app,
      'Item,Garage,Attic\nAtún,2 latas,4 latas',
      'Elegir un archivo',
    );
    await press(/^Columnas/);
    expect(screen.getByLabelText(/^Cantidad, 2 latas/)).toBeVisible();
    expect(screen.getByLabelText(/^Ubicación, Garage/)).toBeVisible();
    expect(screen.getByText('6 latas')).toBeVisible();
  });

  test('shows Rice, 1.5 for a decimal comma, and saves nothing yet', async () => {
    const { readRecords } = await reviewSheet('Name;Amount\nRice;1,5');
    expect(screen.getByText('Rice')).toBeVisible();
    expect(screen.getByText('1.5 packs')).toBeVisible();
    expect((await readRecords()).items).toEqual([]);
  });

  test('shows what a row becomes', async () => {
    await reviewSheet('Item,Qty,Unit,Size,Where\nRice,4,buckets,25 lb,Loft');
    expect(screen.getByText('Food · Rotating · Loft')).toBeVisible();
    expect(screen.getByText('Pack of 25 lb')).toBeVisible();
  });

  test('an item can be changed before it is imported', async () => {
    const { readItem } = await reviewSheet('Name,Amount\nRice,20 kg');
    await press(/^Rice/);
    await press('Long-term', 'radio');
    await fillField('Pack size', '10');
    await press('Done');
    await press('Import 1 item');
    expect(await readItem('Rice')).toMatchObject({
      isLongTerm: true,
      packSize: 10,
    });
  });

  test('an item can be left out and put back', async () => {
    await reviewSheet('Name,Amount\nRice,2 kg\nOats,3 kg');
    await press(/^Rice/);
    await press('Leave it out');
    expect(screen.getByText('Import 1 item')).toBeVisible();
    await press('Put back Rice');
    expect(screen.getByText('Import 2 items')).toBeVisible();
  });

  test('shows each changed value before and after', async () => {
    await reviewSheet('Name,Amount,Price\nrice,5 kg,2.5', { items: [RICE] });
    expect(screen.getByText(/Reserve quantity: 2 kg → 5 kg/)).toBeVisible();
    expect(screen.getByText(/Price per pack: \$2.00 → \$2.50/)).toBeVisible();
  });

  test('lists an unreadable row with its line, value and reason', async () => {
    await reviewSheet('Name,Amount\nRice,2 kg\nYoghurt,large tub');
    expect(
      screen.getByText('Quantity “large tub”: It isn’t a number.'),
    ).toBeVisible();
    expect(screen.getByText('Line 3 · Yoghurt,large tub')).toBeVisible();
    expect(screen.getByText('1 new · 1 row skipped')).toBeVisible();
  });

  test('names both units when a row does not convert', async () => {
    await reviewSheet('Name,Amount\nRice,2 bags', { items: [RICE] });
    expect(screen.getByText(/counted in “kg”, and “bag”/)).toBeVisible();
  });

  test('groups notes by kind, and lists their rows on request', async () => {
    await reviewSheet('Name,Amount\nRice,0.6667 kg\nOats,0.3333 kg');
    expect(screen.queryByText('Line 2 · 0.6667 kg')).toBeNull();
    await press(/^Quantity: rounded, 2 rows/);
    expect(screen.getByText('Line 2 · 0.6667 kg')).toBeVisible();
  });

  test('lists the ignored lines on request', async () => {
    await reviewSheet('Our shelf\n\nName,Amount\nRice,2 kg\nTotal,2');
    await press(/^Not items, 2 rows/);
    expect(screen.getByText('Line 1 · Our shelf')).toBeVisible();
    expect(screen.getByText('Line 5 · Total,2')).toBeVisible();
  });

  test('a sheet with only headings has nothing to import', async () => {
    await reviewSheet('Name,Amount\n');
    expect(screen.getByText('This sheet has no items in it.')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
  });

  test('renders only the visible rows of a long sheet', async () => {
    const rows = Array.from(
      { length: 2500 },
      (_, index) => `Jar ${index},1 kg`,
    );
    await reviewSheet(['Name,Amount', ...rows].join('\n'));
    expect(screen.getByText('2,000 new · 500 rows skipped')).toBeVisible();
    expect(screen.getAllByText(/^Jar \d+$/).length).toBeLessThan(100);
  });
});

describe('the column mapping', () => {
  test('a column can be given another field', async () => {
    const { readItem } = await reviewSheet('Rice,2,1.5\nOats,3,2.25');
    await press('Column 3, 1.5 · 2.25, Not used');
    await press('Price per pack', 'radio');
    await press('Import 2 items');
    expect(await readItem('Oats')).toMatchObject({ packPrice: 2.25 });
  });

  test('turning the headings on stops the first row being an item', async () => {
    await reviewSheet('Larder,2026\nRice,2\nOats,3');
    expect(screen.getByText('Import 3 items')).toBeVisible();
    await press('The sheet has headings', 'switch');
    expect(screen.getByText('Import 2 items')).toBeVisible();
  });

  test('without a name column, the screen asks for one', async () => {
    await reviewSheet('1,2\n3,4');
    expect(screen.getByText('Which column has the names?')).toBeVisible();
  });

  test('leaving after a change asks first', async () => {
    await reviewSheet('Rice,2,1.5\nOats,3,2.25');
    await press('Column 3, 1.5 · 2.25, Not used');
    await press('Price per pack', 'radio');
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('questions', () => {
  test('an ambiguous date blocks Import until it is answered', async () => {
    const { readItem } = await reviewSheet(
      'Name,Amount,Best before\nRice,2 kg,03/04/2028',
    );
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
    await press('March 4, 2028, Month first', 'radio');
    await press('Import 1 item');
    expect((await readItem('Rice')).reserveBatches).toMatchObject([
      { bestBefore: '2028-03-04' },
    ]);
  });

  test('the answer about an ambiguous number can be changed', async () => {
    await reviewSheet('Name;Amount\nRice;1.250 g');
    await press('1.25, Decimals follow a point', 'radio');
    expect(screen.getByText('1.25 g')).toBeVisible();
    await press('1250, Decimals follow a comma', 'radio');
    expect(screen.getByText('1.25 kg')).toBeVisible();
  });
});

describe('importing', () => {
  test('stock goes to the chosen location', async () => {
    const { readItem } = await reviewSheet('Name,Amount\nRice,2 kg');
    await press('Pantry', 'radio');
    await press('Import 1 item');
    expect(await readItem('Rice')).toMatchObject({
      pantryQty: 2,
      reserveQty: 0,
    });
  });

  test.each([
    ['Replace stock', 5],
    ['Add to stock', 7],
  ])('"%s" leaves a reserve of %d', async (mode, reserveQty) => {
    const { readItem } = await reviewSheet('Name,Amount\nRice,5 kg', {
      items: [RICE],
    });
    await press(mode, 'radio');
    await press('Import 1 item');
    expect(await readItem('Rice')).toMatchObject({ pantryQty: 1, reserveQty });
  });

  test('batches are saved as previewed', async () => {
    const { readItem } = await reviewSheet(
      [
        'Name,Amount,Best before,Purchase date',
        'Tuna,4 cans,2029-05-01,',
        'Tuna,6 cans,2028-02-01,2026-02-01',
        'Rice,3 kg,2028-09-30,',
      ].join('\n'),
      { items: [RICE] },
    );
    expect(screen.getByText('10 cans')).toBeVisible();
    expect(screen.getByText(/best before Feb 1, 2028/)).toBeVisible();
    expect(screen.getByText(/Best before: none → Sep 30, 2028/)).toBeVisible();
    await press('Import 2 items');
    expect((await readItem('Tuna')).reserveBatches).toEqual([
      { quantity: 6, storedOn: '2026-02-01', bestBefore: '2028-02-01' },
      { quantity: 4, storedOn: TODAY, bestBefore: '2029-05-01' },
    ]);
    expect((await readItem('Rice')).reserveBatches).toEqual([
      { quantity: 3, storedOn: TODAY, bestBefore: '2028-09-30' },
    ]);
  });

  test('after a failed save, Import can be tried again', async () => {
    const { readItem, services } = await reviewSheet('Name,Amount\nRice,5 kg', {
      items: [RICE],
    });
    await press('Add to stock', 'radio');
    services.storage.shouldFail = method => method === 'setMany';
    await press('Import 1 item');
    expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
    services.storage.shouldFail = () => false;
    await press('Import 1 item');
    expect((await readItem('Rice')).reserveQty).toBe(7);
  });

  test('one Save stores the estimates and the typed figures', async () => {
    const { readItem } = await reviewSheet(
      'Name,Amount\nRice,2 kg\nZorbo,3 kg',
    );
    await press('Import 2 items');
    await fillField('Weekly use, Zorbo', '1.5');
    await fillField('Price for 1 kg, Zorbo', '4');
    await press('Save');
    expect((await readItem('Rice')).weeklyUse).toBeGreaterThan(0);
    expect(await readItem('Zorbo')).toMatchObject({
      weeklyUse: 1.5,
      packPrice: 4,
    });
  });

  test('Undo restores the stock and returns to the review', async () => {
    const { readItem } = await reviewSheet('Name,Amount\nRice,5 kg', {
      items: [RICE],
    });
    await press('Import 1 item');
    await press('Undo');
    await press('Undo import');
    expect((await readItem('Rice')).reserveQty).toBe(2);
    expect(screen.getByText('Import 1 item')).toBeVisible();
  });

  test.each([
    ['Rice', 'Food'],
    ['Toilet paper', 'Supplies'],
  ])('importing %s leads to %s', async (name, tab) => {
    await reviewSheet(`Name,Amount\n${name},2`);
    await press('Import 1 item');
    await press('Not now');
    expect(screen.getByRole('tab', { name: tab })).toBeSelected();
  });
});

describe('exporting', () => {
  async function exportItems(seed, formatLabel = 'CSV file') {
    const app = await renderApp({ items: [RICE], ...seed });
    await press('Settings');
    await press(/^Export spreadsheet/);
    await startTask(formatLabel);
    return { ...app, file: app.services.files.sharedFiles[0] };
  }

  test.each(['Excel workbook', 'CSV file'])(
    'an unedited %s has nothing to import',
    async formatLabel => {
      const app = await exportItems({}, formatLabel);
      await press(/^Import spreadsheet/);
      await pickFile(app, app.file.fileName, app.file.bytes);
      expect(screen.getByText(/was edited since this sheet/)).toBeVisible();
    },
  );

  test('CSV follows the device’s decimal comma', async () => {
    const { file } = await exportItems({
      items: [{ pantryQty: 0.5 }],
      configure: ({ locale }) => (locale.decimalSeparator = ','),
    });
    expect(Buffer.from(file.bytes).toString()).toContain('Rice;"0,5";');
  });

  test('with no items, it says that there is nothing to export', async () => {
    await renderApp();
    await press('Settings');
    await press(/^Export spreadsheet/);
    expect(screen.getByText(/nothing to export/)).toBeOnTheScreen();
  });

  test.each([
    ['shared', 1],
    ['dismissed', 0],
  ])('a %s export shows %i success toasts', async (shareResult, toastCount) => {
    await exportItems({
      configure: ({ files }) => (files.shareResult = shareResult),
    });
    expect(screen.queryAllByText('Spreadsheet exported')).toHaveLength(
      toastCount,
    );
  });

  test('a failure is shown', async () => {
    await exportItems({
      configure: ({ files }) => (files.shareResult = 'failed'),
    });
    expect(screen.getByText(/couldn’t be exported/)).toBeOnTheScreen();
  });
});
