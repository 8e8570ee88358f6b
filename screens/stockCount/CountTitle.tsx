import { t } from '@lingui/core/macro';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getPluralUnit } from '../../i18n/labels';
import { joinLabels } from '../../i18n/lists';
import { formatWithUnit } from '../../i18n/numbers';
import type { CountRecord } from './countRecords';

export function describeMeasure({ item, isInPacks }: CountRecord): string {
  return isInPacks
    ? t`packs of ${{ quantity: formatWithUnit(item.packSize, item.unit) }}`
    : t({
        message: `in ${{ pluralUnit: getPluralUnit(item.unit) }}`,
        comment: 'What an item is counted in: in kg, in cans',
      });
}

type CountTitleProps = { record: CountRecord; onToggleMeasure: () => void };

/** The item's name and what it is counted in. A press switches between packs and the unit, where they differ. */
export function CountTitle({ record, onToggleMeasure }: CountTitleProps) {
  const { name, packSize } = record.item;
  const measureText = describeMeasure(record);
  if (packSize === 1) {
    return (
      <View className="flex-1">
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {measureText}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={joinLabels([name, measureText])}
      accessibilityHint={t`Switches between packs and amounts`}
      onPress={() => onToggleMeasure()}
      className="flex-1 justify-center"
    >
      <Text variant="bodyStrong">{name}</Text>
      <View className="flex-row items-center gap-1">
        <Text variant="caption" color="primary" className="shrink">
          {measureText}
        </Text>
        <Icon icon={ArrowLeftRight} color="primary" size={12} />
      </View>
    </Touchable>
  );
}
