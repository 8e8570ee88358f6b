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
/** Categories that name a product, which a sheet then omits from the names below them. */
const PRODUCT_CATEGORIES: readonly [string, RegExp][] = [
  [
    'jam',
    /^(jams?|jell(y|ies))( ?(&|and|,|\/) ?(jams?|jell(y|ies)|preserves))*$/,
  ],
  ['soup', /^soups?$/],
  ['juice', /^juices?$/],
  ['beans', /^beans$/],
  ['pickles', /^pickles$/],
  ['oil', /^oils?$/],
  ['flour', /^flours?$/],
  ['grain', /^(whole )?grains?$/],
  ['pork', /^pork$/],
  ['beef', /^beef$/],
];
const PRODUCTS_NAMED_BY_FLAVOR = ['jam', 'soup', 'juice'];
/** Any unknown name in their category is one of these. */
const PRODUCTS_OF_ANY_NAME = [...PRODUCTS_NAMED_BY_FLAVOR, 'beans', 'pickles'];
/** Parts that are kept for stock or flavour, with little to eat. */
const SCRAPS_PATTERN =
  /(?<!\b(no|with|without|baby) )\b(bones|backs|necks|carcass(es)?|feet|scraps|peels|cores|husks|zest)\b/;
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

/** True when `name` is only the first part of the name of `product`. */
function omitsProduct(name: string, product: string): boolean {
  const { productText } = parseFoodName(name);
  if (findTableFood(`${productText.trim()} ${product}`)) return true;
  const identified = identifyFood(name);
  return identified
    ? PRODUCTS_NAMED_BY_FLAVOR.includes(product) &&
        isPerishable(identified.food)
    : PRODUCTS_OF_ANY_NAME.includes(product);
}

/** A sheet lists "Olive" under "Oils", "Apricot" under "Jams" and "Corn" under "Grains", so such a category completes the name. */
export function identifyListedFood(
  name: string,
  category: string,
): IdentifiedFood | null {
  const categoryText = normalizeText(category);
  const [product] =
    PRODUCT_CATEGORIES.find(([, pattern]) => pattern.test(categoryText)) ?? [];
  return identifyFood(
    product && omitsProduct(name, product) ? `${name} ${product}` : name,
  );
}
