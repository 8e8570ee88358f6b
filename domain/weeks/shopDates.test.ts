import { buildHousehold, TODAY } from '../../test/factories';
import { countShopsUntil, getShopDate } from './shopDates';

const household = buildHousehold();
const afterShop = buildHousehold({
  extraSpending: { weekIndex: 0, amount: 19 },
});

test('the first shop is today while the budget is unspent', () => {
  expect(getShopDate(household, '2027-01-13', 1)).toBe('2027-01-13');
});

test('the first shop is next week once the budget is spent', () => {
  expect(getShopDate(afterShop, TODAY, 1)).toBe('2027-01-18');
});

test.each([
  ['2027-01-17', 0],
  ['2027-01-18', 1],
  ['2027-02-01', 3],
])('until %s there are %p shops left', (date, expected) => {
  expect(countShopsUntil(afterShop, TODAY, date)).toBe(expected);
});
