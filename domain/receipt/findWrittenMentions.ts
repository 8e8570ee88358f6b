import {
  MIN_CERTAIN_SIMILARITY,
  MIN_CLEAR_SIMILARITY,
  type Mention,
} from './findMentions';
import {
  compareHeads,
  findHeadCandidates,
  isPluralMention,
} from './identifyProduct';
import {
  findProduct,
  getAncestorDistance,
  type Lexicon,
  type Phrase,
} from './lexicon';
import { isNeutralToken } from './rateExtraTokens';
import type { Token } from './resolveTokens';
import { PRECEDENCE } from './vocabulary/productTables';

/** An unknown word such as "jointed" or "seedless" is no head noun. */
const ADJECTIVE_PATTERN = /[^e]ed$|less$/;

/** One loosely spelt word counts only when nothing is spelt out: the "gate" of "India Gate basmati" is no gateau. */
function selectClearMentions(mentions: readonly Mention[]): Mention[] {
  const hasExactMention = mentions.some(({ similarity }) => similarity === 1);
  const minSimilarity = hasExactMention
    ? MIN_CERTAIN_SIMILARITY
    : MIN_CLEAR_SIMILARITY;
  return mentions.filter(
    ({ words, similarity }) => words.length > 1 || similarity >= minSimilarity,
  );
}

/** People write the head noun last, unless a brand or a flavour follows it: "jam strawberry", "crackers cheese". */
function selectHead(
  mentions: readonly Mention[],
  tokens: readonly Token[],
): Mention | undefined {
  const [last] = [...mentions].sort(
    (left, right) => right.endIndex - left.endIndex,
  );
  if (!last) return undefined;
  const { isBrand, precedence } = last.product;
  const isSingular = !isPluralMention(last, tokens);
  const isFlavor = isSingular && precedence <= PRECEDENCE.ingredient;
  const isStaple = isSingular && precedence === PRECEDENCE.staple;
  const rivals = mentions.filter(
    mention =>
      isBrand ||
      isFlavor ||
      (isStaple &&
        (mention.product.isBrand || isPluralMention(mention, tokens))),
  );
  return [last, ...rivals].sort(compareHeads)[0];
}

/** True when the word after a plain ingredient is unknown and may be the head noun: "rice cooker". */
function isModifierOfUnknown(
  head: Mention,
  allMentions: readonly Mention[],
  tokens: readonly Token[],
): boolean {
  const { parent, precedence } = head.product;
  const nextIndex = head.endIndex + 1;
  const nextToken = tokens[nextIndex];
  return (
    head.words.length === 1 &&
    parent === null &&
    precedence <= PRECEDENCE.staple &&
    !isPluralMention(head, tokens) &&
    nextToken !== undefined &&
    !isNeutralToken(nextToken) &&
    !ADJECTIVE_PATTERN.test(nextToken.text) &&
    !allMentions.some(({ tokenIndexes }) => tokenIndexes.includes(nextIndex))
  );
}

/** Returns a longer name that ends in `head`, whose first words another mention took: the "wheat berries" of "red wheat berries". */
function findLongerName(
  lexicon: Lexicon,
  head: Mention,
  likelyWords: readonly (string | null)[],
): Phrase | undefined {
  for (let index = 0; index < head.startIndex; index++) {
    const words = likelyWords
      .slice(index, head.endIndex + 1)
      .map(word => word ?? '');
    const product = findProduct(lexicon, words);
    if (product) return { words, product };
  }
  return undefined;
}

/** Returns the "feta" of "feta cheese". */
function findVariety(head: Mention, mentions: readonly Mention[]) {
  return mentions.find(
    ({ product }) =>
      head.words.length === 1 &&
      !product.isBrand &&
      getAncestorDistance(product, head.product),
  );
}

/**
 * Returns the products in a name that a person wrote, the head noun first, or
 * none when an unknown word may be the head noun. Unlike a receipt line, such
 * a name keeps English word order, so unknown words before the head are harmless.
 */
export function findWrittenMentions(
  lexicon: Lexicon,
  tokens: readonly Token[],
): Phrase[] {
  const { words, allMentions, candidates } = findHeadCandidates(
    lexicon,
    tokens,
  );
  const mentions = selectClearMentions(candidates);
  const head = selectHead(mentions, tokens);
  if (!head || isModifierOfUnknown(head, allMentions, tokens)) return [];
  return [
    findLongerName(lexicon, head, words) ?? findVariety(head, mentions) ?? head,
    ...mentions.filter(mention => mention !== head),
  ];
}
