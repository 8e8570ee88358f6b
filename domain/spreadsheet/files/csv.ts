import Papa from 'papaparse';
import { countHeadingFields } from '../parsing/headings';
import type { SourceLine } from '../types';

export type CsvRecord = SourceLine & {
  cells: string[];
  hasQuoteError: boolean;
};

/** In order of preference. The comma is last because it is also a decimal separator. */
const DELIMITERS = ['\t', ';', '|', ','];
const DELIMITER_SAMPLE_LENGTH = 8192;
const SEPARATOR_LINE_PATTERN = /^"?sep=([\t;|,])"?[\t;|, ]*$/im;
const CODE_FENCE_PATTERN = /^```\w*(?=\n)|\n```\n*$/g;

function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\t\n]|[\uFEFF\u200B]/gu, '')
    .replace(/[\u00A0\u202F]/g, ' ');
}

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
): CsvRecord[] {
  const records: CsvRecord[] = [];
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

function splitRecords(text: string, delimiter: string): CsvRecord[] {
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

/** Returns the most frequent cell count, preferring the larger on a tie, and its frequency. */
export function findModalCellCount(records: readonly CsvRecord[]) {
  const frequencies = new Map<number, number>();
  for (const { cells } of records) {
    frequencies.set(cells.length, (frequencies.get(cells.length) ?? 0) + 1);
  }
  const [cellCount = 0, frequency = 0] =
    [...frequencies].sort(
      (left, right) => right[1] - left[1] || right[0] - left[0],
    )[0] ?? [];
  return { cellCount, frequency };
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

/** Splits CSV or TSV text into its non-empty records, with trimmed cells. */
export function readRecords(fileText: string): CsvRecord[] {
  const text = cleanText(fileText).replace(CODE_FENCE_PATTERN, '');
  const declaration = SEPARATOR_LINE_PATTERN.exec(text);
  return declaration?.index === 0 && declaration[1]
    ? splitRecords(text.slice(declaration[0].length), declaration[1])
    : splitRecords(text, detectDelimiter(text));
}
