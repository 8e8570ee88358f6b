import type { ForecastStatus } from '../../../domain/reserve/forecast';
import { formatCount } from '../../../i18n/numbers';

/** The headline of each forecast that has no date and is not finished. */
export const UNDATED_HEADLINES: Record<
  Exclude<ForecastStatus, 'onTrack' | 'goalReached'>,
  string
> = {
  noGoal: 'A little extra, every week',
  noPrices: 'Add prices to see your date',
  noBudget: 'Set a budget to see your date',
  beyondLimit: 'More than ten years away',
};

export function describeUnpricedItems(itemCount: number): string {
  return `Leaves out ${formatCount(itemCount, 'item')} with no price`;
}
