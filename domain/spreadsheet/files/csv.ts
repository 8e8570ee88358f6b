import Papa from 'papaparse';
import { MAX_SPREADSHEET_ROW_COUNT } from '../../limits';
import { cleanText } from '../cells/cleanText';
import { formatCellText } from '../cells/textMarker';
import { countHeadingFields } from '../parsing/headings';
import type {
  DecimalSeparator,
  OutputCell,
  ReadResult,
  SourceRecord,
} from '../types';
import { createReadResult, findModalCellCount } from './sourceSheets';

/** In order of preference. The comma is last because it is also a decimal separator. */
const DELIMITERS = ['\t', ';', '|', ','];
const DELIMITER_SAMPLE_LENGTH = 8192;
const SEPARATOR_LINE_PATTERN = /^"?sep=([\t;|,])"?[\t;|, ]*$/im;
const CODE_FENCE_PATTERN = /^```\w*(?=\n)|\n```\n*$/g;
const CONTENT_PATTERN = /[^\s,;|"]/;
const BYTE_ORDER_MARK = '\uFEFF';

/** papaparse recognises an opening quote only directly after the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const quotedFieldPattern = new RegExp(
    `(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`,
    'gm',
  );
  return text.replace(quotedFieldPattern, '$1$2');
}

function parseRecords(
  text: string,
  delimiter: string,
  firstLineNumber: number,
): SourceRecord[] {
  const records: SourceRecord[] = [];
  let lineNumber = firstLineNumber;
  let startIndex = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) => {
      const recordText = text.slice(startIndex, meta.cursor);
      const cells = data.map(cell => cell.trim());
      if (cells.some(Boolean)) {
        records.push({
          lineNumber,
          text: recordText.trimEnd(),
          cells,
          hasQuoteError: errors.length > 0,
        });
      }
      lineNumber += recordText.split('\n').length - 1;
      startIndex = meta.cursor;
    },
  });
  return records;
}

function splitRecords(text: string, delimiter: string): SourceRecord[] {
  const input = removeSpacesBeforeQuotes(text, delimiter);
  // An unclosed quote absorbs the following lines, so those are parsed again one at a time.
  return parseRecords(input, delimiter, 1).flatMap(record =>
    record.hasQuoteError
      ? record.text
          .split('\n')
          .flatMap((line, index) =>
            parseRecords(line, delimiter, record.lineNumber + index),
          )
      : record,
  );
}

/** papaparse's own detection is misled by title rows and by decimal commas. */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const candidates = DELIMITERS.map(delimiter => {
    const records = splitRecords(sample, delimiter).filter(
      record => record.cells.length > 1 && !record.hasQuoteError,
    );
    const headingCount = Math.max(
      1,
      ...records.slice(0, 20).map(record => countHeadingFields(record.cells)),
    );
    return { delimiter, headingCount, ...findModalCellCount(records) };
  });
  return candidates.reduce((best, candidate) =>
    (candidate.headingCount - best.headingCount ||
      candidate.frequency - best.frequency) > 0
      ? candidate
      : best,
  ).delimiter;
}

/** Returns the index at which the text passes the row limit, or its length. */
function findRowLimitIndex(text: string): number {
  const lineEndPattern = /\r\n?|\n/g;
  for (let count = 0; count < MAX_SPREADSHEET_ROW_COUNT; count += 1) {
    if (!lineEndPattern.test(text)) return text.length;
  }
  return lineEndPattern.lastIndex;
}

/** Splits CSV or TSV text into one sheet of non-empty records. */
export function readCsv(fileText: string): ReadResult {
  if (!CONTENT_PATTERN.test(fileText)) return { error: 'empty' };
  // Excel may write empty rows to the end of its grid, which do not count.
  const limitIndex = findRowLimitIndex(fileText);
  if (CONTENT_PATTERN.test(fileText.slice(limitIndex))) {
    return { error: 'too-many-rows' };
  }
  const text = cleanText(fileText.slice(0, limitIndex)).replace(
    CODE_FENCE_PATTERN,
    '',
  );
  const declaration = SEPARATOR_LINE_PATTERN.exec(text);
  const records =
    declaration?.index === 0 && declaration[1]
      ? splitRecords(text.slice(declaration[0].length), declaration[1])
      : splitRecords(text, detectDelimiter(text));
  return createReadResult([{ records }]);
}

/** Pass the device's `decimalSeparator`: Excel expects semicolons between cells where decimals follow a comma. */
export function writeCsv(
  rows: readonly OutputCell[][],
  decimalSeparator: DecimalSeparator,
): string {
  const data = rows.map(row =>
    row.map(cell => formatCellText(cell, decimalSeparator)),
  );
  const csv = Papa.unparse(data, {
    delimiter: decimalSeparator === ',' ? ';' : ',',
    quotes: (cell: string) => /[,;\t|]/.test(cell),
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
