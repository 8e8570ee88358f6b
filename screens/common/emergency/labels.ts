import { floorRatio } from '../../../domain/common/decimal';
import type { EmergencyItemInput } from '../../../domain/emergency/emergency';
import { formatCount, formatNumber } from '../../../i18n/numbers';

export const TYPE_LABELS: Record<EmergencyItemInput['type'], string> = {
  'freeze-dried': 'Freeze-dried',
  MRE: 'MRE',
  kit: 'Kit',
  other: 'Other',
};

/** Rounds down: "40 days", or "under 1 day" for part of a day. */
export function formatDays(days: number): string {
  const wholeDays = floorRatio(days);
  return wholeDays === 0 && days > 0
    ? 'under 1 day'
    : formatCount(wholeDays, 'day');
}

/** Rounds down to a tenth, so that the entries add up to the total beside them: "1.5 days". */
export function formatEntryDays(days: number): string {
  return days < 1
    ? formatDays(days)
    : formatCount(floorRatio(days * 10) / 10, 'day');
}

/** "1 × 4 people × 30 days". */
export function formatServings(entry: EmergencyItemInput): string {
  return [
    formatNumber(entry.units),
    formatCount(entry.peoplePerUnit, 'person'),
    formatCount(entry.daysPerUnit, 'day'),
  ].join(' × ');
}
