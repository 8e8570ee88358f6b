import { createPickerDate } from './reminderPickerDate';

const REMINDER = { weekDay: 1, hour: 2, minute: 30 };

test('the time is on today’s date', () => {
  expect(createPickerDate(REMINDER, '2027-01-11')).toEqual(
    new Date(2027, 0, 11, 2, 30),
  );
});

test('a day with a daylight-saving transition is skipped', () => {
  expect(createPickerDate(REMINDER, '2027-03-14')).toEqual(
    new Date(2027, 2, 15, 2, 30),
  );
});
