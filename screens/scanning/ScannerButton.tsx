import { clsx } from 'clsx';
import type { ButtonProps } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

type ScannerButtonProps = Pick<
  ButtonProps,
  'label' | 'onPress' | 'icon' | 'disabled'
> & { isPrimary?: boolean };

/** A button for the scanner, which is dark in both colour schemes. */
export function ScannerButton({
  label,
  icon,
  isPrimary = false,
  onPress,
  disabled,
}: ScannerButtonProps) {
  const color = isPrimary ? 'scrim' : 'onHero';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-[26px] py-4',
        icon ? 'px-5' : 'px-2',
        isPrimary ? 'bg-hero-accent' : 'bg-on-hero/15',
      )}
    >
      {icon && <Icon icon={icon} color={color} />}
      <Text variant="button" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
