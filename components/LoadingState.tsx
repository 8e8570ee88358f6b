import { ActivityIndicator, View } from 'react-native';
import { useThemeColors } from '../theme/colors';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function LoadingState({ label }: { label: string }) {
  const colors = useThemeColors();
  useAnnouncement(label);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      className="grow items-center justify-center gap-3 p-6"
    >
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text color="textSecondary" className="text-center">
        {label}
      </Text>
    </View>
  );
}
