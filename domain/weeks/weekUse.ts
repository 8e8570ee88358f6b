import type { Records } from '../records';
import { isConsumedWeekly } from './weekClose';

/** Returns what one week consumes, from item id to a quantity in the item's unit. */
export function getWeekUse(records: Records): ReadonlyMap<string, number> {
  return new Map(
    records.items
      .filter(isConsumedWeekly)
      .map(item => [item.id, item.weeklyUse]),
  );
}
