import { floorRatio } from '../../../domain/common/decimal';
import type {
  CalorieSummary,
  Completion,
} from '../../../domain/nutrition/calorieDays';
import { formatCount } from '../../../i18n/numbers';

/** "about 33 days", or "at least 33 days" while some food is not counted. */
export function formatCalorieDays(days: number, isLowerBound: boolean): string {
  const wholeDays = floorRatio(days);
  const dayCount = formatCount(wholeDays, 'day');
  if (isLowerBound) return `at least ${dayCount}`;
  if (days === 0) return dayCount;
  return wholeDays === 0 ? 'under 1 day' : `about ${dayCount}`;
}

export function describeCalorieDays(
  { days, hasUncountedStock }: CalorieSummary,
  peopleCount: number,
): string {
  if (days < 1 && hasUncountedStock) return 'Add calories to see your days';
  if (days === 0) return 'No calories in stock yet';
  const duration = formatCalorieDays(days, hasUncountedStock);
  return peopleCount === 1
    ? `Would feed you for ${duration}`
    : `Would feed ${formatCount(peopleCount, 'person')} for ${duration}`;
}

/** The headline once every item is at its goal. */
export const COMPLETION_HEADLINES: Record<Completion, string> = {
  complete: 'Goal reached',
  suppliesOnly: 'Your supplies are stocked',
  limitedByShelfLife: 'Shelf life limits your reserve',
  tooFewCalories: 'Your listed foods are stocked',
};
