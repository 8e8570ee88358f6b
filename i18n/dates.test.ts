import { formatDateRange, formatShortDate } from './dates';

test.each([
  ['2027-01-11', '2027-01-17', '11 – 17 January'],
  ['2026-12-28', '2027-01-03', '28 December – 3 January'],
])('%s to %s reads %p', (start, end, expected) => {
  expect(formatDateRange(start, end)).toBe(expected);
});

test.each([
  ['2027-03-01', '1 Mar'],
  ['2028-03-01', '1 Mar 2028'],
])('in 2027, %s reads %p', (date, expected) => {
  expect(formatShortDate(date, '2027-01-11')).toBe(expected);
});
