import {
  MAX_SPREADSHEET_BYTES,
  MAX_SPREADSHEET_COLUMN_COUNT,
  MAX_SPREADSHEET_ROW_COUNT,
  MAX_UNPACKED_WORKBOOK_BYTES,
} from '../../domain/limits';
import type { FileErrorCode } from '../../domain/spreadsheet/types';
import { formatNumber } from '../../i18n/numbers';
import { getUnreadableFileMessage } from '../common/unreadableFileMessage';

export type FileProblem = FileErrorCode | 'tooLarge' | 'unreadable';

const MEGABYTE = 1024 ** 2;

export function describeFileProblem(problem: FileProblem): {
  title: string;
  text: string;
} {
  switch (problem) {
    case 'tooLarge':
      return {
        title: 'That file is too large',
        text: `Putby reads files up to ${MAX_SPREADSHEET_BYTES / MEGABYTE} MB. Copy just your items into a new workbook, without pictures.`,
      };
    case 'too-large':
      return {
        title: 'That workbook holds too much',
        text: `Putby reads up to ${MAX_UNPACKED_WORKBOOK_BYTES / MEGABYTE} MB of cells once unpacked. Copy just your items into a new workbook.`,
      };
    case 'too-many-rows':
      return {
        title: 'That file has too many rows',
        text: `Putby reads up to ${formatNumber(MAX_SPREADSHEET_ROW_COUNT)} rows. Delete anything far below your items, or split the file in two.`,
      };
    case 'too-many-columns':
      return {
        title: 'That sheet has too many columns',
        text: `Putby reads up to ${MAX_SPREADSHEET_COLUMN_COUNT} columns. Put each item on its own row, and delete the columns you don’t need.`,
      };
    case 'empty':
      return {
        title: 'That file is empty',
        text: 'Choose a file that has your items in it, one on each row.',
      };
    case 'not-utf-8':
      return {
        title: 'That file isn’t UTF-8 text',
        text: 'Open it in your spreadsheet app, save it as an Excel workbook (.xlsx), and choose that file.',
      };
    case 'invalid-workbook':
      return {
        title: 'That workbook can’t be opened',
        text: 'It may be damaged or have a password. Save it again as an Excel workbook (.xlsx), with no password.',
      };
    case 'unreadable':
      return getUnreadableFileMessage();
  }
}
