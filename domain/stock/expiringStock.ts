import type { CalendarDate } from '../common/dates';
import type { EntrySummary } from '../emergency/emergencyBreakdown';
import { compareByName, type Item } from '../items/item';
import { type BatchRisk, findBatchRisks, findEarliestRisk } from './risk';
import { compareStrings } from '../common/text';

export type ExpiringItem = {
  item: Item;
  risks: BatchRisk[];
  /** The earliest date in `risks`. */
  bestBefore: CalendarDate;
};

/** Returns the items with stock past its date or at risk, earliest date first. */
export function findExpiringItems(
  items: readonly Item[],
  today: CalendarDate,
  eatingStartsOn: CalendarDate = today,
): ExpiringItem[] {
  return items
    .flatMap(item => {
      if (item.archived) return [];
      const risks = findBatchRisks(item, today, eatingStartsOn);
      const bestBefore = findEarliestRisk(risks)?.bestBefore;
      return bestBefore ? { item, risks, bestBefore } : [];
    })
    .sort(
      (left, right) =>
        compareStrings(left.bestBefore, right.bestBefore) ||
        compareByName(left.item, right.item),
    );
}

/** Returns the emergency entries that have expired or expire soon, earliest date first. */
export function findExpiringEntries(
  summaries: readonly EntrySummary[],
): EntrySummary[] {
  return summaries
    .filter(summary => summary.status !== 'inDate')
    .sort((left, right) =>
      compareStrings(left.entry.expires ?? '', right.entry.expires ?? ''),
    );
}
