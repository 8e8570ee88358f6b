import { utf8toString } from '@exodus/bytes/utf8.js';
import type { ReadResult } from '../types';
import { readCsv } from './csv';
import { readWorkbook } from './workbook';

const WORKBOOK_NAME_PATTERN = /\.xls[xm]$/i;

/** Reads a file named `*.xlsx` as a workbook, and any other as UTF-8 text. Never rejects. */
export async function readSpreadsheetFile(
  name: string,
  bytes: Uint8Array,
): Promise<ReadResult> {
  if (WORKBOOK_NAME_PATTERN.test(name)) return readWorkbook(bytes);
  let text: string;
  try {
    text = utf8toString(bytes);
  } catch {
    return { error: 'not-utf-8' };
  }
  return readCsv(text);
}
