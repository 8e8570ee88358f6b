import { roundDecimal } from '../common/decimal';
import { getConversionFactor } from './units';

/** From `minimum` of a unit on, people name the larger one. Labels keep ounces up to about 4 lb. */
const LARGER_UNITS = new Map([
  ['g', { unit: 'kg', minimum: 1000 }],
  ['ml', { unit: 'L', minimum: 1000 }],
  ['oz', { unit: 'lb', minimum: 64 }],
  ['fl oz', { unit: 'gal', minimum: 128 }],
]);

/** Two decimals of a larger unit may hide this share of a quantity. */
const MAX_ROUNDING_ERROR = 0.001;

export function getLargerUnit(unit: string): string {
  return LARGER_UNITS.get(unit)?.unit ?? unit;
}

export function getSmallerUnit(unit: string): string | undefined {
  return [...LARGER_UNITS].find(([, larger]) => larger.unit === unit)?.[0];
}

/** Returns the unit in which a person would say `quantity`: kg for 10,000 g, but g for 1,234 g. */
export function getDisplayUnit(quantity: number, unit: string): string {
  const larger = LARGER_UNITS.get(unit);
  if (!larger || quantity < larger.minimum) return unit;
  const converted = quantity * (getConversionFactor(unit, larger.unit) ?? 1);
  const error = Math.abs(roundDecimal(converted) - converted) / converted;
  return error <= MAX_ROUNDING_ERROR ? larger.unit : unit;
}
