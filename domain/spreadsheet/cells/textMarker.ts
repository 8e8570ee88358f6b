import type { DecimalSeparator, OutputCell } from '../types';
import { ALL_WORDS, createWordPattern } from '../words/spreadsheetWords';

/**
 * A leading apostrophe marks a cell as text, so that a spreadsheet application
 * does not evaluate it as a formula or convert it to a number or a date.
 */
const TEXT_MARKER = "'";

const MONTH_PREFIXES = ALL_WORDS.flatMap(({ monthNames }) =>
  monthNames.map(name => name.slice(0, 3)),
);

/** A formula, digits and punctuation alone, a truth value or a date such as `Mar 1`, after any number of apostrophes. */
const CONVERTIBLE_PATTERN = new RegExp(
  `^'*([=+\\-@\\t\\r]|\\d[\\d\\s.,:/%e+-]*$|${createWordPattern('truthValue')}$|(\\d+[ -]?)?(${MONTH_PREFIXES.join('|')})[a-zé]*[ -]?\\d+$)`,
  'i',
);

function addTextMarker(text: string): string {
  return TEXT_MARKER + text;
}

/** Returns the text after the marker, or undefined when `cell` has none. */
export function getMarkedText(cell: string): string | undefined {
  return cell.startsWith(TEXT_MARKER) ? cell.slice(1) : undefined;
}

export function escapeText(text: string): string {
  return CONVERTIBLE_PATTERN.test(text) ? addTextMarker(text) : text;
}

/** The inverse of `escapeText`. It keeps the apostrophe of a name such as `'Nduja`. */
export function unescapeText(cell: string): string {
  return CONVERTIBLE_PATTERN.test(cell) ? (getMarkedText(cell) ?? cell) : cell;
}

/** Returns the cell as CSV holds it. */
export function formatCellText(
  cell: OutputCell,
  decimalSeparator: DecimalSeparator = '.',
): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return escapeText(cell);
  if (typeof cell === 'number') {
    return String(cell).replace('.', decimalSeparator);
  }
  return 'date' in cell ? cell.date : addTextMarker(cell.text);
}
