import { clsx } from 'clsx';
import { View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { type ColorToken, useThemeColors } from '../theme/colors';
import { DURATION_MS, useTransitionStyle } from '../theme/motion';
import { clampProgress, getProgressAccessibilityProps } from './progress';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  color?: ColorToken;
  /** The accessible name. Omit it when adjacent text states the value. */
  label?: string;
  /**
   * Identifies what the bar measures, such as an item id. The bar animates only
   * between values with the same key, so a recycled list row does not animate.
   */
  animationKey?: string;
  className?: string;
};

function AnimatedFill({ style }: { style: ViewStyle }) {
  const transitionStyle = useTransitionStyle('width', DURATION_MS.progress);
  return <Animated.View style={[style, transitionStyle]} />;
}

export function ProgressBar({
  progress,
  color = 'primary',
  label,
  animationKey,
  className,
}: ProgressBarProps) {
  const colors = useThemeColors();
  const Fill = animationKey === undefined ? View : AnimatedFill;
  return (
    <View
      className={clsx(
        'h-1.5 overflow-hidden rounded-full bg-surface-muted',
        className,
      )}
      {...(label ? getProgressAccessibilityProps(label, progress) : {})}
    >
      <Fill
        key={animationKey}
        style={{
          width: `${clampProgress(progress) * 100}%`,
          height: '100%',
          borderRadius: 3,
          backgroundColor: colors[color],
        }}
      />
    </View>
  );
}
