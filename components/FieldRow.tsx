import { clsx } from 'clsx';
import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../theme/layout';

/** Lays out fields in equal columns, or stacked at large text sizes. */
export function FieldRow({ children }: PropsWithChildren) {
  const isLargeText = useIsLargeText();
  return (
    <View className={clsx('gap-3', !isLargeText && 'flex-row')}>
      {Children.map(
        children,
        child =>
          child && (
            <View className={clsx(!isLargeText && 'flex-1')}>{child}</View>
          ),
      )}
    </View>
  );
}
