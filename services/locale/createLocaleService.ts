import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';
import type { LocaleService } from './LocaleService';

const FALLBACK_CURRENCY_CODE = 'USD';

export function createLocaleService(): LocaleService {
  return {
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    getCurrencyCode: () => getCurrencies()[0] ?? FALLBACK_CURRENCY_CODE,
    getRegionCode: getCountry,
    getDecimalSeparator: () => getNumberFormatSettings().decimalSeparator,
  };
}
