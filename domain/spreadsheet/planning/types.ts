import type { CalendarDate } from '../../common/dates';
import type { StorageLocation } from '../../household/household';
import type { ItemKind } from '../../items/categories';
import type { Item, StorageMode } from '../../items/item';
import type { Language } from '../../language/vocabulary';
import type { StockArea } from '../../stock/batch';
import type { ImportedItem, RowNote, UnreadableRow } from '../types';

/** What the user changed about one item in the review. */
export type ItemOverride = {
  isExcluded?: boolean;
  kind?: ItemKind;
  storageMode?: StorageMode;
  packSize?: number;
  /** The location of all the item's rows. An empty text is no location. */
  location?: string;
};

export type ImportSettings = {
  /** Receives each quantity for which the sheet states no area, except of fresh food. */
  destination: StockArea;
  today: CalendarDate;
  /** Whether a quantity replaces an existing item's stock (the default) or is added to it. An export ignores it. */
  mode?: 'replace' | 'add';
  /** The language of any words that the plan adds to a name or a note. */
  language?: Language;
  locations?: readonly StorageLocation[];
  /** By `getOverrideKey`. */
  overrides?: ReadonlyMap<string, ItemOverride>;
  /** The rows of the file that could not be parsed. Their items' stock is never lowered. */
  unreadableRows?: readonly UnreadableRow[];
};

/** `changes` holds only the properties that differ from `item`. */
export type ItemUpdate = { item: Item; changes: Partial<ImportedItem> };

export type ImportChanges = {
  newItems: ImportedItem[];
  updates: ItemUpdate[];
  /** The batches above refer to these by a provisional id. */
  newLocations: StorageLocation[];
};

export type ImportPlan = ImportChanges & {
  /** By item name: what one unit cost, where the sheet states a total cost. */
  unitCosts: ReadonlyMap<string, number | undefined>;
  unchangedItems: Item[];
  excludedItems: { key: string; name: string }[];
  rejectedRows: UnreadableRow[];
  notes: RowNote[];
  /** Whether `settings.mode` applies to any item. */
  hasCountedItems: boolean;
};
