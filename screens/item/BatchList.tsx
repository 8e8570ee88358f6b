import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { formatNumber } from '../../i18n/numbers';
import type { Item } from '../../domain/items/item';
import { BatchRow } from './BatchRow';

const COLLAPSED_ROW_COUNT = 4;

export function BatchList({ item }: { item: Item }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const batches = item.reserveBatches;
  // A button that hides one row would save no space.
  const isCollapsible = batches.length > COLLAPSED_ROW_COUNT + 1;
  const visibleBatches =
    isCollapsible && !isExpanded
      ? batches.slice(0, COLLAPSED_ROW_COUNT)
      : batches;

  return (
    <View className="pt-2">
      <SectionTitle title="Reserve dates" />
      <Text variant="caption" color="textSecondary">
        Use from the top. Tap to set a date or discard.
      </Text>
      {visibleBatches.map((batch, batchIndex) => (
        <BatchRow
          key={batchIndex}
          item={item}
          batch={batch}
          batchIndex={batchIndex}
        />
      ))}
      {isCollapsible && (
        <Button
          label={
            isExpanded
              ? 'Show fewer'
              : `Show all ${formatNumber(batches.length)}`
          }
          variant="text"
          size="compact"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
