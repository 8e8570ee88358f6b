import type { CalorieLabel } from './calorieLabel';
import { type EstimableItem, estimateNutrients } from './estimate';

/** The usual estimate is no more exact than this. */
const MIN_SIZE_DIFFERENCE = 0.15;

/** Returns the estimate for one `item.unit` that holds `size`, or null when the usual estimate is as good. */
export function estimateSizedLabel(
  item: EstimableItem,
  size: { quantity: number; unit: string },
): CalorieLabel | null {
  const unit = `${size.quantity} ${size.unit} ${item.unit}`;
  const sized = estimateNutrients({ ...item, unit })?.perUnit;
  if (!sized?.kcal) return null;
  const usualKcal = estimateNutrients(item)?.perUnit.kcal ?? 0;
  if (Math.abs(usualKcal / sized.kcal - 1) < MIN_SIZE_DIFFERENCE) return null;
  const kcal = Math.round(sized.kcal);
  return {
    source: 'size',
    kcal,
    proteinGrams: null,
    fatGrams: null,
    quantity: 1,
    unit: item.unit,
  };
}
