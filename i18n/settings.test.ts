import { buildHousehold } from '../test/factories';
import { formatMembers, formatReminderTime } from './settings';

test.each([
  [{ adults: 1, children: 0, pets: 0 }, '1 adult'],
  [{ adults: 2, children: 3, pets: 1 }, '2 adults, 3 children, 1 pet'],
])('%j is "%s"', (members, expected) => {
  expect(formatMembers(buildHousehold(members))).toBe(expected);
});

test('a reminder time has two minute digits', () => {
  expect(formatReminderTime({ weekDay: 0, hour: 2, minute: 5 })).toMatch(
    /2.05/,
  );
});
