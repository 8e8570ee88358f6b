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

describe('an item that was converted to kilograms', () => {
  async function convertRice() {
    const session = await createSession({
      items: [{ unit: 'lb', packSize: 5, weeklyUse: 2, reserveQty: 104 }],
    });
    await session.actions.updateItem(session.getItem('Rice').id, {
      unit: 'kg',
    });
    return session;
  }

  test('is exported with two decimals', async () => {
    expect(exportRows(await convertRice())).toMatchObject([
      { 'Pack size': '2.27', 'Weekly use': '0.91', Reserve: '47.17' },
    ]);
  });

  test('arrives unrounded, and still at its goal', async () => {
    const session = await convertRice();
    const [item] = await importIntoEmptyApp(exportRows(session));
    const { packSize, weeklyUse, reserveQty } = session.getItem('Rice');
    expect(item).toMatchObject({ packSize, weeklyUse, reserveQty });
    expect(countPacksToGoal(item, { targetMonths: 12 })).toBe(0);
  });

  test('takes an edited cell as typed', async () => {
    const [row] = exportRows(await convertRice());
    const [item] = await importIntoEmptyApp([{ ...row, Reserve: '40' }]);
    expect(item.reserveQty).toBe(40);
  });

  test.each(['Rice,47.17,kg', 'Rice,104,lb'])(
    'is unchanged by the count %j',
    async row => {
      const session = await convertRice();
      const { reserveBatches } = session.getItem('Rice');
      await importCsv(session, `Item,Reserve,Unit\n${row}`);
      expect(session.getItem('Rice').reserveBatches).toEqual(reserveBatches);
    },
  );
});
