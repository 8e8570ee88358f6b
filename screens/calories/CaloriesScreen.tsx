import { t } from '@lingui/core/macro';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { createSelector } from 'reselect';
import { Button } from '../../components/Button';
import { ItemIcon } from '../../components/ItemIcon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionTitle } from '../../components/SectionTitle';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { compareByName, type Item } from '../../domain/items/item';
import {
  getDailyKcal,
  hasCalorieGap,
} from '../../domain/nutrition/calorieDays';
import type { CalorieLabel } from '../../domain/nutrition/calorieLabel';
import { useActions } from '../../hooks/useActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { joinLabels } from '../../i18n/lists';
import { formatNumber } from '../../i18n/numbers';
import type { ScreenProps } from '../../navigation/routes';
import {
  selectCalorieSummary,
  selectIsLivingOnReserve,
} from '../../store/selectors/calories';
import {
  selectHousehold,
  selectIsReadOnly,
} from '../../store/selectors/records';
import { CalorieLabelSheet } from '../common/calories/CalorieLabelSheet';
import { LivingSwitch } from '../common/calories/LivingSwitch';
import { BalanceRows } from './BalanceRows';
import { CaloriesHero } from './CaloriesHero';
import { SourcesCard } from './SourcesCard';

const selectUncountedItems = createSelector([selectCalorieSummary], summary =>
  [...summary.uncountedItems].sort(compareByName),
);

const getItemKey = (item: Item) => item.id;

const UncountedRow = memo(function UncountedRow(props: {
  item: Item;
  onPress: (item: Item) => void;
}) {
  const { item, onPress } = props;
  return (
    <ListRow
      aria-label={joinLabels([item.name, t`Add calories`])}
      title={item.name}
      leading={<ItemIcon item={item} />}
      value={t`Add calories`}
      valueColor="primary"
      onPress={() => onPress(item)}
    />
  );
});

function CalorieSettings() {
  const navigation = useAppNavigation();
  const dailyKcal = getDailyKcal(useAppSelector(selectHousehold));
  const caption = t`${{ kcal: formatNumber(dailyKcal) }} kcal for the household`;
  return (
    <View className="gap-3 pt-3">
      <RowGroup>
        <ListRow
          aria-label={joinLabels([t`Daily need`, caption])}
          title={t`Daily need`}
          caption={caption}
          chevron
          onPress={() => navigation.navigate('DailyNeed')}
        />
      </RowGroup>
      <LivingSwitch />
      <Text
        variant="caption"
        color="textSecondary"
      >{t`These figures are estimates, from USDA data and your labels. Emergency food is counted apart.`}</Text>
    </View>
  );
}

export function CaloriesScreen({ navigation }: ScreenProps<'Calories'>) {
  const actions = useActions();
  const summary = useFocusedSelector(selectCalorieSummary);
  const uncountedItems = useFocusedSelector(selectUncountedItems);
  const isLiving = useAppSelector(selectIsLivingOnReserve);
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const [openItem, setOpenItem] = useState<Item | null>(null);
  const openPaywall = () => navigation.navigate('Paywall');

  async function saveLabel(itemId: string, calorieLabel: CalorieLabel) {
    if (await actions.updateItem(itemId, { calorieLabel })) setOpenItem(null);
  }

  return (
    <StackScreen
      hasInputs={false}
      header={<StackHeader title={t`Calories`} onBack={navigation.goBack} />}
      scrollable={false}
      footer={
        hasCalorieGap(summary) && !isLiving ? (
          <Button
            label={t`Close the gap`}
            onPress={() => navigation.navigate('CloseGap')}
          />
        ) : undefined
      }
    >
      <ScreenList
        data={uncountedItems}
        keyExtractor={getItemKey}
        renderItem={({ item }) => (
          <UncountedRow
            item={item}
            onPress={isReadOnly ? openPaywall : setOpenItem}
          />
        )}
        ListHeaderComponent={
          <View className="gap-3 pt-1">
            <CaloriesHero summary={summary} />
            <SourcesCard />
            {summary.days > 0 && <BalanceRows nutrients={summary.stock} />}
            {uncountedItems.length > 0 && (
              <View className="pt-2">
                <SectionTitle title={t`Not counted yet`} />
                <Text
                  variant="caption"
                  color="textSecondary"
                >{t`We’d rather leave a food out than guess high.`}</Text>
              </View>
            )}
          </View>
        }
        ListFooterComponent={<CalorieSettings />}
      />
      {openItem && (
        <CalorieLabelSheet
          item={openItem}
          onSave={label => saveLabel(openItem.id, label)}
          onClose={() => setOpenItem(null)}
        />
      )}
    </StackScreen>
  );
}
