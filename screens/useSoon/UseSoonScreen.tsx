import { useState } from 'react';
import { View } from 'react-native';
import { createSelector } from 'reselect';
import { EmptyView } from '../../components/EmptyView';
import { JarShelf } from '../../components/JarShelf';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionTitle } from '../../components/SectionTitle';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import type { EntrySummary } from '../../domain/emergency/emergencyBreakdown';
import type { ExpiringItem } from '../../domain/stock/expiringStock';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { ScreenProps } from '../../navigation/routes';
import { selectToday } from '../../store/selectors/records';
import { EntryRow } from '../common/emergency/EntryRow';
import { EntrySheet } from '../common/emergency/EntrySheet';
import { ExpiringItemRow } from './ExpiringItemRow';
import {
  selectExpiringEntries,
  selectExpiringItems,
} from '../../store/selectors/expiring';

type Row = { key: string } & (
  | { type: 'heading'; title: string; advice: string }
  | { type: 'item'; stock: ExpiringItem }
  | { type: 'emergency'; summary: EntrySummary }
);

function createSection(title: string, advice: string, rows: Row[]): Row[] {
  if (rows.length === 0) return [];
  return [{ type: 'heading', key: title, title, advice }, ...rows];
}

const toItemRow = (stock: ExpiringItem): Row => ({
  type: 'item',
  key: stock.item.id,
  stock,
});

const toEmergencyRow = (summary: EntrySummary): Row => ({
  type: 'emergency',
  key: summary.entry.id,
  summary,
});

const selectRows = createSelector(
  [selectExpiringItems, selectExpiringEntries],
  (items, summaries) => [
    ...createSection(
      'Past its date',
      'It still counts as stock. Check it, then move it to the pantry, or open it to fix the date or discard it.',
      items.filter(stock => stock.pastDateQuantity > 0).map(toItemRow),
    ),
    ...createSection(
      'Use these first',
      'At your usual pace, some won’t be used in time. Move it to the pantry, or open it to check the date.',
      items.filter(stock => stock.pastDateQuantity === 0).map(toItemRow),
    ),
    ...createSection(
      'Emergency food',
      'Eat it before it expires, then replace it.',
      summaries
        .filter(({ status }) => status !== 'expired')
        .map(toEmergencyRow),
    ),
    ...createSection(
      'Expired emergency food',
      'It no longer counts. Replace it, then update or delete the entry.',
      summaries
        .filter(({ status }) => status === 'expired')
        .map(toEmergencyRow),
    ),
  ],
);

export function UseSoonScreen({ navigation }: ScreenProps<'UseSoon'>) {
  const rows = useAppSelector(selectRows);
  const today = useAppSelector(selectToday);
  const [openSummary, setOpenSummary] = useState<EntrySummary | null>(null);

  function renderRow({ item: row, index }: { item: Row; index: number }) {
    if (row.type === 'item') return <ExpiringItemRow stock={row.stock} />;
    if (row.type === 'emergency') {
      return (
        <EntryRow
          summary={row.summary}
          today={today}
          onPress={setOpenSummary}
        />
      );
    }
    return (
      <View className={index === 0 ? 'gap-1 py-1' : 'gap-1 pb-1 pt-6'}>
        <SectionTitle title={row.title} />
        <Text variant="caption" color="textSecondary">
          {row.advice}
        </Text>
      </View>
    );
  }

  return (
    <StackScreen
      header={<StackHeader title="Use soon" onBack={navigation.goBack} />}
      scrollable={false}
    >
      <ScreenList
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={renderRow}
        ListEmptyComponent={
          <EmptyView
            illustration={<JarShelf />}
            title="Nothing to use up"
            text="Anything that might not be used before its date will show up here, while there’s still time."
          />
        }
      />
      {openSummary && (
        <EntrySheet
          summary={openSummary}
          onClose={() => setOpenSummary(null)}
        />
      )}
    </StackScreen>
  );
}
