import { getCoverage } from '../reserve/goal';
import type { Household } from '../household/household';
import {
  compareByName,
  getNormalizedName,
  type Item,
  sortByCategory,
} from './item';
import { hasStockIn, type LocationFilter } from '../stock/locations';
import { createSearchPredicate } from '../common/text';

export const ITEM_ORDERS = ['category', 'name', 'coverage'] as const;
export type ItemOrder = (typeof ITEM_ORDERS)[number];

export type ItemEntry = {
  type: 'item';
  key: string;
  item: Item;
  normalizedName: string;
  /** Null for an item without a goal. */
  coverage: number | null;
};

export type InventoryEntry =
  ItemEntry | { type: 'heading'; key: string; category: string };

/** Above every coverage, so that items without a goal sort last. */
const NO_GOAL_RANK = 2;

function compareByCoverage(left: ItemEntry, right: ItemEntry): number {
  return (left.coverage ?? NO_GOAL_RANK) - (right.coverage ?? NO_GOAL_RANK);
}

/** Does the work that does not depend on the search text. */
export function sortInventory(
  items: readonly Item[],
  household: Household,
  order: ItemOrder,
): ItemEntry[] {
  const sortedItems =
    order === 'category'
      ? sortByCategory(items)
      : [...items].sort(compareByName);
  const entries = sortedItems.map((item): ItemEntry => ({
    type: 'item',
    key: item.id,
    item,
    normalizedName: getNormalizedName(item.name),
    coverage: getCoverage(item, household),
  }));
  return order === 'coverage'
    ? entries.sort(
        (left, right) =>
          compareByCoverage(left, right) ||
          compareByName(left.item, right.item),
      )
    : entries;
}

/** Keeps the entries whose name matches `query`. In category order, a heading precedes each category. */
export function filterInventory(
  sortedEntries: readonly ItemEntry[],
  query: string,
  order: ItemOrder,
): InventoryEntry[] {
  const matchesQuery = createSearchPredicate(query);
  const matches = sortedEntries.filter(entry =>
    matchesQuery(entry.normalizedName),
  );
  if (order !== 'category') return matches;

  const entries: InventoryEntry[] = [];
  let previousCategory: string | undefined;
  for (const entry of matches) {
    const { category } = entry.item;
    if (category !== previousCategory) {
      entries.push({ type: 'heading', key: `heading/${category}`, category });
      previousCategory = category;
    }
    entries.push(entry);
  }
  return entries;
}

/** With a location, keeps the entries that have stock there. */
export function filterByLocation(
  entries: readonly ItemEntry[],
  location: LocationFilter,
): readonly ItemEntry[] {
  return location === undefined
    ? entries
    : entries.filter(entry => hasStockIn(entry.item, location));
}
