import { buildItem } from '../../../test/factories';
import { indexItemsById } from '../../records';
import {
  assignItem,
  collectCorrections,
  listPriceChanges,
} from './reviewLines';
import { scanReceipt } from './scanReceipt';

const RICE = buildItem();
const YOGURT = buildItem({ name: 'Yogurt', packPrice: 3 });
const ITEMS = [RICE, YOGURT];

const createLines = (rawLines, receiptCorrections = {}) =>
  scanReceipt(rawLines, { items: ITEMS, receiptCorrections, openList: null })
    .lines;

describe('prices', () => {
  const listPrices = lines =>
    listPriceChanges(lines, indexItemsById(ITEMS)).map(({ price }) => price);

  test('the count divides the price of the line', () => {
    expect(listPrices(createLines(['RICE 3 @ 2.19 6.57']))).toEqual([2.19]);
  });

  test.each([
    [['RICE 2 @ 2.00 4.00']],
    [['RICE']],
    [['RICE 0.00']],
    [['RICE 5KG 9.00']],
    [['RICE 2.50', '1.00 kg @ 2.50/kg']],
    [['RICE 2.50', 'BASMATI RICE 3.50']],
  ])('%j offers no change', rawLines => {
    expect(listPrices(createLines(rawLines))).toEqual([]);
  });

  test('a line far from the known price waits for the user', () => {
    const [line] = createLines(['RICE 12.00']);
    expect(line).toMatchObject({ section: 'unusual', isAccepted: false });
    expect(
      listPriceChanges([{ ...line, isAccepted: true }], indexItemsById(ITEMS)),
    ).toMatchObject([{ price: 12, isUnusual: true }]);
  });
});

describe('corrections', () => {
  test('an assignment also applies to repeats of the line', () => {
    const lines = createLines(['ZORBO 2.00', 'ZORBO 2.00', 'QUUX 2.00']);
    expect(assignItem(lines, lines[0], RICE).map(line => line.itemId)).toEqual([
      'Rice',
      'Rice',
      null,
    ]);
  });

  test('assigned and ignored lines are remembered', () => {
    const lines = createLines(['ZORBO 2.00', 'RICE 2.00', 'YOGURT 3.00']);
    const edited = assignItem(
      assignItem(lines, lines[0], RICE),
      lines[1],
      null,
    );
    expect(collectCorrections(edited)).toEqual({ zorbo: 'Rice', rice: null });
  });

  test.each(['V8 2.49', 'M&M 1.99', 'TOTAL GREEK 3.10', 'W 3.10'])(
    '"%s" is remembered for the next receipt',
    rawLine => {
      const lines = createLines(['RICE 2.00', rawLine]);
      const corrections = collectCorrections(
        assignItem(lines, lines[1], YOGURT),
      );
      expect(createLines(['RICE 2.00', rawLine], corrections)[1]).toMatchObject(
        { section: 'matched', itemId: 'Yogurt', source: 'correction' },
      );
    },
  );

  test('an unchecked line is not remembered', () => {
    const [line] = createLines(['RICE 2.00']);
    expect(collectCorrections([{ ...line, isAccepted: false }])).toEqual({});
  });

  test('a name that stands for several products is not remembered', () => {
    const lines = createLines(['ZORBO 2.00', 'ZORBO 3.50']);
    expect(collectCorrections(assignItem(lines, lines[0], RICE))).toEqual({});
  });

  test('a line without a name is not remembered', () => {
    const lines = createLines(['2.00']);
    expect(collectCorrections(assignItem(lines, lines[0], RICE))).toEqual({});
  });

  test('a correction does not turn a refund into a purchase', () => {
    const [line] = createLines(['TOTAL GREEK -3.10'], {
      'total greek': 'Yogurt',
    });
    expect(line).toMatchObject({ section: 'other', isAccepted: false });
  });
});
