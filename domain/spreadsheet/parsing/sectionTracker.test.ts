import { reviewCsv } from '../../../test/spreadsheets';
import { parseSpreadsheet } from '../parseSpreadsheet';

test.each([
  ['Item,Qty\nShed:\nRice,1\nShelf 2\nOats,1', ['Shed', 'Shelf 2']],
  ['Item,Qty\nBathroom\nSoap,1\nBreakfast\nOats,1', ['Bathroom', undefined]],
  ['Item,Qty\nShed\nGrains\nRice,1\nBaking\nFlour,1', ['Shed', 'Shed']],
  ['Item,Qty,Where\nShed\nRice,1,Loft\nOats,1', ['Loft', 'Shed']],
  ['Shed,,,Loft\nItem,Qty,,Item,Qty\nRice,1,,Oats,1', ['Shed', 'Loft']],
  ['What we keep in the shed\nItem,Qty\nRice,1', [undefined]],
])('the labels in %j give the locations %j', (text, locations) => {
  expect(parseSpreadsheet(text).rows.map(row => row.location)).toEqual(
    locations,
  );
});

test('meat below the label Chest freezer keeps a reserve', () => {
  expect(
    reviewCsv('Item,Qty\nChest freezer\nChicken,10 lb').newItems,
  ).toMatchObject([{ keepsReserve: true, reserveQty: 10 }]);
});
