import { memo } from 'react';
import { View } from 'react-native';
import { FieldRow } from '../../components/FieldRow';
import { ItemIcon } from '../../components/ItemIcon';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import {
  formatWithUnit,
  getCurrencySymbol,
  inflectUnit,
} from '../../i18n/numbers';
import type { ItemInput } from '../../domain/items/item';
import { PRICE_RULES } from '../common/formSchemas';
import type { GridControl, RecordEdits } from '../common/numberGrid/types';
import { useGridCell } from '../common/numberGrid/useGridCell';

const WEEKLY_USE_COLUMN = { name: 'weeklyUse', rules: {} } as const;
const PRICE_COLUMN = { name: 'packPrice', rules: PRICE_RULES } as const;
export const DETAILS_COLUMNS = [WEEKLY_USE_COLUMN, PRICE_COLUMN];

type ColumnName = (typeof DETAILS_COLUMNS)[number]['name'];

type DetailsRowProps = {
  /** `id` is the suggestion's key. */
  item: ItemInput & { id: string };
  currency: string;
  edits: RecordEdits<ColumnName> | undefined;
  control: GridControl<ColumnName>;
};

export const DetailsRow = memo(function DetailsRow({
  item,
  currency,
  edits,
  control,
}: DetailsRowProps) {
  const weeklyUse = useGridCell(control, item, WEEKLY_USE_COLUMN, edits);
  const price = useGridCell(control, item, PRICE_COLUMN, edits);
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
