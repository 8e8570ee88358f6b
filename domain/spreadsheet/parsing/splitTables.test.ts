import { parseSpreadsheet } from '../parseSpreadsheet';

const listRows = (text, property) =>
  parseSpreadsheet(text).rows.map(row => [row.name, row[property]]);

test.each([
  ['side by side', 'Item,Qty,,Product,Price,Qty\nRice,5,,Soap,1.5,12'],
  ['side by side with no gap', 'Qty,Item,Qty,Item\n5,Rice,12,Soap'],
  ['of different lengths', 'Item,Qty,,Item,Qty\nRice,5,,,\n,,,Soap,12'],
  ['stacked', 'Item,Qty,Price\nRice,5,2\n\nItem,Price,Qty\nSoap,1.5,12'],
  ['stacked, the second wider', 'Item,Qty\nRice,5\nItem,Cost,Qty\nSoap,2,12'],
])('reads two tables %s', (_description, text) => {
  expect(listRows(text, 'quantity')).toEqual([
    ['Rice', 5],
    ['Soap', 12],
  ]);
});

test('a date stays with its own table', () => {
  const text = 'Item,Qty,,Item,Qty,Expires\nRice,5,,Tuna,12,2029-01-01';
  expect(listRows(text, 'bestBefore')).toEqual([
    ['Rice', undefined],
    ['Tuna', '2029-01-01'],
  ]);
});

test.each([
  'Item,Qty,,Description,Location\nRice,,,Long grain,Shed',
  'Item,Qty,Unit,Kind\nRice,,cans,Food',
])('%j is one table', text => {
  expect(listRows(text, 'quantity')).toEqual([['Rice', 0]]);
});
