import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { SHADOWS } from '../theme/shadows';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { className: 'bg-surface', color: 'textPrimary' },
  primary: { className: 'bg-primary', color: 'onPrimary' },
  plain: { className: '', color: 'textSecondary' },
  overlay: { className: 'bg-scrim/60', color: 'onHero' },
} as const;

type IconButtonProps = {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `overlay` is for a camera preview. */
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  disabled,
}: IconButtonProps) {
  const { className, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        className,
      )}
      style={variant === 'surface' && SHADOWS.resting}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}
