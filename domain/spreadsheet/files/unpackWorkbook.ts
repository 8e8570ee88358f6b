import { strFromU8, strToU8, type Unzipped, unzipSync } from 'fflate';
import {
  MAX_SPREADSHEET_COLUMN_COUNT,
  MAX_SPREADSHEET_ROW_COUNT,
  MAX_UNPACKED_WORKBOOK_BYTES,
} from '../../limits';
import type { FileErrorCode } from '../types';
import { getColumnNumber, WORKBOOK_PATH } from './sheetProperties';

/** The parts that hold cells. Pictures, themes and pivot caches stay packed. */
const CELL_PART_PATTERN =
  /^xl\/([^/]+\.xml|_rels\/[^/]+|(work|chart)sheets\/[^/]+\.xml)$/;
/** The address of a cell that has content, in row 1,000 or column AA and beyond. */
const DISTANT_CELL_PATTERN =
  /[<:]c [^<>]*?\br=["']([A-Z]{2,}\d+|[A-Z]\d{4,})["'][^<>/]*>/g;
const DISTANT_ROW_PATTERN = /[<:]row [^<>]*?\br=["']\d{8}/;

function isWorksheet(path: string): boolean {
  return path.startsWith('xl/worksheets/');
}

/** The reader fills every position up to a sheet's last cell, so one stray cell could exhaust the memory. */
function findExtentError(parts: Unzipped): FileErrorCode | null {
  let rowCount = 0;
  for (const [path, bytes] of Object.entries(parts)) {
    if (!isWorksheet(path)) continue;
    const xml = strFromU8(bytes, true);
    if (DISTANT_ROW_PATTERN.test(xml)) return 'too-many-rows';
    let lastRowNumber = 0;
    for (const [, address = ''] of xml.matchAll(DISTANT_CELL_PATTERN)) {
      const digitIndex = address.search(/\d/);
      const columnNumber = getColumnNumber(address.slice(0, digitIndex));
      if (columnNumber > MAX_SPREADSHEET_COLUMN_COUNT)
        return 'too-many-columns';
      lastRowNumber = Number(address.slice(digitIndex));
      if (rowCount + lastRowNumber > MAX_SPREADSHEET_ROW_COUNT) {
        return 'too-many-rows';
      }
    }
    rowCount += lastRowNumber;
  }
  return null;
}

/** Returns a reference to each UTF-16 code unit of the character. */
function splitCharacterReference(_reference: string, digits: string): string {
  return String.fromCodePoint(Number(`0${digits}`))
    .split('')
    .map(codeUnit => `&#${codeUnit.charCodeAt(0)};`)
    .join('');
}

/** Rewrites what the reader would misread without an error. */
function correctPart(bytes: Uint8Array<ArrayBuffer>) {
  const xml = strFromU8(bytes, true);
  const correctedXml = xml
    // The reader recognises the 1904 date system only as "1", and LibreOffice writes "true".
    .replace(' date1904="true"', ' date1904="1"')
    // It reads an error such as #REF! as a blank cell, which would clear a value.
    .replace(/(<c [^<>]*\bt=)"e"/g, '$1"str"')
    // It truncates a character reference past U+FFFF, which is how openpyxl writes an emoji.
    .replace(/&#(\d{5,7}|x[\da-f]{5,6});/gi, splitCharacterReference);
  return correctedXml === xml ? bytes : strToU8(correctedXml, true);
}

/** Checks the limits and returns the parts that hold cells. Throws when `bytes` is not a ZIP archive. */
export function unpackWorkbook(
  bytes: Uint8Array,
): { parts: Unzipped } | { error: FileErrorCode } {
  let unpackedSize = 0;
  unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (CELL_PART_PATTERN.test(name)) unpackedSize += originalSize;
      return false;
    },
  });
  if (unpackedSize > MAX_UNPACKED_WORKBOOK_BYTES) return { error: 'too-large' };

  const parts = unzipSync(bytes, {
    filter: ({ name }) => CELL_PART_PATTERN.test(name),
  });
  if (!parts[WORKBOOK_PATH]) return { error: 'invalid-workbook' };
  const error = findExtentError(parts);
  if (error) return { error };
  for (const [path, part] of Object.entries(parts)) {
    parts[path] = correctPart(part);
  }
  return { parts };
}
