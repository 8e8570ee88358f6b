import { readFile } from 'node:fs/promises';

const WORKBOOK_PATH = 'test/fixtures/spreadsheets/libreoffice.xlsx';

const CLEAN_SHEET = `Item,Quantity,Unit,Size,Location,Best before,Price
Basmati rice,4,buckets,25 lb,Long term,2048-06-30,
Tomatoes,24,cans,400 g,Basement,2028-03-31,0.89
Rolled oats,6,kg,,Basement,2027-11-30,
Minced beef,10,lb,,Chest freezer,,5.49
Toilet paper,48,rolls,,Garage,,
`;

const UNTIDY_SHEET = `Our food storage

Item;Amount;Where;Use by;Calories;Notes
Rice;30 kg;reserve;03/04/2028;350;In the blue bins
Tuna;12 cans;garage;;;
Organic stone-ground wholemeal spelt flour from Northumbria;12345 g;pantry;;;
Lentils;a few;reserve;;;
Sugar;1.250 kg;reserve;soon;;
;3;;;;
Total;58;;;;
`;

const TWO_TABLE_SHEET = `Basement,,,,Chest freezer
Item,Qty,Total cost,,Item,Qty
Rice,10 kg,24,,Chicken,10 lb
Tuna,12 cans,15,,,
`;

const WEIGHT_SHEET = 'Item,Bags,Weight\nRice,4,25 lb\n';

const LONG_SHEET = `Item,Qty\n${'Rice,1 kg\n'.repeat(19_000)}`;

async function openImport({ press }) {
  await press('Settings');
  await press(/^Import spreadsheet/);
}

export const FLOWS = [
  {
    name: 'clean',
    query: { scenario: 'empty' },
    async run(driver) {
      const { capture, pickFile, press, scroll, waitForText } = driver;
      await openImport(driver);
      await capture('introduction');
      await pickFile('Choose a file', 'pantry.csv', Buffer.from('é', 'latin1'));
      await waitForText('isn’t UTF-8');
      await capture('file-problem');
      await pickFile('Choose another file', 'pantry.csv', CLEAN_SHEET);
      await waitForText('Import 5 items');
      await capture('review');
      await press(/^Columns/);
      await capture('columns');
      await press(/^Price, /);
      await capture('column-options');
      await press('Close');
      await press(/^Columns/);
      await scroll(10_000);
      await press(/^Rolled oats/);
      await capture('change-item');
      await press('Leave it out');
      await scroll(10_000);
      await capture('items');
      await press('Import 4 items');
      await capture('result');
      await press('Undo');
      await capture('undo');
    },
  },
  {
    name: 'workbook',
    query: { scenario: 'empty' },
    async run(driver) {
      const { capture, pickFile, waitForText } = driver;
      await openImport(driver);
      await pickFile(
        'Choose a file',
        'Storage.xlsx',
        await readFile(WORKBOOK_PATH),
      );
      await waitForText('Import 4 items');
      await capture('sheets');
    },
  },
  {
    name: 'tables',
    query: { scenario: 'empty' },
    async run(driver) {
      const { capture, pickFile, press, waitForText } = driver;
      await openImport(driver);
      await pickFile('Choose a file', 'Storage.csv', TWO_TABLE_SHEET);
      await waitForText('Import 3 items');
      await capture('tables');
      await press('Import 3 items');
      await capture('estimates');
    },
  },
  {
    name: 'weight',
    query: { scenario: 'empty' },
    async run(driver) {
      const { capture, pickFile, waitForText } = driver;
      await openImport(driver);
      await pickFile('Choose a file', 'Storage.csv', WEIGHT_SHEET);
      await waitForText('What is the amount');
      await capture('question');
    },
  },
  {
    name: 'progress',
    query: { scenario: 'empty' },
    async run(driver) {
      const { capture, page, pickFile, waitForText } = driver;
      await openImport(driver);
      // Parsing pauses on zero-delay timers. Lengthening them holds the screen.
      await page.evaluate(() => {
        const { setTimeout } = globalThis;
        globalThis.setTimeout = (callback, delay) =>
          setTimeout(callback, delay || 300);
      });
      await pickFile('Choose a file', 'Storage.csv', LONG_SHEET);
      await waitForText('Reading your sheet');
      await capture('reading');
    },
  },
  {
    name: 'round-trip',
    query: { scenario: 'storeroom' },
    async run({ capture, page, pickFile, press, waitForText }) {
      await press('Settings');
      await press(/^Export spreadsheet/);
      await capture('export');
      const download = page.waitForEvent('download');
      await press('CSV file');
      const text = await readFile(await (await download).path(), 'utf8');
      await press(/^Import spreadsheet/);
      await page.getByText('Spreadsheet exported').waitFor({ state: 'hidden' });
      await pickFile(
        'Choose a file',
        'putby-items.csv',
        text.replace('\nRice,', '\nWhite rice,'),
      );
      await waitForText('Only your edits');
      await capture('edits');
    },
  },
  {
    name: 'untidy',
    query: { scenario: 'family' },
    async run(driver) {
      const { capture, page, pickFile, press, scroll, waitForText } = driver;
      await openImport(driver);
      await pickFile('Choose a file', 'Food storage 2027.csv', UNTIDY_SHEET);
      await waitForText('What are the calories');
      await capture('questions');
      await press(/^100 g/, 'radio');
      await press(/^April 3, 2028/, 'radio');
      await press(/^1\.25,/, 'radio');
      const { height } = page.viewportSize();
      await scroll(height * 0.75);
      await capture('skipped');
      await scroll(10_000);
      await capture('changes');
      await scroll(-10_000);
      await pickFile('Change file', 'headings.csv', 'Name,Quantity\n');
      await waitForText('Nothing to import');
      await capture('nothing-to-import');
    },
  },
];
