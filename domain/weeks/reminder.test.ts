import { NOW } from '../../test/factories';
import { getNextReminderDate } from './reminder';

test.each([
  [6, 9, new Date(2027, 0, 16, 9)],
  [1, 18, new Date(2027, 0, 11, 18)],
  [1, 12, new Date(2027, 0, 18, 12)],
])(
  'from Monday noon, day %p at hour %p is next on %s',
  (weekDay, hour, expected) => {
    expect(getNextReminderDate({ weekDay, hour, minute: 0 }, NOW)).toEqual(
      expected,
    );
  },
);

test('the local hour holds across a daylight-saving change', () => {
  const reminder = { weekDay: 1, hour: 9, minute: 30 };
  expect(getNextReminderDate(reminder, new Date(2027, 2, 12))).toEqual(
    new Date(2027, 2, 15, 9, 30),
  );
});
