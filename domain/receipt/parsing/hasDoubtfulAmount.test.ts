import { buildItem } from '../../../test/factories';
import { scanReceipt } from '../review/scanReceipt';

const RECORDS = {
  items: [buildItem({ packPrice: 0 })],
  receiptCorrections: {},
  openList: null,
};

test.each([
  [
    'a weight that does not give the price',
    'RICE 7.41|1.25 kg @ 2.20/kg',
    'unusual',
  ],
  ['a count that gives less than the price', 'RICE 2 @ 1.50 7.50', 'unusual'],
  ['an illegible price', 'SOAP 1.00|RICE 3 0O F|GUM 1.00', 'unusual'],
  ['an illegible count', 'RICE 3.00|Z @ 1.S0', 'unusual'],
  ['a count at an offer price', 'RICE 2 @ 1.50 2.50', 'matched'],
  ['a weight that gives the price', 'RICE 2.75|1.25 kg @ 2.20/kg', 'matched'],
])('%s: %s is %s', (_kind, text, expectedSection) => {
  const { lines } = scanReceipt(text.split('|'), RECORDS);
  expect(lines.find(line => line.itemId).section).toBe(expectedSection);
});

test('a weight column without a unit is not one pack', () => {
  const [line] = scanReceipt(['0.48 RICE 7.92'], RECORDS).lines;
  expect(line).toMatchObject({ packCount: null, price: 7.92 });
});
