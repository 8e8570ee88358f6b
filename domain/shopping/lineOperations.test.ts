import fc from 'fast-check';
import {
  createDecimalArbitrary,
  PROPERTY_OPTIONS,
} from '../../test/arbitraries';
import { buildItem, createSession } from '../../test/factories';
import { addReceiptHelpers } from '../../test/receiptSession';
import { convertQuantity } from '../units/units';
import { calculateListTotals } from './listTotals';
import { getLineKey } from './shoppingLine';

async function createListSession(...items) {
  const session = await createSession({
    household: { weeklyExtraBudget: 0 },
    items,
  });
  await session.actions.generateList();
  const getLine = () => session.records.openList.lines[0];
  return {
    session,
    actions: session.actions,
    itemId: session.records.items[0].id,
    getItem: () => session.records.items[0],
    getLine,
    getKey: () => getLineKey(getLine()),
  };
}

describe('adding a line', () => {
  const STOCKED = { pantryQty: 9 };

  test.each([
    [{ keepsReserve: false }, 'extra', 'regular'],
    [{ isLongTerm: true }, 'regular', 'extra'],
    [{}, 'extra', 'extra'],
  ])(
    'an item with %j added to %s joins %s',
    async (fields, group, expected) => {
      const { actions, itemId, getLine } = await createListSession({
        ...STOCKED,
        ...fields,
      });
      await actions.addLine(itemId, group);
      expect(getLine().group).toBe(expected);
    },
  );

  test('a new item gets a line in the chosen group', async () => {
    const { actions, getLine } = await createListSession(STOCKED);
    await actions.addItemToList(
      buildItem({ name: 'Candles', kind: 'supply' }),
      'extra',
    );
    expect(getLine()).toMatchObject({
      name: 'Candles',
      group: 'extra',
      boughtPacks: 1,
    });
  });
});

describe('Take from reserve', () => {
  const SURPLUS = { weeklyUse: 2, reserveQty: 54 };

  test.each([
    [54, 'reserve', 0],
    [53.99, undefined, 4],
  ])(
    'a need of 2 with %p of a goal of 52 has source %p and costs %p',
    async (reserveQty, source, cost) => {
      const { session, getLine } = await createListSession({
        ...SURPLUS,
        reserveQty,
      });
      expect([getLine().source, getLine().cost]).toEqual([source, cost]);
      expect(calculateListTotals(session.records.openList).totalCost).toBe(
        cost,
      );
    },
  );

  test('moves the stock with its date and buys nothing', async () => {
    const { session, getItem } = await createListSession(SURPLUS);
    const { storedOn } = getItem().reserveBatches[0];
    await session.advanceDays(2);
    await session.buyList();
    expect(getItem()).toMatchObject({
      reserveQty: 52,
      pantryBatches: [{ quantity: 2, storedOn }],
    });
  });

  test('is undone with the confirm', async () => {
    const { session, actions, getItem } = await createListSession(SURPLUS);
    await session.buyList();
    await actions.undoConfirm();
    expect(getItem()).toMatchObject({ pantryQty: 0, reserveQty: 54 });
  });

  test('moves what is left when the reserve has shrunk since', async () => {
    const { session, actions, itemId, getItem } =
      await createListSession(SURPLUS);
    await actions.consumeStock(itemId, 53);
    await session.buyList();
    expect(getItem()).toMatchObject({ pantryQty: 1, reserveQty: 0 });
  });

  test('is not proposed while the reserve holds past-date stock', async () => {
    const { actions, itemId, getLine } = await createListSession(SURPLUS);
    await actions.addStock(itemId, 1, 'reserve', { bestBefore: '2026-12-01' });
    await actions.updateList();
    expect(getLine().source).toBeUndefined();
  });

  test('Buy instead survives an update and leaves the reserve alone', async () => {
    const { session, actions, getItem, getKey } =
      await createListSession(SURPLUS);
    await actions.buyInstead(getKey());
    await actions.updateList();
    await session.buyList();
    expect(getItem()).toMatchObject({ pantryQty: 2, reserveQty: 54 });
  });

  test('becomes a purchase when a receipt shows it', async () => {
    const { session, getItem } = await createListSession(SURPLUS);
    await addReceiptHelpers(session).applyReceipt(['RICE 2.00']);
    await session.buyList();
    expect(getItem()).toMatchObject({ pantryQty: 1, reserveQty: 54 });
  });

  test('can be chosen again after Buy instead', async () => {
    const { actions, getKey, getLine } = await createListSession(SURPLUS);
    await actions.buyInstead(getKey());
    await actions.takeFromReserve(getKey());
    expect(getLine()).toMatchObject({ source: 'reserve', cost: 0 });
  });

  test('is refused without a surplus', async () => {
    const { actions, getKey } = await createListSession({ reserveQty: 26 });
    expect(await actions.takeFromReserve(getKey())).toBe(false);
  });
});

describe('Size bought', () => {
  test('is what a confirm adds, also after an update', async () => {
    const { session, actions, getItem, getKey } = await createListSession({});
    await actions.setLinePack(getKey(), { packSize: 5, packPrice: 8 });
    await actions.updateList();
    await session.buyList();
    expect(getItem()).toMatchObject({
      pantryQty: 5,
      packSize: 1,
      packPrice: 2,
    });
  });

  test.each([
    [1, { packPrice: 3, otherPacks: [{ price: 9 }] }],
    [5, { packPrice: 2, otherPacks: [{ price: 3 }] }],
  ])(
    'a price for size %p corrects that pack of the item',
    async (packSize, expected) => {
      const { actions, getItem, getKey } = await createListSession({
        otherPacks: [{ size: 5, price: 9 }],
      });
      await actions.setLinePack(getKey(), { packSize, packPrice: 3 });
      expect(getItem()).toMatchObject(expected);
    },
  );

  test('a size of 0 is refused', async () => {
    const { actions, getKey } = await createListSession({});
    expect(
      await actions.setLinePack(getKey(), { packSize: 0, packPrice: 2 }),
    ).toBe(false);
  });
});

describe('a confirm adds what the line showed', () => {
  test('2 × 500 g is 1 kg after the item becomes kg in packs of 3', async () => {
    const { session, actions, itemId, getItem } = await createListSession({
      unit: 'g',
      packSize: 500,
      weeklyUse: 1000,
    });
    await actions.setAllLinesChecked(true);
    await actions.updateItem(itemId, { unit: 'kg', packSize: 3 });
    await session.buyList();
    expect(getItem().pantryQty).toBe(1);
  });

  test('4 × 1 can is 4 cans after the pack becomes 4 and the list is updated', async () => {
    const { session, actions, itemId, getItem } = await createListSession({
      unit: 'can',
      weeklyUse: 4,
    });
    await actions.setAllLinesChecked(true);
    await actions.updateItem(itemId, { packSize: 4 });
    await actions.updateList();
    await session.buyList();
    expect(getItem().pantryQty).toBe(4);
  });

  test('after any edits of its item', async () => {
    const editArbitrary = fc.record({
      unit: fc.constantFrom('kg', 'g', 'lb', 'can'),
      packSize: createDecimalArbitrary(25, 50000),
      updatesList: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(editArbitrary, { minLength: 1, maxLength: 4 }),
        async edits => {
          const { session, actions, itemId, getItem, getLine } =
            await createListSession({ weeklyUse: 3 });
          await actions.setAllLinesChecked(true);
          for (const { updatesList, ...changes } of edits) {
            await actions.updateItem(itemId, changes);
            if (updatesList) await actions.updateList();
          }
          const { boughtPacks, packSize, unit } = getLine();
          await session.buyList();
          expect(boughtPacks).toBe(3);
          expect(getItem().pantryQty).toBeCloseTo(
            convertQuantity(boughtPacks * packSize, unit, getItem().unit),
            1,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
