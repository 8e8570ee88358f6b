import { ActivityIndicator, View } from 'react-native';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useThemeColors } from '../../theme/colors';

export function ScannerProgress({ label }: { label: string }) {
  const colors = useThemeColors();
  useAnnouncement(label);
  return (
    <View className="min-h-24 flex-1 items-center justify-center px-gutter">
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-busy
        className="flex-row items-center gap-3 rounded-card bg-scrim/90 px-5 py-4"
      >
        <ActivityIndicator aria-hidden color={colors.heroAccent} />
        <Text variant="bodyStrong" color="onHero" className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
