import type { CalendarDate } from '../common/dates';
import type { EntrySummary } from '../emergency/emergencyBreakdown';
import { compareByName, type Item } from '../items/item';
import { assessStockRisk, type StockRisk } from './rotation';
import { compareStrings } from '../common/text';

export type ExpiringItem = StockRisk & {
  item: Item;
  /** True when `bestBefore` comes from the shelf life and not from a pack. */
  isEstimate: boolean;
};

/** Returns the items with reserve stock past its date or at risk, earliest date first. */
export function findExpiringItems(
  items: readonly Item[],
  today: CalendarDate,
): ExpiringItem[] {
  return items
    .flatMap(item => {
      const risk = item.archived ? null : assessStockRisk(item, today);
      if (!risk) return [];
      const isEstimate = !item.reserveBatches.some(
        batch => batch.bestBefore === risk.bestBefore,
      );
      return { ...risk, item, isEstimate };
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
