import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { FieldRow } from '../../../components/FieldRow';
import { FormDecimalField } from '../../../components/FormDecimalField';
import { parseDecimal } from '../../../domain/common/decimal';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { getCurrencyAffix, inflectUnit } from '../../../i18n/numbers';
import { formatUnitPrice } from '../../../i18n/packs';
import { selectCurrency } from '../../../store/selectors/records';
import type { PackForm } from './usePackForm';

type PackSizeFieldsProps = { control: PackForm['control']; unit: string };

/** A pack's size and price, with the price per unit. */
export function PackSizeFields({ control, unit }: PackSizeFieldsProps) {
  const currency = useAppSelector(selectCurrency);
  const [sizeText, priceText] = useWatch({ control, name: ['size', 'price'] });
  const size = parseDecimal(sizeText) ?? 0;
  const price = parseDecimal(priceText) ?? 0;
  return (
    <FieldRow>
      <FormDecimalField
        control={control}
        name="size"
        label={t`Size`}
        suffix={inflectUnit(size, unit)}
      />
      <FormDecimalField
        control={control}
        name="price"
        label={t`Price`}
        placeholder={t`Optional`}
        {...getCurrencyAffix(currency)}
        hint={
          size > 0
            ? formatUnitPrice({ size, price }, unit, currency)
            : undefined
        }
      />
    </FieldRow>
  );
}
