import type { LocaleService } from '../../services/locale/LocaleService';

export class FakeLocale implements LocaleService {
  currencyCode = 'USD';
  regionCode = 'US';
  decimalSeparator = '.';

  getCurrencyCode() {
    return this.currencyCode;
  }

  getRegionCode() {
    return this.regionCode;
  }

  getDecimalSeparator() {
    return this.decimalSeparator;
  }
}
