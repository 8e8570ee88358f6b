import type { LocaleService } from '../../services/locale/LocaleService';

export class FakeLocale implements LocaleService {
  languageTags = ['en-US'];
  currencyCode = 'USD';
  regionCode = 'US';
  decimalSeparator = '.';

  /** Sets the language, region and decimal separator of a tag such as "de-DE". "de" implies Germany. */
  setLocale(tag: string) {
    const { language, region = 'US' } = new Intl.Locale(tag).maximize();
    this.languageTags = [`${language}-${region}`];
    this.regionCode = region;
    this.decimalSeparator = (0.5).toLocaleString(tag).charAt(1);
  }

  getLanguageTags() {
    return this.languageTags;
  }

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
