import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { JarShelf } from '../../components/JarShelf';
import { ListRow } from '../../components/ListRow';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionTitle } from '../../components/SectionTitle';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import type { ScreenProps } from '../../navigation/routes';
import { OutcomeNotice } from './putAway/OutcomeNotice';
import { type PutAwayRow, selectPutAwayContent } from './putAway/rows';
import { SwapCard } from './putAway/SwapCard';

export function PutAwayScreen({ navigation }: ScreenProps<'PutAway'>) {
  const { putAway } = useActions();
  // Kept from the first render, because Done empties the selector's result before the screen closes.
  const [content] = useState(useAppSelector(selectPutAwayContent));
  const [declinedItemIds, setDeclinedItemIds] = useState(new Set<string>());

  const setSwapChecked = useCallback((itemId: string, checked: boolean) => {
    setDeclinedItemIds(previousIds => {
      const itemIds = new Set(previousIds);
      if (checked) itemIds.delete(itemId);
      else itemIds.add(itemId);
      return itemIds;
    });
  }, []);

  const [finishPutAway, isSaving] = useBusyAction(async () => {
    if (await putAway(declinedItemIds)) navigation.goBack();
  });

  function renderRow({ item: row }: { item: PutAwayRow }) {
    switch (row.type) {
      case 'section':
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
      case 'swap':
        return (
          <SwapCard
            swap={row.swap}
            checked={!declinedItemIds.has(row.swap.item.id)}
            onChange={setSwapChecked}
          />
        );
      case 'purchase':
        return (
          <ListRow
            accessible
            title={row.name}
            value={row.quantityText}
            valueColor="textSecondary"
          />
        );
    }
  }

  return (
    <StackScreen
      scrollable={false}
      header={<StackHeader title="Put away" onBack={navigation.goBack} />}
      footer={<Button label="Done" busy={isSaving} onPress={finishPutAway} />}
    >
      <ScreenList
        data={content?.rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        ListHeaderComponent={
          content && (
            <OutcomeNotice
              outcome={content.outcome}
              hasExtras={content.hasExtras}
            />
          )
        }
        ListEmptyComponent={
          <EmptyView
            illustration={<JarShelf />}
            title="Nothing to put away"
            text="Everything you bought is already in its place."
          />
        }
      />
    </StackScreen>
  );
}
