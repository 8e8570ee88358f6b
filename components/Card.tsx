import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';
import { SHADOWS } from '../theme/shadows';
import { Touchable } from './Touchable';

type CardProps = ViewProps & {
  /** False leaves the padding to `className`. */
  padded?: boolean;
  onPress?: () => void;
};

export function Card({
  padded = true,
  className,
  style,
  ...containerProps
}: CardProps) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      className={clsx('rounded-card bg-surface', padded && 'p-4', className)}
      style={[SHADOWS.resting, style]}
      {...containerProps}
    />
  );
}
