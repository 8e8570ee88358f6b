import { clsx } from 'clsx';
import { useWindowDimensions, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatPercent } from '../../domain/format/numbers';
import { useFontScale, useIsLargeText } from '../../theme/layout';

export const BAR_COUNT = 6;
const MAX_BAR_HEIGHT = 68;
const MIN_BAR_HEIGHT = 6;
/** The top of the scale is at least this, so that a small reserve does not look full. */
const MIN_SCALE_PROGRESS = 0.25;
/** In a narrower window, at normal text size, "28 Dec" does not fit under a bar. */
const MIN_ONE_LINE_WINDOW_WIDTH = 360;

export type Bar = { label: string; progress: number | null };

function BarRows({ bars }: { bars: Bar[] }) {
  return bars.map(({ label, progress }, index) => (
    <View key={index} className="gap-1">
      <View className="flex-row justify-between">
        <Text variant="smallStrong">{formatPercent(progress)}</Text>
        <Text variant="small" color="textSecondary">
          {label}
        </Text>
      </View>
      <ProgressBar progress={progress ?? 0} />
    </View>
  ));
}

/** Draws `bars` with the last one emphasised, then an outline for each week still to come. */
export function WeekBars({ bars }: { bars: Bar[] }) {
  const isLargeText = useIsLargeText();
  const isNarrow =
    useWindowDimensions().width / useFontScale() < MIN_ONE_LINE_WINDOW_WIDTH;
  if (isLargeText) return <BarRows bars={bars} />;

  const scaleProgress = Math.max(
    MIN_SCALE_PROGRESS,
    ...bars.map(bar => bar.progress ?? 0),
  );
  const getHeight = (progress: number | null) =>
    Math.max(
      MIN_BAR_HEIGHT,
      (MAX_BAR_HEIGHT * (progress ?? 0)) / scaleProgress,
    );

  return (
    <View className="-mx-1 flex-row">
      {Array.from({ length: BAR_COUNT }, (_, index) => {
        const bar = bars[index];
        const isLast = index === bars.length - 1;
        return (
          <View key={index} className="flex-1 gap-1">
            <View
              className="justify-end gap-1"
              style={{ height: MAX_BAR_HEIGHT + 24 }}
            >
              {bar && (
                <Text
                  variant={isLast ? 'badge' : 'small'}
                  color={isLast ? 'textPrimary' : 'textSecondary'}
                  className="text-center"
                >
                  {formatPercent(bar.progress)}
                </Text>
              )}
              <View
                className={clsx(
                  'mx-1 rounded-[9px]',
                  !bar && 'border-[1.5px] border-dashed border-border',
                  bar && (isLast ? 'bg-primary' : 'bg-primary-subtle'),
                )}
                style={{
                  height: bar ? getHeight(bar.progress) : MAX_BAR_HEIGHT,
                }}
              />
            </View>
            {bar && (
              <Text
                variant="small"
                color="textSecondary"
                className="text-center"
              >
                {isNarrow ? bar.label.replace(' ', '\n') : bar.label}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
