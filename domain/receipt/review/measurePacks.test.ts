import { buildItem } from '../../../test/factories';
import { parseReceipt } from '../parseReceipt';
import { isUnusualAmount, measurePacks } from './measurePacks';

function measureLine(lines, itemFields) {
  const [row] = parseReceipt([lines].flat());
  const item = buildItem(itemFields);
  const packs = measurePacks({ ...row, text: '' }, item);
  return { ...packs, isUnusual: isUnusualAmount(row.price, packs, item) };
}

const PIECES = { unit: 'piece', packSize: 12 };
const GRAMS = { unit: 'g', packSize: 500 };
const LITRES = { unit: 'L', packSize: 1 };
const CANS = { unit: 'can', packSize: 1 };

test.each([
  ['EGGS 18CT 4.00', PIECES, 1, 18],
  ['DZ EGGS 4.00', { unit: 'piece', packSize: 6 }, 1, 12],
  ['EGGS x6 1.80', PIECES, 1, 6],
  ['EGGS X15 2.50', PIECES, 1, 15],
  ['EGGS 12pk 700g 4.00', PIECES, 1, 12],
  ['RICE 5KG 8.00', { unit: 'kg', packSize: 1 }, 1, 5],
  ['2 x RICE 1,5 kg 6.00', GRAMS, 2, 1500],
  ['RICE 1LB 2.00', { unit: 'g', packSize: 454 }, 1, 454],
  ['BEANS 4 x 400G 3.00', GRAMS, 1, 1600],
  ['BEANS 4 x 400G 3.00', CANS, 1, 4],
  ['BEANS 400G 1.00', CANS, 1, 1],
  ['SWEETCORN x3 2.55', CANS, 3, 1],
  ['MILK 2% 4L 5.00', LITRES, 1, 4],
  ['MILK 1/2 GAL 3.00', { unit: 'gal', packSize: 1 }, 1, 0.5],
  ['MILK 4PT 1.65', LITRES, 1, 2.27],
  ['JUICE 52OZ 4.00', { unit: 'fl oz', packSize: 64 }, 1, 52],
  ['WATER 500ML 6PK 3.00', LITRES, 1, 3],
  ['VITAMINS 100CT 9.00', { unit: 'bottle', packSize: 1 }, 1, 1],
  ['BIN BAGS 50L 3.00', PIECES, 1, 12],
  ['RICE 2.00', GRAMS, 1, 500],
])('"%s" of %j is %i × %d', (line, itemFields, count, size) => {
  expect(measureLine(line, itemFields)).toMatchObject({ count, size });
});

test.each([
  ['2.10 kg @ 1.50/kg', { unit: 'kg', packSize: 10 }, 1, 2.1],
  ['2,10 k9 @ 1,50/kg', GRAMS, 1, 2100],
  ['6.30 1b @ 0.50/lb', { unit: 'kg', packSize: 1 }, 1, 2.86],
  ['2.10 kg @ 1.50/kg', { unit: 'bag', packPrice: 1 }, 3, 1],
  ['2.10 kg @ 1.50/kg', { unit: 'bag', packPrice: 0 }, 1, 1],
])('the weight "%s" of %j is %i × %d', (row, itemFields, count, size) => {
  expect(measureLine(['RICE 3.15', row], itemFields)).toMatchObject({
    count,
    size,
  });
});

test.each([
  ['RICE 2.60', 2, false],
  ['RICE 1.00', 2, false],
  ['RICE 10KG 9.00', 2, false],
  ['RICE 4.00', 2, true],
  ['RICE 0.20', 2, true],
  ['RICE 50KG 2.00', 2, true],
  ['RICE 50KG 2.00', 0, true],
  ['RICE 40.00', 0, false],
])('"%s" at a known %d a kilogram is unusual: %s', (line, price, expected) => {
  const fields = { unit: 'kg', packSize: 1, packPrice: price };
  expect(measureLine(line, fields).isUnusual).toBe(expected);
});
