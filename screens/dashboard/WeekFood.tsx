import { t } from '@lingui/core/macro';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState } from 'react';
import { View } from 'react-native';
import { createSelector } from 'reselect';
import { Button } from '../../components/Button';
import { ItemIcon } from '../../components/ItemIcon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { planWeekRation } from '../../domain/nutrition/ration';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { joinLabels } from '../../i18n/lists';
import { formatWithUnit } from '../../i18n/numbers';
import { selectRecords } from '../../store/selectors/records';

const PAGE_SIZE = 25;

const selectRation = createSelector([selectRecords], planWeekRation);

/** What to eat this week while the household lives on its reserve. */
export function WeekFood() {
  const navigation = useAppNavigation();
  const lines = useFocusedSelector(selectRation);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (lines.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon={Utensils}
        title={t`No counted food is left`}
        text={t`If there is more on your shelves, a stock count adds it.`}
        action={{
          label: t`Count stock`,
          onPress: () => navigation.navigate('StockCount', { kind: 'food' }),
        }}
      />
    );
  }
  return (
    <View>
      <SectionTitle title={t`This week’s food`} className="pt-1" />
      <Text
        variant="caption"
        color="textSecondary"
      >{t`Earliest dates first. Closing the week takes it off your stock.`}</Text>
      {lines.slice(0, shownCount).map(({ item, quantity }, index) => {
        const amount = formatWithUnit(quantity, item.unit);
        return (
          <ListRow
            key={item.id}
            aria-label={joinLabels([item.name, amount])}
            title={item.name}
            value={amount}
            leading={<ItemIcon item={item} />}
            divider={index < lines.length - 1}
            onPress={() =>
              navigation.navigate('ItemDetail', { itemId: item.id })
            }
          />
        );
      })}
      {lines.length > shownCount && (
        <Button
          label={t`Show more`}
          variant="text"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
