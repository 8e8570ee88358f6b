import { msg, t } from '@lingui/core/macro';
import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { Checkbox } from '../../components/Checkbox';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { PreviewEntry } from '../../domain/weeks/closePreview';
import { PANTRY_COLUMN_HEADING } from '../../i18n/labels';
import { formatWithUnit } from '../../i18n/numbers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsCompactLayout } from '../../theme/layout';

/** Use from the pantry is the normal case, so it has no status colour. */
export const CONSUMPTION_COLUMNS = [
  {
    field: 'fromPantry',
    heading: PANTRY_COLUMN_HEADING,
    label: msg`From pantry`,
    describe: (quantity: string) => t`${quantity} from pantry`,
    color: 'textSecondary',
  },
  {
    field: 'fromReserve',
    heading: msg`Reserve`,
    label: msg`From reserve`,
    describe: (quantity: string) => t`${quantity} from reserve`,
    color: 'primary',
  },
  {
    field: 'shortfall',
    heading: msg({
      message: 'Short',
      context: 'quantity that was lacking',
      comment: 'Column heading, at most 9 characters',
    }),
    label: msg`Ran short`,
    describe: (quantity: string) => t`${quantity} short`,
    color: 'danger',
  },
] as const;

const CELL_CLASS_NAME = 'w-[66px] pl-1 text-right';

type HeadingProps = { title: string; text?: string; hasColumns?: boolean };

export function PreviewHeading({ title, text, hasColumns }: HeadingProps) {
  const isCompact = useIsCompactLayout();
  return (
    <View className="gap-1 pt-5">
      <View className="flex-row items-baseline">
        <SectionTitle title={title} className="flex-1" />
        {hasColumns && !isCompact && (
          <View aria-hidden className="flex-row">
            {CONSUMPTION_COLUMNS.map(({ field, heading }) => (
              <Text
                key={field}
                variant="small"
                color="textSecondary"
                className={CELL_CLASS_NAME}
              >
                {t(heading)}
              </Text>
            ))}
          </View>
        )}
      </View>
      {!!text && (
        <Text variant="caption" color="textSecondary">
          {text}
        </Text>
      )}
    </View>
  );
}

function getCells(entry: PreviewEntry) {
  return CONSUMPTION_COLUMNS.map(({ field, describe, color }) => {
    const text = formatWithUnit(entry[field], entry.item.unit);
    const description = describe(text);
    return { field, color, text, description, isEmpty: entry[field] === 0 };
  });
}

/** An empty cell is blank, because a dash reads as the next quantity's minus sign. */
function ColumnCells({ entry }: { entry: PreviewEntry }) {
  return getCells(entry).map(({ field, color, text, description, isEmpty }) => (
    <Text
      key={field}
      aria-hidden={isEmpty}
      aria-label={description}
      variant="label"
      color={color}
      className={CELL_CLASS_NAME}
    >
      {!isEmpty && text}
    </Text>
  ));
}

function FilledCells({
  entry,
  hasLabels,
}: {
  entry: PreviewEntry;
  hasLabels: boolean;
}) {
  const cells = getCells(entry).filter(cell => !cell.isEmpty);
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {cells.map(({ field, color, text, description }) => (
        <Text
          key={field}
          aria-label={description}
          variant="label"
          color={color}
          className="shrink"
        >
          {hasLabels ? description : text}
        </Text>
      ))}
    </View>
  );
}

type ConsumptionRowProps = {
  entry: PreviewEntry;
  hasColumns: boolean;
  isUnused: boolean;
  onChangeUnused: (itemId: string, isUnused: boolean) => void;
};

/** A table row, or in a compact layout the name above its labelled quantities. */
export const ConsumptionRow = memo(function ConsumptionRow({
  entry,
  hasColumns,
  isUnused,
  onChangeUnused,
}: ConsumptionRowProps) {
  const isCompact = useIsCompactLayout();
  const navigation = useAppNavigation();
  const { id, name } = entry.item;

  function renderQuantities() {
    if (isUnused) {
      return <Text variant="label" color="textSecondary">{t`Not used`}</Text>;
    }
    if (hasColumns && !isCompact) return <ColumnCells entry={entry} />;
    return <FilledCells entry={entry} hasLabels={hasColumns} />;
  }

  return (
    <View className="flex-row items-center border-b border-border">
      <Checkbox
        label={t`Used ${{ itemName: name }}`}
        checked={!isUnused}
        onChange={checked => onChangeUnused(id, !checked)}
      />
      <Touchable
        accessibilityHint={t`Opens the item, to correct its stock or weekly use`}
        onPress={() => navigation.navigate('ItemDetail', { itemId: id })}
        className={clsx('flex-1 py-3', !isCompact && 'flex-row items-center')}
      >
        <Text
          variant="bodyStrong"
          color={isUnused ? 'textSecondary' : undefined}
          className={clsx(!isCompact && 'flex-1 pr-1')}
        >
          {name}
        </Text>
        {renderQuantities()}
      </Touchable>
    </View>
  );
});
