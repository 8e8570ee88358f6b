import { buildHousehold } from '../../test/factories';
import { calculateWaterDays, fromLitres, toLitres } from './water';

test('42 gallons last 3 people exactly 14 days', () => {
  expect(calculateWaterDays(buildHousehold(), toLitres(42, 'gal'))).toBe(14);
});

test.each([0.01, 2.5, 55])('%p gallons read back unchanged', gallons => {
  expect(fromLitres(toLitres(gallons, 'gal'), 'gal')).toBe(gallons);
});
