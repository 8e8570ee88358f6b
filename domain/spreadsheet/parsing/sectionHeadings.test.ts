import { parseSpreadsheet } from '../parseSpreadsheet';

const listSections = rows =>
  parseSpreadsheet(`Item,Qty\n${rows}`).ignoredLines.map(
    ({ text }) => text.split(',')[0],
  );

test.each([
  ['MILK,\nPowdered milk,10', ['MILK']],
  ['MILK,\nNido,10', ['MILK']],
  ['MILK,\nNido,\nCarnation,4', ['MILK']],
  ['Salt,2\nRICE,\nRice,10', ['RICE']],
  ['Salt,2\n\nMILK,\nNido,10', ['MILK']],
  ['GRAINS,\nWheat,2\nMILK,\nNido,10', ['GRAINS', 'MILK']],
  ['SALT,2\nMILK,\nPOWDERED MILK,10\nEVAPORATED MILK,4', ['MILK']],
  ['Salt,2\nMilk,\nMilk powder,10\nEvaporated milk,4', ['Milk']],
  ['Salt,2\n\nMilk,\nPowdered milk,10', ['Milk']],
])('the sections of %j are %j', (rows, expectedSections) => {
  expect(listSections(rows)).toEqual(expectedSections);
});

test.each([
  'Milk,\nRice,10',
  'Rice,\nBrown rice,10\nSalt,2',
  'Rice,\nRice,10\nRice,5',
  'Salt,2\nTVP,\nRice,10',
  'Salt,2\nTVP,\nRice,10\nMSG,\nOats,1',
  'MILK,\nRICE,10',
  'MILK,0\nPowdered milk,10',
  'Salt,2\n\nMILK,',
  'TVP,\nRice,\nSalt,',
])('every row of %j is an item', rows => {
  expect(listSections(rows)).toEqual([]);
});

test('a name in capitals is an item where only sections follow an empty line', () => {
  const rows = 'GRAINS,\nWheat,2\n\nCANNED GOODS,\nCorn,4\nSPAM,\nPeas,6';
  expect(listSections(rows)).toEqual(['GRAINS', 'CANNED GOODS']);
});

test('a food name as a heading ends the previous section', () => {
  const text = 'Item,Qty\nCANNED GOODS,\nCorn,4\nBEANS,\nPinto beans,25 lb';
  expect(parseSpreadsheet(text).rows.map(row => row.sectionCategory)).toEqual([
    'Canned',
    undefined,
  ]);
});

test('food names directly below a category are its subheadings', () => {
  const text = 'Item,Qty\nCANNED GOODS,\nBEANS,\nPinto,4\nCORN,\nSweet corn,6';
  expect(parseSpreadsheet(text).rows.map(row => row.sectionCategory)).toEqual([
    'Canned',
    'Canned',
  ]);
});
