import fc from 'fast-check';
import { createSession, relaunchSession } from '../../test/factories';
import { matchReceiptLines } from './matchReceiptLines';
import { createReceiptSignature } from './receiptSignature';
import { createReviewLine, sumAcceptedLines } from './reviewLines';
import { indexItemsById } from '../records';
import { isListOutdated } from '../shopping/listOperations';
import { MAX_CORRECTION_COUNT } from './receiptOperations';

const RECEIPT = [
  'LONG GRAIN RICE 3 @ 2.00 6.00',
  'GIFT WRAP 4.50',
  'TOTAL 10.50',
];
const OTHER_RECEIPT = ['BASMATI RICE 2.49', 'TOTAL 2.49'];
const createRiceReceipt = packCount => [`RICE ${packCount} @ 2.00`];

/** The list has 2 Regular and 3 Reserve extra packs of rice, and no oats. */
async function createListSession() {
  const session = await createSession({
    household: { weeklyExtraBudget: 6 },
    items: [{ weeklyUse: 2 }, { name: 'Oats', weeklyUse: 0 }],
  });
  await session.actions.generateList();
  const riceId = session.getItem('Rice').id;

  function applyReceipt(rawLines, overrides = {}) {
    const { items } = session.records;
    const lines = matchReceiptLines(rawLines, items).map(createReviewLine);
    return session.actions.applyReceipt({
      signature: createReceiptSignature(rawLines),
      purchases: sumAcceptedLines(lines, indexItemsById(items)),
      prices: new Map(),
      corrections: {},
      isSeparate: false,
      ...overrides,
    });
  }
  const getCheckedLines = () =>
    session.records.openList.lines.filter(line => line.checked);
  const describeTicks = () =>
    getCheckedLines()
      .map(line => `${line.group} ${line.name} ${line.boughtPacks}`)
      .join(', ');
  const { actions } = session;
  return {
    session,
    actions,
    riceId,
    applyReceipt,
    getCheckedLines,
    describeTicks,
  };
}

describe('one receipt', () => {
  test.each([
    [1, 'regular Rice 1'],
    [2, 'regular Rice 2'],
    [3, 'regular Rice 2, extra Rice 1'],
    [7, 'regular Rice 2, extra Rice 5'],
  ])('%i packs fill Regular first: %s', async (packCount, expected) => {
    const { applyReceipt, describeTicks } = await createListSession();
    await applyReceipt(createRiceReceipt(packCount));
    expect(describeTicks()).toBe(expected);
  });

  test('an item with only an extra line gets no regular line', async () => {
    const { actions, riceId, applyReceipt, describeTicks } =
      await createListSession();
    await actions.removeLine(`regular:${riceId}`);
    await applyReceipt(RECEIPT);
    expect(describeTicks()).toBe('extra Rice 3');
  });

  test('a tracked item that is not on the list gains a regular line, in order', async () => {
    const { applyReceipt, describeTicks } = await createListSession();
    await applyReceipt(['RICE 2.00', 'OATS 2.00', 'OATS 2.00']);
    expect(describeTicks()).toBe('regular Oats 2, regular Rice 1');
  });

  test('stock changes only when the list is confirmed', async () => {
    const { session, actions, applyReceipt } = await createListSession();
    await applyReceipt(RECEIPT);
    expect(session.getItem('Rice').pantryQty).toBe(0);
    await actions.confirmList(session.records.openList.id);
    expect(session.getItem('Rice')).toMatchObject({
      pantryQty: 2,
      reserveQty: 1,
    });
  });

  test('ticks, prices and corrections are saved in one write', async () => {
    const { session, riceId, applyReceipt } = await createListSession();
    const setMany = jest.spyOn(session.storage, 'setMany');
    await applyReceipt(RECEIPT, {
      prices: new Map([[riceId, 2.19]]),
      corrections: { 'gift wrap': null },
    });
    expect(setMany).toHaveBeenCalledTimes(1);
    expect((await relaunchSession(session)).records).toEqual(session.records);
  });

  test('a deleted item refuses the whole receipt', async () => {
    const { session, actions, riceId, applyReceipt } =
      await createListSession();
    await actions.deleteItem(riceId);
    const { records } = session;
    const purchases = [{ itemId: riceId, packCount: 1 }];
    expect(
      await applyReceipt(RECEIPT, { purchases, corrections: { card: null } }),
    ).toBe(false);
    expect(session.records).toBe(records);
  });

  test('purchases are refused without an open list', async () => {
    const { actions, applyReceipt } = await createListSession();
    await actions.discardList();
    expect(await applyReceipt(RECEIPT)).toBe(false);
  });
});

describe('ticks made by hand', () => {
  test.each([
    [5, 'regular Rice 2, extra Rice 3'],
    [3, 'regular Rice 2, extra Rice 1'],
    [1, 'regular Rice 1'],
  ])('are replaced by a receipt with %i packs', async (packCount, expected) => {
    const { actions, applyReceipt, describeTicks } = await createListSession();
    await actions.setAllLinesChecked(true);
    await applyReceipt(createRiceReceipt(packCount));
    expect(describeTicks()).toBe(expected);
  });

  test('keep their groups when the receipt agrees', async () => {
    const { actions, riceId, applyReceipt, describeTicks } =
      await createListSession();
    await actions.setLineChecked(`extra:${riceId}`, true);
    await applyReceipt(RECEIPT);
    expect(describeTicks()).toBe('extra Rice 3');
  });

  test('stay on items that the receipt lacks', async () => {
    const { actions, riceId, applyReceipt, describeTicks } =
      await createListSession();
    await actions.setLineChecked(`regular:${riceId}`, true);
    await applyReceipt(['OATS 2.00']);
    expect(describeTicks()).toBe('regular Oats 1, regular Rice 2');
  });
});

describe('the same receipt again', () => {
  test.each([
    ['identically', RECEIPT],
    [
      'with misread letters',
      ['L0NG GRAlN RICE 3 @ 2.00 6.00', 'G1FT WRAP 4.50', 'T0TAL 10.50'],
    ],
    ['with a misread total', [...RECEIPT.slice(0, 2), 'TOTAL 18.50']],
    ['without its total', RECEIPT.slice(0, 1)],
    ['without its count', ['LONG GRAIN RICE 6.00', ...RECEIPT.slice(1)]],
    ['with a duplicated line', [RECEIPT[0], ...RECEIPT]],
  ])('changes nothing when read %s', async (_name, rawLines) => {
    const { session, applyReceipt } = await createListSession();
    await applyReceipt(RECEIPT);
    const { openList } = session.records;
    await applyReceipt(rawLines);
    expect(session.records.openList).toEqual(openList);
  });

  test('adds only an item that the first scan missed', async () => {
    const { applyReceipt, describeTicks } = await createListSession();
    await applyReceipt(RECEIPT);
    await applyReceipt(['OATS 2.00', ...RECEIPT]);
    await applyReceipt(['OATS 2.00', ...RECEIPT]);
    expect(describeTicks()).toBe(
      'regular Oats 1, regular Rice 2, extra Rice 1',
    );
  });

  test('keeps a count that the user edited since', async () => {
    const { actions, riceId, applyReceipt, describeTicks } =
      await createListSession();
    await applyReceipt(RECEIPT);
    await actions.setBoughtPacks(`regular:${riceId}`, 1);
    await applyReceipt(RECEIPT);
    expect(describeTicks()).toBe('regular Rice 1, extra Rice 1');
  });

  test('ticks again after the user unticked everything', async () => {
    const { actions, applyReceipt, describeTicks } = await createListSession();
    await applyReceipt(RECEIPT);
    await actions.setAllLinesChecked(false);
    await applyReceipt(RECEIPT);
    expect(describeTicks()).toBe('regular Rice 2, extra Rice 1');
  });

  test.each(['updateList', 'saveUp'])(
    'is recognised after %s',
    async actionName => {
      const { session, actions, applyReceipt } = await createListSession();
      await applyReceipt(RECEIPT);
      await actions[actionName]();
      const { openList } = session.records;
      expect(openList.receipts).toHaveLength(1);
      await applyReceipt(RECEIPT);
      expect(session.records.openList).toEqual(openList);
    },
  );

  test.each([
    ['is not counted on a second list of the week', 0, ''],
    ['counts on the list of a later week', 7, 'extra Rice 3'],
  ])('%s', async (_name, dayCount, expected) => {
    const { session, actions, applyReceipt, describeTicks } =
      await createListSession();
    await applyReceipt(RECEIPT);
    await actions.confirmList(session.records.openList.id);
    await session.advanceDays(dayCount);
    await actions.generateList();
    await applyReceipt(RECEIPT);
    expect(describeTicks()).toBe(expected);
  });

  test('adds when the user says that it is a different receipt', async () => {
    const { applyReceipt, describeTicks } = await createListSession();
    await applyReceipt(RECEIPT);
    await applyReceipt(RECEIPT, { isSeparate: true });
    expect(describeTicks()).toBe('regular Rice 2, extra Rice 4');
  });
});

describe('a different receipt', () => {
  test('fills the rest of Regular, then Reserve extra', async () => {
    const { applyReceipt, describeTicks } = await createListSession();
    await applyReceipt(OTHER_RECEIPT);
    await applyReceipt(RECEIPT);
    expect(describeTicks()).toBe('regular Rice 2, extra Rice 2');
  });

  test('does not double its packs when they were ticked by hand', async () => {
    const { actions, riceId, applyReceipt, describeTicks } =
      await createListSession();
    await applyReceipt(RECEIPT);
    await actions.setBoughtPacks(`extra:${riceId}`, 2);
    await applyReceipt(OTHER_RECEIPT);
    expect(describeTicks()).toBe('regular Rice 2, extra Rice 2');
  });

  test('counts once in any order of scans', async () => {
    const receipts = [
      { rawLines: RECEIPT, packCount: 3 },
      { rawLines: OTHER_RECEIPT, packCount: 1 },
      { rawLines: ['RICE 4 @ 1.98', 'OATS 1.95', 'TOTAL 9.87'], packCount: 5 },
    ];
    const scansArbitrary = fc.array(fc.constantFrom(...receipts), {
      maxLength: 7,
    });
    await fc.assert(
      fc.asyncProperty(scansArbitrary, async scans => {
        const { applyReceipt, getCheckedLines } = await createListSession();
        for (const { rawLines } of scans) await applyReceipt(rawLines);
        expect(
          getCheckedLines().reduce((sum, line) => sum + line.boughtPacks, 0),
        ).toBe(
          [...new Set(scans)].reduce((sum, scan) => sum + scan.packCount, 0),
        );
      }),
      { seed: 5, numRuns: 30 },
    );
  });
});

describe('prices', () => {
  test('stay unchanged unless accepted', async () => {
    const { session, applyReceipt } = await createListSession();
    await applyReceipt(OTHER_RECEIPT);
    expect(session.getItem('Rice').packPrice).toBe(2);
  });

  test('update the item and its line without outdating the list', async () => {
    const { session, riceId, applyReceipt, getCheckedLines } =
      await createListSession();
    await applyReceipt(OTHER_RECEIPT, { prices: new Map([[riceId, 2.49]]) });
    expect(session.getItem('Rice').packPrice).toBe(2.49);
    expect(getCheckedLines()[0].packPrice).toBe(2.49);
    expect(isListOutdated(session.records)).toBe(false);
  });
});

test('the correction limit evicts the least recently used key', async () => {
  const { session, riceId, applyReceipt } = await createListSession();
  const corrections = Object.fromEntries(
    Array.from({ length: MAX_CORRECTION_COUNT }, (_, index) => [
      `key ${index}`,
      null,
    ]),
  );
  await applyReceipt([], { corrections });
  await applyReceipt([], { corrections: { 'key 0': riceId, 'new key': null } });
  const { receiptCorrections } = session.records;
  expect(Object.keys(receiptCorrections)).toHaveLength(MAX_CORRECTION_COUNT);
  expect(receiptCorrections).toMatchObject({
    'key 0': riceId,
    'new key': null,
  });
  expect(receiptCorrections).not.toHaveProperty(['key 1']);
});
