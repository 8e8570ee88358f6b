import { t } from '@lingui/core/macro';

export const getUnreadableFileMessage = () => ({
  title: t`That file couldn’t be opened`,
  text: t`If it’s in cloud storage, download it to this phone first, then try again.`,
});
