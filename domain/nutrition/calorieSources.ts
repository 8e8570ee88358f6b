import type { Item } from '../items/item';
import { getTotalQuantity } from '../reserve/reserve';
import { isActiveFood } from './calorieDays';
import { getItemNutrients } from './itemNutrients';

/** A null `category` stands for all the smaller ones. */
export type CalorieSource = { category: string | null; share: number };

const MAX_SOURCE_COUNT = 5;
/** A smaller share rounds to 0%. */
const MIN_SHARE = 0.005;

/** Returns each category's share of the calories in stock, largest first. */
export function rankCalorieSources(items: readonly Item[]): CalorieSource[] {
  const kcalByCategory = new Map<string, number>();
  let totalKcal = 0;
  for (const item of items.filter(isActiveFood)) {
    const quantity = getTotalQuantity(item);
    const kcal =
      quantity && quantity * (getItemNutrients(item)?.perUnit.kcal ?? 0);
    if (kcal === 0) continue;
    const { category } = item;
    kcalByCategory.set(category, kcal + (kcalByCategory.get(category) ?? 0));
    totalKcal += kcal;
  }
  const sources = [...kcalByCategory]
    .map(([category, kcal]) => ({ category, share: kcal / totalKcal }))
    .filter(({ share }) => share >= MIN_SHARE)
    .sort((left, right) => right.share - left.share);
  if (sources.length <= MAX_SOURCE_COUNT) return sources;
  const largestSources = sources.slice(0, MAX_SOURCE_COUNT - 1);
  const share = largestSources.reduce((rest, { share }) => rest - share, 1);
  return [...largestSources, { category: null, share }];
}
