import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { useIsLargeText } from '../theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ListRowProps = AccessibilityProps & {
  title: string;
  titleColor?: ColorToken;
  struckThrough?: boolean;
  /** Follows the title and wraps under it. */
  badge?: ReactNode;
  caption?: string;
  /** An icon tile or a mark. */
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorToken;
  valueCaption?: string;
  /** Non-interactive content after the text, such as a badge. */
  trailing?: ReactNode;
  /** A small state mark that stays at the end of the row at large text sizes. */
  indicator?: ReactNode;
  /** A control before the row's touch target, such as a `Checkbox`. */
  leadingControl?: ReactNode;
  /** A control after the row's touch target, such as a `NumberStepper`. */
  control?: ReactNode;
  /** Full-width content under the text, such as a `ProgressBar`. */
  children?: ReactNode;
  chevron?: boolean;
  divider?: boolean;
  onPress?: () => void;
  disabled?: boolean;
};

export function ListRow({
  title,
  titleColor,
  struckThrough = false,
  badge,
  caption,
  leading,
  value,
  valueColor,
  valueCaption,
  trailing,
  indicator,
  leadingControl,
  control,
  children,
  chevron = false,
  divider = true,
  ...targetProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const Target = targetProps.onPress ? Touchable : View;
  const alignment = valueCaption ? 'items-end' : 'items-center';
  const isControlStacked = isLargeText && !!control;

  return (
    <View
      className={clsx(
        !isControlStacked && 'flex-row items-center gap-2',
        divider && 'border-b border-border',
      )}
    >
      <View
        className={clsx('flex-row items-center', !isControlStacked && 'flex-1')}
      >
        {leadingControl}
        <Target
          className="min-h-11 flex-1 flex-row items-center gap-3 py-[11px]"
          {...targetProps}
        >
          {leading}
          <View className="flex-1 gap-1.5">
            <View
              className={
                isLargeText ? 'items-start' : clsx('flex-row gap-3', alignment)
              }
            >
              <View className={isLargeText ? 'w-full' : 'flex-1'}>
                <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
                  <Text
                    variant="bodyStrong"
                    color={struckThrough ? 'textSecondary' : titleColor}
                    className={clsx('shrink', struckThrough && 'line-through')}
                  >
                    {title}
                  </Text>
                  {badge}
                </View>
                <RowCaption text={caption} />
              </View>
              {!!(value || valueCaption) && (
                <View className={clsx(!isLargeText && 'max-w-[42%] items-end')}>
                  {!!value && (
                    <Text
                      variant="bodyStrong"
                      color={valueColor}
                      className={clsx(!isLargeText && 'text-right')}
                    >
                      {value}
                    </Text>
                  )}
                  <RowCaption text={valueCaption} />
                </View>
              )}
              {trailing}
            </View>
            {children}
          </View>
          {indicator}
          {chevron && (
            <Icon icon={ChevronRight} color="textSecondary" size={18} />
          )}
        </Target>
      </View>
      {control && (
        <View className={clsx(isControlStacked && 'items-end pb-2')}>
          {control}
        </View>
      )}
    </View>
  );
}

function RowCaption({ text }: { text?: string }) {
  if (!text) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {text}
    </Text>
  );
}
