import { getBudgetLimit } from './currency';

test.each([
  ['USD', 10_000],
  ['EUR', 10_000],
  ['JPY', 10_000_000],
  ['IDR', 10_000_000],
  ['HUF', 10_000_000],
])('the budget limit in %s is %p', (currency, expected) => {
  expect(getBudgetLimit(currency)).toBe(expected);
});
