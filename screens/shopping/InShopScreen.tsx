import { t } from '@lingui/core/macro';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { JarShelf } from '../../components/JarShelf';
import { ListHeading } from '../../components/ListHeading';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { StackHeader } from '../../components/StackHeader';
import { getOpenList } from '../../domain/shopping/listOperations';
import { useAppSelector } from '../../hooks/useAppSelector';
import { formatShopText } from '../../i18n/shoppingList';
import type { ScreenProps } from '../../navigation/routes';
import type { AppState } from '../../store/AppState';
import {
  selectCurrency,
  selectOpenList,
  selectRecords,
} from '../../store/selectors/records';
import { selectLineCount } from '../../store/selectors/shopping';
import { useIsLargeText } from '../../theme/layout';
import { InShopOneOffRow, InShopRow } from './inShop/InShopRow';
import { InShopToolbar } from './inShop/InShopToolbar';
import {
  selectInShopCounts,
  selectInShopRows,
  selectShopLayout,
} from './inShop/rows';
import { type EditTarget, LineEditor } from './lineEditor/LineEditor';
import type { LineListRow } from './listRows';
import { ListActions } from './openList/ListActions';
import { ListTotal } from './openList/ListTotal';
import { useConfirmList } from './openList/useConfirmList';

const selectSharedText = (state: AppState) =>
  formatShopText(
    getOpenList(selectRecords(state)),
    selectShopLayout(state),
    selectCurrency(state),
  );

/** At large text sizes the total moves here from the footer, to leave room for the lines. */
function InShopListHeader() {
  const isLargeText = useIsLargeText();
  return (
    <>
      {isLargeText && <ListTotal selectCounts={selectInShopCounts} />}
      <InShopToolbar />
    </>
  );
}

function NoRows() {
  const hasLines = useAppSelector(state => selectLineCount(state) > 0);
  return hasLines ? (
    <EmptyView
      illustration={<JarShelf />}
      title={t`That’s everything`}
      text={t`Confirm once you’ve paid.`}
    />
  ) : (
    <EmptyView title={t`Nothing to buy`} text={t`Tap + to add something.`} />
  );
}

const InShopList = memo(function InShopList({
  onEdit,
}: {
  onEdit: (target: EditTarget) => void;
}) {
  const rows = useAppSelector(selectInShopRows);

  function renderRow({ item: row }: { item: LineListRow }) {
    switch (row.type) {
      case 'heading':
        return <ListHeading title={row.title} />;
      case 'line':
        return <InShopRow lineKeys={row.lineKeys} onEdit={onEdit} />;
      case 'oneOff':
        return <InShopOneOffRow lineId={row.key} onEdit={onEdit} />;
    }
  }

  return (
    <ScreenList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      ListHeaderComponent={InShopListHeader}
      ListEmptyComponent={NoRows}
    />
  );
});

/** The open list by aisle, with each item once. */
export function InShopScreen({ navigation }: ScreenProps<'InShop'>) {
  const [editTarget, setEditTarget] = useState<EditTarget | null>(null);
  const isLargeText = useIsLargeText();
  const hasOpenList = useAppSelector(state => selectOpenList(state) !== null);
  const confirmList = useConfirmList(route =>
    route ? navigation.replace(route) : navigation.goBack(),
  );

  return (
    <StackScreen
      hasInputs={false}
      scrollable={false}
      header={
        <StackHeader
          title={t`In the store`}
          onBack={navigation.goBack}
          action={
            hasOpenList && <ListActions selectSharedText={selectSharedText} />
          }
        />
      }
      footer={
        <View className="flex-row items-center gap-3">
          {!isLargeText && (
            <ListTotal className="flex-1" selectCounts={selectInShopCounts} />
          )}
          <Button
            size="compact"
            label={t`Confirm`}
            aria-label={t`Confirm purchases`}
            className={isLargeText ? 'flex-1' : 'px-6'}
            disabled={!hasOpenList}
            onPress={confirmList}
          />
        </View>
      }
    >
      {hasOpenList && <InShopList onEdit={setEditTarget} />}
      {editTarget && (
        <LineEditor target={editTarget} onClose={() => setEditTarget(null)} />
      )}
    </StackScreen>
  );
}
