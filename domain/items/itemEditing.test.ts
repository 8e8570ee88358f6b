import { buildItem } from '../../test/factories';
import { itemInputSchema } from './item';
import {
  convertMeasurement,
  createBlankItem,
  getCategoryForKind,
  getItemChanges,
  getPackWeeks,
  invertPackRate,
  isPackRateTooCoarse,
} from './itemEditing';

test.each([
  ['food', 'metric', 'kg'],
  ['food', 'us', 'lb'],
  ['supply', 'metric', 'pack'],
])('a blank %s item in %s units needs only a name', (kind, system, unit) => {
  const input = { ...createBlankItem(kind, system), name: 'Name' };
  expect(itemInputSchema.parse(input)).toMatchObject({ unit, packSize: 1 });
});

test('getItemChanges returns only the fields that differ', () => {
  const item = buildItem({ barcode: '5012345678900' });
  const input = { ...itemInputSchema.parse(item), packPrice: 0, barcode: null };
  expect(getItemChanges(item, input)).toEqual({ packPrice: 0, barcode: null });
});

test.each([
  ['Grains', 'supply', 'Other'],
  ['Soap', 'supply', 'Soap'],
  ['Camping', 'food', 'Camping'],
])('category %s for kind %s is %s', (category, kind, expected) => {
  expect(getCategoryForKind(category, kind)).toBe(expected);
});

test.each([
  [2, 4, 0.5],
  [1, 3, 0.33],
  [1, 0, 0],
])('a pack of %d at rate %d inverts to %d', (packSize, rate, expected) => {
  expect(invertPackRate(packSize, rate)).toBe(expected);
});

test.each([
  [1.5, 'kg', 'g', 1500],
  [1, 'kg', 'lb', 2.2],
  [14, 'g', 'kg', 0.01],
  [2, 'g', 'kg', 0.01],
  [0, 'g', 'can', 0],
  [1, 'kg', 'L', null],
])('converts %d %s to %s', (quantity, unit, toUnit, expected) => {
  expect(convertMeasurement({ quantity, unit }, toUnit)).toEqual(expected);
});

test.each([
  [1, 3],
  [100, 26],
  [450, 70],
])('a pack of %d that lasts %d weeks reads back as typed', (size, weeks) => {
  expect(getPackWeeks(size, invertPackRate(size, weeks))).toBe(weeks);
});

test.each([
  [1, 70, true],
  [0.1, 26, true],
  [1, 52, false],
  [450, 70, false],
])(
  'a pack of %d that lasts %d weeks needs a smaller unit: %p',
  (packSize, packWeeks, expected) => {
    const weeklyUse = invertPackRate(packSize, packWeeks);
    expect(isPackRateTooCoarse({ packSize, weeklyUse, packWeeks })).toBe(
      expected,
    );
  },
);
