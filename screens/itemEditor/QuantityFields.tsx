import { useWatch } from 'react-hook-form';
import { Field } from '../../components/Field';
import { FieldRow } from '../../components/FieldRow';
import { FormDecimalField } from '../../components/FormDecimalField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { parseDecimal } from '../../domain/common/decimal';
import {
  getCurrencySymbol,
  inflectNoun,
  inflectUnit,
} from '../../i18n/numbers';
import { BUY_INTERVALS } from '../../domain/items/item';
import type { QuantityField } from '../../domain/items/QuantityEntries';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrency } from '../../store/selectors/records';
import { BUY_INTERVAL_LABELS } from '../common/items/buyIntervalLabels';
import { SmallerUnitNotice } from './SmallerUnitNotice';
import type { ItemFormProps } from './useItemForm';

const BUY_INTERVAL_FIELD_LABEL = 'How often you buy it';
const BUY_INTERVAL_OPTIONS = BUY_INTERVALS.map(value => ({
  value,
  label: BUY_INTERVAL_LABELS[value],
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

  const getQuantityProps = (name: QuantityField) => ({
    control,
    name,
    suffix: inflectUnit(parseDecimal(values[name]) ?? 0, values.unit),
    onChangeText: () => controller.recordTypedQuantity(name),
  });

  return (
    <>
      <FieldRow>
        <FormDecimalField label="Pack size" {...getQuantityProps('packSize')} />
        <FormDecimalField
          control={control}
          name="packPrice"
          label="Price per pack"
          prefix={getCurrencySymbol(currency)}
        />
      </FieldRow>
      {values.storageMode === 'longTerm' ? (
        <FormDecimalField
          label="Goal"
          placeholder="Optional"
          hint="Your extra budget builds it up to this amount."
          {...getQuantityProps('longTermGoal')}
        />
      ) : (
        <>
          <FieldRow>
            <FormDecimalField
              label="Weekly use"
              {...getQuantityProps('weeklyUse')}
            />
            <FormDecimalField
              control={control}
              name="packWeeks"
              label="Or: one pack lasts"
              suffix={inflectNoun(parseDecimal(values.packWeeks) ?? 0, 'week')}
              onChangeText={() => controller.recordTypedPackWeeks()}
            />
          </FieldRow>
          <SmallerUnitNotice values={values} onChangeUnit={onChangeUnit} />
          <Field label={BUY_INTERVAL_FIELD_LABEL}>
            <SegmentedControl
              label={BUY_INTERVAL_FIELD_LABEL}
              options={BUY_INTERVAL_OPTIONS}
              value={values.buyEvery}
              onChange={buyEvery => controller.setValues({ buyEvery })}
            />
          </Field>
        </>
      )}
      <FieldRow>
        <FormDecimalField
          label="In pantry"
          labelColor="accent"
          placeholder="0"
          {...getQuantityProps('pantryQty')}
        />
        <FormDecimalField
          label="In reserve"
          labelColor="primary"
          placeholder="0"
          {...getQuantityProps('reserveQty')}
        />
      </FieldRow>
    </>
  );
}
