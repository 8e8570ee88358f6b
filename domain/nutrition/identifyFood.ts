import { memoizeByValue } from '../common/memoize';
import { normalizeText } from '../common/text';
import { findFood } from './findFood';
import { type FoodName, parseFoodName } from './parseFoodName';
import { type Food, isPerishable } from './table/foodTable';

export type IdentifiedFood = FoodName & { food: Food };

const POWDER_PATTERN =
  /\b(powder(ed|s)?|pwdr?|pdr|flakes(?! of)|granules|crystals)\b/g;
const DRY_MIX_PATTERN = /\b(mix(es)?|base|instant|\d+[ -]bean)\b/;
const PRODUCT_CATEGORY_PATTERN =
  /^(jams?|jell(y|ies))(?=( ?(&|and|,|\/) ?(jams?|jell(y|ies)|preserves))*$)|^(soups?|beans)$/;
/** Parts that are kept for stock or flavour, with little to eat. */
const SCRAPS_PATTERN =
  /(?<!\b(no|with|without|baby) )\b(bones|backs|necks|carcass(es)?|feet|scraps|peels|cores|husks|zest)\b/;
const INEDIBLE_OIL_PATTERN =
  /\b(lamp|lantern|motor|engine|chain|gun|heating|fuel|mineral|castor|linseed|neem|tea tree) oils?\b|\boils?\b.*\b(lamps?|lanterns?|generator)\b/i;
const GRAIN_CATEGORY_PATTERN = /^(whole )?grains?$/;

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

/** A sheet lists "Apricot" under "Jams", "Black" under "Beans" and dry "Corn" under "Grains", so such a category completes the name. */
export function identifyListedFood(
  name: string,
  category: string,
): IdentifiedFood | null {
  const identified = identifyFood(name);
  const categoryText = normalizeText(category);
  if (
    identified?.productText.trim() === 'corn' &&
    GRAIN_CATEGORY_PATTERN.test(categoryText)
  ) {
    return identifyFood(`Dent ${name}`);
  }
  const [product] = PRODUCT_CATEGORY_PATTERN.exec(categoryText) ?? [];
  if (!product) return identified;
  const isFlavor =
    product !== 'beans' && identified !== null && isPerishable(identified.food);
  return identified && !isFlavor
    ? identified
    : identifyFood(`${name} ${product}`);
}
