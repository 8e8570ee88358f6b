import { MAX_SPREADSHEET_BYTES } from '../limits';
import type { FileErrorCode } from './types';

const SIGNATURE_LENGTH = 200;

/** Matched against the start of the file, with each control character replaced by `␀`. */
const SIGNATURES: readonly (readonly [FileErrorCode, RegExp])[] = [
  ['workbook', /^(PK␀␀|[^ -~]{1,2}␀[^ -~]{1,3}␀[^ -~]␀{8})/],
  ['utf-16', /^(\uFFFD\uFFFD|ÿþ|þÿ)(.␀|␀.)|^(␀?[^␀]␀[^␀]␀[^␀]␀)/],
  ['binary', /^(%PDF-|\uFFFD+PNG|.{0,12}(JFIF|Exif|ftyp))/],
  ['json', /^\s*(\{\s*["}]|\[\s*[[{"\]])/],
  ['markup', /^\s*(<(\?xml|!doctype|html|table)|\{\\rtf)/i],
];

/** Returns true when `text` is longer than `MAX_SPREADSHEET_BYTES` in UTF-8. */
export function exceedsSizeLimit(text: string): boolean {
  if (text.length > MAX_SPREADSHEET_BYTES) return true;
  let byteCount = text.length;
  for (const character of text.replace(/[^\x80-\uffff]+/g, '')) {
    byteCount += character.charCodeAt(0) < 0x800 ? 1 : 2;
  }
  return byteCount > MAX_SPREADSHEET_BYTES;
}

/** Identifies a file that is not a readable CSV or TSV file. */
export function findFileError(text: string): FileErrorCode | null {
  if (exceedsSizeLimit(text)) return 'too-large';
  if (!/[^\s,;|]/.test(text)) return 'empty';
  const prefix = text
    .slice(0, SIGNATURE_LENGTH)
    .replace(/[^\P{Cc}\t\r\n]/gu, '␀');
  return SIGNATURES.find(([, pattern]) => pattern.test(prefix))?.[0] ?? null;
}
