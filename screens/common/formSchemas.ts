/** Schemas for typed text. Their messages appear beside the field. */

import { plural, t } from '@lingui/core/macro';
import { z } from 'zod';
import { parseDecimal } from '../../domain/common/decimal';
import { normalizeDigits } from '../../domain/common/digits';
import { formatNumber } from '../../i18n/numbers';
import { MAX_NAME_LENGTH, MAX_PRICE, MAX_QUANTITY } from '../../domain/limits';

type NumberRules = {
  max?: number;
  /** Refuses 0. */
  positive?: boolean;
  integer?: boolean;
  /** The result for a blank field. Without it, a blank field is refused. */
  blankValue?: number;
};

function describeInvalidText(text: string, { integer }: NumberRules): string {
  if (/^\s*[-−]/.test(text)) return t`Can’t be less than 0`;
  if (integer) return t`Enter a whole number, such as 2`;
  if (/^\s*\d*[.,]\d{3,}\s*$/.test(normalizeDigits(text))) {
    return t`Use up to 2 decimals, and no thousands separator`;
  }
  const decimalExample = formatNumber(1.5);
  return t`Enter a number, such as 2 or ${decimalExample}`;
}

/** Returns the typed number, or the message to show beside its field. */
export function readNumberText(
  text: string,
  rules: NumberRules = {},
): { value: number; error?: undefined } | { value?: undefined; error: string } {
  const { max = MAX_QUANTITY, positive, integer, blankValue } = rules;
  if (text.trim() === '' && blankValue !== undefined)
    return { value: blankValue };
  const value = parseDecimal(text);
  if (value === null || (integer && !Number.isInteger(value))) {
    return { error: describeInvalidText(text, rules) };
  }
  if (positive && value === 0) return { error: t`Must be more than 0` };
  if (value > max)
    return { error: t`Can’t be more than ${{ max: formatNumber(max) }}` };
  return { value };
}

export function createNumberTextSchema(rules: NumberRules = {}) {
  return z.string().transform((text, context) => {
    const { value, error } = readNumberText(text, rules);
    if (error === undefined) return value;
    context.addIssue(error);
    return z.NEVER;
  });
}

export const QUANTITY_RULES: NumberRules = { blankValue: 0 };

/** A blank price is 0, which means "no price". */
export const PRICE_RULES: NumberRules = { max: MAX_PRICE, blankValue: 0 };

export const nameTextSchema = z
  .string()
  .trim()
  .min(1, { error: () => t`Enter a name` })
  .max(MAX_NAME_LENGTH, {
    error: () =>
      plural(MAX_NAME_LENGTH, {
        one: 'Use up to # character',
        other: 'Use up to # characters',
      }),
  });
