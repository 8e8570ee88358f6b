import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { ListRow } from '../../components/ListRow';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { StackHeader } from '../../components/StackHeader';
import type { Records } from '../../domain/records';
import { hasWeeklyRoutine } from '../../domain/weeks/nextStep';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { formatWithUnit } from '../../i18n/numbers';
import type { ScreenProps } from '../../navigation/routes';
import { selectRecords, selectToday } from '../../store/selectors/records';
import { CloseWeekHeader } from './CloseWeekHeader';
import { ConsumptionRow, PreviewHeading } from './ConsumptionTable';
import { PastDateRow } from './PastDateRow';
import type { PreviewRow } from './rows';
import { useCloseDraft } from './useCloseDraft';
import { useSubmitClose } from './useSubmitClose';

export function CloseWeekScreen(props: ScreenProps<'CloseWeek'>) {
  const { navigation } = props;
  const currentRecords = useAppSelector(selectRecords);
  // Shown from the close until the screen has gone, in place of the next week's preview.
  const [priorRecords, setPriorRecords] = useState<Records | null>(null);
  const records = priorRecords ?? currentRecords;
  const draft = useCloseDraft(records, useAppSelector(selectToday));
  const { period, request } = draft;
  const { confirmClose, saveClose, openShopping } = useSubmitClose(props);

  const [submitClose, isBusy] = useBusyAction(async () => {
    if (!(await confirmClose(period, request))) return;
    setPriorRecords(records);
    if (!(await saveClose(period, request))) setPriorRecords(null);
  });

  function renderRow({ item: row }: { item: PreviewRow }) {
    switch (row.type) {
      case 'heading':
        return (
          <PreviewHeading
            title={row.title}
            text={row.text}
            hasColumns={row.hasColumns}
          />
        );
      case 'exceeding':
      case 'covered':
        return (
          <ConsumptionRow
            entry={row.entry}
            hasColumns={row.type === 'exceeding'}
            isUnused={request.unusedItemIds.has(row.entry.item.id)}
            onChangeUnused={draft.setUnused}
          />
        );
      case 'pastDate':
        return <PastDateRow food={row.food} onChangeKept={draft.setKept} />;
      case 'leftover':
        return (
          <ListRow
            accessible
            title={row.item.name}
            value={formatWithUnit(row.item.pantryQty, row.item.unit)}
            valueColor="textSecondary"
          />
        );
    }
  }

  const header = (
    <StackHeader
      title={period.missedWeekCount > 0 ? t`Catch up` : t`Close week`}
      onBack={navigation.goBack}
    />
  );

  const { weekCount } = period;
  const isOverdue = period.methods.length > 1 || weekCount > 1;
  if (!isOverdue && !hasWeeklyRoutine(records)) {
    return (
      <StackScreen hasInputs={false} header={header}>
        <View className="grow justify-center">
          <EmptyView
            title={t`Nothing to close yet`}
            text={t`Closing a week takes what you used off your stock. First add some food, with how much you use in a week.`}
          >
            <Button
              label={t`Go to Food`}
              onPress={() => navigation.popTo('Tabs', { screen: 'Food' })}
            />
          </EmptyView>
        </View>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      hasInputs={false}
      scrollable={false}
      header={header}
      footer={
        <Button
          label={
            weekCount === 1
              ? t`Close week`
              : plural(weekCount, {
                  one: `Close # week`,
                  other: `Close # weeks`,
                })
          }
          busy={isBusy && priorRecords !== null}
          onPress={submitClose}
        />
      }
    >
      <ScreenList
        data={draft.rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        ListHeaderComponent={
          <CloseWeekHeader draft={draft} onOpenList={openShopping} />
        }
      />
    </StackScreen>
  );
}
