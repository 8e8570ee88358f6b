import { normalizeDigits } from '../common/digits';

export type BarcodeFormat = 'ean-13' | 'ean-8' | 'upc-a' | 'upc-e';

const SHORT_CODE_LENGTH = 8;
const LONG_CODE_LENGTH = 13;
const UPC_E_PATTERN = /^[01]\d{7}$/;
const TYPED_CODE_PATTERN = /^(\d{8}|\d{12,14})$/;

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
