import { View } from 'react-native';
import { EmptyView } from '../../components/EmptyView';
import { JarShelf } from '../../components/JarShelf';
import { ProgressBar } from '../../components/ProgressBar';
import { useAnnouncement } from '../../components/useAnnouncement';

type ImportProgressProps = { isWriting: boolean; progress: number };

export function ImportProgress({ isWriting, progress }: ImportProgressProps) {
  const title = isWriting ? 'Restoring your backup' : 'Checking your backup';
  useAnnouncement(title);
  return (
    <View className="grow justify-center">
      <EmptyView
        illustration={<JarShelf />}
        title={title}
        text={
          isWriting
            ? 'Keep Putby open until this finishes.'
            : 'Nothing is changed yet.'
        }
      >
        <ProgressBar label={title} progress={progress} />
      </EmptyView>
    </View>
  );
}
