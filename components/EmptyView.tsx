import type { ReactNode } from 'react';
import { View } from 'react-native';
import { JarShelf } from './JarShelf';
import { Text } from './Text';

type EmptyViewProps = {
  title: string;
  text?: string;
  /** Replaces the nearly empty shelf; null shows no illustration. */
  illustration?: ReactNode;
  /** Buttons for the next step, stacked at full width. */
  children?: ReactNode;
};

export function EmptyView({
  title,
  text,
  illustration = <JarShelf variant="empty" />,
  children,
}: EmptyViewProps) {
  return (
    <View className="gap-5 py-6">
      {illustration && <View className="items-center">{illustration}</View>}
      <View className="gap-2">
        <Text variant="subtitle" className="text-center">
          {title}
        </Text>
        {!!text && (
          <Text color="textSecondary" className="px-3 text-center">
            {text}
          </Text>
        )}
      </View>
      {children && <View className="gap-2.5">{children}</View>}
    </View>
  );
}
