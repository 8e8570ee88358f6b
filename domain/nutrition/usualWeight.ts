/** The weights of units whose size is not stated. */

import { getConversionFactor } from '../units/units';
import { isStandardCanSize, NUMBER_TEN_CAN, SNACK_CUP } from './containerSizes';
import type { SizeClass } from './parsePackaging';
import {
  type FoodForm,
  isDryForm,
  WATER_GRAMS_PER_CUP,
} from './table/foodTable';

export const GALLONS_PER_BUCKET = 5;
const CUPS_PER_BUCKET = 16 * GALLONS_PER_BUCKET;
const CUPS_BY_UNIT = new Map([
  ['tsp', 1 / 48],
  ['tbsp', 1 / 16],
  ['cup', 1],
  ['pint', 2],
  ['quart', 4],
  [NUMBER_TEN_CAN, 12.5],
]);
const SNACK_CUP_GRAMS = 113;
const PIECES_PER_DOZEN = 12;

const RIGID_CONTAINERS = ['bottle', 'jar', 'can', 'canister', 'tub'];
const FLEXIBLE_CONTAINERS = [
  'pack',
  'bag',
  'box',
  'pouch',
  'carton',
  'block',
  'tube',
];
const ALL_CONTAINERS = [...FLEXIBLE_CONTAINERS, ...RIGID_CONTAINERS];
/** The units whose weight applies when the table has none for a unit. */
const SIMILAR_UNITS = new Map([
  ['jar', ['can', 'bottle']],
  ['bottle', ['jar']],
  ['canister', ['can']],
  ['box', ['carton']],
  ['piece', ['bar', 'loaf', 'head']],
  ...[
    'head',
    'bar',
    'stick',
    'stalk',
    'link',
    'fillet',
    'patty',
    'cake',
    'roll',
  ].map((unit): [string, string[]] => [unit, ['piece']]),
]);

/** A food of the standard can also comes in these, of 8 and 28 oz. */
const CAN_GRAMS_BY_SIZE_CLASS = { small: 227, large: 794 };
/** A usual container up to this weight is the small one. */
const MAX_SMALL_CONTAINER_GRAMS = 200;
const MAX_SERVING_GRAMS = 125;

/** Returns the edible grams in one `unit` of mass or volume. */
export function getMeasureWeight(
  form: FoodForm,
  unit: string,
): number | undefined {
  const grams = getConversionFactor(unit, 'g');
  if (grams !== null) return grams * form.edibleShare;
  const milliliters = getConversionFactor(unit, 'ml');
  const cupCount =
    milliliters === null
      ? CUPS_BY_UNIT.get(unit)
      : milliliters / WATER_GRAMS_PER_CUP;
  const gramsPerCup = form.gramsByUnit.get('cup');
  return cupCount && gramsPerCup && cupCount * gramsPerCup;
}

/** Returns the weight of the first of the row's units that `units` includes. */
function findListedWeight(form: FoodForm, units: readonly string[]) {
  return [...form.gramsByUnit].find(([name]) => units.includes(name))?.[1];
}

/** Returns the weight of a unit that the row has no weight for. */
function deriveWeight(form: FoodForm, unit: string): number | undefined {
  const { gramsByUnit } = form;
  switch (unit) {
    case SNACK_CUP:
      return SNACK_CUP_GRAMS;
    case 'dozen':
      return PIECES_PER_DOZEN * (gramsByUnit.get('piece') ?? 0);
    case 'bucket':
      return isDryForm(form)
        ? CUPS_PER_BUCKET * (gramsByUnit.get('cup') ?? 0)
        : undefined;
    case 'pack':
      // A packet of a food that is sold in a bottle is a single portion or a mix.
      return findListedWeight(form, FLEXIBLE_CONTAINERS);
    case 'piece':
    case 'container':
      return findListedWeight(form, ALL_CONTAINERS);
    default:
      return undefined;
  }
}

/** Returns the edible grams in one `unit` of the usual size, or undefined or 0 when they are unknown. */
export function getUsualWeight(
  form: FoodForm,
  unit: string,
): number | undefined {
  const { gramsByUnit } = form;
  return (
    (unit === 'cup' ? gramsByUnit.get(SNACK_CUP) : undefined) ??
    gramsByUnit.get(unit) ??
    getMeasureWeight(form, unit) ??
    findListedWeight(form, SIMILAR_UNITS.get(unit) ?? []) ??
    deriveWeight(form, unit)
  );
}

/** As `getUsualWeight`, for a "small jar" or a "large can". */
export function getSizeClassWeight(
  form: FoodForm,
  unit: string,
  sizeClass: SizeClass,
): number | undefined {
  const servingWeight = form.gramsByUnit.get('single');
  const isServing =
    sizeClass === 'singleServing' || (sizeClass === 'small' && unit === 'box');
  if (isServing && servingWeight) return servingWeight;
  const weight = getUsualWeight(form, unit);
  if (!weight) return undefined;
  if (sizeClass === 'singleServing') {
    return weight <= MAX_SERVING_GRAMS
      ? weight
      : form.gramsByUnit.get(SNACK_CUP);
  }
  if (unit === 'can' && isStandardCanSize({ amount: weight, unit: 'g' })) {
    return CAN_GRAMS_BY_SIZE_CLASS[sizeClass];
  }
  const isUnknown = sizeClass === 'small' && weight > MAX_SMALL_CONTAINER_GRAMS;
  return isUnknown ? undefined : weight;
}
