import { relaunchSession } from '../../test/factories';
import { createReceiptSession } from '../../test/receiptSession';
import { isListOutdated } from '../shopping/listOperations';
import {
  applyReceipt as applyToRecords,
  MAX_CORRECTION_COUNT,
} from './receiptOperations';

const RECEIPT = [
  'LONG GRAIN RICE 3 @ 2.00 6.00',
  'GIFT WRAP 4.50',
  'TOTAL 10.50',
];
const OTHER_RECEIPT = ['BASMATI RICE 2.49', 'TOTAL 2.49'];
const createRiceReceipt = packCount => [`RICE ${packCount} @ 2.00`];

describe('one receipt', () => {
  test.each([
    [1, 'regular Rice 1'],
    [2, 'regular Rice 2'],
    [3, 'regular Rice 2, extra Rice 1'],
    [7, 'regular Rice 2, extra Rice 5'],
  ])('%i packs fill Regular first: %s', async (packCount, expected) => {
    const { applyReceipt, describeChecks } = await createReceiptSession();
    await applyReceipt(createRiceReceipt(packCount));
    expect(describeChecks()).toBe(expected);
  });

  test('an item with only an extra line gets no regular line', async () => {
    const { actions, riceId, applyReceipt, describeChecks } =
      await createReceiptSession();
    await actions.removeLine(`regular:${riceId}`);
    await applyReceipt(RECEIPT);
    expect(describeChecks()).toBe('extra Rice 3');
  });

  test('a tracked item that is not on the list gains a regular line, in order', async () => {
    const { applyReceipt, describeChecks } = await createReceiptSession();
    await applyReceipt(['RICE 2.00', 'OATS 2.00', 'OATS 2.00']);
    expect(describeChecks()).toBe('regular Oats 2, regular Rice 1');
  });

  test('stock changes only when the list is confirmed', async () => {
    const { session, actions, applyReceipt } = await createReceiptSession();
    await applyReceipt(RECEIPT);
    expect(session.getItem('Rice').pantryQty).toBe(0);
    await actions.confirmList(session.records.openList.id);
    expect(session.getItem('Rice')).toMatchObject({
      pantryQty: 2,
      reserveQty: 1,
    });
  });

  test('checks, prices and the receipt are saved in one write', async () => {
    const { session, riceId, applyReceipt } = await createReceiptSession();
    const setMany = jest.spyOn(session.storage, 'setMany');
    await applyReceipt(RECEIPT, {
      prices: new Map([[riceId, 2.19]]),
    });
    expect(setMany).toHaveBeenCalledTimes(1);
    expect((await relaunchSession(session)).records).toEqual(session.records);
  });

  test('a deleted item refuses the whole receipt', async () => {
    const { session, actions, riceId, reviewReceipt } =
      await createReceiptSession();
    const review = reviewReceipt(RECEIPT);
    await actions.deleteItem(riceId);
    const { records } = session;
    expect(await actions.applyReceipt(review)).toBe(false);
    expect(session.records).toBe(records);
  });

  test('purchases are refused without an open list', async () => {
    const { actions, applyReceipt } = await createReceiptSession();
    await actions.discardList();
    expect(await applyReceipt(RECEIPT)).toBe(false);
  });

  test('a review applies only once', async () => {
    const { actions, reviewReceipt } = await createReceiptSession();
    const review = reviewReceipt(RECEIPT);
    await actions.applyReceipt(review);
    expect(await actions.applyReceipt(review)).toBe(false);
  });

  test.each([
    [['RICE 5KG 9.00'], 5],
    [['RICE 500G 1.10', 'RICE 500G 1.10', 'RICE 2KG 3.90'], 3],
    [['RICE 400G 0.90', 'RICE 750G 1.60'], 1.15],
    [['RICE 6.20', '3.100 kg @ 2.00/kg'], 3.1],
  ])('%j adds %d kg to stock', async (rawLines, quantity) => {
    const { session, applyReceipt, startNextList } =
      await createReceiptSession();
    await applyReceipt(rawLines);
    await startNextList();
    const { pantryQty, reserveQty, packSize } = session.getItem('Rice');
    expect(pantryQty + reserveQty).toBeCloseTo(quantity);
    expect(packSize).toBe(1);
  });

  test('another size is charged at the price paid', async () => {
    const { session, applyReceipt } = await createReceiptSession();
    await applyReceipt(['RICE 5KG 9.00']);
    expect(
      session.records.openList.lines.filter(line => line.checked),
    ).toMatchObject([{ boughtPacks: 1, packSize: 5, packPrice: 9 }]);
  });
});

describe('checks made by hand', () => {
  test.each([
    [5, 'regular Rice 2, extra Rice 3'],
    [3, 'regular Rice 2, extra Rice 1'],
    [1, 'regular Rice 1'],
  ])('are replaced by a receipt with %i packs', async (packCount, expected) => {
    const { actions, applyReceipt, describeChecks } =
      await createReceiptSession();
    await actions.setAllLinesChecked(true);
    await applyReceipt(createRiceReceipt(packCount));
    expect(describeChecks()).toBe(expected);
  });

  test('are kept beside the receipt of another shop', async () => {
    const { actions, riceId, applyReceipt, describeChecks } =
      await createReceiptSession();
    await actions.setLineChecked(`regular:${riceId}`, true);
    await applyReceipt(createRiceReceipt(2), { addsToManualChecks: true });
    expect(describeChecks()).toBe('regular Rice 2, extra Rice 2');
  });

  test('keep their groups when the receipt agrees', async () => {
    const { actions, riceId, applyReceipt, describeChecks } =
      await createReceiptSession();
    await actions.setLineChecked(`extra:${riceId}`, true);
    await applyReceipt(RECEIPT);
    expect(describeChecks()).toBe('extra Rice 3');
  });

  test('stay on items that the receipt lacks', async () => {
    const { actions, riceId, applyReceipt, describeChecks } =
      await createReceiptSession();
    await actions.setLineChecked(`regular:${riceId}`, true);
    await applyReceipt(['OATS 2.00']);
    expect(describeChecks()).toBe('regular Oats 1, regular Rice 2');
  });
});

describe('a different receipt', () => {
  test('fills the rest of Regular, then Reserve extra', async () => {
    const { applyReceipt, describeChecks } = await createReceiptSession();
    await applyReceipt(OTHER_RECEIPT);
    await applyReceipt(RECEIPT);
    expect(describeChecks()).toBe('regular Rice 2, extra Rice 2');
  });

  test('does not double its packs when they were checked by hand', async () => {
    const { actions, riceId, applyReceipt, describeChecks } =
      await createReceiptSession();
    await applyReceipt(RECEIPT);
    await actions.setBoughtPacks(`extra:${riceId}`, 2);
    await applyReceipt(OTHER_RECEIPT);
    expect(describeChecks()).toBe('regular Rice 2, extra Rice 2');
  });
});

describe('prices', () => {
  test('stay unchanged unless accepted', async () => {
    const { session, applyReceipt } = await createReceiptSession();
    await applyReceipt(OTHER_RECEIPT);
    expect(session.getItem('Rice').packPrice).toBe(2);
  });

  test('update the item and its line without outdating the list', async () => {
    const { session, riceId, applyReceipt } = await createReceiptSession();
    await applyReceipt(OTHER_RECEIPT, { prices: new Map([[riceId, 2.49]]) });
    expect(session.getItem('Rice').packPrice).toBe(2.49);
    expect(session.records.openList.lines[0].packPrice).toBe(2.49);
    expect(isListOutdated(session.records)).toBe(false);
  });
});

test('the correction limit evicts the least recently used key', async () => {
  const { session, reviewReceipt } = await createReceiptSession();
  const receiptCorrections = Object.fromEntries(
    Array.from({ length: MAX_CORRECTION_COUNT }, (_, index) => [
      `key ${index}`,
      null,
    ]),
  );
  const review = reviewReceipt(['KEY 0 2.00', 'NEW KEY 3.00']);
  const lines = review.lines.map(line => ({ ...line, source: 'user' }));
  const records = applyToRecords(
    { ...session.records, receiptCorrections },
    { today: '2027-01-13', createId: () => 'receipt' },
    { ...review, lines },
  );
  const keys = Object.keys(records.receiptCorrections);
  expect(keys).toHaveLength(MAX_CORRECTION_COUNT);
  expect(keys.slice(-2)).toEqual(['key 0', 'new key']);
  expect(keys).not.toContain('key 1');
});

describe('a one-off line', () => {
  async function applyWithOneOff(name) {
    const { session, actions, applyReceipt } = await createReceiptSession();
    await actions.addOneOffLine(name);
    await applyReceipt(RECEIPT);
    return session.records.openList.oneOffLines[0];
  }

  test('is checked and priced by an untracked row with its name', async () => {
    expect(await applyWithOneOff('Gift wrap')).toMatchObject({
      checked: true,
      price: 4.5,
    });
  });

  test('has its own section in the review, also after applying', async () => {
    const { actions, applyReceipt, reviewReceipt } =
      await createReceiptSession();
    await actions.addOneOffLine('Gift wrap');
    expect(reviewReceipt(RECEIPT).lines[1].section).toBe('oneOff');
    await applyReceipt(RECEIPT);
    expect(reviewReceipt(RECEIPT).lines[1].section).toBe('oneOff');
  });

  test.each(['Gift card', 'Rice', '🎁'])('%s stays unchecked', async name => {
    expect(await applyWithOneOff(name)).toMatchObject({ checked: false });
  });
});
