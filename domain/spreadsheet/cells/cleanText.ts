const NON_ASCII_PATTERN = /[^ -~\t\n]/;
/** A control character, with the parameters of a terminal colour code that it starts. */
const INVISIBLE_PATTERN = /[^\P{Cc}\t\n](\[[\d;]*m)?|[\uFEFF\u200B]/gu;
/** Normalising a run of combining marks takes quadratic time. No language stacks 30 (Unicode's stream-safe limit). */
const EXCESS_MARKS_PATTERN = /[\p{M}\uFF9E\uFF9F]{31,}/gu;

/** Removes the differences that a reader cannot see: line ends, control characters, kinds of space and composition. */
export function cleanText(text: string): string {
  const lines = text.replace(/\r\n?/g, '\n');
  if (!NON_ASCII_PATTERN.test(lines)) return lines;
  return lines
    .replace(INVISIBLE_PATTERN, '')
    .replace(EXCESS_MARKS_PATTERN, '\uFFFD')
    .replace(/[\u00A0\u202F]/g, ' ')
    .normalize('NFC');
}

export function cleanCell(text: string): string {
  return cleanText(text).trim();
}
