import type { Category, ItemKind } from '../items/categories';
import type { ItemInput } from '../items/item';
import type { ItemIconName } from './iconName';

/** What a weekly use is multiplied by. `household` does not scale. */
export type UsageBasis = 'person' | 'adult' | 'pet' | 'household';

type Pack = readonly [size: number, unit: string];

type EntryDefaults = {
  icon: ItemIconName;
  buyEvery: ItemInput['buyEvery'];
  /** Defaults to true. */
  keepsReserve?: boolean;
  /** A fresh food sold singly or by weight, so a household can buy less than `pack`. Defaults to false. */
  isSoldLoose?: boolean;
  /** Defaults to `person`. */
  usageBasis?: UsageBasis;
};

/** The containers of long-term storage: a #10 can and a 5-gallon bucket. Both are unit ids too. */
export type Container = '#10 can' | 'bucket';

export type CatalogEntry = Partial<EntryDefaults> & {
  /** Items store it as `catalogKey`, so it never changes. */
  key: string;
  name: string;
  /**
   * Regional names and common varieties, in lower case without accents or
   * hyphens, separated by ", ". A word that could name two entries, such as
   * "chips" or "pepper", is an alias of neither.
   */
  aliases?: string;
  pack: Pack;
  /** Defaults to `pack`. Its unit must be convertible from the unit of `pack`. */
  usPack?: Pack;
  /** An estimate per `usageBasis`, in the unit of `pack`. */
  weeklyUse: number;
  /**
   * Shelf lives are the upper figures of USDA FSIS FoodKeeper (public domain)
   * for the pantry, refrigerator or freezer, wherever the food is usually kept.
   * Eggs have the lower figure, milk and cheese the figure after opening, and a
   * fresh food that it omits the figure of its closest relative. Other entries
   * have none where it gives no figure or no limit.
   */
  shelfLifeMonths?: number;
  /** Replaces `shelfLifeMonths` where FoodKeeper gives days or weeks. */
  shelfLifeDays?: number;
  /** What each container holds. They become the item's other packs. */
  containerPounds?: Record<Container, number>;
};

export type CatalogSection = {
  kind: ItemKind;
  category: Category;
  defaults: EntryDefaults;
  isLongTerm?: boolean;
  entries: readonly CatalogEntry[];
};
