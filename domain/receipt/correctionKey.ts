import type { ParsedRow } from './parsing/parseRow';

/** ASCII white space and punctuation, except the percent sign. */
const SEPARATOR_PATTERN = /[\s!-$&-/:-@[-`{-~]+/;
const PRODUCT_CODE_PATTERN = /^\d{4,}$/;
const LEADING_NUMBERS_PATTERN = /^(\d+ )+/;

/**
 * Returns the key under which a correction of a row is remembered. It keeps
 * sizes and percentages, which tell products apart, and drops the price, the
 * count, product codes and tax flags.
 */
export function getCorrectionKey({
  description,
}: Pick<ParsedRow, 'description'>): string {
  return description
    .split(SEPARATOR_PATTERN)
    .filter(word => word !== '' && !PRODUCT_CODE_PATTERN.test(word))
    .join(' ')
    .replace(LEADING_NUMBERS_PATTERN, '');
}
