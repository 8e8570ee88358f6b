import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import type { Item } from '../../domain/items/item';
import type { StockArea } from '../../domain/stock/batch';
import { getBatches } from '../../domain/stock/stock';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBatchRisks } from '../common/items/useBatchRisks';
import { BatchRow } from './BatchRow';

const COLLAPSED_ROW_COUNT = 4;

const getTitles = () => ({
  pantry: t`Pantry dates`,
  reserve: t`Reserve dates`,
});

type BatchListProps = { item: Item; area: StockArea };

/** Renders nothing for an empty area. */
export function BatchList({ item, area }: BatchListProps) {
  const navigation = useAppNavigation();
  const risks = useBatchRisks(item);
  const [isExpanded, setIsExpanded] = useState(false);
  const batches = getBatches(item, area);
  if (batches.length === 0) return null;
  // A button that hides one row would save no space.
  const isCollapsible = batches.length > COLLAPSED_ROW_COUNT + 1;
  const visibleBatches =
    isCollapsible && !isExpanded
      ? batches.slice(0, COLLAPSED_ROW_COUNT)
      : batches;

  return (
    <View className="pt-2">
      <SectionTitle title={getTitles()[area]} />
      <Text
        variant="caption"
        color="textSecondary"
      >{t`Use from the top. Tap to set a date or discard.`}</Text>
      {visibleBatches.map((batch, batchIndex) => (
        <BatchRow
          key={batchIndex}
          item={item}
          batch={batch}
          risk={risks.find(risk => risk.area === area && risk.batch === batch)}
          onPress={() =>
            navigation.navigate('BatchEditor', {
              itemId: item.id,
              area,
              batchIndex,
            })
          }
        />
      ))}
      {isCollapsible && (
        <Button
          label={
            isExpanded
              ? t`Show fewer`
              : plural(
                  { batchCount: batches.length },
                  { one: 'Show all #', other: 'Show all #' },
                )
          }
          variant="text"
          size="compact"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
