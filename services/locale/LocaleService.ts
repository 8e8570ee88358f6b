export interface LocaleService {
  /** Returns BCP 47 tags in the user's order of preference. The app's own language setting comes first. */
  getLanguageTags(): string[];
  /** Returns an ISO 4217 code, such as "GBP". */
  getCurrencyCode(): string;
  /** Returns an ISO 3166-1 alpha-2 code, such as "GB". */
  getRegionCode(): string;
  getDecimalSeparator(): string;
}
