import { searchCurrencies } from '../domain/household/currencyList';
import { formatCurrencyName, listCurrencies } from './currencies';
import { formatCategory, getPluralUnit } from './labels';
import { formatList, formatTruncatedList } from './lists';
import { activateLocale } from './locale';
import { formatMoney, formatWithUnit } from './numbers';

const activateTag = tag => activateLocale([tag], tag.slice(-2));

test.each([
  ['en-US', 1.001, '1 can'],
  ['en-US', 0, '0 cans'],
  ['en-GB', 1.5, '1.5 tins'],
  ['de-DE', 1.5, '1,5 Dosen'],
  ['es-ES', 2, '2 latas'],
  ['fr-FR', 1.5, '1,5 conserve'],
])('in %s, %d of the unit "can" reads %p', (tag, quantity, expected) => {
  activateTag(tag);
  expect(formatWithUnit(quantity, 'can')).toBe(expected);
});

test('a unit without a quantity is plural in French, where 0 is singular', () => {
  activateTag('fr-FR');
  expect(getPluralUnit('jar')).toBe('bocaux');
});

test("the user's own category and unit are not translated", () => {
  activateTag('de-DE');
  expect(formatCategory('Camping food')).toBe('Camping food');
  expect(formatWithUnit(2, 'scoop')).toBe('2 scoop');
});

test('labels and money follow a change of locale', () => {
  const formatSamples = () => [
    formatCategory('Pulses'),
    formatMoney(1234.5, 'EUR'),
  ];
  expect(formatSamples()).toEqual(['Beans and lentils', '€1,234.50']);
  activateTag('de-DE');
  expect(formatSamples()).toEqual(['Hülsenfrüchte', '1.234,50\u00a0€']);
});

test('a currency is named and found in the active language', () => {
  activateTag('de-DE');
  expect(formatCurrencyName('CHF')).toBe('Schweizer Franken');
  expect(searchCurrencies('schweizer', 'EUR', listCurrencies())[0].code).toBe(
    'CHF',
  );
});

test.each([
  [[], ''],
  [['Rice'], 'Rice'],
  [['Rice', 'Oats', 'Salt'], 'Rice, Oats and Salt'],
])('the list %j reads %p', (names, expected) => {
  expect(formatList(names)).toBe(expected);
});

test('a truncated list counts the hidden names', () => {
  expect(formatTruncatedList(['A', 'B', 'C', 'D'], 2)).toBe('A, B and 2 more');
});
