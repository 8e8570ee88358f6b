/** Interprets free-text labels: categories, section rows, locations and sheet names. */

import { normalizeKeyword } from '../../common/keywords';
import { memoizeByValue } from '../../common/memoize';
import {
  CATEGORIES,
  DEFAULT_CATEGORY,
  ITEM_KINDS,
  type ItemKind,
} from '../../items/categories';
import { findCategoryByLabel } from '../../language/labelLookup';
import { MAX_NAME_LENGTH } from '../../limits';
import {
  CATEGORY_KEYWORDS,
  FREEZER_KEYWORDS,
  GROUP_KEYWORDS,
  KIND_HINT_KEYWORDS,
  LOCATION_KEYWORDS,
} from '../vocabulary';

const findCachedCategory = memoizeByValue((keyword: string) =>
  findCategoryByLabel(keyword),
);
const getCachedKeyword = memoizeByValue(normalizeKeyword);

/** `normalizeKeyword`, cached because the cells of a column repeat. No keyword is as long as a name. */
export function toKeyword(cell: string): string {
  return getCachedKeyword(cell.slice(0, MAX_NAME_LENGTH));
}

/** Returns the value of the first of `keywords` that `text` contains as whole words. */
export function findContainedKeyword<Value>(
  text: string,
  keywords: ReadonlyMap<string, Value>,
): Value | undefined {
  const words = ` ${toKeyword(text).replace(/&/g, ' ')} `;
  for (const [keyword, value] of keywords) {
    if (words.includes(` ${keyword} `)) return value;
  }
  return undefined;
}

export function findBuiltInCategory(text: string): string | undefined {
  const keyword = toKeyword(text);
  return CATEGORY_KEYWORDS.get(keyword) ?? findCachedCategory(keyword);
}

/** False for the default category, which both kinds have. */
export function isBuiltInCategoryOf(category: string, kind: ItemKind): boolean {
  return (
    category !== DEFAULT_CATEGORY &&
    CATEGORIES[kind].some(name => name === category)
  );
}

/** Returns the kind of the items under a category or another label. */
export const findLabelKind = memoizeByValue(
  (label: string): ItemKind | undefined => {
    const category = findBuiltInCategory(label) ?? label;
    return (
      ITEM_KINDS.find(kind => isBuiltInCategoryOf(category, kind)) ??
      findContainedKeyword(label, KIND_HINT_KEYWORDS)
    );
  },
);

/** True for `Grains`, `Breakfast` and `Beans & Legumes`, but not for `Mac & cheese`. */
export function isGroupLabel(label: string): boolean {
  return [label, ...label.split(/[&/]| and /i)].some(
    part => findBuiltInCategory(part) || GROUP_KEYWORDS.has(toKeyword(part)),
  );
}

/** Removes the number or letter of `Shelf 2`, `Sheet1` and `Cabinet B`. */
export function removeOrdinal(keyword: string): string {
  return keyword.replace(/ ?\d+$| [a-z]$/, '');
}

/** True for `Bathroom`, `Chest freezer` and `Shelf 2`. */
export function isLocationLabel(label: string): boolean {
  const lastWord = removeOrdinal(toKeyword(label)).split(' ').pop();
  return LOCATION_KEYWORDS.has(lastWord ?? '');
}

export function isFreezer(label: string): boolean {
  return findContainedKeyword(label, FREEZER_KEYWORDS) !== undefined;
}
