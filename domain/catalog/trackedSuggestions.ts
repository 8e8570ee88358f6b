import type { Item } from '../items/item';
import { findSuggestion } from './suggestions';

/** Returns the keys of the suggestions that an active item matches by name or alias, or that a long-term item was made from. */
export function findTrackedSuggestionKeys(
  items: readonly Item[],
): ReadonlySet<string> {
  return new Set(
    items
      .filter(item => !item.archived)
      .flatMap(item =>
        [
          findSuggestion(item.name)?.key ?? [],
          (item.isLongTerm && item.catalogKey) || [],
        ].flat(),
      ),
  );
}
