/** @jsxImportSource react */
import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../theme/colors';
import { type Tone, TONE_COLORS } from '../theme/tones';
import { Text } from './Text';

type BadgeProps = { label: string; tone?: Tone };

export function Badge({ label, tone = 'primary' }: BadgeProps) {
  const colors = useThemeColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: 12,
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
});
