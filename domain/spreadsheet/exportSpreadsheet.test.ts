import fc from 'fast-check';
import Papa from 'papaparse';
import { buildItem } from '../../test/factories';
import { itemInputSchema } from '../items/item';
import { sumBatches } from '../stock/batch';
import { MAX_ACTIVE_ITEM_COUNT } from '../limits';
import { normalizeText } from '../common/text';
import { exportSpreadsheet } from './exportSpreadsheet';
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
    id: 'rice',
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

test('writes the active items with a byte-order mark and CRLF line ends', () => {
  const items = [
    createItem({ barcode: '0042563008123' }),
    createItem({ name: 'Oats', archived: true }),
  ];
  expect(exportSpreadsheet(items).text).toBe(
    '\uFEFFName,Pantry,Reserve,Unit,Best before,Barcode,Category,Kind,Pack size,Price per pack,Weekly use,Buy frequency,Keeps reserve,Shelf life (months)\r\n' +
      "Rice,1,0,kg,,'0042563008123,Grains,Food,1,1.5,0.25,Every 2 weeks,Yes,None\r\n",
  );
});

test('omits best-before dates when they would exceed the import size limit', () => {
  const reserveBatches = Array.from({ length: 12 }, (_, index) => ({
    quantity: 1,
    storedOn: '2026-01-01',
    bestBefore: `${2030 + index}-01-01`,
  }));
  const item = createItem({ reserveBatches });
  const items = Array.from({ length: MAX_ACTIVE_ITEM_COUNT }, (_, index) => ({
    ...item,
    name: `Item ${index}`.padEnd(80, 'x'),
  }));
  const { text, includesDates } = exportSpreadsheet(items);
  expect(includesDates).toBe(false);
  expect(parseSpreadsheet(text).rows).toHaveLength(MAX_ACTIVE_ITEM_COUNT);
});
