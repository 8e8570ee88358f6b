import { buildItem, TODAY } from '../../../test/factories';
import { parseSpreadsheet } from '../parseSpreadsheet';
import { reviewImport } from './reviewImport';

function reviewLines(lines, items = []) {
  const sheet = parseSpreadsheet(lines.join('\n'));
  return reviewImport(sheet, items, { destination: 'reserve', today: TODAY });
}

test('unreadable and unmergeable rows are listed together in file order', () => {
  const { skippedRows } = reviewLines(
    ['Name,Amount', 'Rice,2 cans', 'Oats,some'],
    [buildItem()],
  );
  expect(skippedRows).toMatchObject([
    { lineNumber: 2, code: 'unit-mismatch', expectedUnit: 'kg' },
    { lineNumber: 3, code: 'invalid-number' },
  ]);
});

test('a skipped row has no notes', () => {
  const { noteGroups } = reviewLines(
    ['Name,Amount', 'Rice,0.3333 cans'],
    [buildItem()],
  );
  expect(noteGroups).toEqual([]);
});

test('notes are grouped by code and field', () => {
  const { noteGroups } = reviewLines([
    'Name,Amount,Weekly use',
    'Rice,0.3333 kg,0.1111',
    'Oats,0.6667 kg,1',
  ]);
  expect(noteGroups).toMatchObject([
    { code: 'rounded', field: 'quantity', notes: [{}, {}] },
    { code: 'rounded', field: 'weeklyUse', notes: [{}] },
  ]);
});

test('an ambiguous cell is neither a skipped row nor a note', () => {
  const review = reviewLines([
    'Name;Amount;Best before',
    'Rice;1.250 kg;',
    'Oats;2 kg;03/04/2028',
  ]);
  expect(review).toMatchObject({ skippedRows: [], noteGroups: [] });
});

test.each([
  ['', true, false],
  ['pantry', false, true],
])(
  'a location of "%s" gives hasUnassignedStock %s',
  (location, hasUnassignedStock, hasAssignedStock) => {
    const review = reviewLines(['Name,Amount,Location', `Rice,2,${location}`]);
    expect(review).toMatchObject({ hasUnassignedStock, hasAssignedStock });
  },
);
