import type { Household } from '../domain/household/household';
import type { Reminder } from '../domain/weeks/reminder';
import { formatCount } from './numbers';

/** "2 adults, 1 child". Omits a count of 0. */
export function formatMembers({ adults, children, pets }: Household): string {
  return Object.entries({ adult: adults, child: children, pet: pets })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ');
}

/** Returns the reminder's time on a fixed date, which has no daylight-saving transition. */
export function toTimeOfDay({ hour, minute }: Reminder): Date {
  return new Date(2001, 0, 1, hour, minute);
}

/** "9:00 AM" or "09:00", by the device locale. */
export function formatReminderTime(reminder: Reminder): string {
  return toTimeOfDay(reminder).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
}
