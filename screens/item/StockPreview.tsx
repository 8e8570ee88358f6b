import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { addDecimals } from '../../domain/common/decimal';
import { formatQuantityPair } from '../../i18n/numbers';
import type { Item } from '../../domain/items/item';
import { getQuantityIn, type StockChange } from '../../domain/stock/stock';
import { joinLabels } from '../../i18n/lists';

const getPreviewAreas = () =>
  [
    { area: 'pantry', label: t`Pantry`, color: 'accent' },
    { area: 'reserve', label: t`Reserve`, color: 'primary' },
  ] as const;

type StockPreviewProps = { item: Item; change: StockChange };

/** Shows the pantry and reserve quantities before and after `change`. */
export function StockPreview({ item, change }: StockPreviewProps) {
  return (
    <Card className="gap-2.5">
      {getPreviewAreas().map(({ area, label, color }) => {
        const before = getQuantityIn(item, area);
        const after = addDecimals(before, change[area] ?? 0);
        const [beforeText, afterText] = formatQuantityPair(
          before,
          after,
          item.unit,
        );
        const isChanged = after !== before;
        return (
          <View
            key={area}
            accessible
            role="group"
            aria-label={
              isChanged
                ? joinLabels([
                    label,
                    t`from ${{ quantityBefore: beforeText }} to ${{ quantityAfter: afterText }}`,
                  ])
                : joinLabels([label, afterText])
            }
            className="flex-row flex-wrap gap-x-3"
          >
            <Text variant="bodyStrong" color={color}>
              {label}
            </Text>
            <Text
              variant="bodyStrong"
              color={isChanged ? 'textPrimary' : 'textSecondary'}
              className="shrink grow text-right"
            >
              {isChanged ? `${beforeText} → ${afterText}` : afterText}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
