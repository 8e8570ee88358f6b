import { getConversionFactor } from '../units/units';
import { NUMBER_TEN_CAN, type Packaging, SNACK_CUP } from './parsePackaging';
import {
  type FoodForm,
  isDryForm,
  WATER_GRAMS_PER_CUP,
} from './table/foodTable';

/** A unit with what is stated about its contents. */
export type UnitContents = Omit<Packaging, 'container'> & {
  unit: string;
  /** The name is in the plural, so its size is that of several pieces. */
  isPlural: boolean;
  isMiniature: boolean;
};

const CUPS_BY_UNIT = new Map([
  ['tsp', 1 / 48],
  ['tbsp', 1 / 16],
  ['cup', 1],
  ['pint', 2],
  ['quart', 4],
  [NUMBER_TEN_CAN, 12.5],
]);
const GALLONS_PER_BUCKET = 5;
const CUPS_PER_BUCKET = 16 * GALLONS_PER_BUCKET;
const SNACK_CUP_GRAMS = 113;
const PIECES_PER_DOZEN = 12;
/** The units whose weight applies when the table has none for a unit. */
const SIMILAR_UNITS = new Map([
  ['jar', ['can', 'bottle']],
  ['bottle', ['jar']],
  ['canister', ['can']],
  ['box', ['carton']],
  ['piece', ['bar', 'loaf', 'head']],
  ...['head', 'bar', 'stick', 'link', 'fillet', 'patty', 'cake', 'roll'].map(
    (unit): [string, string[]] => [unit, ['piece']],
  ),
]);
const MULTIPACK_UNITS = ['case', 'pack', 'box', 'bag', 'carton'];
const PACK_PARTS = ['piece', 'bar', SNACK_CUP, 'can'];
const CASE_PARTS = ['can', 'jar', 'piece'];
/** Units that say nothing about the container, so the food's usual one applies. */
const GENERIC_UNITS = ['piece', 'pack', 'container'];
/** A packet of a food that is sold in one of these is a single portion or a mix, so their weights do not apply to it. */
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
/** Units that are one part of what a stated size describes. */
export const PORTION_UNITS = [
  SNACK_CUP,
  'piece',
  'bar',
  'slice',
  'stick',
  'loaf',
  'block',
  'tube',
  'roll',
  'sheet',
  'wedge',
  'log',
];

/** A size of this many usual portions describes their pack: "Granola bars 8.9 oz", but not "Chocolate bar 100 g". */
const MIN_PORTIONS_PER_PACK = 3;

/** The net weights of the standard can, from 14 to 15.5 oz. Dry beans are sold from 1 lb. */
const STANDARD_CAN_GRAMS = { min: 390, max: 445 };
/** A food of the standard can also comes in these, of 8 and 28 oz. */
const CAN_GRAMS_BY_SIZE_CLASS = { small: 227, large: 794 };
/** A usual container up to this weight is the small one. */
const MAX_SMALL_CONTAINER_GRAMS = 200;

export function isStandardCanSize(amount: number, unit: string): boolean {
  const grams = amount * (getConversionFactor(unit, 'g') ?? 0);
  return grams >= STANDARD_CAN_GRAMS.min && grams <= STANDARD_CAN_GRAMS.max;
}

/** Returns the edible grams in one `unit` of mass or volume. */
function getMeasureWeight(form: FoodForm, unit: string): number | undefined {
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

/** Returns the weight of one part of a multipack. */
function findPartWeight(form: FoodForm, unit: string) {
  const part = (unit === 'case' ? CASE_PARTS : PACK_PARTS).find(name =>
    form.gramsByUnit.has(name),
  );
  return part && form.gramsByUnit.get(part);
}

function getUsualWeight(form: FoodForm, unit: string): number | undefined {
  const { gramsByUnit } = form;
  const weight =
    (unit === 'cup' ? gramsByUnit.get(SNACK_CUP) : undefined) ??
    gramsByUnit.get(unit) ??
    getMeasureWeight(form, unit) ??
    findListedWeight(form, SIMILAR_UNITS.get(unit) ?? []);
  if (weight !== undefined) return weight;
  if (unit === SNACK_CUP) return SNACK_CUP_GRAMS;
  if (unit === 'dozen')
    return PIECES_PER_DOZEN * (gramsByUnit.get('piece') ?? 0);
  if (unit === 'bucket' && isDryForm(form)) {
    return CUPS_PER_BUCKET * (gramsByUnit.get('cup') ?? 0);
  }
  if (!GENERIC_UNITS.includes(unit)) return undefined;
  return findListedWeight(
    form,
    unit === 'pack'
      ? FLEXIBLE_CONTAINERS
      : [...FLEXIBLE_CONTAINERS, ...RIGID_CONTAINERS],
  );
}

function getSizeClassWeight(
  form: FoodForm,
  unit: string,
  sizeClass: NonNullable<Packaging['sizeClass']>,
): number | undefined {
  const weight = getUsualWeight(form, unit);
  if (!weight) return undefined;
  if (unit === 'can' && isStandardCanSize(weight, 'g')) {
    return CAN_GRAMS_BY_SIZE_CLASS[sizeClass];
  }
  const isUnknown = sizeClass === 'small' && weight > MAX_SMALL_CONTAINER_GRAMS;
  return isUnknown ? undefined : weight;
}

/** Returns the edible grams in one unit, or undefined or 0 when they are unknown. */
export function getUnitWeight(
  form: FoodForm,
  { unit, size, partCount, sizeClass, isPlural, isMiniature }: UnitContents,
): number | undefined {
  const isMultipack = MULTIPACK_UNITS.includes(unit);
  if (!size) {
    if (
      isMiniature &&
      (partCount || [...PORTION_UNITS, 'dozen'].includes(unit))
    )
      return undefined;
    const partWeight = isMultipack && findPartWeight(form, unit);
    if (partCount && partWeight) return partCount * partWeight;
    return sizeClass
      ? getSizeClassWeight(form, unit, sizeClass)
      : getUsualWeight(form, unit);
  }
  const bucketWeight = form.gramsByUnit.get('bucket');
  if (unit === 'bucket' && size.unit === 'gal' && bucketWeight) {
    return (bucketWeight * size.amount) / GALLONS_PER_BUCKET;
  }
  const measureWeight =
    (size.unit === 'oz' ? form.gramsByUnit.get('floz') : undefined) ??
    getMeasureWeight(form, size.unit);
  if (!measureWeight) return undefined;
  const sizeWeight = size.amount * measureWeight;
  // The size of a case is that of one can in it, whereas a box states its total.
  if (unit === 'case') return (partCount ?? size.multiplier) * sizeWeight;
  if (isMultipack) return size.multiplier * sizeWeight;
  const isPortion =
    PORTION_UNITS.includes(unit) && (unit !== 'piece' || isPlural);
  const portionWeight = isPortion ? form.gramsByUnit.get(unit) : undefined;
  const isSizeOfPack =
    portionWeight && sizeWeight >= MIN_PORTIONS_PER_PACK * portionWeight;
  return isSizeOfPack ? portionWeight : sizeWeight;
}
