import { t } from '@lingui/core/macro';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ScreenList } from '../../../components/ScreenList';
import { Text } from '../../../components/Text';
import { ListHeading } from '../../../components/ListHeading';
import type { ListSection } from '../../../i18n/shoppingList';
import type { EditTarget } from '../lineEditor/LineEditor';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { GroupTitle } from '../GroupTitle';
import {
  selectLineCount,
  selectListTotals,
} from '../../../store/selectors/shopping';
import { LineListHeader } from './LineListHeader';
import { LineRow } from './LineRow';
import { OneOffRow } from './OneOffRow';
import { type OpenListRow, selectOpenListRows } from './rows';
import { SavingsCard } from './SavingsCard';
import { UnpricedHeading, UnpricedItemRow } from './UnpricedItemRow';
import { useDiscardList } from './useDiscardList';

function OpenGroupTitle({ group }: { group: ListSection }) {
  const cost = useAppSelector(
    state => selectListTotals(state)?.[`${group}Cost`] ?? 0,
  );
  return <GroupTitle group={group} cost={cost} />;
}

function LineListFooter() {
  const hasLines = useAppSelector(state => selectLineCount(state) > 0);
  const discardList = useDiscardList();
  return (
    <View className="items-center gap-1 pt-4">
      {hasLines && (
        <Text
          variant="caption"
          color="textSecondary"
          className="text-center"
        >{t`Tap a name to change its size or price, or remove it.`}</Text>
      )}
      <Button
        variant="dangerText"
        size="compact"
        label={t`Discard list`}
        onPress={discardList}
      />
    </View>
  );
}

type LineListProps = { onEdit: (target: EditTarget) => void };

export const LineList = memo(function LineList({ onEdit }: LineListProps) {
  const rows = useAppSelector(selectOpenListRows);
  const [priceDrafts] = useState(() => new Map<string, string>());

  function renderRow({ item: row }: { item: OpenListRow }) {
    switch (row.type) {
      case 'group':
        return <OpenGroupTitle group={row.key} />;
      case 'line':
        return <LineRow lineKey={row.key} onEdit={onEdit} />;
      case 'heading':
        return <ListHeading title={row.title} />;
      case 'oneOff':
        return <OneOffRow lineId={row.key} onEdit={onEdit} />;
      case 'savings':
        return <SavingsCard target={row.target} />;
      case 'unpricedHeading':
        return <UnpricedHeading itemCount={row.itemCount} />;
      case 'unpricedItem':
        return (
          <UnpricedItemRow key={row.key} item={row.item} drafts={priceDrafts} />
        );
    }
  }

  return (
    <ScreenList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      ListHeaderComponent={LineListHeader}
      ListFooterComponent={LineListFooter}
    />
  );
});
