import { findMentions, type Mention } from './findMentions';
import {
  getAncestorDistance,
  getFamily,
  type Lexicon,
  type Product,
} from './lexicon';
import { MAJOR_PENALTY, MINOR_PENALTY, MODERATE_PENALTY } from './penalties';
import { rateExtraTokens } from './rateExtraTokens';
import { getLikelyWord, type Token } from './resolveTokens';
import { stemWord } from './tokenizeText';
import { PRECEDENCE } from './vocabulary/productTables';

/** What a receipt line or an item name refers to. */
export type Identification = {
  /** The most specific product named. */
  product: Product;
  /** Every mention of that product's family: both words of "BARILLA PENNE". */
  mentions: Mention[];
  /** The stems of all the recognised words. */
  words: Set<string>;
  confidence: number;
};

const CANNING_LIQUIDS = ['juice', 'syrup', 'water', 'brine'].map(stemWord);

/** True for "TUNA IN olive oil", "NO salt" and "sugar FREE". */
function isModifier(
  mention: Mention,
  mentions: readonly Mention[],
  words: readonly (string | null)[],
): boolean {
  const [nextWord, wordAfterNext] = words.slice(mention.endIndex + 1);
  const isFreeRange = wordAfterNext === 'range' || wordAfterNext === 'run';
  const isAbsent =
    words[mention.startIndex - 1] === 'no' ||
    (nextWord === 'free' && !isFreeRange);
  const prepositionIndex = words.findIndex(
    word => word === 'in' || word === 'with',
  );
  const isAccompaniment =
    mention.startIndex > prepositionIndex &&
    mentions.some(other => other.startIndex < prepositionIndex);
  return isAbsent || isAccompaniment;
}

/** A brand yields to a product of the same precedence: "COLGATE TOOTHBRUSH". */
function getHeadRank({ product }: Mention): number {
  return product.precedence - (product.isBrand ? 0.5 : 0);
}

export function compareHeads(left: Mention, right: Mention): number {
  return (
    getHeadRank(right) - getHeadRank(left) || right.endIndex - left.endIndex
  );
}

/** A raw ingredient beside another product is often a flavour or a dish: "CHEESE & ONION". */
function rateOtherProduct(
  head: Mention,
  other: Mention,
  isPlural: boolean,
): number {
  const { precedence } = head.product;
  if (precedence > PRECEDENCE.staple) {
    const isBrandOfOtherProduct =
      precedence !== PRECEDENCE.supply &&
      head.product.isBrand &&
      other.product.precedence >= PRECEDENCE.processed;
    if (isBrandOfOtherProduct) return MAJOR_PENALTY;
    // A singular noun before a made product may only describe it: "PRETZEL BUNS".
    const isCompoundModifier =
      !isPlural &&
      head.words.length === 1 &&
      head.endIndex < other.startIndex &&
      other.product.precedence >= PRECEDENCE.processed &&
      !other.product.isBrand;
    if (isCompoundModifier) return MAJOR_PENALTY;
    if (getHeadRank(other) < getHeadRank(head)) return 1;
    // Of two equal products, the last is the head only in an English compound.
    return other.endIndex + 1 === head.startIndex
      ? MODERATE_PENALTY
      : MAJOR_PENALTY;
  }
  const isSeasoning =
    other.product.precedence === PRECEDENCE.flavouring &&
    (precedence === PRECEDENCE.staple || isPlural);
  return isSeasoning || other.product.isBrand ? MINOR_PENALTY : MAJOR_PENALTY;
}

function findMostSpecificProduct(head: Mention, mentions: readonly Mention[]) {
  return mentions.reduce(
    (product, mention) =>
      getAncestorDistance(mention.product, product) ? mention.product : product,
    head.product,
  );
}

/** "PEACHES IN SYRUP" are canned without saying so. */
function collectWords(words: readonly (string | null)[]): Set<string> {
  const knownWords = new Set(words.filter(word => word !== null));
  const isCanned =
    knownWords.has('in') && CANNING_LIQUIDS.some(word => knownWords.has(word));
  return isCanned ? knownWords.add('canned') : knownWords;
}

/** Where word order gives the head noun, only a more processed product casts doubt on it: "QUESO PIZZA". */
function rateLaterProduct(head: Mention, other: Mention): number {
  return getHeadRank(other) > getHeadRank(head) ? MAJOR_PENALTY : MINOR_PENALTY;
}

/** Returns the likely word of each token, every mention, and those of the mentions that can be the head noun. */
export function findHeadCandidates(lexicon: Lexicon, tokens: readonly Token[]) {
  const words = tokens.map(getLikelyWord);
  const allMentions = findMentions(lexicon, tokens);
  for (const mention of allMentions) {
    mention.tokenIndexes.forEach((tokenIndex, wordIndex) => {
      words[tokenIndex] = mention.words[wordIndex] ?? null;
    });
  }
  const candidates = allMentions.filter(
    mention => !isModifier(mention, allMentions, words),
  );
  return { words, allMentions, candidates };
}

/** An English compound puts its modifier in the singular, so a plural is the head. */
export function isPluralMention(mention: Mention, tokens: readonly Token[]) {
  return /[^s]s$/.test(tokens[mention.endIndex]?.text ?? '');
}

/** Returns the product that `tokens` name, or null when they name none. `isHeadLast` says that the last product named is the head noun. */
export function identifyProduct(
  lexicon: Lexicon,
  tokens: readonly Token[],
  { isSoldByWeight = false, isHeadLast = false } = {},
): Identification | null {
  const { words, allMentions, candidates } = findHeadCandidates(
    lexicon,
    tokens,
  );
  const mentions = candidates.sort(
    isHeadLast ? (left, right) => right.endIndex - left.endIndex : compareHeads,
  );
  const [head] = mentions;
  if (!head) return null;

  const isPlural = isPluralMention(head, tokens);
  const family = getFamily(head.product);
  const familyMentions: Mention[] = [];
  const isFlavour =
    words[head.endIndex + 1] === 'flavour' &&
    head.product.precedence <= PRECEDENCE.staple;
  let confidence = isFlavour ? MAJOR_PENALTY : 1;
  for (const mention of mentions) {
    if (getFamily(mention.product) === family) familyMentions.push(mention);
    else if (isHeadLast) confidence *= rateLaterProduct(head, mention);
    else confidence *= rateOtherProduct(head, mention, isPlural);
  }
  const similarity = Math.max(
    ...familyMentions.map(mention => mention.similarity),
  );
  confidence *= similarity;

  const mentionedIndexes = new Set(
    allMentions.flatMap(mention => mention.tokenIndexes),
  );
  confidence *= rateExtraTokens(lexicon, tokens, mentionedIndexes, {
    ...head,
    similarity,
    isPlural,
    isSoldByWeight,
    isNamedTwice: familyMentions.length > 1,
  });

  return {
    product: findMostSpecificProduct(head, familyMentions),
    mentions: familyMentions,
    words: collectWords(words),
    confidence,
  };
}
