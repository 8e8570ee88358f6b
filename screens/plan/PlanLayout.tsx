import { t } from '@lingui/core/macro';
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { createSelector } from 'reselect';
import { ItemIcon } from '../../components/ItemIcon';
import { ListRow } from '../../components/ListRow';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { StackHeader } from '../../components/StackHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { compareByName, type Item } from '../../domain/items/item';
import { findUnpricedItems } from '../../domain/shopping/shoppingList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { joinLabels } from '../../i18n/lists';
import { selectHousehold, selectItems } from '../../store/selectors/records';
import { describeUnpricedItems } from '../common/forecast/forecastText';

const selectUnpricedItems = createSelector(
  [selectItems, selectHousehold],
  (items, household) => findUnpricedItems(items, household).sort(compareByName),
);

const UnpricedItemRow = memo(function UnpricedItemRow({
  item,
}: {
  item: Item;
}) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      aria-label={joinLabels([item.name, t`Add price`])}
      title={item.name}
      leading={<ItemIcon item={item} />}
      value={t`Add price`}
      valueColor="primary"
      chevron
      onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
    />
  );
});

const renderItem = ({ item }: { item: Item }) => (
  <UnpricedItemRow item={item} />
);
const getItemKey = (item: Item) => item.id;

/** The Plan screen's frame: `children`, then the items that the forecast leaves out. */
export function PlanLayout({
  footer,
  children,
}: PropsWithChildren<{ footer?: ReactNode }>) {
  const navigation = useAppNavigation();
  const unpricedItems = useAppSelector(selectUnpricedItems);
  return (
    <StackScreen
      header={<StackHeader title={t`Your plan`} onBack={navigation.goBack} />}
      footer={footer}
      scrollable={false}
    >
      <ScreenList
        data={unpricedItems}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        ListHeaderComponent={
          <View className="gap-3 pt-1">
            {children}
            {unpricedItems.length > 0 && (
              <View className="pt-2">
                <SectionTitle title={t`Not in your plan yet`} />
                <Text variant="caption" color="textSecondary">
                  {describeUnpricedItems(unpricedItems.length)}
                </Text>
              </View>
            )}
          </View>
        }
      />
    </StackScreen>
  );
}
