import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { useIsLargeText } from '../theme/layout';
import { Card } from './Card';
import { Text } from './Text';

type StatCardProps = {
  label: string;
  labelColor?: ColorToken;
  value: string;
  unit?: string;
  caption?: string;
  onPress?: () => void;
};

/** One figure of a `StatRow`, read by screen readers as a single element. */
export function StatCard({
  label,
  labelColor,
  value,
  unit,
  caption,
  onPress,
}: StatCardProps) {
  const isLargeText = useIsLargeText();
  const figure = unit ? `${value} ${unit}` : value;
  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={[label, figure, caption].filter(Boolean).join(', ')}
      onPress={onPress}
      padded={false}
      className={clsx('gap-0.5 py-3 pl-3 pr-1.5', !isLargeText && 'flex-1')}
    >
      <Text variant="smallStrong" color={labelColor}>
        {label}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Text variant="figure" className="shrink">
          {value}
        </Text>
        {!!unit && <Text variant="smallStrong">{unit}</Text>}
      </View>
      {!!caption && (
        <Text variant="small" color="textSecondary">
          {caption}
        </Text>
      )}
    </Card>
  );
}

/** Lays out `StatCard`s side by side, or stacked at large text sizes. */
export function StatRow({ children }: PropsWithChildren) {
  const isLargeText = useIsLargeText();
  return (
    <View className={clsx('gap-2', !isLargeText && 'flex-row')}>
      {children}
    </View>
  );
}
