import { reviewCsv } from '../../../test/spreadsheets';
import { parseSpreadsheet } from '../parseSpreadsheet';

test('a column for each location gives the stock in each', () => {
  const text =
    'Item,Unit,Pantry,Basement,Garage,Total\nTuna,cans,2,10,4,16\nRice,kg,,5,,5';
  expect(parseSpreadsheet(text).rows).toMatchObject([
    { name: 'Tuna', unit: 'can', stock: { pantry: 2 } },
    { name: 'Tuna', quantity: 10, location: 'Basement' },
    { name: 'Tuna', quantity: 4, location: 'Garage' },
    { name: 'Rice', quantity: 5, location: 'Basement' },
  ]);
});

test('a column for each container gives each row its unit', () => {
  expect(reviewCsv('Item,Cans,Jars\nTuna,6,\nJam,,4').newItems).toMatchObject([
    { name: 'Tuna', unit: 'can', reserveQty: 6 },
    { name: 'Jam', unit: 'jar', reserveQty: 4 },
  ]);
});

test('containers of one item that do not convert are reported', () => {
  expect(
    reviewCsv('Item,#10 cans,Buckets\nWheat,6,2').skippedRows,
  ).toMatchObject([{ code: 'unit-mismatch' }]);
});

test('a table with its own quantity column is read as it is', () => {
  expect(
    parseSpreadsheet('Item,Qty,Cans,Jars\nTuna,10,6,4').rows,
  ).toMatchObject([{ quantity: 10 }]);
});

test.each([
  ['Item,Bags,Buckets\nWheat,,4', { quantity: 4, unit: 'bucket' }],
  ['Item,Garage,Basement\nWheat,,4', { quantity: 4, location: 'Basement' }],
])('an empty column in %j does not hide the stock in another', (text, row) => {
  expect(parseSpreadsheet(text).rows).toMatchObject([row]);
});

test('a reserve column beside the locations counts once', () => {
  expect(
    reviewCsv('Item,Pantry,Kitchen,Reserve\nTuna,2,1,10').newItems,
  ).toMatchObject([{ pantryQty: 3, reserveQty: 10 }]);
});
