/**
 * Arithmetic on money and quantities, without floating-point error. Operands
 * with two decimals give a result with two decimals. A converted quantity has
 * more (see `quantity.ts`), and sums, differences and whole multiples keep them.
 */

import { normalizeDigits } from './digits';

const DECIMAL_PATTERN = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/;

/** Floating-point error is below these bounds, and any real difference is above them. */
const ABSOLUTE_TOLERANCE = 1e-8;
const RELATIVE_TOLERANCE = 1e-14;
const RATIO_TOLERANCE = 1e-10;

export function toHundredths(value: number): number {
  return Math.round(value * 100);
}

export function fromHundredths(hundredths: number): number {
  return hundredths / 100;
}

export function roundDecimal(value: number): number {
  return Math.round(value * 100) / 100;
}

/**
 * Returns the two-decimal number that `value` differs from only by floating-point
 * error, or else `value`. The error of a difference grows with its `operand`.
 */
export function removeFloatError(value: number, operand = 0): number {
  // Adding 0 turns -0 into 0. Comparisons replace Math.abs, because calls dominate without a JIT.
  const rounded = Math.round(value * 100) / 100 + 0;
  if (rounded === value) return rounded;
  const magnitude =
    (value < 0 ? -value : value) + (operand < 0 ? -operand : operand);
  const tolerance = ABSOLUTE_TOLERANCE + magnitude * RELATIVE_TOLERANCE;
  const error = value - rounded;
  return error < tolerance && error > -tolerance ? rounded : value;
}

/** As `toHundredths`, but a converted quantity keeps its fraction of a hundredth. */
export function toExactHundredths(value: number): number {
  const hundredths = Math.round(value * 100);
  return hundredths / 100 === value ? hundredths : value * 100;
}

export function addDecimals(left: number, right: number): number {
  return removeFloatError(left + right, left);
}

export function subtractDecimals(left: number, right: number): number {
  return removeFloatError(left - right, left);
}

/** Returns `left - right`, or 0 when `right` is larger. */
export function subtractToZero(left: number, right: number): number {
  return Math.max(0, subtractDecimals(left, right));
}

/** A whole multiple is exact. Any other product is rounded to two decimals. */
export function multiplyDecimal(value: number, factor: number): number {
  return factor % 1 === 0
    ? removeFloatError(value * factor)
    : Math.round(toExactHundredths(value) * factor) / 100;
}

/** Returns the unrounded ratio. It is an integer when `divisor` divides `dividend`. */
export function divideDecimals(dividend: number, divisor: number): number {
  const ratio = toExactHundredths(dividend) / toExactHundredths(divisor);
  const integer = Math.round(ratio);
  return Math.abs(ratio / integer - 1) < RATIO_TOLERANCE ? integer : ratio;
}

export function sumDecimals(values: readonly number[]): number {
  return values.reduce(addDecimals, 0);
}

/** Rounds down, treating a ratio such as 13.999999999999998 as the integer it represents. */
export function floorRatio(ratio: number): number {
  return Math.floor(ratio + 1e-9);
}

/**
 * Parses a typed, non-negative number with a comma or a period and up to two
 * decimals, in the digits of any script. Returns null for any other text,
 * including grouping separators.
 */
export function parseDecimal(text: string): number | null {
  const trimmedText = normalizeDigits(text.trim());
  if (!DECIMAL_PATTERN.test(trimmedText)) return null;
  const value = Number(trimmedText.replace(',', '.'));
  return Number.isSafeInteger(toHundredths(value)) ? value : null;
}
