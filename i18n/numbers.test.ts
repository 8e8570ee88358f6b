import { activateLocale } from './locale';
import {
  formatBudget,
  formatDecimalInput,
  formatDuration,
  formatMoney,
  formatMoneyInput,
  formatPercent,
  formatWithUnit,
  getCurrencyAffix,
} from './numbers';

test.each([
  [1, 'can', '1 can'],
  [2, 'can', '2 cans'],
  [0.5, 'jar', '0.5 jars'],
  [2, 'kg', '2 kg'],
  [12, 'fl oz', '12 fl oz'],
  [3, 'loaf', '3 loaves'],
  [2, 'box', '2 boxes'],
  [2, 'tins', '2 tins'],
])('%p %s reads %p', (quantity, unit, expected) => {
  expect(formatWithUnit(quantity, unit)).toBe(expected);
});

test.each([
  [500, 'JPY', '¥500'],
  [2, 'USD', '$2.00'],
])('%p %s reads %p', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test.each([
  [20, '$20'],
  [19.5, '$19.50'],
])('a budget of %p reads %p', (amount, expected) => {
  expect(formatBudget(amount, 'USD')).toBe(expected);
});

test.each([
  ['en', 'US', 'GBP', { prefix: '£' }],
  ['en', 'US', 'CHF', { prefix: 'CHF' }],
  ['de', 'DE', 'EUR', { suffix: '€' }],
  ['de', 'AT', 'EUR', { prefix: '€' }],
  ['es', 'ES', 'EUR', { suffix: '€' }],
  ['es', 'MX', 'MXN', { prefix: '$' }],
  ['fr', 'FR', 'EUR', { suffix: '€' }],
  ['fr', 'FR', 'USD', { suffix: '$US' }],
  ['pt', 'BR', 'BRL', { prefix: 'R$' }],
  ['he', 'IL', 'ILS', { suffix: '₪' }],
  ['ar', 'EG', 'EUR', { suffix: '€' }],
])(
  'in %s-%s, the affix of %s is %j',
  (language, region, currency, expected) => {
    activateLocale([language], region);
    expect(getCurrencyAffix(currency)).toEqual(expected);
  },
);

test.each([
  [null, '—'],
  [0.29, '29%'],
  [0.999, '99%'],
  [1, '100%'],
])('a ratio of %p reads %p', (ratio, expected) => {
  expect(formatPercent(ratio)).toBe(expected);
});

test.each([
  [1.9, '1 week'],
  [7.9, '7 weeks'],
  [8, '2 months'],
  [14, '3 months'],
  [15, '3.5 months'],
])('%p weeks read %p', (weekCount, expected) => {
  expect(formatDuration(weekCount)).toBe(expected);
});

test.each([
  [3.5, '3,50'],
  [20, '20'],
])('an amount of %p fills a field as %p', (amount, expected) => {
  expect(formatMoneyInput(amount, ',')).toBe(expected);
});

test('a field value has the device separator and no grouping', () => {
  expect(formatDecimalInput(12345.5, ',')).toBe('12345,5');
});
