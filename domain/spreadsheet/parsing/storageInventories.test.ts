import { parseSpreadsheet } from '../parseSpreadsheet';

const getAmounts = text =>
  parseSpreadsheet(text).rows.map(row => [row.name, row.quantity, row.unit]);

test.each([
  ['Item,Amount needed,Amount I have\nWheat,10,6', 6, undefined],
  ['Item,Qty needed,Qty stored\nWheat,10,6', 6, undefined],
  ['Item,Pounds per person,Pounds on hand\nWheat,150,6', 6, 'lb'],
  ['Item,Container,# of containers,Total lbs\nWheat,Pail,6,210', 6, 'pail'],
  ['Item,Total lbs\nWheat,210', 210, 'lb'],
  ['Item,Total,Cans\nWheat,8.94,6', 6, 'can'],
  ['Item,Pantry,Total qty\nWheat,6,6', 6, undefined],
  ['Item,Quantity (#10 cans),Weight (lbs)\nWheat,6,33', 6, '#10 can'],
  ['Item,Count,Amount,Unit\nWheat,6,25,lb', 150, 'lb'],
  ['Wheat,2050,6', 6, undefined],
])('finds the stock held in %j', (text, quantity, unit) => {
  expect(getAmounts(text)).toEqual([['Wheat', quantity, unit]]);
});

test.each([
  ['Item,Qty\nBEANS & LEGUMES,', 'section'],
  ['Item,Qty\nFruits and vegetables,', 'section'],
  ['Category,Item,Qty\nUnder the stairs,,', 'section'],
  ['Item,Qty\nBreakfast,', 'section'],
  ['Item,Qty\nBathroom,', 'section'],
  ['Item,Qty\nShelf 2,', 'section'],
  ['Item,Qty\nBlack beans,10\nPinto beans,6\nTotal Beans,16', 'total'],
  ['Item,Qty\nRice,10\nRice total,10', 'total'],
  ['Item,Qty\nGrains total,18', 'total'],
  ['Item,Qty\nSubtotal vegetables,18', 'total'],
])('ignores the last line of %j as a %s', (text, code) => {
  expect(parseSpreadsheet(text).ignoredLines).toMatchObject([{ code }]);
});

test.each(['Colgate Total', 'Total Greek yoghurt', 'Mac & cheese'])(
  'keeps %s as an item',
  name => {
    expect(getAmounts(`Item,Qty\n${name},`)).toEqual([[name, 0, undefined]]);
  },
);
