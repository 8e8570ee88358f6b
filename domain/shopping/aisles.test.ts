import { buildItem } from '../../test/factories';
import { groupByAisle, sortCategories } from './aisles';
import { createLine } from './shoppingLine';

test('the user’s categories come first, and the others keep the default order', () => {
  const categories = ['Camping', 'Dairy', 'Grains', 'Produce', 'Grains'];
  expect(sortCategories(categories, ['Produce', 'Pet'])).toEqual([
    'Produce',
    'Grains',
    'Dairy',
    'Camping',
  ]);
});

test('an item’s regular and extra lines are together in its aisle', () => {
  const items = [
    buildItem(),
    buildItem({ name: 'Milk', category: 'Dairy' }),
    buildItem({ name: 'Oats' }),
  ];
  const [rice, milk, oats] = items.map(item => createLine(item, 'regular', 1));
  const extraRice = createLine(items[0], 'extra', 2);
  expect(groupByAisle([rice, milk, oats, extraRice], items, ['Dairy'])).toEqual(
    [
      { category: 'Dairy', lineGroups: [[milk]] },
      { category: 'Grains', lineGroups: [[oats], [rice, extraRice]] },
    ],
  );
});
