import { memoizeByValue } from '../common/memoize';
import { normalizeText } from '../common/text';
import { findFood } from './findFood';
import { type FoodName, parseFoodName } from './parseFoodName';
import { findTableFood } from './recognizeFood';
import { type Food, isPerishable } from './table/foodTable';

export type IdentifiedFood = FoodName & { food: Food };

const POWDER_PATTERN =
  /\b(powder(ed|s)?|pwdr?|pdr|flakes(?! of)|granules|crystals)\b/g;
const DRY_MIX_PATTERN = /\b(mix(es)?|base|instant|\d+[ -]bean)\b/;
/** Categories of a product that is named by its flavour. */
const FLAVORED_CATEGORY_PATTERN =
  /^(jams?|jell(y|ies))(?=( ?(&|and|,|\/) ?(jams?|jell(y|ies)|preserves))*$)|^(soups?|juices?)$/;
/** Categories whose foods all have about the same energy. */
const PRODUCT_CATEGORY_PATTERN = new RegExp(
  `${FLAVORED_CATEGORY_PATTERN.source}|^(beans|pickles|pasta|cereals?|flours?|crackers|cheeses?|beef|pork|fish)$`,
);
/** Parts that are kept for stock or flavour, with little to eat. */
const SCRAPS_PATTERN =
  /^[^,(]*(?<!\b(no|with|without|baby) )\b(bones|backs|necks|carcass(es)?|feet|scraps|peels|cores|husks|zest)\b/;
const INEDIBLE_OIL_PATTERN =
  /\b(lamp|lantern|motor|engine|chain|gun|heating|fuel|mineral|castor|linseed|neem|tea tree) oils?\b|\boils?\b.*\b(lamps?|lanterns?|generator)\b/i;

function isPowder(food: Food): boolean {
  return !isPerishable(food) && !food.otherForms.has('dried');
}

/** True for "potato soup mix" and "instant refried beans", which are the dried form of a packaged food. */
function isDryMix({ group, otherForms }: Food, productText: string): boolean {
  return (
    group === 'packaged' &&
    otherForms.has('dried') &&
    DRY_MIX_PATTERN.test(productText)
  );
}

/** Returns the food of the table that `name` refers to, with what else the name says. */
const identifyFood = memoizeByValue((name: string): IdentifiedFood | null => {
  const foodName = parseFoodName(name);
  const { productText } = foodName;
  if (SCRAPS_PATTERN.test(productText) || INEDIBLE_OIL_PATTERN.test(name))
    return null;
  const food = findFood(productText);
  if (food && isDryMix(food, productText))
    return { ...foodName, food, form: 'dried' };
  const baseText = productText.replace(POWDER_PATTERN, ' ');
  // "Baking powder" is a food of the table, and "egg powder" is a form of one.
  if (baseText === productText || (food && isPowder(food))) {
    return food ? { ...foodName, food } : null;
  }
  const baseFood = findFood(baseText);
  return baseFood ? { ...foodName, food: baseFood, form: 'dried' } : null;
});

/** A sheet lists "Olive" under "Oils", "Apricot" under "Jams" and "Ground" under "Pork", so a category can complete the name. */
export function identifyListedFood(
  name: string,
  category: string,
): IdentifiedFood | null {
  const identified = identifyFood(name);
  const categoryText = normalizeText(category);
  const completedFood =
    identified &&
    findTableFood(
      `${identified.productText.trim()} ${categoryText.replace(/s$/, '')}`,
    );
  if (completedFood) return { ...identified, food: completedFood };

  const isFlavor = identified !== null && isPerishable(identified.food);
  const pattern = isFlavor
    ? FLAVORED_CATEGORY_PATTERN
    : PRODUCT_CATEGORY_PATTERN;
  const [product] = pattern.exec(categoryText) ?? [];
  return product && (isFlavor || !identified)
    ? identifyFood(`${name} ${product}`)
    : identified;
}
