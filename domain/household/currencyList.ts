import { data as isoCurrencies } from 'currency-codes';
import {
  compareStrings,
  createSearchPredicate,
  normalizeText,
} from '../common/text';

export type Currency = { code: string; name: string; countries: string[] };

/** ISO 4217 codes for funds, metals, testing and withdrawn currencies. */
const NON_CIRCULATING_CODES = new Set(
  `ANG BGN BOV CHE CHW CLF COU CUC MXV SVC USN UYI UYW VED XAG XAU XBA XBB XBC
   XBD XDR XPD XPT XSU XTS XUA XXX`.split(/\s+/),
);

/** Issued after the ISO 4217 edition that `currency-codes` contains. */
const NEWER_CURRENCIES = [
  {
    code: 'XCG',
    currency: 'Caribbean Guilder',
    countries: ['Curaçao', 'Sint Maarten'],
  },
];

/** Replaces the ISO name of widely used currencies where it omits the country. */
const COMMON_NAMES: Record<string, string> = {
  BDT: 'Bangladeshi Taka',
  CNY: 'Chinese Yuan Renminbi',
  GBP: 'British Pound Sterling',
  HUF: 'Hungarian Forint',
  IDR: 'Indonesian Rupiah',
  JPY: 'Japanese Yen',
  KRW: 'South Korean Won',
  NGN: 'Nigerian Naira',
  PEN: 'Peruvian Sol',
  PLN: 'Polish Zloty',
  THB: 'Thai Baht',
  UAH: 'Ukrainian Hryvnia',
  VND: 'Vietnamese Dong',
  ZAR: 'South African Rand',
};

export const CURRENCIES: Currency[] = [...isoCurrencies, ...NEWER_CURRENCIES]
  .filter(({ code }) => !NON_CIRCULATING_CODES.has(code))
  .map(({ code, currency, countries }) => ({
    code,
    name: COMMON_NAMES[code] ?? currency.trim(),
    countries,
  }))
  .sort((left, right) =>
    compareStrings(left.name.toLowerCase(), right.name.toLowerCase()),
  );

/** A code that is not listed is its own name. */
export function getCurrency(code: string, currencies = CURRENCIES): Currency {
  return (
    currencies.find(currency => currency.code === code) ?? {
      code,
      name: code,
      countries: [],
    }
  );
}

/**
 * Returns the matches by code, then by name, then by country. A blank `query`
 * returns every currency, starting with `currentCode`.
 */
export function searchCurrencies(
  query: string,
  currentCode: string,
  currencies = CURRENCIES,
): Currency[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') {
    return [...new Set([getCurrency(currentCode, currencies), ...currencies])];
  }
  const matchesQuery = createSearchPredicate(query);
  const matchesText = (text: string) => matchesQuery(normalizeText(text));
  return [
    ...new Set([
      ...currencies.filter(({ code }) =>
        code.toLowerCase().startsWith(normalizedQuery),
      ),
      ...currencies.filter(({ code, name }) => matchesText(`${code} ${name}`)),
      ...currencies.filter(({ countries }) => countries.some(matchesText)),
    ]),
  ];
}
