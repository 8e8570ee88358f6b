import { getCurrency, searchCurrencies } from './currencyList';

const searchCodes = (query, currentCode = 'USD') =>
  searchCurrencies(query, currentCode).map(currency => currency.code);

test.each([
  [' gbp ', 'GBP'],
  ['british pound', 'GBP'],
  ['yen', 'JPY'],
  ['bolivar', 'VES'],
  ['Germany', 'EUR'],
  ['curacao', 'XCG'],
  ['all', 'ALL'],
])('the first match for "%s" is %s', (query, expectedCode) => {
  expect(searchCodes(query)[0]).toBe(expectedCode);
});

test.each(['XAU', 'XXX', 'XTS', 'USN', 'CLF', 'BGN'])(
  '%s is not listed, because it does not circulate',
  code => {
    expect(searchCodes('')).not.toContain(code);
  },
);

test('a blank query lists the current currency first, and once', () => {
  expect(searchCodes('', 'SEK').lastIndexOf('SEK')).toBe(0);
});

test('an unlisted code is its own name', () => {
  expect(getCurrency('HRK').name).toBe('HRK');
});
