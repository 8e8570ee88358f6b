import type { ClosePlan } from './closePlan';
import { compareByName, type Item } from '../items/item';
import { indexItemsById } from '../records';
import {
  type Consumption,
  exceedsPantry,
  isConsumedWeekly,
  sumConsumption,
} from './weekClose';

export type PreviewEntry = Consumption & { item: Item };

export type ClosePreview = {
  /** Items that need more than the pantry holds: shortfalls first, then by name. */
  exceedingEntries: PreviewEntry[];
  /** Items that the pantry covers, by name. */
  coveredEntries: PreviewEntry[];
};

/** Returns what the weeks of `plan` consume together. */
export function buildClosePreview(plan: ClosePlan): ClosePreview {
  const itemsById = indexItemsById(plan.items);
  const entries = sumConsumption(plan.weeks)
    .flatMap(entry => {
      const item = itemsById.get(entry.itemId);
      return item ? { ...entry, item } : [];
    })
    .sort((left, right) => compareByName(left.item, right.item));
  return {
    exceedingEntries: [
      ...entries.filter(entry => entry.shortfall > 0),
      ...entries.filter(entry => entry.shortfall === 0 && exceedsPantry(entry)),
    ],
    coveredEntries: entries.filter(entry => !exceedsPantry(entry)),
  };
}

/** Returns the number of items with a quantity above 0 in each field. */
export function countConsumedItems(
  plan: ClosePlan,
): Record<keyof Consumption, number> {
  const entries = sumConsumption(plan.weeks);
  const countItems = (field: keyof Consumption) =>
    entries.filter(entry => entry[field] > 0).length;
  return {
    fromPantry: countItems('fromPantry'),
    fromReserve: countItems('fromReserve'),
    shortfall: countItems('shortfall'),
  };
}

/** Returns the items with a weekly use that `plan` leaves in the pantry, by name. */
export function findPantryLeftovers(plan: ClosePlan): Item[] {
  return plan.items
    .filter(item => isConsumedWeekly(item) && item.pantryQty > 0)
    .sort(compareByName);
}
