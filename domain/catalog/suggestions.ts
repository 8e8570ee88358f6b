import pluralize from 'pluralize';
import { weakMapMemoize } from 'reselect';
import { CATALOG_SECTIONS } from './sections';
import { STAPLE_SUGGESTIONS } from './staples';
import { createSuggestions, type Suggestion } from './suggestion';
import type { ItemKind } from '../items/categories';
import { memoizeByValue } from '../common/memoize';
import {
  getCatalogTerms,
  type Language,
  LANGUAGES,
} from '../language/vocabulary';
import { MAX_ACTIVE_ITEM_COUNT } from '../limits';
import { createSearchPredicate, normalizeText } from '../common/text';

export type { Suggestion };

/** In category display order. */
export const SUGGESTION_CATALOG: Suggestion[] =
  CATALOG_SECTIONS.flatMap(createSuggestions);

/** What the user can browse: the everyday entries, then the long-term ones. */
export const BROWSABLE_SUGGESTIONS = [
  ...SUGGESTION_CATALOG,
  ...STAPLE_SUGGESTIONS,
];

/** Staples that store well and that most households use. */
export const STARTER_SUGGESTION_KEYS: Record<ItemKind, readonly string[]> = {
  food: [
    'rice',
    'pasta',
    'rolled-oats',
    'lentils',
    'canned-tomatoes',
    'black-beans',
    'tuna',
    'flour',
    'sugar',
    'vegetable-oil',
    'peanut-butter',
    'salt',
  ],
  supply: [
    'toilet-paper',
    'bar-soap',
    'shampoo',
    'toothpaste',
    'dish-soap',
    'laundry-detergent',
    'trash-bags',
  ],
};

function normalizeTerm(text: string): string {
  return normalizeText(text.replace(/-/g, ' ').replace(/&/g, ' and '));
}

/** Returns the browsable entries with their names and aliases in `language`. An entry's own, English terms stay as aliases. */
export const listSuggestions = memoizeByValue(
  (language: Language): Suggestion[] =>
    BROWSABLE_SUGGESTIONS.map(suggestion => {
      const [name, ...aliases] = getCatalogTerms(language, suggestion.key);
      if (!name) return suggestion;
      const ownTerms = [normalizeTerm(suggestion.name), ...suggestion.aliases];
      return {
        ...suggestion,
        name,
        aliases: [...aliases.map(normalizeTerm), ...ownTerms],
      };
    }),
);

/** Without a `language`, the entries have their own names. */
const getSearchEntries = memoizeByValue((language: Language | undefined) =>
  (language ? listSuggestions(language) : BROWSABLE_SUGGESTIONS).map(
    suggestion => {
      const name = normalizeTerm(suggestion.name);
      return { suggestion, name, terms: [name, ...suggestion.aliases] };
    },
  ),
);

/** An alias never resolves to a long-term entry, whose shelf life holds only for sealed food. */
function indexByTerm(listTerms: (suggestion: Suggestion) => string[]) {
  return new Map(
    BROWSABLE_SUGGESTIONS.flatMap(suggestion =>
      listTerms(suggestion)
        .slice(0, suggestion.isLongTerm ? 1 : undefined)
        .map(term => [term, suggestion] as const),
    ),
  );
}

const getOwnTermIndex = memoizeByValue(() =>
  indexByTerm(({ name, aliases }) => [normalizeTerm(name), ...aliases]),
);

const getTranslatedTermIndexes = memoizeByValue(() =>
  LANGUAGES.map(language =>
    indexByTerm(({ key }) => getCatalogTerms(language, key).map(normalizeTerm)),
  ),
);

function findByOwnTerm(term: string): Suggestion | undefined {
  const index = getOwnTermIndex();
  return (
    index.get(term) ??
    index.get(pluralize.plural(term)) ??
    index.get(pluralize.singular(term))
  );
}

/** Searches every language, so that an item means the same whatever the phone's language is. */
function findByTranslatedTerm(term: string): Suggestion | undefined {
  return getTranslatedTermIndexes()
    .map(index => index.get(term) ?? index.get(`${term}s`))
    .find(Boolean);
}

/** Holds the suffixes of every item name, at 5 words a name. */
const NAME_CACHE_SIZE = 5 * MAX_ACTIVE_ITEM_COUNT;

/** Returns the entry with `name` as its name or an alias in any language, ignoring case, accents and plural. */
export const findSuggestion = weakMapMemoize(
  (name: string): Suggestion | undefined => {
    const term = normalizeTerm(name);
    return findByOwnTerm(term) ?? findByTranslatedTerm(term);
  },
  { maxSize: NAME_CACHE_SIZE },
);

/** Returns the entry's own, English name when `name` is one of its translations, and otherwise `name`. */
export function toEnglishName(name: string): string {
  const term = normalizeTerm(name);
  if (findByOwnTerm(term)) return name;
  return findByTranslatedTerm(term)?.name ?? name;
}

/**
 * Returns the entry of `kind` that matches the most trailing words of `name`:
 * "Organic peanut butter" gives Peanut butter. The match is approximate, so it
 * suits an icon but not an item's unit or shelf life.
 */
export function findSuggestionBySuffix(
  name: string,
  kind: ItemKind,
): Suggestion | undefined {
  const words = name.trim().split(/\s+/);
  for (let index = 0; index < words.length; index += 1) {
    const suggestion = findSuggestion(words.slice(index).join(' '));
    if (suggestion?.kind === kind) return suggestion;
  }
  return undefined;
}

/** Returns the matches, most relevant first. A blank `query` matches every entry. */
export function searchSuggestions(
  query: string,
  kind?: ItemKind,
  language?: Language,
): Suggestion[] {
  const term = normalizeTerm(query);
  const exactMatch = findSuggestion(query);
  const containsWords = createSearchPredicate(term);
  const hasWordPrefix = (text: string) => ` ${text}`.includes(` ${term}`);
  const entries = getSearchEntries(language).filter(
    ({ suggestion }) => kind === undefined || suggestion.kind === kind,
  );
  const matchesByRelevance = [
    entries.filter(({ name }) => name === term),
    entries.filter(({ name }) => name.startsWith(term)),
    entries.filter(({ suggestion }) => suggestion.key === exactMatch?.key),
    entries.filter(({ name }) => hasWordPrefix(name)),
    entries.filter(({ terms }) => terms.some(hasWordPrefix)),
    entries.filter(({ terms }) => terms.some(containsWords)),
  ].flat();
  return [...new Set(matchesByRelevance)].map(entry => entry.suggestion);
}
