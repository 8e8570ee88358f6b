import fc from 'fast-check';
import { createReceiptSession } from '../../../test/receiptSession';
import { reopenReview } from '../review/createReview';

const RECEIPT = [
  'LONG GRAIN RICE 3 @ 2.00 6.00',
  'GIFT WRAP 4.50',
  'TOTAL 10.50',
];
const OTHER_RECEIPT = ['BASMATI RICE 2.49', 'TOTAL 2.49'];
const RECEIPT_CHECKS = 'regular Rice 2, extra Rice 1';
const repeatBeans = count => Array(count).fill('BLACK BEANS 1.90');
const BEANS_RECEIPT = [...repeatBeans(6), 'TOTAL 11.40'];

describe('a second scan', () => {
  test.each([
    ['identically', RECEIPT],
    [
      'with misread letters',
      ['L0NG GRAlN RICE 3 @ 2.00 6.00', 'G1FT WRAP 4.50', 'T0TAL 10.50'],
    ],
    ['with a misread total', [...RECEIPT.slice(0, 2), 'TOTAL 18.50']],
    ['with a misread price', ['LONG GRAIN RICE 3 @ 2.80', ...RECEIPT.slice(1)]],
    ['without its total', RECEIPT.slice(0, 1)],
    ['without its count', ['LONG GRAIN RICE 6.00', ...RECEIPT.slice(1)]],
    ['with a duplicated line', [RECEIPT[0], ...RECEIPT]],
  ])('changes nothing when read %s', async (_name, rawLines) => {
    const { applyReceipt, describeChecks } = await createReceiptSession();
    await applyReceipt(RECEIPT);
    await applyReceipt(rawLines);
    expect(describeChecks()).toBe(RECEIPT_CHECKS);
  });

  test.each([
    ['the top, then the whole', [repeatBeans(2), BEANS_RECEIPT]],
    ['the whole, then the top', [BEANS_RECEIPT, repeatBeans(2)]],
    ['the top, then the rest', [repeatBeans(2), BEANS_RECEIPT.slice(2)]],
    [
      'a doubled line, then a reading that adds up',
      [[...repeatBeans(1), ...BEANS_RECEIPT], BEANS_RECEIPT],
    ],
  ])('of %s counts 6 cans', async (_name, scans) => {
    const { applyReceipt, describeChecks } = await createReceiptSession();
    for (const rawLines of scans) await applyReceipt(rawLines);
    expect(describeChecks()).toBe('regular Black beans 6');
  });

  test('of the whole follows two parts that share no line', async () => {
    const { applyReceipt, describeChecks } = await createReceiptSession();
    const whole = ['OATS 2.10', 'CHICKPEAS 1.80', 'RICE 2.00', 'TOTAL 5.90'];
    await applyReceipt(whole.slice(0, 1));
    await applyReceipt(whole.slice(2));
    await applyReceipt(whole);
    expect(describeChecks()).toBe(
      'regular Chickpeas 1, regular Oats 1, regular Rice 1',
    );
  });

  test('keeps a count that the user edited on the list', async () => {
    const { actions, riceId, applyReceipt, describeChecks } =
      await createReceiptSession();
    await applyReceipt(RECEIPT);
    await actions.setBoughtPacks(`regular:${riceId}`, 1);
    await applyReceipt(RECEIPT);
    expect(describeChecks()).toBe('regular Rice 1, extra Rice 1');
  });

  test('adds when the user says that it is a different receipt', async () => {
    const { applyReceipt, describeChecks } = await createReceiptSession();
    await applyReceipt(RECEIPT);
    await applyReceipt(RECEIPT, { isSeparate: true });
    expect(describeChecks()).toBe('regular Rice 2, extra Rice 4');
  });

  test.each(['updateList', 'saveUp'])('adds nothing after %s', async name => {
    const { actions, applyReceipt, describeChecks } =
      await createReceiptSession();
    await applyReceipt(RECEIPT);
    await actions[name]();
    await applyReceipt(RECEIPT);
    expect(describeChecks()).toBe(RECEIPT_CHECKS);
  });

  test('adds nothing after the item changed its unit', async () => {
    const { session, actions, riceId, applyReceipt } =
      await createReceiptSession();
    await applyReceipt(RECEIPT);
    await actions.updateItem(riceId, { unit: 'g' });
    const { openList } = session.records;
    await applyReceipt(RECEIPT);
    expect(session.records.openList).toEqual(openList);
  });
});

describe('after its list is confirmed, a receipt', () => {
  test.each([0, 1, 7, 56])('is recognised %i days later', async dayCount => {
    const { applyReceipt, startNextList, describeChecks } =
      await createReceiptSession();
    await applyReceipt(RECEIPT);
    await startNextList();
    await applyReceipt(OTHER_RECEIPT);
    await startNextList(dayCount);
    await applyReceipt(RECEIPT);
    expect(describeChecks()).toBe('');
  });

  test('is dropped after eight weeks', async () => {
    const { session, applyReceipt, startNextList } =
      await createReceiptSession();
    await applyReceipt(RECEIPT);
    await startNextList(57);
    await applyReceipt(OTHER_RECEIPT);
    expect(session.records.receipts).toMatchObject([{ totals: [2.49] }]);
  });

  test('adds the lines that its first scan lacked', async () => {
    const { applyReceipt, startNextList, describeChecks } =
      await createReceiptSession();
    await applyReceipt(repeatBeans(2));
    await startNextList();
    await applyReceipt(BEANS_RECEIPT);
    expect(describeChecks()).toBe('regular Black beans 4');
  });

  test('differs from an equal one with another date', async () => {
    const { applyReceipt, startNextList, describeChecks } =
      await createReceiptSession();
    await applyReceipt([...BEANS_RECEIPT, '01/11/27 10:32']);
    await startNextList(7);
    await applyReceipt([...BEANS_RECEIPT, '01/18/27 17:05']);
    expect(describeChecks()).toBe('regular Black beans 6');
  });

  test('differs from a similar one that adds up to another total', async () => {
    const { applyReceipt, startNextList, describeChecks } =
      await createReceiptSession();
    await applyReceipt(BEANS_RECEIPT);
    await startNextList(7);
    await applyReceipt([...repeatBeans(7), 'TOTAL 13.30']);
    expect(describeChecks()).toBe('regular Black beans 7');
  });
});

describe('a receipt counts again after', () => {
  test.each([
    ['unchecking', ({ actions }) => actions.setAllLinesChecked(false)],
    [
      'discarding its list',
      async ({ actions }) => {
        await actions.discardList();
        await actions.generateList();
      },
    ],
    [
      'confirming without it',
      async ({ actions, startNextList }) => {
        await actions.setAllLinesChecked(false);
        await startNextList();
      },
    ],
    [
      'undoing and discarding its shop',
      async ({ session, actions }) => {
        await actions.confirmList(session.records.openList.id);
        await actions.undoConfirm();
        await actions.discardList();
        await actions.generateList();
      },
    ],
  ])('%s', async (_name, withdrawReceipt) => {
    const helpers = await createReceiptSession();
    await helpers.applyReceipt(BEANS_RECEIPT);
    await withdrawReceipt(helpers);
    await helpers.applyReceipt(BEANS_RECEIPT);
    expect(helpers.describeChecks()).toBe('regular Black beans 6');
  });
});

describe('changing the item of a line moves its packs', () => {
  test.each([
    ['in a second scan', helpers => helpers.reviewReceipt(BEANS_RECEIPT)],
    [
      'in the reopened review',
      ({ session: { records } }) =>
        reopenReview(records.receipts[0].id, records),
    ],
  ])('%s', async (_name, getReview) => {
    const helpers = await createReceiptSession();
    await helpers.applyReceipt(BEANS_RECEIPT);
    await helpers.applyAssignment(getReview(helpers), 'BEANS', 'Chickpeas');
    expect(helpers.describeChecks()).toBe('regular Chickpeas 6');
    expect(helpers.session.records.openList.lines).not.toContainEqual(
      expect.objectContaining({ name: 'Black beans' }),
    );
  });
});

test('a stored receipt holds no payment details', async () => {
  const { session, applyReceipt } = await createReceiptSession();
  await applyReceipt([
    'MEMBER 111812988181',
    ...RECEIPT,
    'VISA ****4821 10.50',
  ]);
  expect(JSON.stringify(session.records.receipts)).not.toMatch(/4821|11181/);
});

test('no order of scanning, rescanning, correcting and confirming counts a line twice', async () => {
  // Each line is one pack, and the last line is the total.
  const receipts = [
    BEANS_RECEIPT,
    ['RICE 2.10', 'OATS 1.95', 'RICE 2.10', 'CHICKPEAS 1.70', 'TOTAL 7.85'],
    ['OATS 2.20', 'BLACK BEANS 2.05', 'TOTAL 4.25'],
  ];
  const receiptIndex = fc.nat(receipts.length - 1);
  const stepArbitrary = fc.oneof(
    fc.record({ receiptIndex, lineCount: fc.integer({ min: 1, max: 9 }) }),
    fc.record({
      receiptIndex,
      itemName: fc.constantFrom('Rice', 'Oats', 'Chickpeas'),
    }),
    fc.record({
      action: fc.constantFrom('confirm', 'undo', 'discard', 'update'),
      dayCount: fc.nat(4),
    }),
  );

  async function runStep(helpers, step) {
    const { session, actions } = helpers;
    const rawLines = receipts[step.receiptIndex];
    if (step.itemName) {
      const review = helpers.reviewReceipt(rawLines);
      await helpers.applyAssignment(review, rawLines[0], step.itemName);
    } else if (rawLines) {
      await helpers.applyReceipt(rawLines.slice(0, step.lineCount));
    } else if (step.action === 'confirm') {
      await helpers.startNextList(step.dayCount);
    } else if (step.action === 'update') await actions.updateList();
    else {
      await actions.discardList();
      if (step.action === 'undo' && session.records.confirmUndo) {
        await actions.undoConfirm();
      } else await actions.generateList();
    }
  }

  function countPacks({ items, openList }) {
    const stock = items.map(item => item.pantryQty + item.reserveQty);
    const checks = openList.lines.map(line =>
      line.checked ? line.boughtPacks * line.packSize : 0,
    );
    return [...stock, ...checks].reduce((sum, count) => sum + count, 0);
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 4, maxLength: 12 }),
      async steps => {
        const helpers = await createReceiptSession();
        for (const step of steps) await runStep(helpers, step);
        for (const rawLines of receipts) await helpers.applyReceipt(rawLines);
        expect(countPacks(helpers.session.records)).toBe(12);
      },
    ),
    { seed: 5, numRuns: 60 },
  );
});
