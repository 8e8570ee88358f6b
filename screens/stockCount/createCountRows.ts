import { getNormalizedName, type Item } from '../../domain/item';
import { createSearchPredicate } from '../../domain/text';

/** Returns the items that match `query`, with each category's name before its items. `items` must be in category order. */
export function createCountRows(
  items: readonly Item[],
  query: string,
): (Item | string)[] {
  const matchesQuery = createSearchPredicate(query);
  return items
    .filter(item => matchesQuery(getNormalizedName(item.name)))
    .flatMap((item, index, matches) =>
      item.category === matches[index - 1]?.category
        ? [item]
        : [item.category, item],
    );
}
