import type { ItemInput } from '../items/item';
import { getConversionFactor } from '../units/units';
import { type CalorieLabel, MAX_KCAL_PER_100_GRAMS } from './calorieLabel';

export type LabelBasis = 'per100' | 'serving' | 'pack';

/** `amount` is the servings in a pack, or for `per100`, the grams in one counted unit. */
export type LabelEntry = { basis: LabelBasis; kcal: number; amount: number };

/** Returns the unit that a label's "per 100" refers to, or null for a counted unit. */
export function getLabelMeasure(unit: string): 'g' | 'ml' | null {
  if (getConversionFactor(unit, 'g') !== null) return 'g';
  return getConversionFactor(unit, 'ml') === null ? null : 'ml';
}

export function createUserLabel(
  { basis, kcal, amount }: LabelEntry,
  { unit, packSize }: Pick<ItemInput, 'unit' | 'packSize'>,
): CalorieLabel {
  const createLabel = (labelKcal: number, quantity: number, labelUnit = unit) =>
    ({
      source: 'user',
      kcal: labelKcal,
      proteinGrams: null,
      fatGrams: null,
      quantity,
      unit: labelUnit,
    }) as const;
  if (basis === 'pack') return createLabel(kcal, packSize);
  if (basis === 'serving') return createLabel(kcal * amount, packSize);
  const measure = getLabelMeasure(unit);
  return measure
    ? createLabel(kcal, 100, measure)
    : createLabel((kcal * amount) / 100, 1);
}

/** False when a label by weight or volume claims more energy than pure fat has, as a figure in kilojoules does. */
export function isPlausibleLabel({ kcal, quantity, unit }: CalorieLabel) {
  const factor = getConversionFactor(unit, getLabelMeasure(unit) ?? 'g');
  return (
    factor === null ||
    (100 * kcal) / (quantity * factor) <= MAX_KCAL_PER_100_GRAMS
  );
}
