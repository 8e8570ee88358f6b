import { createReceiptSignature, isSameReceipt } from './receiptSignature';

const PRODUCTS = ['WHOLE MILK 2.19', 'WHITE BREAD 2.49', 'BANANAS 1.79'];
const RECEIPT = ['CORNER MARKET', ...PRODUCTS, 'TOTAL 6.47'];

test('a signature holds products and totals, and no payment details', () => {
  const rawLines = [
    'CORNER MARKET',
    'MILK 2.19',
    'SUB TOTAL 2.19',
    'TOTAL TAX 0.11',
    'BALANCE DUE 2.30',
    'VISA ****1234 2.30',
  ];
  expect(createReceiptSignature(rawLines)).toEqual({
    lines: [{ key: 'milk', price: 2.19 }],
    totals: [2.19, 2.3],
  });
});

test.each([
  [
    'unreadable names above the same total',
    ['XHXLX MXXK 2.19', 'TOTAL 6.47'],
    true,
  ],
  [
    'the same products above a garbled total',
    [...PRODUCTS, 'TOTAL 84.1,00'],
    true,
  ],
  [
    'one line with a misread price and total',
    ['WHOLE MILK 2.79', 'TOTAL 6.41'],
    true,
  ],
  ['a shared product and no total', ['WHOLE MLK 2.19', 'EGGS 3.10'], true],
  [
    'a second trip to the store',
    ['CORNER MARKET', 'WHOLE MILK 2.19', 'TOTAL 2.19'],
    false,
  ],
  [
    'the same names at other prices',
    ['WHOLE MILK 2.50', 'WHITE BREAD 3.00', 'BANANAS 2.10', 'TOTAL 7.60'],
    false,
  ],
  ['only the store name in common', ['CORNER MARKET', 'EGGS 3.10'], false],
  ['no text', [], false],
])('%s', (_name, rawLines, expected) => {
  const [left, right] = [RECEIPT, rawLines].map(createReceiptSignature);
  expect(isSameReceipt(left, right)).toBe(expected);
  expect(isSameReceipt(right, left)).toBe(expected);
});

test('a receipt without prices is recognised by its names', () => {
  const signature = createReceiptSignature(['MILK 220', 'RICE 980']);
  expect(isSameReceipt(signature, signature)).toBe(true);
});
