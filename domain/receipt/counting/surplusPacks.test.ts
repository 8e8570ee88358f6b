import { createSession } from '../../../test/factories';
import { addReceiptHelpers } from '../../../test/receiptSession';
import { assignItem } from '../review/reviewLines';

const RECEIPT = ['OATS 5 @ 2.00 10.00', 'TOTAL 10.00'];
const SPLIT_CHECKS = 'regular Oats 2, extra Long-term oats 3';

/** The list has 2 packs of oats and 1 of the staple. */
async function createStapleSession(stapleChanges = {}) {
  const session = await createSession({
    household: { weeklyExtraBudget: 0 },
    items: [
      { name: 'Oats', weeklyUse: 2 },
      {
        name: 'Long-term oats',
        catalogKey: 'long-term-oats',
        isLongTerm: true,
        weeklyUse: 0,
        ...stapleChanges,
      },
    ],
  });
  const stapleId = session.getItem('Long-term oats').id;
  await session.actions.generateList();
  await session.actions.addLine(stapleId, 'extra');
  return { ...addReceiptHelpers(session), stapleId };
}

test.each([
  [RECEIPT, SPLIT_CHECKS],
  [Array(5).fill('OATS 2.00'), SPLIT_CHECKS],
  [['OATS 2 @ 2.00 4.00'], 'regular Oats 2'],
])('%j checks %s', async (lines, expected) => {
  const { applyReceipt, describeChecks } = await createStapleSession();
  await applyReceipt(lines);
  expect(describeChecks()).toBe(expected);
});

test('a staple with another pack size takes no surplus', async () => {
  const { applyReceipt, describeChecks } = await createStapleSession({
    packSize: 10,
    packPrice: 15,
  });
  await applyReceipt(RECEIPT);
  expect(describeChecks()).toBe('regular Oats 5');
});

test('an earlier receipt counts towards the everyday line', async () => {
  const { applyReceipt, describeChecks } = await createStapleSession();
  await applyReceipt(['PORRIDGE OATS 2.00', 'TOTAL 2.00']);
  await applyReceipt(['OATS 4 @ 2.00 8.00', 'TOTAL 8.00']);
  expect(describeChecks()).toBe(SPLIT_CHECKS);
});

test('a second scan adds nothing, on this list or the next', async () => {
  const { applyReceipt, describeChecks, startNextList } =
    await createStapleSession();
  await applyReceipt(RECEIPT);
  await applyReceipt(RECEIPT);
  expect(describeChecks()).toBe(SPLIT_CHECKS);
  await startNextList(7);
  await applyReceipt(RECEIPT);
  expect(describeChecks()).toBe('');
});

test('assigning the line to the everyday item moves the surplus back', async () => {
  const { session, actions, applyReceipt, reviewReceipt, describeChecks } =
    await createStapleSession();
  await applyReceipt(RECEIPT);
  const review = reviewReceipt(RECEIPT);
  const { lines } = review;
  await actions.applyReceipt({
    ...review,
    lines: assignItem(lines, lines[0], session.getItem('Oats')),
  });
  expect(describeChecks()).toBe('regular Oats 5');
});

test('a second scan does not restore a staple line that was removed', async () => {
  const { actions, stapleId, applyReceipt, describeChecks } =
    await createStapleSession();
  await applyReceipt(RECEIPT);
  await actions.removeLine(`extra:${stapleId}`);
  await applyReceipt(RECEIPT);
  expect(describeChecks()).toBe('regular Oats 2');
});
