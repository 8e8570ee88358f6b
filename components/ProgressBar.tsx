import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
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

type Width = `${number}%`;
type FillProps = { width: Width; backgroundColor: string };

/** Mounts at the first change of `width`, so a keyframe animation stands in for that transition. */
function AnimatedFill({
  initialWidth,
  ...fillStyle
}: FillProps & { initialWidth: Width }) {
  const transitionStyle = useTransitionStyle('width', DURATION_MS.progress);
  const entranceStyle = {
    animationName: { from: { width: initialWidth } },
    animationDuration: transitionStyle.transitionDuration,
    animationTimingFunction: transitionStyle.transitionTimingFunction,
  };
  return (
    <Animated.View
      style={[styles.fill, fillStyle, transitionStyle, entranceStyle]}
    />
  );
}

function StaticFill(fillStyle: FillProps) {
  return <View cssInterop={false} style={[styles.fill, fillStyle]} />;
}

/** An animated view costs several plain ones, and most bars never change. */
function LazilyAnimatedFill(fillProps: FillProps) {
  const [initialWidth] = useState(fillProps.width);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && fillProps.width !== initialWidth) setHasChanged(true);
  return hasChanged ? (
    <AnimatedFill {...fillProps} initialWidth={initialWidth} />
  ) : (
    <StaticFill {...fillProps} />
  );
}

export function ProgressBar({
  progress,
  color = 'primary',
  label,
  animationKey,
  className,
}: ProgressBarProps) {
  const colors = useThemeColors();
  const Fill = animationKey === undefined ? StaticFill : LazilyAnimatedFill;
  return (
    <View
      cssInterop={className !== undefined}
      className={className}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
      {...(label ? getProgressAccessibilityProps(label, progress) : {})}
    >
      <Fill
        key={animationKey}
        width={`${clampProgress(progress) * 100}%`}
        backgroundColor={colors[color]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: 3 },
  fill: { height: '100%', borderRadius: 3 },
});
