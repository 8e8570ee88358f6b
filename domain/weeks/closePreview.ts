import { compareByName, type Item } from '../items/item';
import {
  calculateConsumption,
  type Consumption,
  exceedsPantry,
  isConsumedWeekly,
} from './weekClose';

export type PreviewEntry = Consumption & { item: Item };

export type ClosePreview = {
  /** Items that need more than the pantry holds: shortfalls first, then by name. */
  exceedingEntries: PreviewEntry[];
  /** Items that the pantry covers, by name. */
  coveredEntries: PreviewEntry[];
  /** The number of items with a quantity above 0 in each field. */
  itemCounts: Record<keyof Consumption, number>;
};

/** Returns what closing one week consumes. */
export function buildClosePreview(items: readonly Item[]): ClosePreview {
  const entries = items
    .filter(isConsumedWeekly)
    .sort(compareByName)
    .map(item => ({ item, ...calculateConsumption(item) }));
  const countItems = (field: keyof Consumption) =>
    entries.filter(entry => entry[field] > 0).length;
  return {
    exceedingEntries: [
      ...entries.filter(entry => entry.shortfall > 0),
      ...entries.filter(entry => entry.shortfall === 0 && exceedsPantry(entry)),
    ],
    coveredEntries: entries.filter(entry => !exceedsPantry(entry)),
    itemCounts: {
      fromPantry: countItems('fromPantry'),
      fromReserve: countItems('fromReserve'),
      shortfall: countItems('shortfall'),
    },
  };
}
