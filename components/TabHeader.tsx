import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../theme/layout';
import { Text } from './Text';

type TabHeaderProps = {
  title: string;
  caption?: string;
  /** One or two `IconButton`s. */
  actions?: ReactNode;
};

export function TabHeader({ title, caption, actions }: TabHeaderProps) {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row items-center gap-2 px-gutter pb-2.5 pt-1">
      <View className="flex-1">
        {!!caption && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
        <Text
          variant={isLargeText ? 'subtitle' : 'title'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </Text>
      </View>
      {actions && <View className="flex-row gap-2">{actions}</View>}
    </View>
  );
}
