import { View } from 'react-native';
import { EmptyView } from '../../components/EmptyView';
import { JarShelf } from '../../components/JarShelf';
import { ProgressBar } from '../../components/ProgressBar';
import { useAnnouncement } from '../../components/useAnnouncement';

type ProgressViewProps = { title: string; text: string; progress: number };

/** The body of a screen while a long task runs. */
export function ProgressView({ title, text, progress }: ProgressViewProps) {
  useAnnouncement(title);
  return (
    <View className="grow justify-center">
      <EmptyView illustration={<JarShelf />} title={title} text={text}>
        <ProgressBar label={title} progress={progress} />
      </EmptyView>
    </View>
  );
}
