import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';
import type {
  CalorieSummary,
  Completion,
} from '../../../domain/nutrition/calorieDays';
import { formatDays } from '../formatDays';

export function describeCalorieDays(
  { days, hasUncountedStock }: CalorieSummary,
  peopleCount: number,
): string {
  if (days < 1 && hasUncountedStock) return t`Add calories to see your days`;
  if (days === 0) return t`No calories in stock yet`;
  if (days < 1) {
    return plural(peopleCount, {
      one: `Would feed you for under 1 day`,
      other: `Would feed # people for under 1 day`,
    });
  }
  const duration = formatDays(days);
  return hasUncountedStock
    ? plural(peopleCount, {
        one: `Would feed you for at least ${duration}`,
        other: `Would feed # people for at least ${duration}`,
      })
    : plural(peopleCount, {
        one: `Would feed you for about ${duration}`,
        other: `Would feed # people for about ${duration}`,
      });
}

/** The headline once every item is at its goal. */
export const COMPLETION_HEADLINES: Record<Completion, MessageDescriptor> = {
  complete: msg`Goal reached`,
  suppliesOnly: msg`Your supplies are stocked`,
  limitedByShelfLife: msg`Shelf life limits your reserve`,
  tooFewCalories: msg`Your listed foods are stocked`,
};
