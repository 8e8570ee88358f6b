import type { CalendarDate } from '../common/dates';
import { normalizeDigits } from '../common/digits';
import { parseGs1Code } from './barcodeGs1';

/** Formats that hold only the digits of a product code. */
const DIGIT_FORMATS = ['ean-13', 'ean-8', 'upc-a', 'upc-e'] as const;
/** Formats that can also hold a date. */
const GS1_FORMATS = ['data-matrix', 'qr', 'code-128'] as const;
export const BARCODE_FORMATS = [...GS1_FORMATS, ...DIGIT_FORMATS];

export type BarcodeFormat = (typeof BARCODE_FORMATS)[number];

/** `barcode` is the canonical code that identifies the product. */
export type ScannedCode = { barcode: string; bestBefore: CalendarDate | null };

const SHORT_CODE_LENGTH = 8;
const LONG_CODE_LENGTH = 13;
const UPC_E_PATTERN = /^[01]\d{7}$/;
const TYPED_CODE_PATTERN = /^(\d{8}|\d{12,14})$/;
const SCANNED_DIGITS_PATTERN = /^\d{6,14}$/;
/** An ISO/IEC 15424 symbology identifier. ML Kit prefixes GS1-128 with `]C1`. */
const SYMBOLOGY_PREFIX_PATTERN = /^\][A-Za-z]\d/;
/** GS1 reserves the EAN-13 prefixes 02 and 20 to 29 for a shop's own codes. */
const STORE_CODE_PATTERN = /^(02|2\d)\d{11}$/;
/** The prefix and item number of a store code. The digits after them hold a price or a weight. */
const STORE_ITEM_LENGTH = 7;

/** Returns the GS1 modulo-10 check digit for `payload`, a code without its last digit. */
function calculateCheckDigit(payload: string): number {
  const weightedSum = [...payload]
    .reverse()
    .reduce(
      (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
      0,
    );
  return (10 - (weightedSum % 10)) % 10;
}

function hasValidCheckDigit(digits: string): boolean {
  return digits.endsWith(String(calculateCheckDigit(digits.slice(0, -1))));
}

/** Restores the zeros that UPC-E suppresses. The last of the six `body` digits encodes their position. */
function expandUpcEBody(body: string): string {
  const mode = Number(body.charAt(5));
  if (mode <= 2) return `${body.slice(0, 2)}${mode}0000${body.slice(2, 5)}`;
  const prefixLength = Math.min(mode, 5);
  const suffix = mode <= 4 ? body.slice(prefixLength, 5) : String(mode);
  return body.slice(0, prefixLength) + suffix.padStart(10 - prefixLength, '0');
}

/** Returns the UPC-A form. A 6-digit code omits the number system and check digit; a 7-digit code omits the check digit. */
function expandUpcE(digits: string): string {
  const prefixedDigits = digits.padStart(7, '0');
  const payload =
    prefixedDigits.charAt(0) + expandUpcEBody(prefixedDigits.slice(1, 7));
  return payload + (digits.charAt(7) || calculateCheckDigit(payload));
}

/** Pads as Open Food Facts does: to 8 digits when they suffice, otherwise to 13. */
function padDigits(digits: string): string {
  const significantDigits = digits.replace(/^0+/, '');
  const isShort = significantDigits.length <= SHORT_CODE_LENGTH;
  return significantDigits.padStart(
    isShort ? SHORT_CODE_LENGTH : LONG_CODE_LENGTH,
    '0',
  );
}

/** Returns the canonical form of a scanned code, which is equal for its UPC-E, UPC-A and EAN-13 forms. */
export function normalizeBarcode(code: string, format: BarcodeFormat): string {
  const digits = code.replace(/\D/g, '');
  const isCompressed = format === 'upc-e' && digits.length <= SHORT_CODE_LENGTH;
  return padDigits(isCompressed ? expandUpcE(digits) : digits);
}

/**
 * Returns the canonical form of a code whose format is unknown, or null when
 * its length or check digit is wrong. Spaces and hyphens are ignored.
 *
 * Some 8-digit codes are valid as both UPC-E and EAN-8. With a leading 0 they
 * are read as UPC-E, because GS1 reserves those EAN-8 codes for in-store use.
 */
export function parseTypedBarcode(text: string): string | null {
  const digits = normalizeDigits(text).replace(/[\s-]/g, '');
  if (!TYPED_CODE_PATTERN.test(digits)) return null;
  const isValidUncompressed = hasValidCheckDigit(digits);
  const isUpcE =
    UPC_E_PATTERN.test(digits) &&
    hasValidCheckDigit(expandUpcE(digits)) &&
    (digits.startsWith('0') || !isValidUncompressed);
  if (isUpcE) return normalizeBarcode(digits, 'upc-e');
  return isValidUncompressed ? padDigits(digits) : null;
}

/** True for a shop's own code, such as a scale label, which no product database knows. `barcode` must be normalised. */
export function isStoreCode(barcode: string): boolean {
  return STORE_CODE_PATTERN.test(barcode);
}

/** Returns `barcode` with the price or weight of a scale label set to zero. Any other code is unchanged. */
export function getProductCode(barcode: string): string {
  if (!isStoreCode(barcode)) return barcode;
  const payload = barcode
    .slice(0, STORE_ITEM_LENGTH)
    .padEnd(LONG_CODE_LENGTH - 1, '0');
  return payload + calculateCheckDigit(payload);
}

function isGs1Format(format: BarcodeFormat): boolean {
  return GS1_FORMATS.some(gs1Format => gs1Format === format);
}

/** Returns null when `text` identifies no product or its check digit is wrong. It makes no request. */
export function parseScannedCode(
  text: string,
  format: BarcodeFormat,
): ScannedCode | null {
  const data = text.trim().replace(SYMBOLOGY_PREFIX_PATTERN, '');
  const fields = isGs1Format(format)
    ? parseGs1Code(data)
    : { gtin: data, bestBefore: null };
  if (!fields || !SCANNED_DIGITS_PATTERN.test(fields.gtin)) return null;
  const barcode = normalizeBarcode(fields.gtin, format);
  if (!hasValidCheckDigit(barcode)) return null;
  return { barcode: getProductCode(barcode), bestBefore: fields.bestBefore };
}
