import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useThemeColors } from '../theme/colors';
import { DURATION_MS } from '../theme/motion';
import { clampProgress, getProgressAccessibilityProps } from './progress';
import { Text } from './Text';

const STROKE_WIDTH = 12;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type ProgressRingProps = {
  /** From 0 to 1, or null when there is nothing to measure. */
  progress: number | null;
  /** The figure in the centre, such as "42%". */
  valueText: string;
  /** The accessible name. */
  label: string;
  size?: number;
};

/** Returns the largest figure that stays clear of the ring. */
function getFigureVariant(valueText: string, size: number) {
  const isLongText = valueText.length > 3;
  const isSmallRing = size < 110;
  if (isLongText && isSmallRing) return 'figureSmall';
  return isLongText || isSmallRing ? 'figure' : 'figureLarge';
}

/** A progress ring in the colours of a `HeroCard`. */
export function ProgressRing({
  progress,
  valueText,
  label,
  size = 116,
}: ProgressRingProps) {
  const colors = useThemeColors();
  const fraction = clampProgress(progress ?? 0);
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;

  const animatedFraction = useSharedValue(fraction);
  useEffect(() => {
    animatedFraction.set(
      withTiming(fraction, { duration: DURATION_MS.progress }),
    );
  }, [animatedFraction, fraction]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));

  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View
      {...getProgressAccessibilityProps(label, fraction)}
      aria-valuetext={valueText}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.heroTrack} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circleProps}
              stroke={colors.heroAccent}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <Text
        variant={getFigureVariant(valueText, size)}
        color="onHero"
        maxFontSizeMultiplier={1.1}
      >
        {valueText}
      </Text>
    </View>
  );
}
