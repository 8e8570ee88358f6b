import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { formatCategory } from '../../i18n/labels';
import { ListHeading } from '../../components/ListHeading';
import { ScreenList } from '../../components/ScreenList';
import type { ItemKind } from '../../domain/items/categories';
import {
  filterInventory,
  type InventoryEntry,
  type ItemEntry,
  type ItemOrder,
  type StockView,
} from '../../domain/items/inventory';
import { useIsLargeText } from '../../theme/layout';
import { ReadOnlyBanner } from '../common/subscription/ReadOnlyBanner';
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

export function InventoryList({
  kind,
  sortedEntries,
  order,
}: InventoryListProps) {
  const [query, setQuery] = useState('');
  const [view, setView] = useState<StockView>('combined');
  const entries = useMemo(
    () => filterInventory(sortedEntries, query, order),
    [sortedEntries, query, order],
  );

  const listRef = useRef<FlashListRef<InventoryEntry>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, order]);

  const renderEntry: ListRenderItem<InventoryEntry> = useCallback(
    ({ item: entry }) =>
      entry.type === 'heading' ? (
        <View className="px-gutter">
          <ListHeading title={formatCategory(entry.category)} />
        </View>
      ) : (
        <InventoryRow item={entry.item} coverage={entry.coverage} view={view} />
      ),
    [view],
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
        ListEmptyComponent={<NoSearchResults kind={kind} query={query} />}
      />
    </>
  );
}
