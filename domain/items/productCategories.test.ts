import { findProductClass, selectCategoryTag } from './productCategories';

it.each([
  ['en:cereals-and-their-products en:rices', 'food', 'Grains', true],
  ['en:cereals-and-their-products en:breads', 'food', 'Bakery', false],
  ['en:flours en:cereals-and-their-products', 'food', 'Baking', true],
  ['en:canned-foods en:seafood en:tunas', 'food', 'Canned', true],
  ['en:frozen-foods en:vegetables', 'food', 'Frozen', true],
  ['en:dairies en:milks fr:Lait-entier', 'food', 'Dairy', false],
  ['en:dairies en:milks en:uht-milks', 'food', 'Dairy', true],
  ['en:hygiene en:soaps', 'supply', 'Soap', true],
  ['en:dog-and-cat-food en:cat-food', 'supply', 'Pet', true],
])('classifies %s as %s, %s', (tags, kind, category, keepsReserve) => {
  const tag = selectCategoryTag(tags.split(' '), '');
  expect(findProductClass(tag)).toEqual({ kind, category, keepsReserve });
});

it.each([
  ['beauty', 'Personal care'],
  ['petfood', 'Pet'],
  ['product', 'Household'],
])('classifies an untagged %s product as %s', (productType, category) => {
  expect(findProductClass(selectCategoryTag([], productType))).toMatchObject({
    kind: 'supply',
    category,
  });
});

it('ignores unknown tags and tags in other languages', () => {
  expect(selectCategoryTag(['en:groceries', 'fr:sauces'], 'food')).toBe('');
});
