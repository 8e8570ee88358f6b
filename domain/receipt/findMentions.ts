import { findProduct, getFamily, type Lexicon, type Phrase } from './lexicon';
import { getLikelyWord, type Token } from './resolveTokens';
import { WEAK_SIMILARITY } from './spellingIndex';

/** A product name found among a line's tokens. */
export type Mention = Phrase & {
  /** The token index of each of `words`. */
  tokenIndexes: number[];
  startIndex: number;
  endIndex: number;
  similarity: number;
};

type Occurrence = { tokenIndex: number; similarity: number };

const REORDERED_FACTOR = 0.94;
const GAP_FACTOR = 0.9;
const MAX_GAP_LENGTH = 2;
export const MIN_CLEAR_SIMILARITY = 0.8;
/** Reached by a listed abbreviation, or by a word with only its vowels dropped. */
export const MIN_CERTAIN_SIMILARITY = 0.88;

/** Maps each candidate word to the tokens that may stand for it, most similar first. */
function indexOccurrences(tokens: readonly Token[]) {
  const occurrences = new Map<string, Occurrence[]>();
  tokens.forEach((token, tokenIndex) => {
    for (const { word, similarity } of token.candidates) {
      const wordOccurrences = [
        ...(occurrences.get(word) ?? []),
        { tokenIndex, similarity },
      ];
      occurrences.set(
        word,
        wordOccurrences.sort(
          (left, right) => right.similarity - left.similarity,
        ),
      );
    }
  });
  return occurrences;
}

/** True for "ORANGE MANGO JUICE" as orange juice, but not for "BROWN BASMATI RICE" as brown rice. */
function spansOtherProduct(
  lexicon: Lexicon,
  tokens: readonly Token[],
  mention: Mention,
): boolean {
  for (let index = mention.startIndex; index < mention.endIndex; index++) {
    if (mention.tokenIndexes.includes(index)) continue;
    const product = findProduct(lexicon, [getLikelyWord(tokens[index]) ?? '']);
    if (product && getFamily(product) !== getFamily(mention.product)) {
      return true;
    }
  }
  return false;
}

function matchPhrase(
  phrase: Phrase,
  occurrences: Map<string, Occurrence[]>,
): Mention | null {
  const tokenIndexes: number[] = [];
  let similaritySum = 0;
  let weakWordCount = 0;
  let isInOrder = true;
  for (const word of phrase.words) {
    const occurrence = occurrences
      .get(word)
      ?.find(({ tokenIndex }) => !tokenIndexes.includes(tokenIndex));
    if (!occurrence) return null;
    if (occurrence.tokenIndex < (tokenIndexes.at(-1) ?? 0)) isInOrder = false;
    if (occurrence.similarity <= WEAK_SIMILARITY) weakWordCount++;
    tokenIndexes.push(occurrence.tokenIndex);
    similaritySum += occurrence.similarity;
  }
  const wordCount = phrase.words.length;
  const startIndex = Math.min(...tokenIndexes);
  const endIndex = Math.max(...tokenIndexes);
  const gapLength = endIndex - startIndex + 1 - wordCount;
  if (gapLength > MAX_GAP_LENGTH || weakWordCount === wordCount) return null;
  if (weakWordCount > 0 && (gapLength > 0 || !isInOrder)) return null;

  const similarity =
    (similaritySum / wordCount) *
    (isInOrder ? 1 : REORDERED_FACTOR) *
    (gapLength > 0 ? GAP_FACTOR : 1);
  // Brands are many and short, so a loose resemblance to one means little.
  if (phrase.product.isBrand && similarity < MIN_CLEAR_SIMILARITY) return null;
  return { ...phrase, tokenIndexes, startIndex, endIndex, similarity };
}

function compareMentions(left: Mention, right: Mention): number {
  return (
    right.words.length - left.words.length ||
    right.similarity - left.similarity ||
    right.product.precedence - left.product.precedence ||
    right.endIndex - left.endIndex
  );
}

/** True when an abbreviation fits both equally well: "CHICKEN BR" is breast or broth. */
function isConflictingReading(
  mention: Mention,
  otherMention: Mention,
): boolean {
  return (
    otherMention.similarity === mention.similarity &&
    otherMention.tokenIndexes.join() === mention.tokenIndexes.join() &&
    getFamily(otherMention.product) !== getFamily(mention.product)
  );
}

/**
 * A loosely spelt word does not compete with a product that is spelt out:
 * "LETTUCE ROM". A brand needs a closer spelling still: "SCOT SALMON" is not Scotties.
 */
function isOutweighed(mention: Mention, other: Mention): boolean {
  const minSimilarity = mention.product.isBrand
    ? MIN_CERTAIN_SIMILARITY
    : MIN_CLEAR_SIMILARITY;
  return (
    mention.words.length === 1 &&
    mention.similarity < minSimilarity &&
    other.similarity >= minSimilarity
  );
}

/** Returns the product names in `tokens`. Where names share a token, the longer or closer one is kept. */
export function findMentions(
  lexicon: Lexicon,
  tokens: readonly Token[],
): Mention[] {
  const occurrences = indexOccurrences(tokens);
  const candidates: Mention[] = [];
  for (const word of occurrences.keys()) {
    for (const phrase of lexicon.phrasesByFirstWord.get(word) ?? []) {
      const mention = matchPhrase(phrase, occurrences);
      if (mention && !spansOtherProduct(lexicon, tokens, mention)) {
        candidates.push(mention);
      }
    }
  }
  if (candidates.length <= 1) return candidates;

  const usedIndexes = new Set<number>();
  const mentions: Mention[] = [];
  for (const mention of candidates.sort(compareMentions)) {
    if (candidates.some(other => isOutweighed(mention, other))) continue;
    if (mention.tokenIndexes.some(index => usedIndexes.has(index))) continue;
    for (const index of mention.tokenIndexes) usedIndexes.add(index);
    const hasConflict = candidates.some(otherMention =>
      isConflictingReading(mention, otherMention),
    );
    mentions.push(
      hasConflict ? { ...mention, similarity: WEAK_SIMILARITY } : mention,
    );
  }
  return mentions;
}
