import { plural, t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { Field } from '../../components/Field';
import { FieldRow } from '../../components/FieldRow';
import { FormDecimalField } from '../../components/FormDecimalField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { parseDecimal } from '../../domain/common/decimal';
import { getCurrencyAffix, inflectUnit } from '../../i18n/numbers';
import { BUY_INTERVALS } from '../../domain/items/item';
import type { QuantityField } from '../../domain/items/QuantityEntries';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrency } from '../../store/selectors/records';
import { getBuyIntervalLabels } from '../common/items/buyIntervalLabels';
import { SmallerUnitNotice } from './SmallerUnitNotice';
import type { ItemFormProps } from './useItemForm';

const getBuyIntervalOptions = () =>
  BUY_INTERVALS.map(value => ({
    value,
    label: getBuyIntervalLabels()[value],
  }));

type QuantityFieldsProps = ItemFormProps & {
  onChangeUnit: (unit: string) => void;
};

/** The pack, the weekly use or the long-term goal, and the stock. */
export function QuantityFields({
  form,
  controller,
  onChangeUnit,
}: QuantityFieldsProps) {
  const { control } = form;
  const currency = useAppSelector(selectCurrency);
  const values = useWatch({ control, compute: formValues => formValues });

  const buyIntervalLabel = t`How often you buy it`;
  const packWeekCount = parseDecimal(values.packWeeks) ?? 0;

  const getQuantityProps = (name: QuantityField) => ({
    control,
    name,
    suffix: inflectUnit(parseDecimal(values[name]) ?? 0, values.unit),
    onChangeText: () => controller.recordTypedQuantity(name),
  });

  return (
    <>
      <FieldRow>
        <FormDecimalField
          label={t`Pack size`}
          {...getQuantityProps('packSize')}
        />
        <FormDecimalField
          control={control}
          name="packPrice"
          label={t`Price per pack`}
          {...getCurrencyAffix(currency)}
        />
      </FieldRow>
      {values.storageMode === 'longTerm' ? (
        <FormDecimalField
          label={t`Goal`}
          placeholder={t`Optional`}
          hint={t`Your extra budget builds it up to this amount.`}
          {...getQuantityProps('longTermGoal')}
        />
      ) : (
        <>
          <FieldRow>
            <FormDecimalField
              label={t`Weekly use`}
              {...getQuantityProps('weeklyUse')}
            />
            <FormDecimalField
              control={control}
              name="packWeeks"
              label={t`Or: one pack lasts`}
              suffix={plural(packWeekCount, { one: 'week', other: 'weeks' })}
              onChangeText={() => controller.recordTypedPackWeeks()}
            />
          </FieldRow>
          <SmallerUnitNotice values={values} onChangeUnit={onChangeUnit} />
          <Field label={buyIntervalLabel}>
            <SegmentedControl
              label={buyIntervalLabel}
              options={getBuyIntervalOptions()}
              value={values.buyEvery}
              onChange={buyEvery => controller.setValues({ buyEvery })}
            />
          </Field>
        </>
      )}
      <FieldRow>
        <FormDecimalField
          label={t`In pantry`}
          labelColor="accent"
          placeholder="0"
          {...getQuantityProps('pantryQty')}
        />
        <FormDecimalField
          label={t`In reserve`}
          labelColor="primary"
          placeholder="0"
          {...getQuantityProps('reserveQty')}
        />
      </FieldRow>
    </>
  );
}
