import { MAX_SPREADSHEET_BYTES } from '../../domain/limits';
import type { FileErrorCode } from '../../domain/spreadsheet/types';
import type { PickFileFailure } from '../../services/files/FileService';
import { UNREADABLE_FILE_MESSAGE } from '../common/unreadableFileMessage';

export type FileProblem = FileErrorCode | PickFileFailure;

const MAX_MEGABYTES = MAX_SPREADSHEET_BYTES / 1024 ** 2;
const SAVE_AS_CSV =
  'Open it in your spreadsheet app, save it as “CSV UTF-8”, and choose that file.';

const TOO_LARGE = {
  title: 'That file is too large',
  text: `Putby reads files up to ${MAX_MEGABYTES} MB. Save just the sheet with your items as CSV, or split it in two.`,
};

export const FILE_PROBLEM_MESSAGES: Record<
  FileProblem,
  { title: string; text: string }
> = {
  tooLarge: TOO_LARGE,
  'too-large': TOO_LARGE,
  // The picker also reports a workbook this way, because it is not text.
  notUtf8: {
    title: 'That isn’t a CSV UTF-8 file',
    text: `It may be a workbook, or text saved in an older format. ${SAVE_AS_CSV}`,
  },
  unreadable: UNREADABLE_FILE_MESSAGE,
  'too-many-columns': {
    title: 'That sheet has too many columns',
    text: 'Put each item on its own row, remove the columns you don’t need, and save it again.',
  },
  empty: {
    title: 'That file is empty',
    text: 'CSV holds one sheet. Open the sheet with your items before you save it.',
  },
  workbook: { title: 'That’s a workbook, not a CSV file', text: SAVE_AS_CSV },
  json: {
    title: 'That’s a JSON file, not a spreadsheet',
    text: 'If it’s a Putby backup, import it as a backup from Settings.',
  },
  markup: {
    title: 'That’s a web page or a formatted document',
    text: SAVE_AS_CSV,
  },
  'utf-16': { title: 'That file is saved as UTF-16 text', text: SAVE_AS_CSV },
  binary: {
    title: 'That’s a PDF or a picture',
    text: 'Save the original spreadsheet as “CSV UTF-8”, and choose that file.',
  },
};
