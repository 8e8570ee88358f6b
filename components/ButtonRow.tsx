import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Lays out buttons side by side, or stacked when their labels do not fit one line. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        child => child && <View className="max-w-full grow">{child}</View>,
      )}
    </View>
  );
}
