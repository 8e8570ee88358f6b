import { createSession } from '../../test/factories';
import { addReceiptHelpers } from '../../test/receiptSession';
import { getLineCost } from '../shopping/shoppingLine';

const MARCH = '2028-03-31';
const DOZEN = { barcode: '5012345678900', bestBefore: MARCH };
const TWO_DOZEN_RECEIPT = ['EGGS 6.00', '2 @ 3.00', 'TOTAL 6.00'];

/** The list plans 2 regular packs of 12 eggs. */
async function createEggSession(itemFields = {}) {
  const session = await createSession({
    household: { weeklyExtraBudget: 0 },
    items: [
      {
        name: 'Eggs',
        unit: 'piece',
        packSize: 12,
        packPrice: 3,
        weeklyUse: 24,
        barcode: DOZEN.barcode,
        ...itemFields,
      },
    ],
  });
  await session.actions.generateList();
  const getLines = () => session.records.openList.lines;
  async function confirmPantry() {
    await session.actions.confirmList(session.records.openList.id);
    return session
      .getItem('Eggs')
      .pantryBatches.map(({ quantity, bestBefore }) => [quantity, bestBefore]);
  }
  return { ...addReceiptHelpers(session), getLines, confirmPantry };
}

test('a receipt for scanned packs keeps their date and adds nothing', async () => {
  const { actions, applyReceipt, confirmPantry } = await createEggSession();
  await actions.checkScannedPacks(DOZEN, 2);
  await applyReceipt(TWO_DOZEN_RECEIPT);
  expect(await confirmPantry()).toEqual([[24, MARCH]]);
});

test('scans after a receipt and a list update date its packs', async () => {
  const { actions, applyReceipt, confirmPantry } = await createEggSession();
  await applyReceipt(TWO_DOZEN_RECEIPT);
  await actions.updateList();
  await actions.checkScannedPacks(DOZEN, 2);
  await applyReceipt(TWO_DOZEN_RECEIPT);
  expect(await confirmPantry()).toEqual([[24, MARCH]]);
});

test('an undone confirm keeps the dates and counts the receipt once', async () => {
  const { actions, applyReceipt, confirmPantry } = await createEggSession();
  await actions.checkScannedPacks(DOZEN, 2);
  await applyReceipt(TWO_DOZEN_RECEIPT);
  await confirmPantry();
  await actions.undoConfirm();
  await applyReceipt(TWO_DOZEN_RECEIPT);
  expect(await confirmPantry()).toEqual([[24, MARCH]]);
});

test('a discarded list drops its dates, and its receipt counts on the next', async () => {
  const { actions, applyReceipt, confirmPantry } = await createEggSession();
  await actions.checkScannedPacks(DOZEN);
  await applyReceipt(TWO_DOZEN_RECEIPT);
  await actions.discardList();
  await actions.generateList();
  await applyReceipt(TWO_DOZEN_RECEIPT);
  expect(await confirmPantry()).toEqual([[24, null]]);
});

test('a receipt and scans buy a line from the reserve once', async () => {
  const { session, actions, applyReceipt, confirmPantry } =
    await createEggSession({ reserveQty: 2000 });
  await applyReceipt(TWO_DOZEN_RECEIPT);
  await actions.checkScannedPacks(DOZEN, 2);
  expect(await confirmPantry()).toEqual([[24, MARCH]]);
  expect(session.getItem('Eggs').reserveQty).toBe(2000);
});

test('a receipt that was unchecked counts again after one pack is scanned', async () => {
  const { actions, applyReceipt, confirmPantry } = await createEggSession();
  await applyReceipt(TWO_DOZEN_RECEIPT);
  await actions.setAllLinesChecked(false);
  await actions.checkScannedPacks(DOZEN);
  await applyReceipt(TWO_DOZEN_RECEIPT);
  expect(await confirmPantry()).toEqual([
    [12, MARCH],
    [12, null],
  ]);
});

test('several sizes on a receipt are marked as mixed, at the price paid', async () => {
  const { applyReceipt, getLines } = await createEggSession();
  await applyReceipt(['EGGS 18CT 4.00', 'EGGS 18CT 4.00', 'EGGS 12CT 3.00']);
  expect(getLines()).toMatchObject([{ packSize: 48, hasMixedSizes: true }]);
  expect(getLineCost(getLines()[0])).toBe(11);
});

test('a corrected size ends the mixed sizes', async () => {
  const { actions, applyReceipt, getLines } = await createEggSession();
  await applyReceipt(['EGGS 18CT 4.00', 'EGGS 12CT 3.00']);
  const lineKey = `regular:${getLines()[0].itemId}`;
  await actions.setLinePack(lineKey, { packSize: 12, packPrice: 3 });
  expect(getLines()[0].hasMixedSizes).toBeUndefined();
});
