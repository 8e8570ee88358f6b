import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { useThemeColors } from '../theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: {
    className: 'border border-border bg-surface',
    color: 'textPrimary',
  },
  text: { className: '', color: 'primary' },
  danger: { className: 'bg-danger', color: 'onDanger' },
  dangerText: { className: '', color: 'danger' },
} as const;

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
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-[26px] px-4 py-2',
        variantClassName,
        className,
      )}
      style={size === 'regular' && { minHeight: 52 }}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!busy && icon && <Icon icon={icon} color={color} />}
      <Text variant="button" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
