import {
  listDateInterpretations,
  listNumberInterpretations,
} from './interpretations';

test('an ambiguous date has one interpretation for each order', () => {
  expect(listDateInterpretations('03/04/28 12:00')).toEqual([
    { dateOrder: 'day-first', date: '2028-04-03' },
    { dateOrder: 'month-first', date: '2028-03-04' },
  ]);
});

test.each([
  ['1.250', 1.25, 1250],
  ['$12,500', 12500, 12.5],
  ['3 x 1.500 g', 1.5, 1500],
  ['999.999', 1000, 999999],
  ['１，２５０', 1250, 1.25],
])('%s is %d with a point and %d with a comma', (cell, point, comma) => {
  expect(listNumberInterpretations(cell)).toEqual([
    { decimalSeparator: '.', number: point },
    { decimalSeparator: ',', number: comma },
  ]);
});
