import { buildItem } from '../../test/factories';
import { buildClosePreview } from './closePreview';

const preview = buildClosePreview(
  [
    { name: 'Rice', pantryQty: 2 },
    { name: 'Pasta', pantryQty: 0.5, reserveQty: 3 },
    { name: 'Tea', pantryQty: 0.2, reserveQty: 0.3 },
    { name: 'Beans', pantryQty: 1 },
    { name: 'Cinnamon', pantryQty: 1, weeklyUse: 0 },
    { name: 'Flour', archived: true },
  ].map(buildItem),
);
const getNames = entries => entries.map(entry => entry.item.name);

test('lists shortfalls before the items that only draw on the reserve', () => {
  expect(getNames(preview.exceedingEntries)).toEqual(['Tea', 'Pasta']);
});

test('lists the consumed items that the pantry covers by name', () => {
  expect(getNames(preview.coveredEntries)).toEqual(['Beans', 'Rice']);
});

test('counts an item once for each source that it uses', () => {
  expect(preview.itemCounts).toEqual({
    fromPantry: 4,
    fromReserve: 2,
    shortfall: 1,
  });
});
