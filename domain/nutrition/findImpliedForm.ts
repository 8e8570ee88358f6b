import {
  isStandardCanSize,
  NUMBER_TEN_CAN,
  SNACK_CUP,
  toGrams,
} from './containerSizes';
import {
  findDryForm,
  findNumberTenForm,
  hasDryCanSize,
} from './findNumberTenForm';
import type { IdentifiedFood } from './identifyFood';
import type { UnitContents } from './resolveUnit';
import { findForm } from './table/findForm';
import { type FoodForm, isProduce } from './table/foodTable';

export const DRY_FOOD_CONTAINERS = ['bag', 'box', 'bucket'];
const CANNING_JAR_SIZES = ['quart', 'pint'];
const METRIC_VOLUMES = ['L', 'ml'];
/** 12 oz is left out, as it is also a net weight of jam in shops. */
const JELLY_JAR_OUNCES = [4, 8];
const FREEZER_BAG_SIZES = ['cup', 'pint', 'quart'];
/** A larger pouch holds dry grain for long-term storage, or raw meat. */
const MAX_COOKED_POUCH_GRAMS = 300;

/** Returns the form that its evidence implies, or undefined when there is no such evidence. */
type FormRule = (
  identified: IdentifiedFood,
  contents: UnitContents,
) => FoodForm | undefined;

/** Returns the containers that the unit and the name state. A cup is a measure here. */
function listContainers({ container }: IdentifiedFood, { unit }: UnitContents) {
  return [unit, container ?? unit].filter(name => name !== 'cup');
}

export function isNumberTenCan(
  identified: IdentifiedFood,
  contents: UnitContents,
): boolean {
  const containers = listContainers(identified, contents);
  return (
    containers.includes(NUMBER_TEN_CAN) ||
    (containers.includes('can') &&
      hasDryCanSize(identified.food, contents.size ?? identified.size))
  );
}

function hasCanningJarSize({ unit, size }: UnitContents): boolean {
  if (!size) return false;
  const isJellyJar =
    unit === 'jar' &&
    size.unit === 'oz' &&
    JELLY_JAR_OUNCES.includes(size.amount);
  return isJellyJar || CANNING_JAR_SIZES.includes(size.unit);
}

function isCanned(identified: IdentifiedFood, contents: UnitContents): boolean {
  const { group, otherForms } = identified.food;
  const containers = listContainers(identified, contents);
  if (containers.includes('can') || containers.includes(SNACK_CUP)) return true;
  if (group === 'grain' || DRY_FOOD_CONTAINERS.includes(contents.unit))
    return false;
  const isCommonlyCanned = otherForms.has('canned');
  if (contents.unit === 'case') return isCommonlyCanned;
  if (group === 'dairy') return false;

  const size = contents.size ?? identified.size;
  return (
    containers.includes('jar') ||
    // A quart of berries is as often fresh or frozen.
    (isCommonlyCanned && hasCanningJarSize(contents)) ||
    (isCommonlyCanned &&
      group !== 'legume' &&
      METRIC_VOLUMES.includes(size?.unit ?? contents.unit)) ||
    (group === 'legume' && size !== null && isStandardCanSize(size))
  );
}

const findHomemadeForm: FormRule = ({ food, isHomemade }, contents) =>
  isHomemade || hasCanningJarSize(contents)
    ? food.otherForms.get('homemade')
    : undefined;

const findFreezerBagForm: FormRule = ({ food }, { unit, size }) => {
  if (unit !== 'bag' || !size) return undefined;
  // A gallon bag of beans is a Mylar bag of dry ones.
  const isFreezerBag =
    FREEZER_BAG_SIZES.includes(size.unit) ||
    (size.unit === 'gal' && isProduce(food));
  return isFreezerBag ? food.otherForms.get('frozen') : undefined;
};

/** A small pouch holds cooked rice, or meat as it is canned. */
const findCookedPouchForm: FormRule = ({ food }, { unit, size }) => {
  const grams = size && toGrams(size);
  if (unit !== 'pouch' || (grams ?? 0) > MAX_COOKED_POUCH_GRAMS)
    return undefined;
  if (food.group === 'meat') return food.otherForms.get('canned');
  return food.group === 'grain' && grams
    ? food.otherForms.get('cooked')
    : undefined;
};

/** Pudding in a box and gravy in a packet are dry mixes: only the dried form has a weight for those units. */
const findDryMixForm: FormRule = (identified, contents) => {
  const { group, defaultForm, otherForms } = identified.food;
  const driedForm = otherForms.get('dried');
  if (group !== 'packaged' || !driedForm) return undefined;
  const hasWeight = ({ gramsByUnit }: FoodForm) =>
    listContainers(identified, contents).some(unit => gramsByUnit.has(unit));
  return hasWeight(driedForm) && !hasWeight(defaultForm)
    ? driedForm
    : undefined;
};

const findCannedForm: FormRule = (identified, contents) =>
  isCanned(identified, contents)
    ? findForm(identified.food, 'canned')
    : undefined;

/** Returns the form that the container and its size imply, or undefined when the table lacks it. */
export function findImpliedForm(
  identified: IdentifiedFood,
  contents: UnitContents,
): FoodForm | undefined {
  const { food } = identified;
  if (isNumberTenCan(identified, contents)) {
    return findNumberTenForm(food, contents.size ?? identified.size);
  }
  if (identified.isLongTermBrand) return findDryForm(food);
  return (
    findHomemadeForm(identified, contents) ??
    findFreezerBagForm(identified, contents) ??
    findCookedPouchForm(identified, contents) ??
    findDryMixForm(identified, contents) ??
    findCannedForm(identified, contents) ??
    food.defaultForm
  );
}
