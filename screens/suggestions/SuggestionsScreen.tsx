import { plural, t } from '@lingui/core/macro';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/Button';
import { ListHeading } from '../../components/ListHeading';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackHeader } from '../../components/StackHeader';
import { searchSuggestions } from '../../domain/catalog/suggestions';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { getLocale } from '../../i18n/locale';
import type { ScreenProps } from '../../navigation/routes';
import { NoSearchResults } from '../common/items/NoSearchResults';
import { getKindOptions } from '../common/items/segmentOptions';
import { createTileRows, type TileRow } from './createTileRows';
import { StarterSetCard } from './StarterSetCard';
import { SuggestionTileRow } from './SuggestionTileRow';
import { useColumnCount } from './useColumnCount';
import { useSuggestionSelection } from './useSuggestionSelection';

const getRowKey = (row: TileRow) =>
  typeof row === 'string' ? row : row.map(({ key }) => key).join();
const getRowType = (row: TileRow) => typeof row;

export function SuggestionsScreen({
  navigation,
  route,
}: ScreenProps<'Suggestions'>) {
  const [kind, setKind] = useState(route.params.kind);
  const [query, setQuery] = useState('');
  const selection = useSuggestionSelection();
  const selectedCount = selection.selectedKeys.size;
  useDiscardGuard(selectedCount > 0);

  const searchText = query.trim();
  const isSearching = searchText !== '';
  const columnCount = useColumnCount();
  const rows = useMemo(
    () =>
      createTileRows(
        searchSuggestions(
          searchText,
          isSearching ? undefined : kind,
          getLocale().language,
        ),
        columnCount,
      ),
    [searchText, isSearching, kind, columnCount],
  );

  const listRef = useRef<FlashListRef<TileRow>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [rows]);

  // A search without results would still offer the item that was just added by hand.
  useEffect(
    () => navigation.addListener('blur', () => setQuery('')),
    [navigation],
  );

  function openDetails() {
    Keyboard.dismiss();
    const suggestionKeys = [...selection.selectedKeys];
    navigation.navigate('SuggestionDetails', { suggestionKeys });
  }

  return (
    <StackScreen
      scrollable={false}
      header={
        <StackHeader title={t`What do you buy?`} onBack={navigation.goBack} />
      }
      footer={
        <Button
          label={
            selectedCount > 0
              ? plural(selectedCount, {
                  one: 'Continue with # item',
                  other: 'Continue with # items',
                })
              : t`Choose items to continue`
          }
          disabled={selectedCount === 0}
          onPress={openDetails}
        />
      }
    >
      <View className="gap-2.5 px-gutter pb-2 pt-1">
        <SearchField
          label={t`Find an item`}
          value={query}
          onChangeText={setQuery}
        />
        {!isSearching && (
          <SegmentedControl
            label={t`Suggestions for`}
            options={getKindOptions()}
            value={kind}
            onChange={setKind}
          />
        )}
      </View>
      <ScreenList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            <ListHeading title={row} />
          ) : (
            <SuggestionTileRow
              suggestions={row}
              columnCount={columnCount}
              selection={selection}
            />
          )
        }
        ListHeaderComponent={
          isSearching ? null : (
            <StarterSetCard kind={kind} selection={selection} />
          )
        }
        ListEmptyComponent={
          <View className="-mx-gutter">
            <NoSearchResults kind={kind} query={query} />
          </View>
        }
      />
    </StackScreen>
  );
}
