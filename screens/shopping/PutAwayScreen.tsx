import { t } from '@lingui/core/macro';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { JarShelf } from '../../components/JarShelf';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionTitle } from '../../components/SectionTitle';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import type { ScreenProps } from '../../navigation/routes';
import { selectWeekStatus } from '../../store/selectors/records';
import { useIdSet } from '../common/useIdSet';
import { describeOverdueWeeks } from '../common/weeks/catchUpText';
import { OutcomeNotice } from './putAway/OutcomeNotice';
import { PastDateCard } from './putAway/PastDateCard';
import { PurchaseRow } from './putAway/PurchaseRow';
import { type PutAwayRow, selectPutAwayContent } from './putAway/rows';
import { SwapCard } from './putAway/SwapCard';

export function PutAwayScreen({ navigation }: ScreenProps<'PutAway'>) {
  const { putAway } = useActions();
  const { overdueWeekCount } = useAppSelector(selectWeekStatus);
  const currentContent = useAppSelector(selectPutAwayContent);
  // Shown from Done until the screen has gone, because Done empties the selector's result.
  const [priorContent, setPriorContent] = useState<typeof currentContent>(null);
  const content = priorContent ?? currentContent;
  const [declinedItemIds, setDeclined] = useIdSet();

  const [finishPutAway, isSaving] = useBusyAction(async () => {
    setPriorContent(content);
    if (await putAway(declinedItemIds)) navigation.goBack();
    else setPriorContent(null);
  });

  function renderRow({ item: row }: { item: PutAwayRow }) {
    switch (row.type) {
      case 'heading':
        return (
          <View className="gap-1 pt-5">
            <SectionTitle title={row.title} />
            {!!row.text && (
              <Text variant="caption" color="textSecondary">
                {row.text}
              </Text>
            )}
          </View>
        );
      case 'pastDate':
        return <PastDateCard item={row.item} batchIndex={row.batchIndex} />;
      case 'swap':
        return (
          <SwapCard
            swap={row.swap}
            isDeclined={declinedItemIds.has(row.swap.item.id)}
            onChangeDeclined={setDeclined}
          />
        );
      case 'purchase':
        return (
          <PurchaseRow
            item={row.item}
            quantity={row.quantity}
            isForReserve={row.isForReserve}
          />
        );
    }
  }

  return (
    <StackScreen
      hasInputs={false}
      scrollable={false}
      header={<StackHeader title={t`Put away`} onBack={navigation.goBack} />}
      footer={
        <Button label={t`Done`} busy={isSaving} onPress={finishPutAway} />
      }
    >
      <ScreenList
        data={content?.rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        ListHeaderComponent={
          content && (
            <View className="gap-3">
              {content.outcome && (
                <OutcomeNotice
                  outcome={content.outcome}
                  hasExtras={content.hasExtras}
                />
              )}
              {content.hasEarlierShop && (
                <Text
                  variant="caption"
                  color="textSecondary"
                >{t`This includes earlier shopping that you haven’t put away yet.`}</Text>
              )}
              {overdueWeekCount > 0 && (
                <Notice
                  tone="warning"
                  icon={CalendarClock}
                  title={describeOverdueWeeks(overdueWeekCount)}
                  text={t`Catch up first, to see which old packs to swap.`}
                  action={{
                    label: t`Catch up`,
                    onPress: () => navigation.navigate('CloseWeek'),
                  }}
                />
              )}
            </View>
          )
        }
        ListEmptyComponent={
          <EmptyView
            illustration={<JarShelf />}
            title={t`Nothing to put away`}
            text={t`Everything you bought is already in its place.`}
          />
        }
      />
    </StackScreen>
  );
}
