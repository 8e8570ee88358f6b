import { t } from '@lingui/core/macro';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { LoadingState } from '../../components/LoadingState';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionTitle } from '../../components/SectionTitle';
import { StackHeader } from '../../components/StackHeader';
import { findGoalChanges, type HistoryWeek } from '../../domain/weeks/history';
import type { ScreenProps } from '../../navigation/routes';
import { ReadFailureNotice } from './ReadFailureNotice';
import { createHistoryPager } from './readHistory';
import { UndoCard } from './UndoCard';
import { useHistorySource } from './useHistorySource';
import { useLoadedValue } from './useLoadedValue';
import { WeekRow } from './WeekRow';

/** One read of each log usually completes this many weeks. */
const INITIAL_WEEK_COUNT = 5;
const WEEKS_PER_PAGE = 24;

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const source = useHistorySource();
  const [minWeekCount, setMinWeekCount] = useState(INITIAL_WEEK_COUNT);
  const readPage = useMemo(() => createHistoryPager(source), [source]);
  const {
    value: page,
    isLoading,
    hasFailed,
    retry,
  } = useLoadedValue(
    useCallback(() => readPage(minWeekCount), [minWeekCount, readPage]),
  );

  const goalChanges = useMemo(() => findGoalChanges(page?.weeks ?? []), [page]);

  const renderWeek = ({ item: week }: { item: HistoryWeek }) => (
    <WeekRow week={week} goalChange={goalChanges.get(week.weekIndex)} />
  );

  function renderFooter() {
    if (hasFailed) return <ReadFailureNotice onRetry={retry} />;
    if (!page) return <LoadingState label={t`Loading your history`} />;
    if (page.hasEarlierWeeks) {
      return (
        <Button
          label={t`Show earlier weeks`}
          variant="secondary"
          busy={isLoading}
          onPress={() => setMinWeekCount(page.weeks.length + WEEKS_PER_PAGE)}
        />
      );
    }
    if (page.weeks.length > 0) return null;
    return (
      <EmptyView
        title={t`No history yet`}
        text={t`Each shopping trip you confirm and each week you close is kept here.`}
      >
        <Button
          label={t`Go to shopping`}
          onPress={() => navigation.popTo('Tabs', { screen: 'Shopping' })}
        />
      </EmptyView>
    );
  }

  return (
    <StackScreen
      hasInputs={false}
      header={<StackHeader title={t`History`} onBack={navigation.goBack} />}
      scrollable={false}
    >
      <ScreenList
        data={page?.weeks}
        keyExtractor={week => String(week.weekIndex)}
        renderItem={renderWeek}
        ListHeaderComponent={
          <View className="gap-4 pt-1">
            <UndoCard />
            {!!page?.weeks.length && <SectionTitle title={t`Week by week`} />}
          </View>
        }
        ListFooterComponent={<View className="pt-4">{renderFooter()}</View>}
      />
    </StackScreen>
  );
}
