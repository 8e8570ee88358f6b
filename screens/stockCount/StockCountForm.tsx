import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { formatCategory } from '../../i18n/labels';
import { ListHeading } from '../../components/ListHeading';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { useToast } from '../../components/toast/useToast';
import { formatCount } from '../../i18n/numbers';
import { filterInventory, type ItemEntry } from '../../domain/items/inventory';
import type { Item } from '../../domain/items/item';
import { useActions } from '../../hooks/useActions';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { ColumnLayout } from './ColumnLayout';
import { COLUMNS } from './columns';
import { CountRow } from './CountRow';
import { InvalidRowsNotice } from '../common/numberGrid/InvalidRowsNotice';
import { useNumberGrid } from '../common/numberGrid/useNumberGrid';

const getRowKey = (row: Item | string) =>
  typeof row === 'string' ? `category/${row}` : row.id;
const getRowType = (row: Item | string) => typeof row;

type StockCountFormProps = {
  /** In category order. */
  entries: readonly ItemEntry[];
  header: ReactNode;
};

export function StockCountForm({ entries, header }: StockCountFormProps) {
  const actions = useActions();
  const toast = useToast();
  const [query, setQuery] = useState('');
  const items = useMemo(() => entries.map(({ item }) => item), [entries]);
  const rows = useMemo(
    () =>
      filterInventory(entries, query, 'category').map(entry =>
        entry.type === 'heading' ? entry.category : entry.item,
      ),
    [entries, query],
  );
  const { listRef, ...grid } = useNumberGrid(COLUMNS, items, rows);
  const changeCount = grid.changedRecords.length;
  const leaveScreen = useDiscardGuard(changeCount > 0);

  const [saveCounts, isSaving] = useBusyAction(async () => {
    if (changeCount === 0) return leaveScreen();
    // The invalid rows replace the search results.
    if (!grid.validateCells()) return setQuery('');
    if (
      await actions.saveStockCounts(grid.changedRecords.map(grid.applyEdits))
    ) {
      toast.showSuccess(`Updated ${formatCount(changeCount, 'item')}`);
      leaveScreen();
    }
  });

  function changeQuery(text: string) {
    setQuery(text);
    grid.showAllRows();
    listRef.current?.scrollToTop({ animated: false });
  }

  return (
    <StackScreen
      scrollable={false}
      header={header}
      footer={
        <Button
          label={
            changeCount > 0
              ? `Save ${formatCount(changeCount, 'change')}`
              : 'Done'
          }
          busy={isSaving}
          onPress={saveCounts}
        />
      }
    >
      <View className="gap-3 px-gutter pb-1.5 pt-1">
        <SearchField
          label="Find an item"
          value={query}
          onChangeText={changeQuery}
        />
        {rows.length > 0 && (
          <ColumnLayout>
            {COLUMNS.map(({ name, label, tone }) => (
              <Text
                key={name}
                variant="label"
                color={tone}
                className="text-center"
              >
                {label}
              </Text>
            ))}
          </ColumnLayout>
        )}
      </View>
      <ScreenList
        key={grid.listKey}
        ref={listRef}
        data={grid.visibleRows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            <ListHeading title={formatCategory(row)} />
          ) : (
            <CountRow
              item={row}
              edits={grid.edits.get(row.id)}
              control={grid.control}
            />
          )
        }
        ListHeaderComponent={
          grid.isNarrowedToErrors ? (
            <InvalidRowsNotice onShowAll={grid.showAllRows} />
          ) : null
        }
        ListEmptyComponent={
          <EmptyView
            illustration={null}
            title="Nothing by that name"
            text="Try a shorter word. Your counts so far are kept."
          >
            <Button
              label="Show everything"
              variant="secondary"
              onPress={() => changeQuery('')}
            />
          </EmptyView>
        }
      />
    </StackScreen>
  );
}
