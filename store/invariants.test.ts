import { addDecimals } from '../domain/common/decimal';
import { sumBatches } from '../domain/stock/batch';
import { getTotalQuantity } from '../domain/reserve/reserve';
import { assertForAnySession } from '../test/arbitraries';
import { readStoredRecords } from '../test/readStoredRecords';

function ignoreUpdateTimes(records) {
  const updatedAt = expect.any(String);
  return {
    ...records,
    items: records.items.map(item => ({ ...item, updatedAt })),
  };
}

test('no quantity goes negative', () =>
  assertForAnySession(({ records }) => {
    const quantities = records.items.flatMap(item => [
      item.pantryQty,
      item.reserveQty,
    ]);
    expect(
      Math.min(...quantities, records.household.savedBudget),
    ).toBeGreaterThanOrEqual(0);
  }));

test('batches sum to both quantities', () =>
  assertForAnySession(({ records }) => {
    for (const item of records.items) {
      expect(sumBatches(item.pantryBatches)).toBe(item.pantryQty);
      expect(sumBatches(item.reserveBatches)).toBe(item.reserveQty);
    }
  }));

test('a move keeps the total', () =>
  assertForAnySession(async (session, quantity) => {
    const totals = session.records.items.map(getTotalQuantity);
    for (const [index, item] of session.records.items.entries()) {
      await session.actions.moveStock(
        item.id,
        quantity,
        index % 2 ? 'pantry' : 'reserve',
      );
    }
    expect(session.records.items.map(getTotalQuantity)).toEqual(totals);
  }));

test('a close accounts for the whole weekly use', () =>
  assertForAnySession(async session => {
    await session.closeWeek();
    for (const entry of session.records.weekCloses.recent.at(-1).entries) {
      const item = session.records.items.find(({ id }) => id === entry.itemId);
      expect(
        addDecimals(
          addDecimals(entry.fromPantry, entry.fromReserve),
          entry.shortfall,
        ),
      ).toBe(item.weeklyUse);
    }
  }));

test('a swap changes neither quantity', () =>
  assertForAnySession(async session => {
    const getQuantities = () =>
      session.records.items.map(item => [item.pantryQty, item.reserveQty]);
    await session.advanceDays(7);
    await session.buyList();
    const quantities = getQuantities();
    await session.actions.putAway();
    expect(getQuantities()).toEqual(quantities);
  }));

test('storage holds what memory holds', () =>
  assertForAnySession(async ({ records, storage }) => {
    const { confirmedLists, weekCloses, ...currentRecords } = records;
    expect(await readStoredRecords(storage)).toMatchObject({
      ...currentRecords,
      confirmedLists: { count: confirmedLists.count },
      weekCloses: { count: weekCloses.count },
    });
  }));

test('undoing a confirm and its swaps restores the records', () =>
  assertForAnySession(async session => {
    await session.advanceDays(7);
    await session.actions.generateList();
    await session.actions.setAllLinesChecked(true);
    const before = await readStoredRecords(session.storage);
    await session.buyList();
    await session.actions.putAway();
    await session.actions.undoConfirm();
    expect(await readStoredRecords(session.storage)).toEqual({
      ...ignoreUpdateTimes(before),
      confirmUndo: null,
    });
  }));

test('undoing a close restores the records', () =>
  assertForAnySession(async session => {
    const before = await readStoredRecords(session.storage);
    await session.closeWeek();
    await session.actions.undoClose();
    expect(await readStoredRecords(session.storage)).toEqual({
      ...ignoreUpdateTimes(before),
      closeUndo: null,
    });
  }));
