export interface LocaleService {
  /** Returns an ISO 4217 code, such as "GBP". */
  getCurrencyCode(): string;
  /** Returns an ISO 3166-1 alpha-2 code, such as "GB". */
  getRegionCode(): string;
  getDecimalSeparator(): string;
}
