import { t } from '@lingui/core/macro';
import { ProgressView } from '../common/ProgressView';

type ImportProgressProps = { isWriting: boolean; progress: number };

export function ImportProgress({ isWriting, progress }: ImportProgressProps) {
  return (
    <ProgressView
      title={isWriting ? t`Restoring your backup` : t`Checking your backup`}
      text={
        isWriting
          ? t`Keep Putby open until this finishes.`
          : t`Nothing is changed yet.`
      }
      progress={progress}
    />
  );
}
