import type { CalorieLabel } from './calorieLabel';
import { type EstimableItem, estimateCaloriesPerUnit } from './estimate';

/** The usual estimate is no more exact than this. */
const MIN_SIZE_DIFFERENCE = 0.15;

/**
 * Returns a label with the estimate for `sizedUnit`, such as "40 oz jar", which
 * equals `quantity` of `item.unit`. Null means that the usual estimate is as good.
 */
export function estimateSizedLabel(
  item: EstimableItem,
  sizedUnit: string,
  quantity: number,
): CalorieLabel | null {
  const kcal = estimateCaloriesPerUnit({ ...item, unit: sizedUnit });
  if (!kcal) return null;
  const usualKcal = quantity * (estimateCaloriesPerUnit(item) ?? 0);
  if (Math.abs(usualKcal / kcal - 1) < MIN_SIZE_DIFFERENCE) return null;
  return {
    source: 'size',
    sizedUnit,
    kcal: Math.round(kcal),
    proteinGrams: null,
    fatGrams: null,
    quantity,
    unit: item.unit,
  };
}

/** Estimates a sized label again for the name and category of `item`, or returns null when they give no estimate. Any other label is unchanged. */
export function refreshSizedLabel(
  label: CalorieLabel | null | undefined,
  item: EstimableItem,
): CalorieLabel | null | undefined {
  if (!label?.sizedUnit) return label;
  const kcal = estimateCaloriesPerUnit({ ...item, unit: label.sizedUnit });
  return kcal === null ? null : { ...label, kcal: Math.round(kcal) };
}
