import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { type ColorToken, useThemeColors } from '../theme/colors';
import { MAX_FONT_SCALE } from '../theme/layout';
import { HEADING_STYLES, SANS_STYLES, TEXT_STYLES } from '../theme/typography';

/** Serif text starts large, so it scales less and a word still fits 320 pt. */
const MAX_SERIF_FONT_SCALE = 1.5;

type TextProps = NativeTextProps & {
  variant?: keyof typeof TEXT_STYLES;
  /** Overrides any text colour in `className`. */
  color?: ColorToken;
};

export function Text({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}: TextProps) {
  const colors = useThemeColors();
  return (
    <NativeText
      role={variant in HEADING_STYLES ? 'heading' : undefined}
      maxFontSizeMultiplier={
        variant in SANS_STYLES ? MAX_FONT_SCALE : MAX_SERIF_FONT_SCALE
      }
      cssInterop={textProps.className !== undefined}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
