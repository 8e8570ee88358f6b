import type { Category, ItemKind } from './categories';

type ProductClass = {
  kind: ItemKind;
  category: Category;
  keepsReserve: boolean;
};

/** Space-separated English tags from the Open Food Facts category taxonomies. */
type TagTable = Partial<Record<Category, string>>;

const SHELF_STABLE_FOOD_TAGS: TagTable = {
  Grains: `cereals cereals-and-their-products breakfast-cereals pastas noodles
    rices instant-noodles instant-mashed-potatoes`,
  Pulses: 'legumes pulses',
  Canned: 'canned-foods soups pickles condensed-milks evaporated-milks',
  Baking: `flours starches sugars sweeteners syrups cooking-helpers
    food-additives bread-crumbs`,
  Oils: 'fats vegetable-oils vinegars',
  Sauces: 'sauces condiments tomato-purees',
  Spreads: 'spreads honeys jams nut-butters peanut-butters',
  Seasoning: 'herbs-and-spices spices herbs salts broths',
  Snacks: `snacks biscuits chocolates confectioneries nuts dried-fruits
    crispbreads rusks compotes`,
  Drinks: `beverages beverage-preparations coffees teas herbal-teas
    plant-based-milk-alternatives cocoa-and-chocolate-powders`,
  Frozen: 'frozen-foods',
  Dairy: 'uht-milks milk-powders',
  Produce: 'dried-vegetables dried-mushrooms',
  Meat: 'dried-meats',
};

const FRESH_FOOD_TAGS: TagTable = {
  Grains: 'fresh-pasta',
  Spreads: 'hummus',
  Dairy: 'dairies cheeses yogurts butters margarines eggs',
  Bakery: 'breads viennoiseries pastries crepes-and-galettes',
  Produce: 'fruits vegetables potatoes mushrooms fresh-plant-based-foods',
  Meat: 'meats-and-their-products meats seafood meat-alternatives',
  Other: 'fresh-foods sandwiches',
};

const SUPPLY_TAGS: TagTable = {
  'Paper goods': 'household-paper-products toilet-papers paper-towels',
  Soap: 'soaps showers-and-baths',
  'Personal care': `open-beauty-facts personal-care hygiene hair face body
    makeup shaving suncare deodorants toothpastes shampoos`,
  Cleaning: 'household-cleaning-supplies laundry-supplies detergents',
  Medicine: 'health-care first-aid dietary-supplements',
  Baby: 'baby-toddler baby-wipes diapers baby-foods baby-milks',
  Pet: `open-pet-food-facts pet-supplies pet-food dog-and-cat-food
    dry-pet-food wet-pet-food`,
  Household: 'open-products-facts household-supplies',
};

/** These outrank more specific tags: canned tuna is not fresh fish, and wheat flour is not a grain. */
const PRIORITY_TAGS = ['frozen-foods', 'canned-foods', 'baby-foods', 'flours'];

const TAGS_BY_PRODUCT_TYPE = new Map([
  ['beauty', 'open-beauty-facts'],
  ['petfood', 'open-pet-food-facts'],
  ['product', 'open-products-facts'],
]);

function listTagEntries(
  table: TagTable,
  kind: ItemKind,
  keepsReserve: boolean,
) {
  return Object.entries(table).flatMap(([category, tags]) => {
    const productClass = { kind, category: category as Category, keepsReserve };
    return tags.split(/\s+/).map(tag => [tag, productClass] as const);
  });
}

const PRODUCT_CLASSES = new Map<string, ProductClass>([
  ...listTagEntries(SHELF_STABLE_FOOD_TAGS, 'food', true),
  ...listTagEntries(FRESH_FOOD_TAGS, 'food', false),
  ...listTagEntries(SUPPLY_TAGS, 'supply', true),
]);

/**
 * Returns the known tag that best classifies a product, without its language
 * prefix, or an empty string. `categoryTags` is ordered from general to specific.
 */
export function selectCategoryTag(
  categoryTags: readonly string[],
  productType: string,
): string {
  const knownTags = categoryTags
    .map(tag => tag.replace(/^en:/, ''))
    .filter(tag => PRODUCT_CLASSES.has(tag));
  return (
    PRIORITY_TAGS.find(tag => knownTags.includes(tag)) ??
    knownTags.at(-1) ??
    TAGS_BY_PRODUCT_TYPE.get(productType) ??
    ''
  );
}

export function findProductClass(tag: string): ProductClass | undefined {
  return PRODUCT_CLASSES.get(tag);
}
