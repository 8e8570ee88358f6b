import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorToken, useThemeColors } from '../theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Appearance = {
  color: ColorToken;
  background?: ColorToken;
  border?: ColorToken;
};

const VARIANTS = {
  primary: { color: 'onPrimary', background: 'primary' },
  secondary: { color: 'textPrimary', background: 'surface', border: 'border' },
  text: { color: 'primary' },
  danger: { color: 'onDanger', background: 'danger' },
  dangerText: { color: 'danger' },
} satisfies Record<string, Appearance>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `regular` is 52 pt high and `compact` is 44 pt high. */
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  /** Positions the button. Its own styles take precedence. */
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  busy = false,
  disabled = false,
  'aria-label': accessibleName = label,
  className,
}: ButtonProps) {
  const colors = useThemeColors();
  const { color, background, border }: Appearance = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={className}
      style={[
        styles.button,
        size === 'regular' && styles.regular,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!busy && icon && <Icon icon={icon} color={color} />}
      <Text variant="button" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: 26,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  regular: { minHeight: 52 },
  label: { flexShrink: 1, textAlign: 'center' },
});
