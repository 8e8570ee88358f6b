/** Labels for the built-in categories and units, which are stored by id. Any other value is the user's own text. */

import { msg } from '@lingui/core/macro';
import { getVocabulary } from '../domain/language/vocabulary';
import { getLocale, memoizeByLocale } from './locale';

const getCategoryLabels = memoizeByLocale(
  () => new Map(Object.entries(getVocabulary(getLocale().language).categories)),
);

const getUnitLabels = memoizeByLocale(
  () => new Map(Object.entries(getVocabulary(getLocale().language).units)),
);

/** Rounds as `formatNumber` does, so that 1.001 reads "1 can". */
const getPluralRules = memoizeByLocale(
  () => new Intl.PluralRules(getLocale().textTag, { maximumFractionDigits: 2 }),
);

const getPluralCategory = memoizeByLocale((quantity: number) =>
  getPluralRules().select(quantity),
);

export function formatCategory(category: string): string {
  return getCategoryLabels().get(category) ?? category;
}

/** Returns the unit in the form that follows `quantity`. A symbol or an own unit has one form. */
export function inflectUnit(quantity: number, unit: string): string {
  const labels = getUnitLabels().get(unit);
  if (!labels) return unit;
  return labels[getPluralCategory(quantity)] ?? labels.other;
}

/** Returns the unit as in "counted in cans". */
export function getPluralUnit(unit: string): string {
  return getUnitLabels().get(unit)?.other ?? unit;
}

export const PANTRY_COLUMN_HEADING = msg({
  message: 'Pantry',
  context: 'narrow column heading',
  comment: 'At most 9 characters',
});
