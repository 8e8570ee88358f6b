import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/dialog/useDialog';
import { EmptyView } from '../../components/EmptyView';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { StackHeader } from '../../components/StackHeader';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import type { ScreenProps } from '../../navigation/routes';
import { type CloseOptions, CloseWeekHeader } from './CloseWeekHeader';
import { ConsumptionHeading, ConsumptionRow } from './ConsumptionTable';
import {
  type CloseSummary,
  hasOpenListWithin,
  type PreviewRow,
  selectCloseSummary,
} from './selectors';
import { useCloseWeeks } from '../common/weeks/useCloseWeeks';

const renderRow = ({ item: row }: { item: PreviewRow }) =>
  row.type === 'section' ? (
    <ConsumptionHeading title={row.title} />
  ) : (
    <ConsumptionRow entry={row.entry} />
  );

export function CloseWeekScreen({ navigation }: ScreenProps<'CloseWeek'>) {
  const dialog = useDialog();
  const closeWeeks = useCloseWeeks();
  const currentSummary = useAppSelector(selectCloseSummary);
  // Shown from the close until the screen has gone, in place of the next week's preview.
  const [closedSummary, setClosedSummary] = useState<CloseSummary | null>(null);
  const summary = closedSummary ?? currentSummary;

  const openShopping = () => navigation.popTo('Tabs', { screen: 'Shopping' });

  async function confirmClosingWithOpenList(): Promise<boolean> {
    const choice = await dialog.choose({
      title: 'Your shopping list is still open',
      message:
        'What you bought isn’t in your pantry until you confirm it, so closing now may take it from your reserve.',
      actions: [
        { value: 'list', label: 'Confirm the list first' },
        { value: 'close', label: 'Close anyway' },
      ],
    });
    if (choice === 'list') openShopping();
    return choice === 'close';
  }

  const confirmSecondClose = () =>
    dialog.confirm({
      title: 'Close this week a second time?',
      message: 'Another full week’s use will come off your stock.',
      confirmLabel: 'Close again',
      destructive: true,
    });

  const [requestClose, isBusy] = useBusyAction(
    async ({ weekCount, wasAway }: CloseOptions) => {
      if (summary.isCalendarWeekClosed && !(await confirmSecondClose())) return;
      const isListAffected = !wasAway && hasOpenListWithin(summary, weekCount);
      if (isListAffected && !(await confirmClosingWithOpenList())) return;

      setClosedSummary(summary);
      const expectedCloseCount = summary.closeCount;
      if (await closeWeeks({ expectedCloseCount, weekCount, wasAway })) {
        navigation.goBack();
      } else {
        setClosedSummary(null);
      }
    },
  );

  const header = <StackHeader title="Close week" onBack={navigation.goBack} />;

  if (summary.rows.length === 0) {
    return (
      <StackScreen header={header}>
        <View className="grow justify-center">
          <EmptyView
            title="Nothing to close yet"
            text="Closing a week takes what your family used off your stock. First add some food, with how much you use in a week."
          >
            <Button
              label="Go to Food"
              onPress={() => navigation.popTo('Tabs', { screen: 'Food' })}
            />
          </EmptyView>
        </View>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      scrollable={false}
      header={header}
      footer={
        <Button
          label="Close week"
          busy={isBusy && closedSummary !== null}
          onPress={() => requestClose({ weekCount: 1, wasAway: false })}
        />
      }
    >
      <ScreenList
        data={summary.rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        ListHeaderComponent={
          <CloseWeekHeader
            summary={summary}
            onCatchUp={requestClose}
            onOpenList={openShopping}
          />
        }
      />
    </StackScreen>
  );
}
