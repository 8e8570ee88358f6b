import { createReceiptSession } from '../../../test/receiptSession';
import { getLatestEntry } from '../../common/log';
import { getLineCost } from '../../shopping/shoppingLine';

const RICE_ROW = 'RICE 4 @ 2.00 8.00';
const RECEIPT = [RICE_ROW, 'COUPON -1.00', 'TOTAL 7.00'];

const getCheckedCosts = ({ records }) =>
  records.openList.lines.filter(line => line.checked).map(getLineCost);

test.each([
  [RECEIPT, [3.5, 3.5]],
  [
    [RICE_ROW, 'COUPON -1.00', 'OFFER 0.50-', 'TOTAL 6.50'],
    [3.25, 3.25],
  ],
  [
    ['RICE 8.00', '4 @ 2.00', 'COUPON -1.00', 'TOTAL 7.00'],
    [3.5, 3.5],
  ],
  [
    [RICE_ROW, 'YOU SAVED -1.00', 'TOTAL 8.00'],
    [4, 4],
  ],
  [
    [RICE_ROW, 'COUPON -1.00', 'TOTAL 9.50'],
    [4, 4],
  ],
  [
    [RICE_ROW, 'COUPON -1.00'],
    [4, 4],
  ],
  [
    [RICE_ROW, 'SUBTOTAL 8.00', 'COUPON -1.00', 'TOTAL 7.00'],
    [4, 4],
  ],
])('%j costs %j', async (lines, expectedCosts) => {
  const { session, applyReceipt } = await createReceiptSession();
  await applyReceipt(lines);
  expect(getCheckedCosts(session)).toEqual(expectedCosts);
  expect(session.getItem('Rice').packPrice).toBe(2);
});

test('a scan of the whole adds the discount that a scan of the top lacked, once', async () => {
  const { session, applyReceipt } = await createReceiptSession();
  await applyReceipt([RICE_ROW]);
  await applyReceipt(RECEIPT);
  await applyReceipt(RECEIPT);
  expect(getCheckedCosts(session)).toEqual([3.5, 3.5]);
});

test('confirming keeps the discount', async () => {
  const { session, actions, applyReceipt } = await createReceiptSession();
  await applyReceipt(RECEIPT);
  await actions.confirmList(session.records.openList.id);
  const list = getLatestEntry(session.records.confirmedLists);
  expect(list.lines.map(getLineCost)).toEqual([3.5, 3.5]);
});
