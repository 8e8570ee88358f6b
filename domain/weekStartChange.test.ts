import { buildHousehold, TODAY } from '../test/factories';
import { reanchorWeeks } from './calendar';
import { getWeekStartChangeDate } from './weekStartChange';

const household = buildHousehold();
const changedHousehold = buildHousehold({
  weekStartDay: 6,
  weekAnchors: reanchorWeeks(household, 6, TODAY),
});

test('an unchanged day has no change date', () => {
  expect(getWeekStartChangeDate(household, 1, TODAY)).toBeNull();
});

test('a change from Monday to Saturday applies on the next Saturday', () => {
  expect(getWeekStartChangeDate(household, 6, TODAY)).toBe('2027-01-16');
});

test.each([
  ['2027-01-15', '2027-01-16'],
  ['2027-01-16', null],
])('on %s, the date of a saved change is %s', (today, expected) => {
  expect(getWeekStartChangeDate(changedHousehold, 6, today)).toBe(expected);
});
