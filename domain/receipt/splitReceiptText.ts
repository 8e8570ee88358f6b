const LINE_BREAK_PATTERN = /[\r\n\v\u2028\u2029]+/;
/** Emails pad their text with zero-width characters and soft hyphens. */
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;

/** Returns the non-empty rows of pasted text. */
export function splitReceiptText(text: string): string[] {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .split(LINE_BREAK_PATTERN)
    .map(line => line.replace(/\s+/g, ' ').trim())
    .filter(line => line !== '');
}
