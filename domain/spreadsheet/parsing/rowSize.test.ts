import { parseSpreadsheet } from '../parseSpreadsheet';
import { planImport } from '../planning/planImport';

const SETTINGS = { destination: 'reserve', today: '2027-01-10' };

function importRice(headings, cells, options) {
  const sheet = parseSpreadsheet(`Item,${headings}\nRice,${cells}`, options);
  const [item] = planImport(sheet.rows, [], SETTINGS).newItems;
  return {
    stock: `${item.pantryQty + item.reserveQty} ${item.unit}`,
    questionIds: sheet.questions.map(({ id }) => id),
    noteCodes: sheet.notes.map(({ code }) => code),
  };
}

describe.each([
  ['Bags,Weight', '4,25 lb', 100, 25],
  ['Bags,Weight (lb)', '3,100', 300, 100],
  ['Bags,Lbs', '4,25', 100, 25],
  ['Qty,Unit,Weight', '4,bags,25 lb', 100, 25],
  ['Qty,Weight', '3,100 lb', 300, 100],
  ['Qty,Weight,Unit', '4,25,lb', 100, 25],
  ['Pantry,Reserve,Unit,Weight', '1,3,bags,20 lb', 80, 20],
  ['Basement,Garage,Unit,Weight', '1,3,bags,20 lb', 80, 20],
  ['Cases,Bags per case,Loose bags,Weight', '2,4,2,5 lb', 50, 5],
  ['Bags,Buckets,Lbs', ',4,25', 100, 25],
  ['Bags,Wt.', '4,25 lb', 100, 25],
  ['Qty,Unit,Weight', '2,case of 12,2 lb', 48, 2],
])('%j with %j', (headings, cells, containerPounds, totalPounds) => {
  test('asks what the weight is for', () => {
    expect(importRice(headings, cells).questionIds).toEqual(['weightBasis']);
  });

  test.each([
    ['container', containerPounds],
    ['total', totalPounds],
  ])('with the answer %j is %d lb', (weightBasis, pounds) => {
    expect(importRice(headings, cells, { weightBasis })).toMatchObject({
      stock: `${pounds} lb`,
      questionIds: [],
    });
  });
});

test('the weight of one case is divided among its bags', () => {
  const options = { weightBasis: 'case' };
  const result = importRice('Cases,Bags per case,Weight', '2,4,20 lb', options);
  expect(result.stock).toBe('40 lb');
});

test.each([
  ['Bags,Weight', '1,25 lb', '25 lb'],
  ['Bags,Weight', '4,25 lb each', '100 lb'],
  ['Bags,Weight', '4,100 lb total', '100 lb'],
  ['Bags,Net weight', '4,25 lb', '100 lb'],
  ['Bags,Lbs per bag', '4,25', '100 lb'],
  ['Buckets,Weight per bucket (lb)', '4,25', '100 lb'],
  ['Bags,Weight (lb),Total weight', '4,25,100', '100 lb'],
  ['Bags,Total weight (lb)', '3,100', '100 lb'],
  ['Bags,Total lbs', '4,100', '100 lb'],
  ['Cases,Bags per case,Lbs per case', '2,4,20', '40 lb'],
  ['Total weight', '100 lb', '100 lb'],
  ['Bags,Lbs each', '4,25', '100 lb'],
  ['Bags,Net wt.', '4,25 lb', '100 lb'],
  ['Bags,Bag size (lb)', '4,25', '100 lb'],
  ['Bags,Total lbs', ',100', '100 lb'],
  ['Bags,Lbs each,Total lbs', '2,,70', '70 lb'],
  ['Bags,Size,Total weight', ',,20 lb', '20 lb'],
  ['Cans,Lbs', ',50', '50 lb'],
  ['Qty,Unit,Weight', ',bags,50 lb', '50 lb'],
  ['Qty,Unit,Total weight', ',lb,50', '50 lb'],
  ['Bags,Total lbs', '0,0', '0 bag'],
  ['Bags,Net weight', ',25 lb', '0 lb'],
  ['Bags,Buckets,Total lbs', ',4,140', '140 lb'],
  ['Bags,Buckets,Total lbs', '1,1,45', '45 lb'],
  ['Basement,Garage,Unit,Total weight', '1,3,bags,100 lb', '100 lb'],
  ['Qty,Unit,Weight', '10,lb,10 lb', '10 lb'],
  ['Qty,Weight', '4 bags of 25 lb,100 lb', '100 lb'],
])('%j with %j is %s, with no question', (headings, cells, stock) => {
  expect(importRice(headings, cells)).toMatchObject({ stock, questionIds: [] });
});

test('a weight without a unit is left out with a note', () => {
  expect(importRice('Bags,Weight', '4,25')).toEqual({
    stock: '4 bag',
    questionIds: [],
    noteCodes: ['missing-unit'],
  });
});

test('the weight of one container is no stock when the count is blank', () => {
  const options = { weightBasis: 'container' };
  expect(importRice('Bags,Weight', ',25 lb', options).stock).toBe('0 lb');
});
