import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { ItemIcon } from '../../components/ItemIcon';
import { JarShelf } from '../../components/JarShelf';
import { ListRow } from '../../components/ListRow';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useToast } from '../../components/toast/useToast';
import { toCalendarDate } from '../../domain/common/dates';
import type { Item } from '../../domain/items/item';
import { getTotalQuantity } from '../../domain/reserve/reserve';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { formatShortDate } from '../../i18n/dates';
import { formatWithUnit } from '../../i18n/numbers';
import type { ScreenProps } from '../../navigation/routes';
import { selectToday } from '../../store/selectors/records';
import { selectDeletedItems } from './selectors';

function DeletedItemRow({ item }: { item: Item }) {
  const { restoreItem } = useActions();
  const toast = useToast();
  const today = useAppSelector(selectToday);
  const date = formatShortDate(toCalendarDate(new Date(item.updatedAt)), today);
  const quantity = getTotalQuantity(item);

  async function restoreAndAnnounce() {
    if (await restoreItem(item.id)) toast.showSuccess(`${item.name} restored`);
  }

  return (
    <ListRow
      leading={<ItemIcon item={item} />}
      title={item.name}
      caption={
        quantity > 0
          ? `Deleted ${date} with ${formatWithUnit(quantity, item.unit)}`
          : `Deleted ${date}`
      }
      control={
        <Button
          label="Restore"
          aria-label={`Restore ${item.name}`}
          variant="secondary"
          size="compact"
          onPress={() => void restoreAndAnnounce()}
        />
      }
    />
  );
}

export function DeletedItemsScreen({
  navigation,
}: ScreenProps<'DeletedItems'>) {
  const items = useAppSelector(selectDeletedItems);
  return (
    <StackScreen
      header={<StackHeader title="Deleted items" onBack={navigation.goBack} />}
      scrollable={false}
    >
      <ScreenList
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item }) => <DeletedItemRow item={item} />}
        ListHeaderComponent={
          items.length > 0 ? (
            <View className="pb-2">
              <Text color="textSecondary">
                An item comes back with the stock it had. If you’ve reused its
                name or barcode, change the newer item first.
              </Text>
            </View>
          ) : null
        }
        ListEmptyComponent={
          <EmptyView
            illustration={<JarShelf />}
            title="No deleted items"
            text="Any food or supply that you delete can be restored from here."
          />
        }
      />
    </StackScreen>
  );
}
