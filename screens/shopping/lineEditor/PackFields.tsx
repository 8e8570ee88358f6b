import { t } from '@lingui/core/macro';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { FieldRow } from '../../../components/FieldRow';
import { FormDecimalField } from '../../../components/FormDecimalField';
import { Text } from '../../../components/Text';
import { parseDecimal } from '../../../domain/common/decimal';
import type { Item } from '../../../domain/items/item';
import { findPackBySize, getPacks } from '../../../domain/items/packs';
import { convertQuantity } from '../../../domain/units/units';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useDecimalInputFormat } from '../../../hooks/useDecimalInputFormat';
import { useMoneyInputFormat } from '../../../hooks/useMoneyInputFormat';
import { getCurrencyAffix, inflectUnit } from '../../../i18n/numbers';
import { formatPackName, formatUnitPrice } from '../../../i18n/packs';
import { selectCurrency } from '../../../store/selectors/records';
import { createNumberTextSchema, PRICE_RULES } from '../../common/formSchemas';

export const packFormSchema = z.object({
  packSize: createNumberTextSchema({ positive: true }),
  packPrice: createNumberTextSchema(PRICE_RULES),
});

type PackFieldsProps = {
  form: UseFormReturn<
    z.input<typeof packFormSchema>,
    unknown,
    z.output<typeof packFormSchema>
  >;
  item: Item;
  /** The line's unit, which can differ from the item's. */
  unit: string;
  onSubmit: () => void;
};

/** The size and price of the packs that were bought, with the price per unit. */
export function PackFields({ form, item, unit, onSubmit }: PackFieldsProps) {
  const { control, setValue } = form;
  const currency = useAppSelector(selectCurrency);
  const formatSize = useDecimalInputFormat();
  const formatPrice = useMoneyInputFormat();
  const [sizeText, priceText] = useWatch({
    control,
    name: ['packSize', 'packPrice'],
  });
  const size = parseDecimal(sizeText) ?? 0;
  const price = parseDecimal(priceText) ?? 0;
  const sizeOptions = [...new Set(getPacks(item).map(pack => pack.size))].map(
    packSize => ({
      value: convertQuantity(packSize, item.unit, unit) ?? packSize,
      label: formatPackName(item, packSize),
    }),
  );

  function chooseSize(chosenSize: number) {
    const packPrice = findPackBySize(item, chosenSize, unit)?.price;
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('packSize', formatSize(chosenSize), options);
    setValue('packPrice', packPrice ? formatPrice(packPrice) : '', options);
  }

  return (
    <>
      {sizeOptions.length > 1 && (
        <ChoiceChips
          label={t`Known sizes`}
          options={sizeOptions}
          value={size}
          onChange={chooseSize}
        />
      )}
      <FieldRow>
        <FormDecimalField
          control={control}
          name="packSize"
          label={t`Size bought`}
          suffix={inflectUnit(size, unit)}
        />
        <FormDecimalField
          control={control}
          name="packPrice"
          label={t`Price per pack`}
          hint={
            size > 0
              ? formatUnitPrice({ size, price }, unit, currency)
              : undefined
          }
          {...getCurrencyAffix(currency)}
          onSubmitEditing={() => onSubmit()}
        />
      </FieldRow>
      <Text variant="caption" color="textSecondary">
        {findPackBySize(item, size, unit)
          ? t`Putby remembers the price of this size.`
          : t`This size is for this list only.`}
      </Text>
    </>
  );
}
