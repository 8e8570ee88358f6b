import { useMemo } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { TabScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { formatBoughtPacks, formatLineCost } from '../../i18n/shoppingList';
import {
  calculateListTotals,
  getPurchasedLines,
} from '../../domain/shopping/listTotals';
import {
  getLineKey,
  LINE_GROUPS,
  type LineGroup,
  type ShoppingLine,
  type ShoppingList,
} from '../../domain/shopping/shoppingLine';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrency } from '../../store/selectors/records';
import { ReadOnlyBanner } from '../common/subscription/ReadOnlyBanner';
import { AnotherListCard } from './AnotherListCard';
import { ConfirmedSummary } from './ConfirmedSummary';
import { GroupTitle } from './GroupTitle';
import { ShoppingHeader } from './ShoppingHeader';

type Row =
  | { type: 'group'; key: LineGroup }
  | { type: 'line'; key: string; line: ShoppingLine };

function buildRows(list: ShoppingList): Row[] {
  const purchasedLines = getPurchasedLines(list);
  return LINE_GROUPS.flatMap((group): Row[] => {
    const lineRows = purchasedLines
      .filter(line => line.group === group)
      .map((line): Row => ({ type: 'line', key: getLineKey(line), line }));
    return lineRows.length > 0
      ? [{ type: 'group', key: group }, ...lineRows]
      : [];
  });
}

export function ConfirmedListView({ list }: { list: ShoppingList }) {
  const navigation = useAppNavigation();
  const currency = useAppSelector(selectCurrency);
  const rows = useMemo(() => buildRows(list), [list]);
  const totals = useMemo(() => calculateListTotals(list), [list]);

  const renderRow = ({ item: row }: { item: Row }) =>
    row.type === 'group' ? (
      <GroupTitle group={row.key} cost={totals[`${row.key}Cost`]} />
    ) : (
      <ListRow
        accessible
        title={row.line.name}
        caption={formatBoughtPacks(row.line)}
        value={formatLineCost(row.line, currency)}
      />
    );

  return (
    <TabScreen
      scrollable={false}
      header={<ShoppingHeader />}
      footer={
        !list.isPutAway && (
          <Button
            label="Put away"
            onPress={() => navigation.navigate('PutAway')}
          />
        )
      }
    >
      <ScreenList
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        ListHeaderComponent={
          <View className="gap-3 pt-1">
            <ReadOnlyBanner />
            <ConfirmedSummary totals={totals} />
            <AnotherListCard />
          </View>
        }
      />
    </TabScreen>
  );
}
