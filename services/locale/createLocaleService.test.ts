import { getCurrencies } from 'react-native-localize';
import { createLocaleService } from './createLocaleService';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'DE',
  getCurrencies: jest.fn(() => ['EUR', 'CHF']),
  getLocales: () => [{ languageTag: 'de-DE' }, { languageTag: 'en-GB' }],
  getNumberFormatSettings: () => ({
    decimalSeparator: ',',
    groupingSeparator: '.',
  }),
}));

const service = createLocaleService();

it("returns the device's preferred settings", () => {
  expect(service.getCurrencyCode()).toBe('EUR');
  expect(service.getLanguageTags()).toEqual(['de-DE', 'en-GB']);
  expect(service.getRegionCode()).toBe('DE');
  expect(service.getDecimalSeparator()).toBe(',');
});

it('returns USD when the device has no currency', () => {
  getCurrencies.mockReturnValueOnce([]);
  expect(service.getCurrencyCode()).toBe('USD');
});
