import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { z } from 'zod';
import { DAYS_PER_WEEK } from '../common/dates';
import { WEEK_DAYS } from '../household/household';

export const reminderSchema = z.object({
  weekDay: z.literal(WEEK_DAYS),
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
});

export type Reminder = z.infer<typeof reminderSchema>;

/** Returns the first occurrence after `now`, in local time. */
export function getNextReminderDate(reminder: Reminder, now: Date): Date {
  const getOccurrence = (dayCount: number) =>
    set(addDays(now, dayCount), {
      hours: reminder.hour,
      minutes: reminder.minute,
      seconds: 0,
      milliseconds: 0,
    });
  const dayCount =
    (reminder.weekDay - now.getDay() + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const occurrence = getOccurrence(dayCount);
  return occurrence > now
    ? occurrence
    : getOccurrence(dayCount + DAYS_PER_WEEK);
}
