import {
  DESCRIPTOR_WORDS,
  EXPANSIONS,
  findProduct,
  getFamily,
  STOP_WORDS,
  type Lexicon,
} from './lexicon';
import {
  findSimilarWords,
  MIN_SIMILARITY_LEAD,
  WEAK_SIMILARITY,
  type WordCandidate,
} from './spellingIndex';
import { stemWord } from './tokenizeText';

/** A printed word and the vocabulary words that it may stand for, most similar first. */
export type Token = { text: string; candidates: WordCandidate[] };

const ABBREVIATION_SIMILARITY = 0.92;

const MIN_COMPOUND_PART_LENGTH = 3;
const MIN_CERTAIN_PART_LENGTH = 5;
/** Ordinary words split into short parts too ("ATTA", "CHED"), so a product that is spelt out outweighs those. */
const COMPOUND_PART_SIMILARITY = 0.79;
const MAX_COMPOUND_PART_LENGTH = 14;
/** "BERRYS" is more often a possessive than a misspelt plural, so any other product outweighs it. */
const POSSESSIVE_SIMILARITY = 0.75;

/** These introduce or follow something that the product merely contains or lacks. */
export const GRAMMAR_WORDS = new Set(['in', 'with', 'no', 'flavour']);

export function createExactToken(word: string): Token {
  return { text: word, candidates: [{ word, similarity: 1 }] };
}

/** Returns the word that `token` most likely stands for, or null when it is unknown. */
export function getLikelyWord(token: Token | undefined): string | null {
  const candidate = token?.candidates[0];
  return candidate && candidate.similarity > WEAK_SIMILARITY
    ? candidate.word
    : null;
}

function weakenCandidate({ word }: WordCandidate): WordCandidate {
  return { word, similarity: WEAK_SIMILARITY };
}

function resolveKnownWord(lexicon: Lexicon, text: string): Token[] | null {
  const stem = stemWord(text);
  const words = EXPANSIONS.get(text) ?? EXPANSIONS.get(stem);
  if (!words) {
    const isKnown = lexicon.words.has(stem) || GRAMMAR_WORDS.has(stem);
    const isPossessive =
      /[^aeiou]ys$/.test(text) && lexicon.productsByName.get(stem)?.isProduce;
    const similarity = isPossessive ? POSSESSIVE_SIMILARITY : 1;
    return isKnown
      ? [{ text, candidates: [{ word: stem, similarity }] }]
      : null;
  }
  // A listed abbreviation can still complete another phrase: "COND MILK".
  const alternatives =
    words.length === 1 ? findSimilarWords(lexicon.spellings, stem) : [];
  return words.map(word => ({
    text,
    candidates: [
      { word, similarity: ABBREVIATION_SIMILARITY },
      ...alternatives.map(weakenCandidate),
    ],
  }));
}

/** True for a reading of another product family. "spaghettini" does not conflict with "spaghetti", nor does a fragment of a phrase. */
function isConflictingWord(
  lexicon: Lexicon,
  word: string,
  bestWord: string,
): boolean {
  const product = lexicon.productsByName.get(word);
  if (!product)
    return DESCRIPTOR_WORDS.has(word) && !DESCRIPTOR_WORDS.has(bestWord);
  const bestProduct = lexicon.productsByName.get(bestWord);
  return !bestProduct || getFamily(product) !== getFamily(bestProduct);
}

function guessSpelling(lexicon: Lexicon, text: string): Token {
  const candidates = findSimilarWords(lexicon.spellings, stemWord(text));
  const minSimilarity = (candidates[0]?.similarity ?? 0) - MIN_SIMILARITY_LEAD;
  const leaders = candidates.filter(
    ({ similarity }) => similarity > minSimilarity,
  );
  const best = leaders.find(({ word }) =>
    leaders.every(
      other =>
        other.word === word || !isConflictingWord(lexicon, other.word, word),
    ),
  );
  const others = candidates
    .filter(candidate => candidate !== best)
    .map(weakenCandidate);
  return { text, candidates: best ? [best, ...others] : others };
}

function limitSimilarity({ text, candidates }: Token): Token {
  return {
    text,
    candidates: candidates.map(({ word, similarity }) => ({
      word,
      similarity: Math.min(similarity, COMPOUND_PART_SIMILARITY),
    })),
  };
}

/**
 * Splits known words that were printed without spaces into the fewest parts:
 * "VEGOIL", "SmoothPeanutButter". A brand is no such part: "SMITHFIELD".
 */
function splitCompound(lexicon: Lexicon, text: string): Token[] | null {
  const isKnown = (part: string) =>
    EXPANSIONS.has(part) ||
    (lexicon.words.has(stemWord(part)) &&
      !lexicon.productsByName.get(stemWord(part))?.isBrand);
  // `splits[length]` holds the parts of the first `length` letters.
  const splits: (string[] | undefined)[] = [[]];
  for (let start = 0; start < text.length; start++) {
    const parts = splits[start];
    if (!parts) continue;
    const maxEnd = Math.min(text.length, start + MAX_COMPOUND_PART_LENGTH);
    for (let end = start + MIN_COMPOUND_PART_LENGTH; end <= maxEnd; end++) {
      const part = text.slice(start, end);
      const isShorter = parts.length < (splits[end]?.length ?? Infinity);
      if (isShorter && isKnown(part)) splits[end] = [...parts, part];
    }
  }
  const parts = splits[text.length];
  if (!parts) return null;
  const tokens = parts.flatMap(part => resolveKnownWord(lexicon, part) ?? []);
  const isDoubtful =
    text.length < parts.length * MIN_CERTAIN_PART_LENGTH &&
    !findProduct(lexicon, parts.map(stemWord));
  return isDoubtful ? tokens.map(limitSimilarity) : tokens;
}

function resolveWord(lexicon: Lexicon, text: string): Token[] {
  const knownTokens = resolveKnownWord(lexicon, text);
  if (knownTokens) return knownTokens;
  const guess = guessSpelling(lexicon, text);
  return getLikelyWord(guess)
    ? [guess]
    : (splitCompound(lexicon, text) ?? [guess]);
}

/** True for "GRANUL ATED" and "BLUE BERRIES", but not for "BEEF STEAK", whose compound is a tomato. */
function isSplitWord(lexicon: Lexicon, first: string, second: string): boolean {
  const compound = stemWord(first + second);
  return (
    lexicon.words.has(compound) &&
    (lexicon.productsByName.has(compound) ||
      !lexicon.words.has(stemWord(second)))
  );
}

/** Resolves one word printed as an initial and an ending: "M/ROOMS". Returns null for two words, as in "I/CREAM". */
function resolveElision(lexicon: Lexicon, initial: string, ending: string) {
  const token = guessSpelling(lexicon, initial + ending);
  const isElided = getLikelyWord(token)?.endsWith(stemWord(ending));
  return isElided ? token : null;
}

/** Returns the token of one word that was printed in two parts, or null when they are two words. */
function joinWordParts(
  lexicon: Lexicon,
  first: string,
  second: string,
): Token | null {
  if (first.length === 1) return resolveElision(lexicon, first, second);
  return isSplitWord(lexicon, first, second)
    ? createExactToken(stemWord(first + second))
    : null;
}

/** Resolves the words of a receipt line against the lexicon. */
export function resolveTokens(
  lexicon: Lexicon,
  words: readonly string[],
): Token[] {
  const tokens: Token[] = [];
  for (let index = 0; index < words.length; index++) {
    const word = words[index] ?? '';
    const nextWord = words[index + 1];
    const joinedToken = nextWord && joinWordParts(lexicon, word, nextWord);
    if (joinedToken) {
      tokens.push(joinedToken);
      index++;
    } else if (!STOP_WORDS.has(word)) {
      tokens.push(...resolveWord(lexicon, word));
    }
  }
  return tokens;
}
