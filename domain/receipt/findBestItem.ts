import type { Identification } from './identifyProduct';
import type { IndexedItem, ItemIndex } from './itemIndex';
import {
  DESCRIPTOR_WORDS,
  findProduct,
  getAncestorDistance,
  getFamily,
  type Lexicon,
  type Product,
} from './lexicon';
import { MAJOR_PENALTY } from './penalties';
import { splitWords, stemWord } from './tokenizeText';
import {
  CONTRASTING_QUALIFIERS,
  PRESERVED_FORMS,
} from './vocabulary/descriptors';

export type ItemGuess = { itemId: string; confidence: number };

const CONTRAST_GROUPS = new Map(
  CONTRASTING_QUALIFIERS.trim()
    .split('\n')
    .map(line => splitWords(line).map(stemWord))
    .flatMap(group => group.map(word => [word, group] as const)),
);
const PRESERVED_FORM_WORDS = splitWords(PRESERVED_FORMS).map(stemWord);

const GENERALISATION_FACTOR = 0.95;
const CATALOG_GROUP_SCORE = 0.8;
/** The open list says which variety a general name means. */
const LISTED_VARIETY_SCORE = 0.75;
const OTHER_VARIETY_SCORE = 0.4;
const MISSING_DESCRIPTOR_FACTOR = 0.92;
/** Naming the line's own product outweighs one shared word, but not two. */
const SAME_PRODUCT_SPECIFICITY = 1.5;

/** A brand is in the catalogue entry of its product: Oatly is oat milk, which is Plant milk. */
function getCatalogGroup({
  catalogGroup,
  isBrand,
  parent,
}: Product): Product | null {
  return catalogGroup ?? (isBrand && parent ? parent.catalogGroup : null);
}

function scoreProduct(line: Identification, item: IndexedItem): number {
  if (item.words.every(word => line.words.has(word))) return 1;
  let score = 0;
  for (const { product } of line.mentions) {
    const distance = getAncestorDistance(product, item.product);
    if (distance === null) continue;
    score = Math.max(score, GENERALISATION_FACTOR ** (distance + 1));
  }
  if (score > 0) return score;
  if (getCatalogGroup(line.product) === item.product)
    return CATALOG_GROUP_SCORE;
  // "CHEESE" may be the tracked Cheddar, whereas "MOZZARELLA" is not.
  const isLineMoreGeneral = getAncestorDistance(item.product, line.product);
  if (!isLineMoreGeneral) return OTHER_VARIETY_SCORE;
  return item.isListed ? LISTED_VARIETY_SCORE : MAJOR_PENALTY;
}

/** Penalises the item's qualifiers that the line lacks. For unknown words, the score is the token overlap. */
function scoreQualifiers(
  lexicon: Lexicon,
  line: Identification,
  item: IndexedItem,
): number {
  let score = 1;
  let missingWordCount = 0;
  for (const word of item.qualifiers) {
    if (line.words.has(word)) continue;
    if (findProduct(lexicon, [word])) return MAJOR_PENALTY;
    if (DESCRIPTOR_WORDS.has(word)) {
      score = MISSING_DESCRIPTOR_FACTOR;
    } else missingWordCount++;
  }
  return score * (1 - missingWordCount / item.words.length);
}

/** Produce is fresh unless it says otherwise, so the line and the item must state the same form. */
function hasOtherForm(line: Identification, item: IndexedItem): boolean {
  if (!item.product.isProduce) return false;
  return PRESERVED_FORM_WORDS.some(word =>
    line.words.has(word)
      ? !item.words.includes(word)
      : item.qualifiers.includes(word),
  );
}

function hasContrastingWord(line: Identification, item: IndexedItem): boolean {
  return item.words.some(
    word =>
      !line.words.has(word) &&
      CONTRAST_GROUPS.get(word)?.some(
        otherWord =>
          line.words.has(otherWord) && !item.words.includes(otherWord),
      ),
  );
}

function rankItem(lexicon: Lexicon, line: Identification, item: IndexedItem) {
  const score =
    scoreProduct(line, item) *
    scoreQualifiers(lexicon, line, item) *
    (hasOtherForm(line, item) || hasContrastingWord(line, item)
      ? MAJOR_PENALTY
      : 1);
  const distance = getAncestorDistance(line.product, item.product);
  return {
    itemId: item.id,
    isListed: item.isListed,
    score,
    // Of several items that fit, the narrowest wins: Cheddar before Cheese.
    specificity:
      item.words.filter(word => line.words.has(word)).length +
      (distance === 0 ? SAME_PRODUCT_SPECIFICITY : 0),
  };
}

/** Returns the tracked item that best fits an identified line, or null when none is related. */
export function findBestItem(
  lexicon: Lexicon,
  itemIndex: ItemIndex,
  line: Identification,
): ItemGuess | null {
  const { product } = line;
  const families = new Set(
    [product, getCatalogGroup(product) ?? product].map(getFamily),
  );
  const ranking = [...families]
    .flatMap(family => itemIndex.get(family) ?? [])
    .map(item => rankItem(lexicon, line, item));
  const isFit = ({ score }: { score: number }) => score > CATALOG_GROUP_SCORE;
  const [best, runnerUp] = ranking.sort(
    (left, right) =>
      (isFit(left) && isFit(right) && right.specificity - left.specificity) ||
      right.score - left.score ||
      Number(right.isListed) - Number(left.isListed),
  );
  if (!best) return null;

  // "CHICKEN" is an alias of Chicken breast, but fits the tracked Chicken thighs too.
  const isTie =
    runnerUp !== undefined &&
    (runnerUp.isListed || !best.isListed) &&
    (isFit(best)
      ? runnerUp.score === best.score &&
        runnerUp.specificity === best.specificity
      : runnerUp.score >= MAJOR_PENALTY);
  const score = isTie ? Math.min(best.score, MAJOR_PENALTY) : best.score;
  return { itemId: best.itemId, confidence: line.confidence * score };
}
