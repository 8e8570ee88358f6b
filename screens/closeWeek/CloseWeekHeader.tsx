import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { StatCard, StatRow } from '../../components/StatCard';
import { Text } from '../../components/Text';
import { formatDateRange } from '../../i18n/dates';
import { formatNumber, inflectNoun } from '../../i18n/numbers';
import { useIsCompactLayout } from '../../theme/layout';
import {
  AWAY_LABEL,
  describeOverdueWeeks,
  formatCloseLabel,
} from '../common/weeks/catchUpText';
import { CONSUMPTION_COLUMNS } from './ConsumptionTable';
import { type CloseSummary, hasOpenListWithin } from './selectors';

export type CloseOptions = { weekCount: number; wasAway: boolean };

type CatchUpCardProps = {
  weekCount: number;
  onCatchUp: (options: CloseOptions) => void;
};

function CatchUpCard({ weekCount, onCatchUp }: CatchUpCardProps) {
  const hasSeveralWeeks = weekCount > 1;
  return (
    <Card className="gap-3">
      <View>
        <Text variant="bodyStrong">{describeOverdueWeeks(weekCount)}</Text>
        <Text variant="caption" color="textSecondary">
          {hasSeveralWeeks
            ? 'Close the oldest below, or all of them at once.'
            : 'Close it below.'}{' '}
          If you were away, your stock stays as it is.
        </Text>
      </View>
      <ButtonRow>
        {hasSeveralWeeks && (
          <Button
            variant="secondary"
            size="compact"
            label={formatCloseLabel(weekCount)}
            onPress={() => onCatchUp({ weekCount, wasAway: false })}
          />
        )}
        <Button
          variant="secondary"
          size="compact"
          label={AWAY_LABEL}
          onPress={() => onCatchUp({ weekCount, wasAway: true })}
        />
      </ButtonRow>
    </Card>
  );
}

type CloseWeekHeaderProps = Pick<CatchUpCardProps, 'onCatchUp'> & {
  summary: CloseSummary;
  onOpenList: () => void;
};

export function CloseWeekHeader({
  summary,
  onCatchUp,
  onOpenList,
}: CloseWeekHeaderProps) {
  const isCompact = useIsCompactLayout();
  const { itemCounts, overdueWeekCount } = summary;
  return (
    <View className="gap-3 pt-1">
      {summary.isCalendarWeekClosed && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title="You’ve already closed this week"
          text="Closing it again takes a second week’s use off your stock."
        />
      )}
      {hasOpenListWithin(summary, 1) && (
        <Notice
          tone="warning"
          icon={ShoppingBasket}
          title="Confirm your list first"
          text="What you bought isn’t counted below yet."
          action={{ label: 'Go to list', onPress: onOpenList }}
        />
      )}
      {overdueWeekCount > 0 && (
        <CatchUpCard weekCount={overdueWeekCount} onCatchUp={onCatchUp} />
      )}
      <View>
        <Text variant="caption" color="textSecondary">
          {formatDateRange(summary.weekStart, summary.weekEnd)}
        </Text>
        <Text variant="headline">What your family used</Text>
      </View>
      <StatRow>
        {CONSUMPTION_COLUMNS.map(({ field, heading, label, color }) => (
          <StatCard
            key={field}
            label={isCompact ? heading : label}
            labelColor={color}
            value={formatNumber(itemCounts[field])}
            caption={inflectNoun(itemCounts[field], 'item')}
          />
        ))}
      </StatRow>
    </View>
  );
}
