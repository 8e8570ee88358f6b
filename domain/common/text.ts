const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns the form in which names are searched and compared: no case, accents or extra spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Compares by code unit. `Intl.Collator` crosses into native code for each pair on Hermes. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Returns a predicate that accepts normalised text containing every word of `query`. */
export function createSearchPredicate(query: string) {
  const words = normalizeText(query).split(' ');
  return (normalizedText: string) =>
    words.every(word => normalizedText.includes(word));
}
