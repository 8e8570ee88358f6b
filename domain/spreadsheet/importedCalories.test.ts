import { createSession, relaunchSession } from '../../test/factories';
import { importCsv } from '../../test/spreadsheets';
import { summarizeCalories } from '../nutrition/calorieDays';
import { estimateCaloriesPerUnit } from '../nutrition/estimate';

const HEADINGS = 'Item,Qty,Unit,Size,Location';

async function importShelf(rows) {
  const session = await createSession({ items: [] });
  await importCsv(session, `${HEADINGS}\n${rows}`);
  return session;
}

function expectStock({ records }, quantity, unit, name) {
  const { stock } = summarizeCalories(records.items, records.household);
  const expectedKcal = quantity * estimateCaloriesPerUnit({ name, unit });
  expect(stock.kcal / expectedKcal).toBeCloseTo(1, 2);
}

test.each([
  ['Rice,6,can,5.4 lb', 32.4, 'lb', 'Rice'],
  ['Kidney beans,2,#10 can,108 oz', 216, 'oz', 'Canned kidney beans'],
  ['Strawberries,2,#10 can,6 oz', 12, 'oz', 'Freeze-dried strawberries'],
  ['Navy beans,2,cans,#10', 2, '#10 can', 'Navy beans'],
  ['Navy beans,2 cans,,#10', 2, '#10 can', 'Navy beans'],
  ['Wheat,2,cases,#10', 12, '#10 can', 'Wheat'],
  ['Peaches,10,jars,quart', 10, 'quart', 'Canned peaches'],
  ['Peaches,2,jar,quart\nPeaches,2,jar,pint', 3, 'quart', 'Canned peaches'],
  ['Chickpeas,2,case of 12,15 oz', 360, 'oz', 'Canned chickpeas'],
  ['Tuna,1,case of 24,5 oz\nTuna,6,cans,5 oz', 150, 'oz', 'Tuna'],
  ['Wheat,2,case of 6,33 lb', 66, 'lb', 'Wheat'],
  ['Black beans,12,cans\nBlack beans,25,lb', 25, 'lb', 'Dry black beans'],
  ['Lima beans,4,lb,,Freezer', 4, 'lb', 'Frozen lima beans'],
  ['Canned goods\nCorn,4,lb,,Freezer', 4, 'lb', 'Frozen corn'],
  ['Canned goods\nLentils,12,lb', 12, 'lb', 'Canned lentils'],
  ['Canned goods\nBuckets\nWhite beans,35,lb', 35, 'lb', 'Dry white beans'],
  ['Grains\nCorn,50,lb', 50, 'lb', 'Dent corn'],
])('%j holds %d %s of %s', async (rows, quantity, unit, name) => {
  expectStock(await importShelf(rows), quantity, unit, name);
});

test.each([
  ['Cases,Cans per case,Can size', '2,12,29 oz', 696],
  ['Cases,Cans per case,Oz per can', '2,12,29', 696],
  ['Cases,Cans per case,Size', '2,12,21.75 lb', 696],
  ['Cases,Units per case,Size', '2,12,15 oz', 360],
  ['Cases,Per case,Unit', '2,12,cans', 360],
  ['Cases,Size', '2,12 cans', 360],
  ['Cans,Total weight', '24,43.5 lb', 696],
])(
  '%j with %j holds %d oz of canned beans',
  async (headings, cells, ounces) => {
    const session = await createSession({ items: [] });
    await importCsv(session, `Item,${headings}\nBlack beans,${cells}`);
    expectStock(session, ounces, 'oz', 'Canned black beans');
  },
);

test.each(['HOME CANNED', '#10 CANS', 'Buckets'])(
  'the heading %s is not an item',
  async heading => {
    const { records } = await importShelf(`${heading}\nWheat,5,lb`);
    expect(records.items.map(({ name }) => name)).toEqual(['Wheat']);
  },
);

describe('the estimate for an imported size', () => {
  async function editJars(changes) {
    const imported = await importShelf('Peanut butter,4,jars,40 oz');
    const session = await relaunchSession(imported);
    const { id } = session.getItem('Peanut butter');
    await session.actions.updateItem(id, changes);
    return session;
  }

  test('follows a rename', async () => {
    expectStock(await editJars({ name: 'Pickles' }), 160, 'oz', 'Pickles');
  });

  test('is removed by a rename to an unknown food', async () => {
    const session = await editJars({ name: 'Zorbo' });
    expect(session.getItem('Zorbo').calorieLabel).toBeNull();
  });

  test('is unchanged by a unit change', async () => {
    const session = await editJars({ unit: 'oz', packSize: 40 });
    expectStock(session, 160, 'oz', 'Peanut butter');
  });
});
