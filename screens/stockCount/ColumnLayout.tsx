import { clsx } from 'clsx';
import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useIsStacked } from './columns';

/** Gives the headings and every row the same column widths. */
export function ColumnLayout({ children }: PropsWithChildren) {
  const isStacked = useIsStacked();
  return (
    <View className={clsx('flex-row gap-2', !isStacked && 'ml-auto w-[176px]')}>
      {Children.map(children, child => (
        <View className="flex-1">{child}</View>
      ))}
    </View>
  );
}
