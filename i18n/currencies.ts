import { compareStrings, normalizeText } from '../domain/common/text';
import {
  CURRENCIES,
  type Currency,
  getCurrency,
} from '../domain/household/currencyList';
import { getLocale, memoizeByLocale } from './locale';

/** Hermes has no `Intl.DisplayNames`, so a name is what remains of a formatted amount of 1. */
export const formatCurrencyName = memoizeByLocale((code: string): string => {
  const { language, textTag } = getLocale();
  if (language.startsWith('en')) return getCurrency(code).name;
  const name = new Intl.NumberFormat(textTag, {
    style: 'currency',
    currency: code,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  })
    .format(1)
    .replace(/\p{Nd}/u, '')
    .trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
});

/** Returns the currencies in the order of their names in the active language. */
export const listCurrencies = memoizeByLocale((): Currency[] =>
  CURRENCIES.map(currency => ({
    ...currency,
    name: formatCurrencyName(currency.code),
  })).sort((left, right) =>
    compareStrings(normalizeText(left.name), normalizeText(right.name)),
  ),
);
