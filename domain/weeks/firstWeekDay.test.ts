import { getFirstWeekDay, listWeekDays } from './firstWeekDay';

test.each([
  ['US', 0],
  ['MX', 0],
  ['GB', 1],
  ['DE', 1],
  ['EG', 6],
])('in %s a week starts on day %i', (regionCode, expected) => {
  expect(getFirstWeekDay(regionCode)).toBe(expected);
});

test('the days are listed from the first one', () => {
  expect(listWeekDays('DE')).toEqual([1, 2, 3, 4, 5, 6, 0]);
});
