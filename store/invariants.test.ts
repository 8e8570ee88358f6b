import { addDecimals } from '../domain/common/decimal';
import { isListEmpty } from '../domain/shopping/shoppingLine';
import { getOtherArea, sumBatches } from '../domain/stock/batch';
import { getQuantityIn } from '../domain/stock/stock';
import { getTotalQuantity } from '../domain/reserve/reserve';
import {
  assertForAnyAction,
  assertForAnySession,
  prepareSwap,
} from '../test/arbitraries';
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

test('a move shifts its quantity and keeps the total', () =>
  assertForAnyAction(async (session, quantity) => {
    let moveCount = 0;
    for (const [index, item] of session.records.items.entries()) {
      const destination = index % 2 ? 'pantry' : 'reserve';
      const isMovable =
        !item.archived &&
        getQuantityIn(item, getOtherArea(destination)) >= quantity;
      await session.actions.moveStock(item.id, quantity, destination);
      const movedItem = session.records.items[index];
      expect(getQuantityIn(movedItem, destination)).toBe(
        addDecimals(getQuantityIn(item, destination), isMovable ? quantity : 0),
      );
      expect(getTotalQuantity(movedItem)).toBe(getTotalQuantity(item));
      if (isMovable) moveCount++;
    }
    return moveCount > 0;
  }));

test('a close accounts for the whole weekly use', () =>
  assertForAnyAction(async session => {
    const closeCount = session.records.weekCloses.count;
    await session.closeWeek();
    expect(session.records.weekCloses.count).toBe(closeCount + 1);
    const { entries } = session.records.weekCloses.recent.at(-1);
    for (const entry of entries) {
      const item = session.records.items.find(({ id }) => id === entry.itemId);
      expect(
        addDecimals(
          addDecimals(entry.fromPantry, entry.fromReserve),
          entry.shortfall,
        ),
      ).toBe(item.weeklyUse);
    }
    return entries.length > 0;
  }));

test('a swap changes neither quantity', () =>
  assertForAnySession(async session => {
    const getQuantities = () =>
      session.records.items.map(item => [item.pantryQty, item.reserveQty]);
    await prepareSwap(session);
    await session.buyList();
    const quantities = getQuantities();
    const { pantryBatches } = session.getItem('Rice');
    await session.actions.putAway();
    expect(session.getItem('Rice').pantryBatches).not.toEqual(pantryBatches);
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
    await prepareSwap(session);
    const before = await readStoredRecords(session.storage);
    await session.buyList();
    await session.actions.putAway();
    expect(session.getItem('Rice').pantryBatches).toMatchObject([
      { storedOn: '2026-01-01' },
    ]);
    await session.actions.undoConfirm();
    expect(await readStoredRecords(session.storage)).toEqual({
      ...ignoreUpdateTimes(before),
      confirmUndo: null,
    });
  }));

test('undoing a close restores the records, except an empty list', () =>
  assertForAnySession(async session => {
    const before = await readStoredRecords(session.storage);
    await session.closeWeek();
    expect(session.records.weekCloses.count).toBe(before.weekCloses.count + 1);
    await session.actions.undoClose();
    const { openList } = before;
    expect(await readStoredRecords(session.storage)).toEqual({
      ...ignoreUpdateTimes(before),
      openList: openList && isListEmpty(openList) ? null : openList,
      closeUndo: null,
    });
  }));
