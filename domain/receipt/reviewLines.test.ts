import { buildItem } from '../../test/factories';
import { matchReceiptLines } from './matchReceiptLines';
import {
  assignItem,
  collectCorrections,
  createReviewLine,
  findPriceChange,
  getLinePurchase,
} from './reviewLines';

const RICE = buildItem();
const ITEMS = [RICE, buildItem({ name: 'Yogurt' })];

const createLines = (rawLines, corrections = {}) =>
  matchReceiptLines(rawLines, ITEMS, corrections).map(createReviewLine);

describe('goods sold by weight', () => {
  test.each([
    ['2.10 kg @ 1.50/kg', { unit: 'kg', packSize: 1 }, 2],
    ['2,10 k9 @ 1,50/kg', { unit: 'g', packSize: 500 }, 4],
    ['6.30 1b @ 0.50/lb', { unit: 'kg', packSize: 1 }, 3],
    ['2.10 kg @ 1.50/kg', { unit: 'kg', packSize: 10 }, 1],
    ['2.10 kg @ 1.50/kg', { unit: 'bag', packPrice: 1 }, 3],
    ['2.10 kg @ 1.50/kg', { unit: 'bag', packPrice: 0 }, 1],
  ])(
    '"%s" of %j is %i packs, with no pack price',
    (weightRow, fields, packCount) => {
      const [line] = createLines(['RICE 3.15', weightRow]);
      expect(getLinePurchase(line, buildItem(fields))).toEqual({
        itemId: 'Rice',
        packCount,
        unitPrice: null,
      });
    },
  );
});

describe('prices', () => {
  test('a changed pack count divides the price of the line', () => {
    const [line] = createLines(['RICE 6.57']);
    expect(getLinePurchase({ ...line, packCount: 3 }, RICE).unitPrice).toBe(
      2.19,
    );
  });

  test.each([
    'RICE 2 @ 2.00 4.00',
    'RICE',
    'RICE 0.00',
    'RICE 123456789012.00',
  ])('"%s" offers no change', rawLine => {
    const [line] = createLines([rawLine]);
    expect(findPriceChange(getLinePurchase(line, RICE), RICE)).toBeUndefined();
  });
});

describe('corrections', () => {
  test('an assignment also applies to repeats of the line', () => {
    const lines = createLines(['ZORBO 2.00', 'ZORBO 2.00', 'QUUX 2.00']);
    expect(
      assignItem(lines, lines[0], 'Rice').map(line => line.itemId),
    ).toEqual(['Rice', 'Rice', null]);
  });

  test('assigned and ignored lines are remembered', () => {
    const lines = createLines(['ZORBO 2.00', 'RICE 2.00', 'YOGURT 1.00']);
    const edited = assignItem(
      assignItem(lines, lines[0], 'Rice'),
      lines[1],
      null,
    );
    expect(collectCorrections(edited)).toEqual({ zorbo: 'Rice', rice: null });
  });

  test('an unticked line is not remembered', () => {
    const [line] = createLines(['RICE 2.00']);
    expect(collectCorrections([{ ...line, isAccepted: false }])).toEqual({});
  });

  test('a name that stands for several products is not remembered', () => {
    const lines = createLines(['ZORBO 2.00', 'ZORBO 3.50']);
    expect(collectCorrections(assignItem(lines, lines[0], 'Rice'))).toEqual({});
  });

  test('a line without a name is not remembered', () => {
    const lines = createLines(['2.00']);
    expect(collectCorrections(assignItem(lines, lines[0], 'Rice'))).toEqual({});
  });

  test('a product that read as a total is a product on the next receipt', () => {
    const lines = createLines(['RICE 2.00', 'TOTAL GREEK 3.10']);
    expect(lines[1]).toMatchObject({ section: 'other', price: 3.1 });
    const corrections = collectCorrections(
      assignItem(lines, lines[1], 'Yogurt'),
    );
    expect(
      createLines(['TOTAL GREEK 6.20', '2 @ 3.10'], corrections)[0],
    ).toMatchObject({ section: 'matched', itemId: 'Yogurt', packCount: 2 });
  });

  test('a correction does not turn a refund into a purchase', () => {
    const [line] = createLines(['TOTAL GREEK -3.10'], {
      'total greek': 'Yogurt',
    });
    expect(line).toMatchObject({ section: 'other', isAccepted: false });
  });
});
