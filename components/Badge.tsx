import { View } from 'react-native';
import { useThemeColors } from '../theme/colors';
import { type Tone, TONE_COLORS } from '../theme/tones';
import { Text } from './Text';

type BadgeProps = { label: string; tone?: Tone };

export function Badge({ label, tone = 'primary' }: BadgeProps) {
  const colors = useThemeColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      className="max-w-full rounded-xl px-2 py-[3px]"
      style={{ backgroundColor: colors[background] }}
    >
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </View>
  );
}
