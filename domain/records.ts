import { weakMapMemoize } from 'reselect';
import type { Timestamp } from './common/dates';
import type { EmergencyItem } from './emergency/emergency';
import type { Household } from './household/household';
import type { Item } from './items/item';
import type { Log } from './common/log';
import type { Receipt } from './receipt/receipt';
import { RuleError } from './RuleError';
import type { ShoppingList } from './shopping/shoppingLine';
import type { ImportUndo } from './spreadsheet/importUndo';
import type { CloseUndo, ConfirmUndo } from './stock/undo';
import type { WeekClose } from './weeks/weekClose';

/** How many history entries are in memory after launch. */
export const RECENT_LIST_COUNT = 1;
export const RECENT_CLOSE_COUNT = 6;

/** Everything that a household has recorded. Values are never mutated. */
export type Records = {
  readonly household: Household;
  /** Includes archived items, whose names the history needs. */
  readonly items: readonly Item[];
  readonly emergencyItems: readonly EmergencyItem[];
  readonly openList: ShoppingList | null;
  readonly confirmedLists: Log<ShoppingList>;
  readonly weekCloses: Log<WeekClose>;
  /** The receipts applied in the last eight weeks. */
  readonly receipts: readonly Receipt[];
  /** From a receipt line's key to an item id, or to null for a line that is not tracked. */
  readonly receiptCorrections: Readonly<Record<string, string | null>>;
  readonly confirmUndo: ConfirmUndo | null;
  readonly closeUndo: CloseUndo | null;
  /** Undoes the latest spreadsheet import. The next close empties it. */
  readonly importUndo: readonly ImportUndo[];
};

/** What an operation needs from outside the domain. */
export type OperationContext = Timestamp & { createId(): string };

/** One user action. It returns the next records, or throws and changes nothing. */
export type Operation<Arguments extends unknown[]> = (
  records: Records,
  context: OperationContext,
  ...args: Arguments
) => Records;

export const indexItemsById = weakMapMemoize(
  (items: readonly Item[]): ReadonlyMap<string, Item> => {
    const itemsById = new Map<string, Item>();
    for (const item of items) itemsById.set(item.id, item);
    return itemsById;
  },
);

export function getActiveItem(records: Records, itemId: string): Item {
  const item = indexItemsById(records.items).get(itemId);
  if (!item || item.archived) {
    throw new RuleError('notFound', `no active item has id ${itemId}`);
  }
  return item;
}

/** Replaces items by id, keeping their order. */
export function replaceItems(
  records: Records,
  changedItems: readonly Item[],
): Records {
  if (changedItems.length === 0) return records;
  const changedById = indexItemsById(changedItems);
  const items = records.items.map(item => changedById.get(item.id) ?? item);
  return { ...records, items };
}

export function patchHousehold(
  records: Records,
  changes: Partial<Household>,
): Records {
  return { ...records, household: { ...records.household, ...changes } };
}
