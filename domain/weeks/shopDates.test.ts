import { buildHousehold, TODAY } from '../../test/factories';
import { countShopsUntil, getShopDate } from './shopDates';

const household = buildHousehold();
const BEFORE_SHOP = { currentWeekIndex: 0, hasShop: false };
const AFTER_SHOP = { currentWeekIndex: 0, hasShop: true };

test.each([
  [BEFORE_SHOP, '2027-01-13'],
  [AFTER_SHOP, '2027-01-18'],
  [{ currentWeekIndex: 1, hasShop: false }, '2027-01-18'],
  [{ currentWeekIndex: 1, hasShop: true }, '2027-01-25'],
])('on 13 January with %j, the first shop is on %s', (week, expected) => {
  expect(getShopDate(household, week, '2027-01-13', 1)).toBe(expected);
});

test.each([
  ['2027-01-17', 0],
  ['2027-01-18', 1],
  ['2027-02-01', 3],
])('until %s there are %p shops left', (date, expected) => {
  expect(countShopsUntil(household, AFTER_SHOP, TODAY, date)).toBe(expected);
});
