import { getConversionFactor } from '../units/units';
import type { IdentifiedFood } from './identifyFood';
import { NUMBER_TEN_CAN, SNACK_CUP } from './parsePackaging';
import { findForm, findNamedForm } from './table/findForm';
import { type Food, type FoodForm, isProduce } from './table/foodTable';
import { isStandardCanSize, type UnitContents } from './unitWeight';

export const DRY_FOOD_CONTAINERS = ['bag', 'box'];
const CANNING_JAR_SIZES = ['quart', 'pint'];
/** 12 oz is left out, as it is also a net weight of jam in shops. */
const JELLY_JAR_OUNCES = [4, 8];
const FREEZER_BAG_SIZES = ['cup', 'pint', 'quart'];
/** A larger pouch holds dry grain for long-term storage. */
const MAX_COOKED_POUCH_GRAMS = 300;

/** Pudding in a box and gravy in a packet are dry mixes: only the dried form has a weight for those units. */
function findFormSoldIn(
  { defaultForm, otherForms }: Food,
  units: readonly (string | null)[],
): FoodForm {
  const hasWeight = (form?: FoodForm) =>
    units.some(unit => form?.gramsByUnit.has(unit ?? ''));
  const driedForm = otherForms.get('dried');
  return driedForm && hasWeight(driedForm) && !hasWeight(defaultForm)
    ? driedForm
    : defaultForm;
}

/** These cans hold dry food, except for the fruit and vegetables that are commonly canned. */
function findNumberTenForm(food: Food): FoodForm | undefined {
  switch (food.group) {
    case 'grain':
    case 'legume':
      return food.defaultForm;
    case 'packaged':
      return findFormSoldIn(food, ['cup']);
    case 'dairy':
    case 'meat':
      return findNamedForm(food, 'freezeDried');
    case 'fruit':
    case 'vegetable': {
      const cannedForm = food.otherForms.get('canned');
      return cannedForm?.gramsByUnit.has('can')
        ? cannedForm
        : (food.otherForms.get('dehydrated') ??
            findNamedForm(
              food,
              food.group === 'fruit' ? 'freezeDried' : 'dried',
            ));
    }
  }
}

function hasCanningJarSize({ unit, size }: UnitContents): boolean {
  if (!size) return false;
  const isJellyJar =
    unit === 'jar' &&
    size.unit === 'oz' &&
    JELLY_JAR_OUNCES.includes(size.amount);
  return isJellyJar || CANNING_JAR_SIZES.includes(size.unit);
}

function isCanned(
  { food, size: namedSize }: IdentifiedFood,
  containers: readonly (string | null)[],
  contents: UnitContents,
): boolean {
  if (containers.includes('can') || containers.includes(SNACK_CUP)) return true;
  if (contents.unit === 'case' && food.group !== 'grain')
    return food.otherForms.has('canned');
  if (DRY_FOOD_CONTAINERS.includes(contents.unit)) return false;
  const size = contents.size ?? namedSize;
  // A quart of berries is as often fresh or frozen, so only a commonly canned food counts.
  const isInJar =
    containers.includes('jar') ||
    (hasCanningJarSize(contents) && food.otherForms.has('canned'));
  const hasCanSize = size !== null && isStandardCanSize(size.amount, size.unit);
  switch (food.group) {
    case 'grain':
    case 'dairy':
      return false;
    case 'legume':
      return isInJar || hasCanSize;
    default:
      return isInJar;
  }
}

/** A gallon bag of beans is a Mylar bag of dry ones. */
function isFreezerBag(food: Food, { unit, size }: UnitContents): boolean {
  const sizes = isProduce(food)
    ? [...FREEZER_BAG_SIZES, 'gal']
    : FREEZER_BAG_SIZES;
  return unit === 'bag' && sizes.includes(size?.unit ?? '');
}

function isRicePouch(
  { food }: IdentifiedFood,
  { unit, size }: UnitContents,
): boolean {
  return (
    unit === 'pouch' &&
    food.otherForms.has('cooked') &&
    food.group === 'grain' &&
    size !== null &&
    size.amount * (getConversionFactor(size.unit, 'g') ?? Infinity) <=
      MAX_COOKED_POUCH_GRAMS
  );
}

/** Returns the form that the container and its size imply. */
export function findImpliedForm(
  identified: IdentifiedFood,
  contents: UnitContents,
) {
  const { food, container, isHomemade } = identified;
  const containers = [contents.unit, container].filter(unit => unit !== 'cup');
  if (containers.includes(NUMBER_TEN_CAN)) return findNumberTenForm(food);
  const homemadeForm = food.otherForms.get('homemade');
  if (homemadeForm && (isHomemade || hasCanningJarSize(contents)))
    return homemadeForm;
  const frozenForm = food.otherForms.get('frozen');
  if (frozenForm && isFreezerBag(food, contents)) return frozenForm;
  if (isRicePouch(identified, contents)) return findNamedForm(food, 'cooked');
  if (food.group === 'packaged' && !food.otherForms.has('canned')) {
    return findFormSoldIn(food, containers);
  }
  const cannedForm =
    isCanned(identified, containers, contents) && findForm(food, 'canned');
  return cannedForm || food.defaultForm;
}
