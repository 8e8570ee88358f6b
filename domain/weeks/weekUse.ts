import type { Item } from '../items/item';
import { isActiveFood } from '../nutrition/calorieDays';
import { getItemNutrients } from '../nutrition/itemNutrients';
import { planWeekRation } from '../nutrition/ration';
import type { Records } from '../records';
import { isConsumedWeekly } from './weekClose';

function isRationed(item: Item): boolean {
  return isActiveFood(item) && !!getItemNutrients(item)?.perUnit.kcal;
}

/**
 * Returns what one week consumes, from item id to a quantity in the item's unit.
 * Living on the reserve, the ration replaces the weekly use of every food with calories.
 */
export function getWeekUse(records: Records): ReadonlyMap<string, number> {
  const { isLivingOnReserve } = records.household;
  const quantitiesByItemId = new Map(
    records.items
      .filter(isConsumedWeekly)
      .filter(item => !(isLivingOnReserve && isRationed(item)))
      .map(item => [item.id, item.weeklyUse]),
  );
  if (!isLivingOnReserve) return quantitiesByItemId;
  for (const { item, quantity } of planWeekRation(records)) {
    quantitiesByItemId.set(item.id, quantity);
  }
  return quantitiesByItemId;
}
