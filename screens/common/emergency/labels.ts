import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { floorRatio } from '../../../domain/common/decimal';
import type { EmergencyItemInput } from '../../../domain/emergency/emergency';
import { formatNumber, formatTimeSpan } from '../../../i18n/numbers';
import { formatDays } from '../formatDays';

export const TYPE_LABELS: Record<
  EmergencyItemInput['type'],
  MessageDescriptor
> = {
  'freeze-dried': msg`Freeze-dried`,
  MRE: msg({
    message: 'MRE',
    comment: 'Meal, ready to eat: a military-style ration',
  }),
  kit: msg`Kit`,
  other: msg({ message: 'Other', context: 'type of emergency food' }),
};

/** Rounds down to a tenth, so that the entries add up to the total beside them: "1.5 days". */
export function formatEntryDays(days: number): string {
  return days < 1
    ? formatDays(days)
    : formatTimeSpan(floorRatio(days * 10) / 10, 'day');
}

export function formatPeopleCount(peopleCount: number): string {
  return plural(peopleCount, { one: `# person`, other: `# people` });
}

/** "1 × 4 people × 30 days". */
export function formatServings(entry: EmergencyItemInput): string {
  return [
    formatNumber(entry.units),
    formatPeopleCount(entry.peoplePerUnit),
    formatTimeSpan(entry.daysPerUnit, 'day'),
  ].join(' × ');
}
