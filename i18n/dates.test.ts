import {
  formatDateRange,
  formatShortDate,
  formatTime,
  formatWeekDay,
} from './dates';
import { activateLocale } from './locale';

const activateTag = tag => activateLocale([tag], tag.slice(-2));

test.each([
  ['en-US', 'January 11 – 17'],
  ['en-GB', '11 – 17 January'],
  ['de-DE', '11. – 17. Januar'],
  ['es-ES', '11 – 17 de enero'],
  ['fr-FR', '11 – 17 janvier'],
])('in %s a week within one month reads %p', (tag, expected) => {
  activateTag(tag);
  expect(formatDateRange('2027-01-11', '2027-01-17')).toBe(expected);
});

test('a week across two months names both', () => {
  expect(formatDateRange('2026-12-28', '2027-01-03')).toBe(
    'December 28 – January 3',
  );
});

test.each([
  ['2027-03-01', 'Mar 1'],
  ['2028-03-01', 'Mar 1, 2028'],
])('in 2027, %s reads %p', (date, expected) => {
  expect(formatShortDate(date, '2027-01-11')).toBe(expected);
});

test('week day 0 is Sunday', () => {
  expect([0, 6].map(formatWeekDay)).toEqual(['Sunday', 'Saturday']);
});

test.each([
  ['en-US', /^2:05\sPM$/],
  ['de-DE', /^14:05$/],
])('in %s a time matches %p', (tag, expected) => {
  activateTag(tag);
  expect(formatTime({ hour: 14, minute: 5 })).toMatch(expected);
});
