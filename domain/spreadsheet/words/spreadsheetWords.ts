/** An export is written in one language. An import knows them all, so that a file moves between phones. */

import { createKeywordMap } from '../../common/keywords';
import type { Language } from '../../language/vocabulary';
import type { SpreadsheetField } from '../columns';
import { GERMAN_WORDS } from './de';
import { ENGLISH_WORDS } from './en';
import { SPANISH_WORDS } from './es';
import { FRENCH_WORDS } from './fr';

export type WordKey = keyof typeof ENGLISH_WORDS.cells;

export type SpreadsheetWords = {
  headings?: Record<SpreadsheetField, string>;
  /** From January to December. */
  monthNames: readonly string[];
  cells: Record<WordKey, string>;
};

export const DEFAULT_LANGUAGE: Language = 'en-US';

const WORDS_BY_LANGUAGE: Record<Language, SpreadsheetWords> = {
  'en-US': ENGLISH_WORDS,
  'en-GB': ENGLISH_WORDS,
  de: GERMAN_WORDS,
  es: SPANISH_WORDS,
  fr: FRENCH_WORDS,
};

export const ALL_WORDS = [...new Set(Object.values(WORDS_BY_LANGUAGE))];

function splitWordList(words: string): string[] {
  return words.split(',').map(word => word.trim());
}

/** Returns the word that an export writes. */
export function getWord(key: WordKey, language: Language): string {
  return splitWordList(WORDS_BY_LANGUAGE[language].cells[key])[0] ?? '';
}

/** Returns undefined where the heading in the table of columns applies. */
export function findTranslatedHeading(
  field: SpreadsheetField,
  language: Language,
) {
  const headings = findHeadingKeywords(field, language);
  return headings && splitWordList(headings)[0];
}

/** Returns undefined where the keywords in the table of columns apply. */
export function findHeadingKeywords(
  field: SpreadsheetField,
  language: Language,
) {
  return WORDS_BY_LANGUAGE[language].headings?.[field];
}

/** Returns the alternatives for `key` in every language. */
export function listWords(key: WordKey): string[] {
  return [
    ...new Set(ALL_WORDS.flatMap(({ cells }) => splitWordList(cells[key]))),
  ];
}

/** Returns a regular expression's source that matches any of `listWords(key)`. */
export function createWordPattern(key: WordKey): string {
  return `(?:${listWords(key)
    .join('|')
    .replace(/[.()+?*]/g, '\\$&')})`;
}

/** Indexes each value by its words in every language, in the order of `entries`. */
export function createWordMap<const Value>(
  entries: readonly (readonly [Value, WordKey])[],
): ReadonlyMap<string, Value> {
  return createKeywordMap(
    entries.map(([value, key]) => [value, listWords(key).join()] as const),
  );
}

export function createWordSet(...keys: WordKey[]): ReadonlyMap<string, true> {
  return createWordMap(keys.map(key => [true, key] as const));
}
