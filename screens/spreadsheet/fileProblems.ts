import { t } from '@lingui/core/macro';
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
        title: t`That file is too large`,
        text: t`Putby reads files up to ${{ size: MAX_SPREADSHEET_BYTES / MEGABYTE }} MB. Copy just your items into a new workbook, without pictures.`,
      };
    case 'too-large':
      return {
        title: t`That workbook holds too much`,
        text: t`Putby reads up to ${{ size: MAX_UNPACKED_WORKBOOK_BYTES / MEGABYTE }} MB of cells once unpacked. Copy just your items into a new workbook.`,
      };
    case 'too-many-rows':
      return {
        title: t`That file has too many rows`,
        text: t`Putby reads up to ${{ rowCount: formatNumber(MAX_SPREADSHEET_ROW_COUNT) }} rows. Delete anything far below your items, or split the file in two.`,
      };
    case 'too-many-columns':
      return {
        title: t`That sheet has too many columns`,
        text: t`Putby reads up to ${{ columnCount: MAX_SPREADSHEET_COLUMN_COUNT }} columns. Put each item on its own row, and delete the columns you don’t need.`,
      };
    case 'empty':
      return {
        title: t`That file is empty`,
        text: t`Choose a file that has your items in it, one on each row.`,
      };
    case 'not-utf-8':
      return {
        title: t`That file isn’t UTF-8 text`,
        text: t`Open it in your spreadsheet app, save it as an Excel workbook (.xlsx), and choose that file.`,
      };
    case 'invalid-workbook':
      return {
        title: t`That workbook can’t be opened`,
        text: t`It may be damaged or have a password. Save it again as an Excel workbook (.xlsx), with no password.`,
      };
    case 'unreadable':
      return getUnreadableFileMessage();
  }
}
