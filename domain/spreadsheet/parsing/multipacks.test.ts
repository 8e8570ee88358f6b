import { reviewCsv } from '../../../test/spreadsheets';
import { getItemNutrients } from '../../nutrition/itemNutrients';

const importBeans = (headings, cells) =>
  reviewCsv(`Item,${headings}\nBlack beans,${cells}`);

const listNotes = ({ noteGroups }) =>
  noteGroups.map(({ field, code }) => `${field} ${code}`);

test.each([
  ['Cases,Cans per case', '2,12', 24, 'can'],
  ['# of cases,Cans/case', '1.5,24', 36, 'can'],
  ['Cans per case,Cases on hand', '12,2', 24, 'can'],
  ['Cases,#10 cans per case', '2,6', 12, '#10 can'],
  ['Cases,Cans per case,Size', '2,6,#10', 12, '#10 can'],
  ['Cases,Per case,Unit', '2,12,cans', 24, 'can'],
  ['Qty,Per pack,Unit', '3,4,cans', 12, 'can'],
  ['Qty,Per pack,Unit', '3,2,kg', 6, 'kg'],
  ['Qty,Per case,Unit', '2,12,cases', 24, 'can'],
  ['Cases,Per case,Loose cans', '2,12,5', 29, 'can'],
  ['Cases,Case size', '2,12 cans', 24, 'can'],
  ['Cases,Units per case', '2,12', 24, 'can'],
  ['Boxes,Jars per box', '2,6', 12, 'jar'],
  ['Qty,Unit,Cans per case', '2,cases,12', 24, 'can'],
  ['Qty,Unit,Cans per case', '5,cans,12', 5, 'can'],
  ['Pantry,Reserve,Cans per case', '0,2 cases,12', 24, 'can'],
  ['Cases,Cans per case,Loose cans', '2,12,5', 29, 'can'],
  ['Cases,Cans per case,Singles', '2,12,5', 29, 'can'],
  ['Cases,Cans per case,Cans', '2,12,5', 29, 'can'],
  ['Cases,Cans per case,Cans', '2,12,24', 24, 'can'],
  ['Cases,Cans per case,Total cans', '2,12,29', 29, 'can'],
  ['Cases,Cans per case,Total cans', '2,12,', 24, 'can'],
  ['Cases,Per case,Total cans', '2,12,29', 29, 'can'],
  ['Cases,Per case,Cans', '2,12,29', 29, 'can'],
  ['Cases,"Cans\nper case"', '2,12', 24, 'can'],
  ['Cases,Cans in case', '2,12', 24, 'can'],
  ['Cases,Cans in a case,Oz per can', '2,12,15', 24, 'can'],
  ['Cases,# per case', '2,12', 24, 'can'],
  ['Cases,No. per case', '2,12', 24, 'can'],
  ['Cases,Pack size', '2,12', 24, 'can'],
  ['Cases,Pack size', '2,25 lb', 50, 'lb'],
  ['Qty in cases', '2', 2, 'case'],
  ['Cases,Size', '2,15 oz', 2, 'case'],
  ['Cases,Oz per can', '2,15', 2, 'case'],
  ['Cases,Lbs per bag', '2,20', 2, 'case'],
  ['Cases,Size', '2,25 lb', 50, 'lb'],
  ['Cases,Cans per case', '2,', 2, 'case'],
  ['Cases', '2', 2, 'case'],
  ['Pails', '2', 2, 'pail'],
])('%j with %j is %d %s', (headings, cells, reserveQty, unit) => {
  expect(importBeans(headings, cells).newItems).toMatchObject([
    { reserveQty, unit },
  ]);
});

test('a row without a total of cans counts its cases', () => {
  const review = importBeans('Cases,Cans per case,Cans', '2,12,24\nCorn,1,12,');
  expect(review.newItems.map(item => item.reserveQty)).toEqual([24, 12]);
});

test('the calories of lentils follow the size of one unnamed part of a case', () => {
  const [item] = reviewCsv(
    'Item,Cases,Per case,Size\nLentils,2,12,15 oz',
  ).newItems;
  expect(item).toMatchObject({ reserveQty: 360, unit: 'oz', packSize: 180 });
  // Dry lentils have 100 kcal in an ounce.
  expect(getItemNutrients(item).perUnit.kcal).toBeLessThan(30);
});

test.each([
  ['Cases,Cans per case,Price per can', '2,12,0.89', 12, 10.68],
  ['Cans,Pack size,Cost per can', '8,4,0.50', 4, 2],
  ['Cans,Price per can', '8,0.50', 1, 0.5],
  ['Packs,Pack size,Price per pack', '8,4,3', 4, 3],
])('%j with %j is a pack of %d for %d', (headings, cells, size, price) => {
  const review = importBeans(headings, cells);
  expect(review.newItems).toMatchObject([{ packSize: size, packPrice: price }]);
  expect(listNotes(review)).toEqual([]);
});

test('a price per case is the price of a pack of its cans', () => {
  const review = importBeans('Cases,Cans per case,Price per case', '2,12,10');
  expect(review.newItems).toMatchObject([{ packSize: 12, packPrice: 10 }]);
  expect(listNotes(review)).toEqual([]);
});

test.each([
  ['Cases,Cans per case,Price', '2,12,1', 'packSize pack-size-assumed'],
  ['Cases,Cans per case', '2,dozen', 'packSize invalid-number'],
  ['Cases,Cans per case,Size', '2,,15 oz', 'size unit-mismatch'],
  ['Cases,Size', '2,15 oz', 'size unit-mismatch'],
  ['Qty,Cans per case', '2,12', 'unit unit-assumed'],
])('%j with %j has the note %j', (headings, cells, expectedNote) => {
  expect(listNotes(importBeans(headings, cells))).toEqual([expectedNote]);
});

test('another figure per container does not multiply the stock', () => {
  const review = importBeans('Cans,Protein per can,Days per case', '2,7,30');
  expect(review.newItems).toMatchObject([{ reserveQty: 2, packSize: 1 }]);
});
