import fc from 'fast-check';
import { addCalendarDays } from '../domain/common/dates';
import { getWeekStatus } from '../domain/weeks/weekStatus';
import { buildHousehold, buildItem, createSession } from './factories';

export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 100 };

export const createDecimalArbitrary = (min, max) =>
  fc.integer({ min, max }).map(value => value / 100);

const itemFields = fc.record({
  kind: fc.constantFrom('food', 'food', 'supply'),
  unit: fc.constantFrom('kg', 'g', 'can', 'piece'),
  packSize: fc.oneof(
    fc.constantFrom(1, 2, 12),
    createDecimalArbitrary(25, 600),
  ),
  packPrice: fc.oneof(
    fc.constantFrom(0, 1, 2, 35),
    createDecimalArbitrary(50, 1500),
  ),
  weeklyUse: fc.oneof(fc.constantFrom(0, 1), createDecimalArbitrary(1, 300)),
  buyEvery: fc.constantFrom(1, 2, 4),
  pantryQty: createDecimalArbitrary(0, 600),
  reserveQty: fc.oneof(fc.constant(0), createDecimalArbitrary(0, 3000)),
  keepsReserve: fc.constantFrom(true, true, true, false),
  shelfLifeMonths: fc.constantFrom(null, null, 3, 12, 24),
});

export const createItemsArbitrary = (maxLength = 12) =>
  fc
    .array(itemFields, { minLength: 1, maxLength, size: 'max' })
    .map(fields =>
      fields.map((item, index) =>
        buildItem({ ...item, name: `Item ${String.fromCharCode(90 - index)}` }),
      ),
    );

export const householdArbitrary = fc
  .record({
    targetMonths: fc.constantFrom(3, 6, 12),
    weeklyExtraBudget: fc.oneof(
      fc.constantFrom(0, 5, 20),
      createDecimalArbitrary(500, 9000),
    ),
    weekStartDay: fc.integer({ min: 0, max: 6 }),
  })
  .map(buildHousehold);

const pickItem = (session, index) => {
  const activeItems = session.records.items.filter(item => !item.archived);
  return activeItems[index % activeItems.length] ?? session.records.items[0];
};

const STEPS = {
  shop: session => session.buyList(),
  putAway: session => session.actions.putAway(),
  close: session => session.closeWeek(),
  advance: (session, index) => session.advanceDays(1 + index),
  generate: session => session.actions.generateList(),
  updateList: session => session.actions.updateList(),
  saveUp: session => session.actions.saveUp(),
  checkAll: session => session.actions.setAllLinesChecked(true),
  undoConfirm: session => session.actions.undoConfirm(),
  undoClose: session => session.actions.undoClose(),
  moveToPantry: (session, index, quantity) =>
    session.actions.moveStock(pickItem(session, index).id, quantity, 'pantry'),
  moveToReserve: (session, index, quantity) =>
    session.actions.moveStock(pickItem(session, index).id, quantity, 'reserve'),
  consume: (session, index, quantity) =>
    session.actions.consumeStock(pickItem(session, index).id, quantity),
  setReserve: (session, index, reserveQty) =>
    session.actions.updateItem(pickItem(session, index).id, { reserveQty }),
  changeUnit: (session, index, reserveQty) =>
    session.actions.updateItem(pickItem(session, index).id, {
      unit: 'lb',
      reserveQty,
    }),
  setDate: (session, index, quantity) =>
    session.actions.updateBatch(
      {
        itemId: pickItem(session, index).id,
        area: 'reserve',
        batchIndex: 0,
        quantity,
      },
      { bestBefore: '2027-06-01' },
    ),
  discard: (session, index, quantity) =>
    session.actions.discardBatch({
      itemId: pickItem(session, index).id,
      area: 'reserve',
      batchIndex: 0,
      quantity,
    }),
  addLine: (session, index) =>
    session.actions.addLine(pickItem(session, index).id, 'extra'),
  deleteItem: (session, index) =>
    session.actions.deleteItem(pickItem(session, index).id),
  changeWeekStart: (session, index) =>
    session.actions.updateHousehold({ weekStartDay: index % 7 }),
};

/** A random sequence of user actions, some of which the store refuses. */
export const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(STEPS), 'shop', 'close', 'advance'),
    index: fc.nat(11),
    quantity: createDecimalArbitrary(1, 500),
  }),
  { maxLength: 30, size: 'max' },
);

export async function runSteps(session, steps) {
  for (const { name, index, quantity } of steps) {
    await STEPS[name](session, index, quantity);
  }
}

/** Runs `check` on households that have taken a random sequence of actions. */
export function assertForAnySession(check) {
  return fc.assert(
    fc.asyncProperty(
      householdArbitrary,
      createItemsArbitrary(6),
      stepsArbitrary,
      createDecimalArbitrary(1, 300),
      async (household, items, steps, quantity) => {
        const session = await createSession({ household, items });
        await runSteps(session, steps);
        await check(session, quantity);
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 50 },
  );
}

/**
 * Like `assertForAnySession`, for an action that some households cannot take.
 * `check` resolves whether its action changed anything, which one run must.
 */
export async function assertForAnyAction(check) {
  let changeCount = 0;
  await assertForAnySession(async (session, quantity) => {
    if (await check(session, quantity)) changeCount++;
  });
  expect(changeCount).toBeGreaterThan(0);
}

/** Leaves a checked list with a new item, Rice, whose reserve is near its date, so that putting it away swaps it. */
export async function prepareSwap(session) {
  const { today } = session.store.getState();
  const bestBefore = addCalendarDays(today, 42);
  const reserveBatches = [{ quantity: 5, storedOn: '2026-01-01', bestBefore }];
  await session.actions.discardList();
  const { overdueWeekCount } = getWeekStatus(session.records, today);
  for (let index = 0; index < overdueWeekCount; index++) {
    await session.closeWeek();
  }
  await session.actions.addItems([
    buildItem({ reserveQty: 5, reserveBatches }),
  ]);
  await session.actions.generateList();
  await session.actions.setAllLinesChecked(true);
}
