import { createSuggestions, type Suggestion } from './suggestion';
import type { CatalogEntry, CatalogSection } from './types';

type StapleEntry = Omit<CatalogEntry, 'weeklyUse'> &
  Pick<CatalogSection, 'category'>;

const BULK_PACKS = { pack: [5, 'kg'], usPack: [10, 'lb'] } as const;
const SMALL_PACKS = { pack: [2, 'kg'], usPack: [4, 'lb'] } as const;

/** The shelf lives of dry foods assume sealed, cool storage. docs/rules.md gives the source of each figure. */
const STAPLE_ENTRIES: readonly StapleEntry[] = [
  {
    key: 'long-term-rice',
    name: 'Long-term white rice',
    containerPounds: { '#10 can': 5.3, bucket: 36 },
    category: 'Grains',
    ...BULK_PACKS,
    shelfLifeMonths: 360,
  },
  {
    key: 'long-term-oats',
    name: 'Long-term oats',
    aliases: 'rolled oats, oatmeal',
    containerPounds: { '#10 can': 2.5, bucket: 20 },
    category: 'Grains',
    ...SMALL_PACKS,
    shelfLifeMonths: 360,
  },
  {
    key: 'long-term-pasta',
    name: 'Long-term pasta',
    aliases: 'macaroni',
    containerPounds: { '#10 can': 3.1, bucket: 21 },
    category: 'Grains',
    ...SMALL_PACKS,
    shelfLifeMonths: 360,
  },
  {
    key: 'long-term-wheat',
    name: 'Long-term wheat',
    aliases: 'wheat berries, hard red wheat, hard white wheat',
    containerPounds: { '#10 can': 5, bucket: 37 },
    category: 'Grains',
    ...BULK_PACKS,
    shelfLifeMonths: 360,
  },
  {
    key: 'long-term-beans',
    name: 'Long-term dried beans',
    aliases: 'dry beans, pinto beans',
    containerPounds: { '#10 can': 5.6, bucket: 35 },
    category: 'Pulses',
    icon: 'bean',
    ...SMALL_PACKS,
    shelfLifeMonths: 360,
  },
  {
    key: 'long-term-soybeans',
    name: 'Long-term soybeans',
    aliases: 'soya beans',
    containerPounds: { '#10 can': 5, bucket: 33 },
    category: 'Pulses',
    icon: 'bean',
    ...SMALL_PACKS,
    shelfLifeMonths: 96,
  },
  {
    key: 'long-term-milk',
    name: 'Long-term powdered milk',
    aliases: 'dry milk, milk powder, nonfat dry milk',
    containerPounds: { '#10 can': 3.5, bucket: 29 },
    category: 'Dairy',
    icon: 'milk',
    pack: [1, 'kg'],
    usPack: [2, 'lb'],
    shelfLifeMonths: 240,
  },
  {
    key: 'long-term-sugar',
    name: 'Long-term sugar',
    containerPounds: { '#10 can': 5.7, bucket: 35 },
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

/** The long-term entries of the catalogue. They are also the foods that close a calorie gap. */
export const STAPLE_SUGGESTIONS: Suggestion[] = STAPLE_ENTRIES.flatMap(
  ({ category, ...entry }) =>
    createSuggestions({
      kind: 'food',
      category,
      isLongTerm: true,
      defaults: { icon: 'wheat', buyEvery: 4 },
      entries: [{ ...entry, weeklyUse: 0 }],
    }),
);
