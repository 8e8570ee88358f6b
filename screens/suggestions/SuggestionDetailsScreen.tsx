import { plural, t } from '@lingui/core/macro';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { StackHeader } from '../../components/StackHeader';
import { useToast } from '../../components/toast/useToast';
import { createItemInput } from '../../domain/catalog/createItemInput';
import { countPeople } from '../../domain/household/household';
import { listSuggestions } from '../../domain/catalog/suggestions';
import type { ItemInput } from '../../domain/items/item';
import { getUnitSystem } from '../../domain/units/units';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../hooks/useServices';
import { getLocale } from '../../i18n/locale';
import type { ScreenProps } from '../../navigation/routes';
import { selectHousehold } from '../../store/selectors/records';
import { InvalidRowsNotice } from '../common/numberGrid/InvalidRowsNotice';
import { useNumberGrid } from '../common/numberGrid/useNumberGrid';
import { PRICE_RULES, QUANTITY_RULES } from '../common/formSchemas';
import { UseAndPriceRow } from '../common/items/UseAndPriceRow';

const COLUMNS = [
  { name: 'amount', rules: QUANTITY_RULES },
  { name: 'packPrice', rules: PRICE_RULES },
] as const;

/** `amount` is the weekly use, or the goal of a long-term item. */
function applyAmount({
  amount,
  ...item
}: ItemInput & { amount: number }): ItemInput {
  return item.isLongTerm
    ? { ...item, longTermGoal: amount || null }
    : { ...item, weeklyUse: amount };
}

/** Names the lists, because a supply can be chosen from Food's suggestions. */
function describeAddition(items: readonly ItemInput[]): string {
  const foodCount = items.filter(item => item.kind === 'food').length;
  const supplyCount = items.length - foodCount;

  if (supplyCount === 0) {
    return plural(foodCount, {
      one: 'Added # item to Food',
      other: 'Added # items to Food',
    });
  }
  if (foodCount === 0) {
    return plural(supplyCount, {
      one: 'Added # item to Supplies',
      other: 'Added # items to Supplies',
    });
  }
  return t`Added ${plural(foodCount, { one: '# item', other: '# items' })} to Food and ${plural(supplyCount, { one: '# item', other: '# items' })} to Supplies`;
}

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
    return listSuggestions(getLocale().language)
      .filter(({ key }) => keys.has(key))
      .map(suggestion => ({
        ...createItemInput(suggestion, household, unitSystem),
        id: suggestion.key,
      }))
      .map(item => ({ ...item, amount: item.weeklyUse }));
  });
  const { listRef, ...grid } = useNumberGrid(COLUMNS, items, items);
  const leaveScreen = useDiscardGuard(grid.changedRecords.length > 0);
  const personCount = countPeople(household);

  const [addItems, isSaving] = useBusyAction(async () => {
    if (
      grid.validateCells() &&
      (await actions.addItems(items.map(grid.applyEdits).map(applyAmount)))
    ) {
      toast.showSuccess(describeAddition(items));
      leaveScreen(() => navigation.popTo('Tabs'));
    }
  });

  return (
    <StackScreen
      scrollable={false}
      header={
        <StackHeader title={t`Use and prices`} onBack={navigation.goBack} />
      }
      footer={
        <Button
          label={plural(
            { itemCount: items.length },
            { one: 'Add # item', other: 'Add # items' },
          )}
          busy={isSaving}
          onPress={addItems}
        />
      }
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
            edits={grid.edits.get(item.id)}
            control={grid.control}
          />
        )}
        ListHeaderComponent={
          grid.isNarrowedToErrors ? (
            <InvalidRowsNotice onShowAll={grid.showAllRows} />
          ) : (
            <Notice
              tone="primary"
              icon={Users}
              title={
                items.every(item => item.isLongTerm)
                  ? undefined
                  : plural(personCount, {
                      one: 'Estimated for # person',
                      other: 'Estimated for # people',
                    })
              }
              text={t`Rough prices are fine. An item needs one before it can be bought for your reserve.`}
              className="mt-1"
            />
          )
        }
      />
    </StackScreen>
  );
}
