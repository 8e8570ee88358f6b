import { memoizeByValue } from '../common/memoize';
import { createProductRecognizer } from '../receipt/createProductRecognizer';
import { toStems } from '../receipt/lexicon';
import { splitWords } from '../receipt/tokenizeText';
import { type Food, indexFoodTable, parseFood } from './table/foodTable';

export type FoodMatch = {
  food: Food;
  /** The stems of the name that matched. */
  words: string[];
};

function toStemSet(names: string): Set<string> {
  return new Set(
    names.split('/').map(name => toStems(splitWords(name)).join(' ')),
  );
}

/** Names of a class of foods or of a cut, which another name specifies: "lamb steaks", "Fruit (dates)". */
const GENERIC_NAMES = toStemSet(
  'fruit/vegetables/veggies/berries/winter squash/beans/grains/nuts/seeds/cheese/fish/meat/steak/roast/chops/ribs/patties/burgers/mince/tenderloin',
);

/** Head nouns that leave the food before them unchanged: "carrot puree", "seaweed snacks". */
const SHAPE_NAMES = toStemSet('puree/snacks/bites/twists/stir fry');

/** Head nouns that are the kernels of a grain before them: "einkorn berries", "amaranth seed". */
const KERNEL_NAMES = toStemSet('berries/seeds');

const getFoodTable = memoizeByValue(indexFoodTable);
const getRecognizer = memoizeByValue(() =>
  createProductRecognizer(getFoodTable()),
);

/** Returns the food that the table lists under exactly `name`. It does not build the recognizer, which is slow. */
export function findTableFood(name: string): Food | undefined {
  const entry = getFoodTable().get(name);
  return entry && parseFood(entry);
}

export function isGenericMatch({ words }: FoodMatch): boolean {
  return GENERIC_NAMES.has(words.join(' '));
}

/** Returns the food whose name is the whole of `text`, in the singular or plural. */
export function findExactFood(text: string): FoodMatch | undefined {
  const entry = getRecognizer().findEntry(text);
  return entry && { food: parseFood(entry.value), words: entry.words };
}

/** True when `text` names any product, in the table or not. */
export function namesProduct(text: string): boolean {
  return getRecognizer().findProducts(text).length > 0;
}

/** Returns the one food that a phrase without notes or alternatives names. */
export function recognizeFood(text: string): FoodMatch | undefined {
  const [head, ...others] = getRecognizer().findProducts(text);
  if (!head) return undefined;
  const modifiers = others.flatMap(({ words, value }) =>
    value ? { words, food: parseFood(value) } : [],
  );

  // The table lists "plum butter" as "fruit butter", and "celery juice" as "vegetable juice".
  const [groupProduct] = modifiers.flatMap(
    ({ food }) => findExactFood(`${food.group} ${head.words.join(' ')}`) ?? [],
  );
  if (groupProduct) return groupProduct;

  if (SHAPE_NAMES.has(head.words.join(' ')) && modifiers[0])
    return modifiers[0];
  const grain = modifiers.find(({ food }) => food.group === 'grain');
  if (KERNEL_NAMES.has(head.words.join(' ')) && grain) return grain;
  if (!head.value) return undefined;
  const match = { words: head.words, food: parseFood(head.value) };
  const isSpecifiable =
    isGenericMatch(match) && match.food.group !== 'packaged';
  const specificMatch =
    isSpecifiable &&
    modifiers.find(({ food }) => food.group === match.food.group);
  return specificMatch || match;
}
