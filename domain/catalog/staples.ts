import { createSuggestions, type Suggestion } from './suggestion';
import type { CatalogEntry, CatalogSection } from './types';

type StapleEntry = Omit<CatalogEntry, 'weeklyUse'> &
  Pick<CatalogSection, 'category'>;

const BULK_PACKS = { pack: [5, 'kg'], usPack: [10, 'lb'] } as const;
const SMALL_PACKS = { pack: [2, 'kg'], usPack: [4, 'lb'] } as const;

/** The shelf lives of dry foods assume sealed, cool storage. */
const STAPLE_ENTRIES: readonly StapleEntry[] = [
  {
    key: 'long-term-rice',
    name: 'Long-term white rice',
    category: 'Grains',
    ...BULK_PACKS,
    shelfLifeMonths: 360,
  },
  {
    key: 'long-term-oats',
    name: 'Long-term oats',
    category: 'Grains',
    ...SMALL_PACKS,
    shelfLifeMonths: 360,
  },
  {
    key: 'long-term-pasta',
    name: 'Long-term pasta',
    category: 'Grains',
    ...SMALL_PACKS,
    shelfLifeMonths: 360,
  },
  {
    key: 'long-term-wheat',
    name: 'Long-term wheat',
    category: 'Grains',
    ...BULK_PACKS,
    shelfLifeMonths: 360,
  },
  {
    key: 'long-term-beans',
    name: 'Long-term dried beans',
    category: 'Pulses',
    icon: 'bean',
    ...SMALL_PACKS,
    shelfLifeMonths: 360,
  },
  {
    key: 'long-term-soybeans',
    name: 'Long-term soybeans',
    category: 'Pulses',
    icon: 'bean',
    ...SMALL_PACKS,
    shelfLifeMonths: 120,
  },
  {
    key: 'long-term-milk',
    name: 'Long-term powdered milk',
    category: 'Dairy',
    icon: 'milk',
    pack: [1, 'kg'],
    usPack: [2, 'lb'],
    shelfLifeMonths: 240,
  },
  {
    key: 'long-term-sugar',
    name: 'Long-term sugar',
    category: 'Baking',
    icon: 'cuboid',
    ...SMALL_PACKS,
  },
  {
    key: 'long-term-coconut-oil',
    name: 'Long-term coconut oil',
    category: 'Oils',
    icon: 'droplet',
    pack: [1, 'L'],
    usPack: [30, 'fl oz'],
    shelfLifeMonths: 36,
  },
];

/** The foods that close a calorie gap. */
export const STAPLE_SUGGESTIONS: Suggestion[] = STAPLE_ENTRIES.flatMap(
  ({ category, ...entry }) =>
    createSuggestions({
      kind: 'food',
      category,
      defaults: { icon: 'wheat', buyEvery: 4 },
      entries: [{ ...entry, weeklyUse: 0 }],
    }),
);
