import { parseReceipt } from './parseReceipt';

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
  ['OATS ¥2,480', null],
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
