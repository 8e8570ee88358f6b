import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Text } from '../../components/Text';
import type { Forecast } from '../../domain/reserve/forecast';
import { formatShortMonth } from '../../i18n/dates';
import { formatPercent } from '../../i18n/numbers';
import { type ColorToken, useThemeColors } from '../../theme/colors';
import { GUTTER, useIsLargeText } from '../../theme/layout';
import { useShopDate } from '../common/forecast/useShopDate';

const HEIGHT = 132;
const DOT_RADIUS = 6;
const LABEL_WIDTH = 76;
/** A slower current plan is cut off at this multiple of the trial plan's length. */
const MAX_LENGTH_RATIO = 4;
const MOVE_COMMAND = 'M' as const;
const LINE_COMMAND = 'L' as const;

type ProjectionChartProps = { trial: Forecast; current: Forecast };

const countShops = (forecast: Forecast) => forecast.projection.length - 1;
const getProgress = (forecast: Forecast, shopNumber: number) =>
  forecast.projection[shopNumber]?.progress ?? 0;

function AxisLabel({
  text,
  color = 'onHeroMuted',
}: {
  text: string;
  color?: ColorToken;
}) {
  return (
    <Text variant="small" color={color}>
      {text}
    </Text>
  );
}

/** Draws reserve progress under the trial budget, over the current plan as a dashed line. */
export function ProjectionChart({ trial, current }: ProjectionChartProps) {
  const colors = useThemeColors();
  const getShopDate = useShopDate();
  const isLargeText = useIsLargeText();
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth - 4 * GUTTER);

  const isComparing =
    trial.weeklyExtraBudget !== current.weeklyExtraBudget &&
    current.status !== 'noBudget';
  const trialEnd = countShops(trial);
  const currentEnd = isComparing
    ? Math.min(countShops(current), trialEnd * MAX_LENGTH_RATIO)
    : trialEnd;
  const axisEnd = Math.max(trialEnd, currentEnd, 1);
  const isCurrentCutOff =
    currentEnd > trialEnd && currentEnd < countShops(current);
  const innerEnd = Math.min(trialEnd, currentEnd);

  const getX = (shopNumber: number) =>
    DOT_RADIUS + ((width - 2 * DOT_RADIUS) * shopNumber) / axisEnd;
  const getY = (progress: number) =>
    DOT_RADIUS + (HEIGHT - 2 * DOT_RADIUS) * (1 - progress);
  const createPath = (forecast: Forecast, lastShopNumber: number) =>
    forecast.projection
      .slice(0, lastShopNumber + 1)
      .map(
        (point, index) =>
          `${index === 0 ? MOVE_COMMAND : LINE_COMMAND}${getX(index).toFixed(1)} ${getY(point.progress ?? 0).toFixed(1)}`,
      )
      .join('');
  const renderMonth = (shopNumber: number) => (
    <AxisLabel
      text={formatShortMonth(getShopDate(shopNumber))}
      color={shopNumber === trial.weekCount ? 'heroAccent' : 'onHeroMuted'}
    />
  );

  const trialPath = createPath(trial, trialEnd);
  const startProgress = getProgress(trial, 0);
  const endProgress = getProgress(trial, trialEnd);
  const innerLabelLeft = Math.min(
    Math.max(getX(innerEnd) - LABEL_WIDTH / 2, LABEL_WIDTH / 2),
    width - 2 * LABEL_WIDTH,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t`Your reserve goes from ${{ startPercent: formatPercent(startProgress) }} now to ${{ endPercent: formatPercent(endProgress) }} in ${{ month: formatShortMonth(getShopDate(trialEnd)) }}`}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      className="mt-2"
    >
      <AxisLabel
        text={
          trial.projectedKind === 'supply' ? t`Supplies goal` : t`Food goal`
        }
      />
      <Svg width={width} height={HEIGHT}>
        <Line
          x1={0}
          x2={width}
          y1={getY(1)}
          y2={getY(1)}
          stroke={colors.onHeroMuted}
          strokeOpacity={0.35}
          strokeDasharray={[3, 4]}
        />
        <Path
          d={`${trialPath}V${HEIGHT}H${getX(0)}Z`}
          fill={colors.heroAccent}
          fillOpacity={0.14}
        />
        {isComparing && (
          <Path
            d={createPath(current, currentEnd)}
            fill="none"
            stroke={colors.onHeroMuted}
            strokeWidth={2}
            strokeDasharray={[5, 5]}
          />
        )}
        <Path
          d={trialPath}
          fill="none"
          stroke={colors.heroAccent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={getX(0)}
          cy={getY(startProgress)}
          r={DOT_RADIUS - 1}
          fill={colors.onHero}
        />
        {trial.status === 'onTrack' && (
          <Circle
            cx={getX(trialEnd)}
            cy={getY(endProgress)}
            r={DOT_RADIUS}
            fill={colors.heroAccent}
          />
        )}
      </Svg>
      <View className="mt-1.5 flex-row justify-between">
        <AxisLabel text={t`Now`} />
        {innerEnd < axisEnd && !isLargeText && (
          <View
            className="absolute items-center"
            style={{ left: innerLabelLeft, width: LABEL_WIDTH }}
          >
            {renderMonth(innerEnd)}
          </View>
        )}
        {!isCurrentCutOff && renderMonth(axisEnd)}
      </View>
    </View>
  );
}
