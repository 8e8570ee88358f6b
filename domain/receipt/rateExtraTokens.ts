import {
  MIN_CERTAIN_SIMILARITY,
  MIN_CLEAR_SIMILARITY,
  type Mention,
} from './findMentions';
import { DESCRIPTOR_WORDS, findProduct, type Lexicon } from './lexicon';
import {
  MAJOR_PENALTY,
  MINIMAL_PENALTY,
  MINOR_PENALTY,
  MODERATE_PENALTY,
} from './penalties';
import { getLikelyWord, GRAMMAR_WORDS, type Token } from './resolveTokens';
import { splitWords, stemWord } from './tokenizeText';
import { FLAVOURS } from './vocabulary/descriptors';
import { PRECEDENCE } from './vocabulary/productTables';

/** The mention taken as a line's head noun, with the evidence for that choice. */
type Head = Mention & {
  isPlural: boolean;
  isSoldByWeight: boolean;
  /** A second mention names the same product family: "BARILLA PENNE". */
  isNamedTwice: boolean;
};

const MIN_UNKNOWN_WORD_LENGTH = 4;
const MIN_HEAD_ABBREVIATION_LENGTH = 3;
const MIN_DISH_TOKEN_COUNT = 3;
const FLAVOUR_WORDS = new Set(splitWords(FLAVOURS).map(stemWord));

/** True for a description, a short word, or a code without vowels that resembles no word. */
export function isNeutralToken({
  text,
  candidates: [candidate],
}: Token): boolean {
  if (text.length < MIN_UNKNOWN_WORD_LENGTH) return true;
  if (!candidate) return !/[aeiouy]/.test(text);
  return (
    DESCRIPTOR_WORDS.has(candidate.word) || GRAMMAR_WORDS.has(candidate.word)
  );
}

function isCertainHead(head: Head): boolean {
  return (
    head.isPlural ||
    head.isNamedTwice ||
    head.words.length > 1 ||
    head.product.parent !== null ||
    (head.isSoldByWeight && head.product.precedence !== PRECEDENCE.staple)
  );
}

/** After an unknown brand, "LIME" may be a drink, whereas "LIMES" is the fruit. */
function isPossibleFlavour({ isPlural, isSoldByWeight, words }: Head): boolean {
  return !isPlural && !isSoldByWeight && FLAVOUR_WORDS.has(words.join(' '));
}

/** An unknown word after a raw ingredient may be the real head noun. Before it, it is usually a brand. */
function rateUnknownWord(head: Head, tokenIndex: number): number {
  const { precedence, isBrand } = head.product;
  const isRaw = precedence <= PRECEDENCE.staple;
  const isPossibleModifier =
    isRaw && tokenIndex > head.endIndex && !isCertainHead(head);
  if (isPossibleModifier || isPossibleFlavour(head)) return MAJOR_PENALTY;

  // Beside an unknown word, a loosely spelt word is often part of an unknown name.
  const isLooselySpelt =
    head.words.length === 1 && head.similarity < MIN_CERTAIN_SIMILARITY;
  if (isLooselySpelt || precedence === PRECEDENCE.flavouring)
    return MODERATE_PENALTY;
  return isRaw || isBrand ? MINOR_PENALTY : MINIMAL_PENALTY;
}

/** True when an unclear `token` may abbreviate a food that outranks `head`: "MUSHROOM PIZ". */
function isPossibleHead(lexicon: Lexicon, token: Token, head: Head): boolean {
  const { text, candidates } = token;
  const isClear = candidates.some(
    ({ similarity }) => similarity >= MIN_CLEAR_SIMILARITY,
  );
  if (isClear || text.length < MIN_HEAD_ABBREVIATION_LENGTH) return false;
  return candidates
    .filter(
      ({ word }) => word.startsWith(text) || word === getLikelyWord(token),
    )
    .flatMap(({ word }) => findProduct(lexicon, [word]) ?? [])
    .some(
      ({ isBrand, precedence }) =>
        !isBrand &&
        precedence > head.product.precedence &&
        precedence < PRECEDENCE.supply,
    );
}

/** An abbreviated ingredient before a short unknown word is often an abbreviated dish: "CHK TKA". */
function isPossibleDishWord(token: Token, tokenIndex: number, head: Head) {
  return (
    head.product.precedence <= PRECEDENCE.staple &&
    head.similarity < 1 &&
    !isCertainHead(head) &&
    tokenIndex > head.endIndex &&
    token.text.length === MIN_HEAD_ABBREVIATION_LENGTH &&
    getLikelyWord(token) === null
  );
}

/** Returns the product of the penalties for the `tokens` outside `mentionedIndexes`. */
export function rateExtraTokens(
  lexicon: Lexicon,
  tokens: readonly Token[],
  mentionedIndexes: ReadonlySet<number>,
  head: Head,
): number {
  const unknownTokenCount = tokens.filter(
    (token, index) => !mentionedIndexes.has(index) && !getLikelyWord(token),
  ).length;
  // One ingredient among several unknown abbreviations is often part of a dish: "QCH CL HAM CH".
  const isOutnumbered =
    unknownTokenCount >= MIN_DISH_TOKEN_COUNT &&
    head.product.precedence <= PRECEDENCE.staple &&
    !isCertainHead(head);
  let factor = isOutnumbered ? MAJOR_PENALTY : 1;
  tokens.forEach((token, tokenIndex) => {
    if (mentionedIndexes.has(tokenIndex)) return;
    const isLastToken = tokenIndex === tokens.length - 1;
    if (
      (isLastToken && !head.isPlural && isPossibleHead(lexicon, token, head)) ||
      isPossibleDishWord(token, tokenIndex, head)
    ) {
      factor *= MAJOR_PENALTY;
    } else if (!isNeutralToken(token)) {
      factor *= rateUnknownWord(head, tokenIndex);
    }
  });
  return factor;
}
