export const ITEM_KINDS = ['food', 'supply'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const DEFAULT_CATEGORY = 'Other';

/** The ids of the built-in categories, in display order. Records store them, so they never change. Any other category is the user's own. */
export const CATEGORIES = {
  food: [
    'Grains',
    'Pulses',
    'Canned',
    'Baking',
    'Oils',
    'Sauces',
    'Spreads',
    'Seasoning',
    'Snacks',
    'Drinks',
    'Frozen',
    'Dairy',
    'Bakery',
    'Produce',
    'Meat',
    DEFAULT_CATEGORY,
  ],
  supply: [
    'Paper goods',
    'Soap',
    'Personal care',
    'Cleaning',
    'Medicine',
    'Baby',
    'Pet',
    'Household',
    DEFAULT_CATEGORY,
  ],
} as const;

export type Category = (typeof CATEGORIES)[ItemKind][number];

// A repeated key keeps its last index, so the default category ranks after the others.
const CATEGORY_RANKS = new Map<string, number>(
  [...CATEGORIES.food, ...CATEGORIES.supply].map((name, index) => [
    name,
    index,
  ]),
);

/** Returns the display rank. Categories that are not built in rank last. */
export function getCategoryRank(category: string): number {
  return CATEGORY_RANKS.get(category) ?? Number.MAX_SAFE_INTEGER;
}
