import { t } from '@lingui/core/macro';
import { useCallback, useMemo } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionTitle } from '../../components/SectionTitle';
import { StackHeader } from '../../components/StackHeader';
import { getWeekStart } from '../../domain/weeks/calendar';
import { formatShortDate } from '../../i18n/dates';
import { type HistoryWeek, summarizeWeek } from '../../domain/weeks/history';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { ScreenProps } from '../../navigation/routes';
import {
  selectHousehold,
  selectItemsById,
} from '../../store/selectors/records';
import { DetailRow } from './DetailRow';
import { ReadFailureNotice } from './ReadFailureNotice';
import { readHistoryWeek } from './readHistory';
import { useHistorySource } from './useHistorySource';
import { useLoadedValue } from './useLoadedValue';
import { buildWeekDetailRows, type WeekDetailRow } from './weekDetailRows';
import { WeekOverview } from './WeekOverview';

function renderRow({ item: row }: { item: WeekDetailRow }) {
  return row.type === 'heading' ? (
    <SectionTitle title={row.title} className="pt-5" />
  ) : (
    <DetailRow detail={row.detail} />
  );
}

function WeekDetails({ week }: { week: HistoryWeek }) {
  const itemsById = useAppSelector(selectItemsById);
  const { currency, weekBudgets } = useAppSelector(selectHousehold);
  const summary = useMemo(
    () => summarizeWeek(week, weekBudgets),
    [week, weekBudgets],
  );
  const rows = useMemo(
    () => buildWeekDetailRows(summary, itemsById, currency),
    [currency, itemsById, summary],
  );
  return (
    <ScreenList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      ListHeaderComponent={<WeekOverview week={week} summary={summary} />}
    />
  );
}

export function HistoryWeekScreen({
  navigation,
  route,
}: ScreenProps<'HistoryWeek'>) {
  const { weekIndex } = route.params;
  const weekStart = getWeekStart(useAppSelector(selectHousehold), weekIndex);
  const title = t`Week of ${{ date: formatShortDate(weekStart) }}`;
  const source = useHistorySource();
  const {
    value: week,
    hasFailed,
    retry,
  } = useLoadedValue(
    useCallback(() => readHistoryWeek(source, weekIndex), [source, weekIndex]),
  );

  function renderBody() {
    if (week) return <WeekDetails week={week} />;
    if (hasFailed) return <ReadFailureNotice onRetry={retry} />;
    return <LoadingState label={t`Loading this week`} />;
  }

  return (
    <StackScreen
      hasInputs={false}
      header={<StackHeader title={title} onBack={navigation.goBack} />}
      scrollable={!week}
    >
      {renderBody()}
    </StackScreen>
  );
}
