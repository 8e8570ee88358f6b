import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import type { ForecastStatus } from '../../../domain/reserve/forecast';

/** The headline of each forecast that has no date and is not finished. */
export const UNDATED_HEADLINES: Record<
  Exclude<ForecastStatus, 'onTrack' | 'goalReached'>,
  MessageDescriptor
> = {
  noGoal: msg`A little extra, every week`,
  noPrices: msg`Add prices to see your date`,
  noBudget: msg`Set a budget to see your date`,
  beyondLimit: msg`More than ten years away`,
};

export function describeUnpricedItems(itemCount: number): string {
  return plural(itemCount, {
    one: `Leaves out # item with no price`,
    other: `Leaves out # items with no price`,
  });
}
