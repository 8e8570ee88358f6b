/** @jsxImportSource react */
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../theme/colors';
import { FIELD_RADIUS } from '../theme/layout';
import { type Tone, TONE_COLORS } from '../theme/tones';
import { Icon } from './Icon';

type IconTileProps = {
  icon: LucideIcon;
  tone: Tone;
  /** Side length in points. */
  size?: number;
};

export function IconTile({ icon, tone, size = 44 }: IconTileProps) {
  const colors = useThemeColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: FIELD_RADIUS,
  },
});
