import type { PackClause } from '../units/packLabel';
import { countSizesInCase, SNACK_CUP } from './containerSizes';
import { PORTION_UNITS, type UnitContents } from './resolveUnit';
import type { FoodForm } from './table/foodTable';
import {
  GALLONS_PER_BUCKET,
  getMeasureWeight,
  getSizeClassWeight,
  getUsualWeight,
} from './usualWeight';

const MULTIPACK_UNITS = ['case', 'pack', 'box', 'bag', 'carton'];
/** A multipack holds the first of these units that the food has a weight for. */
const PACK_PARTS = ['piece', 'bar', SNACK_CUP, 'can'];
const CASE_PARTS = ['can', 'jar', 'piece', 'bar', 'pack', 'box', 'bottle'];

/** A size of this many usual portions describes their pack: "Granola bars 8.9 oz", but not "Chocolate bar 100 g". */
const MIN_PORTIONS_PER_PACK = 3;
/** A full pallet. A larger size is a typing error. */
const MAX_UNIT_GRAMS = 1_000_000;

/** Returns the weight of one part of a multipack. */
function findPartWeight({ gramsByUnit }: FoodForm, unit: string) {
  if (!MULTIPACK_UNITS.includes(unit)) return undefined;
  const parts = unit === 'case' ? CASE_PARTS : PACK_PARTS;
  const part = parts.find(name => gramsByUnit.has(name));
  return part === undefined ? undefined : gramsByUnit.get(part);
}

function getUnsizedWeight(
  form: FoodForm,
  { unit, partCount, sizeClass, isMiniature }: UnitContents,
): number | undefined {
  const countsPieces =
    partCount !== null || unit === 'dozen' || PORTION_UNITS.includes(unit);
  if (isMiniature && countsPieces) return undefined;
  const partWeight = findPartWeight(form, unit);
  if (partCount && partWeight) return partCount * partWeight;
  return sizeClass
    ? getSizeClassWeight(form, unit, sizeClass)
    : getUsualWeight(form, unit);
}

/** Returns the edible grams in `size`, without its multiplier. */
function convertSize(form: FoodForm, size: PackClause, container: string) {
  const { gramsByUnit } = form;
  const bucketWeight = gramsByUnit.get('bucket');
  if (container === 'bucket' && size.unit === 'gal' && bucketWeight) {
    return (size.amount * bucketWeight) / GALLONS_PER_BUCKET;
  }
  const measureWeight =
    (size.unit === 'oz' ? gramsByUnit.get('ounce') : undefined) ??
    getMeasureWeight(form, size.unit);
  return measureWeight && size.amount * measureWeight;
}

function getSizedWeight(
  form: FoodForm,
  size: PackClause,
  { unit, partCount, namesSeveralPieces }: UnitContents,
): number | undefined {
  const sizeWeight = convertSize(form, size, unit);
  if (!sizeWeight) return undefined;
  // The size of a case is that of one can in it, whereas a box states its total.
  if (unit === 'case' && partCount) {
    return countSizesInCase(size, partCount) * sizeWeight;
  }
  if (MULTIPACK_UNITS.includes(unit)) return size.multiplier * sizeWeight;
  const isPortion =
    PORTION_UNITS.includes(unit) && (unit !== 'piece' || namesSeveralPieces);
  const portionWeight = isPortion ? form.gramsByUnit.get(unit) : undefined;
  const isSizeOfPack =
    portionWeight && sizeWeight >= MIN_PORTIONS_PER_PACK * portionWeight;
  return isSizeOfPack ? portionWeight : sizeWeight;
}

/** Returns the edible grams in one unit, or null when they are unknown. */
export function getUnitWeight(
  form: FoodForm,
  contents: UnitContents,
): number | null {
  const { size, containerCount, isPartlyFilled } = contents;
  if (isPartlyFilled) return null;
  const containerWeight = size
    ? getSizedWeight(form, size, contents)
    : getUnsizedWeight(form, contents);
  const weight = containerCount * (containerWeight ?? 0);
  return weight > 0 && weight <= MAX_UNIT_GRAMS ? weight : null;
}
