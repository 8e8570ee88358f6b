import { migrateReceipts } from './migrateReceipts';

const LAST_INSTANT = '2027-03-01T12:00:00.000Z';

const createList = (confirmedOn, keys) => ({
  id: 'list',
  status: 'confirmed',
  weekStart: confirmedOn,
  confirmedOn,
  lines: [
    { itemId: 'rice', name: 'Rice', unit: 'kg', packSize: 2, checked: true },
  ],
  receipts: [
    {
      lines: keys.map(key => ({ key, price: 2 })),
      totals: [],
      purchases: [{ itemId: 'rice', packCount: 3 }],
    },
  ],
});

const migrateList = list =>
  migrateReceipts({ confirmedLists: [list], openList: null }, LAST_INSTANT);

test.each([
  [
    'are shared between its lines',
    ['rice', 'jam', 'basmati'],
    [2, undefined, 1],
  ],
  ['get a line when none matches', ['zorbo'], [undefined, 3]],
])('the packs of an item %s', (_name, keys, expectedCounts) => {
  const [{ lines }] = migrateList(createList('2027-02-20', keys));
  expect(lines.map(line => line.packs?.count)).toEqual(expectedCounts);
  expect(lines.at(-1)).toMatchObject({ listId: 'list', isConfirmed: true });
});

test('a receipt older than eight weeks is left out', () => {
  expect(migrateList(createList('2026-12-20', ['rice']))).toEqual([]);
});
