import {
  getCountry,
  getCurrencies,
  getNumberFormatSettings,
} from 'react-native-localize';
import type { LocaleService } from './LocaleService';

const FALLBACK_CURRENCY_CODE = 'USD';

export function createLocaleService(): LocaleService {
  return {
    getCurrencyCode: () => getCurrencies()[0] ?? FALLBACK_CURRENCY_CODE,
    getRegionCode: getCountry,
    getDecimalSeparator: () => getNumberFormatSettings().decimalSeparator,
  };
}
