import { View } from 'react-native';
import { createSelector } from 'reselect';
import { EmptyState } from '../../components/EmptyState';
import { JarShelf } from '../../components/JarShelf';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionTitle } from '../../components/SectionTitle';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import type {
  ExpiringEmergencyItem,
  ExpiringItem,
} from '../../domain/expiringStock';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { ScreenProps } from '../../navigation/routes';
import { ExpiringEmergencyRow } from './ExpiringEmergencyRow';
import { ExpiringItemRow } from './ExpiringItemRow';
import { selectExpiringEmergencyItems, selectExpiringItems } from './selectors';

type Row = { key: string } & (
  | { type: 'heading'; title: string; advice: string }
  | { type: 'item'; stock: ExpiringItem }
  | { type: 'emergency'; entry: ExpiringEmergencyItem }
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

const selectRows = createSelector(
  [selectExpiringItems, selectExpiringEmergencyItems],
  (items, emergencyItems) => [
    ...createSection(
      'Past its date',
      'Often still fine, so it’s still counted. Move it to the pantry, or open it to fix the date or discard it.',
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
      emergencyItems.map(entry => ({
        type: 'emergency',
        key: entry.id,
        entry,
      })),
    ),
  ],
);

function renderRow({ item: row, index }: { item: Row; index: number }) {
  if (row.type === 'item') return <ExpiringItemRow stock={row.stock} />;
  if (row.type === 'emergency')
    return <ExpiringEmergencyRow entry={row.entry} />;
  return (
    <View className={index === 0 ? 'gap-1 py-1' : 'gap-1 pb-1 pt-6'}>
      <SectionTitle title={row.title} />
      <Text variant="caption" color="textSecondary">
        {row.advice}
      </Text>
    </View>
  );
}

export function UseSoonScreen({ navigation }: ScreenProps<'UseSoon'>) {
  const rows = useAppSelector(selectRows);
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
          <EmptyState
            illustration={<JarShelf />}
            title="Nothing to use up"
            text="Anything that might not be used before its date will show up here, while there’s still time."
          />
        }
      />
    </StackScreen>
  );
}
