/**
 * Quantities and money have at most two decimals. Records hold decimal values,
 * and all arithmetic on them runs in integer hundredths. The operators do not
 * call the conversion functions, because calls dominate without a JIT.
 */

import { normalizeDigits } from './digits';

const DECIMAL_PATTERN = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/;

export function toHundredths(value: number): number {
  return Math.round(value * 100);
}

export function fromHundredths(hundredths: number): number {
  return hundredths / 100;
}

export function roundDecimal(value: number): number {
  return Math.round(value * 100) / 100;
}

export function addDecimals(left: number, right: number): number {
  return (Math.round(left * 100) + Math.round(right * 100)) / 100;
}

export function subtractDecimals(left: number, right: number): number {
  return (Math.round(left * 100) - Math.round(right * 100)) / 100;
}

/** Returns `left - right`, or 0 when `right` is larger. */
export function subtractToZero(left: number, right: number): number {
  return Math.max(0, subtractDecimals(left, right));
}

export function multiplyDecimal(value: number, factor: number): number {
  return Math.round(Math.round(value * 100) * factor) / 100;
}

/** Returns the unrounded ratio. It is exact when `divisor` divides `dividend`. */
export function divideDecimals(dividend: number, divisor: number): number {
  return Math.round(dividend * 100) / Math.round(divisor * 100);
}

export function sumDecimals(values: readonly number[]): number {
  return fromHundredths(
    values.reduce((total, value) => total + toHundredths(value), 0),
  );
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
