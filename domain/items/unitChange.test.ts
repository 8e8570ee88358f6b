import { createSession, TODAY } from '../../test/factories';
import { assessStockRisk } from '../stock/risk';

/** Generates a list with one checked regular line. */
async function checkRegularLine(item) {
  const session = await createSession({
    household: { weeklyExtraBudget: 0 },
    items: [item],
  });
  await session.actions.generateList();
  await session.actions.setAllLinesChecked(true);
  const [{ id }] = session.records.items;
  return {
    session,
    editItem: changes => session.actions.updateItem(id, changes),
  };
}

test('2 × 500 g adds 1 kg after the item changes to 3 kg packs', async () => {
  const { session, editItem } = await checkRegularLine({
    unit: 'g',
    packSize: 500,
    weeklyUse: 1000,
  });
  await editItem({ unit: 'kg', packSize: 3 });
  await session.buyList();
  expect(session.getItem('Rice').pantryQty).toBe(1);
});

test('4 × 1 can adds 4 cans after the pack changes to 4 and the list is updated', async () => {
  const { session, editItem } = await checkRegularLine({
    unit: 'can',
    weeklyUse: 4,
  });
  await editItem({ packSize: 4 });
  await session.actions.updateList();
  await session.buyList();
  expect(session.getItem('Rice').pantryQty).toBe(4);
});

test('a line in cans is restated when its item changes to grams', async () => {
  const { session, editItem } = await checkRegularLine({
    unit: 'can',
    weeklyUse: 4,
  });
  await editItem({ unit: 'g', packSize: 400 });
  expect(session.records.openList.lines).toMatchObject([
    { boughtPacks: 4, packSize: 400, unit: 'g' },
  ]);
});

test('a unit change converts the batches before a new total adds to them', async () => {
  const reserveBatches = [
    { quantity: 5, storedOn: '2026-01-01', bestBefore: '2027-01-01' },
    { quantity: 8, storedOn: '2026-01-01', bestBefore: null },
  ];
  const session = await createSession({
    items: [{ reserveQty: 13, reserveBatches }],
  });
  await session.actions.updateItem(session.getItem('Rice').id, {
    unit: 'g',
    reserveQty: 26000,
  });
  expect(assessStockRisk(session.getItem('Rice'), TODAY).pastDateQuantity).toBe(
    5000,
  );
});

test('a unit change converts every quantity that the edit omits', async () => {
  const session = await createSession({
    items: [
      {
        isLongTerm: true,
        longTermGoal: 20,
        pantryQty: 1,
        otherPacks: [{ size: 2.5 }],
      },
    ],
  });
  await session.actions.updateItem(session.getItem('Rice').id, { unit: 'g' });
  expect(session.getItem('Rice')).toMatchObject({
    packSize: 1000,
    pantryQty: 1000,
    longTermGoal: 20000,
    otherPacks: [{ size: 2500 }],
  });
});
