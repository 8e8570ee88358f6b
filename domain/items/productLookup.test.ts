import { createItemPrefill } from './productLookup';

const barcode = '5012345678900';
const emptyProduct = { barcode, name: '', quantityText: '', category: '' };

it('prefills every field that the product determines', () => {
  const product = {
    barcode,
    name: ' Rolled\n oats',
    quantityText: '1 kg',
    category: 'cereals',
  };
  expect(createItemPrefill(product)).toEqual({
    barcode,
    name: 'Rolled oats',
    kind: 'food',
    category: 'Grains',
    keepsReserve: true,
    packSize: 1,
    unit: 'kg',
  });
});

it('omits unknown fields, so that they cannot overwrite defaults', () => {
  expect(createItemPrefill(emptyProduct)).toStrictEqual({ barcode });
});

it('truncates a long name at a word boundary', () => {
  const name = 'Porridge '.repeat(12);
  expect(createItemPrefill({ ...emptyProduct, name }).name).toBe(
    'Porridge '.repeat(9).trim(),
  );
});

it('does not split a surrogate pair when truncating', () => {
  const name = `a${'🌾'.repeat(50)}`;
  expect(createItemPrefill({ ...emptyProduct, name }).name).toBe(
    `a${'🌾'.repeat(39)}`,
  );
});

test.each([
  ['1 kg', 'g'],
  ['1 L', 'ml'],
])(
  'the nutrients of a %s pack become a label per 100 %s',
  (quantityText, unit) => {
    const nutrients = { kcal: 372, proteinGrams: 13, fatGrams: null };
    const product = {
      barcode: '1',
      name: '',
      category: '',
      quantityText,
      nutrients,
    };
    expect(createItemPrefill(product).calorieLabel).toEqual({
      ...nutrients,
      source: 'barcode',
      quantity: 100,
      unit,
    });
  },
);
