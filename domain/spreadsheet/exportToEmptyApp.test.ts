import { createSession } from '../../test/factories';
import { exportRows, importCsv, importRows } from '../../test/spreadsheets';
import { countPacksToGoal } from '../reserve/goal';

async function importIntoEmptyApp(rows) {
  const session = await createSession({ items: [] });
  await importRows(session, rows);
  return session.records.items;
}

async function createSizedSession(row = 'Peanut butter,4,jars,40 oz') {
  const session = await createSession({ items: [] });
  await importCsv(session, `Item,Qty,Unit,Size\n${row}`);
  return session;
}

test.each(['Peanut butter,4,jars,40 oz', 'Kidney beans,2,#10 can,108 oz'])(
  'the size estimate of %j stays an estimate',
  async row => {
    const session = await createSizedSession(row);
    const [{ calorieLabel }] = await importIntoEmptyApp(exportRows(session));
    expect(calorieLabel.source).toBe('size');
    expect(calorieLabel).toEqual(session.records.items[0].calorieLabel);
  },
);

test('an edited size estimate becomes the user’s figure', async () => {
  const [row] = exportRows(await createSizedSession());
  const [item] = await importIntoEmptyApp([
    { ...row, Calories: '5000 kcal per 1 jar' },
  ]);
  expect(item.calorieLabel).toMatchObject({ source: 'user', kcal: 5000 });
});

test('a size estimate follows a rename in the sheet', async () => {
  const [row] = exportRows(await createSizedSession());
  const { records } = await createSizedSession('Pickles,4,jars,40 oz');
  const [item] = await importIntoEmptyApp([{ ...row, Name: 'Pickles' }]);
  expect(item.calorieLabel).toEqual(records.items[0].calorieLabel);
});

test('a barcode’s label keeps its source, protein and fat', async () => {
  const calorieLabel = {
    source: 'barcode',
    kcal: 350,
    proteinGrams: 7,
    fatGrams: 1,
    quantity: 100,
    unit: 'g',
  };
  const session = await createSession({ items: [{ calorieLabel }] });
  const [item] = await importIntoEmptyApp(exportRows(session));
  expect(item.calorieLabel).toEqual(calorieLabel);
});

test('an item at its goal after a unit change needs no pack', async () => {
  const session = await createSession({
    items: [
      { name: 'Rice', unit: 'lb', packSize: 5, weeklyUse: 2, reserveQty: 104 },
    ],
  });
  await session.actions.updateItem(session.getItem('Rice').id, { unit: 'kg' });
  const [item] = await importIntoEmptyApp(exportRows(session));
  const { goalCorrections } = session.getItem('Rice');
  expect(goalCorrections).not.toEqual([]);
  expect(item.goalCorrections).toEqual(goalCorrections);
  expect(countPacksToGoal(item, { targetMonths: 12 })).toBe(0);
});
