const DIGIT_PATTERN = /\p{Nd}/u;
const NON_ASCII_PATTERN = /[^ -~]/gu;

/** The Arabic decimal separator and comma, and the full-width and ideographic period and comma. */
const DECIMAL_SEPARATORS = '٫،．，。';

function isDigit(codePoint: number): boolean {
  return DIGIT_PATTERN.test(String.fromCodePoint(codePoint));
}

/** Unicode encodes each script's digits as a run from 0 to 9. Runs can be adjacent. */
function getDigitValue(codePoint: number): number {
  let offset = 0;
  while (isDigit(codePoint - offset - 1)) offset += 1;
  return offset % 10;
}

/** Replaces the digits and decimal separators of any script with ASCII ones. */
export function normalizeDigits(text: string): string {
  return text.replace(NON_ASCII_PATTERN, character => {
    if (DECIMAL_SEPARATORS.includes(character)) return '.';
    const codePoint = character.codePointAt(0) ?? 0;
    return isDigit(codePoint) ? String(getDigitValue(codePoint)) : character;
  });
}
