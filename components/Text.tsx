import { clsx } from 'clsx';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { type ColorToken, useThemeColors } from '../theme/colors';
import { MAX_FONT_SCALE } from '../theme/layout';

/** Serif text starts large, so it scales less and a word still fits 320 pt. */
const MAX_SERIF_FONT_SCALE = 1.5;

const HEADING_CLASSES = {
  title: 'font-display text-[30px] leading-[36px] tracking-[-0.4px]',
  headline: 'font-display text-[26px] leading-[32px] tracking-[-0.2px]',
  subtitle: 'font-display text-[22px] leading-[27px]',
  section: 'font-display text-[19px] leading-[25px]',
};

const FIGURE_CLASSES = {
  figureHero: 'font-display text-[52px] leading-[62px]',
  figureLarge: 'font-display text-[30px] leading-[36px]',
  figure: 'font-display text-[24px] leading-[29px]',
  figureSmall: 'font-display text-[22px] leading-[27px]',
};

const SANS_CLASSES = {
  body: 'font-sans-medium text-[15px] leading-[21px]',
  bodyStrong: 'font-sans-semibold text-[15px] leading-[20px]',
  button: 'font-sans-bold text-[15px] leading-[20px]',
  control: 'font-sans-semibold text-[14px] leading-[18px]',
  caption: 'font-sans-medium text-[13px] leading-[18px]',
  label: 'font-sans-semibold text-[13px] leading-[18px]',
  labelStrong: 'font-sans-bold text-[13px] leading-[18px]',
  small: 'font-sans-medium text-[12px] leading-[16px]',
  smallStrong: 'font-sans-semibold text-[12px] leading-[16px]',
  badge: 'font-sans-bold text-[12px] leading-[16px]',
  overline:
    'font-sans-bold text-[12px] uppercase leading-[16px] tracking-[0.5px]',
  tab: 'font-sans-semibold text-[11px] leading-[14px]',
};

const VARIANT_CLASSES = {
  ...HEADING_CLASSES,
  ...FIGURE_CLASSES,
  ...SANS_CLASSES,
};

type TextProps = NativeTextProps & {
  variant?: keyof typeof VARIANT_CLASSES;
  /** Overrides any text colour in `className`. */
  color?: ColorToken;
};

export function Text({
  variant = 'body',
  color = 'textPrimary',
  className,
  style,
  ...textProps
}: TextProps) {
  const colors = useThemeColors();
  return (
    <NativeText
      role={variant in HEADING_CLASSES ? 'heading' : undefined}
      maxFontSizeMultiplier={
        variant in SANS_CLASSES ? MAX_FONT_SCALE : MAX_SERIF_FONT_SCALE
      }
      className={clsx(VARIANT_CLASSES[variant], className)}
      style={[{ color: colors[color] }, style]}
      {...textProps}
    />
  );
}
