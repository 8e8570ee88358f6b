import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';
import { FieldRow } from '../../../components/FieldRow';
import { ItemIcon } from '../../../components/ItemIcon';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import {
  formatMoneyInput,
  formatWithUnit,
  getCurrencyAffix,
  inflectUnit,
} from '../../../i18n/numbers';
import type { ItemInput } from '../../../domain/items/item';
import { joinLabels } from '../../../i18n/lists';
import type { GridColumn, GridControl, RecordEdits } from '../numberGrid/types';
import { useGridCell } from '../numberGrid/useGridCell';

type UseAndPriceRowProps<Amount extends string> = {
  item: ItemInput & { id: string } & Record<Amount | 'packPrice', number>;
  /** The first column is the weekly use, or the goal of a long-term item. */
  columns: readonly [GridColumn<Amount>, GridColumn<'packPrice'>];
  currency: string;
  /** Labels the weekly use as an estimate until it is edited. */
  isEstimated?: boolean;
  isPriceEstimated?: boolean;
  edits: RecordEdits<Amount | 'packPrice'> | undefined;
  control: GridControl<Amount | 'packPrice'>;
};

function UnmemoizedRow<Amount extends string>({
  item,
  columns: [amountColumn, priceColumn],
  currency,
  isEstimated = false,
  isPriceEstimated = false,
  edits,
  control,
}: UseAndPriceRowProps<Amount>) {
  const amount = useGridCell(control, item, amountColumn, edits);
  const price = useGridCell(
    control,
    item,
    priceColumn,
    edits,
    formatMoneyInput,
  );
  const amountEdit = edits?.[amountColumn.name];
  const amountLabel = item.isLongTerm ? t`Goal` : t`Weekly use`;
  const priceLabel = t`Price for ${{ quantity: formatWithUnit(item.packSize, item.unit) }}`;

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
          {...amount.inputProps}
          label={amountLabel}
          aria-label={joinLabels([amountLabel, item.name])}
          placeholder={item.isLongTerm ? t`Optional` : undefined}
          suffix={inflectUnit(
            amountEdit?.value ?? item[amountColumn.name],
            item.unit,
          )}
          hint={isEstimated && !amountEdit ? t`Estimate` : undefined}
          error={amount.error}
        />
        <TextField
          {...price.inputProps}
          label={priceLabel}
          aria-label={joinLabels([priceLabel, item.name])}
          {...getCurrencyAffix(currency)}
          placeholder={t`Optional`}
          hint={isPriceEstimated && !edits?.packPrice ? t`Estimate` : undefined}
          error={price.error}
        />
      </FieldRow>
    </View>
  );
}

// `memo` drops the type parameter.
export const UseAndPriceRow = memo(UnmemoizedRow) as typeof UnmemoizedRow;
