import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { createSession, relaunchSession } from '../../test/factories';
import { findItemByBarcode } from '../items/itemOperations';
import { getLineCost, getLineKey } from '../shopping/shoppingLine';

const DOZEN = '5012345678900';
const EIGHTEEN = '4006381333931';
const MARCH = '2028-03-31';
const JUNE = '2028-06-30';

/** A list plans 2 regular packs, and no extra. */
const EGGS = {
  name: 'Eggs',
  unit: 'egg',
  packSize: 12,
  packPrice: 3,
  weeklyUse: 24,
  barcode: DOZEN,
  otherPacks: [{ size: 18, barcode: EIGHTEEN, price: 4 }],
};

const createCode = (barcode, bestBefore = null) => ({ barcode, bestBefore });
const getDatedQuantities = batches =>
  batches.map(({ quantity, bestBefore }) => [quantity, bestBefore]);
const getLines = session => session.records.openList.lines;

async function createListSession(itemFields = {}, weeklyExtraBudget = 0) {
  const session = await createSession({
    household: { weeklyExtraBudget },
    items: [{ ...EGGS, ...itemFields }],
  });
  await session.actions.generateList();
  return session;
}

async function confirmEggs(session) {
  await session.actions.confirmList(session.records.openList.id);
  return session.getItem('Eggs');
}

describe('scanning on the open list', () => {
  test('each scan checks one pack', async () => {
    const session = await createListSession();
    await session.actions.checkScannedPacks(createCode(DOZEN));
    expect(getLines(session)).toMatchObject([
      { checked: true, boughtPacks: 1, packs: 2 },
    ]);
  });

  test('each date reaches its batch after a relaunch and a later confirm', async () => {
    const session = await createListSession();
    await session.actions.checkScannedPacks(createCode(DOZEN, JUNE));
    await session.actions.checkScannedPacks(createCode(DOZEN, MARCH));
    const relaunched = await relaunchSession(session);
    await relaunched.advanceDays(2);
    await relaunched.actions.updateList();
    const { pantryBatches } = await confirmEggs(relaunched);
    expect(getDatedQuantities(pantryBatches)).toEqual([
      [12, MARCH],
      [12, JUNE],
    ]);
  });

  test('another pack counts at its own size and price', async () => {
    const session = await createListSession();
    await session.actions.checkScannedPacks(createCode(EIGHTEEN));
    expect(getLineCost(getLines(session)[0])).toBe(4);
    expect((await confirmEggs(session)).pantryQty).toBe(18);
  });

  test('two sizes on one line add up', async () => {
    const session = await createListSession();
    await session.actions.checkScannedPacks(createCode(DOZEN, MARCH));
    await session.actions.checkScannedPacks(createCode(EIGHTEEN, JUNE), 2);
    expect(getLineCost(getLines(session)[0])).toBe(11);
    const { pantryBatches } = await confirmEggs(session);
    expect(getDatedQuantities(pantryBatches)).toEqual([
      [12, MARCH],
      [36, JUNE],
    ]);
  });

  test('two sizes on one line are marked as mixed', async () => {
    const session = await createListSession();
    await session.actions.checkScannedPacks(createCode(DOZEN));
    await session.actions.checkScannedPacks(createCode(EIGHTEEN));
    expect(getLines(session)[0].hasMixedSizes).toBe(true);
  });

  test('Regular fills first, then Reserve extra', async () => {
    const session = await createListSession({}, 6);
    await session.actions.checkScannedPacks(createCode(DOZEN, MARCH), 3);
    const eggs = await confirmEggs(session);
    expect(eggs.pantryQty).toBe(24);
    expect(getDatedQuantities(eggs.reserveBatches)).toEqual([[12, MARCH]]);
  });

  test('Regular fills to the count that the user set', async () => {
    const session = await createListSession({}, 6);
    await session.actions.setBoughtPacks(getLineKey(getLines(session)[0]), 1);
    await session.actions.checkScannedPacks(createCode(DOZEN), 2);
    expect(await confirmEggs(session)).toMatchObject({
      pantryQty: 12,
      reserveQty: 12,
    });
  });

  test('of the packs that were checked by hand, only the scanned one gains the date', async () => {
    const session = await createListSession();
    await session.actions.setAllLinesChecked(true);
    await session.actions.checkScannedPacks(createCode(DOZEN, MARCH));
    const { pantryBatches } = await confirmEggs(session);
    expect(getDatedQuantities(pantryBatches)).toEqual([
      [12, MARCH],
      [12, null],
    ]);
  });

  test('a count that was lowered by hand is the base of the next scan', async () => {
    const session = await createListSession();
    await session.actions.checkScannedPacks(createCode(DOZEN), 3);
    await session.actions.setBoughtPacks(getLineKey(getLines(session)[0]), 1);
    await session.actions.checkScannedPacks(createCode(DOZEN));
    expect(getLines(session)[0].boughtPacks).toBe(2);
  });

  test('a size that was corrected by hand survives the next scan', async () => {
    const session = await createListSession();
    await session.actions.checkScannedPacks(createCode(DOZEN, MARCH), 2);
    await session.actions.setLinePack(getLineKey(getLines(session)[0]), {
      packSize: 10,
      packPrice: 2,
    });
    await session.actions.checkScannedPacks(createCode(DOZEN, JUNE));
    const { pantryBatches } = await confirmEggs(session);
    expect(getDatedQuantities(pantryBatches)).toEqual([
      [20, MARCH],
      [12, JUNE],
    ]);
  });

  test('a scan turns a line from the reserve into a purchase', async () => {
    const session = await createListSession({ reserveQty: 2000 });
    expect(getLines(session)[0].source).toBe('reserve');
    await session.actions.checkScannedPacks(createCode(DOZEN));
    expect(await confirmEggs(session)).toMatchObject({
      pantryQty: 12,
      reserveQty: 2000,
    });
  });

  test('a line that was unchecked starts again', async () => {
    const session = await createListSession();
    await session.actions.checkScannedPacks(createCode(DOZEN, MARCH), 2);
    await session.actions.setAllLinesChecked(false);
    await session.actions.checkScannedPacks(createCode(EIGHTEEN, JUNE));
    const { pantryBatches } = await confirmEggs(session);
    expect(getDatedQuantities(pantryBatches)).toEqual([[18, JUNE]]);
  });

  test('dates follow a change of the item’s unit', async () => {
    const session = await createListSession({ unit: 'kg' });
    await session.actions.checkScannedPacks(createCode(DOZEN, MARCH));
    await session.actions.updateItem(session.getItem('Eggs').id, { unit: 'g' });
    await session.actions.checkScannedPacks(createCode(DOZEN, JUNE));
    const { pantryBatches } = await confirmEggs(session);
    expect(getDatedQuantities(pantryBatches)).toEqual([
      [12_000, MARCH],
      [12_000, JUNE],
    ]);
  });

  test('an item that is not on the list gains a line, which undo removes', async () => {
    const session = await createListSession({ pantryQty: 99 });
    await session.actions.checkScannedPacks(createCode(DOZEN));
    expect(getLines(session)).toMatchObject([{ checked: true }]);
    await session.actions.restoreItemLines(session.getItem('Eggs').id, []);
    expect(getLines(session)).toEqual([]);
  });

  test('any sequence of scans stores the scanned quantity of each date', async () => {
    const codeArbitrary = fc.record({
      barcode: fc.constantFrom(DOZEN, EIGHTEEN),
      bestBefore: fc.constantFrom(null, MARCH, JUNE),
    });
    const sumByDate = parts =>
      [null, MARCH, JUNE].map(date =>
        parts
          .filter(part => part.bestBefore === date)
          .reduce((sum, part) => sum + part.quantity, 0),
      );
    await fc.assert(
      fc.asyncProperty(
        fc.array(codeArbitrary, { minLength: 1, maxLength: 8 }),
        async codes => {
          const session = await createListSession({}, 6);
          for (const code of codes) {
            await session.actions.checkScannedPacks(code);
          }
          const eggs = await confirmEggs(session);
          const scannedParts = codes.map(({ barcode, bestBefore }) => ({
            bestBefore,
            quantity: barcode === DOZEN ? 12 : 18,
          }));
          expect(
            sumByDate([...eggs.pantryBatches, ...eggs.reserveBatches]),
          ).toEqual(sumByDate(scannedParts));
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 40 },
    );
  });
});

describe('scanning stock', () => {
  test('an added pack keeps its size and date', async () => {
    const session = await createSession({ items: [EGGS] });
    await session.actions.addScannedPack(createCode(EIGHTEEN, JUNE), 'reserve');
    const { reserveBatches } = session.getItem('Eggs');
    expect(getDatedQuantities(reserveBatches)).toEqual([[18, JUNE]]);
  });

  test('fresh food goes to the pantry', async () => {
    const session = await createSession({
      items: [{ ...EGGS, keepsReserve: false }],
    });
    await session.actions.addScannedPack(createCode(DOZEN), 'reserve');
    expect(session.getItem('Eggs').pantryQty).toBe(12);
  });

  test('a used pack leaves the batch that has its date', async () => {
    const session = await createSession({ items: [EGGS] });
    await session.actions.addScannedPack(createCode(DOZEN, MARCH), 'pantry');
    await session.actions.addScannedPack(createCode(DOZEN, JUNE), 'reserve');
    await session.actions.consumeScannedPack(createCode(DOZEN, JUNE));
    expect(session.getItem('Eggs')).toMatchObject({
      pantryQty: 12,
      reserveQty: 0,
    });
  });

  test('using more than is left empties the stock, and then is refused', async () => {
    const session = await createSession({ items: [{ ...EGGS, pantryQty: 5 }] });
    await session.actions.consumeScannedPack(createCode(DOZEN));
    expect(session.getItem('Eggs').pantryQty).toBe(0);
    expect(await session.actions.consumeScannedPack(createCode(DOZEN))).toBe(
      false,
    );
  });
});

test('a scale label that was saved with its price matches another price', async () => {
  const { records } = await createSession({
    items: [{ barcode: '2123456003505' }],
  });
  expect(findItemByBarcode(records.items, '2123456004120').name).toBe('Rice');
});
