import { parseReceipt, readReceipt } from './parseReceipt';

/** Returns `[packCount, price]` for each product. */
const parseProducts = lines =>
  parseReceipt(lines)
    .filter(row => row.isProduct)
    .map(row => [row.packCount, row.price]);

test.each([
  ['OATS 2.49', 2.49],
  ['OATS £2.49 A', 2.49],
  ['OATS 2,49', 2.49],
  ['OATS 2. 49', 2.49],
  ['OATS .99 F', 0.99],
  ['OATS 012345678901 2.49N', 2.49],
  ['OATS 1,249.00', 1249],
  ['OATS 1.249,00', 1249],
  ['OATS ¥2,380', 2380],
  ['お米 2,380円', 2380],
  ['OATS Rp 12.500', 12500],
  ['OATS 1 234,50', 1234.5],
  ['OATS 1\u202f234,50 €', 1234.5],
  ["OATS 1'234.50", 1234.5],
  ['OATS £2', 2],
  ['OATS 85p', 0.85],
  ['LIMES 4048 .50 F', 0.5],
  ['BUTTER $4 29 C', 4.29],
  ['PORK $14 .69 *', 14.69],
  ['V8 2.49', 2.49],
  ['M&M 1.99', 1.99],
  ['COLA 1.25L 2.49', 2.49],
  ['COLA 1.25L', null],
  ['MILK 3.25%', null],
])('reads the price of %s', (line, expectedPrice) => {
  expect(parseProducts([line])).toEqual([[1, expectedPrice]]);
});

test.each([
  [['OATS 5.97', '3 @ 1.99']],
  [['3 @ 1.99', 'OATS 5.97']],
  [['OATS', '3 @ $1.99 5.97']],
  [['OATS', 'Qty 3 @ $1.99 each 5.97']],
  [['OATS', '3 x 1.99']],
  [['OATS 1.99', '3 @ 1.99 5.97']],
  [['OATS 5.97', '3 @ 3/$5.97']],
  [['OATS 5.97', '3 e $1.99']],
  [['OATS', '3 AT 1 FOR 1.99 5.97']],
  [['OATS', '$2.29 ea or 3/$5.97', '3 @ 3/$5.97 5.97']],
  [['OATS', '2 @ 2/$3.68 3.68', '1 @ $2.29 2.29']],
  [['OATS 3 @ 1.99 5.97']],
  [['3 x OATS 5.97']],
  [['(3) OATS 5.97']],
  [['3 QTY OATS 5.97']],
  [['OATS 3 QTY 5.97']],
  [['4053 3@ OATS 5.97']],
  [['OATS', '3 @ 2.49', 'was 7.47 now 5.97']],
])('reads three packs from %j', lines => {
  expect(parseProducts(lines)).toEqual([[3, 5.97]]);
});

test('gives a count row to the neighbour whose price it explains', () => {
  expect(parseProducts(['JAM 2.50', '2 @ 1.99', 'OATS 3.98'])).toEqual([
    [1, 2.5],
    [2, 3.98],
  ]);
});

test('does not read a multipack size as a count', () => {
  expect(parseProducts(['BEANS 4 x 400G 3.00', 'COLA 6 x 1.25L 7.00'])).toEqual(
    [
      [1, 3],
      [1, 7],
    ],
  );
});

test('reads a count column when most rows have one', () => {
  expect(parseProducts(['1 JAM 2.50', '2 OATS 3.98', '1 TEA 3.00'])).toEqual([
    [1, 2.5],
    [2, 3.98],
    [1, 3],
  ]);
});

test('does not read a lone leading number as a count', () => {
  expect(parseProducts(['2 MILK 3.10', 'JAM 2.50'])[0]).toEqual([1, 3.1]);
});

test.each([
  [['PEARS 2.40', '0.800 kg @ $3.00/kg']],
  [['PEARS', '1.20 lb @ 2.00 /lb 2.40']],
  [['PEARS', '0.81 kg Gross', '-0.01 kg Tare', '0.80 kg Net @ $3.00/kg 2.40']],
  [['PEARS 0.8kg @ 3.00/kg 2.40']],
  [['PEARS PERKG 2.40']],
  [['PEARS', '0,800 kg x 3,00 EUR/kg 2,40']],
  [['PEARS 2.40', '(G) 1.21lb - (T) 0.01lb', '(N) 1.20 lb x 2.00/lb']],
])('gives no pack count for the weighed goods in %j', lines => {
  expect(parseReceipt(lines)[0]).toMatchObject({
    price: 2.4,
    packCount: null,
  });
});

test('takes a price from a row of its own', () => {
  expect(parseProducts(['OATS', '2.49'])).toEqual([[1, 2.49]]);
});

test('takes a reduced price from the row below', () => {
  expect(parseProducts(['OATS', 'was 2.99 now 2.49 F'])).toEqual([[1, 2.49]]);
});

test('cancels one purchase for a voided row', () => {
  expect(parseProducts(['OATS 2.49', 'OATS 2.49', 'VOID OATS -2.49'])).toEqual([
    [1, 2.49],
  ]);
});

test('keeps a purchase that has a discount row', () => {
  expect(parseProducts(['OATS 2.49', 'OATS -0.50'])).toEqual([[1, 2.49]]);
});

test.each([
  [['BLACK BEANS 6 0.95 5.70'], 6, 5.7],
  [['SWEETCORN x3 2.55'], 3, 2.55],
  [['Chopped Tomatoes6 x £0.45 2.70 A'], 6, 2.7],
  [['4 Chopped Tomatoes 400g 4.36', '1.09 each'], 4, 4.36],
  [['Milk 1,09 x 2 2,18 A'], 2, 2.18],
  [['2 LECHE ENTERA 0,97 1,94'], 2, 1.94],
  [['MILCH 2,18 B', '2 Stk x 1,09'], 2, 2.18],
  [['OATS 3.00 1.50 4.50'], 3, 4.5],
  [['Rolled oats 1kg', '$3.98', 'Qty 2'], 2, 3.98],
  [['2 x Rolled oats 1kg (£1.99/kg) £3.98'], 2, 3.98],
  [['OATS 3.98', '20$1.99'], 2, 3.98],
  [['EGGS x12 2.50'], 1, 2.5],
  [['OATS 6.98', '3.49'], 2, 6.98],
  [['OATS 3.98', '2 ~ $1.99 lrnt 4'], 2, 3.98],
  [['EGGS X6 2.40'], 1, 2.4],
  [['2 Baked Beans In Tomato £2.80', 'Sauce 415g', '£1.40 each'], 2, 2.8],
  [['Whole Milk', '2 x $5.49', 'Final item price:', '$10.98'], 2, 10.98],
  [['OATS 5.49 4.99 S'], 1, 4.99],
])('reads %j as %i packs for %d', (lines, packCount, price) => {
  expect(parseProducts(lines)).toEqual([[packCount, price]]);
});

test('a price below a label belongs to the label, not to the next product', () => {
  const lines = ['Milk', '2 x $5.49', 'Final item price:', '$10.98'];
  expect(parseProducts([...lines, 'Onions', '1 x $3.29'])).toEqual([
    [2, 10.98],
    [1, 3.29],
  ]);
});

describe('weights', () => {
  const parseWeights = lines =>
    parseReceipt(lines)
      .filter(row => row.isProduct)
      .map(row => row.weight);

  test('a weight row belongs to the product whose price it explains', () => {
    expect(
      parseWeights([
        '1.50 lb @ 2.00 /lb',
        'WT RED GRAPES 3.00 F',
        '2.00 lb @ 0.80 /lb',
        'WT ONIONS 1.60 F',
      ]),
    ).toEqual([
      { amount: 1.5, unit: 'lb' },
      { amount: 2, unit: 'lb' },
    ]);
  });

  test.each([
    ['1.25 lb @ 2.20 /lb TARE = .02', 'lb'],
    ["1'250 kg @ $2.20/kg", 'kg'],
    ['1. 250 kg @ $2 . 20/kg', 'kg'],
    ['1.250 kg ~ $2.20 I kg', 'kg'],
    ['~~ @ $2.20/kg', 'kg'],
    ['1.250 kg ~ $2.2ry/~g', 'kg'],
    ['7.250 kg @ $2.20/kg', 'kg'],
    ['1.250 kg @ 52.20/kg', 'kg'],
  ])('reads 1.25 from "%s"', (weightRow, unit) => {
    const [row] = parseReceipt(['PEARS 2.75', weightRow]);
    expect(row).toMatchObject({
      price: 2.75,
      packCount: null,
      weight: { amount: 1.25, unit },
    });
  });
});

test.each([
  'SODA CRF 0.12',
  '** Yogurt any 3 for £2 **',
  'YOGURT 2 for $5.00 mix & match',
  'PFAND 0,25 A',
  'Rolled oats Unavailable $2.49',
])('"%s" is not a product', line => {
  expect(parseProducts(['JAM 2.50', line])).toEqual([[1, 2.5]]);
});

describe('the sum check', () => {
  const PRODUCTS = ['OATS 10.00', 'JAM 7.78'];
  const getUnaccountedAmount = lines =>
    readReceipt(lines).sumCheck?.unaccountedAmount;

  test.each([
    [[...PRODUCTS, '*** TAX .42 BAL 18.20']],
    [[...PRODUCTS, 'TEA 0.42', 'Total (inc VAT) 18.20', 'Total savings 1.50']],
    [[...PRODUCTS, 'TOTAL TAX 0.42', 'TOT AL $18 . 20']],
    [[...PRODUCTS, 'DEPOSIT 0.42', 'Balance to pay', '$18.20']],
    [[...PRODUCTS, 'TEA 0.92', 'TEA -0.50', 'YOU SAVED 0.50', 'TOTAL 18.20']],
    [[...PRODUCTS, 'TEA 0.92', 'COUPON 0.50', 'TOTAL 18.20']],
    [[...PRODUCTS, 'SUBTOTAL 17.78', 'TEA 0.42', 'SUBTOTAL 18.20']],
    [['Order total £18.20', ...PRODUCTS, 'Delivery £0.42']],
  ])('%j adds up to 18.20', lines => {
    expect(readReceipt(lines).sumCheck).toMatchObject({
      total: 18.2,
      unaccountedAmount: 0,
    });
  });

  test('reports a missed line and a doubled line', () => {
    expect(getUnaccountedAmount([...PRODUCTS, 'TOTAL 20.00'])).toBe(2.22);
    expect(getUnaccountedAmount([...PRODUCTS, 'TOTAL 10.00'])).toBe(-7.78);
  });

  test('is null without a total', () => {
    expect(readReceipt(PRODUCTS).sumCheck).toBeNull();
  });

  test.each([
    [['2 x OATS 1.50', 'TOTAL 1.50'], [[2, 1.5]]],
    [['2 x OATS 1.50', 'TOTAL 3.00'], [[2, 3]]],
    [['OATS 2 450,00', 'TOTAL 2 450,00'], [[1, 2450]]],
    [['OATS 2 450,00', 'TOTAL 900,00'], [[2, 900]]],
    [['RICE 2,380', 'TOTAL 2,380'], [[1, 2380]]],
    [['お米 2 x 1,190 2,380', '合計 2,380'], [[2, 2380]]],
  ])('settles the layout of %j', (lines, expectedProducts) => {
    expect(parseProducts(lines)).toEqual(expectedProducts);
  });

  test('sets aside what follows a total that adds up', () => {
    expect(
      parseProducts(['OATS 2.00', 'TOTAL 2.00', 'WIN FREE COFFEE 5.00']),
    ).toEqual([[1, 2]]);
  });
});

test('a row longer than any receipt prints is not a product', () => {
  expect(parseProducts([`OATS ${'1'.repeat(1000)} 2.00`])).toEqual([]);
});
