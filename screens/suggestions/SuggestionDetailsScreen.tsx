import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { StackHeader } from '../../components/StackHeader';
import { useToast } from '../../components/toast/useToast';
import { formatCount } from '../../domain/format/numbers';
import { countPeople } from '../../domain/household';
import { createItemInput, SUGGESTION_CATALOG } from '../../domain/suggestions';
import { getUnitSystem } from '../../domain/units';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { selectHousehold } from '../../store/selectors';
import { useNumberGrid } from '../stockCount/numberGrid/useNumberGrid';
import { DETAILS_COLUMNS, DetailsRow } from './DetailsRow';

export function SuggestionDetailsScreen({
  navigation,
  route,
}: ScreenProps<'SuggestionDetails'>) {
  const actions = useActions();
  const toast = useToast();
  const { locale } = useServices();
  const household = useAppSelector(selectHousehold);
  const [items] = useState(() => {
    const keys = new Set(route.params.suggestionKeys);
    const unitSystem = getUnitSystem(locale.getRegionCode());
    return SUGGESTION_CATALOG.filter(({ key }) => keys.has(key)).map(
      suggestion => ({
        ...createItemInput(suggestion, household, unitSystem),
        id: suggestion.key,
      }),
    );
  });
  const { listRef, control, edits, changedRecords, validateCells, applyEdits } =
    useNumberGrid(DETAILS_COLUMNS, items, items);
  const leaveScreen = useDiscardGuard(changedRecords.length > 0);
  const itemCountText = formatCount(items.length, 'item');

  const [addItems, isSaving] = useBusyAction(async () => {
    if (validateCells() && (await actions.addItems(items.map(applyEdits)))) {
      toast.showSuccess(`Added ${itemCountText}`);
      leaveScreen(() => navigation.popTo('Tabs'));
    }
  });

  return (
    <StackScreen
      scrollable={false}
      header={<StackHeader title="Use and prices" onBack={navigation.goBack} />}
      footer={
        <Button
          label={`Add ${itemCountText}`}
          busy={isSaving}
          onPress={addItems}
        />
      }
    >
      <ScreenList
        ref={listRef}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DetailsRow
            item={item}
            currency={household.currency}
            edits={edits.get(item.id)}
            control={control}
          />
        )}
        ListHeaderComponent={
          <Notice
            tone="primary"
            icon={Users}
            title={`Estimated for ${formatCount(countPeople(household), 'person')}`}
            text="Rough prices are fine. An item needs one before it can be bought for your reserve."
            className="mt-1"
          />
        }
      />
    </StackScreen>
  );
}
