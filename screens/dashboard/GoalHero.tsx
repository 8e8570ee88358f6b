import { plural, t } from '@lingui/core/macro';
import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Completion } from '../../domain/nutrition/calorieDays';
import type { CalendarDate } from '../../domain/common/dates';
import type { Forecast } from '../../domain/reserve/forecast';
import { formatLongMonth } from '../../i18n/dates';
import { formatBudget, formatPercent } from '../../i18n/numbers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectHousehold,
  selectReserveSummary,
} from '../../store/selectors/records';
import { selectCompletion } from '../../store/selectors/calories';
import { useIsLargeText } from '../../theme/layout';
import {
  describeUnpricedItems,
  UNDATED_HEADLINES,
} from '../common/forecast/forecastText';
import { useForecast } from '../common/forecast/useForecast';
import { useShopDate } from '../common/forecast/useShopDate';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { joinLabels } from '../../i18n/lists';
import { COMPLETION_HEADLINES } from '../common/calories/calorieText';
import { CalorieStrip } from './CalorieStrip';
import { selectHasFood, selectIsStapleLeftToBuy } from './selectors';
import { useIsNarrow } from './useIsNarrow';

const RING_SIZE = 110;
const COMPACT_RING_SIZE = 92;

/** The ring measures food, so the headline names supplies when only they are left to buy. */
function getHeadline(
  forecast: Forecast,
  completion: Completion,
  isStapleLeftToBuy: boolean,
  getShopDate: (shopNumber: number) => CalendarDate,
): string {
  if (forecast.status === 'goalReached')
    return t(COMPLETION_HEADLINES[completion]);
  if (forecast.status !== 'onTrack')
    return t(UNDATED_HEADLINES[forecast.status]);
  const month = formatLongMonth(getShopDate(forecast.weekCount ?? 0));
  const isFoodLeftToBuy =
    isStapleLeftToBuy ||
    (forecast.projectedKind === 'food' &&
      forecast.projection[0]?.progress !== 1);
  return isFoodLeftToBuy ? t`On track for\n${month}` : t`Supplies by\n${month}`;
}

export function GoalHero({ hasItems }: { hasItems: boolean }) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const { targetMonths, weeklyExtraBudget, currency } =
    useAppSelector(selectHousehold);
  const { progress } = useFocusedSelector(selectReserveSummary);
  const completion = useFocusedSelector(selectCompletion);
  const isStapleLeftToBuy = useFocusedSelector(selectIsStapleLeftToBuy);
  const hasFood = useAppSelector(selectHasFood);
  const forecast = useForecast();
  const getShopDate = useShopDate();

  const percent = formatPercent(progress);
  const goal = plural(targetMonths, {
    one: `#-month goal`,
    other: `#-month goal`,
  });
  const pendingHeadline = hasItems
    ? t`Working out\nyour date…`
    : t(UNDATED_HEADLINES.noGoal);
  const headline = forecast
    ? getHeadline(forecast, completion, isStapleLeftToBuy, getShopDate)
    : pendingHeadline;
  const caption =
    forecast?.status === 'goalReached'
      ? t`See what’s next`
      : t`${{ amount: formatBudget(weeklyExtraBudget, currency) }} extra a week`;
  const unpricedText = forecast?.unpricedItemCount
    ? describeUnpricedItems(forecast.unpricedItemCount)
    : null;
  const buttonProps = hasItems && {
    'aria-label': joinLabels([
      t`Your plan`,
      progress !== null && percent,
      goal,
      headline.replace('\n', ' '),
      caption,
      unpricedText,
    ]),
    onPress: () => navigation.navigate('Plan'),
  };

  const Target = hasItems ? Touchable : View;

  return (
    <HeroCard className="gap-4">
      <Target className="gap-3" {...buttonProps}>
        <View
          className={clsx(!isLargeText && 'flex-row items-center', 'gap-3.5')}
        >
          <ProgressRing
            label={t`Reserve progress`}
            progress={progress}
            valueText={percent}
            size={isNarrow && !isLargeText ? COMPACT_RING_SIZE : RING_SIZE}
          />
          <View className={clsx('gap-1', !isLargeText && 'flex-1')}>
            <Text variant="overline" color="heroAccent">
              {goal}
            </Text>
            <Text variant={isNarrow ? 'section' : 'subtitle'} color="onHero">
              {headline}
            </Text>
            <View className="flex-row items-center gap-1">
              <Text variant="caption" color="onHeroMuted" className="shrink">
                {caption}
              </Text>
              {hasItems && (
                <Icon icon={ChevronRight} color="onHeroMuted" size={15} />
              )}
            </View>
          </View>
        </View>
        {unpricedText && (
          <Text variant="caption" color="onHeroMuted">
            {unpricedText}
          </Text>
        )}
      </Target>
      {hasFood && <CalorieStrip />}
    </HeroCard>
  );
}
