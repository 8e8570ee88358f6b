import { t } from '@lingui/core/macro';
import Package from 'lucide-react-native/icons/package';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { IconTile } from '../../components/IconTile';
import { ItemIcon } from '../../components/ItemIcon';
import { JarShelf } from '../../components/JarShelf';
import { ListRow } from '../../components/ListRow';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useToast } from '../../components/toast/useToast';
import { getTotalQuantity } from '../../domain/reserve/reserve';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { formatShortDate } from '../../i18n/dates';
import { formatWithUnit } from '../../i18n/numbers';
import type { ScreenProps } from '../../navigation/routes';
import { selectToday } from '../../store/selectors/records';
import { type DeletedRecord, selectDeletedRecords } from './selectors';

function DeletedRow({ kind, record, deletedOn }: DeletedRecord) {
  const { restoreItem, restoreEmergencyItem } = useActions();
  const toast = useToast();
  const today = useAppSelector(selectToday);
  const { name } = record;
  const date = formatShortDate(deletedOn, today);
  const quantity = kind === 'item' ? getTotalQuantity(record) : 0;
  const stock =
    kind === 'item' && quantity > 0 && formatWithUnit(quantity, record.unit);

  async function restoreAndAnnounce() {
    const isRestored = await (kind === 'item'
      ? restoreItem(record.id)
      : restoreEmergencyItem(record));
    if (isRestored) toast.showSuccess(t`${name} restored`);
  }

  return (
    <ListRow
      leading={
        kind === 'item' ? (
          <ItemIcon item={record} />
        ) : (
          <IconTile icon={Package} tone="info" />
        )
      }
      title={name}
      caption={stock ? t`Deleted ${date} with ${stock}` : t`Deleted ${date}`}
      control={
        <Button
          label={t`Restore`}
          aria-label={t`Restore ${name}`}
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
  const items = useAppSelector(selectDeletedRecords);
  return (
    <StackScreen
      header={
        <StackHeader title={t`Deleted items`} onBack={navigation.goBack} />
      }
      scrollable={false}
    >
      <ScreenList
        data={items}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => <DeletedRow {...item} />}
        ListHeaderComponent={
          items.length > 0 ? (
            <View className="pb-2">
              <Text color="textSecondary">
                {t`An item comes back with the stock it had. If you’ve reused its name or barcode, change the newer item first.`}
              </Text>
            </View>
          ) : null
        }
        ListEmptyComponent={
          <EmptyView
            illustration={<JarShelf />}
            title={t`No deleted items`}
            text={t`Any food, supply or emergency entry that you delete can be restored from here.`}
          />
        }
      />
    </StackScreen>
  );
}
