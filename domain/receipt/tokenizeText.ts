import { normalizeText } from '../text';

/** Plurals that name a different product from their singular. */
const INVARIANT_PLURALS = new Set(['peppers', 'greens', 'sweets', 'shorts']);

const SIZE_PATTERN =
  /(^|[^a-z\d])\d+(?:[.,]\d+)?(?: ?x ?\d+(?:[.,]\d+)?)? ?(?:kg|gm?|mg|lbs?|fl ?oz|oz|ml|lt?r?|ct|pk|pc|ea|z|s|x)(?![a-z\d])/g;
const MISREAD_DIGIT_PATTERN = /[a-z][0158][a-z]|[a-z]{2}0\b|\b[05][a-z]{3}/;
const MISREAD_LETTERS: Record<string, string> = {
  0: 'o',
  1: 'i',
  5: 's',
  8: 'b',
};

export function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

/**
 * Returns a stem that singular and plural share: "berry" and "berries" give
 * "berri". It also accepts abbreviations, which an inflection library does not.
 */
export function stemWord(word: string): string {
  if (word.length <= 3 || INVARIANT_PLURALS.has(word)) return word;
  const singular =
    word.endsWith('s') && !word.endsWith('ss') ? word.slice(0, -1) : word;
  if (singular.length <= 3) return singular;
  if (singular.endsWith('y')) return `${singular.slice(0, -1)}i`;
  return singular.endsWith('e') && /(i|o|ch|sh|ss|x)e$/.test(singular)
    ? singular.slice(0, -1)
    : singular;
}

function repairMisreadDigits(word: string): string {
  if (!MISREAD_DIGIT_PATTERN.test(word) || /\d{3}/.test(word)) return word;
  return word.replace(/[0158]/g, digit => MISREAD_LETTERS[digit] ?? digit);
}

/** Returns lower-case text in which digits inside words are letters again ("T0MATO"). */
export function normalizeReceiptText(text: string): string {
  return normalizeText(text)
    .replace(/'/g, '')
    .replace(/[a-z\d]+/g, repairMisreadDigits);
}

/** Returns the words of `text` without sizes, numbers, symbols and single letters. */
export function tokenizeText(text: string): string[] {
  return (
    normalizeReceiptText(text)
      .replace(SIZE_PATTERN, '$1')
      .replace(/\bw\//g, 'with ')
      .match(/[a-z\u00df-\u00f6\u00f8-\u1fff\u3040-\ud7af]{2,}/g) ?? []
  );
}
