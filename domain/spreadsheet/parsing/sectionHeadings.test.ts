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
  ['Salt,2\nBeans,\nPinto,10\nBlack,4', ['Beans']],
  ['OIL,\nCrisco,2\nLAIT,\nRégilait,4', ['OIL', 'LAIT']],
  ['GRAINS,\nWheat,2\nTVP,\nRice,10', ['GRAINS']],
  ['CANNED GOODS,\nCorn,4\nSPAM,\nPeas,6', ['CANNED GOODS']],
  ['CLEANING,\nBleach,2\nWD-40,\nWindex,1', ['CLEANING']],
  ['GRAINS,\nWheat,2\n\nTVP,\nBeef flavor,10', ['GRAINS', 'TVP']],
  ['Grains,\nWheat,2\n\nEssentials,\nYeast,1', ['Grains', 'Essentials']],
  ['Grains,\n\nWheat,2\n\nRice,\n\nOats,1', ['Grains']],
  ['Grains,\nWheat,2\n\nRice,4\n\nOats,\nCorn,1', ['Grains']],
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
  'TVP,\nRice,10',
  'Salt,2\n\nTVP,\nRice,10',
  'Salt,2\nSPAM,\nSpam lite,3\nTuna,6',
  'Chicken,\nChicken broth,6\nChicken noodle soup,4',
  'Flour,\nRice,10\nCorn,4',
  'Soup,\nChicken,10\nTomatoes,4',
  'Frozen vegetables,\nRice,10',
])('every row of %j is an item', rows => {
  expect(listSections(rows)).toEqual([]);
});

test('a name in capitals is an item where only sections follow an empty line', () => {
  const rows = 'GRAINS,\nWheat,2\n\nCANNED GOODS,\nCorn,4\nSPAM,\nPeas,6';
  expect(listSections(rows)).toEqual(['GRAINS', 'CANNED GOODS']);
});

test('a heading that starts with Canned makes its rows canned', () => {
  const text = 'Item,Qty\nCanned vegetables,\nCorn,12\n\nBaking,\nYeast,1';
  expect(parseSpreadsheet(text).rows.map(row => row.sectionCategory)).toEqual([
    'Canned',
    'Baking',
  ]);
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

test.each([
  'No.,Item,Qty\n1,BASEMENT,\n2,Wheat,2\n3,MILK,\n4,Nido,10',
  'Item,Qty,Notes\nBASEMENT,,North wall\nWheat,2,\nMILK,,Rotate\nNido,10,',
  'Item,Qty,Total cost\nBASEMENT,,$0.00\nWheat,2,$30\nMILK,,$0.00\nNido,10,$90',
])('the other cells of the headings in %j do not make them items', text => {
  expect(parseSpreadsheet(text).rows).toMatchObject([
    { name: 'Wheat', location: 'BASEMENT' },
    { name: 'Nido' },
  ]);
});

test.each([
  ['RICE,\nWhite,50\nFLOUR,\nWhite,25', ['White rice', 'White flour']],
  ['Beans:,\nPinto,10\nBlack,4', ['Pinto beans', 'Black beans']],
  ['CANNED GOODS,\nBEANS,\nBlack,4', ['Black beans']],
  ['RICE,\nBrown rice,5\nCandles,4', ['Brown rice', 'Candles']],
  ['GRAINS,\nWheat,5\nFISH,\nTuna,4', ['Wheat', 'Tuna']],
  ['SUGARS,\nBrown,5', ['Brown sugars']],
  ['Soups,\nTomato,6\nCrackers,2', ['Tomato soup', 'Crackers']],
  ['Oils,\nOlive,1\nShortening,2', ['Olive oil', 'Shortening']],
  ['FLOUR,\nWhite,25\nRice,10', ['White flour', 'Rice']],
  ['RICE,\nWhite,50\nSnacks,\nBrown,4', ['White rice', 'Brown']],
])('the headings of %j give the names %j', (rows, expectedNames) => {
  expect(
    parseSpreadsheet(`Item,Qty\n${rows}`).rows.map(row => row.name),
  ).toEqual(expectedNames);
});
