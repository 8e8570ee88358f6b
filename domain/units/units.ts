import { roundDecimal } from '../common/decimal';

type Measure = { dimension: 'mass' | 'volume'; baseAmount: number };

/** `baseAmount` is in grams for mass and millilitres for volume. Ounces are US customary. */
const MEASURES = new Map<string, Measure>([
  ['g', { dimension: 'mass', baseAmount: 1 }],
  ['kg', { dimension: 'mass', baseAmount: 1000 }],
  ['oz', { dimension: 'mass', baseAmount: 28.349523125 }],
  ['lb', { dimension: 'mass', baseAmount: 453.59237 }],
  ['ml', { dimension: 'volume', baseAmount: 1 }],
  ['L', { dimension: 'volume', baseAmount: 1000 }],
  ['fl oz', { dimension: 'volume', baseAmount: 29.5735295625 }],
  ['gal', { dimension: 'volume', baseAmount: 3785.411784 }],
]);

export const MEASURED_UNITS: readonly string[] = [...MEASURES.keys()];

/** The ids of the counted units that the editor offers. Records store unit ids, so they never change. */
const COMMON_COUNTED_UNITS = [
  'piece',
  'can',
  'jar',
  'box',
  'bag',
  'bottle',
  'carton',
  'pack',
  'roll',
  'loaf',
  'bar',
  'tube',
] as const;

/** Built in too, but chosen by typing or importing them. Any other unit is the user's own. */
export const RARE_COUNTED_UNITS = [
  '#10 can',
  'bucket',
  'cup',
  'head',
  'load',
  'pint',
  'pouch',
  'quart',
  'sachet',
  'stick',
  'tablet',
  'tub',
] as const;

export const COUNTED_UNITS: readonly string[] = COMMON_COUNTED_UNITS;

export type CountedUnit =
  (typeof COMMON_COUNTED_UNITS)[number] | (typeof RARE_COUNTED_UNITS)[number];

export type UnitSystem = 'metric' | 'us';

export function getUnitSystem(regionCode: string): UnitSystem {
  return regionCode === 'US' ? 'us' : 'metric';
}

export function isMeasuredUnit(unit: string): boolean {
  return MEASURES.has(unit);
}

/** Returns how many `toUnit` make one `fromUnit`, or null when no conversion exists. */
export function getConversionFactor(
  fromUnit: string,
  toUnit: string,
): number | null {
  if (fromUnit === toUnit) return 1;
  const source = MEASURES.get(fromUnit);
  const target = MEASURES.get(toUnit);
  if (!source || !target || source.dimension !== target.dimension) return null;
  return source.baseAmount / target.baseAmount;
}

export function convertQuantity(
  quantity: number,
  fromUnit: string,
  toUnit: string,
): number | null {
  const factor = getConversionFactor(fromUnit, toUnit);
  return factor === null ? null : roundDecimal(quantity * factor);
}
