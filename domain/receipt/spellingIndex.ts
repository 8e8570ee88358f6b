import { distance } from 'fastest-levenshtein';

/** A vocabulary word that a printed token may stand for, with a similarity from 0 to 1. */
export type WordCandidate = { word: string; similarity: number };

/** Maps an initial letter to its words, each with a bit mask of its letters. */
export type SpellingIndex = Map<string, { word: string; mask: number }[]>;

/** Enough to complete a phrase ("PEANUT BU"), but not to name a product alone. */
export const WEAK_SIMILARITY = 0.55;
/** A spelling guess counts in full only when it leads the next one by this much. */
export const MIN_SIMILARITY_LEAD = 0.04;
const ELISION_SIMILARITY = 0.87;
const MIN_ELISION_LENGTH = 5;
const MIN_MISSPELLING_LENGTH = 5;
const MAX_THREE_LETTER_EXPANSION_LENGTH = 6;
const VOWELS = 'aeiou';

function createLetterMask(word: string): number {
  let mask = 0;
  for (let index = 0; index < word.length; index++) {
    mask |= 1 << (word.charCodeAt(index) % 32);
  }
  return mask;
}

export function addSpelling(index: SpellingIndex, word: string): void {
  const entry = { word, mask: createLetterMask(word) };
  const entries = index.get(word.charAt(0));
  if (entries) entries.push(entry);
  else index.set(word.charAt(0), [entry]);
}

/** The longer the part that is printed, the fewer other words start with it. */
function scoreTruncation(token: string, word: string): number {
  const coverage = token.length / word.length;
  if (token.length >= 5) return 0.8 + 0.15 * coverage;
  if (token.length === 4) return 0.65 + 0.25 * coverage;
  return token.length === 3 && word.length === 4 ? 0.7 : WEAK_SIMILARITY;
}

/** Scores `token` as `word` with letters left out. Vowels and doubled letters cost nothing. */
function scoreContraction(token: string, word: string): number {
  let tokenIndex = 0;
  let innerConsonantCount = 0;
  let finalConsonantCount = 0;
  for (let index = 0; index < word.length; index++) {
    const letter = word.charAt(index);
    if (letter === token.charAt(tokenIndex)) tokenIndex++;
    else if (VOWELS.includes(letter) || letter === word.charAt(index - 1)) {
      continue;
    } else if (tokenIndex < token.length) innerConsonantCount++;
    else finalConsonantCount++;
  }
  if (tokenIndex < token.length || innerConsonantCount > 2) return 0;
  const omissionCount = innerConsonantCount + Math.min(finalConsonantCount, 1);
  if (omissionCount === 0) {
    if (token.length > 4) return 0.9;
    // Four letters with an inner vowel are as often a truncation: "BRIT" is not burrito.
    if (token.length === 4) return /.[aeiou]./.test(token) ? 0.78 : 0.9;
    // Three letters that fit a long word are more often a brand code: "CBT" is not ciabatta.
    const isShortWord = word.length <= MAX_THREE_LETTER_EXPANSION_LENGTH;
    return token.length === 3 && isShortWord ? 0.72 : WEAK_SIMILARITY;
  }
  // A token that keeps its vowels is more likely an unknown word than a contraction.
  const hasVowels = /.[aeiou].*[aeiou]./.test(token);
  const spareLetterCount = token.length - omissionCount - (hasVowels ? 2 : 0);
  if (spareLetterCount >= 4) return 0.8;
  return spareLetterCount >= 2 ? WEAK_SIMILARITY : 0;
}

/** True when `token` is the initial and the last part of `word`: "MROOM" for mushroom. */
function isElision(token: string, word: string): boolean {
  return (
    token.length >= MIN_ELISION_LENGTH &&
    word.length > token.length + 1 &&
    word.endsWith(token.slice(1))
  );
}

function scoreAbbreviation(token: string, word: string): number {
  const isElided = !VOWELS.includes(token.charAt(1)) && isElision(token, word);
  return Math.max(
    isElided ? ELISION_SIMILARITY : 0,
    scoreContraction(token, word),
  );
}

/** Maps letters that OCR confuses to one representative. */
function foldConfusableLetters(word: string): string {
  return word
    .replace(/rn/g, 'm')
    .replace(/l/g, 'i')
    .replace(/[dq]/g, 'o')
    .replace(/h/g, 'm');
}

/** Maps the spellings that sound alike to one: doubled letters, and vowels after the first syllable. */
function foldUnstressedLetters(word: string): string {
  const letters = word.replace(/(.)\1/g, '$1');
  return letters.slice(0, 3) + letters.slice(3).replace(/[aeiou]/g, 'a');
}

function scoreMisspelling(token: string, word: string): number {
  if (token.length < 4 || Math.abs(token.length - word.length) > 1) return 0;
  const editCount = distance(token, word);
  if (editCount > 2) return 0;
  if (foldConfusableLetters(token) === foldConfusableLetters(word)) return 0.88;
  const soundsAlike =
    word.length > MIN_MISSPELLING_LENGTH &&
    foldUnstressedLetters(token) === foldUnstressedLetters(word);
  if (soundsAlike) return 0.82;
  if (editCount > 1 || word.length < MIN_MISSPELLING_LENGTH) return 0;
  // One edit often turns a short word into another real word: batter, butter.
  return word.length >= 7 ? 0.82 : WEAK_SIMILARITY;
}

/** Returns the words that `token` may abbreviate or misspell, most similar first. */
export function findSimilarWords(
  index: SpellingIndex,
  token: string,
): WordCandidate[] {
  const tokenMask = createLetterMask(token);
  const candidates: WordCandidate[] = [];
  for (const { word, mask } of index.get(token.charAt(0)) ?? []) {
    const foreignLetters = tokenMask & ~mask;
    // Two or more bits are set: no rule below allows two foreign letters.
    if (foreignLetters & (foreignLetters - 1)) continue;
    const similarity = word.startsWith(token)
      ? scoreTruncation(token, word)
      : (!foreignLetters && scoreAbbreviation(token, word)) ||
        scoreMisspelling(token, word);
    if (similarity > 0) candidates.push({ word, similarity });
  }
  return candidates.sort((left, right) => right.similarity - left.similarity);
}
