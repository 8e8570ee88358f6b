import { t } from '@lingui/core/macro';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { createSelector } from 'reselect';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { getSectionTitle } from '../../i18n/shoppingList';
import {
  compareByName,
  getNormalizedName,
  type Item,
} from '../../domain/items/item';
import {
  canJoinGroup,
  LINE_GROUPS,
  type LineGroup,
} from '../../domain/shopping/shoppingLine';
import { createSearchPredicate } from '../../domain/common/text';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { ScreenProps } from '../../navigation/routes';
import { selectActiveItems } from '../../store/selectors/records';
import { AddListLineRow } from './AddListLineRow';
import { NewLineOptions } from './NewLineOptions';

const getGroupOptions = () =>
  LINE_GROUPS.map(group => ({
    value: group,
    label: getSectionTitle(group),
  }));

const selectItemsByName = createSelector([selectActiveItems], items =>
  [...items].sort(compareByName),
);

export function AddListLineScreen({ navigation }: ScreenProps<'AddListLine'>) {
  const items = useAppSelector(selectItemsByName);
  const listRef = useRef<FlashListRef<Item>>(null);
  const [group, setGroup] = useState<LineGroup>('regular');
  const [query, setQuery] = useState('');
  const matchingItems = useMemo(() => {
    const matchesQuery = createSearchPredicate(query);
    return items.filter(
      item =>
        canJoinGroup(item, group) && matchesQuery(getNormalizedName(item.name)),
    );
  }, [group, items, query]);

  function changeQuery(text: string) {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const name = query.trim();

  return (
    <StackScreen
      scrollable={false}
      header={
        <>
          <StackHeader title={t`Add to list`} onBack={navigation.goBack} />
          <View className="gap-2.5 px-gutter py-1">
            <SearchField
              label={t`Search or type anything`}
              value={query}
              onChangeText={changeQuery}
            />
            <SegmentedControl
              label={t`Add to`}
              options={getGroupOptions()}
              value={group}
              onChange={setGroup}
            />
          </View>
        </>
      }
      footer={<Button label={t`Done`} onPress={navigation.goBack} />}
    >
      <ScreenList
        ref={listRef}
        data={matchingItems}
        renderItem={({ item }) => <AddListLineRow item={item} group={group} />}
        keyExtractor={item => item.id}
        ListHeaderComponent={
          group === 'extra' ? (
            <Text
              variant="caption"
              color="textSecondary"
              className="py-1"
            >{t`Fresh food keeps no reserve, so it’s under Regular.`}</Text>
          ) : null
        }
        ListFooterComponent={
          name === '' ? null : (
            <NewLineOptions
              name={name}
              group={group}
              onOneOffAdded={() => changeQuery('')}
            />
          )
        }
      />
    </StackScreen>
  );
}
