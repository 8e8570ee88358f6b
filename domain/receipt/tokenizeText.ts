import { normalizeText } from '../common/text';

/** Plurals whose stem is another product or word. */
const INVARIANT_PLURALS = new Set(
  splitWords(
    'whites roses peppers greens sweets shorts fries crisps pops thins nachos',
  ),
);
const UNIT_WORDS = new Set(
  splitWords('kg gm mg lb lbs fl oz floz ml lt ltr ct pk pc pcs ea'),
);

/** Letters of any script. */
const WORD_PATTERN = /[a-z\u00df-\u00f6\u00f8-\u1fff\u3040-\ud7af]{2,}/g;
/** Also matches an initial before a slash: the "i" of "I/CREAM". */
const WORD_OR_INITIAL_PATTERN =
  /[a-z\u00df-\u00f6\u00f8-\u1fff\u3040-\ud7af]{2,}|\b[a-z](?=\/[a-z]{3})/g;
const MISREAD_DIGIT_PATTERN =
  /[a-z][0158]{1,2}[a-z]|[a-z]{2}0\b|\b0[a-z]{3}|\b5(?!pack|pint|lit|gal)[a-z]{4}/;
const CODE_OR_MULTIPACK_PATTERN = /\d{3}|\dx\d/;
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
  const lastIndex = word.length - 1;
  if (lastIndex < 3) return word;
  const previousLetter = word[lastIndex - 1];
  switch (word[lastIndex]) {
    case 's':
      return previousLetter === 's' || INVARIANT_PLURALS.has(word)
        ? word
        : stemWord(word.slice(0, lastIndex));
    case 'y':
      return `${word.slice(0, lastIndex)}i`;
    case 'e':
      return 'iohx'.includes(previousLetter ?? '') || word.endsWith('sse')
        ? word.slice(0, lastIndex)
        : word;
    default:
      return word;
  }
}

function repairMisreadDigits(word: string): string {
  return MISREAD_DIGIT_PATTERN.test(word) &&
    !CODE_OR_MULTIPACK_PATTERN.test(word)
    ? word.replace(/[0158]/g, digit => MISREAD_LETTERS[digit] ?? digit)
    : word;
}

/** Returns lower-case text in which digits inside words are letters again ("T0MATO"). */
export function normalizeReceiptText(text: string): string {
  const normalizedText = normalizeText(text).replace(/'/g, '');
  return MISREAD_DIGIT_PATTERN.test(normalizedText)
    ? normalizedText.replace(/[a-z\d]+/g, repairMisreadDigits)
    : normalizedText;
}

function matchWords(normalizedText: string, pattern: RegExp): string[] {
  const words = normalizedText.replace(' w/', ' with ').match(pattern);
  return words?.filter(word => !UNIT_WORDS.has(word)) ?? [];
}

/** Returns the words of normalised text, without numbers, units, symbols and single letters. */
export function extractWords(normalizedText: string): string[] {
  return matchWords(normalizedText, WORD_PATTERN);
}

/** As `extractWords`, but keeps a single letter that abbreviates a word before a slash. */
export function extractWordsAndInitials(normalizedText: string): string[] {
  return matchWords(normalizedText, WORD_OR_INITIAL_PATTERN);
}

export function tokenizeText(text: string): string[] {
  return extractWords(normalizeReceiptText(text));
}
