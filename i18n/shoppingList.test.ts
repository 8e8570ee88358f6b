import { buildItem } from '../test/factories';
import { createLine } from '../domain/shopping/shoppingLine';
import { arrangeForShop, groupByAisle } from '../domain/shopping/aisles';
import {
  formatBoughtPacks,
  formatItemPacks,
  formatListText,
  formatShopText,
} from './shoppingList';

const buildLine = (overrides, group = 'regular', packs = 1) =>
  createLine(buildItem(overrides), group, packs);

const createList = (lines, oneOffLines = []) => ({
  weekStart: '2027-01-11',
  status: 'open',
  lines,
  oneOffLines,
});

const formatLines = (lines, currency = 'USD') =>
  formatListText(createList(lines), groupByAisle(lines, [], []), currency);

test.each([
  [1, 2, 'L', '2 L pack'],
  [4, 2, 'L', '4 × 2 L'],
  [1, 12, 'piece', 'Pack of 12 pieces'],
  [2, 12, 'piece', '2 × 12 pieces'],
  [1, 1, 'loaf', '1 loaf'],
  [3, 1, 'loaf', '3 loaves'],
])('formats %d packs of %d %s as "%s"', (packs, packSize, unit, expected) => {
  const line = buildLine({ packSize, unit }, 'regular', packs);
  expect(formatBoughtPacks(line)).toBe(expected);
});

test('the list text has both groups, the checks and the total', () => {
  const milk = { name: 'Milk', unit: 'L', packSize: 2, packPrice: 2.19 };
  const lines = [
    { ...buildLine(milk, 'regular', 4), checked: true },
    buildLine({}, 'extra', 3),
  ];
  expect(formatLines(lines).split('\n')).toEqual([
    'Shopping list · week of January 11',
    '',
    'Regular · $8.76',
    '[x] Milk · 4 × 2 L · $8.76',
    '',
    'Reserve extra · $6.00',
    '[ ] Rice · 3 × 1 kg · $6.00',
    '',
    'Total $14.76',
  ]);
});

test('the list text marks the total as incomplete when a line has no price', () => {
  const text = formatLines([
    buildLine({}),
    buildLine({ name: 'Oats', packPrice: 0 }),
  ]);
  expect(text).toContain('[ ] Oats · 1 kg pack · No price');
  expect(text).toContain('Total at least $2.00 · 1 price missing');
});

test('the list text gives no total when no line has a price', () => {
  expect(formatLines([buildLine({ packPrice: 0 })])).toContain('No total');
});

test('the list text omits a line of 0 packs and its empty group', () => {
  const text = formatLines([
    buildLine({}),
    { ...buildLine({ name: 'Oats' }, 'extra'), boughtPacks: 0 },
  ]);
  expect(text).not.toMatch(/Oats|Reserve extra/);
});

test('the list text uses the decimals of the currency', () => {
  const text = formatLines([buildLine({ packPrice: 500 })], 'JPY');
  expect(text).toMatch(/Total ¥500$/);
});

test('two sizes of one item are named apart', () => {
  const lines = [
    buildLine({}, 'regular', 2),
    buildLine({ packSize: 5 }, 'extra'),
  ];
  expect(formatItemPacks(lines)).toBe('2 × 1 kg + 5 kg pack');
});

test('the shop text has each visible item once under its aisle, then the one-offs and what to take from the reserve', () => {
  const lines = [
    buildLine({}),
    buildLine({}, 'extra', 3),
    { ...buildLine({ name: 'Oats' }), checked: true },
    { ...buildLine({ name: 'Pasta' }), source: 'reserve' },
  ];
  const oneOffLines = [{ id: 'cake', name: 'Cake', price: 12, checked: false }];
  const layout = arrangeForShop(
    groupByAisle(lines, [buildItem()], []),
    oneOffLines,
    true,
  );
  expect(
    formatShopText(createList(lines, oneOffLines), layout, 'USD').split('\n\n'),
  ).toEqual([
    'Shopping list · week of January 11',
    'Grains\n[ ] Rice · 4 × 1 kg · $8.00',
    'One-offs\n[ ] Cake · $12.00',
    'Take from reserve\n[ ] Pasta · 1 kg pack',
    'Total $22.00',
  ]);
});
