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

/** "9:00 AM" or "09:00", by the device locale. */
export function formatReminderTime({ hour, minute }: Reminder): string {
  return new Date(Date.UTC(1970, 0, 1, hour, minute)).toLocaleTimeString(
    undefined,
    {
      timeZone: 'UTC',
      hour: 'numeric',
      minute: '2-digit',
    },
  );
}
