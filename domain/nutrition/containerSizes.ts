/** What a container's stated size says about it. */

import type { PackClause } from '../units/packLabel';
import { getConversionFactor } from '../units/units';

export type Size = Pick<PackClause, 'amount' | 'unit'>;

export const NUMBER_TEN_CAN = '#10 can';
/** A single-portion cup of fruit or pudding. */
export const SNACK_CUP = 'snack';
export const NUMBER_TEN_CANS_PER_CASE = 6;

/** The net weights of the standard can, from 14 to 15.5 oz. Dry beans are sold from 1 lb. */
const STANDARD_CAN_GRAMS = { min: 390, max: 445 };
/** The most that each container usually holds. */
const MAX_GRAMS_BY_CONTAINER = new Map([
  ['can', 4500],
  [NUMBER_TEN_CAN, 4500],
  ['jar', 5500],
  ['case', 25_000],
  ['bucket', 35_000],
  ['bag', 50_000],
]);

/** Returns the net weight, or null for a volume. */
export function toGrams({ amount, unit }: Size): number | null {
  const factor = getConversionFactor(unit, 'g');
  return factor === null ? null : amount * factor;
}

export function isStandardCanSize(size: Size): boolean {
  const grams = toGrams(size) ?? 0;
  return grams >= STANDARD_CAN_GRAMS.min && grams <= STANDARD_CAN_GRAMS.max;
}

/** False when `size` is a weight that exceeds the capacity of `container`. */
export function fitsContainer(size: Size, container: string): boolean {
  const maxGrams = MAX_GRAMS_BY_CONTAINER.get(container) ?? Infinity;
  return (toGrams(size) ?? 0) <= maxGrams;
}

/** Returns how many times a case of `partCount` holds `size`: 12 for 15 oz in a case of 12, but 1 for 33 lb, which is the total. */
export function countSizesInCase(size: Size, partCount: number): number {
  const total = { ...size, amount: size.amount * partCount };
  return fitsContainer(total, 'case') ? partCount : 1;
}
