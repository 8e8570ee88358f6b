import { getConversionFactor } from '../units/units';
import { NUMBER_TEN_CAN, SNACK_CUP, type Packaging } from './parseFoodName';
import {
  type FoodForm,
  isDryForm,
  WATER_GRAMS_PER_CUP,
} from './table/foodTable';

const CUPS_BY_UNIT = new Map([
  ['tsp', 1 / 48],
  ['tbsp', 1 / 16],
  ['half-pint', 1],
  ['half pint', 1],
  ['pint', 2],
  ['quart', 4],
  [NUMBER_TEN_CAN, 12.5],
]);
/** Five US gallons. */
const CUPS_PER_BUCKET = 80;
/** The containers whose weight applies when the table has none for a unit. */
const SIMILAR_UNITS = new Map([
  ['jar', ['can', 'bottle']],
  ['bottle', ['jar']],
  ['canister', ['can']],
  ['box', ['carton']],
]);
const MULTIPACK_UNITS = ['case', 'pack', 'box'];
/** Units that say nothing about the container, so the food's usual one applies. */
const GENERIC_UNITS = ['piece', 'pack', 'container'];
/** A packet of a food that is sold in one of these is a single portion or a mix, so their weights do not apply to it. */
const RIGID_CONTAINERS = ['bottle', 'jar', 'can', 'canister'];
/** Units that are one part of what a stated size describes. */
const PORTION_UNITS = [SNACK_CUP, 'piece', 'bar', 'slice', 'stick', 'loaf'];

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

function getUsualWeight(form: FoodForm, unit: string): number | undefined {
  const { gramsByUnit } = form;
  const weight = gramsByUnit.get(unit) ?? getMeasureWeight(form, unit);
  if (weight !== undefined) return weight;
  const similarUnit = SIMILAR_UNITS.get(unit)?.find(name =>
    gramsByUnit.has(name),
  );
  if (similarUnit) return gramsByUnit.get(similarUnit);
  if (!GENERIC_UNITS.includes(unit)) return undefined;
  const excludedUnits = ['cup', NUMBER_TEN_CAN, 'bucket', ...PORTION_UNITS];
  if (unit === 'pack') excludedUnits.push(...RIGID_CONTAINERS);
  return [...gramsByUnit].find(([name]) => !excludedUnits.includes(name))?.[1];
}

/** Returns the edible grams in one `unit`, which holds `size` where that is stated. */
export function getUnitWeight(
  form: FoodForm,
  unit: string,
  size: Packaging['size'],
): number | undefined {
  if (!size) {
    if (unit !== 'bucket' || form.gramsByUnit.has(unit))
      return getUsualWeight(form, unit);
    const gramsPerCup = form.gramsByUnit.get('cup');
    return isDryForm(form) && gramsPerCup
      ? gramsPerCup * CUPS_PER_BUCKET
      : undefined;
  }
  const measureWeight = getMeasureWeight(form, size.unit);
  if (!measureWeight) return undefined;
  const partCount = MULTIPACK_UNITS.includes(unit) ? size.multiplier : 1;
  const portionWeight = PORTION_UNITS.includes(unit)
    ? form.gramsByUnit.get(unit)
    : undefined;
  return Math.min(
    partCount * size.amount * measureWeight,
    portionWeight ?? Infinity,
  );
}

/** True for a unit of which a size in the name can describe one: a bag, but not a cup or a serving. */
export function isSizedUnit(unit: string, container: string | null): boolean {
  return container !== null || PORTION_UNITS.includes(unit) || unit === 'tube';
}
