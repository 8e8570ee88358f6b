import { memo } from 'react';
import { View } from 'react-native';
import { FieldRow } from '../../../components/FieldRow';
import { ItemIcon } from '../../../components/ItemIcon';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import {
  formatWithUnit,
  getCurrencySymbol,
  inflectUnit,
} from '../../../i18n/numbers';
import type { ItemInput } from '../../../domain/items/item';
import type { GridColumn, GridControl, RecordEdits } from '../numberGrid/types';
import { useGridCell } from '../numberGrid/useGridCell';

type ColumnName = 'weeklyUse' | 'packPrice';

type UseAndPriceRowProps = {
  item: ItemInput & { id: string };
  columns: readonly [GridColumn<'weeklyUse'>, GridColumn<'packPrice'>];
  currency: string;
  /** Labels the weekly use as an estimate until it is edited. */
  isEstimated?: boolean;
  edits: RecordEdits<ColumnName> | undefined;
  control: GridControl<ColumnName>;
};

export const UseAndPriceRow = memo(function UseAndPriceRow({
  item,
  columns: [weeklyUseColumn, priceColumn],
  currency,
  isEstimated = false,
  edits,
  control,
}: UseAndPriceRowProps) {
  const weeklyUse = useGridCell(control, item, weeklyUseColumn, edits);
  const price = useGridCell(control, item, priceColumn, edits);
  const priceLabel = `Price for ${formatWithUnit(item.packSize, item.unit)}`;

  return (
    <View className="gap-2 border-b border-border pb-3.5 pt-3">
      <View className="flex-row items-center gap-2.5">
        <ItemIcon item={item} size={36} />
        <Text variant="bodyStrong" className="flex-1">
          {item.name}
        </Text>
      </View>
      <FieldRow>
        <TextField
          {...weeklyUse.inputProps}
          label="Weekly use"
          aria-label={`Weekly use, ${item.name}`}
          suffix={inflectUnit(
            edits?.weeklyUse?.value ?? item.weeklyUse,
            item.unit,
          )}
          hint={isEstimated && !edits?.weeklyUse ? 'Estimate' : undefined}
          error={weeklyUse.error}
        />
        <TextField
          {...price.inputProps}
          label={priceLabel}
          aria-label={`${priceLabel}, ${item.name}`}
          prefix={getCurrencySymbol(currency)}
          placeholder="Optional"
          error={price.error}
        />
      </FieldRow>
    </View>
  );
});
