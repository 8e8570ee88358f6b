// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { i18n } from '@lingui/core';
import { memoizeByValue } from '../domain/common/memoize';
import { MESSAGE_LOADERS } from './locales';
import { type Locale, resolveLocale } from './resolveLocale';

let activeLocale: Locale | undefined;

const isSameLocale = (left: Locale, right: Locale) =>
  left.language === right.language && left.numberTag === right.numberTag;

/** Sets the locale of every message and formatter. Returns the same object until the locale changes. */
export function activateLocale(
  languageTags: readonly string[],
  regionCode: string,
): Locale {
  const locale = resolveLocale(languageTags, regionCode);
  if (activeLocale && isSameLocale(activeLocale, locale)) return activeLocale;

  activeLocale = locale;
  i18n.loadAndActivate({
    locale: locale.language,
    locales: [locale.textTag],
    messages: MESSAGE_LOADERS[locale.language](),
  });
  return locale;
}

/** A memoised selector that returns text takes this as one of its input selectors. */
export function getLocale(): Locale {
  if (!activeLocale) {
    throw new Error('getLocale was called before activateLocale.');
  }
  return activeLocale;
}

/** As `memoizeByValue`, for a result that depends on the locale. */
export function memoizeByLocale<Arguments extends unknown[], Result>(
  calculate: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  const memoized = memoizeByValue((_: Locale, ...args: Arguments) =>
    calculate(...args),
  );
  return (...args) => memoized(getLocale(), ...args);
}
