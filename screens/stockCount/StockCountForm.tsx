import { plural, t } from '@lingui/core/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/dialog/useDialog';
import { ListHeading } from '../../components/ListHeading';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import type { ItemEntry } from '../../domain/items/inventory';
import type { LocationFilter } from '../../domain/stock/locations';
import { useActions } from '../../hooks/useActions';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { formatCategory } from '../../i18n/labels';
import { useStockUndo } from '../common/items/useStockUndo';
import { LocationPills } from '../common/locations/LocationPills';
import { InvalidRowsNotice } from '../common/numberGrid/InvalidRowsNotice';
import { ColumnLayout } from './ColumnLayout';
import { COLUMNS } from './columns';
import type { CountRecord } from './countRecords';
import { CountRow } from './CountRow';
import { EmptyCount } from './EmptyCount';
import { useCountGrid } from './useCountGrid';

const getRowKey = (row: CountRecord | string) =>
  typeof row === 'string' ? `category/${row}` : row.id;
const getRowType = (row: CountRecord | string) => typeof row;

type StockCountFormProps = {
  /** In category order. Read once, so that the change marks stay while the save is pending. */
  entries: readonly ItemEntry[];
  location: LocationFilter;
  onChangeLocation: (location: LocationFilter) => void;
  header: ReactNode;
};

export function StockCountForm({
  entries: initialEntries,
  location,
  onChangeLocation,
  header,
}: StockCountFormProps) {
  const { saveStockCounts } = useActions();
  const dialog = useDialog();
  const runWithUndo = useStockUndo();
  const [entries] = useState(initialEntries);
  const { listRef, changeCount, query, setQuery, ...grid } = useCountGrid(
    entries,
    location,
  );
  const leaveScreen = useDiscardGuard(changeCount > 0);

  const [saveCounts, isSaving] = useBusyAction(async (onSaved: () => void) => {
    if (changeCount === 0) return onSaved();
    // The invalid rows replace the search results.
    if (!grid.validateCells()) return setQuery('');
    const counts = grid.getCounts();
    const isSaved = await runWithUndo(
      () => saveStockCounts(counts, location),
      plural(
        { itemCount: counts.length },
        { one: 'Updated # item', other: 'Updated # items' },
      ),
    );
    if (isSaved) onSaved();
  });

  async function changeLocation(nextLocation: LocationFilter) {
    if (nextLocation === location) return;
    const canContinue =
      changeCount === 0 ||
      (await dialog.confirm({
        title: t`Save these counts first?`,
        message: t`Each location is counted on its own.`,
        confirmLabel: t`Save and continue`,
        cancelLabel: t`Keep counting`,
      }));
    if (canContinue) saveCounts(() => onChangeLocation(nextLocation));
  }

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
              ? plural(changeCount, {
                  one: 'Save # change',
                  other: 'Save # changes',
                })
              : t`Done`
          }
          busy={isSaving}
          onPress={() => saveCounts(leaveScreen)}
        />
      }
    >
      <View className="px-gutter py-1">
        <SearchField
          label={t`Find an item`}
          value={query}
          onChangeText={changeQuery}
        />
      </View>
      <LocationPills
        value={location}
        onChange={nextLocation => void changeLocation(nextLocation)}
      />
      {grid.visibleRows.length > 0 && (
        <View className="px-gutter pb-1.5 pt-2">
          <ColumnLayout>
            {COLUMNS.map(({ name, getLabel, tone }) => (
              <Text
                key={name}
                variant="label"
                color={tone}
                className="text-center"
              >
                {getLabel()}
              </Text>
            ))}
          </ColumnLayout>
        </View>
      )}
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
              record={row}
              edits={grid.edits.get(row.id)}
              control={grid.control}
              onToggleMeasure={grid.toggleMeasure}
            />
          )
        }
        ListHeaderComponent={
          grid.isNarrowedToErrors ? (
            <InvalidRowsNotice onShowAll={grid.showAllRows} />
          ) : null
        }
        ListEmptyComponent={
          <EmptyCount query={query} onClearQuery={() => changeQuery('')} />
        }
      />
    </StackScreen>
  );
}
