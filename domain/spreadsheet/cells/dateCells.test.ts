import { parseDateCell } from './dateCells';

test.each([
  '2027-03-25',
  '2027-3-25',
  '2027/03/25',
  '20270325',
  '2027-03-25 00:00:00',
  '2027-03-25T23:30:00Z',
  '25/03/2027',
  '3/25/27',
  '3/25/2027 12:00 AM',
  '25.03.2027',
  '25 Mar 2027',
  '25-Mar-27',
  '25th March 2027',
  'Thursday, March 25, 2027',
  '46471',
  '2027-03-25 in 2 months',
  '2027-03-25 3 days ago',
])('reads %s as 25 March 2027', cell => {
  expect(parseDateCell(cell)).toEqual({ value: '2027-03-25' });
});

test.each([
  ['02/2028', '2028-02-29'],
  ['2027-04', '2027-04-30'],
  ['Sept 2027', '2027-09-30'],
  ['June 2027', '2027-06-30'],
  ['Mar-27', '2027-03-31'],
  ["Mar '27", '2027-03-31'],
  ['12/27', '2027-12-31'],
  ['6/45', '2045-06-30'],
  ['2045', '2045-12-31'],
])('reads the period %s as its last day', (cell, value) => {
  expect(parseDateCell(cell)).toEqual({ value, adjustment: 'end-of-period' });
});

test.each(['never', '2999-12-31 Never'])('reads %s as no date', cell => {
  expect(parseDateCell(cell)).toEqual({ value: undefined });
});

test.each([
  'soon',
  '2027-02-30',
  '13/13/2027',
  '25 March',
  '3/4',
  '12/05',
  '12',
])('rejects %s', cell => {
  expect(parseDateCell(cell)).toEqual({ error: 'invalid-date' });
});

test('needs no order when the day equals the month', () => {
  expect(parseDateCell('04/04/2027')).toEqual({ value: '2027-04-04' });
});
