import { readFileSync } from 'node:fs';
import path from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/universal-single-thread';
import { TODAY } from '../../../test/factories';
import { parseWorkbook } from '../../../test/spreadsheets';
import {
  MAX_SPREADSHEET_ROW_COUNT,
  MAX_UNPACKED_WORKBOOK_BYTES,
} from '../../limits';
import { reviewImport } from '../planning/reviewImport';
import { readSpreadsheetFile } from './readSpreadsheetFile';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

const readFixture = name =>
  readFileSync(
    path.join(__dirname, '../../../test/fixtures/spreadsheets', name),
  );

async function createWorkbook(rowsBySheet) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({
    sheet,
    data,
  }));
  return new Uint8Array(await writeXlsxFile(sheets).toArrayBuffer());
}

async function editSheetXml(editXml) {
  const parts = unzipSync(
    await createWorkbook({ Sheet1: [['Name'], ['Rice']] }),
  );
  const xml = editXml(strFromU8(parts[SHEET_PATH]));
  return zipSync({ ...parts, [SHEET_PATH]: strToU8(xml) }, { level: 1 });
}

describe.each(['openpyxl.xlsx', 'libreoffice.xlsx', 'libreoffice-1904.xlsx'])(
  '%s',
  fileName => {
    test('imports its stock sheets, with their names as locations', async () => {
      const rows = await parseWorkbook(readFixture(fileName));
      const review = reviewImport(rows, [], {
        destination: 'reserve',
        today: TODAY,
      });
      const [basement, freezer] = review.newLocations;
      expect(rows.questions).toEqual([]);
      expect(review).toMatchObject({
        skippedRows: [],
        newLocations: [{ name: 'Basement' }, { name: 'Chest freezer' }],
        newItems: [
          {
            name: 'Crème fraîche',
            packPrice: 1.2,
            reserveBatches: [
              {
                quantity: 3,
                bestBefore: '2028-03-04',
                locationId: basement.id,
              },
            ],
          },
          {
            name: 'Rice',
            unit: 'lb',
            reserveQty: 100,
            barcode: '0042563008123',
          },
          { name: 'Oats', unit: 'kg', reserveQty: 1.13 },
          {
            name: 'Minced beef',
            reserveBatches: [{ quantity: 10, locationId: freezer.id }],
          },
        ],
      });
    });
  },
);

test('a number cell does not settle the decimal separator of text cells', async () => {
  const bytes = await createWorkbook({
    Sheet1: [
      ['Name', 'Qty'],
      ['Oats', 1.5],
      ['Rice', '1.250 g'],
    ],
  });
  expect((await parseWorkbook(bytes)).questions).toMatchObject([
    { id: 'decimalSeparator', sheetName: 'Sheet1', lineNumber: 3 },
  ]);
});

test.each([
  [
    ['Sheet1', 'Sheet2'],
    [undefined, undefined],
  ],
  [
    ['Grains', 'Cleaning'],
    [undefined, undefined],
  ],
  [
    ['Mum’s', 'Home'],
    ['Mum’s', 'Home'],
  ],
  [['Garage'], ['Garage']],
  [['2027'], [undefined]],
])('the sheet names %j give the locations %j', async (names, locations) => {
  const sheets = names.map(name => [
    name,
    [
      ['Name', 'Qty'],
      ['Rice', 1],
    ],
  ]);
  const { rows } = await parseWorkbook(
    await createWorkbook(Object.fromEntries(sheets)),
  );
  expect(rows.map(row => row.location)).toEqual(locations);
});

describe('refused files', () => {
  test.each([
    [
      'Windows-1252 text',
      'a.csv',
      Buffer.from('Crème,1', 'latin1'),
      'not-utf-8',
    ],
    [
      'UTF-16 text',
      'a.txt',
      Buffer.from('\uFEFFRice,1', 'utf16le'),
      'not-utf-8',
    ],
    [
      'an Excel 97 file',
      'a.xls',
      Buffer.from('d0cf11e0a1b11ae1', 'hex'),
      'not-utf-8',
    ],
    [
      'text named as a workbook',
      'a.xlsx',
      Buffer.from('Rice,1'),
      'invalid-workbook',
    ],
    [
      'another archive',
      'a.xlsx',
      zipSync({ 'a.txt': strToU8('a') }),
      'invalid-workbook',
    ],
    [
      'half a workbook',
      'a.XLSX',
      readFixture('openpyxl.xlsx').subarray(0, 3000),
      'invalid-workbook',
    ],
    [
      'a million rows',
      'a.csv',
      Buffer.from('a\n'.repeat(1e6)),
      'too-many-rows',
    ],
  ])('%s', async (_description, name, bytes, error) => {
    expect(await readSpreadsheetFile(name, bytes)).toEqual({ error });
  });

  test.each([
    ['too-large', xml => xml + ' '.repeat(MAX_UNPACKED_WORKBOOK_BYTES)],
    ['too-many-rows', xml => xml.replace(/r="(A?)2"/g, 'r="$11048576"')],
    ['too-many-columns', xml => xml.replace('r="A2"', 'r="XFD2"')],
  ])('a workbook is %s', async (error, editXml) => {
    const bytes = await editSheetXml(editXml);
    expect(await readSpreadsheetFile('a.xlsx', bytes)).toEqual({ error });
  });
});

test('empty rows past the row limit do not count', async () => {
  const text = `Name,Qty\nRice,1\n${',\n'.repeat(MAX_SPREADSHEET_ROW_COUNT)}`;
  const { sheets } = await readSpreadsheetFile('a.csv', Buffer.from(text));
  expect(sheets[0].records).toHaveLength(2);
});

test('a formatted empty cell far from the table does not count', async () => {
  const bytes = await editSheetXml(xml =>
    xml.replace(
      '</sheetData>',
      '<row r="90000"><c r="AMJ90000" s="0"/></row>$&',
    ),
  );
  expect((await parseWorkbook(bytes)).rows).toMatchObject([{ name: 'Rice' }]);
});

test('a formula error is not read as a blank cell', async () => {
  const bytes = await editSheetXml(xml =>
    xml.replace(
      /<c r="A2".*?<\/c>/,
      '<c r="A2" t="e"><f>B9</f><v>#REF!</v></c>',
    ),
  );
  const { sheets } = await readSpreadsheetFile('a.xlsx', bytes);
  expect(sheets[0].records[1].cells).toEqual(['#REF!']);
});

test('a character reference to an emoji is read whole', async () => {
  const cell =
    '<c r="A2" t="inlineStr"><is><t>&#127854; &#x1F35A;</t></is></c>';
  const bytes = await editSheetXml(xml =>
    xml.replace(/<c r="A2".*?<\/c>/, cell),
  );
  expect((await parseWorkbook(bytes)).rows).toMatchObject([{ name: '🍮 🍚' }]);
});

test('a hidden sheet starts excluded', async () => {
  const createRows = name => [
    ['Name', 'Qty'],
    [name, 1],
  ];
  const parts = unzipSync(
    await createWorkbook({
      'Mum & Dad': createRows('Oats'),
      Home: createRows('Rice'),
    }),
  );
  const xml = strFromU8(parts['xl/workbook.xml']).replace(
    '<sheet ',
    '<sheet state="hidden" ',
  );
  const bytes = zipSync({ ...parts, 'xl/workbook.xml': strToU8(xml) });
  expect((await parseWorkbook(bytes)).rows).toMatchObject([{ name: 'Rice' }]);
});

describe('a merged cell', () => {
  const merge = value => ({ value, rowSpan: 2 });

  test('gives its text to each of its rows', async () => {
    const bytes = await createWorkbook({
      Sheet1: [
        ['Location', 'Name', 'Qty'],
        [merge('Shed'), merge('Rice'), 1],
        [null, null, 2],
        [null, 'Oats', 3],
      ],
    });
    expect((await parseWorkbook(bytes)).rows).toMatchObject([
      { name: 'Rice', location: 'Shed' },
      { name: 'Rice', location: 'Shed' },
      { name: 'Oats', location: undefined },
    ]);
  });

  test('counts its quantity once', async () => {
    const bytes = await createWorkbook({
      Sheet1: [
        ['Name', 'Qty', 'Notes'],
        [merge('Rice'), merge('5 kg'), 'White'],
        [null, null, 'Long grain'],
      ],
    });
    const { rows } = await parseWorkbook(bytes);
    expect(rows.map(row => row.quantity)).toEqual([5, 0]);
  });
});
