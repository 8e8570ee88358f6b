import { createSession } from '../../test/factories';
import { importCsv } from '../../test/spreadsheets';
import { listIncompleteItems } from './incompleteItems';

async function listAfterImport(row, items = []) {
  const session = await createSession({ items });
  const review = await importCsv(
    session,
    `Name,Qty,Weekly use,Price,Where\n${row}`,
  );
  const { records } = session;
  return listIncompleteItems(review, records.items, records.household);
}

test('the estimate is in the item’s unit', async () => {
  const [inKilograms] = await listAfterImport('Rice,5 kg');
  const [inGrams] = await listAfterImport('Rice,5000 g');
  expect(inKilograms.hasEstimatedUse).toBe(true);
  expect(inGrams.weeklyUse).toBeCloseTo(inKilograms.weeklyUse * 1000);
});

test('the estimate in packs counts the catalogue’s full pack of a loose food', async () => {
  const [inKilograms] = await listAfterImport('Chicken thighs,2 kg');
  const [inPacks] = await listAfterImport('Chicken thighs,2 packs');
  expect(inPacks.weeklyUse).toBe(inKilograms.weeklyUse);
});

test.each([
  ['an unknown food', 'Zorbo,5 kg', 0],
  ['a unit of unknown size', 'Rice,5 buckets', 0],
  ['a stated weekly use', 'Rice,5 kg,3', 3],
])('there is no estimate for %s', async (_description, row, weeklyUse) => {
  expect(await listAfterImport(row)).toMatchObject([
    { weeklyUse, hasEstimatedUse: false },
  ]);
});

test('an existing item that is not used gets no estimate', async () => {
  expect(await listAfterImport('Rice,5 kg', [{ weeklyUse: 0 }])).toMatchObject([
    { weeklyUse: 0 },
  ]);
});

test.each(['Rice,5 kg,1,2', 'Rice,5 kg,,,Long term'])(
  '%s is complete',
  async row => {
    expect(await listAfterImport(row)).toEqual([]);
  },
);

test.each([
  ['Zorbo,6 cans,,9', 1.5],
  ['Zorbo,10 kg,2,30\nZorbo,5000 g,,15\nZorbo,4 kg,,', 6],
  ['Zorbo,0 cans,,9', 0],
  ['Zorbo,6 cans,,', 0],
])('the total costs in %j estimate a pack at %d', async (rows, packPrice) => {
  const session = await createSession();
  const review = await importCsv(
    session,
    `Name,Qty,Pack size,Total cost\n${rows}`,
  );
  const { items, household } = session.records;
  expect(items).toMatchObject([{ packPrice: 0 }]);
  expect(listIncompleteItems(review, items, household)).toMatchObject([
    { packPrice, hasEstimatedPrice: packPrice > 0 },
  ]);
});
