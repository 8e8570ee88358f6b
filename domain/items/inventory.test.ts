import { buildHousehold, buildItem } from '../../test/factories';
import { filterInventory, sortInventory } from './inventory';
import { getQuantityAt } from '../stock/locations';

const ITEMS = [
  { name: 'Rice', reserveQty: 13 },
  { name: 'Crème fraîche', category: 'Dairy', keepsReserve: false },
  { name: 'Tuna', category: 'Canned', reserveQty: 2 },
  { name: 'brown rice', reserveQty: 26 },
  { name: 'Acorns', category: 'Foraged', reserveQty: 13 },
].map(buildItem);

function listLabels(order, query = '') {
  const sortedEntries = sortInventory(ITEMS, buildHousehold(), order);
  return filterInventory(sortedEntries, query, order).map(entry =>
    entry.type === 'heading' ? `# ${entry.category}` : entry.item.name,
  );
}

test('groups by category in display order, with a custom category last', () => {
  expect(listLabels('category')).toEqual([
    ...['# Grains', 'brown rice', 'Rice'],
    ...['# Canned', 'Tuna'],
    ...['# Dairy', 'Crème fraîche'],
    ...['# Foraged', 'Acorns'],
  ]);
});

test('sorts by name, ignoring case', () => {
  expect(listLabels('name').join()).toBe(
    'Acorns,brown rice,Crème fraîche,Rice,Tuna',
  );
});

test('sorts by coverage, then by name, with items without a goal last', () => {
  expect(listLabels('coverage').join()).toBe(
    'Tuna,Acorns,Rice,brown rice,Crème fraîche',
  );
});

test('omits the heading of a category without a match', () => {
  expect(listLabels('category', 'tuna')).toEqual(['# Canned', 'Tuna']);
});

test.each([
  ['creme', 'Crème fraîche'],
  [' RICE  bro', 'brown rice'],
])('the query "%s" matches only %s', (query, expectedName) => {
  expect(listLabels('name', query)).toEqual([expectedName]);
});

test.each([
  ['pantry', 0.1],
  ['reserve', 0.2],
  ['combined', 0.3],
])('the %s view shows %d', (view, expectedQuantity) => {
  const item = buildItem({ pantryQty: 0.1, reserveQty: 0.2 });
  expect(getQuantityAt(item, view, undefined)).toBe(expectedQuantity);
});
