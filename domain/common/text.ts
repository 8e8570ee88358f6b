import pluralize from 'pluralize';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const INFLECTABLE_WORD = /^[a-z]{3,}$/;

/** Letters that Unicode normalisation does not decompose. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};
const SPECIAL_LETTERS = /[ßæœøłđðþı]/g;

const NON_ASCII_CHARACTER = /[^ -~]/;

function toPlainLowerCase(text: string): string {
  // `normalize` crosses into native code on Hermes, and most names do not need it.
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(SPECIAL_LETTERS, letter => PLAIN_SPELLINGS[letter] ?? letter)
    .replace(/[‘’]/g, "'");
}

/** Returns the form in which names are searched and compared: no case, accents, special letters or extra spaces. */
export function normalizeText(text: string): string {
  return toPlainLowerCase(text).replace(/\s+/g, ' ').trim();
}

export type Rewrite = readonly [pattern: RegExp, replacement: string];

/** Applies each of `rewrites` to the result of the one before. */
export function applyRewrites(
  text: string,
  rewrites: readonly Rewrite[],
): string {
  return rewrites.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Compares by code unit. `Intl.Collator` crosses into native code for each pair on Hermes. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** The other grammatical number must end a word, so that "peas" does not find "peanuts". */
function createWordPredicate(word: string): (text: string) => boolean {
  if (!INFLECTABLE_WORD.test(word)) return text => text.includes(word);
  const forms = [pluralize.singular(word), pluralize.plural(word)];
  const pattern = new RegExp(`${word}|(${forms.join('|')})\\b`);
  return text => pattern.test(text);
}

/** Returns a predicate that accepts normalised text containing every word of `query`, in the singular or plural. */
export function createSearchPredicate(query: string) {
  const predicates = normalizeText(query).split(' ').map(createWordPredicate);
  return (normalizedText: string) =>
    predicates.every(matchesWord => matchesWord(normalizedText));
}
