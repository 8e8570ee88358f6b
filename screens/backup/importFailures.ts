import type { PickFileFailure } from '../../services/files/FileService';
import type { DataErrorCode } from '../../store/format/DataError';
import { BACKUP_SIZE_LIMIT_TEXT } from '../common/backup/backupText';
import { UNREADABLE_FILE_MESSAGE } from '../common/unreadableFileMessage';

export type ImportFailure = PickFileFailure | DataErrorCode;

export const IMPORT_FAILURE_MESSAGES: Record<
  ImportFailure,
  { title: string; text: string }
> = {
  tooLarge: {
    title: 'That file is too large',
    text: `A Putby backup is never over ${BACKUP_SIZE_LIMIT_TEXT}. Check that you chose the right file.`,
  },
  notUtf8: {
    title: 'That file isn’t UTF-8 text',
    text: 'It’s another kind of file, or another app has saved over it. Choose the file that Putby exported.',
  },
  unreadable: UNREADABLE_FILE_MESSAGE,
  notBackup: {
    title: 'That isn’t a Putby backup',
    text: 'Look for a file whose name starts with “putby-backup”.',
  },
  truncated: {
    title: 'That backup is incomplete',
    text: 'Part of the file is missing, or it has been edited. Download or copy it again, or choose an earlier backup.',
  },
  corrupt: {
    title: 'That backup is damaged',
    text: 'Some of what it holds can’t be read. Try another copy, or an earlier backup.',
  },
  newerVersion: {
    title: 'That backup is from a newer Putby',
    text: 'Update Putby on this phone, then try again.',
  },
};
