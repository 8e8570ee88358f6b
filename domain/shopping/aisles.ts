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
import type { OneOffLine } from './oneOffLine';
import { isFromReserve, type ShoppingLine } from './shoppingLine';

/** The lines of one category. Each element of `lineGroups` holds the lines of one item. */
export type Aisle = { category: string; lineGroups: ShoppingLine[][] };

/** The open list as "In the store" shows it. */
export type ShopLayout = {
  aisles: Aisle[];
  oneOffLines: readonly OneOffLine[];
  /** Taken at home, so they are in no aisle. */
  reserveLines: ShoppingLine[];
};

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
  // This runs for every checked line, so each key is built once and not once for each comparison.
  const sortedLines = lines
    .map(line => ({ line, key: getNormalizedName(line.name) }))
    .sort((left, right) => compareStrings(left.key, right.key))
    .map(({ line }) => line);
  const linesByCategory = groupBy(
    sortedLines,
    line => itemsById.get(line.itemId)?.category ?? DEFAULT_CATEGORY,
  );
  return sortCategories(linesByCategory.keys(), categoryOrder).map(category => {
    const aisleLines = linesByCategory.get(category) ?? [];
    const lineGroups = [...groupBy(aisleLines, line => line.itemId).values()];
    return { category, lineGroups };
  });
}

export function getAisleLines(aisles: readonly Aisle[]): ShoppingLine[] {
  return aisles.flatMap(aisle => aisle.lineGroups.flat());
}

/** Keeps the lines that pass `predicate`, and drops the items and aisles that this empties. */
export function filterAisles(
  aisles: readonly Aisle[],
  predicate: (line: ShoppingLine, itemLines: ShoppingLine[]) => boolean,
): Aisle[] {
  return aisles
    .map(({ category, lineGroups }) => ({
      category,
      lineGroups: lineGroups
        .map(lines => lines.filter(line => predicate(line, lines)))
        .filter(lines => lines.length > 0),
    }))
    .filter(aisle => aisle.lineGroups.length > 0);
}

/** An item is hidden only once all of its packs are checked. */
export function arrangeForShop(
  aisles: readonly Aisle[],
  oneOffLines: readonly OneOffLine[],
  hidesCheckedLines: boolean,
): ShopLayout {
  const isVisible = (line: { checked: boolean }) =>
    !hidesCheckedLines || !line.checked;
  return {
    aisles: filterAisles(
      filterAisles(aisles, line => !isFromReserve(line)),
      (_line, itemLines) => itemLines.some(isVisible),
    ),
    oneOffLines: oneOffLines.filter(isVisible),
    reserveLines: getAisleLines(aisles).filter(
      line => isFromReserve(line) && isVisible(line),
    ),
  };
}

/** Counts as "In the store" shows the list: an item's two lines are one. */
export function countShopRows(
  aisles: readonly Aisle[],
  oneOffLines: readonly OneOffLine[],
) {
  const layout = arrangeForShop(aisles, oneOffLines, false);
  const rows = [
    ...layout.aisles.flatMap(aisle => aisle.lineGroups),
    ...[...layout.oneOffLines, ...layout.reserveLines].map(line => [line]),
  ];
  const checkedRows = rows.filter(lines => lines.every(line => line.checked));
  return { lineCount: rows.length, checkedLineCount: checkedRows.length };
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
