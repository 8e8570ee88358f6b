import fc from 'fast-check';
import { normalizeBarcode, parseTypedBarcode } from './barcode';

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
