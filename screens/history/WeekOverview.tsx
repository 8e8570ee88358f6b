import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { formatMoney, formatPercent } from '../../i18n/numbers';
import type { HistoryWeek, WeekSummary } from '../../domain/weeks/history';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrency } from '../../store/selectors/records';

type WeekOverviewProps = { week: HistoryWeek; summary: WeekSummary };

function describeCloses({ week, summary }: WeekOverviewProps): string | null {
  const closeCount = week.closes.length;
  if (closeCount === 0)
    return t`This week isn’t closed yet, so nothing has been used.`;
  if (summary.wasAway) return t`You were away, so nothing was used.`;
  if (summary.wasAssumed)
    return t`You shopped as usual without Putby, so no amounts were recorded.`;
  if (closeCount === 1) return null;
  return plural(closeCount, {
    one: `You closed this week # time. The amounts below add them up.`,
    other: `You closed this week # times. The amounts below add them up.`,
  });
}

export function WeekOverview({ week, summary }: WeekOverviewProps) {
  const currency = useAppSelector(selectCurrency);
  const closeText = describeCloses({ week, summary });
  return (
    <View className="gap-3 pt-1">
      <RowGroup>
        {summary.shopCount === 0 ? (
          <ListRow
            title={t`Shopping`}
            value={summary.wasAssumed ? t`As usual` : t`No shopping`}
          />
        ) : (
          <>
            <ListRow
              title={t`Regular shopping`}
              value={formatMoney(summary.regularCost, currency)}
              valueColor="accent"
            />
            <ListRow
              title={t`Reserve extra`}
              value={formatMoney(summary.extraCost, currency)}
              valueColor="primary"
            />
          </>
        )}
        {summary.offListCost > 0 && (
          <ListRow
            title={t`Off the list`}
            value={formatMoney(summary.offListCost, currency)}
          />
        )}
        {summary.savedAmount > 0 && (
          <ListRow
            title={t`Budget saved`}
            value={formatMoney(summary.savedAmount, currency)}
            valueColor="primary"
          />
        )}
        <ListRow
          title={t`Reserve progress`}
          value={formatPercent(summary.progress)}
          valueColor="primary"
        />
      </RowGroup>
      {closeText && <Notice tone="neutral" text={closeText} />}
    </View>
  );
}
