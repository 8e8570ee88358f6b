import {
  findSimilarWords,
  WEAK_SIMILARITY,
  type WordCandidate,
} from '../spellingIndex';
import { findBaseWords, foldSpelling, type Glossary } from './glossary';

/** A printed word, or one part of a compound, and the glossary words that it may stand for, most similar first. */
export type Reading = { text: string; candidates: WordCandidate[] };

/** Splitting takes quadratic time in the length of a word. */
const MAX_COMPOUND_LENGTH = 40;
const MAX_PART_LENGTH = 20;
/** A shorter word starts or ends unrelated words by chance, as "eis" ends "Preis". */
const MIN_FREE_PART_LENGTH = 4;
const MIN_ABBREVIATION_LENGTH = 3;
const CLEAR_SIMILARITY = 0.8;

function readExactWord(glossary: Glossary, text: string): Reading | null {
  const words = findBaseWords(glossary, text);
  return words.length > 0
    ? { text, candidates: words.map(word => ({ word, similarity: 1 })) }
    : null;
}

function guessWord(glossary: Glossary, text: string): Reading {
  return { text, candidates: findSimilarWords(glossary.spellings, text) };
}

function isClear({ candidates: [candidate] }: Reading): boolean {
  return (candidate?.similarity ?? 0) >= CLEAR_SIMILARITY;
}

/** Returns, for each length, the fewest glossary words that spell that many first letters of `text`. */
function splitPrefixes(glossary: Glossary, text: string) {
  const splits: (Reading[] | undefined)[] = [[]];
  for (let start = 0; start < text.length; start++) {
    const parts = splits[start];
    if (!parts) continue;
    const maxEnd = Math.min(text.length, start + MAX_PART_LENGTH);
    for (let end = start + 2; end <= maxEnd; end++) {
      const part = readExactWord(glossary, text.slice(start, end));
      const isShorter = parts.length + 1 < (splits[end]?.length ?? Infinity);
      if (part && isShorter) splits[end] = [...parts, part];
    }
  }
  return splits;
}

/** Reads "KARTOFFELSAL" as known words and a truncated head noun. */
function splitTruncatedHead(glossary: Glossary, text: string) {
  const splits = splitPrefixes(glossary, text);
  const maxStart = text.length - MIN_ABBREVIATION_LENGTH;
  for (let start = maxStart; start >= MIN_FREE_PART_LENGTH; start--) {
    const parts = splits[start];
    const head = parts && guessWord(glossary, text.slice(start));
    const similarity = head?.candidates[0]?.similarity ?? 0;
    if (head && similarity > WEAK_SIMILARITY) return [...parts, head];
  }
  return null;
}

/** Reads "WILDLACHS" as an unknown word and a known head noun. A known word before an unknown head names nothing. */
function splitUnknownPrefix(glossary: Glossary, text: string) {
  const maxStart = text.length - MIN_FREE_PART_LENGTH;
  for (let start = MIN_ABBREVIATION_LENGTH; start <= maxStart; start++) {
    const head = readExactWord(glossary, text.slice(start));
    if (head) return [{ text: text.slice(0, start), candidates: [] }, head];
  }
  return null;
}

/** Returns the reading of `printedWord`, or one for each part of a compound. `isEnglish` says that the vocabulary has it as printed. */
export function readWord(
  glossary: Glossary,
  printedWord: string,
  isEnglish: boolean,
): Reading[] {
  const text = foldSpelling(glossary, printedWord);
  const exactReading = readExactWord(glossary, text);
  if (exactReading) return [exactReading];
  if (isEnglish) return [{ text: printedWord, candidates: [] }];

  const guess = { ...guessWord(glossary, text), text: printedWord };
  if (!glossary.hasCompounds || text.length > MAX_COMPOUND_LENGTH)
    return [guess];
  return (
    splitPrefixes(glossary, text)[text.length] ??
    (isClear(guess) ? [guess] : null) ??
    splitUnknownPrefix(glossary, text) ??
    splitTruncatedHead(glossary, text) ?? [guess]
  );
}
