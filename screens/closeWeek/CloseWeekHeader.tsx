import { plural, t } from '@lingui/core/macro';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sprout from 'lucide-react-native/icons/sprout';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { StatCard, StatRow } from '../../components/StatCard';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { formatDateRange, formatFullDate } from '../../i18n/dates';
import { formatNumber, formatPercent } from '../../i18n/numbers';
import { selectLivesAlone } from '../../store/selectors/records';
import { useIsCompactLayout } from '../../theme/layout';
import { CONSUMPTION_COLUMNS } from './ConsumptionTable';
import { getMethodTexts, MethodPicker } from './MethodPicker';
import type { CloseDraft } from './useCloseDraft';
import { WrongDateButton } from './WrongDateButton';

type DraftProps = { draft: CloseDraft };

function ReserveOutcome({ draft }: DraftProps) {
  if (draft.progressBefore === null) return null;
  const percentBefore = formatPercent(draft.progressBefore);
  const percentAfter = formatPercent(draft.progressAfter);
  return percentBefore === percentAfter ? (
    <Notice
      tone="primary"
      icon={Sprout}
      title={t`Your reserve stays at ${{ percent: percentAfter }}`}
    />
  ) : (
    <Notice
      tone="warning"
      icon={TrendingDown}
      title={t`Your reserve goes from ${percentBefore} to ${percentAfter}`}
    />
  );
}

/** The noun alone, under a figure. */
const formatItemNoun = (itemCount: number) =>
  plural(itemCount, { one: `item`, other: `items` });

function ItemCounts({ draft: { itemCounts } }: DraftProps) {
  const isCompact = useIsCompactLayout();
  return (
    <StatRow>
      {CONSUMPTION_COLUMNS.map(({ field, heading, label, color }) => (
        <StatCard
          key={field}
          label={t(isCompact ? heading : label)}
          labelColor={itemCounts[field] > 0 ? color : 'textSecondary'}
          value={formatNumber(itemCounts[field])}
          caption={formatItemNoun(itemCounts[field])}
        />
      ))}
    </StatRow>
  );
}

/** From this length on, dates without their years are ambiguous. */
const LONG_PERIOD_WEEK_COUNT = 26;

function formatPeriod({ start, end, weekCount }: CloseDraft['period']) {
  return weekCount < LONG_PERIOD_WEEK_COUNT
    ? formatDateRange(start, end)
    : `${formatFullDate(start)} – ${formatFullDate(end)}`;
}

function getHeadline({ period, request }: CloseDraft): string {
  const { weekCount, missedWeekCount } = period;
  if (missedWeekCount === 0 && request.method === 'stock') {
    return t`What you used`;
  }
  return plural(weekCount, {
    1: `How did last week go?`,
    one: `How did this # week go?`,
    other: `How did these # weeks go?`,
  });
}

export function CloseWeekHeader({
  draft,
  onOpenList,
}: DraftProps & { onOpenList: () => void }) {
  const livesAlone = useAppSelector(selectLivesAlone);
  const { period, changeMethod } = draft;
  const { method } = draft.request;
  const isCatchUp = period.missedWeekCount > 0;
  const hasPicker = isCatchUp || method === 'away';
  return (
    <View className="gap-3 pt-1">
      {period.isSecondClose && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t`You’ve already closed this week`}
          text={t`Closing it again takes a second week’s use off your stock.`}
        />
      )}
      {period.hasOpenList && (
        <Notice
          tone="warning"
          icon={ShoppingBasket}
          title={t`Confirm your list first`}
          text={t`What you bought isn’t counted below yet.`}
          action={{ label: t`Go to list`, onPress: onOpenList }}
        />
      )}
      <View>
        <Text variant="caption" color="textSecondary">
          {formatPeriod(period)}
        </Text>
        <Text variant="headline">{getHeadline(draft)}</Text>
        {isCatchUp && period.missedWeekCount < period.weekCount && (
          <Text variant="caption" color="textSecondary">
            {t`A week with confirmed shopping closes as normal. Your answer is for the rest.`}
          </Text>
        )}
      </View>
      {hasPicker && (
        <>
          <MethodPicker
            methods={period.methods}
            value={method}
            onChange={changeMethod}
          />
          <ReserveOutcome draft={draft} />
          <WrongDateButton />
        </>
      )}
      {method === 'stock' && <ItemCounts draft={draft} />}
      {!hasPicker && period.methods.includes('away') && (
        <Button
          variant="text"
          size="compact"
          label={getMethodTexts(livesAlone).away.title}
          onPress={() => changeMethod('away')}
        />
      )}
    </View>
  );
}
