import { readSpreadsheetFile } from '../../domain/spreadsheet/files/readSpreadsheetFile';
import { createSheetParser } from '../../domain/spreadsheet/parseSpreadsheet';
import { proposeSheetChoices } from '../../domain/spreadsheet/parsing/sheetSelection';
import type {
  FileErrorCode,
  ParsedSpreadsheet,
  SourceSheet,
  SpreadsheetOptions,
} from '../../domain/spreadsheet/types';
import { getLocale } from '../../i18n/locale';
import {
  forEachBatch,
  type ProgressListener,
  scaleProgress,
  yieldToEventLoop,
} from '../../store/progress';

export type LoadedSheet = {
  source: SourceSheet;
  options: SpreadsheetOptions;
  /** The result of parsing with `options`. Undefined for a sheet that starts excluded. */
  parsed?: ParsedSpreadsheet;
};

export type SpreadsheetFile = { name: string; sheets: LoadedSheet[] };

const RECORDS_PER_BATCH = 250;
/** The shares of the progress bar at which the file is picked, read and parsed. Planning takes the rest. */
const PICKED_PROGRESS = 0.1;
const READ_PROGRESS = 0.45;
const PARSED_PROGRESS = 0.9;

/** Reads a file and parses the sheets that look like stock, pausing so that progress can be drawn. */
export async function loadSpreadsheet(
  name: string,
  bytes: Uint8Array,
  onProgress: ProgressListener,
): Promise<SpreadsheetFile | { error: FileErrorCode }> {
  onProgress(PICKED_PROGRESS);
  await yieldToEventLoop();
  const result = await readSpreadsheetFile(name, bytes);
  if ('error' in result) return result;
  onProgress(READ_PROGRESS);
  await yieldToEventLoop();

  const choices = proposeSheetChoices(result.sheets);
  const step = (PARSED_PROGRESS - READ_PROGRESS) / choices.length;
  const { language } = getLocale();
  const sheets: LoadedSheet[] = [];
  for (const { source, isIncluded, usesNameAsLocation } of choices) {
    const sheet: LoadedSheet = {
      source,
      options: { usesNameAsLocation, language },
    };
    if (isIncluded) {
      const parser = createSheetParser(source, sheet.options);
      const start = READ_PROGRESS + sheets.length * step;
      await forEachBatch(
        parser.dataRecords,
        RECORDS_PER_BATCH,
        records => records.forEach(parser.parseRecord),
        scaleProgress(onProgress, start, start + step),
      );
      sheet.parsed = parser.getResult();
    }
    sheets.push(sheet);
  }
  return { name, sheets };
}
