import fc from 'fast-check';
import { addDecimals } from '../domain/common/decimal';
import {
  calculateReserveSummary,
  getTotalQuantity,
} from '../domain/reserve/reserve';
import { diffStock } from '../domain/stock/stockDelta';
import {
  assertForAnyAction,
  assertForAnySession,
  prepareSwap,
  householdArbitrary,
  createDecimalArbitrary,
  PROPERTY_OPTIONS,
} from '../test/arbitraries';
import { createSession } from '../test/factories';

const getActiveItems = session =>
  session.records.items.filter(item => !item.archived);

/** Returns each item's total for each pair of dates, in any area or location. */
function sumByDates(session, factor = 1) {
  return getActiveItems(session).map(item => {
    const totals = {};
    for (const batch of [...item.pantryBatches, ...item.reserveBatches]) {
      const key = `${batch.storedOn}/${batch.bestBefore}`;
      totals[key] = addDecimals(totals[key] ?? 0, batch.quantity * factor);
    }
    return totals;
  });
}

async function moveEveryItem(session, quantity) {
  for (const [index, { id }] of getActiveItems(session).entries()) {
    await session.actions.moveStock(
      id,
      quantity,
      index % 2 ? 'pantry' : 'reserve',
    );
  }
}

test('a move alters no date', () =>
  assertForAnyAction(async (session, quantity) => {
    const { items } = session.records;
    const expected = sumByDates(session);
    await moveEveryItem(session, quantity);
    expect(sumByDates(session)).toEqual(expected);
    return diffStock(items, session.records.items).length > 0;
  }));

test('a swap alters no date', () =>
  assertForAnySession(async session => {
    await prepareSwap(session);
    await session.buyList();
    const { items } = session.records;
    const expected = sumByDates(session);
    await session.actions.putAway();
    expect(diffStock(items, session.records.items)).not.toEqual([]);
    expect(sumByDates(session)).toEqual(expected);
  }));

test('a unit change alters no date', () =>
  assertForAnySession(async session => {
    const isInKilograms = getActiveItems(session).map(
      item => item.unit === 'kg',
    );
    const selectConverted = totals =>
      totals.filter((_, index) => isInKilograms[index]);
    const expected = selectConverted(sumByDates(session, 1000));
    for (const { id } of selectConverted(getActiveItems(session))) {
      await session.actions.updateItem(id, { unit: 'g' });
    }
    expect(selectConverted(sumByDates(session))).toEqual(expected);
  }));

test('reversing moves and counts restores every batch', () =>
  assertForAnyAction(async (session, quantity) => {
    const listBatches = () =>
      session.records.items.map(item => [
        item.pantryBatches,
        item.reserveBatches,
      ]);
    const expected = listBatches();
    const { items } = session.records;
    await moveEveryItem(session, quantity);
    await session.actions.saveStockCounts(
      getActiveItems(session).map(({ id }) => ({ id, reserveQty: quantity })),
    );
    const deltas = diffStock(items, session.records.items);
    await session.actions.reverseStock(deltas);
    expect(listBatches()).toEqual(expected);
    return deltas.length > 0;
  }));

test('Confirm adds what a line showed, whatever its item’s pack and unit become', () =>
  fc.assert(
    fc.asyncProperty(
      createDecimalArbitrary(1, 500),
      createDecimalArbitrary(1, 500),
      fc.constantFrom(['kg', 1], ['g', 1000]),
      fc.boolean(),
      async (packSize, newPackSize, [unit, factor], isListUpdated) => {
        const session = await createSession({ items: [{ packSize }] });
        await session.actions.generateList();
        await session.actions.setAllLinesChecked(true);
        const { id: listId, lines } = session.records.openList;
        const packCount = lines.reduce(
          (sum, line) => sum + line.boughtPacks,
          0,
        );
        await session.actions.updateItem(session.getItem('Rice').id, {
          unit,
          packSize: newPackSize,
        });
        if (isListUpdated) await session.actions.updateList();
        await session.actions.confirmList(listId);
        expect(getTotalQuantity(session.getItem('Rice'))).toBeCloseTo(
          packCount * packSize * factor,
        );
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 40 },
  ));

const measuredItemArbitrary = fc.record({
  units: fc.constantFrom(
    ['kg', 'g'],
    ['kg', 'lb'],
    ['kg', 'oz'],
    ['L', 'ml'],
    ['L', 'fl oz'],
  ),
  packSize: createDecimalArbitrary(25, 500),
  weeklyUse: createDecimalArbitrary(50, 300),
  pantryQty: createDecimalArbitrary(0, 600),
  reserveQty: createDecimalArbitrary(0, 6000),
});

test('a unit change alters the Dashboard’s figures by no more than rounding to 2 decimals', () =>
  fc.assert(
    fc.asyncProperty(
      householdArbitrary,
      fc.array(measuredItemArbitrary, { minLength: 2, maxLength: 6 }),
      async (household, fields) => {
        const items = fields.map((item, index) => ({
          ...item,
          name: `Item ${index}`,
          unit: item.units[0],
        }));
        const session = await createSession({ household, items });
        const getSummary = () =>
          calculateReserveSummary(session.records.items, household);
        const expected = getSummary();
        for (const { name, units } of items) {
          await session.actions.updateItem(session.getItem(name).id, {
            unit: units[1],
          });
        }
        expect(session.records.items.map(item => item.unit)).toEqual(
          items.map(item => item.units[1]),
        );
        const { progress, everydayWeeks } = getSummary();
        expect(progress).toBeCloseTo(expected.progress, 2);
        expect(
          Math.abs(everydayWeeks - expected.everydayWeeks),
        ).toBeLessThanOrEqual(0.005 * expected.everydayWeeks + 0.005);
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 50 },
  ));
