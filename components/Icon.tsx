/** @jsxImportSource react */
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { type ColorToken, useThemeColors } from '../theme/colors';

type IconProps = {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
};

/** A decorative icon, hidden from screen readers. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = 20,
  strokeWidth = 2,
}: IconProps) {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
});
