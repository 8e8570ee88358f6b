import { z } from 'zod';
import { groupBy } from '../common/sections';
import { compareStrings } from '../common/text';
import { DEFAULT_CATEGORY, getCategoryRank } from '../items/categories';
import { getNormalizedName, type Item, itemInputSchema } from '../items/item';
import {
  indexItemsById,
  type OperationContext,
  patchHousehold,
  type Records,
} from '../records';
import type { ShoppingLine } from './shoppingLine';

/** The lines of one category. Each element of `lineGroups` holds the lines of one item. */
export type Aisle = { category: string; lineGroups: ShoppingLine[][] };

/** Categories in `categoryOrder` come first, and the others follow in their default order. */
export function sortCategories(
  categories: Iterable<string>,
  categoryOrder: readonly string[],
): string[] {
  const indexes = new Map(categoryOrder.map((name, index) => [name, index]));
  const getIndex = (name: string) => indexes.get(name) ?? indexes.size;
  return [...new Set(categories)].sort(
    (left, right) =>
      getIndex(left) - getIndex(right) ||
      getCategoryRank(left) - getCategoryRank(right) ||
      compareStrings(left, right),
  );
}

/** Groups lines by category in the user's order, then by item in name order. */
export function groupByAisle(
  lines: readonly ShoppingLine[],
  items: readonly Item[],
  categoryOrder: readonly string[],
): Aisle[] {
  const itemsById = indexItemsById(items);
  const linesByCategory = groupBy(
    [...lines].sort((left, right) =>
      compareStrings(
        getNormalizedName(left.name),
        getNormalizedName(right.name),
      ),
    ),
    line => itemsById.get(line.itemId)?.category ?? DEFAULT_CATEGORY,
  );
  return sortCategories(linesByCategory.keys(), categoryOrder).map(category => {
    const aisleLines = linesByCategory.get(category) ?? [];
    const lineGroups = [...groupBy(aisleLines, line => line.itemId).values()];
    return { category, lineGroups };
  });
}

export function setCategoryOrder(
  records: Records,
  _context: OperationContext,
  categories: readonly string[],
): Records {
  const categoryOrder = z
    .array(itemInputSchema.shape.category)
    .parse([...new Set(categories)]);
  return patchHousehold(records, { categoryOrder });
}
