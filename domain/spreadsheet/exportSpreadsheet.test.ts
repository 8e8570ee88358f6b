import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { buildItem } from '../../test/factories';
import { parseWorkbook, reviewCsv } from '../../test/spreadsheets';
import { itemInputSchema } from '../items/item';
import { sumBatches } from '../stock/batch';
import { normalizeText } from '../common/text';
import { exportSpreadsheet, exportWorkbook } from './exportSpreadsheet';
import { parseSpreadsheet } from './parseSpreadsheet';
import { planImport } from './planning/planImport';

const SETTINGS = { destination: 'pantry', today: '2027-01-10' };
const HOSTILE_FRAGMENTS = [
  ...'=+-@\t\n"\',;|# ',
  ...['Total', 'Name', 'Rice', 'Snacks', 'Tins', 'kg', 'n/a', 'sep=;', '```'],
  ...['é', 'Ячмень', '🍚', '007', '1/2', 'SUM(A1)'],
];

const createItem = ({ reserveBatches = [], ...overrides }) =>
  buildItem({
    packPrice: 1.5,
    weeklyUse: 0.25,
    buyEvery: 2,
    pantryQty: 1,
    reserveQty: sumBatches(reserveBatches),
    reserveBatches,
    ...overrides,
  });

const createTextArbitrary = maxLength =>
  fc
    .array(fc.constantFrom(...HOSTILE_FRAGMENTS), {
      minLength: 1,
      maxLength: 4,
    })
    .map(fragments => fragments.join('').trim())
    .filter(text => text !== '' && text.length <= maxLength);
const createDecimalArbitrary = (min, max = 9_999_999) =>
  fc.integer({ min, max }).map(hundredths => hundredths / 100);

const itemArbitrary = fc
  .record({
    kind: fc.constantFrom('food', 'supply'),
    name: createTextArbitrary(80),
    category: createTextArbitrary(40),
    unit: createTextArbitrary(20),
    packSize: createDecimalArbitrary(1),
    packPrice: createDecimalArbitrary(0),
    weeklyUse: createDecimalArbitrary(0),
    buyEvery: fc.constantFrom(1, 2, 4),
    pantryQty: createDecimalArbitrary(0),
    keepsReserve: fc.boolean(),
    shelfLifeMonths: fc.option(createDecimalArbitrary(1, 60_000)),
    barcode: fc.constantFrom(
      null,
      '0042563008123',
      '00123457',
      '01234565',
      '=1+1',
    ),
    reserveBatches: fc.array(
      fc.record({
        quantity: createDecimalArbitrary(1),
        storedOn: fc.constantFrom('2026-02-01', '2026-08-01'),
        bestBefore: fc.constantFrom(null, '2027-03-04', '2029-12-31'),
      }),
      { maxLength: 4 },
    ),
  })
  .map(createItem);

const itemsArbitrary = fc.uniqueArray(itemArbitrary, {
  minLength: 1,
  maxLength: 8,
  comparator: (left, right) =>
    normalizeText(left.name) === normalizeText(right.name) ||
    (left.barcode !== null && left.barcode === right.barcode),
});

function assertForExports(assertion) {
  fc.assert(
    fc.property(itemsArbitrary, fc.constantFrom('.', ','), (items, separator) =>
      assertion(items, exportSpreadsheet(items, separator).text),
    ),
    { seed: 1, numRuns: 200 },
  );
}

function indexValuesByName(items) {
  const entries = items.map(item => {
    const quantitiesByDate = [null, '2027-03-04', '2029-12-31'].map(date =>
      sumBatches(
        item.reserveBatches.filter(batch => batch.bestBefore === date),
      ),
    );
    return [
      item.name,
      { ...itemInputSchema.parse(item), catalogKey: null, quantitiesByDate },
    ];
  });
  return Object.fromEntries(entries);
}

test('an export imports into an empty app with the same values', () => {
  assertForExports((items, text) => {
    const sheet = parseSpreadsheet(text);
    const plan = planImport(sheet.rows, [], SETTINGS);
    expect(indexValuesByName(plan.newItems)).toEqual(indexValuesByName(items));
    expect([...sheet.notes, ...sheet.ignoredLines, ...plan.notes]).toEqual([]);
  });
});

test('an export changes nothing when imported over its own items', () => {
  assertForExports((items, text) => {
    const plan = planImport(parseSpreadsheet(text).rows, items, SETTINGS);
    expect(plan.unchangedItems).toEqual(items);
  });
});

test('no cell starts as a formula', () => {
  assertForExports((_items, text) => {
    const delimiter = text.charAt('\uFEFFName'.length);
    const cells = Papa.parse(text, { delimiter }).data.flat();
    expect(cells.filter(cell => /^\s*[=+\-@]/.test(cell))).toEqual([]);
  });
});

test('a workbook imports into an empty app with the same values', () =>
  fc.assert(
    fc.asyncProperty(itemsArbitrary, async items => {
      const { rows } = await parseWorkbook((await exportWorkbook(items)).bytes);
      const { newItems } = planImport(rows, [], SETTINGS);
      expect(indexValuesByName(newItems)).toEqual(indexValuesByName(items));
    }),
    { seed: 1, numRuns: 50 },
  ));

test.each(['TRUE', 'Mar 1', '1/2'])('CSV marks the name %s as text', name => {
  expect(exportSpreadsheet([createItem({ name })]).text).toContain(
    `\n'${name},`,
  );
});

describe('a workbook', () => {
  const reserveBatches = [
    { quantity: 2.5, storedOn: '2026-01-01', bestBefore: '2027-03-25' },
  ];

  async function readSheetXml() {
    const { bytes } = await exportWorkbook([
      createItem({ name: '=1+1', reserveBatches }),
    ]);
    return strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml']);
  }

  test('holds a name as text', async () => {
    expect(await readSheetXml()).toMatch(/<c r="A2" s="\d+" t="s"><v>/);
  });

  test('holds quantities and dates as numbers', async () => {
    expect(await readSheetXml()).toMatch(
      /<c r="C3"><v>2\.5<.*<c r="F3" s="\d+"><v>46471</,
    );
  });
});

test('writes the active items with a byte-order mark and CRLF line ends', () => {
  const items = [
    createItem({ barcode: '0042563008123' }),
    createItem({ name: 'Oats', archived: true }),
  ];
  expect(exportSpreadsheet(items).text.split('\r\n')).toEqual([
    expect.stringMatching(
      /^\uFEFFName,Pantry,Reserve,Unit,Location,Best before,/,
    ),
    expect.stringMatching(
      /^Rice,1,0,kg,,,Grains,Food,1,1.5,.*,'0042563008123,/,
    ),
    '',
  ]);
});

describe('a CSV file that version 1.0 exported', () => {
  const TEXT =
    '\uFEFFName,Pantry,Reserve,Unit,Best before,Barcode,Category,Kind,Pack size,Price per pack,Weekly use,Buy frequency,Keeps reserve,Shelf life (months)\r\n' +
    "Rice,1,2,kg,,'0042563008123,Grains,Food,1,1.5,0.25,Every 2 weeks,Yes,None\r\n" +
    "Rice,,3,kg,2027-03-04,'0042563008123\r\n";
  const item = createItem({
    barcode: '0042563008123',
    reserveBatches: [
      { quantity: 3, storedOn: '2026-02-01', bestBefore: '2027-03-04' },
      { quantity: 2, storedOn: '2026-02-01', bestBefore: null },
    ],
  });

  test('imports into an empty app', () => {
    expect(indexValuesByName(reviewCsv(TEXT).newItems)).toEqual(
      indexValuesByName([item]),
    );
  });

  test('changes nothing about its own items', () => {
    expect(reviewCsv(TEXT, [item]).unchangedItems).toEqual([item]);
  });

  test.each(['3?', ''])('loses no stock when a quantity becomes %j', cell => {
    expect(
      reviewCsv(TEXT.replace(',,3,', `,,${cell},`), [item]).updates,
    ).toEqual([]);
  });
});
