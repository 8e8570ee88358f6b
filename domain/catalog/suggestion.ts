import type { Category, ItemKind } from '../items/categories';
import { DAYS_PER_WEEK, WEEKS_PER_MONTH } from '../common/dates';
import { roundDecimal } from '../common/decimal';
import type { ItemInput } from '../items/item';
import type { ItemIconName } from './iconName';
import type { CatalogEntry, CatalogSection, UsageBasis } from './types';

export type Suggestion = {
  key: string;
  kind: ItemKind;
  name: string;
  category: Category;
  unit: string;
  packSize: number;
  usUnit: string;
  usPackSize: number;
  icon: ItemIconName;
  keepsReserve: boolean;
  isSoldLoose: boolean;
  isLongTerm: boolean;
  shelfLifeMonths: number | null;
  containerPounds: CatalogEntry['containerPounds'];
  /** In `unit`, per `usageBasis`. `createItemInput` scales it to a household. */
  weeklyUse: number;
  usageBasis: UsageBasis;
  buyEvery: ItemInput['buyEvery'];
  /** Regional names and common varieties, already in the form of `normalizeText`. */
  aliases: string[];
};

function getShelfLifeMonths(entry: CatalogEntry): number | null {
  if (entry.shelfLifeDays === undefined) return entry.shelfLifeMonths ?? null;
  return roundDecimal(entry.shelfLifeDays / DAYS_PER_WEEK / WEEKS_PER_MONTH);
}

/** Expands the entries of `section`, filling in omitted fields. */
export function createSuggestions(section: CatalogSection): Suggestion[] {
  const { kind, category, defaults, isLongTerm = false } = section;
  return section.entries.map(entry => {
    const [packSize, unit] = entry.pack;
    const [usPackSize, usUnit] = entry.usPack ?? entry.pack;
    return {
      key: entry.key,
      kind,
      name: entry.name,
      category,
      unit,
      packSize,
      usUnit,
      usPackSize,
      icon: entry.icon ?? defaults.icon,
      keepsReserve: entry.keepsReserve ?? defaults.keepsReserve ?? true,
      isSoldLoose: entry.isSoldLoose ?? defaults.isSoldLoose ?? false,
      isLongTerm,
      shelfLifeMonths: getShelfLifeMonths(entry),
      containerPounds: entry.containerPounds,
      weeklyUse: entry.weeklyUse,
      usageBasis: entry.usageBasis ?? defaults.usageBasis ?? 'person',
      buyEvery: entry.buyEvery ?? defaults.buyEvery,
      aliases: entry.aliases?.split(', ') ?? [],
    };
  });
}
