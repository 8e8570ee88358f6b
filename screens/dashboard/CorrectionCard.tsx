import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ItemIcon } from '../../components/ItemIcon';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { formatWithUnit } from '../../i18n/numbers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectItemsToCorrect } from './selectors';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';

const SHOWN_ITEM_COUNT = 3;

/** Offers to correct the items whose pantry stock keeps running out. Renders nothing without any. */
export function CorrectionCard() {
  const navigation = useAppNavigation();
  const items = useFocusedSelector(selectItemsToCorrect);
  const [firstItem] = items;
  if (!firstItem) return null;
  const itemCount = items.length;

  return (
    <Card className="gap-1">
      <SectionTitle title={t`Worth a check`} />
      <Text variant="caption" color="textSecondary">
        {plural(itemCount, {
          one: `# item ran out in the pantry three weeks in a row. The weekly use or the stock may be off.`,
          other: `# items ran out in the pantry three weeks in a row. The weekly use or the stock may be off.`,
        })}
      </Text>
      <View>
        {items.slice(0, SHOWN_ITEM_COUNT).map((item, index, shownItems) => (
          <ListRow
            key={item.id}
            accessibilityHint={t`Opens the item to correct it`}
            title={item.name}
            caption={t`${{ quantity: formatWithUnit(item.weeklyUse, item.unit) }} a week`}
            leading={<ItemIcon item={item} />}
            chevron
            divider={index < shownItems.length - 1}
            onPress={() =>
              navigation.navigate('ItemEditor', { itemId: item.id })
            }
          />
        ))}
      </View>
      <Button
        label={t`Count your stock`}
        variant="secondary"
        size="compact"
        onPress={() =>
          navigation.navigate('StockCount', { kind: firstItem.kind })
        }
      />
    </Card>
  );
}
