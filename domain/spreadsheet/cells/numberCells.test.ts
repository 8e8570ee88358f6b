import { parseAmountCell, parsePriceCell } from './numberCells';

test.each([
  ['4', 4, undefined],
  ['11.0', 11, undefined],
  ['1,5', 1.5, undefined],
  ['.5', 0.5, undefined],
  ['0,250', 0.25, undefined],
  ['1,234.5', 1234.5, undefined],
  ['1.234,5', 1234.5, undefined],
  ['1 234,5', 1234.5, undefined],
  ["1'234.5", 1234.5, undefined],
  ['5.00E+02', 500, undefined],
  ['1.250E+02', 125, undefined],
  ['１２', 12, undefined],
  ['1/2', 0.5, undefined],
  ['1 1/2 cups', 1.5, 'cup'],
  ['1½ lbs', 1.5, 'lb'],
  ['¾', 0.75, undefined],
  ['2 cans', 2, 'can'],
  ['2 Can(s)', 2, 'can'],
  ['500g', 500, 'g'],
  ['12 fl. oz.', 12, 'fl oz'],
  ['3 Loaves', 3, 'loaf'],
  ['2 Buckets', 2, 'bucket'],
  ['3 x 400 g', 1200, 'g'],
  ['400g x 3', 1200, 'g'],
  ['2 500 g', 2500, 'g'],
  ['6 #10 cans', 6, '#10 can'],
])('reads %s as %d %s', (cell, quantity, unit) => {
  expect(parseAmountCell(cell)).toEqual({ value: { quantity, unit } });
});

test.each([
  ['0.6667', 0.67, 'rounded'],
  ['1/3', 0.33, 'rounded'],
  ['2 cans (dented)', 2, 'text-ignored'],
  ['2 cans of beans', 2, 'text-ignored'],
  ['3 Packs 1 opened', 3, 'text-ignored'],
])('reads %s as %d with the adjustment %s', (cell, quantity, adjustment) => {
  expect(parseAmountCell(cell)).toMatchObject({
    value: { quantity },
    adjustment,
  });
});

test.each([
  ['2 cans (400 g)', 2, 'can', 400, 'g'],
  ['2 500 g packs', 2, 'pack', 500, 'g'],
  ['2 5-gal buckets', 2, 'bucket', 5, 'gal'],
  ['6 (15 oz) cans', 6, 'can', 15, 'oz'],
  ['4 buckets @ 25 lb each', 4, 'bucket', 25, 'lb'],
  ['2 cases of 12 cans', 2, 'case', 12, 'can'],
])(
  'reads %s as containers of a size',
  (cell, quantity, unit, size, sizeUnit) => {
    expect(parseAmountCell(cell)).toEqual({
      value: { quantity, unit, unitSize: { quantity: size, unit: sizeUnit } },
    });
  },
);

test.each([
  ['large tub', 'invalid-number'],
  ['1,2,3', 'invalid-number'],
  ['2-3', 'invalid-number'],
  ['2-Jan', 'invalid-number'],
  ['1/2/2027', 'invalid-number'],
  ['1/0', 'invalid-number'],
  ['50%', 'invalid-number'],
  ['1 lb 8 oz', 'invalid-number'],
  ['2 400g', 'invalid-number'],
  ['#VALUE!', 'invalid-number'],
  ['Infinity', 'invalid-number'],
  ['-2', 'out-of-range'],
  ['(2)', 'out-of-range'],
  ['1000000', 'out-of-range'],
  ['1e999', 'out-of-range'],
  ['1.234', 'ambiguous-number'],
  ['1,234 g', 'ambiguous-number'],
])('rejects %s as %s', (cell, error) => {
  expect(parseAmountCell(cell)).toEqual({ error });
});

test.each([
  ['$1.50', 1.5],
  ['1,50 €', 1.5],
  ['£ 2', 2],
  ['US$3.25', 3.25],
  ['R$ 4,99', 4.99],
  ['CHF 2.-', 2],
  ['12,50 kr', 12.5],
  ['¥500', 500],
  ['85p', 0.85],
  ['$1,299.00', 1299],
  ['$2 each', 2],
])('reads the price %s as %d', (cell, value) => {
  expect(parsePriceCell(cell)).toEqual({ value });
});

test.each(['2 for $3', '$1.20/kg', 'free'])('rejects the price %s', cell => {
  expect(parsePriceCell(cell)).toEqual({ error: 'invalid-number' });
});
