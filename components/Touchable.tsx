import { clsx } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: a button role, a 44 pt minimum height, and dimming while pressed or disabled. */
export function Touchable({
  role = 'button',
  className,
  ...pressableProps
}: PressableProps) {
  const isDimmed = pressableProps.disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role={role}
      className={clsx(
        'min-h-11 active:opacity-60',
        isDimmed && 'opacity-40',
        className,
      )}
      {...pressableProps}
    />
  );
}
