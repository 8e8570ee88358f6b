import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { PreviewEntry } from '../../domain/weeks/closePreview';
import { formatWithUnit } from '../../i18n/numbers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsCompactLayout } from '../../theme/layout';

export const CONSUMPTION_COLUMNS = [
  {
    field: 'fromPantry',
    heading: 'Pantry',
    label: 'From pantry',
    suffix: 'from pantry',
    color: 'accent',
  },
  {
    field: 'fromReserve',
    heading: 'Reserve',
    label: 'From reserve',
    suffix: 'from reserve',
    color: 'primary',
  },
  {
    field: 'shortfall',
    heading: 'Short',
    label: 'Ran short',
    suffix: 'short',
    color: 'danger',
  },
] as const;

const CELL_CLASS_NAME = 'min-w-[70px] max-w-[88px] pl-1 text-right';

export function ConsumptionHeading({ title }: { title: string }) {
  const isCompact = useIsCompactLayout();
  return (
    <View className="flex-row items-baseline pt-5">
      <SectionTitle title={title} className="flex-1" />
      {!isCompact && (
        <View aria-hidden className="flex-row">
          {CONSUMPTION_COLUMNS.map(({ heading }) => (
            <Text
              key={heading}
              variant="small"
              color="textSecondary"
              className={CELL_CLASS_NAME}
            >
              {heading}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

/** A table row, or in a compact layout the name above its labelled quantities. */
export const ConsumptionRow = memo(function ConsumptionRow({
  entry,
}: {
  entry: PreviewEntry;
}) {
  const isCompact = useIsCompactLayout();
  const navigation = useAppNavigation();
  const { id, name, unit } = entry.item;
  const cells = CONSUMPTION_COLUMNS.map(({ field, suffix, color }) => {
    const text = formatWithUnit(entry[field], unit);
    const description = `${text} ${suffix}`;
    return { field, color, text, description, isEmpty: entry[field] === 0 };
  });
  const filledCells = cells.filter(cell => !cell.isEmpty);

  return (
    <Touchable
      accessibilityHint="Opens the item, to correct its stock or weekly use"
      onPress={() => navigation.navigate('ItemDetail', { itemId: id })}
      className={clsx(
        'border-b border-border py-3',
        !isCompact && 'flex-row items-center',
      )}
    >
      <Text variant="bodyStrong" className={clsx(!isCompact && 'flex-1')}>
        {name}
      </Text>
      {isCompact ? (
        <View className="flex-row flex-wrap gap-x-3">
          {filledCells.map(({ field, color, description }) => (
            <Text key={field} variant="label" color={color} className="shrink">
              {description}
            </Text>
          ))}
        </View>
      ) : (
        cells.map(({ field, color, text, description, isEmpty }) => (
          <Text
            key={field}
            aria-hidden={isEmpty}
            aria-label={description}
            variant="label"
            color={isEmpty ? 'textSecondary' : color}
            className={CELL_CLASS_NAME}
          >
            {isEmpty ? '–' : text}
          </Text>
        ))
      )}
    </Touchable>
  );
});
