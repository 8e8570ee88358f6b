import { t } from '@lingui/core/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

type StackHeaderProps = {
  title?: string;
  /** Shows a back button at the start. */
  onBack?: () => void;
  /** Shows a close button at the end. */
  onClose?: () => void;
  /** One `IconButton`, shown opposite the back or close button. */
  action?: ReactNode;
};

export function StackHeader({
  title,
  onBack,
  onClose,
  action,
}: StackHeaderProps) {
  return (
    <View className="flex-row items-center gap-2 px-gutter pb-2.5 pt-1">
      <View className="min-h-11 min-w-11">
        {onBack && (
          <IconButton icon={ChevronLeft} label={t`Back`} onPress={onBack} />
        )}
        {onClose && action}
      </View>
      <View className="flex-1">
        {!!title && (
          <Text variant="section" numberOfLines={2} className="text-center">
            {title}
          </Text>
        )}
      </View>
      <View className="min-w-11">
        {onClose ? (
          <IconButton icon={X} label={t`Close`} onPress={onClose} />
        ) : (
          action
        )}
      </View>
    </View>
  );
}
