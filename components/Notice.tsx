import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useThemeColors } from '../theme/colors';
import { useIsCompactLayout } from '../theme/layout';
import { type Tone, TONE_COLORS } from '../theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

type NoticeProps = {
  tone: Tone;
  icon?: LucideIcon;
  title?: string;
  text?: string;
  action?: { label: string; onPress: () => void };
  /** Sets `title` in the serif face, for a result such as "40% → 42%". */
  prominent?: boolean;
  /** Announces the notice to screen readers, for the outcome of an action. */
  announced?: boolean;
  className?: string;
};

export function Notice({
  tone,
  icon,
  title,
  text,
  action,
  prominent = false,
  announced = false,
  className,
}: NoticeProps) {
  const colors = useThemeColors();
  const isActionStacked = useIsCompactLayout();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(
    announced ? [title, text].filter(Boolean).join('. ') : undefined,
  );

  return (
    <View
      role={announced ? 'alert' : undefined}
      className={clsx(
        'rounded-2xl px-3.5',
        isActionStacked ? 'items-end' : 'flex-row items-center gap-3',
        className,
      )}
      style={{ backgroundColor: colors[background] }}
    >
      <View
        className={clsx(
          'flex-row items-center gap-3 py-3',
          isActionStacked ? 'w-full' : 'flex-1',
        )}
      >
        {icon && (
          <Icon icon={icon} color={foreground} size={prominent ? 28 : 22} />
        )}
        <View className="flex-1">
          {!!title && (
            <Text
              variant={prominent ? 'figureSmall' : 'labelStrong'}
              color={foreground}
            >
              {title}
            </Text>
          )}
          {!!text && (
            <Text variant="caption" color={foreground}>
              {text}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          className={clsx(
            'min-w-11 items-center justify-center',
            isActionStacked ? '-mt-3' : 'max-w-[35%]',
          )}
        >
          <Text variant="labelStrong" color={foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
