/** react-native-localize. It answers from the device's `locale`, `currencyCode` and `timeZone`. */
export const localizeStub = {
  install(runtime) {
    const { locale, currencyCode, timeZone } = runtime.device;
    const { language, region } = new Intl.Locale(locale);
    const parts = new Intl.NumberFormat(locale).formatToParts(12345.6);
    const getPart = type => parts.find(part => part.type === type).value;
    const { hour12 } = new Intl.DateTimeFormat(locale, {
      hour: 'numeric',
    }).resolvedOptions();

    runtime.registerModule('RNLocalize', {
      getCountry: () => region,
      getCurrencies: () => [currencyCode],
      getLocales: () => [
        {
          languageCode: language,
          countryCode: region,
          languageTag: locale,
          isRTL: false,
        },
      ],
      getNumberFormatSettings: () => ({
        decimalSeparator: getPart('decimal'),
        groupingSeparator: getPart('group'),
      }),
      getTimeZone: () => timeZone,
      uses24HourClock: () => !hour12,
    });
  },
};
