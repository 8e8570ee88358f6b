import { plural, t } from '@lingui/core/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyView } from '../../components/EmptyView';
import { JarShelf } from '../../components/JarShelf';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionTitle } from '../../components/SectionTitle';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useToast } from '../../components/toast/useToast';
import { listIncompleteItems } from '../../domain/spreadsheet/incompleteItems';
import type { ImportReview } from '../../domain/spreadsheet/planning/reviewImport';
import { useActions } from '../../hooks/useActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import {
  selectActiveItems,
  selectHousehold,
} from '../../store/selectors/records';
import { PRICE_RULES, QUANTITY_RULES } from '../common/formSchemas';
import { UseAndPriceRow } from '../common/items/UseAndPriceRow';
import { InvalidRowsNotice } from '../common/numberGrid/InvalidRowsNotice';
import { useNumberGrid } from '../common/numberGrid/useNumberGrid';
import { summarizeImport } from './rowMessages';
import { useUndoImport } from './useUndoImport';

const COLUMNS = [
  { name: 'weeklyUse', rules: QUANTITY_RULES },
  { name: 'packPrice', rules: PRICE_RULES },
] as const;

type ResultStepProps = { review: ImportReview; onUndone: () => void };

const hasEstimate = (item: ReturnType<typeof listIncompleteItems>[number]) =>
  item.hasEstimatedUse || item.hasEstimatedPrice;

function GridHeading({ hasEstimates }: { hasEstimates: boolean }) {
  return (
    <View className="gap-1.5 py-1">
      <SectionTitle title={t`Weekly use and prices`} className="pt-3" />
      <Text color="textSecondary">
        {hasEstimates
          ? t`These set your goals and your shopping list. Change or clear any estimate.`
          : t`These set your goals and your shopping list. Fill in what you know; the rest can wait.`}
      </Text>
    </View>
  );
}

export function ResultStep({ review, onUndone }: ResultStepProps) {
  const navigation = useAppNavigation();
  const actions = useActions();
  const { showSuccess } = useToast();
  const household = useAppSelector(selectHousehold);
  const activeItems = useAppSelector(selectActiveItems);
  const [items] = useState(() =>
    listIncompleteItems(review, activeItems, household),
  );
  const { listRef, ...grid } = useNumberGrid(COLUMNS, items, items);
  const leaveScreen = useDiscardGuard(grid.changedRecords.length > 0);
  const undoImport = useUndoImport(onUndone);

  const importedItems = [
    ...review.newItems,
    ...review.updates.map(({ item }) => item),
  ];
  const tab = importedItems.some(item => item.kind === 'food')
    ? ('Food' as const)
    : ('Supplies' as const);
  const openTab = () => navigation.popTo('Tabs', { screen: tab });

  const [saveGrid, isSaving] = useBusyAction(async () => {
    if (!grid.validateCells()) return;
    const updates = items
      .filter(item => hasEstimate(item) || grid.edits.has(item.id))
      .map(grid.applyEdits)
      .map(({ id, weeklyUse, packPrice }) => ({
        itemId: id,
        changes: { weeklyUse, packPrice },
      }));
    if (await actions.updateItems(updates)) {
      if (updates.length > 0) showSuccess(t`Weekly use and prices saved`);
      leaveScreen(openTab);
    }
  });

  const footer =
    items.length > 0 ? (
      <ButtonRow>
        <Button label={t`Not now`} variant="secondary" onPress={openTab} />
        <Button label={t`Save`} busy={isSaving} onPress={saveGrid} />
      </ButtonRow>
    ) : (
      <Button
        label={tab === 'Food' ? t`Go to Food` : t`Go to Supplies`}
        onPress={openTab}
      />
    );
  const header = (
    <>
      <Notice
        announced
        prominent
        tone="primary"
        icon={CircleCheck}
        title={plural(importedItems.length, {
          one: '# item imported',
          other: '# items imported',
        })}
        text={summarizeImport(review)}
        action={undoImport && { label: t`Undo`, onPress: undoImport }}
        className="mt-1"
      />
      {items.length > 0 && (
        <GridHeading hasEstimates={items.some(hasEstimate)} />
      )}
    </>
  );

  return (
    <StackScreen
      header={
        <StackHeader
          title={t`Import spreadsheet`}
          onClose={navigation.goBack}
        />
      }
      footer={footer}
      scrollable={false}
    >
      <ScreenList
        key={grid.listKey}
        ref={listRef}
        data={grid.visibleRows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <UseAndPriceRow
            item={item}
            columns={COLUMNS}
            currency={household.currency}
            isEstimated={item.hasEstimatedUse}
            isPriceEstimated={item.hasEstimatedPrice}
            edits={grid.edits.get(item.id)}
            control={grid.control}
          />
        )}
        ListHeaderComponent={
          grid.isNarrowedToErrors ? (
            <InvalidRowsNotice onShowAll={grid.showAllRows} />
          ) : (
            header
          )
        }
        ListEmptyComponent={
          <EmptyView
            illustration={<JarShelf />}
            title={t`All on the shelf`}
            text={t`Your goals and your next shopping list will use the new figures.`}
          />
        }
      />
    </StackScreen>
  );
}
