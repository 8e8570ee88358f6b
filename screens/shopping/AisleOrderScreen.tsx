import { t } from '@lingui/core/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { View } from 'react-native';
import { createSelector } from 'reselect';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { sortCategories } from '../../domain/shopping/aisles';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { formatCategory } from '../../i18n/labels';
import type { ScreenProps } from '../../navigation/routes';
import { selectActiveItems } from '../../store/selectors/records';
import { selectCategoryOrder } from '../../store/selectors/shopping';

const selectCategories = createSelector(
  [selectActiveItems, selectCategoryOrder],
  (items, categoryOrder) =>
    sortCategories(
      items.map(item => item.category),
      categoryOrder,
    ),
);

export function AisleOrderScreen({ navigation }: ScreenProps<'AisleOrder'>) {
  const { setCategoryOrder } = useActions();
  const categories = useAppSelector(selectCategories);

  function moveCategory(category: string, targetIndex: number) {
    const order = categories.filter(other => other !== category);
    order.splice(targetIndex, 0, category);
    void setCategoryOrder(order);
  }

  function renderRow({
    item: category,
    index,
  }: {
    item: string;
    index: number;
  }) {
    const categoryName = formatCategory(category);
    const moves = [
      {
        icon: ArrowUpToLine,
        label: t`Move ${categoryName} to the top`,
        targetIndex: 0,
      },
      {
        icon: ArrowUp,
        label: t`Move ${categoryName} up`,
        targetIndex: index - 1,
      },
      {
        icon: ArrowDown,
        label: t`Move ${categoryName} down`,
        targetIndex: index + 1,
      },
    ];
    return (
      <ListRow
        title={categoryName}
        control={
          <View className="flex-row">
            {moves.map(({ icon, label, targetIndex }) => (
              <IconButton
                key={label}
                icon={icon}
                variant="plain"
                label={label}
                disabled={targetIndex === index || !(targetIndex in categories)}
                onPress={() => moveCategory(category, targetIndex)}
              />
            ))}
          </View>
        }
      />
    );
  }

  return (
    <StackScreen
      scrollable={false}
      header={<StackHeader title={t`Aisle order`} onBack={navigation.goBack} />}
      footer={<Button label={t`Done`} onPress={navigation.goBack} />}
    >
      <ScreenList
        data={categories}
        renderItem={renderRow}
        keyExtractor={category => category}
        ListHeaderComponent={
          <Text
            color="textSecondary"
            className="pb-2"
          >{t`Put these in the order you walk your store. Every list follows it.`}</Text>
        }
      />
    </StackScreen>
  );
}
