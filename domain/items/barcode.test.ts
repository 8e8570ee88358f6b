import fc from 'fast-check';
import {
  normalizeBarcode,
  parseScannedCode,
  parseTypedBarcode,
} from './barcode';

const UPC_E_AND_UPC_A_PAIRS = [
  ['01234505', '012000003455'],
  ['04252614', '042100005264'],
  ['01234523', '012200003453'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
  ['01234596', '012345000096'],
];

describe('normalizeBarcode', () => {
  it('gives a UPC-A code and its EAN-13 form one value', () => {
    expect(normalizeBarcode('042563008123', 'upc-a')).toBe('0042563008123');
    expect(normalizeBarcode('0042563008123', 'ean-13')).toBe('0042563008123');
  });

  it.each(UPC_E_AND_UPC_A_PAIRS)('expands UPC-E %s to %s', (upcE, upcA) => {
    expect(normalizeBarcode(upcE, 'upc-e')).toBe(`0${upcA}`);
  });

  it.each(['425261', '0425261', '042100005264'])(
    'accepts UPC-E reported as %s',
    code => {
      expect(normalizeBarcode(code, 'upc-e')).toBe('0042100005264');
    },
  );

  it('does not expand an EAN-8 code', () => {
    expect(normalizeBarcode('01234565', 'ean-8')).toBe('01234565');
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^0\d{7}$/), code => {
        const barcode = normalizeBarcode(code, 'upc-e');
        expect(normalizeBarcode(barcode, 'ean-13')).toBe(barcode);
      }),
      { seed: 1 },
    );
  });
});

describe('parseTypedBarcode', () => {
  it.each([
    ['5 012345 678900', '5012345678900'],
    ['0-42100-00526-4', '0042100005264'],
    ['05012345678900', '5012345678900'],
    ['96385074', '96385074'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseTypedBarcode(text)).toBe(expected);
  });

  it.each(UPC_E_AND_UPC_A_PAIRS)('reads %s as UPC-E', (upcE, upcA) => {
    expect(parseTypedBarcode(upcE)).toBe(`0${upcA}`);
  });

  it('reads 8 digits with a leading zero as EAN-8 when only that check digit fits', () => {
    expect(parseTypedBarcode('04252610')).toBe('04252610');
  });

  it.each(['', '12345', '5012345678901', '96385075', '501234567890O'])(
    'refuses "%s"',
    text => {
      expect(parseTypedBarcode(text)).toBeNull();
    },
  );
});

test('parseTypedBarcode reads the digits of any script', () => {
  expect(parseTypedBarcode('٥٠١٢٣٤٥٦٧٨٩٠٠')).toBe('5012345678900');
});

describe('parseScannedCode', () => {
  const GS = '\u001d';
  const GTIN_FIELD = '0105012345678900';
  const barcode = '5012345678900';

  it.each([
    ['data-matrix', '010501234567890015280331'],
    ['data-matrix', `${GS}${GTIN_FIELD}15280331`],
    ['data-matrix', `]d2${GTIN_FIELD}10AB15290101${GS}15280331`],
    ['data-matrix', `15280331${GTIN_FIELD}`],
    ['code-128', `]C1${GTIN_FIELD}310300125017280331`],
    ['code-128', '(01)05012345678900(10)A1(15)280331'],
    ['qr', `]Q3${GTIN_FIELD}1528033117280415`],
    ['qr', 'https://id.example/01/05012345678900?15=280331'],
    ['qr', 'HTTPS://ID.EXAMPLE/EN/01/5012345678900/10/A1?3103=1&17=280331#x'],
  ])('reads the product and date of %s %j', (format, text) => {
    expect(parseScannedCode(text, format)).toEqual({
      barcode,
      bestBefore: '2028-03-31',
    });
  });

  it('reads day 00 as the last day of the month', () => {
    const code = parseScannedCode(`${GTIN_FIELD}15280200`, 'data-matrix');
    expect(code.bestBefore).toBe('2028-02-29');
  });

  it.each([
    ['no date', GTIN_FIELD],
    ['only a production date', `${GTIN_FIELD}11270101`],
    ['a date that does not exist', `${GTIN_FIELD}15280230`],
    ['a month that does not exist', `${GTIN_FIELD}15281300`],
    ['a truncated date', `${GTIN_FIELD}152803`],
    ['a lot number that resembles a date', `${GTIN_FIELD}10A15280331`],
    ['no application identifier', barcode],
  ])('gives no date for %s', (_description, text) => {
    expect(parseScannedCode(text, 'code-128')).toEqual({
      barcode,
      bestBefore: null,
    });
  });

  it.each([
    ['qr', 'https://example.com/offers?01=05012345678900'],
    ['qr', 'https://id.example/01/050123456789001'],
    ['qr', 'WIFI:S:Home;;'],
    ['data-matrix', '010501234567890115280331'],
    ['code-128', '00050123456789012345'],
    ['ean-13', '5012345678901'],
    ['ean-13', ''],
  ])('finds no product in %s %j', (format, text) => {
    expect(parseScannedCode(text, format)).toBeNull();
  });

  it('expands UPC-E', () => {
    expect(parseScannedCode('04252614', 'upc-e').barcode).toBe('0042100005264');
  });

  it.each([
    ['ean-13', '2123456003505', '2123456004120', '2123456000009'],
    ['upc-a', '212345603505', '212345104125', '0212345000007'],
  ])(
    'gives two %s scale labels of one product one code',
    (format, first, second, expected) => {
      expect(parseScannedCode(first, format).barcode).toBe(expected);
      expect(parseScannedCode(second, format).barcode).toBe(expected);
    },
  );

  it('keeps the scale labels of two products apart', () => {
    expect(parseScannedCode('2123457003504', 'ean-13').barcode).toBe(
      '2123457000008',
    );
  });
});
