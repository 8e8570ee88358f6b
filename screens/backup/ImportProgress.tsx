import { ProgressView } from '../common/ProgressView';

type ImportProgressProps = { isWriting: boolean; progress: number };

export function ImportProgress({ isWriting, progress }: ImportProgressProps) {
  return (
    <ProgressView
      title={isWriting ? 'Restoring your backup' : 'Checking your backup'}
      text={
        isWriting
          ? 'Keep Putby open until this finishes.'
          : 'Nothing is changed yet.'
      }
      progress={progress}
    />
  );
}
