import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

/** Groups rows on a card and clips the last row's divider. */
export function RowGroup({
  children,
  className,
}: PropsWithChildren<{ className?: string }>) {
  return (
    <Card padded={false} className={className}>
      <View className="my-1 overflow-hidden px-4">
        <View className="-mb-px">{children}</View>
      </View>
    </Card>
  );
}
