import type { PropsWithChildren } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, ThemeColorsContext } from './colors';
import { FontScaleContext, MAX_FONT_SCALE } from './layout';

/** Subscribes once to the system's colour scheme and font scale, which nearly every view reads. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <ThemeColorsContext value={colors}>
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </ThemeColorsContext>
  );
}
