import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { TabScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { createSection } from '../../domain/common/sections';
import {
  formatBoughtPacks,
  formatLineCost,
  formatOneOffPrice,
  type ListSection,
} from '../../i18n/shoppingList';
import {
  calculateListTotals,
  getCheckedLines,
} from '../../domain/shopping/listTotals';
import type { OneOffLine } from '../../domain/shopping/oneOffLine';
import {
  getLineKey,
  isFromReserve,
  type LineGroup,
  type ShoppingLine,
  type ShoppingList,
} from '../../domain/shopping/shoppingLine';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrency } from '../../store/selectors/records';
import { selectIsPutAwayPending } from '../../store/selectors/shopping';
import { ReadOnlyBanner } from '../common/subscription/ReadOnlyBanner';
import { AnotherListCard } from './AnotherListCard';
import { ConfirmedSummary } from './ConfirmedSummary';
import { GroupTitle } from './GroupTitle';
import { OverspendNotice } from './OverspendNotice';
import { ShoppingHeader } from './ShoppingHeader';

type Row =
  | { type: 'group'; key: ListSection }
  | { type: 'line'; key: string; line: ShoppingLine }
  | { type: 'oneOff'; key: string; line: OneOffLine };

function buildRows(list: ShoppingList): Row[] {
  const lines = getCheckedLines(list);
  const createGroup = (group: LineGroup) =>
    createSection<Row>(
      { type: 'group', key: group },
      lines
        .filter(line => line.group === group)
        .map(line => ({ type: 'line', key: getLineKey(line), line })),
    );
  const oneOffRows = createSection<Row>(
    { type: 'group', key: 'oneOff' },
    list.oneOffLines.map(line => ({ type: 'oneOff', key: line.id, line })),
  );
  return [...createGroup('regular'), ...oneOffRows, ...createGroup('extra')];
}

export function ConfirmedListView({ list }: { list: ShoppingList }) {
  const navigation = useAppNavigation();
  const currency = useAppSelector(selectCurrency);
  const isPutAwayPending = useAppSelector(selectIsPutAwayPending);
  const rows = buildRows(list);
  const totals = calculateListTotals(list);

  function renderRow({ item: row }: { item: Row }) {
    switch (row.type) {
      case 'group':
        return <GroupTitle group={row.key} cost={totals[`${row.key}Cost`]} />;
      case 'line':
        return (
          <ListRow
            accessible
            title={row.line.name}
            caption={formatBoughtPacks(row.line)}
            value={
              isFromReserve(row.line)
                ? t`From reserve`
                : formatLineCost(row.line, currency)
            }
          />
        );
      case 'oneOff':
        return (
          <ListRow
            accessible
            title={row.line.name}
            value={formatOneOffPrice(row.line, currency)}
          />
        );
    }
  }

  return (
    <TabScreen
      hasInputs={false}
      scrollable={false}
      header={<ShoppingHeader />}
      footer={
        isPutAwayPending && (
          <Button
            label={t`Put away`}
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
            <ConfirmedSummary totals={totals} isOffList={list.isOffList} />
            <OverspendNotice />
            <AnotherListCard />
          </View>
        }
      />
    </TabScreen>
  );
}
