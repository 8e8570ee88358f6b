import { createSession, TODAY } from '../../test/factories';
import { getLatestEntry } from '../common/log';
import { getNextStep } from '../weeks/nextStep';

const getFailure = session => session.store.getState().failure;

test('regular packs go to the pantry and extra packs to the reserve', async () => {
  const session = await createSession({
    items: [{ name: 'Eggs', weeklyUse: 14, packSize: 12, packPrice: 5 }],
  });
  await session.buyList();
  expect(session.getItem('Eggs')).toMatchObject({
    pantryQty: 24,
    reserveQty: 48,
  });
});

test('unchecked lines add nothing', async () => {
  const session = await createSession({ items: [{}] });
  await session.actions.generateList();
  await session.actions.confirmList(session.records.openList.id);
  expect(session.getItem('Rice')).toMatchObject({
    pantryQty: 0,
    reserveQty: 0,
  });
});

test('confirming twice adds the packs once', async () => {
  const session = await createSession({ items: [{ weeklyUse: 2 }] });
  await session.actions.generateList();
  await session.actions.setAllLinesChecked(true);
  const { id } = session.records.openList;
  await Promise.all([
    session.actions.confirmList(id),
    session.actions.confirmList(id),
  ]);
  expect(session.getItem('Rice').pantryQty).toBe(2);
});

test('a line built in another unit adds packs of the current size', async () => {
  const session = await createSession({ items: [{}] });
  await session.actions.generateList();
  await session.actions.updateItem(session.getItem('Rice').id, {
    unit: 'g',
    packSize: 1000,
    weeklyUse: 1000,
  });
  await session.buyList();
  expect(session.getItem('Rice').pantryQty).toBe(1000);
});

test('the confirmed list records what the shop added to the reserve', async () => {
  const session = await createSession({ items: [{ reserveQty: 3 }] });
  await session.buyList();
  expect(getLatestEntry(session.records.confirmedLists)).toMatchObject({
    status: 'confirmed',
    outcome: {
      progressBefore: 3 / 26,
      progressAfter: 0.5,
      addedReserveDays: expect.closeTo(6.08),
    },
  });
});

async function buyRegularList() {
  const session = await createSession({
    household: { weeklyExtraBudget: 0 },
    items: [{ weeklyUse: 2, reserveQty: 5 }],
  });
  await session.buyList();
  return session;
}

describe('the week of a shop', () => {
  async function confirmOnMonday(boughtOn) {
    const session = await createSession({ items: [{}] });
    await session.advanceDays(6);
    await session.actions.generateList();
    await session.advanceDays(1);
    await session.actions.confirmList(session.records.openList.id, boughtOn);
    return session;
  }
  const getWeekStart = session =>
    getLatestEntry(session.records.confirmedLists).weekStart;

  test('a list made on Sunday and confirmed on Monday is the new week’s shop', async () => {
    const session = await confirmOnMonday();
    await session.closeWeek();
    expect(getNextStep(session.records, '2027-01-18')).toBe('closeWeek');
  });

  test('a shop that is dated back belongs to the week of its date', async () => {
    expect(getWeekStart(await confirmOnMonday('2027-01-17'))).toBe(TODAY);
  });

  test('a shop after a close belongs to the next week', async () => {
    const session = await createSession({ items: [{}] });
    await session.actions.generateList();
    await session.closeWeek();
    await session.buyList();
    expect(getWeekStart(session)).toBe('2027-01-18');
  });

  test('a date in the future is refused', async () => {
    const session = await confirmOnMonday('2027-01-19');
    expect(getFailure(session).code).toBe('invalidInput');
  });
});

describe('undoing', () => {
  test('reopens the list with its checked lines', async () => {
    const session = await buyRegularList();
    await session.actions.undoConfirm();
    expect(session.records.openList).toMatchObject({
      status: 'open',
      lines: [{ checked: true }],
    });
  });

  test('is refused with the name of an item whose stock is gone', async () => {
    const session = await buyRegularList();
    await session.actions.consumeStock(session.getItem('Rice').id, 1);
    await session.actions.undoConfirm();
    expect(getFailure(session)).toEqual({
      code: 'undoStockMissing',
      itemName: 'Rice',
    });
  });

  test('replaces an open list and keeps its one-off lines', async () => {
    const session = await buyRegularList();
    const { id } = getLatestEntry(session.records.confirmedLists);
    await session.actions.generateList();
    await session.actions.addOneOffLine('Candles');
    await session.actions.undoConfirm();
    expect(session.records.openList).toMatchObject({
      id,
      oneOffLines: [{ name: 'Candles' }],
    });
  });

  test('works again once the close that followed is undone', async () => {
    const session = await buyRegularList();
    await session.closeWeek();
    await session.actions.undoClose();
    expect(await session.actions.undoConfirm()).toBe(true);
  });
});
