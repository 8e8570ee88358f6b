import { buildItem } from '../../test/factories';
import { addPack, findItemForProduct, getProductSize } from './packEditing';

const FIRST_BARCODE = '5012345678900';
const SECOND_BARCODE = '0042563008123';

describe('addPack', () => {
  const pack = { size: 1, barcode: SECOND_BARCODE, price: 0 };

  test('gives the barcode to a pack of that size that has none', () => {
    expect(addPack(buildItem({ packSize: 1, packPrice: 2 }), pack)).toEqual({
      packSize: 1,
      packPrice: 2,
      barcode: SECOND_BARCODE,
      otherPacks: [],
    });
  });

  test.each([
    ['another brand', { packSize: 1, barcode: FIRST_BARCODE }],
    ['another size', { packSize: 2, barcode: null }],
  ])('adds %s and keeps the usual pack', (_, usualPack) => {
    expect(addPack(buildItem(usualPack), pack)).toMatchObject({
      ...usualPack,
      otherPacks: [pack],
    });
  });
});

test.each([
  [{ quantity: 500, unit: 'g' }, 0.5],
  [{ quantity: 1, unit: 'L' }, null],
  [null, null],
])('a product of %j has the size %p in kg', (size, expected) => {
  expect(getProductSize({ size }, buildItem({ unit: 'kg' }))).toBe(expected);
});

test.each([
  ['Tilda basmati rice', 'Rice'],
  ['house blend', 'House blend'],
  ['Rice pudding', undefined],
  ['', undefined],
])('the product %p belongs to the item %p', (name, expected) => {
  const items = [
    buildItem({ name: 'Long-term white rice', isLongTerm: true }),
    buildItem({ name: 'Rice' }),
    buildItem({ name: 'House blend' }),
  ];
  expect(findItemForProduct(items, name)?.name).toBe(expected);
});
