import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { ItemIcon } from '../../components/ItemIcon';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { formatDuration, formatWithUnit } from '../../i18n/numbers';
import { getTotalQuantity } from '../../domain/reserve/reserve';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Tone } from '../../theme/tones';
import { selectRankedFoods } from './selectors';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { joinLabels } from '../../i18n/lists';

const SHOWN_FOOD_COUNT = 3;
const LOW_STOCK_WEEK_COUNT = 8;

function getBadgeProps(weeksOnHand: number): { label: string; tone: Tone } {
  if (weeksOnHand === 0) return { label: t`None left`, tone: 'danger' };
  if (weeksOnHand < 1) return { label: t`Under a week`, tone: 'danger' };
  return {
    label: formatDuration(weeksOnHand),
    tone: weeksOnHand < LOW_STOCK_WEEK_COUNT ? 'warning' : 'primary',
  };
}

export function RunsOutFirst() {
  const navigation = useAppNavigation();
  const foods = useFocusedSelector(selectRankedFoods).slice(
    0,
    SHOWN_FOOD_COUNT,
  );
  if (foods.length === 0) return null;
  return (
    <View>
      <SectionTitle title={t`Runs out first`} className="pt-1" />
      {foods.map(({ item, weeksOnHand }, index) => {
        const badgeProps = getBadgeProps(weeksOnHand);
        const caption = t`${{ quantity: formatWithUnit(getTotalQuantity(item), item.unit) }} in all`;
        return (
          <ListRow
            key={item.id}
            aria-label={joinLabels([item.name, caption, badgeProps.label])}
            title={item.name}
            caption={caption}
            leading={<ItemIcon item={item} />}
            trailing={<Badge {...badgeProps} />}
            divider={index < foods.length - 1}
            onPress={() =>
              navigation.navigate('ItemDetail', { itemId: item.id })
            }
          />
        );
      })}
    </View>
  );
}
