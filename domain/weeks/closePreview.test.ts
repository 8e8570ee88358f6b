import { createSession, TIMESTAMP } from '../../test/factories';
import { planClose } from './closePlan';
import { buildClosePreview, countConsumedItems } from './closePreview';

async function planFirstClose() {
  const { records } = await createSession({
    items: [
      { name: 'Rice', pantryQty: 2 },
      { name: 'Pasta', pantryQty: 0.5, reserveQty: 3 },
      { name: 'Tea', pantryQty: 0.2, reserveQty: 0.3 },
      { name: 'Beans', pantryQty: 1 },
      { name: 'Cinnamon', pantryQty: 1, weeklyUse: 0 },
    ],
  });
  return planClose(records, TIMESTAMP, {});
}
const getNames = entries => entries.map(entry => entry.item.name);

test('lists shortfalls before the items that only draw on the reserve', async () => {
  const { exceedingEntries } = buildClosePreview(await planFirstClose());
  expect(getNames(exceedingEntries)).toEqual(['Tea', 'Pasta']);
});

test('lists the consumed items that the pantry covers by name', async () => {
  const { coveredEntries } = buildClosePreview(await planFirstClose());
  expect(getNames(coveredEntries)).toEqual(['Beans', 'Rice']);
});

test('counts an item once for each source that it uses', async () => {
  expect(countConsumedItems(await planFirstClose())).toEqual({
    fromPantry: 4,
    fromReserve: 2,
    shortfall: 1,
  });
});
