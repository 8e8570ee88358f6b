import { countDaysBetween, toCalendarDate } from './dates';

test('the tests run eight hours behind UTC in winter', () => {
  expect(new Date(2027, 1, 25).getTimezoneOffset()).toBe(480);
});

test('25 February at 16:56 in UTC−8 is dated 25 February', () => {
  expect(toCalendarDate(new Date('2027-02-25T16:56:00-08:00'))).toBe(
    '2027-02-25',
  );
});

test('a week with a daylight-saving change has seven days', () => {
  expect(countDaysBetween('2027-03-08', '2027-03-15')).toBe(7);
});
