/**
 * A quantity is shown and typed with two decimals, but one that a unit change
 * converted is stored unrounded: 5 lb is 2.26796185 kg, shown as 2.27.
 */

import { MIN_QUANTITY } from '../limits';
import {
  multiplyDecimal,
  removeFloatError,
  roundDecimal,
  subtractDecimals,
} from './decimal';

/** Returns `quantity` × `factor`, unrounded. */
export function scaleQuantity(quantity: number, factor: number): number {
  return removeFloatError(quantity * factor);
}

/** Returns the two-decimal value that is shown for `quantity`. A positive quantity never becomes 0. */
export function roundQuantity(quantity: number): number {
  const rounded = roundDecimal(quantity);
  return rounded === 0 && quantity > 0 ? MIN_QUANTITY : rounded;
}

/** `left === right`, ignoring floating-point error. */
export function isSameQuantity(left: number, right: number): boolean {
  return left === right || subtractDecimals(left, right) === 0;
}

/** `left > right`, ignoring floating-point error. */
export function exceedsQuantity(left: number, right: number): boolean {
  return left > right && !isSameQuantity(left, right);
}

/**
 * Returns what the two-decimal `entered` stands for: the first of
 * `knownQuantities` that is shown as `entered`, else the whole packs of
 * `packSize` that are, else `entered` itself.
 */
export function resolveQuantity(
  entered: number,
  knownQuantities: readonly number[],
  packSize?: number,
): number {
  const wholePacks = packSize
    ? [multiplyDecimal(packSize, Math.round(entered / packSize))]
    : [];
  return (
    [...knownQuantities, ...wholePacks].find(
      quantity => roundQuantity(quantity) === entered,
    ) ?? entered
  );
}
