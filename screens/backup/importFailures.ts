import { t } from '@lingui/core/macro';
import type { PickFileFailure } from '../../services/files/FileService';
import type { DataErrorCode } from '../../store/format/DataError';
import { MAX_BACKUP_MEGABYTES } from '../common/backup/backupText';
import { getUnreadableFileMessage } from '../common/unreadableFileMessage';

export type ImportFailure = PickFileFailure | DataErrorCode;

export const getImportFailureMessages = (): Record<
  ImportFailure,
  { title: string; text: string }
> => ({
  tooLarge: {
    title: t`That file is too large`,
    text: t`A Putby backup is never over ${{ maxSize: MAX_BACKUP_MEGABYTES }} MB. Check that you chose the right file.`,
  },
  notUtf8: {
    title: t`That file isn’t UTF-8 text`,
    text: t`It’s another kind of file, or another app has saved over it. Choose the file that Putby exported.`,
  },
  unreadable: getUnreadableFileMessage(),
  notBackup: {
    title: t`That isn’t a Putby backup`,
    text: t`Look for a file whose name starts with “putby-backup”.`,
  },
  truncated: {
    title: t`That backup is incomplete`,
    text: t`Part of the file is missing, or it has been edited. Download or copy it again, or choose an earlier backup.`,
  },
  corrupt: {
    title: t`That backup is damaged`,
    text: t`Some of what it holds can’t be read. Try another copy, or an earlier backup.`,
  },
  newerVersion: {
    title: t`That backup is from a newer Putby`,
    text: t`Update Putby on this phone, then try again.`,
  },
});
