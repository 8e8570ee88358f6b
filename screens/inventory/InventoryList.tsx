import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { formatCategory } from '../../i18n/labels';
import { ListHeading } from '../../components/ListHeading';
import { ScreenList } from '../../components/ScreenList';
import type { ItemKind } from '../../domain/items/categories';
import {
  filterByLocation,
  filterInventory,
  type InventoryEntry,
  type ItemEntry,
  type ItemOrder,
} from '../../domain/items/inventory';
import type { StockView } from '../../domain/stock/batch';
import type { LocationFilter } from '../../domain/stock/locations';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectLocations } from '../../store/selectors/locations';
import { useIsLargeText } from '../../theme/layout';
import { ReadOnlyBanner } from '../common/subscription/ReadOnlyBanner';
import { EmptyLocation } from './EmptyLocation';
import { InventoryControls } from './InventoryControls';
import { InventoryRow } from './InventoryRow';
import { NoSearchResults } from '../common/items/NoSearchResults';

const getEntryKey = (entry: InventoryEntry) => entry.key;
const getEntryType = (entry: InventoryEntry) => entry.type;

type InventoryListProps = {
  kind: ItemKind;
  sortedEntries: readonly ItemEntry[];
  order: ItemOrder;
};

/** Returns to all stock when the chosen location, or the last one, is removed. */
function useLocationFilter() {
  const locations = useAppSelector(selectLocations);
  const [chosen, setChosen] = useState<LocationFilter>();
  const isOffered = locations.some(
    ({ id }) => chosen === null || id === chosen,
  );
  return [isOffered ? chosen : undefined, setChosen] as const;
}

export function InventoryList({
  kind,
  sortedEntries,
  order,
}: InventoryListProps) {
  const [query, setQuery] = useState('');
  const [view, setView] = useState<StockView>('combined');
  const [location, setLocation] = useLocationFilter();
  const entries = useMemo(
    () =>
      filterInventory(filterByLocation(sortedEntries, location), query, order),
    [sortedEntries, location, query, order],
  );

  const listRef = useRef<FlashListRef<InventoryEntry>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, order, location]);

  const renderEntry: ListRenderItem<InventoryEntry> = useCallback(
    ({ item: entry }) =>
      entry.type === 'heading' ? (
        <View className="px-gutter">
          <ListHeading title={formatCategory(entry.category)} />
        </View>
      ) : (
        <InventoryRow
          item={entry.item}
          coverage={entry.coverage}
          view={view}
          location={location}
        />
      ),
    [view, location],
  );

  // At large text sizes, pinned controls would leave no room for the rows.
  const areControlsPinned = !useIsLargeText();
  const controls = (
    <InventoryControls
      kind={kind}
      query={query}
      onChangeQuery={setQuery}
      view={view}
      onChangeView={setView}
      location={location}
      onChangeLocation={setLocation}
    />
  );

  return (
    <>
      {areControlsPinned && controls}
      <ScreenList
        ref={listRef}
        fullBleed
        data={entries}
        keyExtractor={getEntryKey}
        getItemType={getEntryType}
        renderItem={renderEntry}
        ListHeaderComponent={
          <>
            {!areControlsPinned && controls}
            <ReadOnlyBanner className="mx-gutter mt-2" />
          </>
        }
        ListEmptyComponent={
          location === undefined ? (
            <NoSearchResults kind={kind} query={query} />
          ) : (
            <EmptyLocation
              isSearching={query.trim() !== ''}
              onShowAll={() => setLocation(undefined)}
            />
          )
        }
      />
    </>
  );
}
