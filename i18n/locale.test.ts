import { msg, plural, t } from '@lingui/core/macro';
import { formatLongDate } from './dates';
import { activateLocale } from './locale';
import { formatItemCount, formatNumber } from './numbers';

test.each([
  [['en-US'], 'en-US'],
  [['en-CA'], 'en-US'],
  [['en-GB'], 'en-GB'],
  [['en-AU'], 'en-GB'],
  [['de-AT'], 'de'],
  [['es-MX', 'en-US'], 'es'],
  [['it-IT', 'fr-CH'], 'fr'],
  [['zh-Hans-CN'], 'en-US'],
  [[], 'en-US'],
])('the preferences %j select %s', (tags, expected) => {
  expect(activateLocale(tags, 'US').language).toBe(expected);
});

test('an unchanged locale keeps its identity', () => {
  expect(activateLocale(['de-DE'], 'DE')).toBe(activateLocale(['de-DE'], 'DE'));
});

test('an untranslated language keeps its numbers, with English dates', () => {
  activateLocale(['pt-BR'], 'BR');
  expect(formatNumber(1234.5)).toBe('1.234,5');
  expect(formatLongDate('2027-01-11')).toContain('January');
});

test('an untranslated language uses English plural rules', () => {
  activateLocale(['ja-JP'], 'JP');
  expect(formatItemCount(1)).toBe('1 item');
});

test('in development, a message that no catalogue has renders its source text', () => {
  activateLocale(['de-DE'], 'DE');
  const count = 2;
  expect(t(msg`Unextracted`)).toBe('Unextracted');
  expect(plural(count, { one: '# test', other: '# tests' })).toBe('2 tests');
});
