import { clsx } from 'clsx';
import { View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { joinLabels } from '../../i18n/lists';
import { formatPercent } from '../../i18n/numbers';
import { useIsLargeText } from '../../theme/layout';
import { useIsNarrow } from './useIsNarrow';

export const BAR_COUNT = 6;
const MAX_BAR_HEIGHT = 68;
const MIN_BAR_HEIGHT = 6;
/** The top of the scale is at least this, so that a small reserve does not look full. */
const MIN_SCALE_PROGRESS = 0.25;

export type Bar = {
  label: string;
  progress: number | null;
  /** Names what changed since the previous bar. A line is drawn between the two. */
  mark?: string;
};

function BarRows({ bars }: { bars: Bar[] }) {
  return bars.map(({ label, progress, mark }, index) => (
    <View key={index} className="gap-1">
      {!!mark && <View className="my-1 h-0.5 bg-warning" />}
      <View className="flex-row justify-between">
        <Text variant="small" color="textSecondary">
          {label}
        </Text>
        <Text variant="smallStrong">{formatPercent(progress)}</Text>
      </View>
      <ProgressBar progress={progress ?? 0} />
    </View>
  ));
}

/** Draws `bars` with the last one emphasised, then an outline for each week still to come. */
function BarColumns({ bars }: { bars: Bar[] }) {
  const isNarrow = useIsNarrow();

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
            {!!bar?.mark && (
              <View className="absolute -left-px bottom-0 top-0 w-0.5 rounded-full bg-warning" />
            )}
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

export function WeekBars({ bars }: { bars: Bar[] }) {
  const Bars = useIsLargeText() ? BarRows : BarColumns;
  const barTexts = bars.flatMap(bar => [
    ...(bar.mark ? [bar.mark] : []),
    `${bar.label} ${formatPercent(bar.progress)}`,
  ]);
  return (
    <View role="img" aria-label={joinLabels(barTexts)} className="gap-2">
      <Bars bars={bars} />
    </View>
  );
}
