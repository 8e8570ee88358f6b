import {
  buildEmergencyItem,
  buildHousehold,
  TODAY,
} from '../../test/factories';
import { calculateEmergencyBreakdown } from './emergencyBreakdown';

const calculateBreakdown = entries =>
  calculateEmergencyBreakdown(
    entries.map(buildEmergencyItem),
    buildHousehold(),
    TODAY,
  );

test('orders entries by the days that they last, then by name', () => {
  const { unexpired } = calculateBreakdown([
    { name: 'Meals', daysPerUnit: 3 },
    { name: 'Bars', daysPerUnit: 3 },
    { name: 'Kit' },
  ]);
  expect(unexpired.map(({ entry, days }) => [entry.name, days])).toEqual([
    ['Kit', 40],
    ['Bars', 4],
    ['Meals', 4],
  ]);
});

test('gives an expired entry no segment', () => {
  const { expired, segments } = calculateBreakdown([
    { name: 'Bars', expires: '2027-01-10' },
    { name: 'Kit', expires: TODAY },
  ]);
  expect(expired).toMatchObject([{ entry: { name: 'Bars' } }]);
  expect(segments).toEqual([{ name: 'Kit', days: 40, isExpiringSoon: true }]);
});

test('merges the entries after the sixth into one segment', () => {
  const { segments } = calculateBreakdown(Array(9).fill({}));
  expect(segments).toHaveLength(7);
  expect(segments[6]).toMatchObject({ name: null, days: 120 });
});
