import { createItemInput } from '../catalog/createItemInput';
import { findSuggestion } from '../catalog/suggestions';
import { QuantityEntries } from './QuantityEntries';

const KILOGRAMS = { unit: 'kg', packSize: 1 };
const POUNDS = { unit: 'lb', packSize: 1 };
const STORED_RICE = { ...KILOGRAMS, reserveQty: 13 };

const suggestItem = name =>
  createItemInput(
    findSuggestion(name),
    { adults: 1, children: 0, pets: 0 },
    'us',
  );

function restateEntries(entries, unit, packSize = 1) {
  const { quantities, ...rest } = entries.restateQuantities({ unit, packSize });
  return { ...rest, quantities: Object.fromEntries(quantities) };
}

describe('a number typed before a unit change', () => {
  test('is kept when it suits the new unit, and the rest converts', () => {
    const entries = new QuantityEntries(STORED_RICE, KILOGRAMS);
    entries.setQuantity('packSize', 500, KILOGRAMS, 'typed');
    const { quantities, result } = restateEntries(entries, 'g', 500);
    expect(quantities).toEqual({ reserveQty: 13000 });
    expect(result).toBe('kept');
  });

  test('is converted when it suits the old unit', () => {
    const entries = new QuantityEntries(STORED_RICE, KILOGRAMS);
    entries.setQuantity('reserveQty', 14, KILOGRAMS, 'typed');
    expect(restateEntries(entries, 'g').quantities.reserveQty).toBe(14000);
  });

  test('is kept between units of a similar size', () => {
    const entries = new QuantityEntries(STORED_RICE, KILOGRAMS);
    entries.setQuantity('reserveQty', 14, KILOGRAMS, 'typed');
    expect(restateEntries(entries, 'lb').quantities).toEqual({ packSize: 2.2 });
  });

  test('is kept for a new item', () => {
    const entries = new QuantityEntries({}, KILOGRAMS);
    entries.setQuantity('weeklyUse', 2, KILOGRAMS, 'typed');
    expect(restateEntries(entries, 'g').quantities).toEqual({});
  });
});

test('the goal and the other packs convert too', () => {
  const otherPacks = [{ size: 16, barcode: null, price: 30 }];
  const item = { ...KILOGRAMS, longTermGoal: 80, otherPacks };
  expect(
    restateEntries(new QuantityEntries(item, KILOGRAMS), 'g'),
  ).toMatchObject({
    quantities: { longTermGoal: 80000 },
    otherPacks: [{ size: 16000, price: 30 }],
  });
});

test('without a conversion, the stock follows the typed pack size', () => {
  const jars = { unit: 'jar', packSize: 1 };
  const grams = { unit: 'g', packSize: 450 };
  const entries = new QuantityEntries({ ...jars, reserveQty: 2 }, jars);
  expect(restateEntries(entries, 'g')).toMatchObject({
    quantities: { reserveQty: 2 },
    result: 'unconverted',
  });
  entries.setQuantity('packSize', 450, grams, 'typed');
  expect(restateEntries(entries, 'g', 450).quantities).toEqual({
    reserveQty: 900,
  });
});

describe('a suggestion', () => {
  test('sets the unit while no quantity is entered', () => {
    const entries = new QuantityEntries({}, POUNDS);
    entries.applySuggestion(suggestItem('Rice'), 'lb');
    expect(entries.applySuggestion(suggestItem('Tuna'), 'lb')).toBe('can');
  });

  test('keeps the unit of a typed quantity, and converts its pack', () => {
    const entries = new QuantityEntries({}, POUNDS);
    const oats = { ...suggestItem('Rolled oats'), unit: 'oz', packSize: 40 };
    entries.setQuantity('reserveQty', 10, POUNDS, 'typed');
    expect(entries.applySuggestion(oats, 'lb')).toBe('lb');
    expect(restateEntries(entries, 'lb').quantities).toEqual({ packSize: 2.5 });
  });

  test('leaves the pack size when its unit has no conversion', () => {
    const entries = new QuantityEntries({}, POUNDS);
    entries.setQuantity('reserveQty', 10, POUNDS, 'typed');
    expect(entries.applySuggestion(suggestItem('Tuna'), 'lb')).toBe('lb');
    expect(restateEntries(entries, 'lb').quantities).toEqual({});
  });
});
