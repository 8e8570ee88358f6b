import { clampBudget, estimateMonthlyBudget, getDefaultBudget } from './budget';

test('20 a week is about 87 a month', () => {
  expect(estimateMonthlyBudget(20)).toBe(87);
});

test.each([
  ['USD', 20],
  ['JPY', null],
])('the default budget in %s is %s', (currency, expected) => {
  expect(getDefaultBudget(currency)).toBe(expected);
});

test.each([
  ['USD', 10_000],
  ['JPY', 300_000],
])('a budget of 300,000 clamped for %s is %s', (currency, expected) => {
  expect(clampBudget(300_000, currency)).toBe(expected);
});
