import {
  buildEmergencyItem,
  buildHousehold,
  buildItem,
  TODAY,
} from '../../test/factories';
import { calculateEmergencyBreakdown } from '../emergency/emergencyBreakdown';
import { findExpiringEntries, findExpiringItems } from './expiringStock';

const buildDatedItem = (name, bestBefore, overrides = {}) =>
  buildItem({
    name,
    reserveQty: 10,
    reserveBatches: [{ quantity: 10, storedOn: TODAY, bestBefore }],
    ...overrides,
  });

test('items come earliest date first, without safe or deleted ones', () => {
  const items = [
    buildDatedItem('Beans', '2027-02-01'),
    buildDatedItem('Oats', '2026-12-01'),
    buildDatedItem('Rice', '2028-01-01'),
    buildDatedItem('Tuna', '2026-12-01', { archived: true }),
  ];
  const names = findExpiringItems(items, TODAY).map(stock => stock.item.name);
  expect(names).toEqual(['Oats', 'Beans']);
});

test('emergency food is listed from 60 days before its date, earliest first', () => {
  const entries = ['2027-03-13', '2027-03-12', null, '2027-01-10'].map(
    expires => buildEmergencyItem({ expires }),
  );
  const { unexpired, expired } = calculateEmergencyBreakdown(
    entries,
    buildHousehold(),
    TODAY,
  );
  const dates = findExpiringEntries([...unexpired, ...expired]).map(
    summary => summary.entry.expires,
  );
  expect(dates).toEqual(['2027-01-10', '2027-03-12']);
});
