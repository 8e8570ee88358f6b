import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { ItemIcon } from '../../components/ItemIcon';
import { JarShelf } from '../../components/JarShelf';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionTitle } from '../../components/SectionTitle';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { formatCount } from '../../i18n/numbers';
import type { Item } from '../../domain/items/item';
import type { ImportReview } from '../../domain/spreadsheet/planning/reviewImport';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectActiveItems } from '../../store/selectors/records';
import { summarizeImport } from './rowMessages';

const WeeklyUseRow = memo(function WeeklyUseRow({ item }: { item: Item }) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      aria-label={`Set weekly use for ${item.name}`}
      leading={<ItemIcon item={item} />}
      title={item.name}
      chevron
      onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
    />
  );
});

export function ResultStep({ review }: { review: ImportReview }) {
  const navigation = useAppNavigation();
  const items = useAppSelector(selectActiveItems);
  const importedItems = useMemo(
    () => [...review.newItems, ...review.updates.map(({ item }) => item)],
    [review],
  );
  const itemsWithoutUse = useMemo(() => {
    const names = new Set(importedItems.map(item => item.name));
    return items.filter(item => item.weeklyUse === 0 && names.has(item.name));
  }, [importedItems, items]);

  const hasFood = importedItems.some(item => item.kind === 'food');
  const tab = hasFood ? 'Food' : 'Supplies';
  const title = `${formatCount(importedItems.length, 'item')} imported`;

  const nextStep = (
    <View className="gap-1.5 py-1">
      <SectionTitle title="Next, set weekly use" className="pt-3" />
      <Text color="textSecondary">
        An item gets a goal and joins your shopping list once Putby knows how
        much you use. Start with a few staples; the rest can wait.
      </Text>
    </View>
  );

  return (
    <StackScreen
      header={
        <StackHeader title="Import spreadsheet" onClose={navigation.goBack} />
      }
      footer={
        <Button
          label={`Go to ${tab}`}
          onPress={() => navigation.popTo('Tabs', { screen: tab })}
        />
      }
      scrollable={false}
    >
      <ScreenList
        data={itemsWithoutUse}
        keyExtractor={item => item.id}
        renderItem={({ item }) => <WeeklyUseRow item={item} />}
        ListHeaderComponent={
          <>
            <Notice
              announced
              prominent
              tone="primary"
              icon={CircleCheck}
              title={title}
              text={summarizeImport(review)}
              className="mt-1"
            />
            {itemsWithoutUse.length > 0 && nextStep}
          </>
        }
        ListEmptyComponent={
          <EmptyView
            illustration={<JarShelf />}
            title="All on the shelf"
            text="Your goals and your next shopping list will use the new figures."
          />
        }
      />
    </StackScreen>
  );
}
