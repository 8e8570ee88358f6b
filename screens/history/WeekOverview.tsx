import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { formatCount, formatMoney, formatPercent } from '../../i18n/numbers';
import type { HistoryWeek, WeekSummary } from '../../domain/weeks/history';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrency } from '../../store/selectors/records';

type WeekOverviewProps = { week: HistoryWeek; summary: WeekSummary };

function describeCloses({ week, summary }: WeekOverviewProps): string | null {
  if (week.closes.length === 0)
    return 'This week isn’t closed yet, so nothing has been used.';
  if (summary.wasAway) return 'You were away, so nothing was used.';
  if (summary.wasAssumed)
    return 'You shopped as usual without Putby, so no amounts were recorded.';
  if (week.closes.length === 1) return null;
  return `You closed this week ${formatCount(week.closes.length, 'time')}. The amounts below add them up.`;
}

export function WeekOverview({ week, summary }: WeekOverviewProps) {
  const currency = useAppSelector(selectCurrency);
  const closeText = describeCloses({ week, summary });
  return (
    <View className="gap-3 pt-1">
      <RowGroup>
        {summary.shopCount === 0 ? (
          <ListRow
            title="Shopping"
            value={summary.wasAssumed ? 'As usual' : 'No shop'}
          />
        ) : (
          <>
            <ListRow
              title="Regular shop"
              value={formatMoney(summary.regularCost, currency)}
              valueColor="accent"
            />
            <ListRow
              title="Reserve extra"
              value={formatMoney(summary.extraCost, currency)}
              valueColor="primary"
            />
          </>
        )}
        {summary.offListCost > 0 && (
          <ListRow
            title="Off the list"
            value={formatMoney(summary.offListCost, currency)}
          />
        )}
        {summary.savedAmount > 0 && (
          <ListRow
            title="Budget saved"
            value={formatMoney(summary.savedAmount, currency)}
            valueColor="primary"
          />
        )}
        <ListRow
          title="Reserve progress"
          value={formatPercent(summary.progress)}
          valueColor="primary"
        />
      </RowGroup>
      {closeText && <Notice tone="neutral" text={closeText} />}
    </View>
  );
}
