import { weakMapMemoize } from 'reselect';
import type { ItemInput } from '../items/item';
import { getConversionFactor } from '../units/units';
import type { CalorieLabel } from './calorieLabel';
import { estimateNutrients } from './estimate';
import { type Nutrients, scaleNutrients } from './nutrients';

export type NutrientItem = Pick<
  ItemInput,
  'name' | 'unit' | 'packSize' | 'category' | 'calorieLabel'
>;

export type ItemNutrients = {
  source: Exclude<CalorieLabel['source'], 'size'> | 'estimate';
  perUnit: Nutrients;
};

/** Returns how many of `labelUnit` make one of the item's unit, by the food's estimated weights where no conversion exists. */
function getLabelUnitCount(item: NutrientItem, labelUnit: string) {
  const factor = getConversionFactor(item.unit, labelUnit);
  if (factor !== null) return factor;
  const itemGrams = estimateNutrients(item)?.gramsPerUnit;
  const labelGrams = estimateNutrients({
    ...item,
    unit: labelUnit,
  })?.gramsPerUnit;
  return itemGrams && labelGrams ? itemGrams / labelGrams : null;
}

/** Protein and fat that the label omits keep their estimated shares of the energy. */
function readLabel(item: NutrientItem, label: CalorieLabel): Nutrients | null {
  const unitCount = label.kcal === 0 ? 0 : getLabelUnitCount(item, label.unit);
  if (unitCount === null) return null;
  const reference =
    estimateNutrients(item) ?? estimateNutrients({ ...item, unit: 'g' });
  const estimateGrams = (nutrient: keyof Nutrients) =>
    reference?.perUnit.kcal
      ? (label.kcal * reference.perUnit[nutrient]) / reference.perUnit.kcal
      : 0;
  const nutrients = {
    kcal: label.kcal,
    proteinGrams: label.proteinGrams ?? estimateGrams('proteinGrams'),
    fatGrams: label.fatGrams ?? estimateGrams('fatGrams'),
  };
  return scaleNutrients(nutrients, unitCount / label.quantity);
}

/** Returns what one unit of a food holds, from its label or else an estimate. Null means that it is not counted. */
export const getItemNutrients = weakMapMemoize(
  (item: NutrientItem): ItemNutrients | null => {
    const label = item.calorieLabel;
    const labelled = label && readLabel(item, label);
    if (labelled) {
      const source = label.source === 'size' ? 'estimate' : label.source;
      return { source, perUnit: labelled };
    }
    const estimate = estimateNutrients(item);
    return estimate && { source: 'estimate', perUnit: estimate.perUnit };
  },
);
